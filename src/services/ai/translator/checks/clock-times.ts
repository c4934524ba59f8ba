import { baseLanguage } from "@/utils";
import type { Passage } from "@/services/ai/writer";

interface ClockWords {
  /** From one to twelve, each with its forms. */
  hours: string;
  /** Each phrase, with # for its hour, and the minutes that it adds to that hour. Longer phrases come first. */
  phrases: Record<string, number>;
}

/** Ways to tell the time that go wrong word for word: "halb drei" is 2:30. */
const CLOCKS: Record<string, ClockWords> = {
  en: {
    hours: "one two three four five six seven eight nine ten eleven twelve",
    phrases: {
      "half past #": 30,
      "(?:a )?quarter (?:past|after) #": 15,
      "(?:a )?quarter to #": -15,
    },
  },
  de: {
    hours: "eins zwei drei vier fünf sechs sieben acht neun zehn elf zwölf",
    phrases: {
      "fünf vor halb #": -35,
      "fünf nach halb #": -25,
      "halb #": -30,
      "viertel nach #": 15,
      "viertel vor #": -15,
    },
  },
  es: {
    hours: "una dos tres cuatro cinco seis siete ocho nueve diez once doce",
    phrases: { "# menos cuarto": -15 },
  },
  fr: {
    hours: "une deux trois quatre cinq six sept huit neuf dix onze douze",
    phrases: { "# heures? moins le quart": -15 },
  },
  it: {
    hours: "una due tre quattro cinque sei sette otto nove dieci undici dodici",
    phrases: { "# meno un quarto": -15 },
  },
  pt: {
    hours: "uma duas três quatro cinco seis sete oito nove dez onze doze",
    phrases: { "quinze para as? #": -15 },
  },
};

/** The text with those phrases as digits, which a model carries over and the checks can compare. */
export function withClockDigits({ text, lang }: Passage): string {
  const clock = CLOCKS[baseLanguage(lang)];
  if (!clock) return text;
  const hours = clock.hours.split(" ");
  const anyHour = `(${hours.join("|")}|1[0-2]|[1-9])`;
  return Object.entries(clock.phrases).reduce(
    (result, [phrase, minutes]) =>
      result.replace(
        new RegExp(
          `\\b${phrase.replace("#", anyHour)}(?![\\wÀ-ž%]|[.,:]\\d)`,
          "gi",
        ),
        (_, said: string) => {
          const hour = Number(said) || hours.indexOf(said.toLowerCase()) + 1;
          return minutes < 0
            ? `${hour - 1 || 12}:${60 + minutes}`
            : `${hour}:${minutes}`;
        },
      ),
    text,
  );
}
