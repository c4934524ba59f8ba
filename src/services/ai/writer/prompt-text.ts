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

const ANSWER_IN: Record<string, string | undefined> = {
  en: "Answer in English.",
  de: "Antworte auf Deutsch.",
  es: "Responde en español.",
  fr: "Réponds en français.",
  it: "Rispondi in italiano.",
  pt: "Responda em português.",
  ja: "日本語で答えてください。",
  ko: "한국어로 답하세요.",
  zh: "请用中文回答。",
  "zh-Hant": "請用中文回答。",
};

/** A small model answers in English unless a prompt's last words ask for the language in that language. */
export const answerIn = (lang: string) =>
  ANSWER_IN[lang] ?? ANSWER_IN[baseLanguage(lang)] ?? "";

export const hasEnglishName = (lang: string) => englishName(lang) !== lang;
