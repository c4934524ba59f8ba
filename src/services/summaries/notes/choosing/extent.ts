import type { NoteKind } from "@/models";
import type { Sentence, SummaryContext } from "@/services/ai/summarizer";

/** The writer reads a record of up to about three minutes whole. */
const WHOLE_TALK_LETTERS = 3000;
/** About five minutes of talk. */
const MEETING_LETTERS = 5000;
const TWO_HOURS_LETTERS = 120_000;
const MOST_OF_A_KIND = 10;
const KEY_POINTS_SHARE = 0.8;
const LETTERS_A_KEY_POINT = 250;
/** A marker is mostly set just after what it marks. */
const AROUND_MARKER_MS = { before: 20_000, after: 5000 };
const MARKER_BONUS = 1.5;

export const isShortTalk = ({ letters }: SummaryContext) =>
  letters <= WHOLE_TALK_LETTERS;

export const isMeeting = ({ letters, voices, isSpoken }: SummaryContext) =>
  isSpoken && voices > 1 && letters > MEETING_LETTERS;

/** How many notes of each kind a record may have. */
export function roomFor(context: SummaryContext): Record<NoteKind, number> {
  const { letters, markersMs } = context;
  const most =
    MOST_OF_A_KIND * Math.max(1, Math.ceil(letters / TWO_HOURS_LETTERS));
  return {
    key_point:
      Math.min(
        most * KEY_POINTS_SHARE,
        Math.floor(Math.sqrt(letters / LETTERS_A_KEY_POINT)),
      ) + markersMs.length,
    decision: most,
    // Someone who dictates a list wants all of it.
    todo: context.voices > 1 && context.isSpoken ? most : most * 3,
  };
}

export const isMarkedAt = ({ startMs }: Sentence, markerMs: number) =>
  startMs >= markerMs - AROUND_MARKER_MS.before &&
  startMs <= markerMs + AROUND_MARKER_MS.after;

/** What a marker adds to the log-odds of the sentences around it. */
export const markerBonus = (
  sentence: Sentence,
  { markersMs }: SummaryContext,
) =>
  markersMs.some((markerMs) => isMarkedAt(sentence, markerMs))
    ? MARKER_BONUS
    : 0;
