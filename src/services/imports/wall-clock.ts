import { tzOffset } from "@date-fns/tz";

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

/** A day's midnight as if in UTC, or null when the calendar has no such day. Months count from 1. */
export function calendarDay(year: number, month: number, day: number) {
  const date = new Date(Date.UTC(year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day
    ? date.getTime()
    : null;
}

export const timeOfDay = (hour: number, minute: number, second = 0) =>
  ((hour * 60 + minute) * 60 + second) * 1000;

/** Turns what a clock in `timeZone` showed, counted as if in UTC, into the instant. */
export function wallClock(timeZone: string): (shown: number) => Date {
  const offsetAt = (ms: number) => tzOffset(timeZone, new Date(ms)) * MINUTE_MS;
  // Asking for an offset is slow, and a long chat asks for many.
  const offsets = new Map<number, number>();
  function offsetOnDay(day: number) {
    if (!offsets.has(day)) offsets.set(day, offsetAt(day * DAY_MS));
    return offsets.get(day)!;
  }
  return (shown) => {
    const day = Math.floor(shown / DAY_MS);
    const before = offsetOnDay(day - 1);
    const isSteady = before === offsetOnDay(day + 2);
    return new Date(shown - (isSteady ? before : offsetAt(shown - before)));
  };
}
