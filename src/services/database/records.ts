import { UNKNOWN_LANGUAGE } from "@/constants";
import { i18n } from "@/localization";
import {
  RECORD_TYPES,
  type DiaryRecord,
  type RecordType,
  type Segment,
  type Speaker,
} from "@/models";
import type { Device } from "@/native";
import { dayKeyOf } from "@/utils";

import type { Changes } from "./changes";
import type { DiarySettings } from "./settings";

import {
  gapsTable,
  markersTable,
  recordsTable,
  segmentsTable,
  speakersTable,
} from ".";

type Given<Row, Needed extends keyof Row> = Pick<Row, Needed> & Partial<Row>;

const defaultTitle = (type: RecordType) => i18n.t(`diary.defaultTitle.${type}`);

export function createRecords(
  { database, system }: Device,
  changes: Changes,
  settings: DiarySettings,
) {
  async function retitleAll() {
    await database.write(
      RECORD_TYPES.map((type) => ({
        sql: "UPDATE records SET title = ? WHERE titleIsDefault AND type = ?",
        params: [defaultTitle(type), type],
      })),
    );
    changes.emit("records");
  }
  settings.follow("uiLang", retitleAll);

  const get = async (id: string): Promise<DiaryRecord | null> =>
    (
      await recordsTable.select(database, "WHERE id = ? AND NOT deleted", [id])
    )[0] ?? null;

  async function update(id: string, patch: Partial<DiaryRecord>) {
    await database.write([recordsTable.update(id, patch)]);
    changes.emit("record", id);
  }

  return {
    get,
    update,
    retitleAll,
    async require(id: string): Promise<DiaryRecord> {
      const record = await get(id);
      if (!record) throw new Error(i18n.t("diary.noSuchRecord"));
      return record;
    },
    /** Newest first. */
    list: () =>
      recordsTable.select(
        database,
        "WHERE NOT deleted ORDER BY dayKey DESC, createdAt DESC, id DESC",
      ),
    /** Oldest first. */
    ofDay: (dayKey: string) =>
      recordsTable.select(
        database,
        "WHERE dayKey = ? AND NOT deleted ORDER BY createdAt",
        [dayKey],
      ),
    segments: (recordId: string) =>
      segmentsTable.select(
        database,
        "WHERE recordId = ? ORDER BY startMs, seq",
        [recordId],
      ),
    speakers: (recordId: string) =>
      speakersTable.select(database, "WHERE recordId = ? ORDER BY rowid", [
        recordId,
      ]),
    markers: (recordId: string) =>
      markersTable.select(database, "WHERE recordId = ? ORDER BY atMs", [
        recordId,
      ]),
    gaps: (recordId: string) =>
      gapsTable.select(database, "WHERE recordId = ? ORDER BY atMs", [
        recordId,
      ]),
    async rename(id: string, title: string) {
      if (!title.trim()) throw new Error(i18n.t("diary.emptyTitle"));
      await update(id, { title: title.trim(), titleIsDefault: false });
    },

    /** A record that is not stored yet, filed under its local day. */
    draft(given: Given<DiaryRecord, "type" | "status">): DiaryRecord {
      const began = given.createdAt ? new Date(given.createdAt) : system.now();
      const timeZone = given.timeZone ?? system.timeZone();
      return {
        id: system.newId(),
        durationMs: null,
        audioPath: null,
        sourcePath: null,
        sourceHash: null,
        sourceLang: null,
        forcedLang: null,
        errorText: null,
        placeLabel: null,
        lat: null,
        lon: null,
        deleted: false,
        titleIsDefault: !given.title,
        ...given,
        title: given.title || defaultTitle(given.type),
        createdAt: began.toISOString(),
        dayKey: dayKeyOf(began, timeZone),
        timeZone,
      };
    },
    draftSegment: (given: Given<Segment, "recordId" | "text">): Segment => ({
      id: system.newId(),
      startMs: 0,
      endMs: 0,
      speakerId: null,
      lang: UNKNOWN_LANGUAGE,
      translatedText: null,
      translatedLang: null,
      translationState: null,
      edited: false,
      sentAt: null,
      anchor: null,
      ...given,
    }),
    /** With no label, it gets a default one when the record's speakers are identified. */
    draftSpeaker: (given: Given<Speaker, "recordId">): Speaker => ({
      id: system.newId(),
      label: "",
      labelIsDefault: !given.label,
      isMe: false,
      confirmed: false,
      personId: null,
      voiceEmbedding: null,
      voiceModel: null,
      ...given,
    }),
  };
}
