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

export const RECORD_STATUSES = [
  "recording",
  "queued",
  "transcribing",
  "ready",
  "failed",
] as const;
export type RecordStatus = (typeof RECORD_STATUSES)[number];
