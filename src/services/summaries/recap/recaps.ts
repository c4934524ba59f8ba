import { DiaryError } from "@/localization";
import type { DayRecap } from "@/models";
import type { LocalAI } from "@/services/ai/local-ai";
import {
  recapLinesTable,
  recapRecordsTable,
  recapsTable,
  type DiaryRecord,
} from "@/services/database";
import type { Core, RecapExtras } from "@/services/pipeline";

import { basisOf, readMaterial, recordsOnDay } from "./day-material";
import { readOpening, writeOpening } from "./opening";
import { readSections } from "./sections";

const COVERED = "SELECT recordId FROM recap_records WHERE dayKey = ?";
/** A record that is only being summarized again has its earlier notes meanwhile. */
const AWAITS_FIRST_NOTES = `
SELECT recordId FROM jobs JOIN records ON records.id = recordId WHERE kind = 'notes' AND summaryState = 'none'`;

export function createRecaps(deps: Core & RecapExtras & { ai: LocalAI }) {
  const { database, system, settings, commit, online, health } = deps;
  const idsOf = async (sql: string, params: string[] = []) =>
    new Set(
      (await database.query<{ recordId: string }>(sql, params)).map(
        ({ recordId }) => recordId,
      ),
    );
  const read = async (dayKey: string) =>
    (await recapsTable.select(database, "WHERE dayKey = ?", [dayKey])).at(0);

  async function finishedOf(records: DiaryRecord[]) {
    const waiting = await idsOf(AWAITS_FIRST_NOTES);
    return records.filter(
      ({ id, status }) => status === "ready" && !waiting.has(id),
    );
  }

  async function get(dayKey: string): Promise<DayRecap | null> {
    const stored = await read(dayKey);
    if (!stored) return null;
    const { nativeLang, weather, healthHelper } = settings.get();
    const records = await recordsOnDay(database, dayKey);
    const coveredIds = await idsOf(COVERED, [dayKey]);
    const covered = records.filter(({ id }) => coveredIds.has(id));
    const material = await readMaterial(deps, dayKey, covered);
    const overview = await readOpening(database, dayKey, material, nativeLang);
    return {
      dayKey,
      generatedAt: stored.generatedAt,
      overview,
      overviewState: stored.overviewState ?? "chosen",
      sectionsJson: await readSections(deps, dayKey, material, overview),
      weatherJson: weather ? stored.weatherJson : null,
      healthJson: healthHelper ? stored.healthJson : null,
      coveredRecords: covered.length,
      totalRecords: records.length,
      outOfDate:
        stored.recordCount !== records.length ||
        (await finishedOf(records)).some(({ id }) => !coveredIds.has(id)) ||
        (stored.basis !== null && stored.basis !== basisOf(material)),
    };
  }

  async function dayNow(dayKey: string) {
    const records = await recordsOnDay(database, dayKey);
    const material = await readMaterial(
      deps,
      dayKey,
      await finishedOf(records),
    );
    return { recordCount: records.length, material, basis: basisOf(material) };
  }

  return {
    /** The stored recap, or null before the first `generate`. */
    get,
    recordsOn: (dayKey: string) => recordsOnDay(database, dayKey),
    async generate(dayKey: string): Promise<DayRecap> {
      if (!isDayKey(dayKey))
        throw new DiaryError("recap.badDay", { day: dayKey });
      const earlier = await read(dayKey);
      const records = await recordsOnDay(database, dayKey);
      const before = await dayNow(dayKey);
      const [weatherJson, healthJson, opening] = await Promise.all([
        online.weatherFor(dayKey, records, earlier?.weatherJson),
        health.figuresFor(dayKey, records[0]?.timeZone),
        writeOpening(deps, dayKey, before.material),
      ]);
      // Read again after the slow part, so that nothing stays of what was edited or deleted meanwhile.
      const { recordCount, material, basis } = await dayNow(dayKey);
      const stands = basis === before.basis;
      await commit([
        { sql: "DELETE FROM recaps WHERE dayKey = ?", params: [dayKey] },
        recapsTable.insert({
          dayKey,
          generatedAt: system.now().toISOString(),
          recordCount,
          basis: before.basis,
          overviewState: stands ? opening.state : "chosen",
          weatherJson,
          healthJson,
        }),
        ...material.map(({ record }) =>
          recapRecordsTable.insert({ recordId: record.id, dayKey }),
        ),
        ...(stands ? opening.sentences : []).map((sentence) =>
          recapLinesTable.insert(sentence),
        ),
      ]);
      return (await get(dayKey))!;
    },
  };
}

export const isDayKey = (text: string) =>
  /^\d{4}-\d\d-\d\d$/.test(text) &&
  new Date(text).toJSON()?.startsWith(text) === true;
