/** Each interface language under its own name. */
export const INTERFACE_LANGUAGES = {
  en: "English",
  "zh-Hans": "简体中文",
  "zh-Hant": "繁體中文",
  ja: "日本語",
  ko: "한국어",
  es: "Español",
  fr: "Français",
  de: "Deutsch",
  pt: "Português",
  it: "Italiano",
} as const;

export type InterfaceLanguage = keyof typeof INTERFACE_LANGUAGES;

export const INTERFACE_LANGUAGE_CODES = Object.keys(
  INTERFACE_LANGUAGES,
) as InterfaceLanguage[];

/** The `lang` of text whose language cannot be told, such as a row of numbers. */
export const UNKNOWN_LANGUAGE = "und";
