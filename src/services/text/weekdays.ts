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
  if (lang === "zh")
    return new RegExp(
      `(?:星期|[周週]|[礼禮]拜)${weekday ? name.at(-1) : "[日天]"}`,
    );
  if (lang === "ja") return new RegExp(name.slice(0, 2));
  // Portuguese often leaves out "-feira".
  return new RegExp(`(?:^|[^a-z])${name.split("-")[0]}`);
}

/** The days of the week that a text names, from 0 for Sunday. */
export function weekdaysIn({ text, lang }: Passage): number[] {
  const base = /^[a-z]{2}$/.test(baseLanguage(lang))
    ? baseLanguage(lang)
    : "en";
  if (!patterns.has(base))
    patterns.set(
      base,
      Array.from({ length: 7 }, (_, weekday) => patternOf(base, weekday)),
    );
  const plain = fold(text);
  return patterns
    .get(base)!
    .flatMap((pattern, weekday) => (pattern.test(plain) ? weekday : []));
}
