import type { SegmentAnchor } from "@/models";

import { UnreadableFile } from "../../limits";
import type { Archive } from "../archive/archive";
import { columnCount, flow, rolesOf, type Dialect } from "../markup/flow";
import { prefixed } from "../markup/markup";
import { collectLines, dropEmptyMargin, type SourceLine } from "../source";

import { followLists } from "./open-document-lists";
import { addOnce, countPages } from "./pages";

const OPEN_DOCUMENT: Dialect = {
  roles: rolesOf({
    paragraph: "p h",
    row: "table-row",
    cell: "table-cell covered-table-cell",
    space: "s tab",
    break: "line-break",
    hidden:
      "tracked-changes number note-citation ruby-text page-number binary-data desc creator creator-initials",
  }),
  repeats: (attributes) =>
    columnCount(prefixed(attributes, "number-columns-repeated")),
};

/** Reads ODT, ODS and ODP, which share their markup. Cells hold their text as it is shown. */
export async function readOpenDocument(
  archive: Archive,
  hiddenSheets: string[],
): Promise<SourceLine[]> {
  await archive.parse("META-INF/manifest.xml", {
    open(name) {
      if (name === "encryption-data") throw new UnreadableFile("locked");
    },
  });
  const collector = collectLines();
  const pages = countPages(collector);
  const breakingStyles = new Set<string | undefined>();
  const hidingStyles = new Set<string | undefined>();
  const sheetStarts: number[] = [];
  let isHidden = false;
  let kind = "";
  let parent = "";
  let slides = 0;
  let rowRepeats = 1;
  let wasLaidOut = false;
  let style: string | undefined;
  let anchor: SegmentAnchor | undefined;

  function add(text: string) {
    if (kind === "text") return pages.add(text);
    for (let i = 0; text.trim() && !isHidden && i < rowRepeats; i++)
      collector.add(text, { anchor });
    rowRepeats = 1;
  }

  const lists = followLists((label) => content.number(label));
  const content = flow(OPEN_DOCUMENT, add, {
    text: pages.text,
    close: lists.close,
    open(name, attributes) {
      lists.open?.(name, attributes);
      const value = (attribute: string) => prefixed(attributes, attribute);
      if (parent === "body" && !kind) kind = name;
      parent = name;
      if (name === "style") style = value("name");
      else if (
        name === "paragraph-properties" &&
        value("break-before") === "page"
      )
        breakingStyles.add(style);
      else if (name === "page") anchor = { kind: "slide", number: ++slides };
      else if (name === "table-properties" && value("display") === "false")
        hidingStyles.add(style);
      else if (name === "table" && kind === "spreadsheet") {
        anchor = { kind: "sheet", name: value("name") ?? "" };
        sheetStarts.push(collector.lines.length);
        isHidden = hidingStyles.has(value("style-name"));
        if (isHidden) hiddenSheets.push(anchor.name);
      } else if (name === "table-row")
        rowRepeats = Number(value("number-rows-repeated")) || 1;
      else if (name === "text")
        wasLaidOut ||= value("use-soft-page-breaks") === "true";
      else if (
        name === "soft-page-break" ||
        ((name === "p" || name === "h") &&
          breakingStyles.has(value("style-name")))
      )
        pages.turn();
    },
  });
  // Lists and headings may take their numbering from the named styles.
  await archive.parse("styles.xml", lists);
  await archive.parse("content.xml", content);
  sheetStarts.forEach((start, index) =>
    dropEmptyMargin(collector.lines.slice(start, sheetStarts[index + 1])),
  );
  if (kind === "text") {
    if (!wasLaidOut)
      for (const line of collector.lines) line.anchor = undefined;
    await archive.parse("styles.xml", flow(OPEN_DOCUMENT, addOnce(collector)));
  }
  return collector.lines;
}
