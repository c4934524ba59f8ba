import type { Archive } from "../archive/archive";
import type { MarkupHandler } from "../markup/markup";
import { collectLines, rowText, type ImportedFile, type Line } from "../source";

import { readCellFormats } from "./cell-formats";
import { listedParts, relationsOf } from "./package";

const MOST_EMPTY_CELLS_KEPT = 20;

/** "_x000D_" is how a workbook writes a character that XML cannot hold. */
const unescaped = (text: string) =>
  text.includes("_x")
    ? text.replace(/_x([\dA-F]{4})_/gi, (_, code: string) =>
        String.fromCharCode(parseInt(code, 16)),
      )
    : text;

/** Gives `take` the text of each `element`, without its formula or the readings of its Japanese. */
function values(
  element: string,
  take: (value: string) => void,
  also: MarkupHandler = {},
): MarkupHandler {
  let value = "";
  let inValue = false;
  let inReading = false;
  return {
    open(name, attributes) {
      if (name === "rPh") inReading = true;
      inValue = !inReading && (name === "v" || name === "t");
      also.open?.(name, attributes);
    },
    text(text) {
      if (inValue) value += text;
    },
    close(name) {
      inValue = false;
      if (name === "rPh") inReading = false;
      if (name === element) {
        take(unescaped(value));
        value = "";
      }
      also.close?.(name);
    },
  };
}

/** 0 for "A7", 27 for "AB7". */
function columnOf(reference: string) {
  let column = 0;
  for (let i = 0; reference.charCodeAt(i) > 64; i++)
    column = column * 26 + reference.charCodeAt(i) - 64;
  return column - 1;
}

export async function readWorkbook(
  archive: Archive,
  main: string,
  { system }: ImportedFile,
): Promise<Line[]> {
  const relations = await relationsOf(archive, main);
  const pathOf = (type: string) =>
    relations.find((relation) => relation.type === type)?.path ?? "";
  let countsFrom1904 = false;
  await archive.parse(main, {
    open(_, { date1904 }) {
      if (date1904 === "1" || date1904 === "true") countsFrom1904 = true;
    },
  });
  const show = await readCellFormats(archive, pathOf("styles"), {
    locale: system.locales()[0],
    countsFrom1904,
  });
  const strings: string[] = [];
  await archive.parse(
    pathOf("sharedStrings"),
    values("si", (text) => strings.push(text)),
  );

  const { lines, add } = collectLines();
  for (const { path, attributes } of await listedParts(
    archive,
    main,
    "sheet",
  )) {
    const anchor = { kind: "sheet", name: attributes.name ?? "" } as const;
    let cells: string[] = [];
    let type = "n";
    let style = 0;
    let column = -1;
    let lastFilled = -1;

    function shown(value: string) {
      if (type === "s") return strings[+value] ?? "";
      if (type === "b") return value === "1" ? "TRUE" : "FALSE";
      return type === "n" && Number.isFinite(+value)
        ? show(+value, style)
        : value;
    }
    function addCell(value: string) {
      if (!value) return;
      for (
        let gap = Math.min(column - lastFilled - 1, MOST_EMPTY_CELLS_KEPT);
        gap > 0;
        gap--
      )
        cells.push("");
      cells.push(shown(value));
      lastFilled = column;
    }

    await archive.parse(
      path,
      values("c", addCell, {
        open(name, { t = "n", s = "0", r }) {
          if (name !== "c") return;
          type = t;
          style = +s;
          column = r ? columnOf(r) : column + 1;
        },
        close(name) {
          if (name !== "row") return;
          add(rowText(cells), { anchor });
          [cells, column, lastFilled] = [[], -1, -1];
        },
      }),
    );
  }
  return lines;
}
