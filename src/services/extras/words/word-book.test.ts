import { INTERFACE_LANGUAGE_CODES } from "@/constants";
import { installScriptedModel } from "@/test-utils/scripted-model";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import { wordsOnDisk } from "@/test-utils/words-on-disk";
import { segmentsTable } from "@/services/database";

import { wordsToLearn } from "./picking";
import phrasebook from "./scenes/phrasebook.json";

const DAY_MS = 86_400_000;
const terms = (words) => words.map(({ term }) => term).sort();

async function hear(diary, text, lang = "es") {
  const stored = await storeRecord(diary, [
    { text, lang },
    "An English sentence about gardens",
  ]);
  await diary.queue.add(stored.record.id, ["words"]);
  await diary.queue.run(["words"]);
  await diary.queue.idle();
  return stored;
}

test.each([
  [
    "es",
    "Ayer compramos naranjas para Carmen en el mercado.",
    "compramos naranjas mercado",
  ],
  [
    "fr",
    "Nous avons perdu l'adresse de la boulangerie.",
    "perdu adresse boulangerie",
  ],
  ["de", "Wir haben die Rechnung noch nicht bezahlt.", "Rechnung bezahlt"],
  ["ja", "田中さんは会議のあとでホテルに行きました。", "会議 ホテル"],
  ["zh", "我们明天在机场讨论预算。", "明天 机场 讨论 预算"],
  ["ko", "회의가 끝나고 공항에서 친구를 만났어요.", "회의 공항 친구"],
])(
  "%s: content words are picked, without names or function words",
  (lang, line, words) => {
    expect(wordsToLearn(line, lang).join(" ")).toBe(words);
  },
);

test("foreign words are collected once, with their source, and get meanings when a translator arrives", async () => {
  const diary = await openTestDiary();
  const { record, segments } = await hear(
    diary,
    "La naranja y las naranjas del mercado",
  );
  await hear(diary, "Los mercados");
  expect(terms(await diary.words.ofDay(record.dayKey))).toEqual([
    "mercado",
    "naranja",
  ]);
  const [word] = await diary.words.list();
  expect([word.meaning, (await diary.words.sourceOf(word)).segmentId]).toEqual([
    "",
    segments[0].id,
  ]);

  const busy = new Promise((done) => diary.queue.events.on("step", done));
  installScriptedModel(
    diary,
    ({ user }) => (/naranja\s*$/.test(user) ? "orange" : "market"),
    "translator",
  );
  await busy;
  await diary.queue.idle();
  expect(
    (await diary.words.list())
      .map(({ term, meaning }) => `${term} ${meaning}`)
      .sort(),
  ).toEqual(["mercado market", "naranja orange"]);
});

test("a word stays out once removed, and goes with its line's text or its record", async () => {
  const diary = await openTestDiary();
  const { record, segments } = await hear(
    diary,
    "El murciélago y la zanahoria del mercado",
  );
  await diary.words.dismiss(
    (await diary.words.list()).find(({ term }) => term === "mercado").id,
  );
  await hear(diary, "El mercado");
  await diary.commit([
    segmentsTable.update(segments[0].id, { text: "La zanahoria del mercado" }),
  ]);
  expect(terms(await diary.words.list())).toEqual(["zanahoria"]);
  await diary.deletion.deleteRecord(record.id);
  expect(wordsOnDisk(diary.folders.home, ["zanahori", "murci"])).toEqual([]);
});

test("reviews spread out, and a forgotten word comes back the same day", async () => {
  let now = Date.parse("2026-01-10T12:00:00Z");
  const diary = await openTestDiary({
    device: ({ system }) => ({
      system: { ...system, now: () => new Date(now) },
    }),
  });
  await hear(diary, "La naranja");
  const waits = [];
  for (const grade of ["good", "good", "good", "again"]) {
    const [due] = await diary.words.due();
    await diary.words.review(due.id, grade);
    expect(await diary.words.due()).toEqual([]);
    const [{ dueAt, reps }] = await diary.words.list();
    waits.push([Math.round((Date.parse(dueAt) - now) / DAY_MS), reps]);
    now = Date.parse(dueAt);
  }
  expect(waits).toEqual([
    [1, 1],
    [6, 2],
    [15, 3],
    [0, 0],
  ]);
});

test("the drill shows what was heard, and wants the whole word", async () => {
  const transcribe = jest.fn();
  const diary = await openTestDiary({ options: { ai: { transcribe } } });
  await hear(diary, "La canción");
  const [{ id }] = await diary.words.list();
  for (const [heard, isRight] of [
    ["¡Cancion!", true],
    ["Cancionero", false],
    ["", false],
  ]) {
    transcribe.mockResolvedValue({ text: heard, lang: "es" });
    expect(await diary.words.checkRepeat(id, new Int16Array(0))).toEqual({
      heard,
      isRight,
    });
  }
});

describe("5 words for a scene", () => {
  test("without a writer, an everyday scene is known in any language, and another is refused", async () => {
    const diary = await openTestDiary(await testModels("minilm"));
    const words = await diary.words.learnScene(
      "buying medicine at a drugstore",
      "ja",
    );
    expect(words).toHaveLength(5);
    expect(words).toContainEqual(
      expect.objectContaining({ term: "薬", meaning: "medicine", lang: "ja" }),
    );
    expect(terms(await diary.words.learnScene("薬局で", "ja"))).toEqual(
      terms(words),
    );
    expect(await diary.words.list()).toHaveLength(5);
    for (const scene of [
      "scuba diving",
      "repairing a bicycle",
      "playing football",
    ])
      await expect(diary.words.learnScene(scene, "ja")).rejects.toThrow(
        "writing model",
      );
    await expect(diary.words.learnScene(" ", "ja")).rejects.toThrow("Describe");
  });

  test("the writer's words are kept if they are in the language, differ and have a meaning", async () => {
    const MEANINGS = {
      aleta: "fin",
      arrecife: "reef",
      botella: "tank",
      burbuja: "bubble",
      buzo: "diver",
    };
    const diary = await openTestDiary();
    installScriptedModel(diary, ({ user, grammar }) =>
      grammar
        ? `aleta\naletas\n海\narrecife\nbotella\nburbuja\nbuzo\nola\n`
        : MEANINGS[/\w+(?=\s*$)/.exec(user)[0]],
    );
    const words = await diary.words.learnScene("scuba diving", "es");
    expect(
      Object.fromEntries(words.map(({ term, meaning }) => [term, meaning])),
    ).toEqual(MEANINGS);
  });

  test("the phrasebook has five words a scene in every language", () => {
    expect(phrasebook.languages).toEqual(INTERFACE_LANGUAGE_CODES);
    for (const { words } of phrasebook.scenes)
      expect(words.map((row) => row.split("|").length)).toEqual([
        10, 10, 10, 10, 10,
      ]);
  });
});
