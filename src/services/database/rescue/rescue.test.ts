import fs from "node:fs";
import path from "node:path";

import fc from "fast-check";

import {
  diaryContents,
  exportedBytes,
  restoreBytes,
} from "@/test-utils/diary-contents";
import { createFaultyDisk } from "@/test-utils/faulty-disk";
import { numbered } from "@/test-utils/scripted-microphone";
import {
  openTestDiary,
  storeRecord,
  temporaryFolder,
} from "@/test-utils/test-diary";

import { writeOrigin } from "../origin";
import { recordWrites } from "../records";

const { DatabaseSync } = process.getBuiltinModule("node:sqlite");
const PAGE = 4096;
const SAMPLES = 8000;

let original, zip, exported, spoken;

beforeAll(async () => {
  // The same ids give the same pages, so that a seed hits the same places each time.
  const ids = fc.sample(fc.noBias(fc.uuid()), { seed: 1, numRuns: 1000 });
  const diary = await openTestDiary({
    device: ({ system }) => ({
      system: {
        ...system,
        newId: () => ids.pop(),
        now: () => new Date("2026-06-01T12:00:00Z"),
        timeZone: () => "UTC",
      },
    }),
  });
  await diary.settings.update({ onboarded: true, nativeLang: "de" });
  spoken = [];
  for (let day = 1; day <= 6; day++) {
    const lines = Array.from({ length: 40 }, (_, at) => ({
      text: `Line ${at} of day ${day}, about the harbour and the ferry to the islands.`,
      speaker: at % 2 ? "A" : "B",
    }));
    const { record, speakers } = await storeRecord(diary, lines, {
      title: `Walk ${day}`,
      createdAt: `2026-05-0${day}T08:00:00Z`,
    });
    await writeOrigin(diary.files, record);
    await diary.audio.append(record.id, numbered(day, SAMPLES));
    await diary.audio.seal(record.id);
    await diary.notes.add(record.id, "todo", `Buy ticket ${day}`);
    await diary.speakers.name(speakers[0].id, "Ana");
    spoken.push(record.id);
  }
  await diary.files.write(
    "scratch/in",
    Buffer.from("Rent is due.\n\nKeys are at 4B."),
  );
  await diary.imports.addFile({ path: "scratch/in", name: "Lease.txt" });
  await diary.queue.run(["read"]);
  await diary.queue.idle();
  await diary.search.find({ words: "harbour" });
  zip = await exportedBytes(diary);
  exported = await diaryContents(diary);
  await diary.close();
  original = diary.folders.home;
});

/** A copy of the diary's folder, after `harm` has had its database file. */
function harmed(harm) {
  const home = temporaryFolder();
  fs.cpSync(original, home, { recursive: true });
  harm(path.join(home, "diary.sqlite"));
  return home;
}

const cut = (bytes) => (file) =>
  fs.truncateSync(file, fs.statSync(file).size - bytes);
const changed = (change) => (file) => {
  const bytes = fs.readFileSync(file);
  change(bytes);
  fs.writeFileSync(file, bytes);
};
const zeroPageWith = (text) =>
  changed((bytes) => {
    const page = Math.floor(bytes.indexOf(text) / PAGE) * PAGE;
    bytes.fill(0, page, page + PAGE);
  });
const behindTheApp = (sql) => (file) => {
  const database = new DatabaseSync(file, {
    enableForeignKeyConstraints: false,
  });
  database.exec(sql);
  database.close();
};

async function launch(home, device) {
  const diary = await openTestDiary({ home, device });
  expect(await diary.lifecycle.start()).toEqual([]);
  return diary;
}

/** A large diary is not checked when it is opened. */
const asIfLarge = ({ files }) => ({
  files: {
    ...files,
    size: async (file) => (file === "diary.sqlite" ? 5e6 : files.size(file)),
  },
});

