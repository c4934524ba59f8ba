import fs from "node:fs";
import path from "node:path";

import { recordAs } from "@/services/library/sharing";
import { recordWrites } from "@/services/database";
import { takeNotes } from "@/test-utils/meetings";
import { openBeside } from "@/test-utils/scripted-model";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";

const on = (day) => ({
  createdAt: `2027-03-${day}T10:00:00Z`,
  timeZone: "UTC",
});
const talk = (...rows) =>
  rows.map((row) => ({
    speaker: row.split(": ")[0],
    text: row.split(": ")[1],
  }));

let lender;
let diary;
beforeAll(
  async () => (lender = await openTestDiary(await testModels("minilm"))),
);
beforeEach(async () => (diary = await openBeside(lender)));

test("a to-do has the owner and the day that were said, and the notes can be sent with them", async () => {
  const { record } = await takeNotes(
    diary,
    talk(
      "Ana: I'll order the tiles by Friday.",
      "Ana: Can you measure the hall tomorrow?",
      "Ben: Sure.",
      "Ben: Carmen should book the plumber.",
    ),
    { ...on("01"), title: "Hall" },
  );
  const speakers = await diary.speakers.of(record.id);
  await diary.speakers.thisIsMe(speakers[0].id);
  await diary.speakers.name(speakers[1].id, "Benito");
  const mine = (await diary.notes.todos()).filter(({ isMine }) => isMine);
  expect(mine.map(({ text }) => text)).toEqual([
    "I'll order the tiles by Friday.",
  ]);
  expect((await recordAs(diary, record.id, "notes")).replace(/\u202f/g, " "))
    .toBe(`Hall
Mar 1, 2027 · 10:00 AM · 0:20
Present: Ana, Benito

To-dos
☐ Ana: I'll order the tiles by Friday. (Due Mar 5, 2027)
☐ Benito: Can you measure the hall tomorrow? (Due Mar 2, 2027)
☐ Carmen should book the plumber.`);
});

test("a task that is told of another speaker is theirs, whatever the teller adds of themselves", async () => {
  const { notes } = await takeNotes(
    diary,
    talk(
      "Ben: The hall is ready.",
      "Cleo: The chairs came too.",
      "Ana: In the meantime Ben over here is going to work on the seating plan, which I'll presume is easy.",
    ),
  );
  expect(
    notes.filter(({ kind }) => kind === "todo").map(({ owner }) => owner),
  ).toEqual(["Ben"]);
});

test("a chat's to-do counts from the day on which it was sent", async () => {
  const { notes } = await takeNotes(
    diary,
    [
      { text: "Hello." },
      {
        text: "I'll return the drill tomorrow.",
        sentAt: "2027-04-20T09:00:00Z",
      },
    ],
    { ...on("01"), type: "chat" },
  );
  expect(notes).toMatchObject([{ dayKey: "2027-04-20", dueDay: "2027-04-21" }]);
  expect(
    JSON.stringify((await diary.recaps.generate("2027-04-20")).sectionsJson),
  ).toContain("drill");
  expect(
    JSON.stringify(await diary.recaps.generate("2027-03-01")),
  ).not.toContain("drill");
});

test("a later record's news of a to-do is offered, and changes nothing until it is accepted", async () => {
  await takeNotes(
    diary,
    [
      "I need to call the roofer.",
      "I have to return the ladder on Thursday.",
      "I need to call the bank.",
    ],
    on("01"),
  );
  await takeNotes(
    diary,
    [
      "I called the roofer this morning.",
      "Change of plan, I'll return the ladder on Saturday instead.",
    ],
    on("02"),
  );
  const first = async () =>
    (await diary.notes.todos()).filter(({ dayKey }) => dayKey === "2027-03-01");
  const todos = await first();
  const updates = await diary.notes.updates();
  const offers = todos
    .flatMap(({ id, text }) =>
      updates[id] ? [[text, updates[id].movedTo]] : [],
    )
    .sort();
  expect([todos.length, offers]).toEqual([
    3,
    [
      ["I have to return the ladder on Thursday.", "2027-03-06"],
      ["I need to call the roofer.", null],
    ],
  ]);

  for (const [id, update] of Object.entries(updates))
    await diary.notes.answerUpdate(id, update, true);
  await diary.notes.regenerate(todos[0].recordId);
  await diary.queue.idle();
  expect((await first()).map(({ dueDay }) => dueDay).sort()).toEqual([
    "2027-03-06",
    null,
  ]);
  expect(await diary.notes.updates()).toEqual({});
});

test("a tick stays while the words follow their line, and old words are never shown or kept", async () => {
  const { record, segments, notes } = await takeNotes(
    diary,
    ["I need to pay Zephyrine 15 dollars.", "I need to buy quinces."],
    on("01"),
  );
  await diary.notes.setDone(notes.find(({ at }) => at === 0).id, true);
  const own = await diary.notes.add(record.id, "todo", "Oil the xylophone");
  const release = diary.queue.hold();
  await diary.transcripts.editLine(
    segments[0].id,
    "I need to pay Marta 50 dollars.",
  );
  expect(await recordAs(diary, record.id, "markdown")).not.toMatch(
    /15 dollars|Zephyrine/,
  );
  release();
  await diary.queue.idle();
  expect(await diary.notes.todos(true)).toMatchObject([
    { text: "I need to pay Marta 50 dollars." },
  ]);

  await diary.notes.remove(own.id);
  const { home } = diary.folders;
  const bytes = fs
    .readdirSync(home)
    .filter((name) => name.includes("sqlite"))
    .map((name) => fs.readFileSync(path.join(home, name), "latin1"));
  expect(bytes.join()).not.toMatch(/zephy|xylop/i);
});

test("records from before summaries get theirs in the background, the newest first", async () => {
  const ids = [];
  for (const day of ["01", "03", "02"]) {
    const { record } = await storeRecord(
      diary,
      ["The boiler in the cellar broke down again."],
      on(day),
    );
    await diary.commit([
      recordWrites.setSummary(record.id, { summaryState: null }),
    ]);
    ids.push(record.id);
  }
  const worked = new Set();
  diary.queue.events.on("step", ({ recordId }) => worked.add(recordId));
  const { record: fresh } = await storeRecord(diary, [], { status: "queued" });
  await diary.queue.add(fresh.id, ["transcribe"]);
  await diary.queue.queueMissing();
  expect(await diary.queue.jobsOf(ids[1])).toEqual([]);

  await diary.deletion.deleteRecord(fresh.id);
  await diary.queue.queueMissing();
  await diary.queue.run(["notes"]);
  await diary.queue.idle();
  expect([...worked]).toEqual([ids[1], ids[2], ids[0]]);
  expect((await diary.records.list()).map(({ headline }) => headline)).toEqual(
    Array(3).fill("Boiler, cellar"),
  );
});
