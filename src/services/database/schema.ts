import {
  customType,
  integer,
  real,
  sqliteTable,
  text,
} from "drizzle-orm/sqlite-core";

import type { Problem } from "@/localization";
import {
  JOB_KINDS,
  NOTE_KINDS,
  RECORD_STATUSES,
  RECORD_TYPES,
  type AnswerBasis,
  type DayWeather,
  type HealthFigures,
  type SegmentAnchor,
  type SummaryRole,
  type SummaryState,
  type WorkOrLife,
  type TranslationState,
  type WaitReason,
} from "@/models";
import { asFloat32, bytesOf } from "@/utils";

// The one description of the stored rows: their types and the export's checks are derived from it.
// Keys, indexes and the search index are made by the migrations. Times are ISO 8601 in UTC.

const id = () => text().primaryKey();
const flag = () => integer({ mode: "boolean" }).notNull();
const json = <Value>() => text({ mode: "json" }).$type<Value>();
const vector = customType<{ data: Float32Array; driverData: Uint8Array }>({
  dataType: () => "blob",
  toDriver: bytesOf,
  fromDriver: asFloat32,
});

export const settings = sqliteTable("settings", {
  name: id(),
  value: text().notNull(),
});

/** Paths are relative to the diary's folder. The view `live_records` leaves out those being deleted. */
export const records = sqliteTable("records", {
  id: id(),
  type: text({ enum: RECORD_TYPES }).notNull(),
  title: text().notNull(),
  titleIsDefault: flag(),
  /** A few generated words that name the record while its title is a default one. */
  headline: text(),
  /** Null while the record waits for its summary to be made in the background. */
  summaryState: text().$type<SummaryState>(),
  /** The reader's language when the summary was made. */
  summaryLang: text(),
  createdAt: text().notNull(),
  /** The local date at which the record began. Never recomputed. */
  dayKey: text().notNull(),
  /** The IANA zone in which the record began. */
  timeZone: text().notNull(),
  durationMs: integer(),
  audioPath: text(),
  /** The imported file, such as the photo or the document. */
  sourcePath: text(),
  /** SHA-256 of the imported file, to recognize a repeat. */
  sourceHash: text(),
  sourceLang: text(),
  /** Set by "Transcribe again as…". */
  forcedLang: text(),
  status: text({ enum: RECORD_STATUSES }).notNull(),
  /** Why it failed or, once it is ready, what could not be read. */
  problem: json<Problem>(),
  placeLabel: text(),
  lat: real(),
  lon: real(),
  /** The user deleted the audio. `audioPath` is emptied once the files are gone. */
  audioRemoved: integer({ mode: "boolean" }),
  /** After damage to the database: its row was made anew from what was `found`, or its rows are `partial`. A restore mends both. */
  rescued: text({ enum: ["found", "partial"] }),
  /** True only while its files are being removed. */
  deleted: flag(),
  /** Set by SQLite when the row is stored. An import's `createdAt` can be years earlier. */
  addedAt: text().notNull(),
});

/** A record's lines, ordered by `startMs` and then `seq`. In text records both times are 0. */
export const segments = sqliteTable("segments", {
  /** Set by SQLite, in the order of insertion. */
  seq: integer().primaryKey(),
  id: text().notNull(),
  recordId: text().notNull(),
  startMs: integer().notNull(),
  endMs: integer().notNull(),
  speakerId: text(),
  text: text().notNull(),
  /** ISO 639-1 without a script ("zh", not "zh-Hans"), or "und". */
  lang: text().notNull(),
  translatedText: text(),
  /** The language that the translation was asked in, with its script. */
  translatedLang: text(),
  translationState: text().$type<TranslationState>(),
  /** The user changed the text. */
  edited: flag(),
  /** The user gave the line to its speaker, so a new transcript leaves it there. */
  speakerIsChosen: integer({ mode: "boolean" }),
  /** When a chat message was sent. */
  sentAt: text(),
  /** That day, in the record's zone. Any other line counts on its record's day: the view `line_days` has both. */
  sentDay: text(),
  /** Where a document's line stands. */
  anchor: json<SegmentAnchor>(),
});

export const speakers = sqliteTable("speakers", {
  id: id(),
  recordId: text().notNull(),
  label: text().notNull(),
  /** The label is "Me" or "Other person", and follows the interface language. */
  labelIsDefault: flag(),
  isMe: flag(),
  /** The user chose who this is, so matching leaves it alone. */
  confirmed: flag(),
  personId: text(),
  /** Unit length, pooled over the speaker's clean speech. Null for a chat's senders. */
  voiceEmbedding: vector(),
  /** The id of the model that made the embedding. */
  voiceModel: text(),
});

