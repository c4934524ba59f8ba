import { closestLanguage, i18n } from "@/localization";
import type { Settings } from "@/models";
import type { Device, Statement } from "@/native";

import type { Changes } from "./changes";

type Reaction = () => void | Promise<void>;

function defaultSettings(locales: string[]): Settings {
  const language = closestLanguage(locales);
  return {
    uiLang: language,
    nativeLang: language,
    spokenLangs: [],
    theme: "system",
    onboarded: false,
    consentNoticeSeen: false,
    appLock: false,
    chosenModels: {},
    wantedModels: [],
    lastExportAt: null,
    scrubDue: false,
    rescuedFrom: null,
    places: false,
    weather: false,
    webLookups: false,
    cloudSync: false,
    cloudAI: false,
    cloudProvider: null,
    cloudModel: null,
    healthHelper: false,
    healthNudges: true,
    lastNudgeAt: null,
    watchWorkout: true,
    interpreterLang: null,
    interpreterSpeaks: false,
  };
}

export const settingWrites = (patch: Partial<Settings>): Statement[] =>
  Object.entries(patch).map(([name, value]) => ({
    sql: "INSERT OR REPLACE INTO settings VALUES (?, ?)",
    params: [name, JSON.stringify(value)],
  }));

export type DiarySettings = Awaited<ReturnType<typeof openSettings>>;

export async function openSettings(
  { database, system }: Device,
  changes: Changes,
) {
  const rows = await database.query<{ name: string; value: string }>(
    "SELECT name, value FROM settings",
  );
  const saved = new Map(
    rows.map(({ name, value }) => [name, JSON.parse(value) as unknown]),
  );
  const reactions: { name: keyof Settings; react: Reaction }[] = [];
  let current: Settings = {
    ...defaultSettings(system.locales()),
    ...Object.fromEntries(saved),
  };

  const save = (patch: Partial<Settings>) =>
    database.write(settingWrites(patch));

  // Stored titles and translations are in these languages, so they must not drift with the device's.
  if (!saved.has("uiLang"))
    await save({ uiLang: current.uiLang, nativeLang: current.nativeLang });
  await i18n.changeLanguage(current.uiLang);

  return {
    get: () => current,
    /** Saves the change, then waits for every service that follows it. */
    async update(patch: Partial<Settings>) {
      await save(patch);
      const before = current;
      current = { ...current, ...patch };
      if (current.uiLang !== before.uiLang)
        await i18n.changeLanguage(current.uiLang);
      changes.emit("settings");
      const changed = reactions.filter(
        ({ name }) =>
          JSON.stringify(current[name]) !== JSON.stringify(before[name]),
      );
      for (const { react } of changed) await react();
    },
    follow(name: keyof Settings, react: Reaction) {
      reactions.push({ name, react });
    },
  };
}
