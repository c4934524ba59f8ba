import { DiaryError } from "@/localization";
import type { DayRecap } from "@/models";
import type { Core, RecapExtras } from "@/services/pipeline";
import {
  recapLinesTable,
  recapRecordsTable,
  recapsTable,
  type StoredRecap,
} from "@/services/database";

import { readSections } from "./sections";
import { selectSentences } from "./selection";

const FINISHED = `
SELECT id FROM live_records records WHERE dayKey = ? AND status = 'ready'
  AND NOT EXISTS (SELECT 1 FROM jobs WHERE recordId = records.id AND kind = 'notes')
ORDER BY createdAt, id`;
const COVERED = "SELECT recordId AS id FROM recap_records WHERE dayKey = ?";

export function createRecaps(deps: Core & RecapExtras) {
  const { database, records, system, settings, commit, online, health } = deps;
  const idsOf = async (sql: string, dayKey: string) =>
    (await database.query<{ id: string }>(sql, [dayKey])).map(({ id }) => id);

  const read = async (dayKey: string): Promise<StoredRecap | undefined> =>
    (await recapsTable.select(database, "WHERE dayKey = ?", [dayKey]))[0];

  async function isOutOfDate(
    { dayKey, recordCount }: StoredRecap,
    covered: string[],
    totalRecords: number,
  ) {
    const finished = await idsOf(FINISHED, dayKey);
    if (
      recordCount !== totalRecords ||
      finished.length !== covered.length ||
      finished.some((id) => !covered.includes(id))
    )
      return true;
    const kept = await recapLinesTable.select(
      database,
      "WHERE dayKey = ? ORDER BY rowid",
      [dayKey],
    );
    return (
      JSON.stringify(kept) !==
      JSON.stringify(await selectSentences(database, dayKey, finished))
    );
  }

  async function get(dayKey: string): Promise<DayRecap | null> {
    const stored = await read(dayKey);
    if (!stored) return null;
    const covered = await idsOf(COVERED, dayKey);
    const totalRecords = (await records.ofDay(dayKey)).length;
    return {
      dayKey,
      generatedAt: stored.generatedAt,
      sectionsJson: await readSections(deps, dayKey),
      weatherJson: settings.get().weather ? stored.weatherJson : null,
      healthJson: settings.get().healthHelper ? stored.healthJson : null,
      coveredRecords: covered.length,
      totalRecords,
      outOfDate: await isOutOfDate(stored, covered, totalRecords),
    };
  }

  return {
    /** The stored recap, or null before the first `generate`. */
    get,
    async generate(dayKey: string): Promise<DayRecap> {
      if (!isDayKey(dayKey))
        throw new DiaryError("recap.badDay", { day: dayKey });
      const earlier = await read(dayKey);
      const dayRecords = await records.ofDay(dayKey);
      const [weatherJson, healthJson] = await Promise.all([
        online.weatherFor(dayKey, dayRecords, earlier?.weatherJson),
        health.figuresFor(dayKey, dayRecords[0]?.timeZone),
      ]);
      // Read after the slow part, so that a record deleted meanwhile is not covered.
      const finished = await idsOf(FINISHED, dayKey);
      const sentences = await selectSentences(database, dayKey, finished);
      const recordCount = (await records.ofDay(dayKey)).length;
      const generatedAt = system.now().toISOString();
      await commit([
        { sql: "DELETE FROM recaps WHERE dayKey = ?", params: [dayKey] },
        recapsTable.insert({
          dayKey,
          generatedAt,
          recordCount,
          basis: null,
          overviewState: null,
          weatherJson,
          healthJson,
        }),
        ...finished.map((recordId) =>
          recapRecordsTable.insert({ recordId, dayKey }),
        ),
        ...sentences.map((sentence) => recapLinesTable.insert(sentence)),
      ]);

      return (await get(dayKey))!;
    },
  };
}

export const isDayKey = (text: string) =>
  /^\d{4}-\d\d-\d\d$/.test(text) &&
  new Date(text).toJSON()?.startsWith(text) === true;
