import fc from "fast-check";
import { strFromU8, strToU8, unzipSync, zipSync } from "fflate";

import {
  diaryContents,
  exportedBytes,
  restoreBytes,
} from "@/test-utils/diary-contents";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import {
  markersTable,
  notesTable,
  recordFolder,
  speakersTable,
} from "@/services/database";

import { describeIncomplete, describeRestored } from "./outcome";
import { DIARY_PARTS, PEOPLE, RECORD_PARTS } from "./parts";

const open = (given = {}) =>
  openTestDiary({ options: { ai: { embed: async () => null } }, ...given });

const text = fc.oneof(
  fc.string({ unit: "grapheme", minLength: 1, maxLength: 30 }),
  fc.constantFrom("../../x", 'a/b\\c:"d"', "CON.", "=1+1", "会議 😀", "été"),
);
const records = fc.array(
  fc.record({
    title: fc.option(text, { nil: undefined }),
    problem: fc.option(fc.record({ text })),
    createdAt: fc
      .date({
        min: new Date("1990-01-01"),
        max: new Date("2040-01-01"),
        noInvalidDate: true,
      })
      .map((date) => date.toISOString()),
    timeZone: fc.constantFrom("Asia/Tokyo", "America/Los_Angeles", "UTC"),
    lines: fc.array(
      fc.record({
        text,
        speaker: fc.constantFrom("A", "B"),
        translatedText: fc.option(text),
      }),
      { maxLength: 6 },
    ),
    audio: fc.int16Array({ maxLength: 3000 }),
    voice: fc.float32Array({
      minLength: 4,
      maxLength: 4,
      noNaN: true,
      min: 2 ** -10,
      max: 1,
    }),
    name: fc.option(fc.constantFrom("Ana", "Ben")),
  }),
  { maxLength: 5 },
);

async function fill(diary, given) {
  for (const { lines, audio, voice, name, ...facts } of given) {
    const { record, segments, speakers } = await storeRecord(
      diary,
      lines,
      facts,
    );
    await diary.audio.append(record.id, audio);
    await diary.audio.seal(record.id);
    await diary.commit([
      markersTable.insert({
        id: `m${record.id}`,
        recordId: record.id,
        atMs: 0,
        createdAt: record.createdAt,
      }),
      ...speakers.map(({ id }) =>
        speakersTable.update(id, { voiceEmbedding: voice, voiceModel: "test" }),
      ),
      ...segments.map(({ id, text }, rank) =>
        notesTable.insert({
          id: `n${id}`,
          recordId: record.id,
          segmentId: id,
          kind: "todo",
          text,
          done: rank % 2 === 1,
          origin: "chosen",
          touched: true,
          rank,
          sourceWords: text,
        }),
      ),
    ]);
    if (name && speakers[0]) await diary.speakers.name(speakers[0].id, name);
    await diary.recaps.generate(record.dayKey);
    await diary.assistant.ask(`What about ${lines[0]?.text ?? "nothing"}?`);
  }
  await diary.transcripts.rememberCorrection({ heard: "Anna", meant: "Ana" });
  return diary;
}

const sample = async () =>
  fill(await open(), [
    {
      title: "Budget: Q3/Q4",
      createdAt: "2026-03-01T15:30:00Z",
      timeZone: "Asia/Tokyo",
      lines: [{ text: "We ship on Friday.", speaker: "A" }],
      audio: new Int16Array(4000).fill(7),
      voice: Float32Array.of(1, 0),
      name: "Ana",
    },
    {
      title: "Café",
      lines: ["Second record."],
      audio: new Int16Array(4000).fill(9),
    },
  ]);

test("export then restore gives the same diary, and restoring again changes nothing", () =>
  fc.assert(
    fc.asyncProperty(records, async (given) => {
      const source = await fill(await open(), given);
      const target = await open();
      const zip = await exportedBytes(source);
      expect(await restoreBytes(target, zip)).toMatchObject({
        records: given.length,
        alreadyHere: 0,
      });
      expect(await diaryContents(target)).toEqual(await diaryContents(source));
      expect(await restoreBytes(target, zip)).toMatchObject({
        records: 0,
        alreadyHere: given.length,
      });
      expect(await diaryContents(target)).toEqual(await diaryContents(source));
    }),
    { seed: 8, numRuns: 15, endOnFailure: true },
  ));

