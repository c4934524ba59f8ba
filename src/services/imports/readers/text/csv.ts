import { eachPaced, pace } from "@/utils";

import { MOST_ROW_CHARACTERS, UnreadableFile } from "../../limits";
import {
  collectLines,
  dropEmptyMargin,
  rowText,
  type SourceLine,
} from "../source";

const SEPARATORS = [",", ";", "\t", "|"];
const SAMPLE_ROWS = 60;
const CHUNK_LENGTH = 50_000;
const MOST_CHUNKS = 40;
/** Excel's own way of naming the separator. */
const SEPARATOR_LINE = /^"?sep=(.)"?\r?\n/;

/** "12,50", "1.200,00 €" or "$1,200.00". */
const AMOUNT =
  /^\s?[-+(]?[^\s\d,]{0,3}\s?\d{1,3}(?:[.\s']?\d{3}){0,5}(?:,\d{1,2}|(?:,\d{3}){1,5}(?:\.\d+)?)\s?[^\s\d,]{0,3}\s?$/;

/** One column of amounts has commas that separate nothing. */
function isColumnOfAmounts(sample: string) {
  const rows = sample.split("\n", SAMPLE_ROWS);
  return rows.every((row) => !row.includes(",") || AMOUNT.test(row));
}

/** Quotes a cell that only starts with a quote, as in `"small" one`, where the parser would run on into the next rows. */
function withSoundQuotes(text: string, delimiter: string) {
  const mark = delimiter.replace(/\W/, "\\$&");
  const quotedOrStray = new RegExp(
    `(^|[\\n${mark}]) *(?:("[^"]*(?:""[^"]*)*") *(?=[\\n${mark}]|$)|("[^\\n${mark}]*))`,
    "g",
  );
  return text.replace(
    quotedOrStray,
    (_, before: string, quoted?: string, stray = "") =>
      before + (quoted ?? `"${stray.replaceAll('"', '""')}"`),
  );
}

/** The parser makes all of a row's cells at once. */
function requireShortRows(text: string) {
  for (let start = 0; start + MOST_ROW_CHARACTERS < text.length;) {
    const end = text.lastIndexOf("\n", start + MOST_ROW_CHARACTERS);
    if (end < start)
      throw new UnreadableFile("rowTooLong", MOST_ROW_CHARACTERS);
    start = end + 1;
  }
}

export async function readCsv(content: string): Promise<SourceLine[]> {
  const { default: Papa } = await import("papaparse");
  const text = content.replace(SEPARATOR_LINE, "").replace(/\r\n?/g, "\n");

  requireShortRows(text);
  const sample = text.slice(0, CHUNK_LENGTH);

  // The library's own guess is thrown by a title above the header, and by decimal commas.
  function fitOf(delimiter: string) {
    if (delimiter === "," && isColumnOfAmounts(sample)) return -Infinity;
    const { data } = Papa.parse<string[]>(withSoundQuotes(sample, delimiter), {
      delimiter,
      preview: SAMPLE_ROWS,
      skipEmptyLines: true,
    });
    const widths = data.map((row) => row.length).filter((width) => width > 1);
    const agreeing = widths.map(
      (width) => widths.filter((other) => other === width).length,
    );
    // Under a wrong separator, the true one stands between quotes inside a cell.
    const isWrong = data.flat().some((cell) => /"[,;\t]"/.test(cell));
    return Math.max(0, ...agreeing) / (isWrong ? 2 : 1);
  }
  // Of separators that fit equally, the comma is the likeliest to be part of the text.
  const delimiter =
    SEPARATOR_LINE.exec(content)?.[1] ??
    SEPARATORS.map((mark) => ({ mark, fit: fitOf(mark) }))
      .reverse()
      .sort((a, b) => b.fit - a.fit)[0].mark;

  const { lines, add } = collectLines();
  await new Promise<void>((resolve, reject) =>
    Papa.parse<string[]>(withSoundQuotes(text, delimiter), {
      delimiter,
      newline: "\n",
      // A row that runs past a chunk is parsed again with the next.
      chunkSize: Math.max(CHUNK_LENGTH, Math.ceil(text.length / MOST_CHUNKS)),
      chunk(
        { data }: { data: string[][] },
        parser: { pause(): void; resume(): void },
      ) {
        parser.pause();
        eachPaced(data, (row) => add(rowText(row)))
          .then(pace)
          .then(() => parser.resume(), reject);
      },
      complete: () => resolve(),
    }),
  );
  dropEmptyMargin(lines);
  return lines;
}