async function expectAllAudio(diary) {
  const paths = (await diary.records.list()).map(({ audioPath }) => audioPath);
  for (const [at, id] of spoken.entries()) {
    expect(paths).toContain(`records/${id}/audio.wav`);
    const samples = await diary.audio.read(id, 0, SAMPLES);
    expect(
      Buffer.from(samples).equals(Buffer.from(numbered(at + 1, SAMPLES))),
    ).toBe(true);
  }
}

async function expectExportedRecords(diary) {
  const { records, hashes } = await diaryContents(diary);
  for (const wanted of exported.records)
    expect(
      records.find(({ record }) => record.id === wanted.record.id),
    ).toEqual(wanted);
  expect(hashes).toMatchObject(exported.hashes);
}

const linesIn = async (diary) =>
  (await diaryContents(diary)).records.flatMap(({ segments }) => segments)
    .length;

test("after the database is lost, each file has a record on its own day, and a restore makes them whole", async () => {
  const diary = await launch(harmed(fs.rmSync));
  expect(diary.settings.get().rescuedFrom).toBe("loss");
  await expectAllAudio(diary);
  expect(await diary.records.list()).toHaveLength(7);
  expect((await diary.records.get(spoken[2])).dayKey).toBe("2026-05-03");
  await diary.queue.run(["read"]);
  await diary.queue.idle();

  expect(await restoreBytes(diary, zip)).toMatchObject({
    mended: 7,
    alreadyHere: 0,
  });
  expect(await diaryContents(diary)).toEqual(exported);
  expect(diary.settings.get()).toMatchObject({
    rescuedFrom: null,
    nativeLang: "de",
  });
  expect(await restoreBytes(diary, zip)).toMatchObject({
    mended: 0,
    alreadyHere: 7,
  });
});

test("what the user wrote on a found record outlasts the restore", async () => {
  const diary = await launch(harmed(fs.rmSync));
  await diary.records.rename(spoken[0], "My new title");
  await diary.notes.add(spoken[0], "todo", "Written since");
  await restoreBytes(diary, zip);
  expect((await diary.records.get(spoken[0])).title).toBe("My new title");
  expect(
    (await diary.notes.ofRecord(spoken[0])).map(({ text }) => text),
  ).toEqual(["Buy ticket 1", "Written since"]);
  expect(await diary.segments.count(spoken[0])).toBe(40);
});

test.each([
  ["its last page cut off", cut(PAGE)],
  ["a cut in the middle of a page", cut(1000)],
  ["no header", changed((bytes) => bytes.fill(7, 0, 100))],
  ["an impossible version", changed((bytes) => (bytes[60] ^= 64))],
  [
    "a renamed column",
    changed((bytes) => (bytes[bytes.indexOf("titleIsDefault INTEGER")] ^= 1)),
  ],
  [
    "a broken description of a table",
    changed(
      (bytes) => (bytes[bytes.indexOf("CREATE TABLE segments") + 8] ^= 1),
    ),
  ],
])(
  "a database with %s is set aside as it was, and its text is saved",
  async (_, harm) => {
    const home = harmed(harm);
    const damaged = fs.readFileSync(path.join(home, "diary.sqlite"));
    const diary = await launch(home);
    const [{ name }] = await diary.files.list("damaged");
    expect(
      damaged.equals(await diary.files.read(`damaged/${name}/diary.sqlite`)),
    ).toBe(true);
    expect(diary.settings.get()).toMatchObject({
      rescuedFrom: "damage",
      onboarded: true,
    });
    expect(await linesIn(diary)).toBeGreaterThan(200);
    expect((await diary.search.find({ words: "harbour" })).hits).not.toEqual(
      [],
    );
    await restoreBytes(diary, zip);
    await expectExportedRecords(diary);
  },
);

