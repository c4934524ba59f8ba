import { toSimplified } from "@/services/text";
import { HAN, HANGUL, KANA } from "@/services/text/characters";

const ALL_HAN = `${HAN}\\u{20000}-\\u{323af}`;
/** 々, 〆 and 〇 */
const IDEOGRAPHIC_MARKS = "\\u3005-\\u3007";
const SOUTH_EAST_ASIAN = "\\u0e00-\\u0eff\\u1000-\\u109f\\u1780-\\u17ff";
const JAMO = "\\u1100-\\u11ff";
/** Scripts whose words have no spaces around them. Each character is a term. */
const UNSPACED = ALL_HAN + IDEOGRAPHIC_MARKS + HANGUL + KANA + SOUTH_EAST_ASIAN;

const PIECE = new RegExp(
  `[${UNSPACED}][\\p{M}\\uff9e\\uff9f]*|[${JAMO}]+|(?:(?![${UNSPACED}${JAMO}])[\\p{L}\\p{N}\\p{M}\\u00ad])+|\\S`,
  "gu",
);
const IS_UNSPACED = new RegExp(`^[${UNSPACED}${JAMO}]`, "u");
const IS_HAN = new RegExp(`^[${ALL_HAN}]`, "u");
const IS_HANGUL = new RegExp(`^[${HANGUL}]`, "u");
const IS_WORD = /^[\p{L}\p{N}\p{M}]/u;
const IS_SYMBOL = /^(?:["%*#@&]|(?!`)\p{S})/u;
/** Accents, Hebrew's and Arabic's vowel marks, and what only shapes a word. */
const UNSEEN =
  /[\u0300-\u036f\u0591-\u05bd\u05bf\u05c1\u05c2\u05c4\u05c5\u05c7\u0610-\u061a\u0640\u064b-\u065f\u0670\u00ad\ufe00-\ufe0f]/g;
const RESPELLED: Record<string, string> = {
  ß: "ss",
  æ: "ae",
  œ: "oe",
  ø: "o",
  ł: "l",
  đ: "d",
  ı: "i",
  ς: "σ",
  "\u0671": "\u0627",
  妳: "你",
};
const HAS_RESPELLING = new RegExp(`[${Object.keys(RESPELLED).join("")}]`, "g");
const KATAKANA_OFFSET = 0x60;
const MOST_REMEMBERED = 20_000;

/** Stands where a sentence or a Korean word ends, so that no match runs across. */
export const BREAK = "¦";

export interface Term {
  text: string;
  kind: "word" | "character" | "symbol" | "break";
}

/** A term and where it stands in the text that it came from. */
export type PlacedTerm = Term & { start: number; end: number };

const fold = (piece: string) =>
  piece
    .normalize("NFKD")
    .toLowerCase()
    .replace(UNSEEN, "")
    .normalize("NFC")
    .replace(HAS_RESPELLING, (letter) => RESPELLED[letter])
    .replace(/[“”„«»]/g, '"')
    .replace(/[\u30a1-\u30f6]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_OFFSET),
    );

function classify(folded: string): Term {
  // One character at a time, so that a word folds the same way in every sentence.
  if (IS_HAN.test(folded))
    return { text: toSimplified(toSimplified(folded)), kind: "character" };
  if (IS_UNSPACED.test(folded)) return { text: folded, kind: "character" };
  if (IS_WORD.test(folded)) return { text: folded, kind: "word" };
  if (IS_SYMBOL.test(folded))
    return { text: `§${folded.codePointAt(0)}`, kind: "symbol" };
  return { text: BREAK, kind: "break" };
}

const remembered = new Map<string, Term[]>();

function termsOfPiece(piece: string): Term[] {
  let terms = remembered.get(piece);
  if (!terms) {
    if (remembered.size >= MOST_REMEMBERED) remembered.clear();
    terms = (fold(piece).match(PIECE) ?? []).map(classify);
    remembered.set(piece, terms);
  }
  return terms;
}

/** A text as the index sees it: without case, width, accents, vowel marks, Chinese script or sentence punctuation. */
export function termsOf(text: string): PlacedTerm[] {
  const terms: PlacedTerm[] = [];
  let last: PlacedTerm | undefined;
  let isAfterPunctuation = false;
  PIECE.lastIndex = 0;
  for (let found; (found = PIECE.exec(text));) {
    const start = found.index;
    const end = PIECE.lastIndex;
    for (const { text: folded, kind } of termsOfPiece(found[0])) {
      if (kind === "break") {
        isAfterPunctuation = true;
        continue;
      }
      if (
        kind === "character" &&
        last?.kind === "character" &&
        (isAfterPunctuation || (start > last.end && IS_HANGUL.test(folded)))
      )
        terms.push({ text: BREAK, kind: "break", start, end: start });
      last = { text: folded, kind, start, end };
      terms.push(last);
      isAfterPunctuation = false;
    }
    PIECE.lastIndex = end;
  }
  return terms;
}

/** Two texts with the same key differ only in what search ignores. */
export const searchKey = (text: string) =>
  termsOf(text)
    .map((term) => term.text)
    .join(" ");

/** What the user typed, as runs of terms that must each be found. A run that ends in a word may end mid-word. */
export const phrasesOf = (words: string): Term[][] =>
  words
    .split(/\s+/)
    .map(termsOf)
    .filter((phrase) => phrase.length);
