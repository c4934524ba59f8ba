import { UNKNOWN_LANGUAGE } from "@/constants";

/** SQL in which `old` is the line as it was and, after an edit, `new` is the line as it is. */
interface Derived {
  /** Run when the line's words change, when the user changes its translation, and when it is deleted. */
  always?: string;
  edited?: string;
  deleted?: string;
}

/** Studied, asked for in a scene, or given a meaning by hand. */
const IS_USERS_WORD = `(intervalDays > 0 OR scene IS NOT NULL OR meaningLang IS '${UNKNOWN_LANGUAGE}')`;

const RESTS_ON_LINE = "(segmentId = old.id OR instr(segmentIds, old.id))";

/**
 * Everything that is made from a line's words, and what becomes of it when they change or go. The search index follows
 * by its own triggers, and a row that only points at a line goes by its foreign key.
 */
const DERIVED_FROM_LINE: Record<string, Derived> = {
  translation: {
    edited: `UPDATE segments SET translatedText = NULL, translatedLang = NULL, translationState = NULL
             WHERE seq = old.seq AND translationState != 'corrected' AND new.translatedText IS old.translatedText`,
  },
  vector: { always: "DELETE FROM line_vectors WHERE seq = old.seq" },
  notes: {
    always: `DELETE FROM notes WHERE recordId = old.recordId AND ${RESTS_ON_LINE} AND NOT touched;
             UPDATE notes SET text = iif(ifnull(typed, 1), text, ''), owner = iif(ifnull(typed, 1), owner, NULL),
               sourceWords = iif(sourceWords GLOB '*[^0-9 ]*', '', sourceWords)
             WHERE recordId = old.recordId AND ${RESTS_ON_LINE}`,
  },
  summary: {
    always: `DELETE FROM summary_lines WHERE recordId = old.recordId AND ${RESTS_ON_LINE};
             UPDATE records SET headline = NULL WHERE id = old.recordId AND headline IS NOT NULL`,
  },
  recap: {
    always: `DELETE FROM recap_lines WHERE segmentId = old.id;
             DELETE FROM recap_lines WHERE dayKey IN (SELECT dayKey FROM recap_records WHERE recordId = old.recordId)
               AND instr(segmentIds, old.id)`,
  },
  answers: {
    always: `UPDATE chat_turns SET text = '', basis = 'quotes'
             WHERE basis = 'written' AND id IN (SELECT turnId FROM chat_quotes WHERE segmentId = old.id)`,
    edited: "UPDATE chat_quotes SET excerpt = NULL WHERE segmentId = old.id",
  },
  words: {
    edited:
      "DELETE FROM words WHERE sourceSegmentId = old.id AND NOT instr(new.text, term)",
    deleted: `DELETE FROM words WHERE sourceSegmentId = old.id AND NOT ${IS_USERS_WORD} AND NOT dismissed`,
  },
};

const statementsWhen = (change?: "edited" | "deleted") =>
  Object.values(DERIVED_FROM_LINE)
    .flatMap((derived) => [derived.always, change && derived[change]])
    .filter(Boolean)
    .join(";\n");

const OTHER_SOURCE = `
SELECT recordId, segments.id FROM segments JOIN live_records ON live_records.id = recordId
WHERE segments.lang = words.lang AND instr(text, term) AND recordId != old.id LIMIT 1`;

/** When a record goes, a word that is also in another record moves there, and the user's own stay without a source. */
const KEEP_WORDS = `UPDATE words SET (recordId, sourceSegmentId) = (${OTHER_SOURCE})
WHERE recordId = old.id AND ((${IS_USERS_WORD} AND NOT dismissed) OR EXISTS (${OTHER_SOURCE}))`;

/** Written text names the speakers, so it is made again when one is renamed, and a name that was taken back goes at once. */
const AFTER_RENAMING = `
DELETE FROM notes WHERE recordId = old.recordId AND origin = 'written' AND NOT touched AND NOT old.labelIsDefault
  AND instr(text, old.label);
DELETE FROM summary_lines WHERE recordId = old.recordId AND origin = 'written' AND instr(text, old.label)
  AND NOT old.labelIsDefault;
DELETE FROM recap_lines WHERE section = 'overview' AND instr(text, old.label) AND NOT old.labelIsDefault
  AND dayKey IN (SELECT dayKey FROM recap_records WHERE recordId = old.recordId);
UPDATE chat_turns SET text = '', basis = 'quotes' WHERE basis = 'written' AND instr(text, old.label) AND NOT old.labelIsDefault
  AND id IN (SELECT turnId FROM chat_quotes JOIN segments ON segments.id = segmentId WHERE speakerId = old.id);
UPDATE records SET summaryState = NULL, headline = iif(instr(headline, old.label), NULL, headline)
WHERE id = old.recordId AND summaryState IN ('written', 'failed')`;

/** Triggers, so that no writer can forget them. They belong to the connection, so changing them needs no migration. */
export const FOLLOW_LINES = `
CREATE TEMP TRIGGER IF NOT EXISTS record_deleted BEFORE DELETE ON main.records BEGIN ${KEEP_WORDS}; END;
CREATE TEMP TRIGGER IF NOT EXISTS line_edited AFTER UPDATE OF text ON main.segments WHEN new.text != old.text
BEGIN ${statementsWhen("edited")}; END;
CREATE TEMP TRIGGER IF NOT EXISTS translation_corrected AFTER UPDATE OF translatedText ON main.segments
WHEN new.translatedText IS NOT old.translatedText AND 'corrected' IN (old.translationState, new.translationState)
BEGIN ${statementsWhen()}; END;
CREATE TEMP TRIGGER IF NOT EXISTS line_deleted BEFORE DELETE ON main.segments
BEGIN ${statementsWhen("deleted")}; END;
CREATE TEMP TRIGGER IF NOT EXISTS speaker_renamed AFTER UPDATE OF label ON main.speakers
WHEN new.label != old.label AND (new.isMe != old.isMe OR NOT (new.labelIsDefault AND old.labelIsDefault))
BEGIN ${AFTER_RENAMING}; END;`;
