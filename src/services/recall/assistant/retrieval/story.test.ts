import { installScriptedModel } from "@/test-utils/scripted-model";
import { testModels } from "@/test-utils/test-models/test-models";

import {
  everydayDiaries,
  openEveryday,
} from "../../../../../bench/search/everyday";

const open = async (name) =>
  openEveryday(
    everydayDiaries().find((diary) => diary.name === name),
    await testModels("minilm", "ranker"),
  );
const ask = (diary, question, options) =>
  diary.assistant.ask(question, { afresh: true, ...options });

describe("with the relevance model", () => {
  let hive, film;
  beforeAll(async () => {
    hive = await open("first-hive");
    film = await open("cortometraje");
  });

  test("an answer that shares no word with its question is found", async () => {
    const turn = await ask(
      hive,
      "How much did I pay for my protective clothing?",
    );
    expect(turn.quotes.map(({ text }) => text).join()).toContain(
      "The suit was eighty five pounds",
    );
  });

  test("a question on another matter still finds nothing", async () => {
    expect((await ask(hive, "Who tuned my accordion?")).basis).toBe("none");
  });

  test("a change of plan is marked as later, and a passage that only shares a name is not", async () => {
    const laterFor = async (question) =>
      (await ask(film, question)).quotes.flatMap(({ isLater, text }) =>
        isLater ? text : [],
      );
    expect(await laterFor("¿Quién hace de protagonista?")).toContainEqual(
      expect.stringContaining("El papel se lo queda Nerea"),
    );
    expect(await laterFor("¿Qué no puede comer Olalla?")).toEqual([]);
  });

  test("sure quotes are shown before the model reads, and stand if it breaks down", async () => {
    const events = [];
    const score = jest
      .spyOn(hive.device.ranker, "score")
      .mockImplementation(async () => {
        events.push("read");
        throw new Error("Out of memory");
      });
    const turn = await ask(hive, "Who can I borrow a honey extractor from?", {
      onProgress: () => events.push("quotes"),
    });
    score.mockRestore();
    expect(events.slice(0, 2)).toEqual(["quotes", "read"]);
    expect(turn).toMatchObject({
      basis: "quotes",
      text: expect.stringContaining("Philippa"),
    });
  });
});

describe("an entry that only may change the answer", () => {
  const QUESTION = "When's my driving test?";
  const OLD = "The seventeenth.";
  let diary, update;
  beforeAll(async () => {
    diary = await open("bus-driver");
    installScriptedModel(diary, ({ user }) =>
      user.includes("Old answer") ? update : OLD,
    );
  });

  test("is shown with the first one when the writer finds a change, and the old answer never is", async () => {
    update = "The twenty-third.";
    const shown = [];
    const turn = await diary.assistant.ask(QUESTION, {
      onProgress: ({ text }) => shown.push(text),
    });
    expect(turn.text).toMatch(/seventeenth[^]*\nLater: .*twenty third/);
    expect(shown.join("")).toBe("");
    expect((await diary.assistant.history(1))[0].text).toBe(turn.text);
  });

  test.each([OLD, "", "The fourth of June."])(
    "leaves the answer when the writer replies “%s”",
    async (reply) => {
      update = reply;
      expect(await ask(diary, QUESTION)).toMatchObject({
        basis: "written",
        text: OLD,
      });
    },
  );
});
