import type { InterfaceLanguage } from "@/constants";
import { baseLanguage } from "@/utils";

import { i18n } from "../i18n/i18n";

import LANGUAGE_NAMES from "./language-names.json";

const DATE_SHAPES = {
  time: { hour: "numeric", minute: "2-digit" },
  date: { year: "numeric", month: "short", day: "numeric" },
  day: { weekday: "long", month: "long", day: "numeric" },
  dayWithYear: {
    weekday: "short",
    year: "numeric",
    month: "short",
    day: "numeric",
  },
  month: { year: "numeric", month: "long" },
  weekday: { weekday: "narrow" },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

const SIZE_UNITS = ["kilobytes", "megabytes", "gigabytes"] as const;
const DAY_MS = 86_400_000;

type Instant = string | number | Date;

/** The user's own variant of a language, such as en-GB, decides the clock and the order of a date. */
function localeOf(language: InterfaceLanguage) {
  const device = new Intl.DateTimeFormat().resolvedOptions().locale;
  return baseLanguage(device) === language ? device : language;
}

/** A restored record may name a zone that is newer than this phone's system. It then shows in the phone's own. */
function dateFormat(
  locale: string,
  shape: Intl.DateTimeFormatOptions,
  timeZone?: string,
) {
  try {
    return new Intl.DateTimeFormat(locale, { ...shape, timeZone });
  } catch {
    return new Intl.DateTimeFormat(locale, shape);
  }
}

function createFormats(language: InterfaceLanguage) {
  const t = i18n.getFixedT(language);
  const locale = localeOf(language);
  const names: Record<string, string | undefined> = LANGUAGE_NAMES[language];
  const decimal = new Intl.NumberFormat(locale, { maximumFractionDigits: 2 });
  const percent = new Intl.NumberFormat(locale, { style: "percent" });

  // Making a formatter costs milliseconds on a phone, and lists need one for each row.
  const formatters = new Map<string, Intl.DateTimeFormat>();
  function shaped(
    shape: keyof typeof DATE_SHAPES,
    instant: Instant,
    timeZone?: string,
  ) {
    const key = `${shape} ${timeZone}`;
    if (!formatters.has(key))
      formatters.set(key, dateFormat(locale, DATE_SHAPES[shape], timeZone));
    return formatters.get(key)!.format(new Date(instant));
  }
  const ofDayKey = (shape: keyof typeof DATE_SHAPES, dayKey: string) =>
    shaped(shape, `${dayKey}T12:00:00Z`, "UTC");

  return {
    /** Pass a record's `timeZone`, so that it keeps the time at which it was made. */
    time: (instant: Instant, timeZone?: string) =>
      shaped("time", instant, timeZone),
    date: (instant: Instant, timeZone?: string) =>
      shaped("date", instant, timeZone),
    dateTime: (instant: Instant, timeZone?: string) =>
      `${shaped("date", instant, timeZone)} · ${shaped("time", instant, timeZone)}`,
    /** "Today", "Yesterday" or "Monday, January 4" for a dayKey. Other years are named. */
    day(dayKey: string) {
      const now = new Date();
      const today = Date.UTC(now.getFullYear(), now.getMonth(), now.getDate());
      const daysAgo = (today - Date.parse(dayKey)) / DAY_MS;
      if (daysAgo === 0) return t("common.today");
      if (daysAgo === 1) return t("common.yesterday");
      return ofDayKey(
        dayKey.startsWith(`${now.getFullYear()}-`) ? "day" : "dayWithYear",
        dayKey,
      );
    },
    fullDay: (dayKey: string) => ofDayKey("dayWithYear", dayKey),
    month: (dayKey: string) => ofDayKey("month", dayKey),
    weekday: (dayKey: string) => ofDayKey("weekday", dayKey),
    number: (value: number) => decimal.format(value),
    /** From a fraction of 1. */
    percent: (fraction: number) =>
      percent.format(Math.floor(fraction * 100 + 1e-6) / 100),
    /** In decimal units, as phones count storage. */
    size(bytes: number) {
      const step = bytes >= 999.5e6 ? 2 : bytes >= 999.5e3 ? 1 : 0;
      const amount = bytes / 1000 ** (step + 1);
      const rounded =
        step > 0 && amount < 10
          ? Math.round(amount * 10) / 10
          : Math.round(amount);
      return t(`common.${SIZE_UNITS[step]}`, {
        amount: decimal.format(rounded),
      });
    },
    /** A rough length, such as "40 s", "12 min" or "1 h 5 min". */
    span(ms: number) {
      if (ms < 59_500)
        return t("common.seconds", {
          seconds: Math.max(1, Math.round(ms / 1000)),
        });
      const minutes = Math.round(ms / 60_000);
      return minutes < 60
        ? t("common.minutes", { minutes })
        : t("common.hours", {
            hours: Math.floor(minutes / 60),
            minutes: minutes % 60,
          });
    },
    /** Hermes has no Intl.DisplayNames, so the names are a table taken from Unicode CLDR. */
    language: (code: string) =>
      names[code] ?? names[baseLanguage(code)] ?? code,
  };
}

export type Formats = ReturnType<typeof createFormats>;

const made: Partial<Record<InterfaceLanguage, Formats>> = {};

export const formatsFor = (language: InterfaceLanguage) =>
  (made[language] ??= createFormats(language));
