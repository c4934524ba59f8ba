import { oneOf, UNSPACED } from "../characters";

import { heightOf, isProse, widthOf, type Run } from "./reading-order";

/** With their full-width punctuation. */
const NO_SPACE_NEEDED = oneOf(
  `${UNSPACED}\\u3000-\\u303f\\u30fb\\uff00-\\uffef`,
);
const SENTENCE_END = /[.!?:。！？：]["”’」』)]*$/;
const LIST_ITEM = /^([•◦▪●■‣·*–-]\s|[•●■・]|\(?\d{1,3}[.)]\s|\d{1,2}[、．])/;

/** Whether `next` goes on with the text of `line`, which only ended because it was full. */
function runsOn(line: Run, next: Run, before?: Run) {
  const size = heightOf(line);
  const nextSize = heightOf(next);
  if (!isProse(line) || line.isRow || next.isRow || LIST_ITEM.test(next.text))
    return false;
  if (Math.max(size, nextSize) > 1.3 * Math.min(size, nextSize)) return false;
  const step = next.bottom - line.bottom;
  const isMidSentence = !SENTENCE_END.test(line.text);
  const startsSmall = /^\p{Ll}/u.test(next.text);
  if (step < 0)
    return isMidSentence && (startsSmall || NO_SPACE_NEEDED.test(next.text[0]));
  if (step > 2.2 * size) return false;
  if (isMidSentence && startsSmall) return true;
  // Short lines of like length are a list, a table or a poem.
  const isFull =
    widthOf(line) > 18 * size &&
    line.right > Math.max(next.right, before?.right ?? -Infinity) - 2.5 * size;
  return (
    isFull &&
    (isMidSentence ||
      (step < 1.6 * size && Math.abs(next.left - line.left) < size / 2))
  );
}

function joined(text: string, next: string) {
  if (/\p{Ll}[-\u00ad\u2010]$/u.test(text.slice(-2)) && /^\p{Ll}/u.test(next))
    return text.slice(0, -1) + next;
  const isTight =
    /\S-$/.test(text.slice(-2)) ||
    NO_SPACE_NEEDED.test(text.at(-1)!) ||
    NO_SPACE_NEEDED.test(next[0]);
  return text + (isTight ? "" : " ") + next;
}

/** Joins a page's lines back into paragraphs, so that sentences are translated and found whole. */
export function paragraphsOf(lines: Run[]): string[] {
  const paragraphs: string[] = [];
  let before: Run | undefined;
  lines.forEach((line, index) => {
    const previous = lines[index - 1];
    if (previous && runsOn(previous, line, before)) {
      paragraphs.push(joined(paragraphs.pop()!, line.text));
      before = line.bottom > previous.bottom ? previous : undefined;
    } else {
      paragraphs.push(line.text);
      before = undefined;
    }
  });
  return paragraphs;
}
