import {
  announceModels,
  installScriptedModel,
} from "@/test-utils/scripted-model";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import { wordsOnDisk } from "@/test-utils/words-on-disk";
import { segmentsTable } from "@/services/database";

// A Thursday.
const NOW = new Date("2026-03-12T15:00:00Z");
const RENT = "The landlord is raising the rent to 1400 euros in June.";
const TRIP = "I booked the ferry to Corsica for the whole family.";
const JAPANESE = "新しい冷蔵庫は金曜日に届きます。";

async function openFilledDiary({ models = ["minilm"], options } = {}) {
  const diary = await openTestDiary({
    ...(await testModels(...models)),
    options,
    device: ({ system }) => ({
      system: { ...system, now: () => NOW, timeZone: () => "UTC" },
    }),
  });
  const store = (day, lines) =>
    storeRecord(diary, lines, { createdAt: `2026-${day}T10:00:00Z` });
  const rent = await store("02-02", [
    { speaker: "Anna Berg", text: RENT },
    { speaker: "Ben", text: "My own rent has not changed in years." },
  ]);
  await store("02-10", [
    { speaker: "Ben", text: "What is the code for the gate?" },
    { speaker: "Anna Berg", text: "It's 4471, and then the green button." },
  ]);
  await store("02-20", [{ text: JAPANESE, lang: "ja" }]);
  await store("03-03", [
    { speaker: "Ben", text: "We had pizza for lunch at the harbour." },
  ]);
  await store("03-10", [
    { speaker: "Ben", text: "We had soup for lunch at the office." },
  ]);
  await store("03-11", [{ speaker: "Anna Berg", text: TRIP }]);
  await diary.start();
  await diary.queue.idle();
  return Object.assign(diary, { rent });
}

/** Each quote's best line. */
const quoted = (turn) =>
  turn.quotes.map(
    ({ lines, segmentId }) =>
      lines.find((line) => line.segmentId === segmentId).text,
  );

describe("without a writer", () => {
  let diary;
  const ask = (question) => diary.assistant.ask(question, { afresh: true });
  beforeAll(async () => void (diary = await openFilledDiary()));

  test("the answer is the best passage, drawn from the diary", async () => {
    const turn = await ask("How much will the rent be raised?");
    expect(turn).toMatchObject({
      role: "assistant",
      basis: "quotes",
      viaCloud: false,
    });
    expect(turn.quotes[0]).toMatchObject({
      segmentId: diary.rent.segments[0].id,
      recordId: diary.rent.record.id,
      speaker: "Anna Berg",
      startMs: 0,
    });
    expect(turn.text.split("\n")[0]).toBe(
      `Anna Berg: ${RENT} Ben: My own rent has not changed in years.`,
    );
    expect(quoted(turn)).not.toContain(TRIP);
    expect(await diary.assistant.history(10)).toEqual([]);
  });

  test.each([
    ["When is the new fridge being delivered?", JAPANESE],
    ["家賃はいくら上がりますか？", RENT],
    ["¿Quién reservó el barco?", TRIP],
    ["冷蔵庫はいつ？", JAPANESE],
    ["What did Ben say about rent?", "My own rent has not changed in years."],
    ["what did anna say about rent", RENT],
    [
      "What was for lunch last Tuesday?",
      "We had soup for lunch at the office.",
    ],
    ["What was for lunch last week?", "We had pizza for lunch at the harbour."],
    ["What happened yesterday?", TRIP],
    ["어제 무슨 얘기를 했어?", TRIP],
  ])("%s", async (question, line) => {
    expect(quoted(await ask(question))[0]).toBe(line);
  });

  test("a reply is found through the question before it", async () => {
    expect((await ask("What is the gate code?")).text).toContain(
      "It's 4471, and then the green button.",
    );
  });

  test("a date ranks lines and does not exclude them", async () => {
    expect(
      quoted(
        await ask("What did the landlord do about the rent yesterday?"),
      )[0],
    ).toBe(RENT);
  });

  test.each([
    "What is the capital of Mongolia?",
    "What did Ben say about volcanoes?",
    "火星の天気は？",
    "???",
    '" OR * NEAR(',
  ])("with no evidence for %s it says so", async (question) => {
    expect(await ask(question)).toMatchObject({
      basis: "none",
      quotes: [],
      text: "I found nothing about that in your diary.",
    });
  });

  test("another person's words are not given as the answer", async () => {
    expect((await ask("Which ferry did Ben book?")).basis).not.toBe("quotes");
  });

  test("a follow-up takes its subject from the chat, and a new question does not", async () => {
    const next = async (question) =>
      quoted(await diary.assistant.ask(question));
    await next("What did Anna say about the rent?");
    expect((await next("And Ben?"))[0]).toBe(
      "My own rent has not changed in years.",
    );
    expect(await next("Who booked the ferry?")).toEqual([TRIP]);
    expect((await next("Where does it go?"))[0]).toBe(TRIP);
    expect(
      await next("When does she get the new refrigerator delivered?"),
    ).not.toContain(TRIP);
    await next("Who booked the ferry?");
    expect(await next("Is there a party?")).not.toContain(TRIP);
    await next("Who booked the ferry?");
    expect((await next("Was it pizza?"))[0]).toMatch(/pizza/);
    expect(await diary.assistant.history(100)).toHaveLength(18);
    await diary.assistant.clear();
    expect(await diary.assistant.history(100)).toEqual([]);
  });

  test("an empty or endless question is refused", async () => {
    await expect(ask("  ")).rejects.toThrow("Type a question.");
    await expect(ask("why ".repeat(300))).rejects.toThrow("1000");
  });
});

