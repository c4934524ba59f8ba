import type { Correction } from "@/services/database";
import { CJK, HAN, HANGUL, KATAKANA, oneOf } from "@/services/text/characters";
import { fold, stopWords } from "@/services/text/content-words";
import { hasNumber } from "@/services/text/numbers";

import { calendarWords, UNSPACED_DATE } from "./calendar-words";

const SPACED_LETTER = "0-9A-Za-z\\u00c0-\\u1fff";
/** A word, a character of a script that shows no word borders, or any other character. */
const TOKEN = new RegExp(`[${SPACED_LETTER}]+|[^]`, "g");
const IS_UNSPACED = new RegExp(`^[${CJK}]+$`);
const IS_NAME = new RegExp(
  `^[${SPACED_LETTER}${CJK}]+(?:[ '’・·-][${SPACED_LETTER}${CJK}]+){0,2}$`,
);
const IS_NAME_CHARACTER = oneOf(KATAKANA + HAN + HANGUL);
/** Names hold numerals too, but not two in a row, or one with its counter. */
const UNSPACED_NUMBER =
  /[〇零一二两兩三四五六七八九十百千万萬亿億][〇零一二两兩三四五六七八九十百千万萬亿億个個人块塊元円岁歳歲]+|[일이삼사오육칠팔구][십백천만]|[십백천만] ?원/g;
/** German writes every noun with a capital. */
const GERMAN_ARTICLE =
  /\b(?:d(?:e[mnrs]|ie|as)|[dkms]?ein\w{0,2}|[ai]m|zu[mr]) $/i;
const LONGEST_UNSPACED_NAME = 8;

const tokensOf = (text: string): string[] => text.match(TOKEN) ?? [];

/** Whether `words`, which stand at `at` in `text`, are a number or part of a date. Those differ from one day to the next. */
function isDateOrNumber(text: string, at: number, words: string, lang: string) {
  const calendar = calendarWords(lang);
  return (
    /\d/.test(words) ||
    (!IS_UNSPACED.test(words) && hasNumber({ text: words, lang })) ||
    fold(words)
      .split(/[ -]/)
      .some((word) => word.length > 2 && calendar.has(word)) ||
    [...text.matchAll(UNSPACED_DATE), ...text.matchAll(UNSPACED_NUMBER)].some(
      ({ 0: found, index }) =>
        index < at + words.length && at < index + found.length,
    )
  );
}

/** The name that an edit corrects, when that is all that it does. */
export function correctedName(
  before: string,
  after: string,
  lang: string,
): Correction | null {
  const a = tokensOf(before);
  const b = tokensOf(after);
  const most = Math.min(a.length, b.length);
  let head = 0;
  let tail = 0;
  while (head < most && a[head] === b[head]) head++;
  while (tail < most - head && a.at(-1 - tail) === b.at(-1 - tail)) tail++;
  const changed = (tokens: string[]) =>
    tokens.slice(head, tokens.length - tail).join("");
  // One character alone would also be replaced inside other words.
  if (changed(a).length === 1 && IS_UNSPACED.test(changed(a))) {
    if (IS_NAME_CHARACTER.test(a[head - 1] ?? "")) head--;
    else if (tail && IS_NAME_CHARACTER.test(a[a.length - tail])) tail--;
  }
  const heard = changed(a);
  const meant = changed(b);
  if (heard.length < 2 || !IS_NAME.test(heard) || !IS_NAME.test(meant))
    return null;
  const ahead = a.slice(0, head).join("");
  const isOrdinary =
    stopWords(lang).has(fold(heard)) ||
    (lang === "de" && GERMAN_ARTICLE.test(ahead)) ||
    isDateOrNumber(before, ahead.length, heard, lang) ||
    isDateOrNumber(after, ahead.length, meant, lang);
  if (isOrdinary) return null;
  if (IS_UNSPACED.test(meant))
    return meant.length <= LONGEST_UNSPACED_NAME &&
      IS_NAME_CHARACTER.test(meant)
      ? { heard, meant }
      : null;
  const onlyBeginsSentence =
    !head && heard.toLowerCase() === meant.toLowerCase();
  return meant !== meant.toLowerCase() && !onlyBeginsSentence
    ? { heard, meant }
    : null;
}

/** Replaces whole words only, and leaves alone what already reads as meant. */
export function applyCorrections(
  text: string,
  corrections: Correction[],
): string {
  const replacements = corrections
    .filter(({ heard }) => text.includes(heard))
    .flatMap(({ heard, meant }) => [
      { tokens: tokensOf(heard), meant },
      { tokens: tokensOf(meant), meant },
    ])
    .sort((a, b) => b.tokens.length - a.tokens.length);
  const tokens = tokensOf(text);
  let corrected = "";
  for (let at = 0; at < tokens.length;) {
    const found = replacements.find((one) =>
      one.tokens.every((token, index) => token === tokens[at + index]),
    );
    corrected += found?.meant ?? tokens[at];
    at += found?.tokens.length ?? 1;
  }
  return corrected;
}
