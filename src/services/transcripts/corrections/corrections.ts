import type { Correction } from "@/services/database";

const SPACED_LETTER = "0-9A-Za-z\\u00c0-\\u1fff";
const UNSPACED_LETTER = "\\u3041-\\u30ff\\u3400-\\u9fff\\uac00-\\ud7a3";
/** A word, a character of a script that shows no word borders, or any other character. */
const TOKEN = new RegExp(`[${SPACED_LETTER}]+|[^]`, "g");
const IS_UNSPACED = new RegExp(`^[${UNSPACED_LETTER}]+$`);
const IS_NAME = new RegExp(
  `^[${SPACED_LETTER}${UNSPACED_LETTER}]+(?:[ '’・·-][${SPACED_LETTER}${UNSPACED_LETTER}]+){0,2}$`,
);
const IS_NAME_CHARACTER = /[\u30a1-\u30ff\u3400-\u9fff\uac00-\ud7a3]/;
const LONGEST_UNSPACED_NAME = 8;

const tokensOf = (text: string): string[] => text.match(TOKEN) ?? [];

/** The name that an edit corrects, when that is all that it does. */
export function correctedName(
  before: string,
  after: string,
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
