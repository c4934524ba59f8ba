import { eachPaced, pace } from "@/utils";

import { collectLines, rowText, type Line } from "../source";

const SEPARATORS = [",", ";", "\t", "|"];
const SAMPLE_ROWS = 60;
const CHUNK_LENGTH = 50_000;
/** Excel's own way of naming the separator. */
const SEPARATOR_LINE = /^"?sep=(.)"?\r?\n/;

export async function readCsv(content: string): Promise<Line[]> {
  const { default: Papa } = await import("papaparse");
  const text = content.replace(SEPARATOR_LINE, "").replace(/\r\n?/g, "\n");

  // The library's own guess is thrown by a title above the header, and by decimal commas.
  function fitOf(delimiter: string) {
    const { data, errors } = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), {
      delimiter,
      preview: SAMPLE_ROWS,
      skipEmptyLines: true,
    });
    const widths = data.map((row) => row.length).filter((width) => width > 1);
    const agreeing = widths.map(
      (width) => widths.filter((other) => other === width).length,
    );
    return Math.max(0, ...agreeing) - errors.length;
  }
  // Of separators that fit equally, the comma is the likeliest to be part of the text.
  const delimiter =
    SEPARATOR_LINE.exec(content)?.[1] ??
    SEPARATORS.map((mark) => ({ mark, fit: fitOf(mark) }))
      .reverse()
      .sort((a, b) => b.fit - a.fit)[0].mark;

  const { lines, add } = collectLines();
  await new Promise<void>((resolve, reject) =>
    Papa.parse<string[]>(text, {
      delimiter,
      newline: "\n",
      chunkSize: CHUNK_LENGTH,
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
  return lines;
}
