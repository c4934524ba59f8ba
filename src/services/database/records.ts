import { UNKNOWN_LANGUAGE } from "@/constants";
import { DiaryError, i18n, type Problem } from "@/localization";
import { RECORD_TYPES, type RecordStatus, type RecordType } from "@/models";
import type { Statement, System } from "@/native";
import { dayKeyOf, knownTimeZone } from "@/utils";

import type { Commit } from "./commit";
import type { DiaryRecord } from "./schema";
import type { Given, Reader } from "./table";
import { gapsTable, markersTable, recordsTable } from "./tables";

const defaultTitle = (type: RecordType) => i18n.t(`diary.defaultTitle.${type}`);

const setter =
  <Field extends keyof DiaryRecord>() =>
  (id: string, values: Partial<Pick<DiaryRecord, Field>>) =>
    recordsTable.update(id, values);

const NOTICE = `(CASE WHEN NOT json_valid(problem) THEN NULL
  WHEN problem ->> '$.params.isFailure' THEN problem -> '$.params.next'
  WHEN problem ->> '$.code' LIKE 'imports.notice.%' THEN problem END)`;

/** Every way in which a record's row is written. */
export const recordWrites = {
  add: (record: DiaryRecord) => recordsTable.insert(record),
  /** All rows that belong to it go by cascade. */
  remove: recordsTable.remove,
  /** A hidden record shows nowhere, and the next start removes it. */
  hide: (id: string, deleted = true) => recordsTable.update(id, { deleted }),
  endRecording: setter<"status" | "durationMs">(),
  setFiles: setter<"audioPath" | "durationMs" | "sourcePath">(),
  markAudioRemoved: (id: string) =>
    recordsTable.update(id, { audioRemoved: true }),
  /** Gives a damaged record every value of its exported copy. */
  replace: (record: DiaryRecord) => recordsTable.update(record.id, record),
  setPlace: setter<"lat" | "lon" | "placeLabel">(),
  setLanguage: setter<"sourceLang" | "forcedLang">(),
  refile: setter<
    "type" | "title" | "titleIsDefault" | "createdAt" | "dayKey"
  >(),
  setSummary: setter<"headline" | "summaryState" | "summaryLang">(),
  /** An import's notice of what it lacks outlives a failure: it is told after the cause, and alone again once that is cleared. */
  setFailure: (id: string, cause: Problem): Statement => ({
    sql: `UPDATE records SET problem = iif(${NOTICE} IS NULL, ?2, json_object('code', 'imports.notice.both',
      'params', json_object('first', json(?2), 'next', json(${NOTICE}), 'isFailure', 1))) WHERE id = ?1`,
    params: [id, JSON.stringify(cause)],
  }),
  clearFailure: (id: string): Statement => ({
    sql: `UPDATE records SET problem = ${NOTICE} WHERE id = ?`,
    params: [id],
  }),
  setProblem: (id: string, problem: Problem | null) =>
    recordsTable.update(id, { problem }),
  /** Only `endRecording` takes a record out of "recording". */
  setStatus: (
    id: string,
    status: Exclude<RecordStatus, "recording">,
  ): Statement => ({
    sql: "UPDATE records SET status = ? WHERE id = ? AND status NOT IN ('recording', ?)",
    params: [status, id, status],
  }),
  /** Gives the record the language that most of its lines have. */
  takeLanguageOfLines: (id: string): Statement => ({
    sql: `UPDATE records SET sourceLang = (
            SELECT lang FROM segments WHERE recordId = ?1 AND lang != ?2
            GROUP BY lang ORDER BY sum(endMs - startMs) DESC, sum(length(text)) DESC LIMIT 1) WHERE id = ?1`,
    params: [id, UNKNOWN_LANGUAGE],
  }),
  /** Writes every default title in the interface language. */
  defaultTitles: (): Statement[] =>
    RECORD_TYPES.map((type) => ({
      sql: "UPDATE records SET title = ? WHERE titleIsDefault AND type = ?",
      params: [defaultTitle(type), type],
    })),
};

/** A record that is not stored yet, filed under its local day. */
export function draftRecord(
  system: System,
  given: Given<DiaryRecord, "type" | "status">,
): DiaryRecord {
  const began = given.createdAt ? new Date(given.createdAt) : system.now();
  const timeZone = knownTimeZone(given.timeZone ?? system.timeZone());
  return {
    id: system.newId(),
    durationMs: null,
    audioPath: null,
    headline: null,
    summaryState: "none",
    summaryLang: null,
    sourcePath: null,
    sourceHash: null,
    sourceLang: null,
    forcedLang: null,
    problem: null,
    placeLabel: null,
    lat: null,
    lon: null,
    audioRemoved: null,
    rescued: null,
    deleted: false,
    titleIsDefault: !given.title,
    ...given,
    title: given.title || defaultTitle(given.type),
    createdAt: began.toISOString(),
    dayKey: dayKeyOf(began, timeZone),
    timeZone,
  };
}

export function createRecords(database: Reader, erase: Commit, system: System) {
  const get = (id: string) => recordsTable.get(database, id);
  const inTimeOrder = "WHERE recordId = ? ORDER BY atMs";

  return {
    get,
    async require(id: string): Promise<DiaryRecord> {
      const record = await get(id);
      if (!record) throw new DiaryError("diary.noSuchRecord");
      return record;
    },
    /** Newest first. */
    list: () =>
      recordsTable.select(
        database,
        "ORDER BY dayKey DESC, createdAt DESC, id DESC",
      ),
    /** Oldest first. */
    ofDay: (dayKey: string) =>
      recordsTable.select(database, "WHERE dayKey = ? ORDER BY createdAt", [
        dayKey,
      ]),
    markers: (id: string) => markersTable.select(database, inTimeOrder, [id]),
    gaps: (id: string) => gapsTable.select(database, inTimeOrder, [id]),
    async rename(id: string, typed: string) {
      const title = typed.trim();
      if (!title) throw new DiaryError("diary.emptyTitle");
      await erase(
        [recordWrites.refile(id, { title, titleIsDefault: false })],
        id,
      );
    },

    draft: (given: Given<DiaryRecord, "type" | "status">) =>
      draftRecord(system, given),
  };
}
