import { calendarDay, DAY_MS, timeOfDay } from "../../wall-clock";

const MONTHS = "jan feb mar apr may jun jul aug sep oct nov dec".split(" ");
const MONTH = `(?:${MONTHS.join("|")})[a-z]*\\.?`;

/** The ways in which chat apps spell a date, as a pattern. */
export const DATE = `(?:${[
  String.raw`\d{1,4}[./-]\s?\d{1,2}[./-]\s?\d{1,4}(?:\.|\sг\.)?`,
  String.raw`\d{4}[年년]\s?\d{1,2}[月월]\s?\d{1,2}[日일]`,
  String.raw`${MONTH}\s\d{1,2},\s\d{4}`,
  String.raw`\d{1,2}\s${MONTH}\s\d{4}`,
].join("|")})`;

/** The words for parts of the day, each with the first hour that it can mean. */
const DAY_PARTS: [pattern: string, firstHour: number][] = [
  [
    String.raw`a\.?\s?m\.?|午前|上午|早上|清晨|凌晨|半夜|午夜|오전|새벽|vorm\.|vormittags|morgens|da\s(?:manhã|madrugada)|de\sla\s(?:mañana|madrugada)|in\sthe\smorning|du\smatin|meia-noite|ÖÖ|ص`,
    0,
  ],
  [String.raw`中午|mittags|meio-dia|del\smediodía|noon`, 11],
  [
    String.raw`p\.?\s?m\.?|午後|下午|傍晚|오후|저녁|nachm\.|nachmittags|da\starde|de\sla\starde|in\sthe\safternoon|ÖS|م`,
    12,
  ],
  [
    String.raw`晚上|밤|abends|nachts|da\snoite|de\sla\snoche|in\sthe\sevening|at\snight|du\ssoir`,
    18,
  ],
];
const DAY_PART = `(?:${DAY_PARTS.map(([pattern]) => pattern).join("|")})`;
const FIRST_HOURS = DAY_PARTS.map(
  ([pattern, hour]) => [new RegExp(`^(?:${pattern})$`, "i"), hour] as const,
);

export const TIME = String.raw`(?:${DAY_PART}\s?)?\d{1,2}(?:[:.：]|\s?h\s?)\d\d(?:[:.]\d\d)?(?:\s?${DAY_PART})?`;

/** Stamps in Arabic, Persian, Hindi and Bengali have their own digits. */
export const ANY_DIGIT = "[0-9٠-٩۰-۹०-९০-৯]";

export const withPlainDigits = (stamp: string) =>
  stamp.replace(/[٠-٩۰-۹०-९০-৯]/g, (digit) => {
    const code = digit.charCodeAt(0);
    return String((code > 0x900 ? code - 6 : code) % 16);
  });

const TIME_PARTS = /^(\D*)(\d+)\D+(\d\d)(?:[:.](\d\d))?(.*)$/;

/** Milliseconds since midnight, for text that matches `TIME`. Null when no clock shows that. */
export function readTime(text: string): number | null {
  const [, before, hour, minute, second = "0", after] = TIME_PARTS.exec(text)!;
  if (+hour > 24 || +minute > 59 || +second > 59) return null;
  const word = (before || after).trim();
  const first = word && FIRST_HOURS.find(([words]) => words.test(word))?.[1];
  const hours =
    typeof first === "number" && +hour <= 12
      ? first + ((+hour - first + 24) % 12)
      : +hour;
  return timeOfDay(hours % 24, +minute, +second);
}

const ORDERS = ["dmy", "mdy", "ymd"] as const;
type Order = (typeof ORDERS)[number];

const BUDDHIST_ERA = 543;
/** An earlier one belongs to another calendar. */
const EARLIEST_YEAR = 1900;

function readDate(text: string, order: Order, today: number): number | null {
  const numbers = text.match(/\d+/g)!;
  const month = MONTHS.indexOf(/[a-z]{3}/i.exec(text)?.[0].toLowerCase() ?? "");
  if (month >= 0) return calendarDay(+numbers[1], month + 1, +numbers[0]);
  if (numbers.length === 2) {
    // Messages that were copied, not exported, have no year: it is the latest that has passed.
    const [d, m] = order === "dmy" ? numbers : numbers.reverse();
    const year = new Date(today).getUTCFullYear();
    const day = calendarDay(year, +m, +d);
    return day !== null && day <= today ? day : calendarDay(year - 1, +m, +d);
  }
  const [y, m, d] = ["y", "m", "d"].map((part) => numbers[order.indexOf(part)]);
  if (y.length % 2 || d.length > 2) return null;
  const year = y.length === 2 ? 2000 + +y : +y > 2400 ? +y - BUDDHIST_ERA : +y;
  const isLikely =
    year >= EARLIEST_YEAR && year <= new Date(today).getUTCFullYear() + 1;
  return isLikely ? calendarDay(year, +m, +d) : null;
}

export function orderOfLocale(locale = "en"): Order {
  const shown = new Intl.DateTimeFormat(locale).format(new Date(2033, 10, 22));
  if (shown.indexOf("22") < shown.indexOf("11")) return "dmy";
  return shown.indexOf("33") < shown.indexOf("11") ? "ymd" : "mdy";
}

const count = <Item>(items: Item[], test: (item: Item, i: number) => boolean) =>
  items.filter(test).length;

/** A wrong order spreads a few days over months or years. */
const WIDEST_LIKELY_SPREAD = 5;

/**
 * Returns the reader of a chat's dates, given its distinct ones in order. Whether 01/02/24 starts with the day, the month
 * or the year is settled by all of them together, and by the phone's locale only where they leave it open.
 */
export function settleDates(
  dates: string[],
  now: Date,
  locale?: string,
): (date: string) => number | null {
  const today = now.getTime() + DAY_MS;
  let readings = ORDERS.map((order) => {
    const days = dates.map((date) => readDate(date, order, today));
    return { order, days, valid: days.filter((day) => day !== null) };
  });
  function keepLeast(
    cost: (reading: (typeof readings)[number]) => number,
    slack = 1,
  ) {
    const least = Math.min(...readings.map(cost));
    readings = readings.filter((reading) => cost(reading) <= least * slack);
  }

  keepLeast(({ valid }) => dates.length - valid.length);
  keepLeast(({ valid }) => count(valid, (day) => day > today));
  keepLeast(({ valid }) => count(valid, (day, i) => day < valid[i - 1]));
  // No country writes the month first with dots.
  keepLeast(({ order }) => +(order === "mdy" && /\./.test(dates[0] ?? "")));
  if (dates.length > 2)
    keepLeast(
      ({ valid }) => Math.abs((valid.at(-1) ?? 0) - (valid[0] ?? 0)),
      WIDEST_LIKELY_SPREAD,
    );
  const usual = orderOfLocale(locale);
  keepLeast(({ order }) => +(order !== usual));
  const [{ order, days }] = readings;
  const known = new Map(dates.map((date, i) => [date, days[i]]));
  return (date) => known.get(date) ?? readDate(date, order, today);
}
