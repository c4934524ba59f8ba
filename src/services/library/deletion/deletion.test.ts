import fc from "fast-check";

import { exportedBytes, restoreBytes } from "@/test-utils/diary-contents";
import { createFaultyDisk } from "@/test-utils/faulty-disk";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { wordsOnDisk } from "@/test-utils/words-on-disk";
import { recordFolder, recordsTable, segmentsTable } from "@/services/database";

async function withAudio(diary, lines) {
  const { record } = await storeRecord(diary, lines);
  await diary.audio.append(record.id, new Int16Array(16_000).fill(900));
  await diary.audio.seal(record.id);
  return diary.records.get(record.id);
}

test("acceptance check 11: a deleted record is gone from the list and from search, and its audio is removed", async () => {
  const diary = await openTestDiary();
  const gone = await withAudio(diary, ["The quokka signed."]);
  const kept = await withAudio(diary, ["The wombat stayed."]);
  expect((await diary.search.find({ words: "quokka" })).hits).toHaveLength(1);
  await diary.deletion.deleteRecord(gone.id);
  expect((await diary.records.list()).map(({ id }) => id)).toEqual([kept.id]);
  expect((await diary.search.find({ words: "quokka" })).hits).toEqual([]);
  expect(await diary.files.size(gone.audioPath)).toBeNull();
  expect(await diary.files.size(kept.audioPath)).toBeGreaterThan(32_000);
  await expect(diary.deletion.deleteRecord(gone.id)).rejects.toThrow(
    "no such record",
  );
});

test("after a delete, the record's words are in no file's bytes, however its rows were moved about", async () => {
  const WORDS = ["quokkazz", "wombatzz", "numbatzz", "dingozz"];
  const step = fc.record({
    who: fc.nat(WORDS.length - 1),
    length: fc.integer({ min: 1, max: 60 }),
    edits: fc.option(fc.nat()),
  });
  await fc.assert(
    fc.asyncProperty(
      fc.array(step, { minLength: 300, maxLength: 400 }),
      async (steps) => {
        const diary = await openTestDiary();
        const records = WORDS.map((title) =>
          diary.records.draft({ type: "voice", status: "ready", title }),
        );
        await diary.commit(
          records.map((record) => recordsTable.insert(record)),
        );
        const lines = [];
        for (const [index, { who, length, edits }] of steps.entries()) {
          const old = edits === null ? undefined : lines[edits % lines.length];
          if (old)
            await diary.commit([
              segmentsTable.update(old.id, {
                translatedText: `${old.text} `.repeat(length % 4),
              }),
            ]);
          lines.push(
            diary.segments.draft({
              recordId: records[who].id,
              text: `${WORDS[who]} `.repeat(length),
            }),
          );
          await diary.commit([segmentsTable.insert(lines.at(-1))]);
          if (index % 50 === 0) await diary.search.find({ words: "anything" });
        }
        for (const [index, { id }] of records.entries()) {
          await diary.deletion.deleteRecord(id);
          expect(wordsOnDisk(diary.folders.home, WORDS)).toEqual(
            WORDS.slice(index + 1),
          );
        }
      },
    ),
    { seed: 11, numRuns: 12, endOnFailure: true },
  );
});

test("a record can be deleted while a job is working on it, and the job leaves nothing", async () => {
  const diary = await openTestDiary();
  const { record } = await storeRecord(diary, ["First"]);
  let deleting;
  diary.queue.handle("transcribe", async () => {
    deleting = diary.deletion.deleteRecord(record.id);
    while (await diary.records.get(record.id));
    await diary.files.write(
      `${recordFolder(record.id)}/late`,
      new TextEncoder().encode("quokka"),
    );
    return {
      state: "done",
      writes: [
        segmentsTable.insert(
          diary.segments.draft({ recordId: record.id, text: "quokka" }),
        ),
      ],
    };
  });
  await diary.queue.add(record.id, ["transcribe"]);
  await diary.queue.run();
  await diary.queue.idle();
  await deleting;
  expect(wordsOnDisk(diary.folders.home, ["quokka"])).toEqual([]);
  expect(await diary.queue.jobsOf(record.id)).toEqual([]);
});

test("a delete that a kill cut short is finished at the next start", async () => {
  const first = await openTestDiary();
  const record = await withAudio(first, ["The quokka signed."]);
  await first.commit([recordsTable.update(record.id, { deleted: true })]);
  await first.close();
  const diary = await openTestDiary(first.folders);
  expect(await diary.start()).toEqual([]);
  await diary.queue.idle();
  expect(await diary.records.list()).toEqual([]);
  expect(await diary.files.size(record.audioPath)).toBeNull();
  expect(wordsOnDisk(diary.folders.home, ["quokka"])).toEqual([]);
});

