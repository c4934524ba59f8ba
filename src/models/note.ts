/** In the order in which they are shown. */
export const NOTE_KINDS = ["key_point", "decision", "todo"] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

/** The two halves of a day's recap. */
export type WorkOrLife = "work" | "life";

/**
 * `none` before the first summary, `chosen` for the speakers' own words and `written` for the writer's.
 * `failed` is the speakers' own words because the writer's did not pass the checks.
 */
export type SummaryState = "none" | "chosen" | "written" | "failed";

/**
 * A sentence of the overview, a topic's title, a sentence worth quoting, the name of someone who was talked about,
 * or news that a task is done or moved.
 */
export type SummaryRole =
  "overview" | "topic" | "quote" | "mention" | "done" | "moved";
