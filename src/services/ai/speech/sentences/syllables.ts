import { CJK, HAN, KANA, oneOf } from "@/services/text/characters";

const VOWELS = "aeiouyà-æè-ïò-öø-ýаеёиоуыэюяіїє";
const SYLLABLE = new RegExp(`[${VOWELS}]+|[${CJK}]`, "gi");
const DIGIT = /\d/g;
/** Scripts whose vowels are not counted above. */
const OTHER_LETTER = /[\u0370-\u03ff\u0530-\u1fff]/g;
const HAS_KANA = oneOf(KANA);
const KANJI = oneOf(HAN, "g");

/** Roughly how many syllables a text takes to say, in any script. */
export function syllablesIn(text: string): number {
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  const secondBeats = HAS_KANA.test(text) ? count(KANJI) * 0.7 : 0;
  return (
    count(SYLLABLE) +
    count(DIGIT) * 1.5 +
    count(OTHER_LETTER) * 0.4 +
    secondBeats
  );
}
