import { baseLanguage } from "@/utils";

import { fold } from "./content-words";

export interface Passage {
  text: string;
  lang: string;
}

interface Speller {
  toCardinal(value: number): string;
  toOrdinal(value: number): string;
}

const SPELLERS: Record<string, () => Speller> = {
  en: () => require("n2words/en-US"),
  es: () => require("n2words/es-ES"),
  fr: () => require("n2words/fr-FR"),
  de: () => require("n2words/de-DE"),
  pt: () => require("n2words/pt-PT"),
  it: () => require("n2words/it-IT"),
};

const table = (entries: string) =>
  new Map(
    entries.split(" ").map((entry) => {
      const [word, value] = entry.split("=");
      return [fold(word), Number(value)];
    }),
  );

const SCALES = table(
  "hundred=100 thousand=1e3 k=1e3 mil=1e3 mille=1e3 mila=1e3 hundert=100 tausend=1e3 m=1e6 million=1e6 millions=1e6 millón=1e6 millones=1e6 millionen=1e6 mio=1e6 milhão=1e6 milhões=1e6 milione=1e6 milioni=1e6 bn=1e9 billion=1e9 milliard=1e9 milliards=1e9 milliarde=1e9 milliarden=1e9 bilhão=1e9 bilhões=1e9 miliardo=1e9 miliardi=1e9 十=10 百=100 千=1e3 万=1e4 萬=1e4 亿=1e8 億=1e8 trillion=1e12 billones=1e12 billionen=1e12 trilhões=1e12 兆=1e12 조=1e12 십=10 백=100 천=1e3 만=1e4 억=1e8",
);
/** These can stand for a number, but are too often other words to count as one. */
const LOOSE = table(
  "both=2 twice=2 couple=2 dozen=12 noon=12 half=30 quarter=15 cuarto=15 quart=15 quarto=15 viertel=15 刻=15 decade=10 fortnight=2 media=30 demie=30 halb=30 meia=30 mezza=30 duas=2 dezesseis=16 dezessete=17 dezenove=19 quatorze=14 sei=6 neuf=9 acht=8 半=30 〇=0 零=0 一=1 二=2 两=2 兩=2 三=3 四=4 五=5 六=6 七=7 八=8 九=9 일=1 이=2 삼=3 사=4 오=5 육=6 칠=7 팔=8 구=9 한=1 두=2 둘=2 세=3 셋=3 네=4 넷=4 다섯=5 여섯=6 일곱=7 여덟=8 아홉=9 열=10 스무=20 스물=20 서른=30 마흔=40 쉰=50 반=30",
);
const TOKEN =
  /\d{1,3}(?:[.,' ]\d{3})+(?!\d)|\d+(?:[.,]\d+)?|[a-zß]+|다섯|여섯|일곱|여덟|아홉|스무|스물|서른|마흔|\S/g;
/** German and Italian write "three thousand two hundred" as one word. */
const JOINED_SCALE =
  /(?<!jahr)(?:hundert|tausend)|(?<=due|tre|tro|que|sei|tte|tto|ove|[cdt]i|nta|nto)mila/g;
const CLOCK = /\d ?(?:[ap]\.? ?m|h|uhr|heures?)\b|\d[:.h]\d\d|[時点點시]/i;
const LONGEST_SPELLING = 5;

const spellings = new Map<string, Record<"sure" | "loose", typeof LOOSE>>();

function spellingsOf(lang: string) {
  if (!spellings.has(lang)) {
    const sure = new Map<string, number>();
    const loose = new Map(LOOSE);
    const speller = SPELLERS[lang]?.();
    const key = (words: string) => fold(words).replace(/[^a-zß]/g, "");
    for (let value = 0; speller && value < 1000; value++) {
      const word = key(speller.toCardinal(value));
      (value < 3 || LOOSE.has(word) ? loose : sure).set(word, value);
      if (value < 1 || value > 31) continue;
      const ordinal = key(speller.toOrdinal(value));
      for (const ending of lang === "de" ? ["", "n", "r"] : [""])
        loose.set(ordinal + ending, value);
      if (value > 12) continue;
      const month = new Date(2000, value - 1, 15);
      loose.set(key(month.toLocaleDateString(lang, { month: "long" })), value);
    }
    spellings.set(lang, { sure, loose });
  }
  return spellings.get(lang)!;
}

/** "1,500" may be fifteen hundred or one and a half, and "9.30" a time. */
function readingsOf(digits: string): number[] {
  const parts = digits.split(/\D/);
  if (parts.length === 1) return [Number(digits)];
  const decimal = parts.length === 2 ? [Number(parts.join("."))] : [];
  return parts[1].length === 3
    ? [Number(parts.join("")), ...decimal]
    : [...decimal, ...parts.map(Number)];
}

interface Numeral {
  readings: number[];
  isScale: boolean;
  /** With the numeral before it, it makes an amount beyond doubt: "15 million", or 五十. */
  makesAmount?: boolean;
  /** It is a number beyond doubt. */
  sure: boolean;
}

/** The text's runs of numerals, such as "2 million" or 三百五十. */
function runsOf({ text, lang }: Passage): Numeral[][] {
  const { sure, loose } = spellingsOf(baseLanguage(lang));
  const tokens =
    fold(text)
      .replace(/-/g, " ")
      .replace(JOINED_SCALE, " $& ")
      .replace(/\b(hundred|thousand) and /g, "$1 ")
      .match(TOKEN) ?? [];
  const runs: Numeral[][] = [[]];
  for (let at = 0; at < tokens.length; at++) {
    const numeral: Numeral = { readings: [], isScale: false, sure: true };
    let word = "";
    let last = at;
    for (let end = at; end < at + LONGEST_SPELLING && tokens[end]; end++) {
      word += tokens[end];
      if (sure.has(word)) [numeral.readings, last] = [[sure.get(word)!], end];
    }
    const token = tokens[at];
    at = last;
    if (/^\d/.test(token)) numeral.readings = readingsOf(token);
    if (!numeral.readings.length) {
      const value = SCALES.get(token) ?? loose.get(token);
      if (value !== undefined) numeral.readings = [value];
      numeral.sure = false;
      numeral.isScale = SCALES.has(token);
      // "5 m" may be metres.
      numeral.makesAmount =
        numeral.isScale &&
        !/^[km]$/.test(token) &&
        (runs.at(-1)!.at(-1)?.sure ||
          /^[二两兩三四五六七八九]$/.test(tokens[at - 1] ?? ""));
    }
    if (numeral.readings.length) runs.at(-1)!.push(numeral);
    else if (runs.at(-1)!.length) runs.push([]);
  }
  return runs;
}

/** What a run adds up to, and what it spells when read as "twenty nineteen" or "twelve fifty". */
function totalsOf(run: Numeral[]): number[] {
  const terms: number[] = [];
  for (const { readings, isScale } of run) {
    const [value] = readings;
    let scaled = 0;
    while (isScale && terms.length && terms.at(-1)! < value)
      scaled += terms.pop()!;
    terms.push(isScale ? (scaled || 1) * value : value);
  }
  const sum = terms.reduce((total, term) => total + term, 0);
  return [sum, Number(terms.join("")), Number(terms.join("."))];
}

function valuesIn(run: Numeral[]): number[] {
  const scaleAt = run.findIndex(({ isScale }) => isScale);
  // "Two thousand six hundred" does not say 2,000.
  if (scaleAt >= 0 && run.length > 2 && run.some(({ sure }) => sure))
    return run
      .slice(0, scaleAt || 1)
      .flatMap(({ readings }, at) => [
        ...(at < scaleAt - 1 ? readings : []),
        ...totalsOf(run.slice(at)),
      ]);
  const [scale, last] = run.slice(-2).map(({ readings }) => readings[0]);
  // 一千七 is 1,700.
  const isClipped = run.at(-2)?.isScale && scale >= 100 && last < 10;
  return [
    ...(isClipped ? [totalsOf(run.slice(0, -1))[0] + (last * scale) / 10] : []),
    ...run.flatMap(({ readings }, at) => [
      ...readings,
      ...[2, 3, 4, 6, 8].flatMap((count) =>
        totalsOf(run.slice(at, at + count)),
      ),
    ]),
  ];
}

const valuesOf = (passage: Passage) => runsOf(passage).flatMap(valuesIn);

/** Whether `passage` has a number, in digits or in words, that none of `sources` gives in any form. */
export function hasForeignNumber(passage: Passage, sources: Passage[]) {
  const runs = runsOf(passage).filter((run) =>
    run.some(({ sure, makesAmount }) => sure || makesAmount),
  );
  if (!runs.length) return false;
  const known = sources.flatMap(valuesOf);
  const tellsTime = [passage, ...sources].some(({ text }) => CLOCK.test(text));
  // "A week" becomes "1週間", and 3 pm becomes 15:00.
  const isKnown = (value: number) =>
    value === 0 ||
    value === 1 ||
    known.some(
      (other) =>
        Math.abs(other - value) < 1e-6 ||
        (tellsTime && Math.abs(other - value) === 12 && other + value <= 36),
    );
  return runs.some((run) => {
    const scaleAt = run.findIndex(({ makesAmount }) => makesAmount);
    if (scaleAt >= 0)
      return !run.some(
        (_, end) =>
          end >= scaleAt && totalsOf(run.slice(0, end + 1)).some(isKnown),
      );
    return (
      !(run.length > 1 && totalsOf(run).some(isKnown)) &&
      run.some(({ sure, readings }) => sure && !readings.some(isKnown))
    );
  });
}

/** Also counts words such as "one" or "half", which are often no number. */
export const mayHaveNumber = (passage: Passage) => valuesOf(passage).length > 0;

export const hasNumber = (passage: Passage) => hasForeignNumber(passage, []);

const dayWords = new Map<
  string,
  { pattern: RegExp; digits: Map<string, string> }
>();

function dayWordsOf(lang: string, speller: Speller) {
  if (!dayWords.has(lang)) {
    const digits = new Map<string, string>();
    const key = (words: string) => fold(words).replace(/-/g, " ");
    for (let value = 1; value <= 31; value++) {
      digits.set(key(speller.toCardinal(value)), `${value}`);
      if (lang === "en")
        digits.set(key(speller.toOrdinal(value)), `${value}th`);
      if (lang === "de")
        digits.set(`${key(speller.toOrdinal(value))}n`, `${value}.`);
    }
    const words = [...digits.keys()].sort((a, b) => b.length - a.length);
    const pattern = new RegExp(
      `\\b(?:${words.join("|").replace(/ /g, "[ -]")})\\b`,
      "g",
    );
    dayWords.set(lang, { pattern, digits });
  }
  return dayWords.get(lang)!;
}

/** The folded text, with the numbers of a month's days in digits: "twenty third" becomes "23th". */
export function withDigits({ text, lang }: Passage): string {
  const base = baseLanguage(lang);
  const speller = SPELLERS[base]?.();
  if (!speller) return fold(text);
  const { pattern, digits } = dayWordsOf(base, speller);
  return fold(text).replace(pattern, (words) =>
    digits.get(words.replace(/-/g, " "))!,
  );
}
