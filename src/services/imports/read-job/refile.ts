import type { Statement } from "@/native";
import type { Core } from "@/services/pipeline";
import { recordWrites, type DiaryRecord } from "@/services/database";

import { asTitle } from "../file-name";
import type { Facts } from "../readers/source";
import { DAY_MS } from "../wall-clock";

/** Files that do not know their time give 1904, 1970 or 1980. */
const EARLIEST_LIKELY = Date.UTC(1990, 0);

export const isLikelyTime = (time: Date, now: Date) =>
  time.getTime() > EARLIEST_LIKELY && time.getTime() < now.getTime() + DAY_MS;

/** Gives a record the type, title and time that its file turned out to have. */
export async function refile(
  { records, system }: Core,
  recordId: string,
  facts: Facts,
  keepsTime: boolean,
): Promise<Statement> {
  // Read afresh, since the user may have renamed it while the file was being opened.
  const record: DiaryRecord = await records.require(recordId);
  const { madeAt } = facts;
  const { type, title, titleIsDefault, createdAt, dayKey } = records.draft({
    type: facts.type,
    status: record.status,
    timeZone: record.timeZone,
    title: record.titleIsDefault ? asTitle(facts.title ?? "") : record.title,
    createdAt:
      madeAt && !keepsTime && isLikelyTime(madeAt, system.now())
        ? madeAt.toISOString()
        : record.createdAt,
  });
  return recordWrites.refile(recordId, {
    type,
    title,
    titleIsDefault,
    createdAt,
    dayKey,
  });
}
