import { TZDate } from "@date-fns/tz";

import type { Health, TimeSpan } from "@/native";
import { dayKeyOf } from "@/utils";

import { minutesAsleep } from "./sleep";

const MINUTE = 60_000;
const HOUR = 60 * MINUTE;
const NUDGE_GAP = 2 * HOUR;
const SHORT_SLEEP_MINUTES = 6 * 60;
/** A wrist counts a few steps at a desk. */
const MOST_SITTING_STEPS = 30;
const WAKING_HOURS = { from: 8, to: 22 };
/** Until this long after the last sleep, the night may not be over. */
const SURELY_AWAKE = 30 * MINUTE;

export type Nudge = "sitting" | "shortSleep";

/** A span between two hours of a local day. They may lie before 0 or after 24. */
function hoursOf(
  dayKey: string,
  timeZone: string,
  from: number,
  to: number,
): TimeSpan {
  const [year, month, day] = dayKey.split("-").map(Number);
  const at = (hour: number) =>
    new TZDate(year, month - 1, day, hour, timeZone).getTime();
  return { from: at(from), to: at(to) };
}

export const wholeDay = (dayKey: string, timeZone: string) =>
  hoursOf(dayKey, timeZone, 0, 24);
export const nightBefore = (dayKey: string, timeZone: string) =>
  hoursOf(dayKey, timeZone, -6, 18);

/** A phone on a desk counts no steps either, so sitting needs a pulse all through the hour, and a counter that works. */
async function hasSatForAnHour(health: Health, now: number) {
  const [earlyPulse, latePulse, stepsInHour, stepsInDay] = await Promise.all([
    health.heartRate({ from: now - HOUR, to: now - 45 * MINUTE }),
    health.heartRate({ from: now - 15 * MINUTE, to: now }),
    health.steps({ from: now - HOUR, to: now }),
    health.steps({ from: now - 24 * HOUR, to: now }),
  ]);
  return (
    Boolean(earlyPulse && latePulse && stepsInDay) &&
    (stepsInHour ?? 0) <= MOST_SITTING_STEPS
  );
}

/** The nudge that is due, if any. Short sleep is mentioned only in a day's first nudge. */
export async function dueNudge(
  health: Health,
  moment: Date,
  timeZone: string,
  lastNudgeAt: string | null,
): Promise<Nudge | null> {
  const now = moment.getTime();
  const today = dayKeyOf(moment, timeZone);
  const waking = hoursOf(today, timeZone, WAKING_HOURS.from, WAKING_HOURS.to);
  const last = lastNudgeAt ? Date.parse(lastNudgeAt) : -Infinity;
  if (now < waking.from || now >= waking.to || Math.abs(now - last) < NUDGE_GAP)
    return null;

  const night = nightBefore(today, timeZone);
  const sleep = await health.sleep({ from: night.from, to: now });
  const awakeFor = now - Math.max(...sleep.map(({ to }) => to));
  const slept = minutesAsleep(sleep, night);
  if (
    slept !== null &&
    slept < SHORT_SLEEP_MINUTES &&
    awakeFor >= SURELY_AWAKE &&
    last < waking.from
  )
    return "shortSleep";
  return awakeFor >= HOUR && (await hasSatForAnHour(health, now))
    ? "sitting"
    : null;
}
