import type { InterfaceLanguage } from "@/constants";

export type CloudProvider = "openai" | "anthropic" | "gemini";

/** The spec's `modelState` is not here: it is read from the checked files. */
export interface Settings {
  uiLang: InterfaceLanguage;
  nativeLang: InterfaceLanguage;
  /** "Languages I speak or hear". Empty means any. */
  spokenLangs: string[];
  theme: "system" | "light" | "dark";
  onboarded: boolean;
  consentNoticeSeen: boolean;
  appLock: boolean;
  /** The model chosen for a job, where it is not the first in line. */
  chosenModels: Record<string, string>;
  /** Models whose download was asked for and has not ended. */
  wantedModels: string[];
  lastExportAt: string | null;
  /** Something was deleted, and the database file has not been rewritten since. */
  scrubDue: boolean;
  /** What befell the database, until the user has restored or dismissed the notice. */
  rescuedFrom: "damage" | "loss" | null;
  places: boolean;
  weather: boolean;
  webLookups: boolean;
  cloudSync: boolean;
  cloudAI: boolean;
  cloudProvider: CloudProvider | null;
  cloudModel: string | null;
  healthHelper: boolean;
  healthNudges: boolean;
  lastNudgeAt: string | null;
  watchWorkout: boolean;
  /** The interpreter's other language. */
  interpreterLang: InterfaceLanguage | null;
  interpreterSpeaks: boolean;
}