test("a lost page costs only its own lines, and their record says so", async () => {
  const diary = await launch(harmed(zeroPageWith("Line 20 of day 3,")));
  const records = await diary.records.list();
  const partial = records.filter(({ rescued }) => rescued);
  expect(partial.map(({ id }) => id)).toContain(spoken[2]);
  expect(partial.length).toBeLessThanOrEqual(2);
  expect(partial[0].problem).toEqual({ code: "archive.partlyLost" });
  expect(await linesIn(diary)).toBeGreaterThan(242 - 25);

  // An edit made since then stays, and the lost lines come back around it.
  const [first] = await diary.segments.of(spoken[2]);
  await diary.transcripts.editLine(first.id, "Edited since.");
  await restoreBytes(diary, zip);
  const texts = (await diary.segments.of(spoken[2])).map(({ text }) => text);
  expect([texts.length, texts[0]]).toEqual([40, "Edited since."]);
  expect((await diary.records.get(spoken[2])).problem).toBeNull();
});

test("lines outlive the page that held their records", async () => {
  const diary = await launch(harmed(zeroPageWith("voiceWalk 1")));
  expect(await linesIn(diary)).toBe(242);
  await expectAllAudio(diary);
  await restoreBytes(diary, zip);
  await expectExportedRecords(diary);
});

test("damage in a large diary is repaired by the first call that meets it, be that a delete", async () => {
  const diary = await launch(
    harmed(zeroPageWith("Line 20 of day 3,")),
    asIfLarge,
  );
  expect(diary.rescue.hasRun()).toBe(false);
  await diary.deletion.deleteRecord(spoken[2]);
  expect(diary.rescue.hasRun()).toBe(true);
  await diary.deletion.deleteRecord(spoken[5]);
  expect(await diary.records.list()).toHaveLength(5);
  expect(await restoreBytes(diary, zip)).toMatchObject({ records: 2 });
  await expectExportedRecords(diary);
});

test.each([
  [
    "a record's type",
    "UPDATE records SET type = 'voicd' WHERE title = 'Walk 2'",
  ],
  [
    "a record's day",
    "UPDATE records SET dayKey = '2026-15-02' WHERE title = 'Walk 2'",
  ],
  [
    "a record's zone",
    "UPDATE records SET timeZone = 'UTB' WHERE title = 'Walk 2'",
  ],
  [
    "a line's JSON",
    "UPDATE segments SET anchor = '{\"page\"' WHERE text LIKE 'Line 1 of day 2,%'",
  ],
  [
    "a note's kind",
    "UPDATE notes SET kind = 'tndo' WHERE text = 'Buy ticket 2'",
  ],
])(
  "with a bad value in %s, the export names that record and restores whole",
  async (_, sql) => {
    const diary = await launch(harmed(behindTheApp(sql)), asIfLarge);
    const pieces = [];
    const { incomplete } = await diary.archive.exportTo({
      freeBytes: Infinity,
      write: async (bytes) => pieces.push(bytes),
    });
    expect(incomplete).toMatchObject([{ id: spoken[1], lacks: "text" }]);
    expect(await diary.archive.damagedBytes()).toBe(0);
    expect(
      await restoreBytes(await openTestDiary(), Buffer.concat(pieces)),
    ).toMatchObject({
      records: 7,
      segments: 242,
      damaged: [],
    });
  },
);

test.each([
  [
    "a line's link",
    "UPDATE segments SET recordId = 'x' || substr(recordId, 2) WHERE text LIKE 'Line 5 of day 2,%'",
  ],
  [
    "a record's id",
    "UPDATE records SET id = 'x' || substr(id, 2) WHERE title = 'Walk 2'",
  ],
])(
  "damage to %s loses no line, and a restore leaves no stray record",
  async (_, sql) => {
    const diary = await launch(harmed(behindTheApp(sql)));
    expect(await linesIn(diary)).toBe(242);
    await restoreBytes(diary, zip);
    await expectExportedRecords(diary);
    expect(await diary.records.list()).toHaveLength(7);
  },
);

test("a large diary's records are checked when it starts", async () => {
  const sql = "UPDATE records SET type = 'voicd' WHERE title = 'Walk 2'";
  const diary = await launch(harmed(behindTheApp(sql)), asIfLarge);
  expect(await diary.records.get(spoken[1])).toMatchObject({ type: "voice", rescued: "partial" });
});

