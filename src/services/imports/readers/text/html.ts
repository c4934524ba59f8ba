import { notice } from "@/localization/import-notices";

import { requireCharactersWithin } from "../../limits";
import { columnCount, flow, rolesOf } from "../markup/flow";
import { listNumber } from "../markup/list-number";
import { parseHtml, type Attributes } from "../markup/markup";
import { collectLines, raised, sourceOf, STRUCK, type Source } from "../source";

const HTML = {
  endsAtInnerBlock: true,
  roles: rolesOf({
    paragraph:
      "whole-page main title p div h1 h2 h3 h4 h5 h6 li dt dd pre blockquote caption figcaption section article header footer " +
      "nav aside address center summary details legend option textarea hr",
    row: "tr",
    cell: "td th",
    break: "br",
    space: "button label input img",
    hidden: "script style template svg rt",
  }),
};
const STRIKES = /^(del|s|strike)$/;
const MOST_SPANNED = 1000;
const SHOWS_MEDIA = /^(img|video|audio|object|embed)$/;

/** A cell that spans rows is written only in the first, so the rows below must leave its columns empty. */
function followSpans(
  skipColumns: (count: number) => void,
  countCells: (count: number) => void,
) {
  let row = 0;
  let column = 0;
  const coveredUntil = new Map<number, number>();
  const skipCovered = () => {
    for (; (coveredUntil.get(column) ?? 0) > row; column++) {
      countCells(1);
      skipColumns(1);
    }
  };
  return (name: string, { colspan, rowspan }: Attributes) => {
    if (name === "tr") {
      row++;
      column = 0;
    } else if (name === "td" || name === "th") {
      const width = columnCount(colspan);
      countCells(width);
      if (Number(rowspan) > 1)
        for (let at = column; at < Math.min(column + width, MOST_SPANNED); at++)
          coveredUntil.set(at, row + Number(rowspan));
      column += width;
      skipColumns(width - 1);
    } else return;
    skipCovered();
  };
}

export async function readHtml(html: string): Promise<Source> {
  const { lines, add } = collectLines();
  const tables: ReturnType<typeof followSpans>[] = [];
  const lists: { next: number | null; style?: string }[] = [];
  let cells = 0;
  // A few bytes can span millions of cells, and each is written as " | ".
  const countCells = (count: number) =>
    requireCharactersWithin(3 * (cells += count));
  let hasMedia = false;
  let isRaised = false;
  const page = flow(HTML, add, {
    open(name, attributes) {
      const { start = "1", type, value, alt } = attributes;
      const list = lists.at(-1);
      if (name === "table")
        tables.push(followSpans(page.skipColumns, countCells));
      else if (name === "ol") lists.push({ next: +start || 0, style: type });
      else if (name === "ul") lists.push({ next: null });
      else if (name === "li" && list && list.next !== null) {
        const number = Number(value) || list.next;
        page.number(`${listNumber(number, list.style)}.`);
        list.next = number + 1;
      } else if (name === "sup") isRaised = true;
      else if (STRIKES.test(name)) page.insert(STRUCK);
      else if (SHOWS_MEDIA.test(name)) hasMedia = true;
      else tables.at(-1)?.(name, attributes);
      if (name === "img" && alt) page.insert(`${alt} `);
    },
    close(name) {
      if (name === "table") tables.pop();
      else if (name === "ol" || name === "ul") lists.pop();
      else if (name === "sup") isRaised = false;
      else if (STRIKES.test(name)) page.insert(STRUCK);
    },
  });
  await parseHtml(`<whole-page>${html}</whole-page>`, {
    ...page,
    text: (text) => page.text?.(isRaised ? raised(text) : text),
  });
  return sourceOf(lines, {
    type: "document",
    notices: hasMedia ? [notice("pictures")] : [],
  });
}
