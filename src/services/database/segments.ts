import { UNKNOWN_LANGUAGE } from "@/constants";
import { typesWith } from "@/models";
import type { Statement, System } from "@/native";

import type { Segment } from "./schema";
import type { Given, Reader } from "./table";
import { segmentsTable } from "./tables";

export type LineTranslation = Pick<
  Segment,
  "translatedText" | "translatedLang" | "translationState"
>;

export const UNTRANSLATED: LineTranslation = {
  translatedText: null,
  translatedLang: null,
  translationState: null,
};

/** Waiting lines that Whisper could put into English, if it were asked. */
export const COULD_BE_ENGLISH =
  "translationState = 'needs_model' AND 'en' NOT IN (lang, translatedLang) AND NOT edited";

type Heard = Pick<
  Segment,
  "startMs" | "endMs" | "text" | "lang" | "speakerId" | "speakerIsChosen"
>;

/** Every way in which a line is written. derived.ts says what follows when its words change or go. */
export const segmentWrites = {
  add: (segment: Segment) => segmentsTable.insert(segment),
  remove: segmentsTable.remove,
  /** The user's own words, which a new transcript leaves alone. */
  edit: (id: string, text: string, lang: string) =>
    segmentsTable.update(id, { text, lang, edited: true }),
  /** Does nothing if the line has changed since it was read. */
  correctName: ({ id, text }: Segment, corrected: string): Statement => ({
    sql: "UPDATE segments SET text = ? WHERE id = ? AND text = ?",
    params: [corrected, id, text],
  }),
  /** What a new transcript has in the line's place. */
  hearAgain: (old: Segment, heard: Heard) =>
    segmentsTable.update(
      old.id,
      { ...heard, ...(heard.lang !== old.lang && UNTRANSLATED) },
      "NOT edited",
    ),

  /** The user's choice. */
  setSpeaker: (id: string, speakerId: string) =>
    segmentsTable.update(id, { speakerId, speakerIsChosen: true }),
  moveSpeaker: (from: string, to: string): Statement => ({
    sql: "UPDATE segments SET speakerId = ? WHERE speakerId = ?",
    params: [to, from],
  }),
  /** Moves the lines of one heard voice, unless the user has chosen or confirmed their speaker. */
  moveVoice: (voiceId: string, from: string, to: string): Statement => ({
    sql: `UPDATE segments SET speakerId = ?1 WHERE id IN (SELECT segmentId FROM heard_lines WHERE voiceId = ?2)
            AND speakerId = ?3 AND speakerIsChosen IS NOT 1 AND NOT EXISTS (SELECT 1 FROM speakers WHERE id = ?3 AND confirmed)`,
    params: [to, voiceId, from],
  }),

  /** Does nothing if the line or its translation was edited while it was being translated. */
  setTranslation: (
    { id, text }: Segment,
    { translatedText, translatedLang, translationState }: LineTranslation,
  ): Statement => ({
    sql: "UPDATE segments SET translatedText = ?, translatedLang = ?, translationState = ? WHERE id = ? AND text = ? AND translationState IS NOT 'corrected'",
    params: [translatedText, translatedLang, translationState, id, text],
  }),
  /** The line counts as edited, so that a new transcript leaves both alone. An empty text takes the translation away. */
  correctTranslation: (id: string, text: string, translatedLang: string) =>
    segmentsTable.update(
      id,
      text
        ? {
            translatedText: text,
            translatedLang,
            translationState: "corrected",
            edited: true,
          }
        : { ...UNTRANSLATED, translatedLang },
    ),
  askForEnglish: (recordId: string): Statement => ({
    sql: `UPDATE segments SET translatedLang = 'en' WHERE recordId = ? AND ${COULD_BE_ENGLISH}`,
    params: [recordId],
  }),
  forgetFailedTranslations: (recordId: string): Statement => ({
    sql: "UPDATE segments SET translationState = NULL WHERE recordId = ? AND translationState = 'failed'",
    params: [recordId],
  }),
  /** An interpreter's record keeps what was shown and spoken. */
  keepTranslationsInto: (lang: string): Statement => ({
    sql: `UPDATE segments SET translatedText = NULL, translatedLang = NULL, translationState = NULL
          WHERE translatedLang != ? AND translationState IS NOT 'corrected'
            AND recordId NOT IN (SELECT id FROM records WHERE type IN ${typesWith("isInterpreted", true)})`,
    params: [lang],
  }),
};

const EVERY_ROW = -1;

export const createSegments = (database: Reader, system: System) => ({
  get: (id: string) => segmentsTable.get(database, id),
  /** A record's lines in order: all of them, or `count` from the place `first`. */
  of: (recordId: string, first = 0, count = EVERY_ROW) =>
    segmentsTable.select(
      database,
      "WHERE recordId = ? ORDER BY startMs, seq LIMIT ? OFFSET ?",
      [recordId, count, first],
    ),
  async count(recordId: string) {
    const [{ count }] = await database.query<{ count: number }>(
      "SELECT count(*) AS count FROM segments WHERE recordId = ?",
      [recordId],
    );
    return count;
  },
  /** A line that is not stored yet. */
  draft: (given: Given<Segment, "recordId" | "text">): Segment => ({
    id: system.newId(),
    startMs: 0,
    endMs: 0,
    speakerId: null,
    lang: UNKNOWN_LANGUAGE,
    ...UNTRANSLATED,
    edited: false,
    speakerIsChosen: null,
    sentAt: null,
    sentDay: null,
    anchor: null,
    ...given,
  }),
});
