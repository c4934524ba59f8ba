import type { Archive } from "../archive/archive";
import { flow } from "../markup/flow";
import { prefixed } from "../markup/markup";
import { collectLines, raised, type Line } from "../source";

import { OFFICE_TEXT, relationsOf } from "./package";
import { addOnce, countPages } from "./pages";

export async function readWordDocument(
  archive: Archive,
  main: string,
): Promise<Line[]> {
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
  let isRaised = false;
  const body = flow(OFFICE_TEXT, pages.add, {
    text: pages.text,
    open(name, attributes) {
      if (name === "r" || name === "vertAlign")
        isRaised = prefixed(attributes, "val") === "superscript";
      if (name === "noBreakHyphen") body.insert("-");
      if (name === "lastRenderedPageBreak") wasLaidOut = true;
      if (
        name === "lastRenderedPageBreak" ||
        (name === "br" && prefixed(attributes, "type") === "page")
      )
        pages.turn();
    },
  });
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
