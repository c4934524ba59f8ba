import { SAMPLE_RATE } from "@/constants";

import { knownTimeZone } from "./time-zone/time-zone";

export const samplesToMs = (samples: number) =>
  Math.round((samples * 1000) / SAMPLE_RATE);
export const msToSamples = (ms: number) =>
  Math.round((ms * SAMPLE_RATE) / 1000);

/** "0:07", "12:34" or "1:02:03". */
export function formatDuration(ms: number): string {
  const total = Math.floor(ms / 1000);
  const hours = Math.floor(total / 3600);
  const minutes = Math.floor(total / 60) % 60;
  const pad = (value: number) => String(value).padStart(2, "0");
  return `${hours ? `${hours}:${pad(minutes)}` : minutes}:${pad(total % 60)}`;
}

const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** The date, as YYYY-MM-DD, that a calendar in `timeZone` shows at `instant`. */
export function dayKeyOf(instant: Date, timeZone: string): string {
  let format = dayFormats.get(timeZone);
  if (!format) {
    format = new Intl.DateTimeFormat("en-US", {
      timeZone: knownTimeZone(timeZone),
      year: "numeric",
      month: "2-digit",
      day: "2-digit",
    });
    dayFormats.set(timeZone, format);
  }
  const [month, day, year] = format.format(instant).split("/");
  return `${year}-${month}-${day}`;
}

export * from "./time-zone/time-zone";
