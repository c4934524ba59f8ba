import type { Reader } from "@/services/database";

import type { DaySpan } from "../dates/dates";
import type { Question } from "../question/question";
import type { QuotePlan } from "../quotes";

import { allowanceToPrompt } from "./allowance";
import type { Neighbour } from "./candidates";
import { beginningsOf, excerptOf, type PassageLine } from "./passages";

const MOST_RECORDS = 10;
const LINES_LOOKED_AT = 30;
const ALL_DAYS: DaySpan = { from: "0000", to: "9999" };

// The fullest records, in the order of time. A chat counts once for each day.
const RECORDS_OF_DAYS = `
  SELECT recordId, day AS "from", day AS "to" FROM (
    SELECT recordId, count(*) AS size, dayKey AS day FROM line_days WHERE dayKey BETWEEN ? AND ?
    GROUP BY recordId, dayKey ORDER BY size DESC LIMIT ${MOST_RECORDS})
  JOIN records ON id = recordId ORDER BY day, createdAt`;

// The lines that the record's summaries rest on, then its first.
const TELLING_LINES = `
  SELECT seq, id, text, lang, row_number() OVER (ORDER BY startMs, seq) AS position,
    (SELECT min(rank) FROM (
      SELECT rank FROM notes WHERE recordId = ?1 AND segmentId = segments.id AND text != ''
      UNION ALL SELECT iif(role = 'overview', -1, rank) FROM summary_lines WHERE recordId = ?1 AND segmentId = segments.id)) AS rank
  FROM segments WHERE recordId = ?1 AND (sentDay IS NULL OR sentDay BETWEEN ?2 AND ?3)
  ORDER BY rank IS NULL, rank, position LIMIT ${LINES_LOOKED_AT}`;

/** A quote for each record of some days, or for one record: all of it where there is room, or else its most telling lines. */
export async function findDigest(
  database: Reader,
  question: Question,
  recordId: string | null,
): Promise<QuotePlan[]> {
  const { from, to } = question.days ?? ALL_DAYS;
  const records = recordId
    ? [{ recordId, from, to }]
    : await database.query<DaySpan & { recordId: string }>(RECORDS_OF_DAYS, [
        from,
        to,
      ]);
  const plans: QuotePlan[] = [];
  for (const record of records) {
    const allowance = allowanceToPrompt(question, {
      share: 1 / records.length,
    });
    const chosen: (PassageLine & { position: number })[] = [];
    for (const line of await database.query<Neighbour & { position: number }>(
      TELLING_LINES,
      [record.recordId, record.from, record.to],
    )) {
      const isNewQuote = !chosen.length;
      const fitting = [
        excerptOf(line),
        ...(isNewQuote ? beginningsOf(line) : []),
      ].find((part) => allowance.take([part], { isNewQuote }));
      if (fitting) chosen.push({ ...fitting, position: line.position });
    }
    chosen.sort((a, b) => a.position - b.position);
    if (chosen.length)
      plans.push(
        chosen.map(({ id, excerpt, position }, at) => ({
          segmentId: id,
          excerpt,
          role: !at
            ? null
            : position === chosen[at - 1].position + 1
              ? "context"
              : "afterGap",
        })),
      );
  }
  return plans;
}
