import { baseLanguage } from "@/utils";

import { fold } from "./content-words";
import type { Passage } from "./numbers";

const A_SUNDAY = Date.UTC(2023, 0, 1, 12);
const DAY_MS = 86_400_000;

const patterns = new Map<string, RegExp[]>();

function patternOf(lang: string, weekday: number): RegExp {
  const name = fold(
    new Date(A_SUNDAY + weekday * DAY_MS).toLocaleDateString(lang, {
      weekday: "long",
      timeZone: "UTC",
    }),
  );
  const day = weekday ? name.at(-1) : "[日天]";
  if (lang === "zh") return new RegExp(`(?:星期|[周週]|[礼禮]拜)${day}`, "g");
  if (lang === "ja") return new RegExp(name.slice(0, 2), "g");
  // Portuguese often leaves out "-feira".
  return new RegExp(`(?<![a-z])${name.split("-")[0]}`, "g");
}

/** Each day of the week that a text names, from 0 for Sunday, with its place in the folded text. */
export function weekdayMentions({ text, lang }: Passage) {
  const base = baseLanguage(lang).length === 2 ? baseLanguage(lang) : "en";
  if (!patterns.has(base))
    patterns.set(
      base,
      Array.from({ length: 7 }, (_, weekday) => patternOf(base, weekday)),
    );
  const plain = fold(text);
  return patterns
    .get(base)!
    .flatMap((pattern, weekday) =>
      [...plain.matchAll(pattern)].map(({ index }) => ({ weekday, index })),
    );
}

export const weekdaysIn = (passage: Passage) =>
  weekdayMentions(passage).map(({ weekday }) => weekday);
