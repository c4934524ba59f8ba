import { passagesOf } from "@/services/ai/writer";
import { joinSentences, splitSentences } from "@/services/text";
import { lengthInLetters } from "@/services/text/content-words";

import type { QuotePlan } from "../quotes";

import type { Neighbour } from "./candidates";

// Sizes are in Latin letters' worth.
/** A record up to this size is quoted whole, and a line beyond it in part. */
const SHORT = 520;
/** More is taken after a hit than before it, since that is where "Actually, wait" comes. */
const CONTEXT = { before: 70, after: 150 };
/** The room for a passage that is not the first: a few sentences, or one full message. */
const NARROW = 230;
const EXCERPT_PIECE = 200;
/** How many lines on each side of a hit are looked at. */
export const REACH = 14;

export interface PassageLine extends Neighbour {
  excerpt: [number, number] | null;
}

export interface Passage {
  best: number;
  lines: PassageLine[];
  isLater: boolean;
}

const piecesOf = (text: string) =>
  splitSentences(text).flatMap((sentence) =>
    passagesOf(sentence, EXCERPT_PIECE),
  );

/** The indices around `at` that make up its context, within `room` in all. */
function spread(sizes: number[], at: number, room = SHORT) {
  let from = at;
  let to = at + 1;
  let left = room - sizes[at];
  for (let size = 0; size < CONTEXT.after && sizes[to] <= left; to++) {
    size += sizes[to];
    left -= sizes[to];
  }
  for (let size = 0; size < CONTEXT.before && sizes[from - 1] <= left; from--) {
    size += sizes[from - 1];
    left -= sizes[from - 1];
  }
  return { from, to };
}

/** A line, or of a long one the sentences around the one that `worth` rates highest. */
export function excerptOf(
  line: Neighbour,
  worth: (sentence: string) => number = () => 0,
): PassageLine {
  if (lengthInLetters(line.text) <= SHORT) return { ...line, excerpt: null };
  const pieces = piecesOf(line.text);
  const worths = pieces.map(worth);
  const { from, to } = spread(
    pieces.map(lengthInLetters),
    worths.indexOf(Math.max(...worths)),
  );
  const start = pieces.slice(0, from).join("").length;
  const text = pieces.slice(from, to).join("");
  return { ...line, text, excerpt: [start, start + text.length] };
}

/** A line's first sentences, from most to fewest. */
export function beginningsOf(line: Neighbour): PassageLine[] {
  let end = 0;
  return piecesOf(line.text.slice(0, SHORT))
    .map((piece): PassageLine => {
      end += piece.length;
      return { ...line, text: line.text.slice(0, end), excerpt: [0, end] };
    })
    .reverse();
}

/** A hit with the lines around it, or its whole record if that is short. `near` is what `around` found. */
export function linesAround(
  near: Neighbour[],
  seq: number,
  worth: (sentence: string) => number,
  isLeading: boolean,
): PassageLine[] {
  const at = near.findIndex((line) => line.seq === seq);
  const sizes = near.map(({ text }) => lengthInLetters(text));
  const isAllThere = at < REACH && near.length - 1 - at < REACH;
  if (isAllThere && sizes.reduce((a, b) => a + b, 0) <= SHORT)
    return near.map((line) => excerptOf(line));
  const hit = excerptOf(near[at], worth);
  const spreadOut = spread(
    sizes.map((size, index) =>
      index === at ? lengthInLetters(hit.text) : size,
    ),
    at,
    isLeading ? SHORT : NARROW,
  );
  const from = hit.excerpt?.[0] ? at : spreadOut.from;
  const to =
    hit.excerpt && hit.excerpt[1] < near[at].text.length
      ? at + 1
      : spreadOut.to;
  return near
    .slice(from, to)
    .map((line) => (line.seq === seq ? hit : excerptOf(line)));
}

export const planOf = ({ best, lines, isLater }: Passage): QuotePlan =>
  lines.map(({ seq, id, excerpt }) => ({
    segmentId: id,
    excerpt,
    role: seq !== best ? "context" : isLater ? "later" : null,
  }));

export const holds = (passages: Passage[], seq: number) =>
  passages.some(({ lines }) => lines.some((line) => line.seq === seq));

/** A passage's text, with who speaks. */
export const wordsOf = ({ lines }: Passage) =>
  joinSentences(
    lines.map(({ speaker, text }, at) =>
      speaker && speaker !== lines[at - 1]?.speaker
        ? `${speaker}: ${text}`
        : text,
    ),
  );
