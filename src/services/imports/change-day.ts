import { tzOffset } from "@date-fns/tz";

import { DiaryError } from "@/localization";
import { RECORD_ABILITIES } from "@/models";
import { queueAfterText, type Core } from "@/services/pipeline";
import { recordWrites, type DiaryRecord } from "@/services/database";
import { dayKeyOf } from "@/utils";

import { DAY_MS, MINUTE_MS, wallClock } from "./wall-clock";

/** Not while it is being recorded, or while its file may still give it a date. */
export const canChangeDay = ({ type, status, audioPath }: DiaryRecord) =>
  !RECORD_ABILITIES[type].isDatedByLines &&
  (status === "ready" || audioPath !== null);

/** Files a record under another day, at the same time of day. */
export async function changeDay(
  { commit, records, system }: Core,
  recordId: string,
  dayKey: string,
) {
  const record = await records.require(recordId);
  const { timeZone } = record;
  if (Number.isNaN(Date.parse(dayKey)) || !canChangeDay(record))
    throw new DiaryError("imports.badTime", { time: dayKey });
  if (dayKey > dayKeyOf(system.now(), system.timeZone()))
    throw new DiaryError("imports.futureDay");
  const began = new Date(record.createdAt);
  const timeOfDay = (+began + tzOffset(timeZone, began) * MINUTE_MS) % DAY_MS;
  const createdAt = wallClock(timeZone)(Date.parse(dayKey) + timeOfDay);
  await commit([
    recordWrites.refile(recordId, {
      createdAt: createdAt.toISOString(),
      dayKey,
    }),
    // "Tomorrow" in its notes is now another day.
    ...(record.status === "ready" ? queueAfterText(recordId) : []),
  ]);
}
