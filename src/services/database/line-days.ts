import { tzOffset } from "@date-fns/tz";

import { eachPaced, logged } from "@/utils";

import type { Commit } from "./commit";
import type { Reader } from "./table";

const DAY_MS = 86_400_000;
const MINUTE_MS = 60_000;

/** Gives the YYYY-MM-DD that a calendar in `timeZone` showed at each ISO time. Quicker than `dayKeyOf` for many. */
export function daysIn(timeZone: string): (time: string) => string {
  const offsetAt = (ms: number) => tzOffset(timeZone, new Date(ms)) * MINUTE_MS;
  const offsets = new Map<number, number>();
  function offsetOnDay(day: number) {
    if (!offsets.has(day)) offsets.set(day, offsetAt(day * DAY_MS));
    return offsets.get(day)!;
  }
  return (time) => {
    const ms = Date.parse(time);
    const day = Math.floor(ms / DAY_MS);
    const before = offsetOnDay(day);
    const offset = before === offsetOnDay(day + 1) ? before : offsetAt(ms);
    return new Date(ms + offset).toISOString().slice(0, 10);
  };
}

const LACKS_DAY = "sentAt IS NOT NULL AND sentDay IS NULL";

/** Gives their days to the messages of diaries and exports of version 1, which have only their times. */
export async function fillSentDays(database: Reader, commit: Commit) {
  async function fill({ id, timeZone }: { id: string; timeZone: string }) {
    const dayOf = daysIn(timeZone);
    const days: [number, string][] = [];
    await eachPaced(
      await database.query<{ seq: number; sentAt: string }>(
        `SELECT seq, sentAt FROM segments WHERE recordId = ? AND ${LACKS_DAY}`,
        [id],
      ),
      ({ seq, sentAt }) => void days.push([seq, dayOf(sentAt)]),
    );
    const write = {
      sql: "UPDATE segments SET sentDay = value ->> 1 FROM json_each(?) WHERE seq = value ->> 0",
      params: [JSON.stringify(days)],
    };
    await commit([write], id);
  }

  const chats = await database.query<{ id: string; timeZone: string }>(
    `SELECT id, timeZone FROM records WHERE id IN (SELECT recordId FROM segments WHERE ${LACKS_DAY})`,
  );
  // Until a later try succeeds, such a chat's messages count on its first day.
  for (const chat of chats) await fill(chat).catch(logged("line-days fill"));
}
