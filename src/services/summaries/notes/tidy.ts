import { baseLanguage } from "@/utils";
import { fold, stopWords, lengthInLetters } from "@/services/ai/writer";

import { isUnspaced, lexiconOf } from "./cues/cues";

const RUN_ON = 170;
const SHORTEST_PART = 30;
const LIST_MARK = /^\s*(?:[-*•·▪]\s+|\d{1,2}\)\s+)?(?:\[ \]\s*|☐\s*)?/;
const STUTTER = /(^| )((?:[^\s\d,]+ ){0,5}[^\s\d,]+)(?:,? \2)+(?=[ ,.?!]|$)/gi;
/** These are doubled on purpose. */
const REFLEXIVE = /^(?:nous|vous|had|die|der|das|sie|no)$/i;
const CJK_STUTTER = /([我你他她就这這那])\1+|(我们|我們|就是|然后|然後)\2+/g;
/** The first sounds of a word that was begun again: "the mi minutes", "we w want". */
const FALSE_START =
  /(^| )(?<!\d |vitamin )(?:(?!go )([a-z]{2}) (?=\2)|([b-df-hj-np-tv-w]) (?=\3[a-z])|i (?=i[a-z])|^[B-HJ-Z] (?=[A-Z][a-z]+,? |so |i |yea))/g;

const patterns = new Map<
  string,
  Record<"filler" | "aside" | "opener" | "joint", RegExp>
>();

function patternsOf(lang: string) {
  const lexicon = lexiconOf(lang);
  if (lexicon && !patterns.has(lang)) {
    const { filler, aside, opener, joint } = lexicon;
    patterns.set(
      lang,
      isUnspaced(lang)
        ? {
            filler: new RegExp(`(?:${filler})[，、, ]*`, "g"),
            aside: new RegExp(`(^|[，、])(?:${aside})[，、]`, "g"),
            opener: new RegExp(`^(?:(?:${opener})[，、, ]*)+`),
            joint: new RegExp(`[，、,](?=${joint})`, "g"),
          }
        : {
            filler: new RegExp(
              `(?:^|(?<!\\d),? )(?:${filler})(?:,|(?=[ .?!…]|$))`,
              "gi",
            ),
            aside: new RegExp(`(^|,) ?(?:${aside}),`, "gi"),
            opener: new RegExp(`^(?:(?:${opener})[,:]? +)+`, "i"),
            joint: new RegExp(` (?=(?:${joint})[ ,'])`, "g"),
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
    text = text.replace(drop.aside, "$1").trim();
    // Mending one slip can uncover another around it.
    text = withoutStutters(withoutStutters(text, lang), lang);
    text = text.replace(drop.opener, "");
  }
  return text
    .replace(/^[\s,，、.。…]+|[\s,，、;；]+$/g, "")
    .replace(/^[¿¡]?[a-zà-ÿ](?![A-Z]|\S*[@/])/, (start) => start.toUpperCase());
}

/** Cuts a run-on sentence where a new thought begins, into as few parts as fit. */
export function cutRunOn(sentence: string, language: string): string[] {
  const joint = patternsOf(baseLanguage(language))?.joint;
  if (!joint || lengthInLetters(sentence) <= RUN_ON) return [sentence];
  const starts = [...sentence.matchAll(joint)].map(({ index }) => index + 1);
  const parts = [""];
  for (const [at, start] of [0, ...starts].entries()) {
    const clause = sentence.slice(start, starts[at]);
    const last = parts.at(-1)!;
    if (
      lengthInLetters(last) > SHORTEST_PART &&
      lengthInLetters(last + clause) > RUN_ON
    )
      parts.push(clause);
    else parts[parts.length - 1] += clause;
  }
  return parts;
}

/** A sentence's clauses: it is cut at commas, and where a new thought begins. */
export function clausesOf(sentence: string, language: string): string[] {
  const joint = patternsOf(baseLanguage(language))?.joint;
  return (joint ? sentence.replace(joint, "\n$&") : sentence)
    .split(/\n|[,;:] |[，、；]/)
    .filter((clause) => clause.trim());
}
