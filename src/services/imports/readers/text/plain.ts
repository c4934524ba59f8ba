import { eachPaced } from "@/utils";

import { collectLines, type SourceLine } from "../source";

const SHORTEST_WRAPPED_LINE = 50;
const LONGEST_WRAPPED_LINE = 100;

/** Whether a line was only broken to fit a mail's or an editor's width. */
const wrapsInto = (line: string, next: string) =>
  line.length >= SHORTEST_WRAPPED_LINE &&
  line.length <= LONGEST_WRAPPED_LINE &&
  /[\p{L},]$/u.test(line) &&
  /^\p{Ll}/u.test(next);

export async function readPlainText(rows: string[]): Promise<SourceLine[]> {
  const { lines, add } = collectLines();
  let paragraph = "";
  let previous = "";
  await eachPaced(rows, (row) => {
    const line = row.trim();
    if (wrapsInto(previous, line)) paragraph += ` ${line}`;
    else {
      add(paragraph);
      paragraph = line;
    }
    previous = line;
  });
  add(paragraph);
  return lines;
}
