import type { Chrono, ParsedResult } from "chrono-node";
import {
  endOfMonth,
  endOfWeek,
  endOfYear,
  lightFormat,
  parseISO,
  startOfMonth,
  startOfWeek,
  startOfYear,
  subWeeks,
  subYears,
} from "date-fns";

/** Day keys, both included. */
export interface DaySpan {
  from: string;
  to: string;
}

// The package's entry loads all sixteen of its languages, and Jest cannot resolve its others.
const READERS: Record<string, () => { casual: Chrono }[]> = {
  en: () => [
    require("../../../../../node_modules/chrono-node/dist/cjs/locales/en"),
  ],
  de: () => [
    require("../../../../../node_modules/chrono-node/dist/cjs/locales/de"),
  ],
  es: () => [
    require("../../../../../node_modules/chrono-node/dist/cjs/locales/es"),
  ],
  fr: () => [
    require("../../../../../node_modules/chrono-node/dist/cjs/locales/fr"),
  ],
  it: () => [
    require("../../../../../node_modules/chrono-node/dist/cjs/locales/it"),
  ],
  ja: () => [
    require("../../../../../node_modules/chrono-node/dist/cjs/locales/ja"),
  ],
  pt: () => [
    require("../../../../../node_modules/chrono-node/dist/cjs/locales/pt"),
  ],
  zh: () => [
    require("../../../../../node_modules/chrono-node/dist/cjs/locales/zh/hans"),
    require("../../../../../node_modules/chrono-node/dist/cjs/locales/zh/hant"),
  ],
};

export const readersFor = (lang: string) => (READERS[lang] ?? READERS.en)();

const WEEKDAYS =
  "Monday Tuesday Wednesday Thursday Friday Saturday Sunday".split(" ");
const MONTHS =
  "January February March April May June July August September October November December".split(
    " ",
  );

/** What chrono cannot read, such as all of Korean, in English that it can. */
const IN_ENGLISH: [RegExp, (...groups: string[]) => string][] = [
  [
    /(지난\s?주?\s?)?([월화수목금토일])요일/,
    (last, day) =>
      `${last ? "last " : ""}${WEEKDAYS["월화수목금토일".indexOf(day)]}`,
  ],
  [
    /(\d{1,2})월\s?(?:(\d{1,2})일)?/,
    (month, day = "") => `in ${MONTHS[+month - 1]} ${day}`,
  ],
  [/(?:hace|há) (\d+) d[ií]as/i, (days) => `${days} days ago`],
  [/(\d+)\s?(?:일 전|日前|天前)/, (days) => `${days} days ago`],
  [/그저께|그제|一昨日|おととい|anteayer|anteontem/i, () => "2 days ago"],
  [/어제/, () => "yesterday"],
  [
    /오늘|\b(?:my day|mein tag|mi día|meu dia|ma journée|mia giornata)/i,
    () => "today",
  ],
  [
    /지난\s?주|先週(?!の?[月火水木金土日]曜)|上个?個?(?:周|週|星期)(?![一二三四五六日天])|semana pas{1,2}ada|settimana scorsa|scorsa settimana/i,
    () => "last week",
  ],
  [
    /이번\s?주|今週(?!の?[月火水木金土日]曜)|[这這本][周週](?![一二三四五六日天])|esta semana|\b(?:my|meine|ma|mia) (?:week|woche|semaine|settimana)\b|\b(?:mi|minha) semana|[这這]一[周週]/i,
    () => "this week",
  ],
  [
    /지난\s?달|先月|上[个個]月|m[eê]s pas{1,2}ado|mese scorso/i,
    () => "last month",
  ],
];

/** chrono reads these as dates: short weekdays that are also words, "now", and spans such as "for 3 years". */
const NOT_A_DAY =
  /^(?:(?:on )?(?:sun|sat|wed|mon|so|do|mi|mar|dom|ter|sex|mer|sam|dim)\W*|now|ahora|maintenant|jetzt|agora|ora|adesso|(?:for|within) .*)$/i;
const WEEK = /week(?!end)|woche|semaine|settimana/i;
const MONTH = /month|monat|mois|mese/i;
const YEAR = /year|jahr|année|anno/i;
const WEEK_FROM_MONDAY = { weekStartsOn: 1 } as const;

function daysOf(
  { start, end, text }: ParsedResult,
  today: Date,
  isAhead: boolean,
) {
  if (NOT_A_DAY.test(text)) return null;
  let day = start.date();
  const isRelative = !/\d{4}/.test(text);
  // A diary is about the past, so "on Friday" and "in May" are the latest ones.
  if (
    !isAhead &&
    lightFormat(day, "yyyyMMdd") > lightFormat(today, "yyyyMMdd")
  ) {
    if (start.isCertain("weekday") && !start.isCertain("day"))
      day = subWeeks(day, 1);
    else if (!start.isCertain("year")) day = subYears(day, 1);
  }
  if (end) return [day, new Date(+day + (+end.date() - +start.date()))];
  if (start.isCertain("weekday")) return [day, day];
  if (isRelative && WEEK.test(text))
    return [
      startOfWeek(day, WEEK_FROM_MONDAY),
      endOfWeek(day, WEEK_FROM_MONDAY),
    ];
  if (isRelative && YEAR.test(text)) return [startOfYear(day), endOfYear(day)];
  if (MONTH.test(text) || (start.isCertain("month") && !start.isCertain("day")))
    return [startOfMonth(day), endOfMonth(day)];
  return start.isCertain("day") ? [day, day] : null;
}

/** The days that a question names, and its words for them. With `isAhead`, "on Friday" is the next one. */
export function readDays(
  question: string,
  lang: string,
  todayKey: string,
  { isAhead = false } = {},
): { days: DaySpan; words: string } | null {
  const today = parseISO(`${todayKey}T12:00`);
  const [english] = readersFor("en");
  const readings = [
    ...IN_ENGLISH.flatMap(([pattern, reword]) => {
      const [words, ...groups] = pattern.exec(question) ?? [];
      return words ? [{ reader: english, text: reword(...groups), words }] : [];
    }),
    ...readersFor(lang).map((reader) => ({
      reader,
      text: question,
      words: null,
    })),
  ];
  for (const { reader, text, words } of readings)
    // "The weekend before 4 May" is found by its date, which has more words.
    for (const result of reader.casual
      .parse(text, today, { forwardDate: isAhead })
      .sort((a, b) => b.text.length - a.text.length)) {
      const [from, to] =
        daysOf(result, today, isAhead)?.map((day) =>
          lightFormat(day, "yyyy-MM-dd"),
        ) ?? [];
      if (from) return { days: { from, to }, words: words ?? result.text };
    }
  return null;
}