test("delete works when the database has no room until the audio is gone", async () => {
  let isFull = async () => false;
  const diary = await openTestDiary({
    device: ({ database }) => ({
      database: {
        ...database,
        write: async (statements) =>
          (await isFull())
            ? Promise.reject(new Error("disk is full"))
            : database.write(statements),
      },
    }),
  });
  const record = await withAudio(diary, ["Hello"]);
  isFull = async () => (await diary.files.size(record.audioPath)) !== null;
  await diary.deletion.deleteRecord(record.id);
  expect(await recordsTable.select(diary.database)).toEqual([]);
});

test("a large diary is rewritten when the app is next left, not while it is in use", async () => {
  const listeners = [];
  const diary = await openTestDiary({
    device: ({ files, system }) => ({
      files: {
        ...files,
        size: async (file) =>
          file === "diary.sqlite" ? 1e9 : files.size(file),
      },
      system: {
        ...system,
        listen: (listener) => (listeners.push(listener), () => {}),
      },
    }),
  });
  await diary.start();
  const { record } = await storeRecord(diary, ["The quokka signed."]);
  await diary.deletion.deleteRecord(record.id);
  expect(diary.settings.get().scrubDue).toBe(true);
  const scrubbed = new Promise((resolve) =>
    diary.settings.follow("scrubDue", resolve),
  );
  for (const listener of listeners) listener("background");
  await scrubbed;
  expect(wordsOnDisk(diary.folders.home, ["quokka"])).toEqual([]);
});

test("on a disk with no free byte, a record with no files is deleted and the diary is exported elsewhere", async () => {
  const disk = createFaultyDisk();
  const diary = await openTestDiary({ device: disk.wrap });
  await diary.lifecycle.start();
  const { record } = await storeRecord(diary, ["The quokka signed."]);
  await storeRecord(diary, ["The wombat stayed."]);
  disk.room = 0;
  expect(
    await restoreBytes(await openTestDiary(), await exportedBytes(diary)),
  ).toMatchObject({ records: 2 });
  await diary.deletion.deleteRecord(record.id);
  expect(wordsOnDisk(diary.folders.home, ["quokka", "wombat"])).toEqual([
    "wombat",
  ]);
});

test("a record whose files cannot be removed keeps no other from being deleted", async () => {
  let stuck;
  const diary = await openTestDiary({
    device: ({ files }) => ({
      files: {
        ...files,
        remove: (file) =>
          file === stuck
            ? Promise.reject(new Error("Not permitted"))
            : files.remove(file),
      },
    }),
  });
  const first = await withAudio(diary, ["The wombat stayed."]);
  const second = await withAudio(diary, ["The quokka signed."]);
  stuck = recordFolder(first.id);
  await expect(diary.deletion.deleteRecord(first.id)).rejects.toThrow(
    "Not permitted",
  );
  await diary.deletion.deleteRecord(second.id);
  expect(wordsOnDisk(diary.folders.home, ["quokka"])).toEqual([]);
});

test("deleted audio stays deleted and its text stays, wherever a kill falls", async () => {
  for (let calls = 0, isDone = false; !isDone; calls++) {
    const disk = createFaultyDisk();
    const first = await openTestDiary({ device: disk.wrap });
    const { id, audioPath } = await withAudio(first, ["The wombat stayed."]);
    disk.callsToLive = calls;
    isDone = await Promise.race([
      first.deletion.deleteAudio(id).then(() => true),
      disk.death.promise,
    ]);
    disk.callsToLive = Infinity;

    const diary = await openTestDiary(first.folders);
    expect(await diary.lifecycle.start()).toEqual([]);
    const record = await diary.records.get(id);
    const hasAudio = !record.audioRemoved;
    expect([
      record.audioPath !== null,
      (await diary.files.size(audioPath)) !== null,
      (await diary.queue.jobsOf(id)).some(({ kind }) => kind === "compress"),
    ]).toEqual([hasAudio, hasAudio, hasAudio]);
    expect(hasAudio && isDone).toBeFalsy();
    expect([record.status, await diary.segments.count(id)]).toEqual([
      "ready",
      1,
    ]);
  }
});

test("the search index keeps nothing of a record that was most of the diary", async () => {
  const diary = await openTestDiary();
  for (const word of ["bilby", "dingo", "numbat", "quokka"]) {
    const { record } = await storeRecord(diary, [word]);
    await diary.search.find({ words: word });
    await diary.deletion.deleteRecord(record.id);
    expect(wordsOnDisk(diary.folders.home, [word])).toEqual([]);
  }
});
