import { paragraphsOf } from "@/services/text/layout/paragraphs";
import {
  heightOf,
  inReadingOrder,
  isProse,
  joinRows,
  type Run,
} from "@/services/text/layout/reading-order";

import { raised } from "../source";

import type { PdfPage } from "./document";

type Item = Extract<
  Awaited<ReturnType<PdfPage["getTextContent"]>>["items"][number],
  { str: string }
>;

/** A gap of this many letter heights parts two cells or two columns. */
const GUTTER = 0.9;
const LEAST_SPLIT_LINES = 4;

function runOf({ str, transform, width, height, dir }: Item): Run {
  const [a, b, c, d, x, y] = transform as number[];
  const size = Math.hypot(c, d) || 1;
  const turn = Math.atan2(b, a) - (dir === "ttb" ? Math.PI / 2 : 0);
  const cos = Math.cos(turn);
  const sin = Math.sin(turn);
  const left = x * cos + y * sin;
  const bottom = x * sin - y * cos;
  return {
    text: str,
    left,
    right: left + (dir === "ttb" ? height : width),
    top: bottom - size,
    bottom,
  };
}

const isRaised = (run: Run, before: Run) =>
  heightOf(run) < 0.85 * heightOf(before) &&
  before.bottom - run.bottom > 0.2 * heightOf(before);

/** The page's lines in the order in which they are drawn, each cut at its wide gaps. */
function drawnLines(items: Item[]): Run[][] {
  const lines: Run[][] = [];
  for (const item of items) {
    const line = lines.at(-1);
    const last = line?.at(-1);
    if (!item.str.trim()) {
      if (last && item.str) last.text += " ";
      continue;
    }
    const run = runOf(item);
    const size = Math.max(heightOf(run), last ? heightOf(last) : 0);
    if (!last || Math.abs(run.bottom - last.bottom) > 0.6 * size)
      lines.push([run]);
    else if (run.left - last.right > GUTTER * size) line!.push(run);
    else
      line![line!.length - 1] = {
        ...(heightOf(run) > heightOf(last) ? run : last),
        text: last.text + (isRaised(run, last) ? raised(run.text) : run.text),
        left: Math.min(last.left, run.left),
        right: Math.max(last.right, run.right),
      };
  }
  return lines;
}

/** What a font without a character map gives. */
const UNMAPPED = /[\0-\x08\x0e-\x1f\x7f-\x9f\ue000-\uf8ff\ufffd]/g;

/** The page's paragraphs, and what was typed into its form. Null when its letters cannot be told. */
export async function textOfPage(page: PdfPage): Promise<string[] | null> {
  const items = (await page.getTextContent()).items.filter(
    (item) => "str" in item,
  );
  const all = items.map(({ str }) => str).join("");
  if ((all.match(UNMAPPED)?.length ?? 0) > all.length / 5) return null;

  const drawn = drawnLines(items);
  // Most programs draw a column at a time, which says more than geometry can. Some draw across the columns.
  const split = drawn.filter((line) => line.filter(isProse).length > 1).length;
  const isDrawnAcross = split >= LEAST_SPLIT_LINES && split * 3 > drawn.length;
  const lines = isDrawnAcross ? inReadingOrder(drawn.flat()) : joinRows(drawn);

  const fields: { fieldType?: string; fieldValue?: unknown }[] =
    await page.getAnnotations();
  const typed = fields.flatMap(({ fieldType, fieldValue }) =>
    fieldType === "Tx" && typeof fieldValue === "string" ? fieldValue : [],
  );
  return [...paragraphsOf(lines), ...typed];
}
