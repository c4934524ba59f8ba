import { baseLanguage } from "@/utils";

import { fold, stopWords } from "../../writer";
import { isUnspaced, lexiconOf } from "../cues/cues";

const LIST_MARK = /^\s*(?:[-*•·▪]\s+|\d{1,2}\)\s+)?(?:\[ \]\s*|☐\s*)?/;
const STUTTER = /(^| )((?:[^\s\d,]+ ){0,3}[^\s\d,]+)(?:,? \2)+(?=[ ,.?!]|$)/gi;
/** These are doubled on purpose. */
const REFLEXIVE = /^(?:nous|vous|had|die|der|das|sie|no)$/i;
const CJK_STUTTER = /([我你他她就这這那])\1+|(我们|我們|就是|然后|然後)\2+/g;
/** The first sounds of a word that was begun again: "the mi minutes", "we w want". */
const FALSE_START =
  /(^| )(?:(?!go )([a-z]{2}) (?=\2)|[b-df-hj-np-tv-w] (?=[a-z]))/g;

const patterns = new Map<
  string,
  Record<"filler" | "aside" | "opener", RegExp>
>();

function patternsOf(lang: string) {
  const lexicon = lexiconOf(lang);
  if (lexicon && !patterns.has(lang)) {
    const { filler, aside, opener } = lexicon;
    patterns.set(
      lang,
      isUnspaced(lang)
        ? {
            filler: new RegExp(`(?:${filler})[，、, ]*`, "g"),
            aside: new RegExp(`(^|[，、])(?:${aside})[，、]`, "g"),
            opener: new RegExp(`^(?:(?:${opener})[，、, ]*)+`),
          }
        : {
            filler: new RegExp(
              `(?:^|(?<!\\d),? )(?:${filler})(?:,|(?=[ .?!…]|$))`,
              "gi",
            ),
            aside: new RegExp(`(^|,) ?(?:${aside}),`, "gi"),
            opener: new RegExp(`^(?:(?:${opener})[,:]? +)+`, "i"),
          },
    );
  }
  return patterns.get(lang);
}

function withoutStutters(text: string, lang: string): string {
  if (lang === "zh") return text.replace(CJK_STUTTER, "$1$2");
  const stops = stopWords(lang);
  const steady = text.replace(STUTTER, (whole, space, words: string) => {
    const isSlip =
      !REFLEXIVE.test(words) && (/[ ']/.test(words) || stops.has(fold(words)));
    return isSlip ? space + words : whole;
  });
  if (lang !== "en") return steady;
  return steady.replace(FALSE_START, (whole, space, start?: string) =>
    start && stops.has(start) ? whole : space,
  );
}

/** A sentence without its fillers, stutters and opening words. No word is added, changed or moved. */
export function tidy(sentence: string, language: string): string {
  const lang = baseLanguage(language);
  let text = sentence.replace(LIST_MARK, "").replace(/\s+/g, " ").trim();
  const drop = patternsOf(lang);
  if (drop) {
    // "ER" and "UM" are not fillers.
    text = text.replace(drop.filler, (sound) =>
      /[A-Z]{2}/.test(sound) ? sound : "",
    );
    text = withoutStutters(text.replace(drop.aside, "$1").trim(), lang);
    text = text.replace(drop.opener, "");
  }
  return text
    .replace(/^[\s,，、.。…]+|[\s,，、;；]+$/g, "")
    .replace(/^[¿¡]?[a-zà-ÿ](?![A-Z]|\S*[@/])/, (start) => start.toUpperCase());
}
