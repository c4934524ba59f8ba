import "intl-pluralrules";

import { createInstance } from "i18next";

import { INTERFACE_LANGUAGE_CODES, type InterfaceLanguage } from "@/constants";
import { baseLanguage } from "@/utils";

import * as de from "../de";
import * as en from "../en";
import * as es from "../es";
import * as fr from "../fr";
import * as it from "../it";
import * as ja from "../ja";
import * as ko from "../ko";
import * as pt from "../pt";
import * as zhHans from "../zh-Hans";
import * as zhHant from "../zh-Hant";

export const MESSAGES = {
  en,
  "zh-Hans": zhHans,
  "zh-Hant": zhHant,
  ja,
  ko,
  es,
  fr,
  de,
  pt,
  it,
} satisfies Record<InterfaceLanguage, unknown>;

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en };
  }
}

/** Keys start with their file's name, as in `t("timeline.empty")`. */
export const i18n = createInstance({
  lng: "en",
  fallbackLng: "en",
  initAsync: false,
  // Nothing here builds HTML, and users' text must come through unchanged.
  interpolation: { escapeValue: false },
  resources: Object.fromEntries(
    INTERFACE_LANGUAGE_CODES.map((code) => [
      code,
      { translation: { ...MESSAGES[code] } },
    ]),
  ),
});
void i18n.init();

/** The interface language that best serves a device's preferred locales. */
export function closestLanguage(locales: string[]): InterfaceLanguage {
  for (const tag of locales) {
    if (baseLanguage(tag) === "zh")
      return /-Hant|^zh-(TW|HK|MO)/.test(tag) ? "zh-Hant" : "zh-Hans";
    const match = INTERFACE_LANGUAGE_CODES.find(
      (code) => code === baseLanguage(tag),
    );
    if (match) return match;
  }
  return "en";
}
