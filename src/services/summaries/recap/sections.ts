import {
  RECAP_SECTIONS,
  typesWith,
  type DayRecap,
  type RecapLine,
  type RecapOpening,
} from "@/models";
import type { Core, RecapExtras } from "@/services/pipeline";
import { contentWords, fold, shareAmong } from "@/services/ai/writer";

import { KIND_FACTS, type SourcedLine, type SourcedNote } from "../notes";

import { hasVoices, type Material } from "./day-material";

const MOST_WORDS = 12;
const MOST_QUOTES = 5;
/** Of each record, besides its decisions and to-dos. */
const MOST_FACTS = 3;
const TOLD_ALREADY = 0.6;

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

const placesWhere = (known: string) => `
SELECT ifnull(placeLabel, '') AS text, records.id AS recordId, ${firstLine("segments.recordId = records.id")} AS segmentId, min(createdAt) AS since
FROM ${COVERED} AND (${known})
GROUP BY ifnull(placeLabel, round(lat, 2) || ',' || round(lon, 2)) ORDER BY since`;

const PLACES = placesWhere("placeLabel IS NOT NULL OR lat IS NOT NULL");
/** With Places off, a record has a place only if it had one before, or the user named it. */
const NAMED_PLACES = placesWhere("placeLabel IS NOT NULL");

const WORD_SOURCES = `
SELECT segments.id, segments.recordId FROM segments JOIN ${COVERED}
  AND segments.recordId = records.id AND segments.id IN (SELECT value FROM json_each(?))`;

function recapLineOf(line: SourcedLine | SourcedNote): RecapLine {
  const { text, recordId, segmentId, speaker, isRough, origin } = line;
  const sourced = {
    text,
    recordId,
    segmentId,
    isRough,
    speaker: origin === "chosen" ? speaker : null,
  };
  if (!("kind" in line) || !KIND_FACTS[line.kind].isOutcome) return sourced;
  const { kind, done, owner, dueDay } = line;
  return {
    ...sourced,
    kind,
    ...(KIND_FACTS[kind].isTask && { done, owner, dueDay }),
  };
}

/** What was said, and the day's work and life: every decision and to-do, and the facts that the opening leaves out. */
function sentencesOf(
  material: Material[],
  opening: RecapOpening[],
  lang: string,
) {
  const inOpening = new Set(
    opening.flatMap(({ text }) => contentWords(text, lang)),
  );
  const told = new Set(inOpening);
  function isNew({ text }: { text: string }) {
    const words = contentWords(text, lang);
    if (shareAmong(words, told) >= TOLD_ALREADY) return false;
    for (const word of words) told.add(word);
    return true;
  }
  const lines = material.flatMap(({ notes, lines: summary }) => {
    const isKept = ({ kind, origin }: SourcedNote) =>
      KIND_FACTS[kind].isOutcome || origin === "added";
    notes.filter(isKept).forEach(isNew);
    const facts = [
      ...summary.filter(({ role }) => role === "overview"),
      ...notes.filter((note) => !isKept(note)),
    ];
    return [
      ...facts.filter(isNew).slice(0, MOST_FACTS),
      ...notes.filter(isKept),
    ];
  });
  // A note that the user added goes with the rest of its record.
  const sphereOf = ({ sphere, recordId }: (typeof lines)[0]) =>
    sphere ??
    material.find(({ record }) => record.id === recordId)?.lines[0]?.sphere ??
    "life";
  const isIn = (shown: { text: string }[], quote: SourcedLine) =>
    shown.some(({ text }) => text.includes(quote.text));
  const quotes = material.flatMap((own) =>
    own.lines
      .filter(
        (line) =>
          line.role === "quote" &&
          !isIn(lines, line) &&
          (hasVoices(own) ||
            shareAmong(contentWords(line.text, lang), inOpening) <
              TOLD_ALREADY),
      )
      .slice(0, 1),
  );
  return {
    said: quotes.slice(0, MOST_QUOTES).map(recapLineOf),
    work: lines.filter((line) => sphereOf(line) === "work").map(recapLineOf),
    life: lines.filter((line) => sphereOf(line) === "life").map(recapLineOf),
  };
}

/** Those who were talked about and not met, each once. */
function mentionedOf(material: Material[], met: RecapLine[]): RecapLine[] {
  const seen = new Set(met.flatMap(({ text }) => fold(text).split(" ")));
  return material
    .flatMap(({ lines }) => lines.filter(({ role }) => role === "mention"))
    .filter(({ text }) => !seen.has(fold(text)) && seen.add(fold(text)))
    .map(({ text, recordId, segmentId }) => ({ text, recordId, segmentId }));
}

/** A recap's sections, read afresh from its records, so that a tick, a rename or a deletion shows at once. */
export async function readSections(
  { database, settings, words }: Core & RecapExtras,
  dayKey: string,
  material: Material[],
  opening: RecapOpening[],
): Promise<DayRecap["sectionsJson"]> {
  const named = async (sql: string) =>
    (await database.query<RecapLine>(sql, [dayKey])).map(
      ({ text, recordId, segmentId }) => ({ text, recordId, segmentId }),
    );
  const newWords = await words.ofDay(dayKey);
  const sources = await database.query<{ id: string; recordId: string }>(
    WORD_SOURCES,
    [
      dayKey,
      JSON.stringify(newWords.map(({ sourceSegmentId }) => sourceSegmentId)),
    ],
  );

  const people = await named(PEOPLE);
  const sections: Required<DayRecap["sectionsJson"]> = {
    people,
    mentioned: mentionedOf(material, people),
    places: await named(settings.get().places ? PLACES : NAMED_PLACES),
    ...sentencesOf(material, opening, settings.get().nativeLang),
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
  return Object.fromEntries(
    RECAP_SECTIONS.flatMap((name) =>
      sections[name].length ? [[name, sections[name]]] : [],
    ),
  );
}