test("with no model at all, words still find the answer", async () => {
  const diary = await openFilledDiary({ models: [] });
  expect(quoted(await diary.assistant.ask("Who was booking a ferry?"))).toEqual(
    [TRIP],
  );
  expect((await diary.assistant.ask("Any volcanoes?")).basis).toBe("none");
});

test("records get their vectors when the meaning model arrives", async () => {
  const diary = await openTestDiary(await testModels("minilm"));
  const { installed } = diary.models;
  diary.models.installed = async () => null;
  await storeRecord(diary, [{ text: JAPANESE, lang: "ja" }]);
  await diary.start();
  await diary.queue.idle();
  const ask = () =>
    diary.assistant.ask("When will the refrigerator come?", { afresh: true });
  expect(quoted(await ask())).toEqual([]);

  diary.models.installed = installed;
  const indexed = new Promise((done) =>
    diary.queue.events.on("step", ({ kind }) => kind === "index" && done()),
  );
  announceModels(diary);
  await indexed;
  expect(quoted(await ask())).toEqual([JAPANESE]);
});

describe("with a writer", () => {
  const QUESTION = "What did Anna say about the rent?";
  const TRUE = "The landlord raises the rent to 1400 euros.";
  let diary, reply, model;
  beforeAll(async () => {
    diary = await openFilledDiary();
    model = installScriptedModel(diary, () => reply());
    await diary.queue.stop();
  });

  test("only sentences that pass the checks are ever shown", async () => {
    reply = () =>
      `The rent goes up to 1900 euros. ${TRUE} Carlos is raising the rent.`;
    const shown = [];
    const turn = await diary.assistant.ask(QUESTION, {
      afresh: true,
      onProgress: ({ text }) => shown.push(text),
    });
    expect(shown).toEqual(["", TRUE]);
    expect(turn).toMatchObject({ basis: "written", text: TRUE });
    expect(model.prompts.at(-1).user).toContain(RENT);
    expect(model.prompts.at(-1).user).not.toContain("Corsica");
  });

  test.each([
    ["finds no answer", () => "UNKNOWN", "closest"],
    ["says so in its own words", () => "The rent is not mentioned.", "closest"],
    ["invents", () => "[1] Anna adores her parrot.\n", "quotes"],
    [
      "is cut off",
      () => ({ text: "[1] The landlord is raising the rent", cutOff: true }),
      "quotes",
    ],
    ["fails", () => Promise.reject(new Error("Out of memory")), "quotes"],
  ])("when it %s, the quotes stand alone", async (_, script, basis) => {
    reply = script;
    const turn = await diary.assistant.ask(QUESTION, { afresh: true });
    expect([turn.basis, quoted(turn)[0]]).toEqual([basis, RENT]);
  });

  test("a reply that only turns the question round is no answer", async () => {
    reply = () => 'The landlord is called "Landlord".';
    const turn = await diary.assistant.ask("What is the landlord called?", {
      afresh: true,
    });
    expect(turn.basis).toBe("closest");
  });

  test.each([
    ["Die Miete steigt im Juni auf 1400 Euro.", "written"],
    [
      "Die Miete steigt im Juni auf 1900 Euro.",
      expect.not.stringMatching("written"),
    ],
  ])(
    "an answer in another language is checked too: %s",
    async (text, basis) => {
      reply = () => text;
      const turn = await diary.assistant.ask(
        "Wie hoch wird die Miete im Juni sein?",
        { afresh: true },
      );
      expect(turn.basis).toEqual(basis);
    },
  );

  test("an old entry's “last week” is not given as the answer", async () => {
    await storeRecord(diary, ["I joined the rowing club last week."], {
      createdAt: "2026-01-05T10:00:00Z",
    });
    reply = () => "You joined the rowing club last week.";
    const turn = await diary.assistant.ask("When did I join the rowing club?", {
      afresh: true,
    });
    expect([turn.basis, turn.quotes[0].dayKey]).toEqual([
      "quotes",
      "2026-01-05",
    ]);
  });

  test("a stopped answer keeps its quotes", async () => {
    const stopper = new AbortController();
    reply = () => (stopper.abort(), `[1] ${TRUE}\n`);
    const turn = await diary.assistant.ask(QUESTION, {
      afresh: true,
      signal: stopper.signal,
    });
    expect(turn).toMatchObject({
      basis: "quotes",
      remarks: ["You stopped this answer."],
    });
  });

  test("an answer loses its words when a quoted line is edited, and the exchange goes with its record", async () => {
    reply = () => `[1] ${TRUE}\n`;
    await diary.assistant.ask(QUESTION);
    await diary.commit([
      segmentsTable.update(diary.rent.segments[0].id, {
        text: "The rent is rising for the penthouse.",
      }),
    ]);
    expect(JSON.stringify(await diary.assistant.history(10))).not.toContain(
      "landlord",
    );

    reply = () => "[1] The penthouse rent is rising.\n";
    expect(
      (await diary.assistant.ask("What about the penthouse rent?")).basis,
    ).toBe("written");
    await diary.deletion.deleteRecord(diary.rent.record.id);
    expect(await diary.assistant.history(10)).toEqual([]);
    expect(wordsOnDisk(diary.folders.home, ["penthous", "landlord"])).toEqual(
      [],
    );
  });
});

