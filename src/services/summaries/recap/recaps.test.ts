import { recapAsMessage } from "@/services/library/sharing";
import { DAY, storeDay } from "@/test-utils/everyday/day";
import { takeNotes } from "@/test-utils/meetings";
import { installScriptedModel, openBeside } from "@/test-utils/scripted-model";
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

test("without a writer, a recap has one block for each record, then its sections, each line linked to its source", async () => {
  const { diary, day, recap } = await openDay();
  const { people, mentioned, places, said, work, life } = recap.sectionsJson;
  expect(recap).toMatchObject({
    coveredRecords: 5,
    totalRecords: 5,
    outOfDate: false,
    overviewState: "chosen",
    weatherJson: null,
    healthJson: null,
  });
  expect(recap.overview.map(({ recordId }) => recordId)).toEqual(
    Object.values(day).map(({ record }) => record.id),
  );
  expect(textsOf(recap.overview).join()).toMatch(
    /canal.*checkout errors.*Lisbon.*Thai place.*lighthouse/s,
  );
  expect([textsOf(people), textsOf(places)]).toEqual([
    ["Priya", "Sam"],
    ["Office", "Islington"],
  ]);
  expect(textsOf(mentioned)).toContain("Mum");
  expect(textsOf(mentioned).join()).not.toMatch(/Priya|Sam|Lisbon|Thai/);
  expect(textsOf(work).join()).toMatch(/old payment library.*incident report/);
  expect(textsOf(life).join()).toMatch(
    /call Mum.*Portuguese books.*Thai place/,
  );

  const sentences = [...said, ...work, ...life];
  expect(new Set(textsOf(sentences)).size).toBe(sentences.length);
  for (const { text, recordId, segmentId } of sentences) {
    const source = (await diary.segments.of(recordId)).find(
      ({ id }) => id === segmentId,
    );
    expect(text).toContain(source.text.slice(-15));
  }

  const embed = jest.spyOn(diary.ai.embeddings, "embed");
  expect((await diary.recaps.generate(DAY)).sectionsJson).toEqual(
    recap.sectionsJson,
  );
  expect(embed).not.toHaveBeenCalled();
});

test("with a writer it opens with checked sentences in time order, from one prompt", async () => {
  const { diary, day } = await openDay();
  diary.queue.hold();
  const model = installScriptedModel(
    diary,
    () =>
      "Sam and Jo are moving to Lisbon in June. I ran along the canal before breakfast. I won 500 euros.",
  );
  const recap = await diary.recaps.generate(DAY);
  expect([model.prompts.length, recap.overviewState]).toEqual([1, "written"]);
  // Given a plan, a real writer tells it as done.
  expect(model.prompts[0].user).toMatch(/Lisbon/);
  expect(model.prompts[0].user).not.toMatch(/incident report|call Mum/);
  expect(
    recap.overview.map(({ text, segmentIds }) => [text, segmentIds[0]]),
  ).toEqual([
    ["I ran along the canal before breakfast.", day.morning.segments[1].id],
    ["Sam and Jo are moving to Lisbon in June.", day.lunch.segments[0].id],
  ]);
  expect(recapAsMessage(recap, [])).toMatch(
    /^Tue, Mar 5, 2024\n\nI ran along.*\n\nPeople met\nPriya, Sam\n/,
  );

  await diary.deletion.deleteRecord(day.lunch.record.id);
  expect(
    JSON.stringify(await diary.database.query("SELECT * FROM recap_lines")),
  ).not.toContain("Lisbon");
});

test("it shows the user's own to-dos, their ticks and their named places, and labels a rough translation", async () => {
  const diary = await openBeside(lender);
  const translated = {
    translatedText: "I need to return the books tomorrow.",
    translatedLang: "en",
    translationState: "rough",
  };
  const { record, notes } = await takeNotes(
    diary,
    [
      {
        text: "Tengo que devolver los libros mañana.",
        lang: "es",
        ...translated,
      },
    ],
    NOON,
  );
  await diary.notes.add(record.id, "todo", "Renew the card");
  await diary.places.rename(record.id, "Library");
  await diary.recaps.generate(DAY);
  await diary.notes.setDone(notes[0].id, true);
  const { sectionsJson, outOfDate } = await diary.recaps.get(DAY);
  expect(outOfDate).toBe(false);
  expect(sectionsJson).toMatchObject({
    places: [{ text: "Library" }],
    life: [
      { done: true, isRough: true },
      { text: "Renew the card", done: false },
    ],
  });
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
