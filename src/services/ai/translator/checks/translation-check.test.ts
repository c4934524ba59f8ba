import { openTestDiary } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";

import { withClockDigits } from "./clock-times";
import { withoutRemarks } from "./remarks";
import { checkTranslation } from "./translation-check";

const passage = (tagged) => ({
  lang: tagged.slice(0, 2),
  text: tagged.slice(3),
});

let embeddings;
beforeAll(
  async () =>
    ({ embeddings } = (await openTestDiary(await testModels("minilm"))).ai),
);

test.each([
  ["es leche", "en milk", null],
  ["de lecker", "en tasty", null],
  ["en Nice to meet you.", "ja はじめまして。", null],
  ["es Buen provecho.", "en Enjoy your meal.", null],
  ["de Um halb drei.", "en At 2:30.", null],
  ["en At a quarter to one.", "fr À 12 h 45.", null],
  ["es Son doce con cincuenta.", "en That's 12.50.", null],
  ["es Necesito un traductor jurado.", "en I need a sworn translator.", null],
  ["de Um halb drei.", "en Three thirty.", "numbers"],
  [
    "en I have to call her tomorrow.",
    "ja 土曜日に電話する必要があります。",
    "names",
  ],
  ["en We meet on Friday.", "de Wir treffen uns am Wochenende.", "names"],
  ["en We meet on Friday.", "zh 我们周五见。", null],
  ["en This is the second time.", "pt Esta é a segunda vez.", null],
  [
    "en The train leaves at half past six.",
    "de Der Zug fährt um sechs Uhr und fünf Minuten.",
    "numbers",
  ],
  ["es acogedor", 'en It translates to "cozy".', "remark"],
  ["es Hasta mañana.", "en Here you are:", "remark"],
  [
    "es ¿Dónde está la parada del autobús?",
    "en I am a language model and have no body.",
    "meaning",
  ],
])("%s as %s has the fault %s", async (source, translation, fault) => {
  expect(
    await checkTranslation(embeddings, passage(translation), passage(source)),
  ).toBe(fault);
});

test.each([
  ["Thank you. (This is a polite phrase.)", "お疲れ様です。", "Thank you."],
  ['English: "See you."', "Hasta luego.", "See you."],
  [
    "Call Ana (the sister).",
    "Llama a Ana (la hermana).",
    "Call Ana (the sister).",
  ],
  ["He said: no.", "Dijo que no.", "He said: no."],
  ['"Yes" or "no"', "Sí o no", '"Yes" or "no"'],
])("the reply %s to %s is shown as %s", (reply, source, shown) => {
  expect(withoutRemarks(reply, source, "en")).toBe(shown);
});

test.each([
  ["de Um halb eins oder fünf vor halb acht.", "Um 12:30 oder 7:25."],
  [
    "de Das dauert halb so lang, deshalb drei.",
    "Das dauert halb so lang, deshalb drei.",
  ],
  ["es A las diez menos cuarto.", "A las 9:45."],
  ["en From a quarter to 10% of them.", "From a quarter to 10% of them."],
])("%s reads as %s", (said, read) => {
  expect(withClockDigits(passage(said))).toBe(read);
});

test("a clause of the line before is refused, unless it was said again", async () => {
  const earlier = [
    {
      ...passage("es La obra acaba en mayo, según dijo el alcalde del pueblo."),
      translation: passage(
        "en The work ends in May, according to the mayor of the town.",
      ),
    },
  ];
  const reply = passage(
    "en The old bridge will stay closed all winter, according to the mayor of the town.",
  );
  const faultWith = (source) =>
    checkTranslation(embeddings, reply, passage(source), earlier);
  expect(
    await faultWith("es El puente viejo seguirá cerrado todo el invierno."),
  ).toBe("repetition");
  expect(
    await faultWith(
      "es El puente viejo seguirá cerrado todo el invierno, según dijo el alcalde del pueblo.",
    ),
  ).toBeNull();
});