/** Those whom the user has named. */
export const people = sqliteTable("people", {
  id: id(),
  name: text().notNull(),
});

/** What naming a speaker taught about a voice. With no `personId`, it is the owner's. */
export const voiceprints = sqliteTable("voiceprints", {
  id: id(),
  personId: text(),
  /** Null once that speaker is deleted or merged into another. */
  speakerId: text(),
  /** As heard; cut at 4 kHz as in a call; and without the bass as well. */
  band: text({ enum: ["wide", "telephone", "landline"] }).notNull(),
  embedding: vector().notNull(),
  voiceModel: text().notNull(),
});

/** Speech that surely shares a voice, kept only while its record is being transcribed. */
export const heardVoices = sqliteTable("heard_voices", {
  id: id(),
  recordId: text().notNull(),
  speakerId: text(),
  sum: vector().notNull(),
  clearSeconds: real().notNull(),
  seconds: real().notNull(),
  /** The language that it last spoke at some length. */
  lang: text(),
});

/** A name as the recognizer writes it, and as the user does. */
export const corrections = sqliteTable("corrections", {
  heard: id(),
  meant: text().notNull(),
});

export const markers = sqliteTable("markers", {
  id: id(),
  recordId: text().notNull(),
  atMs: integer().notNull(),
  createdAt: text().notNull(),
  label: text(),
});

/** Time in which nothing was captured. The audio holds no padding for it. */
export const gaps = sqliteTable("gaps", {
  id: id(),
  recordId: text().notNull(),
  atMs: integer().notNull(),
  lengthMs: integer().notNull(),
  reason: text({ enum: ["call", "pause", "stall"] }).notNull(),
});

export const jobs = sqliteTable("jobs", {
  id: id(),
  recordId: text().notNull(),
  kind: text({ enum: JOB_KINDS }).notNull(),
  state: text({ enum: ["pending", "waiting", "failed"] }).notNull(),
  waitingFor: text().$type<WaitReason>(),
  /** Where the last step left off. */
  cursor: json<unknown>(),
  /** From 0 to 1. */
  progress: real().notNull(),
  /** Time spent in its steps so far. */
  workedMs: integer().notNull(),
  /** Steps begun since one last ended. More than zero at launch means that the app died in one. */
  unfinishedSteps: integer().notNull(),
  problem: json<Problem>(),
});

export const notes = sqliteTable("notes", {
  id: id(),
  recordId: text().notNull(),
  kind: text({ enum: NOTE_KINDS }).notNull(),
  text: text().notNull(),
  /** Null on a line that the user added, or kept although its source is gone. */
  segmentId: text(),
  /** All the lines that it rests on, when there are several. */
  segmentIds: json<string[]>(),
  done: flag(),
  /** A to-do's owner: a name that was said, or else whoever speaks the line `ownerSegmentId`. */
  owner: text(),
  ownerSegmentId: text(),
  /** The day that was said, and the later one that the user accepted. */
  dueDay: text(),
  movedTo: text(),
  /** The line of a later record whose news of this to-do the user last took or declined. */
  answeredUpdate: text(),
  /** `chosen` is the speaker's own words, `written` the writer's and `added` the user's. */
  origin: text({ enum: ["chosen", "written", "added"] }).notNull(),
  /** The user ticked, edited, added or removed it, so it outlives regeneration. */
  touched: flag(),
  /**
   * The user typed or removed its words, which then never change. Others follow their line, and are empty until they
   * are made again. Null in an export of version 1, where every touched note counts as typed.
   */
  typed: integer({ mode: "boolean" }),
  rank: integer().notNull(),
  /** The time of its source and short hashes of its words, by which it finds that again in a new transcript. */
  atMs: integer(),
  sourceWords: text().notNull(),
  sphere: text().$type<WorkOrLife>(),
});

/** What a record's summary holds besides its notes. The user cannot edit these. */
export const summaryLines = sqliteTable("summary_lines", {
  recordId: text().notNull(),
  /** Null on the sentences that version 1 kept, which count as quotes. */
  role: text().$type<SummaryRole>(),
  segmentId: text().notNull(),
  segmentIds: json<string[]>(),
  origin: text({ enum: ["chosen", "written"] }),
  text: text().notNull(),
  sphere: text().$type<WorkOrLife>().notNull(),
  rank: integer().notNull(),
});

