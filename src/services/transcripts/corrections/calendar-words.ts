import { SPEECH_LANGUAGES } from "@/constants/speech-languages";
import { fold } from "@/services/text/content-words";

const NEAR_DAYS =
  "today tomorrow tonight yesterday hoy manana ayer aujourd'hui demain hier heute morgen ubermorgen gestern oggi domani ieri hoje amanha ontem сегодня завтра вчера 오늘 내일 모레 어제";

/** Days, weeks, months and years as Chinese, Japanese and Korean write them, inside running text. */
export const UNSPACED_DATE =
  /(?:星期|[周週]|[礼禮]拜)[一二三四五六日天]|.曜日?|.요일|[今明昨前后後本来來先上下去][个個]?[天日晚朝周週月年]|[上下]午|午[前後]|[\d〇零一二两兩三四五六七八九十]+[年月日号號点點時分]|[\d일이삼사오육칠팔구십]+[월시]|오늘|내일|모레|어제|오[전후]/g;

/** The names of the weekdays, the months and the days around today, folded. */
export function calendarWords(lang: string): Set<string> {
  const locale = SPEECH_LANGUAGES.includes(lang) ? lang : "en";
  // The first days of a year's months fall on every weekday. With the day, Slavic months take their usual case.
  const dates = Array.from({ length: 12 }, (_, month) => {
    const date = new Date(2023, month, 1, 12);
    return [
      date.toLocaleDateString(locale, { month: "long" }),
      date.toLocaleDateString(locale, {
        weekday: "long",
        month: "long",
        day: "numeric",
      }),
    ];
  });
  return new Set(fold([NEAR_DAYS, ...dates.flat()].join(" ")).split(/[ ,.-]+/));
}
