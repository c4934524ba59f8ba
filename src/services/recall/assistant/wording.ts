import { oneOf, UNSPACED } from "@/services/text/characters";

const NEEDS_NO_SPACE = oneOf(`${UNSPACED}。！？，、`);

export const joinSentences = (sentences: string[]) =>
  sentences.reduce(
    (text, next) =>
      text + (!text || NEEDS_NO_SPACE.test(text.slice(-1)) ? "" : " ") + next,
    "",
  );

/** Such as "Monday, January 4, 2027". */
export const dayInWords = (dayKey: string, lang: string) =>
  new Date(`${dayKey}T12:00:00Z`).toLocaleDateString(lang, {
    weekday: "long",
    year: "numeric",
    month: "long",
    day: "numeric",
    timeZone: "UTC",
  });

export const weekdayOf = (dayKey: string, lang: string) =>
  new Date(`${dayKey}T12:00:00Z`).toLocaleDateString(lang, {
    weekday: "long",
    timeZone: "UTC",
  });
