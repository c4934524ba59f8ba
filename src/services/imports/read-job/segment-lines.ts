import { splitSentences } from "@/services/text";
import { eachPaced } from "@/utils";

import type { SourceLine } from "../readers/source";

/** About what a long turn of speech holds, which is what translation and search are made for. */
const LONGEST_PARAGRAPH = 500;
/** A message is one thought, and the rest of a cut row would lose its columns. */
const LONGEST_MESSAGE_OR_ROW = 4000;

const OTHER_LINE_ENDS = /\r\n?|[\v\f\x1c-\x1f\x85\u2028\u2029]/g;
/** A terminal's colour codes, control characters and private ones. */
const UNPRINTABLE =
  /\x1b\[[\d;]{0,20}m|[\0-\x08\x0e-\x1b\x7f\u00ad\u200b\ufeff\ue000-\uf8ff]|[\udb80-\udbff][\udc00-\udfff]/g;

function* pieces(text: string, most: number): Generator<string> {
  for (let start = 0; start < text.length;) {
    let piece = text.slice(start, start + most);
    if (start + most < text.length) {
      const sentences = splitSentences(piece);
      const end =
        sentences.length > 1
          ? piece.length - sentences.at(-1)!.length
          : piece.search(/[\s，、][^\s，、]*$/) + 1;
      piece = end ? piece.slice(0, end) : piece.replace(/[\ud800-\udbff]$/, "");
    }
    yield piece;
    start += piece.length;
  }
}

/** The lines as segments hold them: printable, and with long paragraphs cut between sentences. */
export async function segmentLines(lines: SourceLine[]): Promise<SourceLine[]> {
  const cut: SourceLine[] = [];
  await eachPaced(lines, (line) => {
    const text = line.text
      .replace(OTHER_LINE_ENDS, "\n")
      .replace(UNPRINTABLE, "")
      .normalize("NFC");
    for (const piece of pieces(
      text,
      line.sender || text.includes("| ")
        ? LONGEST_MESSAGE_OR_ROW
        : LONGEST_PARAGRAPH,
    ))
      if (piece.trim()) cut.push({ ...line, text: piece.trim() });
  });
  return cut;
}