test("every table and column is exported, or is known to be rebuilt or to belong to this phone", async () => {
  const { database } = await open();
  const exported = [...RECORD_PARTS, PEOPLE, ...DIARY_PARTS].map(
    ({ table }) => table,
  );
  const tables = await database.query(
    "SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT LIKE 'sqlite%' AND name NOT LIKE 'search%'",
  );
  expect(
    tables
      .map(({ name }) => name)
      .filter((name) => !exported.some((table) => table.name === name))
      .sort(),
  ).toEqual([
    "heard_lines",
    "heard_voices",
    "jobs",
    "line_vectors",
    "record_seals",
    "records",
    "schema_copy",
    "settings",
    "syncStates",
  ]);
  for (const { name, columns } of exported) {
    const stored = await database.query(
      "SELECT name FROM pragma_table_info(?) WHERE name != 'seq'",
      [name],
    );
    expect([name, ...Object.keys(columns).sort()]).toEqual([
      name,
      ...stored.map((column) => column.name).sort(),
    ]);
  }
});

test("another zip reader finds audio, Markdown and JSON under the local day and title", async () => {
  const files = unzipSync(await exportedBytes(await sample()));
  const names = Object.keys(files).filter((name) =>
    name.startsWith("2026-03-02/0030 Budget Q3 Q4 "),
  );
  expect(names.map((name) => name.split("/").at(-1))).toEqual(
    expect.arrayContaining([
      "record.json",
      "transcript.md",
      expect.stringMatching(/\.wav$/),
    ]),
  );
  expect(
    strFromU8(files[names.find((name) => name.endsWith(".md"))]),
  ).toContain("We ship on Friday.");
});

test("restore merges: local edits stay, a deleted record returns searchable, and a namesake is one Person", async () => {
  const diary = await sample();
  const zip = await exportedBytes(diary);
  const [cafe, budget] = await diary.records.list();
  await diary.records.rename(cafe.id, "Edited here");
  await diary.deletion.deleteRecord(budget.id);
  await diary.people.remove((await diary.people.list())[0].id);
  const { speakers } = await storeRecord(diary, [{ text: "Hi", speaker: "B" }]);
  await diary.speakers.name(speakers[0].id, "ANA");

  expect(await restoreBytes(diary, zip)).toMatchObject({
    records: 1,
    alreadyHere: 1,
    people: 0,
  });
  expect((await diary.records.get(cafe.id)).title).toBe("Edited here");
  expect(await diary.people.list()).toMatchObject([
    { name: "ANA", recordCount: 2 },
  ]);
  expect((await diary.search.find({ words: "friday" })).hits[0].recordId).toBe(
    budget.id,
  );
});

test("a fresh diary takes the export's languages; one in use keeps its own and translates again", async () => {
  const source = await sample();
  await source.settings.update({ nativeLang: "ja", weather: true });
  await source.commit([{ sql: "DELETE FROM jobs" }]);
  const zip = await exportedBytes(source);
  const fresh = await open();
  const inUse = await open();
  await inUse.settings.update({ onboarded: true });
  for (const diary of [fresh, inUse]) await restoreBytes(diary, zip);
  const jobsOf = async (diary) =>
    (await diary.queue.jobsOf((await diary.records.list())[0].id))
      .map(({ kind }) => kind)
      .sort();
  expect([fresh.settings.get(), await jobsOf(fresh)]).toMatchObject([
    { nativeLang: "ja", weather: false },
    ["index"],
  ]);
  expect([inUse.settings.get().nativeLang, await jobsOf(inUse)]).toEqual([
    "en",
    ["index", "translate"],
  ]);
});

test("an export that a Mac unpacked and packed again restores like the original", async () => {
  const source = await sample();
  const target = await open();
  const entries = Object.entries(
    unzipSync(await exportedBytes(source)),
  ).flatMap(([name, bytes]) => [
    [`My diary/${name.normalize("NFD")}`, bytes],
    [`__MACOSX/My diary/._${name}`, strToU8("junk")],
  ]);
  await restoreBytes(
    target,
    zipSync(
      Object.fromEntries([
        ["My diary/.DS_Store", strToU8("junk")],
        ...entries.reverse(),
      ]),
    ),
  );
  expect(await diaryContents(target)).toEqual(await diaryContents(source));
});

test("too little space is found out before anything is written", async () => {
  const source = await sample();
  const write = jest.fn();
  await expect(
    source.archive.exportTo({ freeBytes: 1000, write }),
  ).rejects.toThrow("Not enough storage");
  expect(write).not.toHaveBeenCalled();
  const full = await open({
    device: ({ files }) => ({
      files: { ...files, freeBytes: async () => 1000 },
    }),
  });
  await expect(restoreBytes(full, await exportedBytes(source))).rejects.toThrow(
    "Not enough storage",
  );
  expect(await full.records.list()).toEqual([]);
});

