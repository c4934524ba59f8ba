import { termsOf, type Term } from "./terms";

export interface TextPart {
  text: string;
  isMatch: boolean;
}

const LEAD_IN = 40;

/** How much of a word, as it is written, a typed beginning covers. */
function coveredLength(word: string, typed: string) {
  for (let length = 1; length < word.length; length++)
    if (
      termsOf(word.slice(0, length))[0]?.text.startsWith(typed) &&
      !/\p{M}/u.test(word[length])
    )
      return length;
  return word.length;
}

function matchedRanges(text: string, phrases: Term[][]) {
  const terms = termsOf(text);
  const ranges: { start: number; end: number }[] = [];
  for (const phrase of phrases) {
    const ending = phrase[phrase.length - 1];
    for (let at = 0; at + phrase.length <= terms.length; at++) {
      const isHere = phrase.every((term, step) =>
        term === ending && term.kind === "word"
          ? terms[at + step].text.startsWith(term.text)
          : terms[at + step].text === term.text,
      );
      if (!isHere) continue;
      const last = terms[at + phrase.length - 1];
      const end =
        last.text === ending.text
          ? last.end
          : last.start +
            coveredLength(text.slice(last.start, last.end), ending.text);
      ranges.push({ start: terms[at].start, end });
    }
  }
  return ranges.sort((a, b) => a.start - b.start);
}

/** A text cut into matches and the rest, starting shortly before its first match. */
export function markMatches(text: string, phrases: Term[][]): TextPart[] {
  const ranges = matchedRanges(text, phrases);
  const parts: TextPart[] = [];
  let done = 0;
  for (const { start, end } of ranges) {
    if (end <= done) continue;
    if (start > done)
      parts.push({ text: text.slice(done, start), isMatch: false });
    parts.push({ text: text.slice(Math.max(start, done), end), isMatch: true });
    done = end;
  }
  if (done < text.length)
    parts.push({ text: text.slice(done), isMatch: false });
  if (ranges[0]?.start > LEAD_IN * 1.5)
    parts[0].text = `…${parts[0].text.slice(-LEAD_IN).replace(/^\S{0,12}\s|^[\udc00-\udfff]/, "")}`;
  return parts;
}
