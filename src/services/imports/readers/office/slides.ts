import type { Archive } from "../archive/archive";
import { flow } from "../markup/flow";
import { listNumber } from "../markup/list-number";
import { collectLines, type SourceLine } from "../source";

import { listedParts, OFFICE_TEXT, relationsOf } from "./package";

/** A paragraph's scheme is named like "alphaLcParenR", which counts a), b), c). */
function numberIn(scheme: string, count: number) {
  const letter = { alpha: "a", roman: "i" }[scheme.slice(0, 5)];
  const style = scheme.includes("Uc") ? letter?.toUpperCase() : letter;
  return listNumber(count, style) + (scheme.includes("Paren") ? ")" : ".");
}

function numberedFlow(add: (text: string) => void) {
  let counts: number[] = [];
  let level = 0;
  let isNumbered = false;
  const text = flow(OFFICE_TEXT, add, {
    open(name, { lvl = "0", type = "", startAt = "1" }) {
      if (name === "txBody") counts = [];
      else if (name === "p") level = 0;
      else if (name === "pPr") level = Math.abs(parseInt(lvl, 10)) % 9 || 0;
      else if (name === "buAutoNum") {
        counts[level] = (counts[level] ?? +startAt - 1) + 1;
        text.number(numberIn(type, counts[level]));
        isNumbered = true;
      }
    },
    close(name) {
      if (name !== "p" && name !== "lstStyle") return;
      counts.length = isNumbered && name === "p" ? level + 1 : level;
      isNumbered = false;
    },
  });
  return text;
}

export async function readSlides(
  archive: Archive,
  main: string,
): Promise<SourceLine[]> {
  const { lines, add } = collectLines();
  const slides = await listedParts(archive, main, "sldId");
  for (const [index, slide] of slides.entries()) {
    const anchor = { kind: "slide", number: index + 1 } as const;
    const extras = (await relationsOf(archive, slide.path)).filter(({ type }) =>
      /^(diagramData|notesSlide|comments)$/.test(type),
    );
    for (const { path } of [slide, ...extras])
      await archive.parse(
        path,
        numberedFlow((text) => add(text, { anchor })),
      );
  }
  return lines;
}