test("a setting that cannot be read gives way to its default", async () => {
  const sql = "UPDATE settings SET value = '\"dd\"' WHERE name = 'nativeLang'";
  const diary = await launch(harmed(behindTheApp(sql)), asIfLarge);
  expect(diary.settings.get()).toMatchObject({
    nativeLang: "en",
    onboarded: true,
  });
});

test("a restore tells a flipped letter from an edit", async () => {
  const diary = await launch(
    harmed(changed((bytes) => (bytes[bytes.indexOf("Line 7 of day 1,")] ^= 1))),
  );
  await diary.commit([recordWrites.refile(spoken[1], { title: "Walk 3" })]);
  expect(await restoreBytes(diary, zip)).toMatchObject({ mended: 1 });
  expect((await diary.segments.of(spoken[0]))[7].text).toMatch(/^Line 7/);
  expect((await diary.records.get(spoken[1])).title).toBe("Walk 3");
});

test("a damaged database of version 1 is saved and migrated", async () => {
  const home = temporaryFolder();
  const { unzipSync } = require("fflate");
  const released = path.join(__dirname, "../released/0.1.0/diary.zip");
  for (const [name, bytes] of Object.entries(
    unzipSync(fs.readFileSync(released)),
  )) {
    fs.mkdirSync(path.join(home, path.dirname(name)), { recursive: true });
    fs.writeFileSync(path.join(home, name), bytes);
  }
  const file = path.join(home, "diary.sqlite");
  behindTheApp("PRAGMA wal_checkpoint(TRUNCATE)")(file);
  cut(PAGE)(file);
  const diary = await launch(home);
  expect(await diary.archive.damagedBytes()).toBeGreaterThan(0);
  expect((await diary.search.find({ words: "東京" })).hits).toHaveLength(1);
});

test("a kill at any point of a rescue loses nothing more", async () => {
  const whole = await linesIn(await launch(harmed(cut(PAGE))));
  for (let calls = 4; ; calls += 19) {
    const home = harmed(cut(PAGE));
    const disk = createFaultyDisk();
    disk.callsToLive = calls;
    let database;
    const opened = await Promise.race([
      disk.death.promise,
      openTestDiary({
        home,
        device: (real) => ((database = real.database), disk.wrap(real)),
      }),
    ]);
    if (opened) return void (disk.callsToLive = Infinity);
    await disk.kill();
    await database.close();
    const diary = await launch(home);
    expect([calls, await linesIn(diary)]).toEqual([calls, whole]);
    expect(await diary.files.list("damaged")).toHaveLength(1);
  }
});

test("after a cut or a flipped bit anywhere, the app opens, all audio is reachable, and a restore gives back the export's records", async () => {
  const bytes = fs.readFileSync(path.join(original, "diary.sqlite"));
  // Half the file is empty room, where a flip does nothing.
  const used = [...bytes.keys()].filter((at) => bytes[at] || at % PAGE < 12);
  const harms = fc.oneof(
    { weight: 1, arbitrary: fc.record({ cutAt: fc.nat(bytes.length - 1) }) },
    {
      weight: 3,
      arbitrary: fc.record({
        flipAt: fc.nat(used.length - 1).map((index) => used[index]),
        bit: fc.nat(7),
      }),
    },
  );
  await fc.assert(
    fc.asyncProperty(
      fc.noBias(harms),
      fc.boolean(),
      async ({ cutAt, flipAt, bit }, isLarge) => {
        const home = harmed(
          cutAt === undefined
            ? changed((file) => (file[flipAt] ^= 1 << bit))
            : cut(bytes.length - cutAt),
        );
        const diary = await launch(home, isLarge ? asIfLarge : undefined);
        await expectAllAudio(diary);
        expect((await restoreBytes(diary, zip)).damaged).toEqual([]);
        await expectExportedRecords(diary);
        await diary.close();
        fs.rmSync(home, { recursive: true });
      },
    ),
    { seed: 18, numRuns: 40, endOnFailure: true },
  );
});