test("a tiny real model's nonsense is not shown", async () => {
  const diary = await openFilledDiary({ models: ["minilm", "smollm2-writer"] });
  const write = jest.spyOn(diary.ai.writer, "write");
  const turn = await diary.assistant.ask("How much is the rent?");
  expect((await write.mock.results[0].value).promptTokens).toBeGreaterThan(0);
  expect(turn.remarks).toEqual([]);
  expect(turn.text).toMatch(/rent|1400 euros|closest/i);
});

describe("online extras", () => {
  const QUESTION = "How much is the landlord raising the rent?";
  let diary, complete;
  beforeAll(async () => {
    const lookupProvider = { lookUp: () => Promise.reject(new Error("Down")) };
    diary = await openFilledDiary({ options: { lookupProvider } });
    await diary.settings.update({ cloudAI: true, cloudProvider: "openai" });
    await diary.online.cloud.saveKey("openai", "sk-test-12345678");
    complete = jest.spyOn(diary.online.cloud, "complete");
  });

  test("cloud AI is asked only after confirmation, with the question and its quotes alone", async () => {
    complete.mockResolvedValue("[1] The rent rises to 1400 euros.");
    expect((await diary.assistant.ask("Who booked the ferry?")).viaCloud).toBe(
      false,
    );
    expect(complete).not.toHaveBeenCalled();

    diary.online.cloud.confirm();
    expect(await diary.assistant.ask(QUESTION)).toMatchObject({
      viaCloud: true,
      text: "The rent rises to 1400 euros.",
    });
    const sent = complete.mock.calls[0].join();
    expect(sent).toContain(RENT);
    expect(sent).not.toMatch(/ferry|4471/);
  });

  test.each([
    "[1][2] The rent rises to 1400 euros.",
    "The rent rises to 1400 euros. [1]",
    "- [1] The rent rises to **1400** euros [1, 2].",
    "The rent rises to 1400 euros【1†diary】.",
  ])("%s is shown without its citations", async (reply) => {
    complete.mockResolvedValue(reply);
    expect(await diary.assistant.ask(QUESTION)).toMatchObject({
      viaCloud: true,
      text: "The rent rises to 1400 euros.",
    });
  });

  test("a failure gives the provider's message and the local answer", async () => {
    complete.mockRejectedValue(new Error("OpenAI: Rate limit reached"));
    await diary.settings.update({ webLookups: true });
    const turn = await diary.assistant.ask(QUESTION);
    expect(turn).toMatchObject({ viaCloud: false, basis: "quotes" });
    expect(turn.remarks).toEqual([
      expect.stringContaining("Rate limit reached"),
      expect.stringContaining("skipped"),
    ]);
  });

  test("with no key the answer says why cloud AI was not asked, in the present language", async () => {
    await diary.settings.update({ webLookups: false });
    await diary.online.cloud.removeKey("openai");
    expect((await diary.assistant.ask(QUESTION)).remarks).toEqual([
      expect.stringContaining("has no key"),
    ]);
    await diary.settings.update({ uiLang: "de" });
    expect((await diary.assistant.history(1))[0].remarks).toEqual([
      expect.stringContaining("keinen Schlüssel"),
    ]);
    await diary.settings.update({ uiLang: "en" });
  });
});
