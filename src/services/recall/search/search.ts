import { DiaryError } from "@/localization";
import { NAME_OF_RECORD, type RecordType } from "@/models";
import type { SqlValue } from "@/native";
import type { Core } from "@/services/pipeline";
import { placeOfTime } from "@/services/database";
import type { LocalAI } from "@/services/ai/local-ai";
import { isLargePhone, logged } from "@/utils";

import { matchForAll } from "./matching";
import { phrasesOf } from "./terms";
import { createTextIndex } from "./text-index";
import { handleIndexJob } from "./vector-job";

export const LONGEST_SEARCH = 500;
const HITS_A_PAGE = 20;

export interface SearchFilters {
  /** Lines that this Person spoke, notes on those lines, and titles of records that they are in. */
  personId?: string;
  types?: RecordType[];
  /** Day keys, both included. */
  fromDay?: string;
  toDay?: string;
}

interface SearchRequest extends SearchFilters {
  words: string;
  /** Searches this record alone. */
  recordId?: string | null;
  limit?: number;
  /** The `next` of the page before. */
  after?: string | null;
}

export interface SearchHit {
  /** Unique, and in the order of the hits. */
  place: string;
  /** A `title` hit is on the record's title or its place. */
  kind: "title" | "note" | "line";
  recordId: string;
  /** Null for a title, and for a note that the user added. */
  segmentId: string | null;
  /** The whole line; for a hit without one, the title or the note. */
  text: string;
  translatedText: string | null;
  noteId: string | null;
  noteText: string | null;
  placeLabel: string | null;
  speaker: string | null;
  startMs: number | null;
  title: string;
  type: RecordType;
  dayKey: string;
}

const HITS = `
  SELECT CAST(search_text.rowid AS TEXT) AS place,
    iif(entry.lineSeq IS NOT NULL, 'line', iif(entry.noteId IS NOT NULL, 'note', 'title')) AS kind,
    records.id AS recordId, line.id AS segmentId, coalesce(line.text, note.text, ${NAME_OF_RECORD}) AS text,
    line.translatedText, note.id AS noteId, note.text AS noteText, placeLabel, nullif(speakers.label, '') AS speaker,
    iif(line.endMs > 0, line.startMs, NULL) AS startMs, ${NAME_OF_RECORD} AS title, type, ifnull(line.sentDay, dayKey) AS dayKey
  FROM search_text
  CROSS JOIN search_entries entry ON entry.place = search_text.rowid
  LEFT JOIN notes note ON note.id = entry.noteId
  LEFT JOIN segments line ON line.seq = ifnull(entry.lineSeq, (SELECT seq FROM segments WHERE id = note.segmentId))
  CROSS JOIN live_records records ON records.id = coalesce(line.recordId, note.recordId, entry.titleOf)
  LEFT JOIN speakers ON speakers.id = line.speakerId
  WHERE search_text MATCH ?1`;

// A note that only repeats its line would be the same hit twice.
const NOT_A_REPEAT =
  "(note.id IS NULL OR line.id IS NULL OR NOT instr(line.text, note.text))";

const placesOf = (recordId: string) =>
  `FROM segments CROSS JOIN search_entries ON lineSeq = seq WHERE recordId = ${recordId}`;
const PLACES_OF_RECORD = placesOf("?");

// So would a headline, which is made from the lines, where one of them holds the words.
const NOT_A_HEADLINES_REPEAT = `(entry.titleOf IS NULL OR headline IS NULL OR NOT titleIsDefault OR NOT EXISTS (
  SELECT 1 FROM search_text again CROSS JOIN search_entries said ON said.place = again.rowid CROSS JOIN segments own ON own.seq = said.lineSeq
  WHERE again.terms MATCH ?1 AND own.recordId = records.id
    AND again.rowid BETWEEN (SELECT min(place) ${placesOf("records.id")}) AND (SELECT max(place) ${placesOf("records.id")})))`;

const NO_KEY_POINTS = "note.kind IS NOT 'key_point'";

/** Each condition with its one value. An entry's day is within a day of its time, which narrows the index first. */
function conditionsOf({
  after,
  recordId,
  personId,
  types,
  fromDay,
  toDay,
}: SearchRequest) {
  const conditions: [string, SqlValue | undefined][] = [
    ["search_text.rowid > CAST(? AS INTEGER)", after],
    [
      `search_text.rowid >= ${placeOfTime("date(?, '+2 days')")}`,
      after ? null : toDay,
    ],
    [`search_text.rowid <= ${placeOfTime("date(?, '-1 day')")}`, fromDay],
    ["ifnull(line.sentDay, dayKey) >= ?", fromDay],
    ["ifnull(line.sentDay, dayKey) <= ?", toDay],
    ["records.id = ?", recordId],
    [
      `search_text.rowid >= (SELECT min(place) >> 30 << 30 ${PLACES_OF_RECORD})`,
      after ? null : recordId,
    ],
    [`search_text.rowid <= (SELECT max(place) ${PLACES_OF_RECORD})`, recordId],
    [
      "type IN (SELECT value FROM json_each(?))",
      types?.length ? JSON.stringify(types) : null,
    ],
    [
      `EXISTS (SELECT 1 FROM speakers voice WHERE voice.recordId = records.id AND +voice.personId = ?
         AND (line.id IS NULL OR voice.id = line.speakerId))`,
      personId,
    ],
  ];
  return conditions.filter(([, value]) => value) as [string, SqlValue][];
}

export type Search = ReturnType<typeof createSearch>;

export function createSearch(deps: Core & { ai: LocalAI }) {
  const { database, system, lifecycle } = deps;
  const shownHits = [
    HITS,
    NOT_A_REPEAT,
    NOT_A_HEADLINES_REPEAT,
    ...(isLargePhone(system) ? [] : [NO_KEY_POINTS]),
  ];
  const index = createTextIndex(deps);
  handleIndexJob(deps, index);

  // What fails here, as on a full disk, is tried again by the next search or start.
  lifecycle.onStart(() => void index.catchUp().catch(logged("search index")));
  lifecycle.onClose(index.close);

  return {
    index,
    /** A page of the titles, notes and lines that hold all the words: newest record first, each in its own order. */
    async find(
      request: SearchRequest,
    ): Promise<{ hits: SearchHit[]; next: string | null }> {
      const { words, limit = HITS_A_PAGE } = request;
      if (words.length > LONGEST_SEARCH)
        throw new DiaryError("search.tooLong", { most: LONGEST_SEARCH });
      const phrases = phrasesOf(words);
      if (!phrases.length) return { hits: [], next: null };
      await index.catchUp();
      const conditions = conditionsOf(request);
      const rows = await database.query<SearchHit>(
        `${[...shownHits, ...conditions.map(([sql]) => sql)].join(" AND ")}
         ORDER BY search_text.rowid LIMIT ?`,
        [
          await matchForAll(index, phrases),
          ...conditions.map(([, value]) => value),
          limit + 1,
        ],
      );
      const hits = rows.slice(0, limit);
      return { hits, next: rows.length > limit ? hits[limit - 1].place : null };
    },
  };
}
