import { UNKNOWN_LANGUAGE } from "@/constants";
import { yieldThread } from "@/utils";
import { splitSentences } from "@/services/text";
import { contentWords, passagesOf, weightOf } from "@/services/ai/writer";
import type { Segment } from "@/services/database";

import { ADDRESSES_MODEL, cuesIn, type Cue } from "./cues/cues";
import { readingOf } from "./found-note";
import { cutRunOn, tidy } from "./tidy";

const LONGEST = 300;
/** Others may say "yeah" this many times in the middle of someone's sentence. */
const INTERJECTIONS = 2;
const LINES_A_BREATH = 40;

export interface Sentence {
  line: Segment;
  /** The index of its line. */
  at: number;
  /** Tidied. */
  text: string;
  lang: string;
  words: string[];
  has(cue: Cue): boolean;
  /** The same before tidying, which drops "okay" and "actually". */
  saidWith(cue: Cue): boolean;
}

type Piece = Pick<Sentence, "line" | "at" | "text" | "lang">;

function continues(earlier: Piece, { text, line }: Piece): boolean {
  return (
    earlier.line.speakerId === line.speakerId &&
    /^[a-zà-ÿ]/.test(text) &&
    weightOf(earlier.text + text) < LONGEST / 2 &&
    !/[.!?。！？]$/.test(earlier.text) &&
    (earlier.text.endsWith(",") ||
      cuesIn(earlier.text, earlier.lang)("unfinished"))
  );
}

function sentenceOf({ text: said, ...piece }: Piece): Sentence {
  const text = tidy(said, piece.lang);
  return {
    ...piece,
    text,
    words: contentWords(text.replace(/https?:\S+/g, ""), piece.lang),
    has: cuesIn(text, piece.lang),
    saidWith: cuesIn(said, piece.lang),
  };
}

/** The lines as whole sentences of readable length, in the reader's language where they are translated. */
export async function sentencesOf(lines: Segment[]): Promise<Sentence[]> {
  const pieces: Piece[] = [];
  // "OK" and "👍" have no language of their own.
  let lang = UNKNOWN_LANGUAGE;
  for (const [at, line] of lines.entries()) {
    if (at % LINES_A_BREATH === 0) await yieldThread();
    const reading = readingOf(line);
    if (reading.lang !== UNKNOWN_LANGUAGE) lang = reading.lang;
    if (ADDRESSES_MODEL.test(line.text)) continue;
    splitSentences(reading.text)
      .flatMap((sentence) => cutRunOn(sentence, lang))
      .flatMap((sentence) => passagesOf(sentence, LONGEST))
      .forEach((text, index) => {
        const piece = { line, at, lang, text: text.trim() };
        const earlier = pieces
          .slice(-1 - INTERJECTIONS)
          .findLast(({ line: { speakerId } }) => speakerId === line.speakerId);
        if (index === 0 && earlier && continues(earlier, piece))
          earlier.text += ` ${piece.text}`;
        else pieces.push(piece);
      });
  }
  const sentences: Sentence[] = [];
  for (const piece of pieces) {
    if (sentences.push(sentenceOf(piece)) % LINES_A_BREATH === 0)
      await yieldThread();
  }
  return sentences;
}
