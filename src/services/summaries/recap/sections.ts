import {
  RECAP_SECTIONS,
  typesWith,
  type DayRecap,
  type RecapLine,
  type RecapSection,
} from "@/models";
import type { Core, RecapExtras } from "@/services/pipeline";

const MOST_WORDS = 12;

const COVERED =
  "recap_records JOIN live_records records ON records.id = recap_records.recordId WHERE recap_records.dayKey = ?";
const firstLine = (where: string) =>
  `(SELECT id FROM segments WHERE ${where} ORDER BY startMs, seq LIMIT 1)`;

// People met are named voices in the user's own recordings: not a chat's senders, and not a podcast's host.
const PEOPLE = `
SELECT name AS text, speakers.recordId, ${firstLine("speakerId = speakers.id")} AS segmentId, min(createdAt) AS since
FROM people JOIN speakers ON personId = people.id JOIN ${COVERED} AND speakers.recordId = records.id
  AND type IN ${typesWith("isOwnRecording", true)} AND NOT isMe AND segmentId IS NOT NULL
GROUP BY people.id ORDER BY since, speakers.rowid`;

const PLACES = `
SELECT ifnull(placeLabel, '') AS text, records.id AS recordId, ${firstLine("segments.recordId = records.id")} AS segmentId, min(createdAt) AS since
FROM ${COVERED} AND (placeLabel IS NOT NULL OR lat IS NOT NULL)
GROUP BY ifnull(placeLabel, round(lat, 2) || ',' || round(lon, 2)) ORDER BY since`;

const SENTENCES = `
SELECT section, recap_lines.text, segments.recordId, segmentId, kind, label AS speaker
FROM recap_lines JOIN segments ON segments.id = segmentId JOIN live_records records ON records.id = segments.recordId
  LEFT JOIN speakers ON speakers.id = speakerId
WHERE recap_lines.dayKey = ? ORDER BY recap_lines.rowid`;

const WORD_SOURCES = `
SELECT segments.id, segments.recordId FROM segments JOIN ${COVERED}
  AND segments.recordId = records.id AND segments.id IN (SELECT value FROM json_each(?))`;

/** A stored recap's sections. Names and words are read afresh, so that a rename or a deletion shows at once. */
export async function readSections(
  { database, settings, words }: Core & RecapExtras,
  dayKey: string,
): Promise<DayRecap["sectionsJson"]> {
  const named = async (sql: string) =>
    (await database.query<RecapLine>(sql, [dayKey])).map(
      ({ text, recordId, segmentId }) => ({ text, recordId, segmentId }),
    );
  const sentences = await database.query<RecapLine & { section: RecapSection }>(
    SENTENCES,
    [dayKey],
  );
  const newWords = await words.ofDay(dayKey);
  const sources = await database.query<{ id: string; recordId: string }>(
    WORD_SOURCES,
    [
      dayKey,
      JSON.stringify(newWords.map(({ sourceSegmentId }) => sourceSegmentId)),
    ],
  );

  const sections: DayRecap["sectionsJson"] = {
    people: await named(PEOPLE),
    places: settings.get().places ? await named(PLACES) : [],
    words: newWords
      .flatMap(({ term, meaning, sourceSegmentId }) => {
        const source = sources.find(({ id }) => id === sourceSegmentId);
        return source
          ? {
              text: term,
              meaning,
              recordId: source.recordId,
              segmentId: source.id,
            }
          : [];
      })
      .slice(0, MOST_WORDS),
  };
  for (const { section, ...line } of sentences)
    (sections[section] ??= []).push(line);
  return Object.fromEntries(
    RECAP_SECTIONS.flatMap((name) =>
      sections[name]?.length ? [[name, sections[name]]] : [],
    ),
  );
}
