import { requireCharactersWithin } from "../../limits";
import type { Archive } from "../archive/archive";
import { flow } from "../markup/flow";
import type { MarkupHandler } from "../markup/markup";
import {
  collectLines,
  dropEmptyMargin,
  rowText,
  type ImportedFile,
  type SourceLine,
} from "../source";

import { readCellFormats } from "./cell-formats";
import { listedParts, OFFICE_TEXT, relationsOf } from "./package";

/** What a string costs in memory besides its characters, counted as characters. */
const STRING_OVERHEAD = 8;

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
      if (inValue) requireCharactersWithin((value += text).length);
      else also.text?.(text);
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
  for (let i = 0; i < 3 && reference.charCodeAt(i) > 64; i++)
    column = column * 26 + reference.charCodeAt(i) - 64;
  return column - 1;
}

/** The comments on a sheet's cells, and its text boxes. */
async function readMargins(
  archive: Archive,
  sheet: string,
  add: (text: string) => void,
) {
  let cell = "";
  for (const { type, path } of await relationsOf(archive, sheet))
    if (type === "drawing") await archive.parse(path, flow(OFFICE_TEXT, add));
    else if (type === "comments")
      await archive.parse(
        path,
        values("comment", (text) => add(`${cell}: ${text}`), {
          open: (_, { ref }) => (cell = ref ?? cell),
        }),
      );
}

export async function readWorkbook(
  archive: Archive,
  main: string,
  { system }: ImportedFile,
  hiddenSheets: string[],
): Promise<SourceLine[]> {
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
  let held = 0;
  await archive.parse(
    pathOf("sharedStrings"),
    values("si", (text) => {
      requireCharactersWithin((held += text.length + STRING_OVERHEAD));
      strings.push(text);
    }),
  );

  const { lines, add } = collectLines();
  for (const { path, attributes } of await listedParts(
    archive,
    main,
    "sheet",
  )) {
    const anchor = { kind: "sheet", name: attributes.name ?? "" } as const;
    if (/hidden/i.test(attributes.state ?? "")) {
      hiddenSheets.push(anchor.name);
      continue;
    }
    const firstLine = lines.length;
    let cells: string[] = [];
    let rowLength = 0;
    let formula = "";
    let isInFormula = false;
    let type = "n";
    let style = 0;
    let column = -1;

    function shown(value: string) {
      if (type === "s") return strings[+value] ?? "";
      if (type === "b") return value === "1" ? "TRUE" : "FALSE";
      return type === "n" && Number.isFinite(+value)
        ? show(+value, style)
        : value;
    }
    function addCell(value: string) {
      // A formula has no value until a spreadsheet program has opened the file.
      const text = value
        ? shown(value)
        : type === "n" && formula && `=${formula}`;
      if (!text) return;
      requireCharactersWithin((rowLength += text.length + STRING_OVERHEAD));
      while (cells.length < column) cells.push("");
      cells.push(text);
    }

    await archive.parse(
      path,
      values("c", addCell, {
        open(name, { t = "n", s = "0", r }) {
          isInFormula = name === "f";
          if (name !== "c") return;
          formula = "";
          type = t;
          style = +s;
          column = r ? columnOf(r) : column + 1;
        },
        text(text) {
          if (isInFormula) requireCharactersWithin((formula += text).length);
        },
        close(name) {
          isInFormula = false;
          if (name !== "row") return;
          add(rowText(cells), { anchor });
          cells = [];
          rowLength = 0;
          column = -1;
        },
      }),
    );
    dropEmptyMargin(lines.slice(firstLine));
    await readMargins(archive, path, (text) => add(text, { anchor }));
  }
  return lines;
}
