import type { Archive } from "../archive/archive";
import { columnCount, flow } from "../markup/flow";
import { prefixed } from "../markup/markup";
import { collectLines, raised, STRUCK, type SourceLine } from "../source";

import { OFFICE_TEXT, relationsOf } from "./package";
import { addOnce, countPages } from "./pages";
import { notePlace, readNumbering, type ListPlace } from "./word-numbering";

const isOn = (value = "1") => !/^(0|false|off)$/.test(value);

export async function readWordDocument(
  archive: Archive,
  main: string,
): Promise<SourceLine[]> {
  const collector = collectLines();
  const relations = await relationsOf(archive, main);
  async function readParts(types: string[], add: (text: string) => void) {
    for (const { type, path } of relations)
      if (types.includes(type))
        await archive.parse(path, flow(OFFICE_TEXT, add));
  }

  await readParts(["header"], addOnce(collector));
  const pages = countPages(collector);
  let wasLaidOut = false;
  const pathOf = (type: string) =>
    relations.find((relation) => relation.type === type)?.path ?? "";
  const numberOf = await readNumbering(archive, {
    numbering: pathOf("numbering"),
    styles: pathOf("styles"),
  });
  let place: ListPlace = {};
  let isRaised = false;
  let isStruck = false;
  const body = flow(
    OFFICE_TEXT,
    (text) => pages.add(text.replaceAll(STRUCK + STRUCK, "")),
    {
      text: pages.text,
      open(name, attributes) {
        const value = prefixed(attributes, "val");
        if (name === "pPr") place = {};
        notePlace(place, name, value);
        if (name === "r" || name === "vertAlign")
          isRaised = value === "superscript";
        if (name === "r" || name === "strike" || name === "dstrike")
          isStruck = name !== "r" && isOn(value);
        if (name === "t" && isStruck) body.insert(STRUCK);
        if (name === "gridSpan") body.skipColumns(columnCount(value) - 1);
        if (name === "gridBefore" && isOn(value))
          body.skipColumns(columnCount(value));
        if (name === "noBreakHyphen") body.insert("-");
        if (name === "lastRenderedPageBreak") wasLaidOut = true;
        if (
          name === "lastRenderedPageBreak" ||
          (name === "br" && prefixed(attributes, "type") === "page")
        )
          pages.turn();
      },
      close(name) {
        if (name === "t" && isStruck) body.insert(STRUCK);
        const number = name === "pPr" && numberOf(place);
        if (number) body.number(number);
      },
    },
  );
  await archive.parse(main, {
    ...body,
    text: (text) => body.text?.(isRaised ? raised(text) : text),
  });
  // Only Word notes where pages end. Forced breaks alone would give wrong numbers.
  if (!wasLaidOut) for (const line of collector.lines) line.anchor = undefined;
  await readParts(
    ["diagramData", "footnotes", "endnotes", "comments"],
    collector.add,
  );
  await readParts(["footer"], addOnce(collector));
  return collector.lines;
}
