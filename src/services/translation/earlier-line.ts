import type { EarlierLine } from "@/services/ai/translator";
import type { Segment } from "@/services/database";

/** A stored line as context for what follows it. A rough translation would be a bad example. */
export const asEarlierLine = ({
  text,
  lang,
  translatedText,
  translatedLang,
  translationState,
}: Segment): EarlierLine => ({
  text,
  lang,
  translation:
    translatedText && translationState !== "rough"
      ? { text: translatedText, lang: translatedLang! }
      : undefined,
});
