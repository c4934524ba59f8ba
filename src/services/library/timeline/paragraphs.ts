import type { Segment } from "@/services/database";
import { oneOf, UNSPACED } from "@/services/text/characters";

import { transcriptRows, type TranscriptRow } from "./transcript-rows";

export interface Paragraph {
  kind: "paragraph";
  /** Its first line's. */
  id: string;
  lines: Segment[];
  /** A card holds one speaker's run of paragraphs, or one page. */
  opensCard: boolean;
  closesCard: boolean;
  /** At the top of a card, and now and then within a monologue. */
  showsTime: boolean;
}

export type ReadingRow = Paragraph | Exclude<TranscriptRow, { kind: "line" }>;

// In characters. A paragraph ends at a pause once it is short, at a full stop once it is long, and anywhere at the longest.
const SHORT = 100;
const LONG = 300;
const LONGEST = 500;
const PAUSE_MS = 1200;
const TIME_EVERY_MS = 90_000;
const ENDS_SENTENCE = /[.!?…。！？؟।]["'”’»」』)]*$/;
const UNSPACED_OR_ITS_STOP = oneOf(`${UNSPACED}、。，！？「」`);

const isSpoken = ({ startMs, endMs }: Segment) => endMs > startMs;

/** `scale` leaves room for translations. It never looks at them, so that no paragraph is cut anew under the reader as they arrive. */
function continues(lines: Segment[], line: Segment, scale: number) {
  const last = lines.at(-1)!;
  if (line.lang !== last.lang) return false;
  const length = scale * lines.reduce((sum, { text }) => sum + text.length, 0);
  if (!ENDS_SENTENCE.test(last.text)) return length < LONGEST;
  return length < (line.startMs - last.endMs < PAUSE_MS ? LONG : SHORT);
}

/** A record as it is read: speech flows into paragraphs, and a written line is a paragraph already. */
export function readingRows(
  transcript: Parameters<typeof transcriptRows>[0] & {
    translationStates?: unknown[];
  },
): ReadingRow[] {
  const rows: ReadingRow[] = [];
  const scale = transcript.translationStates?.length ? 2 : 1;
  let shownMs = 0;
  /** The last paragraph, which is shown in parts where its translations differ in state. */
  let run: Segment[] = [];
  for (const row of transcriptRows(transcript)) {
    if (row.kind !== "line") {
      rows.push(row);
      continue;
    }
    const line = row.segment;
    const before = rows.at(-1);
    const sharesCard =
      before?.kind === "paragraph" &&
      (isSpoken(line)
        ? before.lines[0].speakerId === line.speakerId
        : !row.opensCard);
    const goesOn = sharesCard && isSpoken(line) && continues(run, line, scale);
    run = goesOn ? [...run, line] : [line];
    if (goesOn && line.translationState === before.lines[0].translationState) {
      before.lines.push(line);
      continue;
    }
    if (sharesCard) before.closesCard = false;
    const showsTime = !sharesCard || line.startMs - shownMs >= TIME_EVERY_MS;
    if (showsTime) shownMs = line.startMs;
    rows.push({
      kind: "paragraph",
      id: line.id,
      lines: [line],
      opensCard: !sharesCard,
      closesCard: true,
      showsTime,
    });
  }
  return rows;
}

/** What parts a sentence from the next one in its paragraph. */
export const spaceAfter = (sentence: string) =>
  UNSPACED_OR_ITS_STOP.test(sentence.slice(-1)) ? "" : " ";

/** The words alone, as one would paste them into a message. Speakers are named where there are several. */
export function plainTranscript({
  segments,
  speakers,
}: {
  segments: Segment[];
  speakers: { id: string; label: string }[];
}) {
  return readingRows({ segments, markers: [], gaps: [] })
    .filter((row) => row.kind === "paragraph")
    .map(({ lines, opensCard }) => {
      const speaker =
        opensCard &&
        speakers.length > 1 &&
        speakers.find(({ id }) => id === lines[0].speakerId);
      const words = lines.map(({ text }) => text + spaceAfter(text)).join("");
      return (speaker ? `${speaker.label}: ` : "") + words.trimEnd();
    })
    .join("\n\n");
}
