import { UNSPACED } from "./characters";

/** Full-width stops need no space after them; the others do, which spares "3.5" and "example.com". */
const SENTENCE_END = new RegExp(
  String.raw`[。！？]+[」』）”’]*\s*|[.!?…؟।]{1,8}(?: ?»|["'”“’«)\]]){0,4}\s+|[!?]{1,8}(?=[${UNSPACED}])|\n\s*`,
  "g",
);

const SHORT_FORM =
  /(?:^|[\s("¿¡])(?:[A-HJ-Za-z]|(?:[A-Za-z]\.)+[A-Za-z]|Mrs?|Ms|Dra?|Prof|Sra?|Srta|St|Jr|Mme|Mlle|Sig|Dott|Hr|Fr|Nr|Av|vs|bzw|ca|ggf|approx|ej)$/;
/** German writes its dates as "3. Mai". */
const DAY_NUMBER = /(?:^|\s)\d{1,2}$/;
const GERMAN_MONTH =
  /^(?:Januar|Februar|März|April|Mai|Juni|Juli|August|September|Oktober|November|Dezember|Jahrhundert)\b/;
const RUNS_ON = /^(?:[a-zß-öø-ÿ]|と[言思い]|って)/;

function endsSentence(before: string, mark: string, after: string): boolean {
  if (mark.includes("\n")) return true;
  if (RUNS_ON.test(after))
    return /^[.!?。！？]\s*$/.test(mark) && !isShortForm(before, mark);
  if (DAY_NUMBER.test(before) && GERMAN_MONTH.test(after)) return false;
  return !isShortForm(before, mark);
}

const isShortForm = (before: string, mark: string) =>
  mark.trimEnd() === "." && SHORT_FORM.test(before);

/** Sentence-sized pieces, in any script, that join back to the text. */
export function splitSentences(text: string): string[] {
  const pieces: string[] = [];
  let start = 0;
  for (const { 0: mark, index } of text.matchAll(SENTENCE_END)) {
    const end = index + mark.length;
    const before = text.slice(Math.max(start, index - 12), index);
    if (!before.trim() && index - start <= 12) continue;
    if (!endsSentence(before, mark, text.slice(end, end + 12))) continue;
    pieces.push(text.slice(start, end));
    start = end;
  }
  if (start < text.length) pieces.push(text.slice(start));
  return pieces;
}
