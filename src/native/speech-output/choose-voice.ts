import { baseLanguage } from "@/utils";

const USUAL_REGION: Record<string, string> = {
  en: "US",
  pt: "BR",
  zh: "CN",
  "zh-Hans": "CN",
  "zh-Hant": "TW",
};
const CANTONESE = /^zh-(HK|MO)/;

/** The first voice of the language's usual region, or else of any. */
export function chooseVoice<Voice>(
  voices: Voice[],
  tagOf: (voice: Voice) => string,
  lang: string,
): Voice | undefined {
  const base = baseLanguage(lang);
  const usual = `${base}-${USUAL_REGION[lang] ?? base.toUpperCase()}`;
  const tag = (voice: Voice) => tagOf(voice).replace("_", "-");
  return (
    voices.find((voice) => tag(voice) === usual) ??
    voices.find(
      (voice) =>
        baseLanguage(tag(voice)) === base && !CANTONESE.test(tag(voice)),
    )
  );
}
