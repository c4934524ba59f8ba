import { UNKNOWN_LANGUAGE } from "@/constants";

/** "zh" for "zh-Hant". */
export const baseLanguage = (tag: string) => tag.split("-")[0];

/** Whether text in `lang` is foreign to a reader of `nativeLang`. */
export const isForeign = (lang: string, nativeLang: string) =>
  lang !== UNKNOWN_LANGUAGE && baseLanguage(lang) !== baseLanguage(nativeLang);