export const recaps = sqliteTable("recaps", {
  dayKey: id(),
  generatedAt: text().notNull(),
  recordCount: integer().notNull(),
  /** A hash of the notes that it was made from. */
  basis: text(),
  overviewState: text().$type<SummaryState>(),
  weatherJson: json<DayWeather>(),
  healthJson: json<HealthFigures>(),
});

export const recapRecords = sqliteTable("recap_records", {
  recordId: text().notNull(),
  dayKey: text().notNull(),
});

/** A recap's opening sentences. Version 1 also kept its sections here, which are now read from the records. */
export const recapLines = sqliteTable("recap_lines", {
  dayKey: text().notNull(),
  section: text().$type<"overview" | "said" | WorkOrLife>().notNull(),
  segmentId: text().notNull(),
  segmentIds: json<string[]>(),
  kind: text({ enum: NOTE_KINDS }),
  text: text().notNull(),
});

export const chatTurns = sqliteTable("chat_turns", {
  id: id(),
  role: text({ enum: ["user", "assistant"] }).notNull(),
  text: text().notNull(),
  viaCloud: flag(),
  /** Null on the user's turns. */
  basis: text().$type<AnswerBasis>(),
  /** What went wrong on the way, and what a lookup found. */
  remarks: json<Problem[]>().notNull(),
  /** The question's id, on an answer. */
  replyTo: text(),
  /** The one record that was asked about. The turn is deleted with it. */
  aboutRecordId: text(),
  createdAt: text().notNull(),
});

/** The rows of one rank make one quote: a passage's lines in their order, or a note. */
export const chatQuotes = sqliteTable("chat_quotes", {
  id: id(),
  turnId: text().notNull(),
  segmentId: text(),
  rank: integer().notNull(),
  /** Null on a passage's best line, which is `later` where the passage follows up the one before. An `unshown` line is a source of the answer. */
  role: text({ enum: ["later", "context", "afterGap", "unshown"] }),
  /** The part of a long line that is shown. */
  excerpt: json<[start: number, end: number]>(),
  noteId: text(),
  /** Set where no line names the record. */
  recordId: text(),
});

export const words = sqliteTable("words", {
  id: id(),
  term: text().notNull(),
  lang: text().notNull(),
  /** Empty until a model has given one. */
  meaning: text().notNull(),
  /** The language in which the meaning was last asked for, or "und" where the user typed it. */
  meaningLang: text(),
  /** A record in which it was heard. derived.ts says which words outlive theirs. */
  recordId: text(),
  sourceSegmentId: text(),
  scene: text(),
  dueAt: text().notNull(),
  ease: real().notNull(),
  /** Right answers in a row. */
  reps: integer().notNull(),
  intervalDays: integer().notNull(),
  /** What it shares with its repeats. */
  sameness: text().notNull(),
  /** The user took it out of the book. The row keeps it from coming back. */
  dismissed: flag(),
});

/** A record that nothing has written since it was exported, and the hash of its record.json. Any difference from that is damage. */
export const recordSeals = sqliteTable("record_seals", {
  recordId: id(),
  sha256: text(),
});

export const syncStates = sqliteTable("syncStates", {
  recordId: id(),
  uploadedAt: text(),
  etag: text(),
});

export type DiaryRecord = Omit<typeof records.$inferSelect, "addedAt">;
export type Segment = Omit<typeof segments.$inferSelect, "seq">;
export type Speaker = typeof speakers.$inferSelect;
export type Person = typeof people.$inferSelect;
export type Voiceprint = typeof voiceprints.$inferSelect;
export type HeardVoice = typeof heardVoices.$inferSelect;
export type Correction = typeof corrections.$inferSelect;
export type Marker = typeof markers.$inferSelect;
export type Gap = typeof gaps.$inferSelect;
export type Job = typeof jobs.$inferSelect;
export type StoredNote = typeof notes.$inferSelect;
export type SummaryLine = typeof summaryLines.$inferSelect;
export type StoredRecap = typeof recaps.$inferSelect;
export type RecapSentence = typeof recapLines.$inferSelect;
export type StoredTurn = typeof chatTurns.$inferSelect;
export type StoredQuotePart = typeof chatQuotes.$inferSelect;
export type Word = typeof words.$inferSelect;
export type SyncState = typeof syncStates.$inferSelect;
