import type { SegmentAnchor } from "@/models";

import { UnreadableFile } from "../../limits";
import type { Archive } from "../archive/archive";
import { flow, rolesOf, type Dialect } from "../markup/flow";
import { prefixed } from "../markup/markup";
import { collectLines, type Line } from "../source";

import { addOnce, countPages } from "./pages";

/** A sheet ends its rows with one empty cell that is repeated thousands of times. */
const MOST_REPEATS = 256;

const repeatsOf = (count = "1") => Math.min(+count || 1, MOST_REPEATS);

const OPEN_DOCUMENT: Dialect = {
  roles: rolesOf({
    paragraph: "p h",
    row: "table-row",
    cell: "table-cell",
    space: "s tab",
    break: "line-break",
    hidden:
      "tracked-changes note-citation ruby-text page-number binary-data desc creator creator-initials",
  }),
  repeats: (attributes) =>
    repeatsOf(prefixed(attributes, "number-columns-repeated")),
};

/** Reads ODT, ODS and ODP, which share their markup. Cells hold their text as it is shown. */
export async function readOpenDocument(archive: Archive): Promise<Line[]> {
  await archive.parse("META-INF/manifest.xml", {
    open(name) {
      if (name === "encryption-data") throw new UnreadableFile("locked");
    },
  });
  const collector = collectLines();
  const pages = countPages(collector);
  const breakingStyles = new Set<string | undefined>();
  let kind = "";
  let parent = "";
  let slides = 0;
  let rowRepeats = 1;
  let wasLaidOut = false;
  let style: string | undefined;
  let anchor: SegmentAnchor | undefined;

  function add(text: string) {
    if (kind === "text") return pages.add(text);
    for (let i = 0; text && i < rowRepeats; i++)
      collector.add(text, { anchor });
    rowRepeats = 1;
  }

  await archive.parse(
    "content.xml",
    flow(OPEN_DOCUMENT, add, {
      text: pages.text,
      open(name, attributes) {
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
        else if (name === "table" && kind === "spreadsheet")
          anchor = { kind: "sheet", name: value("name") ?? "" };
        else if (name === "table-row")
          rowRepeats = repeatsOf(value("number-rows-repeated"));
        else if (name === "text")
          wasLaidOut ||= value("use-soft-page-breaks") === "true";
        else if (
          name === "soft-page-break" ||
          ((name === "p" || name === "h") &&
            breakingStyles.has(value("style-name")))
        )
          pages.turn();
      },
    }),
  );
  if (kind === "text") {
    if (!wasLaidOut)
      for (const line of collector.lines) line.anchor = undefined;
    await archive.parse("styles.xml", flow(OPEN_DOCUMENT, addOnce(collector)));
  }
  return collector.lines;
}
