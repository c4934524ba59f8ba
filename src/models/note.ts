/** In the order in which they are shown. */
export const NOTE_KINDS = ["key_point", "decision", "todo"] as const;
export type NoteKind = (typeof NOTE_KINDS)[number];

/** The two halves of a day's recap. */
export type Sphere = "work" | "life";
