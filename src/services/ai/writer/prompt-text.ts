import { baseLanguage } from "@/utils";

/** llama.rn reads "<|im_end|>" or "<think>" anywhere in a prompt as the model's own token. All of those start with "<". */
export const withoutControlTokens = (text: string) =>
  text.replace(/<(?=[|｜/a-z])/gi, "‹");

/** A record's text on one line, so that it cannot pose as another line or section of a prompt. */
export const asPromptLine = (text: string) => text.replace(/\s+/g, " ").trim();

const LANGUAGE_NAMES: Record<string, string> = {
  en: "English",
  zh: "Chinese",
  "zh-Hant": "Traditional Chinese",
  ja: "Japanese",
  ko: "Korean",
  es: "Spanish",
  fr: "French",
  de: "German",
  pt: "Portuguese",
  it: "Italian",
};

/** What prompts call a language. */
export const englishName = (lang: string) =>
  LANGUAGE_NAMES[lang] ?? LANGUAGE_NAMES[baseLanguage(lang)] ?? lang;

export const hasEnglishName = (lang: string) => englishName(lang) !== lang;
