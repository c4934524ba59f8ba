export const RECORD_TYPES = [
  "voice",
  "watch_voice",
  "import_audio",
  "import_video",
  "photo_text",
  "document",
  "chat",
  "interpreter",
  "note",
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export interface RecordAbilities {
  /** What it is made from. A `microphone` is this device's, and `media` is a file of audio or video. */
  source: "microphone" | "media" | "document" | "keyboard";
  /** The user was there when it was said, so one voice is theirs and the others were met. */
  isOwnRecording: boolean;
  /** Its lines and their translations are made on the spot, and stay as they were shown. */
  isInterpreted: boolean;
  /** Its date is that of its messages, and cannot be changed. */
  isDatedByLines: boolean;
}

/** What sets each type of record apart. Code asks this table, and keeps no list of types of its own. */
// prettier-ignore
export const RECORD_ABILITIES: Record<RecordType, RecordAbilities> = {
  voice:        { source: "microphone", isOwnRecording: true,  isInterpreted: false, isDatedByLines: false },
  watch_voice:  { source: "media",      isOwnRecording: true,  isInterpreted: false, isDatedByLines: false },
  import_audio: { source: "media",      isOwnRecording: false, isInterpreted: false, isDatedByLines: false },
  import_video: { source: "media",      isOwnRecording: false, isInterpreted: false, isDatedByLines: false },
  photo_text:   { source: "document",   isOwnRecording: false, isInterpreted: false, isDatedByLines: false },
  document:     { source: "document",   isOwnRecording: false, isInterpreted: false, isDatedByLines: false },
  chat:         { source: "document",   isOwnRecording: false, isInterpreted: false, isDatedByLines: true },
  interpreter:  { source: "microphone", isOwnRecording: true,  isInterpreted: true,  isDatedByLines: false },
  note:         { source: "keyboard",   isOwnRecording: false, isInterpreted: false, isDatedByLines: false },
};

/** The types that have this ability, as a list for SQL's `IN`. */
export const typesWith = <Ability extends keyof RecordAbilities>(
  ability: Ability,
  value: RecordAbilities[Ability],
) =>
  `(${RECORD_TYPES.filter((type) => RECORD_ABILITIES[type][ability] === value).map((type) => `'${type}'`)})`;

export const RECORD_STATUSES = [
  "recording",
  "queued",
  "transcribing",
  "ready",
  "failed",
] as const;
export type RecordStatus = (typeof RECORD_STATUSES)[number];

/** What a record is called wherever it is named: its headline, until the user or a file gives it a title. */
export const nameOfRecord = (record: {
  title: string;
  titleIsDefault: boolean | number;
  headline: string | null;
}) => (record.titleIsDefault && record.headline) || record.title;

/** The same in SQL, on a row of `records`. */
export const NAME_OF_RECORD =
  "iif(titleIsDefault, ifnull(headline, title), title)";
