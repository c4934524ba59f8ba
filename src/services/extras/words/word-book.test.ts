import { INTERFACE_LANGUAGE_CODES } from "@/constants";
import { installScriptedModel } from "@/test-utils/scripted-model";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import { wordsOnDisk } from "@/test-utils/words-on-disk";
import { segmentsTable } from "@/services/database";

import { saysTerm } from "./drill";
import { wordsToLearn } from "./picking";
import phrasebook from "./scenes/everyday-scenes.json";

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

test("studied words outlive their record, and a word that was heard elsewhere moves there", async () => {
  const diary = await openTestDiary();
  const first = await hear(diary, "El murciélago, la zanahoria y el mercado");
  const second = await hear(diary, "Vamos al mercado");
  const wordOf = async (asked) =>
    (await diary.words.list()).find(({ term }) => term === asked);
  await diary.words.review((await wordOf("zanahoria")).id, "good");
  await diary.deletion.deleteRecord(first.record.id);
  expect(terms(await diary.words.list())).toEqual(["mercado", "zanahoria"]);
  expect(await wordOf("zanahoria")).toMatchObject({
    reps: 1,
    recordId: null,
    sourceSegmentId: null,
  });
  expect((await wordOf("mercado")).sourceSegmentId).toBe(second.segments[0].id);
  await diary.deletion.deleteRecord(second.record.id);
  expect(wordsOnDisk(diary.folders.home, ["murci", "mercado"])).toEqual([]);
});

test("a missing meaning can be retried or typed, and meanings follow the native language", async () => {
  const diary = await openTestDiary();
  let known = {};
  installScriptedModel(diary, ({ user }) => known[/\S+$/.exec(user)[0]] ?? "");
  const { record } = await hear(diary, "La naranja y el mercado");
  const meanings = async () =>
    Object.fromEntries(
      (await diary.words.list()).map(({ term, meaning }) => [term, meaning]),
    );
  const [naranja, mercado] = (await diary.words.list()).sort((a, b) =>
    b.term.localeCompare(a.term),
  );
  await expect(diary.words.retryMeaning(naranja.id)).rejects.toThrow(
    "No meaning",
  );
  known = { naranja: "orange" };
  await diary.words.retryMeaning(naranja.id);
  await diary.words.typeMeaning(mercado.id, "the Saturday market");
  await diary.words.review(naranja.id, "good");
  await diary.deletion.deleteRecord(record.id);
  expect(await meanings()).toEqual({
    naranja: "orange",
    mercado: "the Saturday market",
  });

  await diary.settings.update({ nativeLang: "es" });
  expect([await diary.words.list(), await diary.words.due()]).toEqual([[], []]);
  known = { naranja: "Apfelsine", mercado: "Markt" };
  await diary.settings.update({ nativeLang: "de" });
  await diary.words.fillMeanings();
  expect(await meanings()).toEqual({
    naranja: "Apfelsine",
    mercado: "the Saturday market",
  });
});

test.each([
  ["Medicamento.", "el medicamento", "es", true],
  ["Addition", "l'addition", "fr", true],
  ["El", "el medicamento", "es", false],
  ["Llevar", "para llevar", "es", false],
])("saying %s for %s is right in %s: %s", (heard, term, lang, isRight) => {
  expect(saysTerm(heard, term, lang)).toBe(isRight);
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
      "at the tourist office",
    ])
      await expect(diary.words.learnScene(scene, "ja")).rejects.toThrow(
        "writing model",
      );
    expect(
      terms(await diary.words.learnScene("at the post office", "es")),
    ).toContain("el sello");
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
    const spanish = {
      ...Object.fromEntries(
        Object.entries(MEANINGS).map(([term, word]) => [word, term]),
      ),
      fins: "aletas",
      sea: "海",
      coral: "coral",
    };
    installScriptedModel(diary, ({ user, grammar }) =>
      grammar
        ? "fin, fins, sea, coral, reef, tank, bubble, diver"
        : (spanish[/\w+$/.exec(user)[0]] ?? "buceo"),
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
