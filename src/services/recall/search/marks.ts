import { placeInside, spellingsOf } from "./spellings";
import { termsOf, type PlacedTerm, type Term } from "./terms";

export interface TextPart {
  text: string;
  isMatch: boolean;
}

interface Range {
  start: number;
  end: number;
}

const LEAD_IN = 40;

/** Where a folded beginning of a word ends, as the word is written. */
function endOfBeginning(text: string, { start, end }: Range, typed: string) {
  const word = text.slice(start, end);
  for (let length = 1; length < word.length; length++)
    if (
      termsOf(word.slice(0, length))[0]?.text.startsWith(typed) &&
      !/\p{M}/u.test(word[length])
    )
      return start + length;
  return end;
}

/** Where the text holds the phrase from the start of a word. */
function rangesOf(text: string, terms: PlacedTerm[], phrase: Term[]) {
  const ranges: Range[] = [];
  const lastStep = phrase.length - 1;
  const ending = phrase[lastStep];
  for (let at = 0; at + phrase.length <= terms.length; at++) {
    const isHere = phrase.every((term, step) =>
      step === lastStep && term.kind === "word"
        ? terms[at + step].text.startsWith(term.text)
        : terms[at + step].text === term.text,
    );
    if (!isHere) continue;
    const last = terms[at + lastStep];
    const end =
      last.text === ending.text
        ? last.end
        : endOfBeginning(text, last, ending.text);
    ranges.push({ start: terms[at].start, end });
  }
  return ranges;
}

const rangesInside = (text: string, terms: PlacedTerm[], word: string) =>
  terms.flatMap((term) => {
    const at = placeInside(term.text, word);
    const endOf = (length: number) =>
      endOfBeginning(text, term, term.text.slice(0, length));
    return at < 0 ? [] : { start: endOf(at), end: endOf(at + word.length) };
  });

function matchedRanges(text: string, phrases: Term[][]) {
  const terms = termsOf(text);
  return phrases
    .flatMap((phrase) => {
      const ranges = spellingsOf(phrase).flatMap((spelling) =>
        rangesOf(text, terms, spelling),
      );
      return ranges.length || phrase.length > 1
        ? ranges
        : rangesInside(text, terms, phrase[0].text);
    })
    .sort((a, b) => a.start - b.start);
}

/** A whole text, cut into these ranges and the rest. */
export function markRanges(text: string, ranges: Range[]): TextPart[] {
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
  return parts;
}

export const markWhole = (text: string, phrases: Term[][]) =>
  markRanges(text, matchedRanges(text, phrases));

/** A text cut into matches and the rest, starting shortly before its first match. */
export function markMatches(text: string, phrases: Term[][]): TextPart[] {
  const parts = markWhole(text, phrases);
  const [first, second] = parts;
  if (second?.isMatch && !first.isMatch && first.text.length > LEAD_IN * 1.5)
    first.text = `…${first.text.slice(-LEAD_IN).replace(/^\S{0,12}\s|^[\udc00-\udfff]/, "")}`;
  return parts;
}
