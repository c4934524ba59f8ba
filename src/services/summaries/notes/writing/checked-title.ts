import {
  contentWords,
  foreignFact,
  isInLanguage,
  lengthInLetters,
  shareAmong,
  type SourceLine,
} from "@/services/ai/writer";
import { inReadersScript } from "@/services/text";

import { capitalized } from "../capitalized";
import { isUnspaced } from "../cues/cues";

import { reported } from "./reporting-words";

const PART_OF_TITLE = /(?=[,，、:]| and | & | - )/;
const MOST_TITLE_PARTS = 3;
const LONGEST_TITLE = 60;
const EMPTY_OPENING =
  /^(?:Discussion (?:on|of|about)|Discussing) (?:an? |the )?/;

/** As many parts of a written title as are short, about the lines, and name nothing that they lack. */
export function checkedTitle(
  title: string,
  lang: string,
  lines: SourceLine[],
): string | null {
  const known = reported(lines, lang);
  const texts = known.map((line) => `${line.text} ${line.known}`);
  const wordsByLine = texts.map((text) => new Set(contentWords(text, lang)));
  const whole = texts.join(" ");
  const words = new Set(contentWords(whole, lang));
  const said = new Set(whole.match(/\p{L}+/gu));
  // A word that the talk has in lower case is no name.
  const plain = capitalized(
    inReadersScript(title, lang, lang)
      .replace(EMPTY_OPENING, "")
      .replace(/\p{Lu}\p{Ll}+/gu, (word) =>
        lang !== "de" && said.has(word.toLowerCase())
          ? word.toLowerCase()
          : word,
      ),
  );

  function isSound(text: string) {
    // German joins words, so that a title's may be found only in parts.
    const isAboutThem = contentWords(text, lang).some(
      (word) =>
        words.has(word) ||
        [...words].some((part) => part.length > 3 && word.includes(part)),
    );
    const hasStrayWord =
      isUnspaced(lang) &&
      (text.match(/[a-z]{3,}/gi) ?? []).some((word) => !whole.includes(word));
    return (
      isAboutThem &&
      !hasStrayWord &&
      lengthInLetters(text) <= LONGEST_TITLE &&
      isInLanguage(text, lang) &&
      !foreignFact({ text, lang }, known)
    );
  }
  // Joining words from two sentences, a small model gives one person's news to another.
  const isOfOneLine = (part: string) => {
    const own = contentWords(part, lang).filter((word) => words.has(word));
    return wordsByLine.some((line) => shareAmong(own, line) === 1);
  };
  const all = plain.split(PART_OF_TITLE);
  const parts = all.some(isOfOneLine)
    ? all.filter(isOfOneLine).slice(0, MOST_TITLE_PARTS)
    : all.slice(0, 1);
  return (
    parts
      .map((_, at) => parts.slice(0, parts.length - at).join(""))
      .map((text) =>
        capitalized(text.replace(/^(?:[,，、:]| and | & | - )\s*/, "")),
      )
      .find(isSound) ?? null
  );
}
