import { useState } from "react";

import { INTERFACE_LANGUAGE_CODES } from "@/constants";
import { SPEECH_LANGUAGES } from "@/constants/speech-languages";
import { baseLanguage } from "@/utils";

import { useSettings } from "./useDiary";
import { useFormat } from "./useFormat";

/** The languages that can be transcribed, by name: the user's own first, then the app's ten, then the rest. */
export function useSpeechLanguages() {
  const format = useFormat();
  const { uiLang, nativeLang, spokenLangs } = useSettings();
  // Made once, so that a row stays under the finger that ticks it.
  const [options] = useState(() => {
    const tiers = [
      [baseLanguage(nativeLang), ...spokenLangs],
      INTERFACE_LANGUAGE_CODES.map(baseLanguage),
      SPEECH_LANGUAGES,
    ];
    const tierOf = (code: string) =>
      tiers.findIndex((tier) => tier.includes(code));
    const { compare } = new Intl.Collator(uiLang);
    return SPEECH_LANGUAGES.map((value) => ({
      value,
      label: format.language(value),
    })).sort(
      (a, b) => tierOf(a.value) - tierOf(b.value) || compare(a.label, b.label),
    );
  });
  return options;
}
