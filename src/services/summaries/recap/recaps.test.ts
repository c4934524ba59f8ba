import { DAY, storeDay } from "@/test-utils/everyday/day";
import { takeNotes } from "@/test-utils/meetings";
import { openBeside } from "@/test-utils/scripted-model";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";

const NOON = { createdAt: `${DAY}T12:00:00Z`, timeZone: "UTC" };
const textsOf = (lines) => lines?.map(({ text }) => text);

let lender;
beforeAll(
  async () => (lender = await openTestDiary(await testModels("minilm"))),
);

async function openDay() {
  const diary = await openBeside(lender);
  await diary.settings.update({ places: true });
  const day = await storeDay(diary);
  return { diary, day, recap: await diary.recaps.generate(DAY) };
}

test("a day's recap has people, places, said, work and life, each line linked to its source", async () => {
  const { diary, day, recap } = await openDay();
  const { people, places, said, work, life } = recap.sectionsJson;
  expect(Object.keys(recap.sectionsJson)).toEqual([
    "people",
    "places",
    "said",
    "work",
    "life",
  ]);
  expect(recap).toMatchObject({
    coveredRecords: 5,
    totalRecords: 5,
    outOfDate: false,
    weatherJson: null,
    healthJson: null,
  });
  expect([textsOf(people), textsOf(places)]).toEqual([
    ["Priya", "Sam"],
    ["Office", "Islington"],
  ]);
  expect(textsOf(work).join()).toMatch(/old payment library.*incident report/);
  expect(textsOf(life).join()).toMatch(
    /call Mum.*Portuguese books.*Thai place.*lighthouse/,
  );

  const sentences = [...said, ...work, ...life];
  expect(new Set(textsOf(sentences)).size).toBe(sentences.length);
  expect(new Set(sentences.map(({ recordId }) => recordId)).size).toBe(
    Object.keys(day).length,
  );
  for (const { text, recordId, segmentId } of sentences) {
    const source = (await diary.segments.of(recordId)).find(
      ({ id }) => id === segmentId,
    );
    expect(source.text).toContain(text.split(" — ")[0].slice(-15));
  }

  const embed = jest.spyOn(diary.ai.embeddings, "embed");
  expect((await diary.recaps.generate(DAY)).sectionsJson).toEqual(
    recap.sectionsJson,
  );
  expect(embed).not.toHaveBeenCalled();
});

test("it goes out of date when a record is added or a note changes, and counts unfinished records apart", async () => {
  const { diary, day } = await openDay();
  await diary.notes.remove(
    day.morning.notes.find(({ kind }) => kind === "todo").id,
  );
  expect((await diary.recaps.get(DAY)).outOfDate).toBe(true);
  expect(JSON.stringify(await diary.recaps.generate(DAY))).not.toContain("Mum");

  await storeRecord(diary, [], { ...NOON, status: "queued" });
  expect((await diary.recaps.get(DAY)).outOfDate).toBe(true);
  expect(await diary.recaps.generate(DAY)).toMatchObject({
    coveredRecords: 5,
    totalRecords: 6,
    outOfDate: false,
  });
});

test("nothing of a deleted record or Person stays in the recap", async () => {
  const { diary, day, recap } = await openDay();
  expect(JSON.stringify(recap)).toMatch(/Lisbon/);
  await diary.deletion.deleteRecord(day.lunch.record.id);
  await diary.people.remove(
    (await diary.people.list()).find(({ name }) => name === "Priya").id,
  );
  const rows = await Promise.all(
    ["recaps", "recap_lines", "recap_records", "notes", "summary_lines"].map(
      (table) => diary.database.query(`SELECT * FROM ${table}`),
    ),
  );
  const after = await diary.recaps.get(DAY);
  expect(JSON.stringify([rows, after])).not.toMatch(
    new RegExp(`Lisbon|Portuguese|Islington|Sam|Priya|${day.lunch.record.id}`),
  );
  expect(after).toMatchObject({ coveredRecords: 4, outOfDate: true });

  for (const { id } of await diary.records.list())
    await diary.deletion.deleteRecord(id);
  expect(await diary.recaps.get(DAY)).toBeNull();
});

test("an empty day has no sections, and a wrong date is refused", async () => {
  const diary = await openTestDiary();
  await takeNotes(diary, [], NOON);
  expect((await diary.recaps.generate(DAY)).sectionsJson).toEqual({});
  for (const day of ["2024-02-30", "today"])
    await expect(diary.recaps.generate(day)).rejects.toThrow("is not a date");
});
