import { i18n } from "@/localization";
import type { SegmentAnchor } from "@/models";
import type { Gap, Marker, Segment } from "@/services/database";

export type TranscriptRow =
  | {
      kind: "line";
      id: string;
      segment: Segment;
      /** A card holds one speaker's run of lines, or one page. */
      opensCard: boolean;
      closesCard: boolean;
    }
  | ({ kind: "marker" } & Marker)
  | ({ kind: "gap" } & Gap);

// A monologue is cut into cards too, so that a time is never far away.
const LONGEST_CARD_MS = 45_000;
const LONGEST_CHAT_CARD_MS = 5 * 60_000;

const placeOf = ({ anchor }: Segment) =>
  anchor && (anchor.kind === "sheet" ? anchor.name : anchor.number);

const sharesCard = (first: Segment, line: Segment) =>
  line.speakerId === first.speakerId &&
  placeOf(line) === placeOf(first) &&
  line.startMs - first.startMs < LONGEST_CARD_MS &&
  (line.sentAt === first.sentAt ||
    Math.abs(Date.parse(line.sentAt ?? "") - Date.parse(first.sentAt ?? "")) <
      LONGEST_CHAT_CARD_MS);

interface Transcript {
  segments: Segment[];
  markers: Marker[];
  gaps: Gap[];
  /** False when only the first lines are given. */
  isWhole?: boolean;
}

/** Lines, markers and gaps in the order in which they happened. */
export function transcriptRows({
  segments,
  markers,
  gaps,
  isWhole = true,
}: Transcript): TranscriptRow[] {
  const events = [
    ...gaps.map((gap) => ({ kind: "gap" as const, ...gap })),
    ...markers.map((marker) => ({ kind: "marker" as const, ...marker })),
  ].sort((a, b) => a.atMs - b.atMs);
  const rows: TranscriptRow[] = [];
  let nextEvent = 0;
  let firstOfCard = segments[0];
  for (const segment of segments) {
    while (
      nextEvent < events.length &&
      events[nextEvent].atMs <= segment.startMs
    )
      rows.push(events[nextEvent++]);
    const before = rows.at(-1);
    const continues =
      before?.kind === "line" && sharesCard(firstOfCard, segment);
    if (continues) before.closesCard = false;
    else firstOfCard = segment;
    rows.push({
      kind: "line",
      id: segment.id,
      segment,
      opensCard: !continues,
      closesCard: true,
    });
  }
  return isWhole ? rows.concat(events.slice(nextEvent)) : rows;
}

/** The line being spoken at a time, or else the last one before it. */
export function lineAt(segments: Segment[], ms: number): Segment | undefined {
  let low = 0;
  let high = segments.length;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (segments[middle].startMs <= ms) low = middle + 1;
    else high = middle;
  }
  return segments[low - 1];
}

export const anchorLabel = (anchor: SegmentAnchor) =>
  anchor.kind === "sheet"
    ? anchor.name
    : i18n.t(`record.anchor.${anchor.kind}`, { number: anchor.number });
