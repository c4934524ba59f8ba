import type { Problem } from "@/localization";
import { RECORD_ABILITIES } from "@/models";
import type { RecordAudio } from "@/services/recording/audio";
import type { Core, JobStep, StepOutcome } from "@/services/pipeline";
import { recordWrites, type DiaryRecord } from "@/services/database";
import { joinNotices, notice } from "@/localization/import-notices";

import { holdsNewerExport, onlyNewMessages } from "../chat-updates";
import {
  MOST_BYTES,
  MOST_LINES,
  requireBytesWithin,
  UnreadableFile,
} from "../limits";
import { openSource, type ReaderDeps } from "../readers/open-source";
import { LINES_IN_PART, type SourceLine, type Source } from "../readers/source";

import { refile } from "./refile";
import { mainLanguage, NO_LINES, storeLines, type Tally } from "./store-lines";

export interface ReadCursor {
  /** The caller gave the record's time, so the file's own is not used. */
  keepsTime: boolean;
  nextPart: number;
  tally: Tally;
  unreadPages?: number[];
  hasUnreadCharacters?: boolean;
  /** What the parts read so far were found to lack. */
  notices?: Problem[];
}

export const firstCursor = (keepsTime: boolean): ReadCursor => ({
  keepsTime,
  nextPart: 0,
  tally: NO_LINES,
});

export type ReadDeps = Core & ReaderDeps & { audio: RecordAudio };
type Outcome = StepOutcome<ReadCursor>;

const STEP_MS = 1000;

/** "2, 5–7" */
const asRanges = (pages: number[]) =>
  pages
    .map((page, at) => `${page - 1 === pages[at - 1] ? "–" : ", "}${page}`)
    .join("")
    .slice(2)
    .replace(/(–\d+)+/g, "$1");

export function createReadStep(deps: ReadDeps): JobStep<ReadCursor> {
  const { audio, files, lifecycle } = deps;
  // One file stays open between its steps. After a kill it is opened again at the cursor.
  let open: { recordId: string; source: Source } | null = null;

  async function close() {
    const source = open?.source;
    open = null;
    await source?.close?.();
  }
  lifecycle.onClose(close);

  /** The record's audio replaces the file, which for a video is many times larger. */
  async function readMedia(
    record: DiaryRecord,
    { keepsTime }: ReadCursor,
  ): Promise<Outcome> {
    const path = record.sourcePath!;
    const bytes = await files.size(path);
    if (bytes !== null || !record.audioPath) {
      if (!bytes) throw new UnreadableFile("empty");
      requireBytesWithin(bytes, MOST_BYTES.media);
      const { hasVideo, createdAt } = await audio.probe(path);
      const type = hasVideo ? "import_video" : "import_audio";
      const madeAt = createdAt ? new Date(createdAt) : undefined;
      if (!RECORD_ABILITIES[record.type].isOwnRecording)
        await deps.commit(
          [await refile(deps, record.id, { type, madeAt }, keepsTime)],
          record.id,
        );
      if (!record.audioPath) await audio.decodeInto(record.id, path);
      await files.remove(path);
    }
    return {
      state: "done",
      then: ["transcribe"],
      writes: [recordWrites.setFiles(record.id, { sourcePath: null })],
    };
  }

  async function readParts(
    record: DiaryRecord,
    cursor: ReadCursor,
  ): Promise<Outcome> {
    const isUpdate = holdsNewerExport(record);
    if (open?.recordId !== record.id) {
      await close();
      const openWhole = () => openSource(deps, record, cursor.keepsTime);
      open = {
        recordId: record.id,
        source: await (isUpdate
          ? onlyNewMessages(deps, record, openWhole)
          : openWhole()),
      };
    }
    const { source } = open;
    const began = performance.now();
    let { nextPart, unreadPages = [] } = cursor;
    let lines: SourceLine[] = [];
    let needsModel: boolean = false;
    while (nextPart < source.partCount) {
      const part = await source.part(nextPart);
      needsModel = !part;
      if (!part) break;
      lines = lines.concat(part);
      if (source.isUnread?.(nextPart))
        unreadPages = [...unreadPages, nextPart + 1];
      nextPart++;
      if (lines.length >= LINES_IN_PART || performance.now() - began > STEP_MS)
        break;
    }

    const { writes, tally } = await storeLines(
      deps,
      record,
      lines,
      cursor.tally,
    );
    if (tally.lines > 2 * MOST_LINES)
      throw new UnreadableFile("tooMuchText", MOST_LINES);
    if (cursor.nextPart === 0 && !isUpdate)
      writes.push(await refile(deps, record.id, source, cursor.keepsTime));
    if (!isUpdate)
      writes.push(
        recordWrites.setLanguage(record.id, {
          sourceLang: mainLanguage(tally),
        }),
      );
    const hasUnreadCharacters =
      cursor.hasUnreadCharacters ||
      lines.some(({ text }) => text.includes("\ufffd"));
    const found = source.notices ?? cursor.notices;
    if (nextPart < source.partCount) {
      const rest = {
        writes,
        cursor: {
          ...cursor,
          nextPart,
          tally,
          unreadPages,
          hasUnreadCharacters,
          notices: found,
        },
        progress: nextPart / source.partCount,
      };
      return needsModel
        ? { state: "waiting", waitingFor: "model", ...rest }
        : { state: "more", ...rest };
    }
    if (!tally.lines && !isUpdate)
      throw new UnreadableFile(source.whenEmpty ?? "noText");
    const notices = [...(found ?? [])];
    if (hasUnreadCharacters) notices.push(notice("characters"));
    if (unreadPages.length)
      notices.push({
        code: "imports.unreadPages",
        params: { pages: asRanges(unreadPages) },
      });
    writes.push(recordWrites.setProblem(record.id, joinNotices(notices)));
    return { state: "done", writes };
  }

  return async ({ record, cursor }) => {
    const from = cursor ?? firstCursor(true);
    if (RECORD_ABILITIES[record.type].source === "media")
      return readMedia(record, from);
    let outcome: Outcome | undefined;
    try {
      return (outcome = await readParts(record, from));
    } finally {
      if (outcome?.state !== "more") await close();
    }
  };
}
