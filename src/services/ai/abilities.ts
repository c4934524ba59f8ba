import type { ModelLibrary } from "./models";
import { translatorAmong } from "./translator";

type Installed = ModelLibrary["installed"];

/** What each ability needs to have installed. */
const NEEDS = {
  transcribe: (installed) => installed("speech"),
  /** Only Whisper can be told a language, or asked for English. */
  chooseLanguage: (installed) => installed("speech", "whisper"),
  translate: translatorAmong,
} satisfies Record<string, (installed: Installed) => Promise<unknown>>;

export type Ability = keyof typeof NEEDS;

export const hasAbility = async (models: ModelLibrary, ability: Ability) =>
  Boolean(await NEEDS[ability](models.installed));
