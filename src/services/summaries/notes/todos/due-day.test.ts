import fc from "fast-check";

import { daysNamed, dueDayOf } from "./due-day";

const WEDNESDAY = "2027-01-06";

test.each([
  ["en", "Send it by Friday.", "2027-01-08"],
  ["en", "The roofer can come next Tuesday at eight.", "2027-01-12"],
  ["en", "Pay by Wednesday.", "2027-01-13"],
  ["en", "We collect the new sofa on the twenty third.", "2027-01-23"],
  ["en", "File it by Friday, March 5th.", "2027-03-05"],
  ["en", "Pay the rent by the 2nd.", "2027-02-02"],
  ["en", "Book a table tomorrow for Saturday.", "2027-01-07"],
  ["en", "Call back in two weeks.", "2027-01-20"],
  ["en", "Book a test for the first week of April.", null],
  ["en", "Fix what broke last Friday on the 3rd floor.", null],
  ["es", "Llamo pasado mañana por la mañana.", "2027-01-08"],
  ["es", "Tomar una pastilla por la mañana.", null],
  ["fr", "Il faut payer avant le 20 février.", "2027-02-20"],
  ["de", "Ich rufe morgen an.", "2027-01-07"],
  ["de", "Bitte bis Donnerstag nächster Woche.", "2027-01-14"],
  ["pt", "Envio até sexta.", "2027-01-08"],
  ["it", "Chiamo lunedì.", "2027-01-11"],
  ["zh", "下周五之前交报告。", "2027-01-15"],
  ["ja", "2月3日までに送ります。", "2027-02-03"],
  ["ko", "금요일까지 보낼게요.", "2027-01-08"],
])("in %s, “%s” is due on %s", (lang, text, day) =>
  expect(dueDayOf({ text, lang }, WEDNESDAY)).toBe(day),
);

test("a weekday is always within the seven days after it was said", () => {
  const days = fc.integer({ min: 19_000, max: 23_000 });
  fc.assert(
    fc.property(days, (count) => {
      const said = new Date(count * 86_400_000);
      const [due] = daysNamed(
        { text: "by Friday", lang: "en" },
        said.toISOString().slice(0, 10),
      );
      const ahead = (Date.parse(due) - +said) / 86_400_000;
      expect([new Date(due).getUTCDay(), ahead >= 1 && ahead <= 7]).toEqual([
        5,
        true,
      ]);
    }),
    { seed: 17 },
  );
});
