import { fold } from "@/services/text/content-words";
import { withDigits, type Passage } from "@/services/text/numbers";
import { weekdayMentions } from "@/services/text/weekdays";
import { baseLanguage } from "@/utils";

const DAY_MS = 86_400_000;
/** A date without a year that lies further ahead than this is more likely one that has just passed. */
const FURTHEST_DAYS = 330;

// These are matched in folded text: lower case, and without accents.
const DAYS_AHEAD: [RegExp, number][] = [
  [
    /day after tomorrow|pasado manana|apres-demain|ubermorgen|depois de amanha|dopodomani|[后後]天|明後日|あさって|모레/g,
    2,
  ],
  [
    /(?<!after |pasado |la |esta |apres-|uber|guten |heute |am |jeden |depois de |dopo)(?:tomorrow|manana|demain|morgen(?!s)|amanha|domani)|明[天早晚日朝]|あした|내일/g,
    1,
  ],
  [
    /\b(?:today|tonight|this (?:afternoon|evening)|end of (?:the )?day|hoy|esta (?:tarde|noche|noite)|aujourd.hui|ce soir|cet apres-midi|heute|hoje|oggi|stasera)\b|今[天晚日夜]|오늘/g,
    0,
  ],
];
const IN_SOME_DAYS =
  /\b(?:in|within|en|dentro de|dans|d.ici|em|daqui a|tra|fra|entro) (\d{1,2}) (?:(days?|dias|jours|tagen|giorni)|weeks?|semanas?|semaines?|wochen?|settiman[ae])\b|(\d{1,2}) ?(?:([天日일])|[周週]間?|주) ?(?:[后後]|以?[内內]|후|뒤)/g;
const NEXT_WEEK =
  /\bnext\b|semana que vie?ne?|proxima semana|semaine prochaine|nachste[nr]?\b|prossima settimana|settimana prossima|下[个個]?(?:[周週]|星期|[礼禮]拜)|来週|다음 ?주/;
const NOT_AHEAD =
  /(?:\b(?:last|every|since|cada|los|chaque|depuis|letzten|jeden|seit|ogni|scors[oa])|上[个個]?|每[个個]?|先週の?|毎週|지난 ?주?|매주) ?$/;
const DAY_OF_MONTH =
  /\bthe (\d{1,2})(?:st|nd|rd|th)(?= *$|[.,;!?]| (?:and|at|or|so|to|instead|because|if|does\S*|is|for)\b)|\b(?:el(?: dia)?|le|dia|il) (\d{1,2})(?= *$|[.,;!?](?!\d))|\b(?:am|zum) (\d{1,2})\.(?!\d)|(?<![月월\d] ?)(\d{1,2}) ?[号號日일](?![间間后後以线室]| ?[후뒤동])/g;
const MONTH_AND_DAY = /(\d{1,2}) ?[月월] ?(\d{1,2}) ?[号號日일]/g;

const monthPatterns = new Map<string, RegExp[]>();

/** "March 3rd", "the 3rd of March" and "3. März", for each month. */
function monthPatternsOf(lang: string): RegExp[] {
  if (!monthPatterns.has(lang))
    monthPatterns.set(
      lang,
      Array.from({ length: 12 }, (_, month) => {
        const name = fold(
          new Date(2000, month, 15).toLocaleDateString(lang, { month: "long" }),
        );
        return new RegExp(
          `\\b(\\d{1,2})(?:st|nd|rd|th|er|\\.)? (?:of |de )?${name}\\b|\\b${name} (?:the )?(\\d{1,2})(?:st|nd|rd|th)?\\b`,
          "g",
        );
      }),
    );
  return monthPatterns.get(lang)!;
}

const firstNumber = (match: RegExpExecArray) =>
  Number(match.slice(1).find((group) => /^\d/.test(group ?? "")));

/** The days to come that a text names, in the order in which it names them, counted from the day when it was said. */
export function daysNamed(passage: Passage, saidOn: string): string[] {
  const lang = baseLanguage(passage.lang);
  const text = withDigits(passage);
  const today = new Date(saidOn);
  const found: { index: number; days: number; isDate?: boolean }[] = [];

  function addDate(index: number, day: number, month?: number) {
    const step = month === undefined ? 1 : 12;
    for (const months of [0, step]) {
      const date = new Date(today);
      date.setUTCMonth((month ?? today.getUTCMonth()) + months, day);
      const days = (+date - +today) / DAY_MS;
      if (date.getUTCDate() === day && days >= 0 && days <= FURTHEST_DAYS)
        return found.push({ index, days, isDate: true });
    }
  }

  if (lang.length === 2)
    monthPatternsOf(lang).forEach((pattern, month) => {
      for (const match of text.matchAll(pattern))
        addDate(match.index, firstNumber(match), month);
    });
  for (const { index, 1: month, 2: day } of text.matchAll(MONTH_AND_DAY))
    addDate(index, Number(day), Number(month) - 1);
  const isNearDate = (index: number) =>
    found.some((other) => other.isDate && Math.abs(other.index - index) <= 14);
  for (const match of text.matchAll(DAY_OF_MONTH))
    if (!isNearDate(match.index)) addDate(match.index, firstNumber(match));

  for (const [pattern, days] of DAYS_AHEAD)
    for (const { index } of text.matchAll(pattern)) found.push({ index, days });
  for (const match of text.matchAll(IN_SOME_DAYS))
    found.push({
      index: match.index,
      days: firstNumber(match) * (match[2] || match[4] ? 1 : 7),
    });

  const sinceMonday = (weekday: number) => (weekday + 6) % 7;
  for (const { weekday, index } of weekdayMentions({ text, lang })) {
    if (isNearDate(index) || NOT_AHEAD.test(text.slice(0, index))) continue;
    const days = sinceMonday(weekday) - sinceMonday(today.getUTCDay());
    const beside = text.slice(Math.max(0, index - 16), index + 32);
    found.push({
      index,
      days: days <= 0 || NEXT_WEEK.test(beside) ? days + 7 : days,
    });
  }
  return found
    .sort((a, b) => a.index - b.index)
    .map(({ days }) =>
      new Date(+today + days * DAY_MS).toISOString().slice(0, 10),
    );
}

/** In "Book a table tomorrow for Saturday", the task is due on the earlier day. */
export const dueDayOf = (passage: Passage, saidOn: string): string | null =>
  daysNamed(passage, saidOn).sort()[0] ?? null;
