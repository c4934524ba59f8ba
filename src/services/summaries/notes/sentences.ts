import { UNKNOWN_LANGUAGE } from "@/constants";
import type { Sentence } from "@/services/ai/summarizer";
import {
  contentWords,
  passagesOf,
  lengthInLetters,
  type Passage,
} from "@/services/ai/writer";
import type { Segment } from "@/services/database";
import { splitSentences } from "@/services/text";
import { eachPaced } from "@/utils";

import { ADDRESSES_MODEL, CUES, cuesIn, type Cue } from "./cues/cues";
import { cutRunOn, tidy } from "./tidy";

const LONGEST = 300;
const FEWEST_WORDS = 8;
/** Others may say "yeah" this many times in the middle of someone's sentence. */
const INTERJECTIONS = 2;
/** Tidying drops the "okay" or "actually" that shows these. */
const IN_OPENERS: Cue[] = [
  "proposal",
  "reversal",
  "retraction",
  "consent",
  "nod",
  "refusal",
];
/** What a chat app writes in place of a picture, such as "<Media omitted>". */
const PLACEHOLDER = /^\P{L}*(?:<[^<>]*>|\[[^[\]]*\])\s*$/u;

/** These say whether the words shown can stand alone, so a translation's own count. */
const OF_WORDING: Cue[] = ["unfinished", "pointer"];

type Piece = Omit<Sentence, "words" | "cues"> & {
  /** What was said, where the text is its translation. A translation can blur "I need to" into something else. */
  original?: Passage;
};

export const has = ({ cues }: Sentence, ...wanted: Cue[]) =>
  wanted.some((cue) => cues.includes(cue));

export const isQuestion = (sentence: Sentence) =>
  /[?？]\s*$/.test(sentence.text) || has(sentence, "question");

/** How many lines lie between two sentences. */
export const linesApart = (a: Sentence, b: Sentence) =>
  Math.abs(Math.floor(a.at) - Math.floor(b.at));

export const saysLittle = (sentences: Sentence[]) =>
  sentences.flatMap(({ words }) => words).length < FEWEST_WORDS;

export const inOrder = (sentences: Sentence[]) =>
  [...sentences].sort((a, b) => a.at - b.at);

/** A line as the reader sees it: its translation where it has one. */
const readingOf = (line: Segment): Passage =>
  line.translatedText && line.translatedLang
    ? { text: line.translatedText, lang: line.translatedLang }
    : line;

function continues(earlier: Piece, { text }: Piece): boolean {
  return (
    /^[a-zà-ÿ]/.test(text) &&
    lengthInLetters(earlier.text + text) < LONGEST / 2 &&
    !/[.!?。！？]$/.test(earlier.text) &&
    (earlier.text.endsWith(",") ||
      cuesIn(earlier.text, earlier.lang)("unfinished"))
  );
}

function sentenceOf({ original, ...piece }: Piece): Sentence {
  const { text: said, lang } = piece;
  const text = tidy(said, lang);
  const isTidiedWith = cuesIn(text, lang);
  const isSaidWith = cuesIn(said, lang);
  const isOriginalWith = original && cuesIn(original.text, original.lang);
  return {
    ...piece,
    text,
    words: contentWords(text.replace(/https?:\S+/g, ""), lang),
    cues: CUES.filter(
      (cue) =>
        isTidiedWith(cue) ||
        (IN_OPENERS.includes(cue) && isSaidWith(cue)) ||
        (isOriginalWith?.(cue) && !OF_WORDING.includes(cue)),
    ),
  };
}

/** A line's sentences, up to one that speaks to a model. */
function sayingsOf(text: string, lang: string): string[] {
  const sentences = PLACEHOLDER.test(text) ? [] : splitSentences(text);
  const end = sentences.findIndex((one) => ADDRESSES_MODEL.test(one));
  return (end < 0 ? sentences : sentences.slice(0, end))
    .flatMap((sentence) => cutRunOn(sentence, lang))
    .flatMap((sentence) => passagesOf(sentence, LONGEST));
}

/** The lines as whole sentences of readable length. `first` is the index of the first line in its record. */
export async function sentencesOf(
  lines: Segment[],
  { dayKey, first }: { dayKey: string; first: number },
): Promise<Sentence[]> {
  const pieces: Piece[] = [];
  // "OK" and "👍" have no language of their own.
  let lang = UNKNOWN_LANGUAGE;
  await eachPaced(lines, (line, lineIndex) => {
    const { id: segmentId, speakerId, startMs } = line;
    const reading = readingOf(line);
    if (reading.lang !== UNKNOWN_LANGUAGE) lang = reading.lang;
    if (reading !== line && ADDRESSES_MODEL.test(line.text)) return;
    const originals = reading === line ? [] : sayingsOf(line.text, line.lang);
    sayingsOf(reading.text, lang).forEach((text, index, all) => {
      const piece = {
        ...{ segmentId, speakerId, startMs, lang },
        day: line.sentDay ?? dayKey,
        at: first + lineIndex + index / all.length,
        text: text.trim(),
        original:
          originals.length === all.length
            ? { text: originals[index], lang: line.lang }
            : undefined,
      };
      const earlier = pieces
        .slice(-1 - INTERJECTIONS)
        .findLast((other) => other.speakerId === speakerId);
      if (index === 0 && earlier && continues(earlier, piece)) {
        earlier.text += ` ${piece.text}`;
        earlier.continuedIn = [...(earlier.continuedIn ?? []), segmentId];
      } else pieces.push(piece);
    });
  });
  const sentences: Sentence[] = [];
  await eachPaced(pieces, (piece) => void sentences.push(sentenceOf(piece)));
  return sentences;
}

/** The lines that these sentences were said in, the first one's first. */
export const segmentIdsOf = (sentences: Sentence[]) => [
  ...new Set(
    sentences.flatMap(({ segmentId, continuedIn = [] }) => [
      segmentId,
      ...continuedIn,
    ]),
  ),
];
