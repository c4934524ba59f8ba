import type { Segment } from "@/services/database";
import { CJK, oneOf, UNSPACED } from "@/services/text/characters";

import { labelsOf, oneLine, type RecordContents } from "./formats";

const ROW_WIDTH = 42;
const MOST_ROWS = 2;
const LONGEST_CUE_MS = 7000;
const WIDE = oneOf(CJK, "g");
/** A word, or one character of a script without spaces, with what follows it up to the next. */
const UNBROKEN = new RegExp(
  `(?:[${UNSPACED}][、。，！？」』）]{0,3}|[^\\s${UNSPACED}]{1,20})\\s*`,
  "gu",
);

const widthOf = (text: string) => text.length + (text.match(WIDE)?.length ?? 0);

function cueTime(ms: number) {
  const hours = String(Math.floor(ms / 3_600_000)).padStart(2, "0");
  return `${hours}:${new Date(ms).toISOString().slice(14, 23).replace(".", ",")}`;
}

// SubRip has no escapes, so what a player would take for a tag or a time is swapped for a look-alike.
const cueText = (text: string) =>
  oneLine(text).replaceAll("-->", "→").replace(/</g, "＜").replace(/\{/g, "｛");

/** Cuts a line into cues that can be read at a glance, and shares its time among them by their length. */
function cuesOf(text: string, { startMs, endMs }: Segment) {
  const msAWidth = (endMs - startMs) / (widthOf(text) || 1);
  const cues: string[][] = [[""]];
  for (const word of text.match(UNBROKEN) ?? []) {
    const rows = cues.at(-1)!;
    const fitsRow = widthOf((rows.at(-1) + word).trimEnd()) <= ROW_WIDTH;
    const fitsTime =
      !rows[0] || widthOf(rows.join("") + word) * msAWidth <= LONGEST_CUE_MS;
    if (fitsRow && fitsTime) rows[rows.length - 1] += word;
    else if (fitsTime && rows.length < MOST_ROWS) rows.push(word);
    else cues.push([word]);
  }
  let width = 0;
  return cues.map((rows) => {
    const from = Math.round(startMs + width * msAWidth);
    width += widthOf(rows.join(""));
    const to = Math.min(
      Math.round(startMs + width * msAWidth),
      from + LONGEST_CUE_MS,
    );
    return `${cueTime(from)} --> ${cueTime(Math.max(to, from + 1))}\n${rows.map((row) => row.trim()).join("\n")}\n`;
  });
}

/** SubRip. Speakers are named when there are several. */
export function recordAsSubtitles(
  contents: Pick<RecordContents, "segments" | "speakers">,
): string {
  const labels = labelsOf(contents);
  return contents.segments
    .flatMap((line) => {
      const speaker = labels.size > 1 && labels.get(line.speakerId);
      return cuesOf(
        cueText(speaker ? `${speaker}: ${line.text}` : line.text),
        line,
      );
    })
    .map((cue, index) => `${index + 1}\n${cue}`)
    .join("\n");
}
