import type { Archive } from "../archive/archive";
import { flow } from "../markup/flow";
import { collectLines, type Line } from "../source";

import { listedParts, OFFICE_TEXT, relationsOf } from "./package";

export async function readSlides(
  archive: Archive,
  main: string,
): Promise<Line[]> {
  const { lines, add } = collectLines();
  const slides = await listedParts(archive, main, "sldId");
  for (const [index, slide] of slides.entries()) {
    const anchor = { kind: "slide", number: index + 1 } as const;
    const extras = (await relationsOf(archive, slide.path)).filter(
      ({ type }) => type === "diagramData" || type === "notesSlide",
    );
    for (const { path } of [slide, ...extras])
      await archive.parse(
        path,
        flow(OFFICE_TEXT, (text) => add(text, { anchor })),
      );
  }
  return lines;
}
