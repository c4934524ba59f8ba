import type { SqlValue } from "@/native";
import { placeOfTime, type Reader } from "@/services/database";

import type { DaySpan } from "../dates/dates";
import { SAID_AT } from "../quotes";

/** How many lines each way of finding them gives. */
export const WIDE_NET = 200;
const NARROW_NET = 20;

/** A line that may answer a question. */
export interface Candidate {
  seq: number;
  id: string;
  recordId: string;
  text: string;
  lang: string;
  /** As the index holds them, with the translation's. */
  terms: string;
  titleTerms: string;
  speaker: string | null;
  isMe: number | null;
  dayKey: string;
  /** Sorts lines in the order in which they were said. */
  saidAt: string;
  before: number | null;
  after: number | null;
}

export type Neighbour = Pick<Candidate, "seq" | "id" | "text" | "lang"> &
  Partial<Pick<Candidate, "speaker">>;
type CandidateFacts = Pick<Candidate, "seq" | "speaker" | "dayKey">;

const neighbour = (side: "<" | ">", order: "ASC" | "DESC") => `ifnull(
  (SELECT seq FROM segments WHERE recordId = line.recordId AND startMs = line.startMs AND seq ${side} line.seq
   ORDER BY seq ${order} LIMIT 1),
  (SELECT seq FROM segments WHERE recordId = line.recordId AND startMs ${side} line.startMs
   ORDER BY startMs ${order}, seq ${order} LIMIT 1))`;

const FACTS =
  "line.seq, speakers.label AS speaker, ifnull(line.sentDay, dayKey) AS dayKey";
const OF_LINES = `
  FROM json_each(?) given CROSS JOIN segments line ON line.seq = given.value
  CROSS JOIN live_records records ON records.id = line.recordId
  LEFT JOIN speakers ON speakers.id = line.speakerId`;

// A note or a title stands for its line, or for its record's first.
const byWords = (within: string, limit: number) => `
  SELECT coalesce(entry.lineSeq,
    (SELECT seq FROM notes JOIN segments ON segments.id = notes.segmentId WHERE notes.id = entry.noteId),
    (SELECT seq FROM segments WHERE recordId = entry.titleOf ORDER BY startMs LIMIT 1)) AS seq
  FROM (SELECT rowid AS place FROM search_text WHERE search_text MATCH ? ${within} ORDER BY bm25(search_text) LIMIT ${limit}) best
  CROSS JOIN search_entries entry USING (place)`;

/** The queries that find lines worth a closer look. Each gives their `seq`, best first. */
export function findCandidates(database: Reader) {
  const seqs = async (sql: string, params: SqlValue[]) =>
    (await database.query<{ seq: number | null }>(sql, params)).flatMap(
      ({ seq }) => seq ?? [],
    );

  return {
    withWords: (match: string) => seqs(byWords("", WIDE_NET), [match]),
    withWordsOn: (match: string, { from, to }: DaySpan) =>
      seqs(
        byWords(
          `AND rowid BETWEEN ${placeOfTime("date(?, '+2 days')")} AND ${placeOfTime("date(?, '-1 day')")}`,
          NARROW_NET,
        ),
        [match, to, from],
      ),
    /** Those said after a line. Within one second, the index keeps the order of the talk. */
    withWordsAfter: (match: string, seq: number) =>
      seqs(
        byWords(
          "AND rowid < (SELECT (place | ((1 << 30) - 1)) FROM search_entries WHERE lineSeq = ?)",
          NARROW_NET,
        ),
        [match, seq],
      ),
    withWordsIn: (match: string, recordId: string) =>
      seqs(
        byWords(
          "AND +rowid IN (SELECT place FROM segments JOIN search_entries ON lineSeq = seq WHERE recordId = ?)",
          NARROW_NET,
        ),
        [match, recordId],
      ),
    in: (recordId: string) =>
      seqs("SELECT seq FROM segments WHERE recordId = ?", [recordId]),
    /** The fullest lines of those days, those of the named speakers first. */
    on: ({ from, to }: DaySpan, speakers: string[]) =>
      seqs(
        `SELECT seq FROM line_days JOIN segments USING (seq) WHERE dayKey BETWEEN ?1 AND ?2
         ORDER BY speakerId IN (SELECT id FROM speakers WHERE label IN (SELECT value FROM json_each(?3))) DESC, length(text) DESC
         LIMIT ${NARROW_NET}`,
        [from, to, JSON.stringify(speakers)],
      ),
    /** The fullest of what they said last. */
    by: (speakers: string[]) =>
      seqs(
        `SELECT seq FROM segments WHERE speakerId IN (
           SELECT speakers.id FROM speakers JOIN records ON records.id = recordId
           WHERE label IN (SELECT value FROM json_each(?)) ORDER BY createdAt DESC LIMIT 3)
         ORDER BY length(text) DESC LIMIT ${NARROW_NET}`,
        [JSON.stringify(speakers)],
      ),
    /** A line with up to `reach` of its record's lines on each side, in their order. A chat's are all of one day. */
    around: (seq: number, reach: number) =>
      database.query<Neighbour>(
        `WITH RECURSIVE near (seq, step) AS (
           SELECT ?1, 0
           UNION ALL SELECT ${neighbour("<", "DESC")}, step - 1 FROM near JOIN segments line USING (seq) WHERE step BETWEEN 1 - ?2 AND 0
           UNION ALL SELECT ${neighbour(">", "ASC")}, step + 1 FROM near JOIN segments line USING (seq) WHERE step BETWEEN 0 AND ?2 - 1)
         SELECT seq, segments.id, text, lang, label AS speaker
         FROM near JOIN segments USING (seq) LEFT JOIN speakers ON speakers.id = speakerId
         WHERE sentDay IS (SELECT sentDay FROM segments WHERE seq = ?1) ORDER BY step`,
        [seq, reach],
      ),
    facts: (given: number[]) =>
      database.query<CandidateFacts>(`SELECT ${FACTS} ${OF_LINES}`, [
        JSON.stringify(given),
      ]),
    lines: (given: number[]) =>
      database.query<Candidate>(
        `SELECT ${FACTS}, line.id, line.recordId, line.text, line.lang, speakers.isMe,
           ${SAID_AT} AS saidAt,
           ${neighbour("<", "DESC")} AS before, ${neighbour(">", "ASC")} AS after,
           ifnull((SELECT terms FROM search_entries CROSS JOIN search_text ON search_text.rowid = place
                   WHERE lineSeq = line.seq), '') AS terms,
           ifnull((SELECT terms FROM search_entries CROSS JOIN search_text ON search_text.rowid = place
                   WHERE titleOf = line.recordId), '') AS titleTerms
         ${OF_LINES}`,
        [JSON.stringify(given)],
      ),
  };
}
