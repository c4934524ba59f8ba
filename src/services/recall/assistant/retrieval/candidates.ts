import type { SqlValue } from "@/native";
import { placeOfTime, type Reader } from "@/services/database";

import type { DaySpan } from "../dates/dates";

/** How many lines each way of finding them gives. */
export const WIDE_NET = 200;
const NARROW_NET = 20;

export interface Line {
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
  before: number | null;
  after: number | null;
}

type LineFacts = Pick<Line, "seq" | "speaker" | "dayKey">;

const neighbour = (side: "<" | ">", order: "ASC" | "DESC") => `ifnull(
  (SELECT seq FROM segments WHERE recordId = line.recordId AND startMs = line.startMs AND seq ${side} line.seq
   ORDER BY seq ${order} LIMIT 1),
  (SELECT seq FROM segments WHERE recordId = line.recordId AND startMs ${side} line.startMs
   ORDER BY startMs ${order}, seq ${order} LIMIT 1))`;

const FACTS =
  "line.seq, speakers.label AS speaker, ifnull(date(line.sentAt, 'localtime'), dayKey) AS dayKey";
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
    /** The fullest lines of those days, those of the named speakers first. */
    on: ({ from, to }: DaySpan, speakers: string[]) =>
      seqs(
        `SELECT seq FROM (
           SELECT seq, speakerId, length(text) AS size FROM records JOIN segments ON recordId = records.id
           WHERE dayKey BETWEEN ?1 AND ?2 AND sentAt IS NULL
           UNION ALL
           SELECT seq, speakerId, length(text) FROM segments
           WHERE sentAt BETWEEN date(?1, '-1 day') AND date(?2, '+2 days') AND date(sentAt, 'localtime') BETWEEN ?1 AND ?2)
         ORDER BY speakerId IN (SELECT id FROM speakers WHERE label IN (SELECT value FROM json_each(?3))) DESC, size DESC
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
    facts: (given: number[]) =>
      database.query<LineFacts>(`SELECT ${FACTS} ${OF_LINES}`, [
        JSON.stringify(given),
      ]),
    lines: (given: number[]) =>
      database.query<Line>(
        `SELECT ${FACTS}, line.id, line.recordId, line.text, line.lang, speakers.isMe,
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
