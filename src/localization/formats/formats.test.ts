import { lightFormat, subDays } from "date-fns";

import { INTERFACE_LANGUAGE_CODES } from "@/constants";
import { SPEECH_LANGUAGES } from "@/constants/speech-languages";

import { formatsFor } from "./formats";

const english = formatsFor("en");

test("days are named in the interface language", () => {
  const daysAgo = (count) =>
    lightFormat(subDays(new Date(), count), "yyyy-MM-dd");
  expect([english.day(daysAgo(0)), formatsFor("de").day(daysAgo(1))]).toEqual([
    "Today",
    "Gestern",
  ]);
  expect(formatsFor("ja").day("2020-02-29")).toBe("2020年2月29日(土)");
});

test("a time in a zone that the system does not know shows in the device's zone", () => {
  const instant = "2020-02-29T12:00:00Z";
  expect(english.dateTime(instant, "Europe/Nowhere")).toBe(
    english.dateTime(instant),
  );
});

test("sizes and lengths round without spilling over their unit", () => {
  expect(
    [0, 999_499, 999_500, 48_200_000, 2_640_000_000].map(english.size),
  ).toEqual(["0 KB", "999 KB", "1 MB", "48 MB", "2.6 GB"]);
  expect(formatsFor("fr").size(2_640_000_000)).toBe("2,6 Go");
  expect([200, 59_600, 3_590_000].map(english.span)).toEqual([
    "1 s",
    "1 min",
    "1 h 0 min",
  ]);
  expect([0.29, 0.999, 1].map(english.percent)).toEqual(["29%", "99%", "100%"]);
});

test.each(INTERFACE_LANGUAGE_CODES)(
  "%s names every language that can be transcribed",
  (language) => {
    const { language: nameOf } = formatsFor(language);
    expect(
      [...SPEECH_LANGUAGES, ...INTERFACE_LANGUAGE_CODES].filter(
        (code) => nameOf(code).toLowerCase() === code,
      ),
    ).toEqual([]);
  },
);
