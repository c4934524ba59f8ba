const SYLLABLE =
  /[aeiouy\u00e0-\u00e6\u00e8-\u00ef\u00f2-\u00f6\u00f8-\u00fdаеёиоуыэюяіїє]+|[\u3041-\u30ff\u3400-\u9fff\uac00-\ud7a3]/gi;
const DIGIT = /\d/g;
/** Scripts whose vowels are not counted above. */
const OTHER_LETTER = /[\u0370-\u03ff\u0530-\u1fff]/g;
const KANA = /[\u3041-\u30ff]/;
const KANJI = /[\u3400-\u9fff]/g;

/** Roughly how many syllables a text takes to say, in any script. */
export function syllablesIn(text: string): number {
  const count = (pattern: RegExp) => text.match(pattern)?.length ?? 0;
  const secondBeats = KANA.test(text) ? count(KANJI) * 0.7 : 0;
  return (
    count(SYLLABLE) +
    count(DIGIT) * 1.5 +
    count(OTHER_LETTER) * 0.4 +
    secondBeats
  );
}
