import type { Reader } from "@/services/database";

import type { Question } from "../question/question";
import type { QuotePlan } from "../quotes";
import { weekdayOf } from "../wording";

const MOST_SENTENCES = 8;

interface Sentence {
  dayKey: string;
  text: string;
  segmentIds: string;
}

const SOURCES = "ifnull(segmentIds, json_array(segmentId)) AS segmentIds";

// A recap that lacks some of its day's records would leave them out of the answer.
const OF_RECAPS = `
  SELECT dayKey, text, ${SOURCES} FROM recap_lines recap WHERE section = 'overview' AND dayKey BETWEEN ? AND ?
    AND NOT EXISTS (SELECT 1 FROM line_days day WHERE day.dayKey = recap.dayKey
      AND NOT EXISTS (SELECT 1 FROM recap_records WHERE recordId = day.recordId AND dayKey = day.dayKey))
  ORDER BY dayKey, rowid`;
const OF_RECORD = `
  SELECT '' AS dayKey, text, ${SOURCES} FROM summary_lines
  WHERE recordId = ? AND role = 'overview' AND origin = 'written' ORDER BY rank`;

/** A record's overview, a day's recap, or the opening of each day's. None unless every day with records has one. */
async function readOverview(
  database: Reader,
  { days, lang }: Question,
  recordId: string | null,
) {
  if (!days) return database.query<Sentence>(OF_RECORD, [recordId]);
  if (recordId) return [];
  const span = [days.from, days.to];
  const sentences = await database.query<Sentence>(OF_RECAPS, span);
  if (!sentences.length || days.from === days.to) return sentences;
  const openings = sentences.filter(
    ({ dayKey }, at) => dayKey !== sentences[at - 1]?.dayKey,
  );
  const [{ count }] = await database.query<{ count: number }>(
    "SELECT count(DISTINCT dayKey) AS count FROM line_days WHERE dayKey BETWEEN ? AND ?",
    span,
  );
  if (openings.length < count || count > MOST_SENTENCES) return [];
  return openings.map((opening) => ({
    ...opening,
    text: `${weekdayOf(opening.dayKey, lang)}: ${opening.text}`,
  }));
}

/** The sentences that the diary has already written and checked about a digest, with their lines added to its plans. */
export async function withOverview(
  database: Reader,
  question: Question,
  recordId: string | null,
  [first, ...others]: QuotePlan[],
) {
  const sentences = await readOverview(database, question, recordId);
  const sources = sentences.flatMap(
    ({ segmentIds }) => JSON.parse(segmentIds) as string[],
  );
  const unshown: QuotePlan = [...new Set(sources)].map((segmentId) => ({
    segmentId,
    role: "unshown",
  }));
  return {
    sentences: sentences.map(({ text }) => text),
    plans: [[...first, ...unshown], ...others],
  };
}
