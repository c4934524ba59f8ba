import { takeNotes } from "@/test-utils/meetings";
import { installScriptedModel, openBeside } from "@/test-utils/scripted-model";
import { openTestDiary } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";

import { checkedAccount } from "./checked-account";

const said = (speaker, subject, count) =>
  Array.from({ length: count }, (_, at) => ({
    speaker: typeof speaker === "string" ? speaker : speaker[at % 2],
    text: `The ${subject} had ${at + 1000} visitors in all.`,
  }));
const MEETING = [
  ...said("Ana", "parcel depot", 80),
  ...said(["Ben", "Cleo"], "staff canteen", 80),
];

let lender;
beforeAll(
  async () => (lender = await openTestDiary(await testModels("minilm"))),
);

async function written(script, lines = MEETING) {
  const diary = await openBeside(lender);
  const model = installScriptedModel(diary, script);
  const { record, segments, notes } = await takeNotes(diary, lines);
  return {
    model,
    segments,
    notes,
    ...(await diary.notes.summaryOf(record.id)),
  };
}

test("the overview tells each topic in turn, opens with whoever presented it, and plays from it", async () => {
  const { model, overview, topics, segments } = await written(({ user }) =>
    user.includes("depot")
      ? "Text: Ana discussed the visitors of the parcel depot.\nSubject: Visitors, parcel depot"
      : "Text: The group discussed the staff canteen.\nSubject: Visitors, staff canteen",
  );
  expect(model.prompts.slice(0, 2).map(({ grammar }) => grammar)).toEqual([
    expect.stringContaining('"Text: " "Ana "'),
    expect.stringContaining('"Text: " "The group "'),
  ]);
  expect(
    overview.map(({ text, segmentId }) => [
      text,
      segments.find(({ id }) => id === segmentId).text.split(" ")[2],
    ]),
  ).toEqual([
    ["Ana discussed the visitors of the parcel depot.", "depot"],
    ["The group discussed the staff canteen.", "canteen"],
  ]);
  expect(topics.map(({ text }) => text)).toEqual([
    "Visitors, parcel depot",
    "Staff canteen",
  ]);
});

test("a task that names nobody is not handed to someone who is named for another", async () => {
  const text =
    "For the next meeting, Ben will do the budget, Cleo will do the seating plan, and the flyers.";
  const { notes } = await written(
    ({ user }) =>
      user.includes("this task")
        ? "Task: Ben | Do the budget.\nTask: Cleo | Do the seating plan.\nTask: Ben | Do the flyers."
        : "",
    [...MEETING, { speaker: "Ana", text }],
  );
  expect(
    notes
      .filter(({ kind }) => kind === "todo")
      .map(({ owner, text }) => [owner, text]),
  ).toEqual([
    ["Ben", "Do the budget."],
    ["Cleo", "Do the seating plan."],
    [null, "Do the flyers."],
  ]);
});

test("a writer that breaks down after the overview costs no note", async () => {
  const lines = [
    ...MEETING,
    { speaker: "Ana", text: "I'll send the figures to the council by Friday." },
  ];
  const textsOf = ({ notes }) => notes.map(({ text }) => text);
  const chosen = await takeNotes(await openBeside(lender), lines);
  const broken = await written(({ user }) => {
    if (!user.includes("what Ana")) throw new Error("Out of memory");
    return "Text: Ana discussed the parcel depot.\nSubject: Parcel depot";
  }, lines);
  expect(broken.overview).toHaveLength(1);
  expect(textsOf(chosen)).toContain(lines.at(-1).text);
  expect(textsOf(broken)).toEqual(textsOf(chosen));
});

const TOLD = "The group discussed the price of the chairs";
test.each([
  [`${TOLD}.`, `${TOLD}.`],
  [`${TOLD}, aiming at 90 euros.`, `${TOLD}.`],
  [`${TOLD}, and decided on oak.`, `${TOLD}.`],
  [`${TOLD}, and the breakfast.`, `${TOLD}.`],
  [`${TOLD}, stressing rapid overseas growth.`, `${TOLD}.`],
  ["The group discussed Mallory's chairs.", undefined],
])("of the account “%s”, this stays: %s", async (text, kept) => {
  const lines = [
    "The price of the chairs is forty euros.",
    "Maybe we could make the chairs of oak.",
  ].map((one) => ({ text: one, lang: "en" }));
  const account = await checkedAccount(
    lender.ai.embeddings,
    { text, lang: "en" },
    lines,
    [],
  );
  expect(account?.text).toBe(kept);
});
