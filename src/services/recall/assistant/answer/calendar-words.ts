import { fold, type Passage } from "@/services/ai/writer";
import { weekdaysIn } from "@/services/text/weekdays";
import { baseLanguage } from "@/utils";

/** The first of January 2023 is a Sunday. */
const dayOf = (month: number, day = 1) => new Date(2023, month, day, 12);
const MONTHS = [...Array(12).keys()];

/** The months and weekdays that a line names, in another language. An answer in that language may name them too. */
export function calendarWordsOf(line: Passage, lang: string): string {
  const own = baseLanguage(line.lang).length === 2 ? line.lang : lang;
  const monthIn = (language: string, month: number) =>
    dayOf(month).toLocaleDateString(language, { month: "long" });
  const said = fold(line.text);
  return [
    ...MONTHS.filter((month) =>
      new RegExp(
        `(?<![a-z\\d十])(?:${fold(monthIn(own, month))}|${month + 1}月)(?![a-z])`,
      ).test(said),
    ).map((month) => monthIn(lang, month)),
    ...weekdaysIn(line).map((weekday) =>
      dayOf(0, 1 + weekday).toLocaleDateString(lang, { weekday: "long" }),
    ),
  ].join(" ");
}