test("a record deleted during an export does not spoil it", async () => {
  const diary = await sample();
  const [gone] = await diary.records.list();
  const pieces = [];
  let deleting;
  await diary.archive.exportTo({
    freeBytes: Infinity,
    write: async (bytes) =>
      void (
        pieces.push(bytes),
        (deleting ??= diary.deletion.deleteRecord(gone.id))
      ),
  });
  await deleting;
  expect(await diary.files.list(recordFolder(gone.id))).toEqual([]);
  expect(await restoreBytes(await open(), Buffer.concat(pieces))).toMatchObject(
    { records: 2, segments: 2 },
  );
});

test("an export is overdue a month after a record that none holds was added, and a cancelled one does not count", async () => {
  let daysLater = 0;
  let saves = false;
  const diary = await open({
    device: ({ system, shareSheet }) => ({
      system: {
        ...system,
        now: () => new Date(Date.now() + daysLater * 86_400_000),
      },
      shareSheet: { ...shareSheet, saveFile: async () => saves },
    }),
  });
  await storeRecord(diary, ["An old import"], {
    createdAt: "2001-01-01T00:00:00Z",
  });
  expect(await diary.archive.isOverdue()).toBe(false);
  daysLater = 31;
  expect([
    await diary.archive.save(() => {}),
    await diary.archive.isOverdue(),
  ]).toEqual([null, true]);
  saves = true;
  await diary.archive.save(() => {});
  daysLater = 100;
  expect(await diary.archive.isOverdue()).toBe(false);
  expect(await diary.files.list("scratch")).toEqual([]);
});

test("a missing audio file is named by the export, and an earlier export brings it back", async () => {
  const diary = await sample();
  const zip = await exportedBytes(diary);
  const [cafe] = await diary.records.list();
  await diary.files.remove(cafe.audioPath);
  const { incomplete } = await diary.archive.exportTo({
    freeBytes: Infinity,
    write: async () => {},
  });
  expect(describeIncomplete(incomplete)).toContain(
    `“Café” (${cafe.dayKey}): its audio is missing.`,
  );
  expect(describeRestored(await restoreBytes(diary, zip))).toBe(
    "Records repaired: 1",
  );
  expect(await diary.audio.length(cafe.id)).toBe(4000);
});

test("audio that the user deleted is not missed by an export, nor brought back by a restore", async () => {
  const diary = await sample();
  const withAudio = await exportedBytes(diary);
  const [cafe] = await diary.records.list();
  await diary.deletion.deleteAudio(cafe.id);
  const { incomplete } = await diary.archive.exportTo({
    freeBytes: Infinity,
    write: async () => {},
  });
  expect(incomplete).toEqual([]);
  expect(await restoreBytes(diary, withAudio)).toMatchObject({ mended: 0 });
  const other = await open();
  await restoreBytes(other, await exportedBytes(diary));
  for (const { records, files } of [diary, other]) {
    expect(await records.get(cafe.id)).toMatchObject({
      audioPath: null,
      audioRemoved: true,
    });
    expect(await files.size(cafe.audioPath)).toBeNull();
  }
});

test("the message names all that came back besides records", async () => {
  const diary = await sample();
  const zip = await exportedBytes(diary);
  await diary.people.remove((await diary.people.list())[0].id);
  await diary.assistant.clear();
  expect(describeRestored(await restoreBytes(diary, zip))).toBe(
    "People restored: 1\nQuestions restored to the assistant's chat: 2",
  );
  expect(describeRestored(await restoreBytes(diary, zip))).toMatch(
    /already here/,
  );
});

describe("a file that was imported again before the restore", () => {
  async function imported(note) {
    const diary = await open();
    await diary.files.write(
      "scratch/in",
      strToU8("The boiler is serviced in May."),
    );
    const { record } = await diary.imports.addFile({
      path: "scratch/in",
      name: "House.txt",
    });
    await diary.queue.run(["read"]);
    await diary.queue.idle();
    if (note) await diary.notes.add(record.id, "todo", note);
    return diary;
  }

  test.each([
    [null, null, 1],
    ["In the export", null, 1],
    [null, "Written here", 1],
    ["In the export", "Written here", 2],
  ])(
    "with the notes %j and %j is in %i records, and no note is lost",
    async (there, here, count) => {
      const diary = await imported(here);
      await restoreBytes(diary, await exportedBytes(await imported(there)));
      expect(await diary.records.list()).toHaveLength(count);
      expect(await diary.files.list("records")).toHaveLength(count);
      expect(
        (await diary.notes.todos()).map(({ text }) => text).sort(),
      ).toEqual([there, here].filter(Boolean));
    },
  );
});
