import { installScriptedModel } from "@/test-utils/scripted-model";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";

import { calendarWordsOf } from "./calendar-words";
import { datesIn } from "./dated";

const MEMOS = {
  "03-02": ["Omar will feed the hens in May."],
  "03-03": ["We drive to the Baltic in August, with Katrin."],
  "03-05": ["Omar is in Peru for all of May.", "Liv will feed the hens."],
  "03-10": ["I donated the old piano yesterday."],
};

let diary;
let reply;
let model;
beforeAll(async () => {
  diary = await openTestDiary(await testModels("minilm"));
  for (const [day, lines] of Object.entries(MEMOS)) {
    const { segments } = await storeRecord(
      diary,
      lines.map((text) => ({ text })),
      {
        createdAt: `2026-${day}T12:00:00Z`,
        timeZone: "UTC",
      },
    );
    await diary.ai.embeddings.ofSegments(segments);
  }
  model = installScriptedModel(diary, (prompt) => reply(prompt));
});

function ask(question, script) {
  reply = script;
  return diary.assistant.ask(question, { afresh: true });
}

test("an answer from an entry that no longer holds is asked for again, without that entry", async () => {
  const turn = await ask("Who feeds the hens in May?", ({ user }) =>
    user.includes("Omar will feed")
      ? "Omar feeds the hens in May."
      : "Liv will feed the hens.",
  );
  expect(turn).toMatchObject({
    basis: "written",
    text: "Liv will feed the hens.",
  });
});

test("when the second answer is outdated too, the later entry is shown", async () => {
  const turn = await ask(
    "Who feeds the hens in May?",
    () => "Omar feeds the hens in May.",
  );
  expect(turn.basis).toBe("quotes");
  expect(turn.text).toContain("Liv will feed the hens.");
});

test("a writer that takes the way out is asked once more without it", async () => {
  const text = "You donated the old piano.";
  const turn = await ask("What did I donate?", ({ grammar }) =>
    grammar ? text : "",
  );
  expect(turn).toMatchObject({ basis: "written", text });
});

test("an answer that fails the checks gives way to the passage that it meant", async () => {
  const turn = await ask(
    "Where do we go in August?",
    () => "You go to the Baltic, for some dollars.",
  );
  expect(turn).toMatchObject({ basis: "quotes", text: MEMOS["03-03"][0] });
});

test.each([
  "The piano's make is not explicitly mentioned in the entries.",
  "The piano is old, but the diary does not give its make.",
])("“%s” is no answer", async (text) => {
  const turn = await ask("What make was the old piano?", () => text);
  expect(turn.basis).toBe("closest");
});

test.each([
  ["How much did the old piano cost?", "You donated it."],
  ["What is the old piano called?", "It is called the donated piano."],
])("“%s” is not answered by “%s”", async (question, text) => {
  expect((await ask(question, () => text)).basis).toBe("closest");
});

test.each([
  ["Das alte Klavier.", "written"],
  ["Einen Kühlschrank.", "closest"],
])(
  "asked in German about an English entry, “%s” gives %s",
  async (text, basis) => {
    expect((await ask("Was habe ich gespendet?", () => text)).basis).toBe(
      basis,
    );
  },
);

test("asked when, the writer gets the date of a line's “yesterday”, and may give it", async () => {
  const text = "You donated the piano on March 9, 2026.";
  const turn = await ask("When did I donate the piano?", () => text);
  expect(model.prompts.at(-1).user).toContain("piano on March 9, 2026.");
  expect(turn).toMatchObject({ basis: "written", text });
});

test.each([
  ["I met her last week.", "en", ["in the week of March 2, 2026"]],
  ["We move next month.", "en", ["in April 2026"]],
  ["It was three days ago.", "en", ["on March 9, 2026"]],
  ["Gestern war ich beim Arzt.", "de", ["on March 11, 2026"]],
  ["We met a few years ago.", "en", []],
  ["We sailed the next day.", "en", []],
  ["The last bus leaves on Friday.", "en", []],
])("“%s”, said on 12 March, has its dates", (text, lang, dates) =>
  expect(
    datesIn({ text, lang }, "2026-03-12", "en").map(({ date }) => date),
  ).toEqual(dates),
);

test.each([
  ["Se jubila en diciembre.", "es", "December"],
  ["十二月的周一可以取。", "zh", "December Monday"],
  ["Der Mais ist reif.", "de", ""],
])(
  "an English answer about “%s” may name its month and weekday",
  (text, lang, words) =>
    expect(calendarWordsOf({ text, lang }, "en")).toBe(words),
);
