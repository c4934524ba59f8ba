export const RECORD_TYPES = [
  "voice",
  "watch_voice",
  "import_audio",
  "import_video",
  "photo_text",
  "document",
  "chat",
  "interpreter",
] as const;
export type RecordType = (typeof RECORD_TYPES)[number];

export type RecordStatus =
  "recording" | "queued" | "transcribing" | "ready" | "failed";

/** The spec's Record. Times are ISO 8601 in UTC, and paths are relative to the diary's folder. */
export interface DiaryRecord {
  id: string;
  type: RecordType;
  title: string;
  titleIsDefault: boolean;
  createdAt: string;
  /** The local date at which the record began. Never recomputed. */
  dayKey: string;
  /** The IANA zone in which the record began. */
  timeZone: string;
  durationMs: number | null;
  audioPath: string | null;
  /** The imported file, such as the photo or the document. */
  sourcePath: string | null;
  /** SHA-256 of the imported file, to recognize a repeat. */
  sourceHash: string | null;
  sourceLang: string | null;
  /** Set by "Transcribe again as…". */
  forcedLang: string | null;
  status: RecordStatus;
  /** Why it failed or, once it is ready, what could not be read. */
  errorText: string | null;
  placeLabel: string | null;
  lat: number | null;
  lon: number | null;
  /** True only while its files are being removed. */
  deleted: boolean;
}

export interface Marker {
  id: string;
  recordId: string;
  atMs: number;
  createdAt: string;
}

/** Time in which nothing was captured. The audio holds no padding for it. */
export interface Gap {
  id: string;
  recordId: string;
  atMs: number;
  lengthMs: number;
  reason: "call" | "pause" | "stall";
}
