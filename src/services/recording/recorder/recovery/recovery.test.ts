import fs from "node:fs";
import path from "node:path";

import fc from "fast-check";

import { chunkFile } from "@/services/recording/audio";
import { recordsTable } from "@/services/database";
import { createFaultyDisk } from "@/test-utils/faulty-disk";
import {
  faultRun,
  recordAndDie,
  relaunch,
} from "@/test-utils/kill-run/kill-run";
import { openRecorder } from "@/test-utils/kill-run/open-recorder";
import { numbered } from "@/test-utils/scripted-microphone";
import { openTestDiary, temporaryFolder } from "@/test-utils/test-diary";
import { bytesOf } from "@/utils";

const RATE = 16_000;

async function launch(home) {
  const diary = await openTestDiary({ home });
  expect(await diary.lifecycle.start()).toEqual([]);
  return diary;
}

describe("a killed process", () => {
  it.each([0.3, 9.9, 10.1, 45])(
    "at %s s leaves one playable queued record, missing at most 1 s (acceptance check 5)",
    async (seconds) => {
      const home = temporaryFolder();
      const life = await recordAndDie({ home, seconds, diesAtEnd: true });
      expect(life.wasKilled).toBe(true);
      const [lostMs] = await relaunch(home, [life]);
      expect(lostMs).toBeLessThanOrEqual(1000);
      expect(await (await launch(home)).records.list()).toMatchObject([
        { id: life.recordId, status: "queued" },
      ]);
    },
  );

  it.each([1, 2, 3])("in step %s of joining loses nothing", async (step) => {
    const home = temporaryFolder();
    const life = await recordAndDie({
      home,
      seconds: 130,
      diesInJoinStep: step,
    });
    expect(life).toMatchObject({ wasKilled: true, stage: "joining" });
    expect(await relaunch(home, [life])).toEqual([0]);
  });

  it("at 25 random moments loses no record and at most 1 s of each", async () => {
    const { mostLostMs, recordings } = await faultRun(25, 1);
    expect(recordings).toBeGreaterThan(5);
    expect(mostLostMs).toBeLessThanOrEqual(1000);
  });
});

describe("what is found at launch", () => {
  const RECORD = { type: "voice", status: "recording" };

  async function leftBehind(fifthBytes, given) {
    const diary = await openTestDiary();
    const record = diary.records.draft({ ...RECORD, ...given });
    const bytes = bytesOf(numbered(0, 50 * RATE));
    for (let index = 0; index < 5; index++)
      await diary.files.write(
        chunkFile(record.id, index),
        bytes
          .subarray(index * 320_000)
          .subarray(0, index < 4 ? 320_000 : fifthBytes),
      );
    if (given) await diary.commit([recordsTable.insert(record)]);
    return { id: record.id, home: diary.folders.home };
  }

  it.each([
    ["empty", 0, {}],
    ["odd", 3201, {}],
    ["empty, with no row", 0, null],
    ["odd, with no row", 3201, null],
  ])(
    "four chunks and a fifth that is %s come back once",
    async (_, bytes, row) => {
      const { id, home } = await leftBehind(bytes, row);
      const spoken = [{ recordId: id, samples: 40 * RATE + (bytes >> 1) }];
      expect(await relaunch(home, spoken)).toEqual([0]);
      expect(await relaunch(home, spoken)).toEqual([0]);
    },
  );

  it("a deleted record never comes back", async () => {
    const { id, home } = await leftBehind(0, { deleted: true });
    const diary = await launch(home);
    expect(await diary.records.list()).toEqual([]);
    expect(fs.existsSync(path.join(home, "records", id))).toBe(false);
  });

  it("an interpreter session ends as ready, with its audio", async () => {
    const { id, home } = await leftBehind(0, { type: "interpreter" });
    expect(await (await launch(home)).records.get(id)).toMatchObject({
      status: "ready",
      durationMs: 40_000,
      audioPath: `records/${id}/audio.wav`,
    });
  });

  it("a recording keeps its time when the whole database is lost, also once compressed", async () => {
    const home = temporaryFolder();
    const { recordId } = await recordAndDie({
      home,
      seconds: 3,
      compresses: true,
    });
    const before = await openRecorder(home);
    const { createdAt, audioPath } = await before.records.get(recordId);
    await before.lifecycle.close();
    for (const name of fs.readdirSync(home))
      if (name.startsWith("diary.sqlite")) fs.rmSync(path.join(home, name));

    const diary = await launch(home);
    expect(audioPath).toMatch(/m4a$/);
    expect(await diary.records.list()).toMatchObject([
      {
        id: recordId,
        createdAt,
        audioPath,
        status: "queued",
        durationMs: 3000,
      },
    ]);
    expect(await diary.queue.jobsOf(recordId)).toMatchObject([
      { kind: "transcribe" },
    ]);
  });

  it("every record still plays after the cache is wiped and the data folder is moved", async () => {
    const home = temporaryFolder();
    const moved = path.join(temporaryFolder(), "moved");
    const lives = [
      await recordAndDie({ home, seconds: 2, compresses: true }),
      await recordAndDie({ home, seconds: 12 }),
      await recordAndDie({ home, seconds: 11, diesInJoinStep: 1 }),
    ];
    fs.rmSync(path.join(home, "scratch"), { recursive: true, force: true });
    fs.renameSync(home, moved);
    expect(await relaunch(moved, lives)).toEqual([0, 0, 0]);
  });
});

it("any sequence of start, pause, call, marker, stop, kill and full disk gives back every sample written, once and in order", async () => {
  jest.useFakeTimers({
    doNotFake: ["setImmediate", "nextTick", "performance"],
  });
  const action = fc.oneof(
    {
      weight: 5,
      arbitrary: fc.tuple(
        fc.constant("speak"),
        fc.integer({ min: 1, max: 12 * RATE }),
      ),
    },
    { weight: 3, arbitrary: fc.constant(["start"]) },
    {
      weight: 6,
      arbitrary: fc.tuple(
        fc.constantFrom(
          "pause",
          "resume",
          "call",
          "hangUp",
          "mark",
          "stop",
          "makeRoom",
        ),
      ),
    },
    {
      weight: 1,
      arbitrary: fc.tuple(fc.constant("fillDisk"), fc.nat(200_000)),
    },
    { weight: 2, arbitrary: fc.tuple(fc.constant("kill"), fc.nat(25)) },
  );
  let checked = 0;

  async function play(actions) {
    const home = temporaryFolder();
    /** For each record, the samples that the microphone gave, and how many are known to be written. */
    const takes = new Map();
    let app, disk, database;

    async function reopen() {
      await disk?.kill();
      await database?.close();
      jest.clearAllTimers();
      disk = createFaultyDisk();
      app = await openRecorder(
        home,
        (real) => ((database = real.database), disk.wrap(real)),
      );
      expect(await app.lifecycle.start()).toEqual([]);
    }
    const perform = {
      async speak(count) {
        const { microphone, recorder } = app;
        const id = recorder.state().recordId;
        if (!id) return;
        if (!takes.has(id)) takes.set(id, { given: 0, written: 0 });
        const take = takes.get(id);
        for (let left = count; left > 0; left -= 1600) {
          const from = take.given;
          const size = Math.min(left, 1600);
          take.given += size;
          take.given = from + (await microphone.speak(numbered(from, size)));
          if (!disk.room) return recorder.stop();
          take.written = take.given;
        }
      },
      start: () => app.recorder.start(),
      pause: () => app.recorder.pause(),
      resume: () => app.recorder.resume(),
      mark: () => app.recorder.mark(),
      stop: () => app.recorder.stop(),
      call: () => app.microphone.beginCall(),
      hangUp: () => (app.microphone.endCall(), new Promise(setImmediate)),
      fillDisk: (room) => void (disk.room = room),
      makeRoom: () => void (disk.room = Infinity),
      kill: (calls) => void (disk.callsToLive = calls),
    };
    const refusals = /No space left|microphone isn’t available/;

    await reopen();
    for (const [name, amount] of [["start"], ...actions]) {
      const done = (async () => perform[name](amount))().then(
        () => "done",
        (error) => expect(error.message).toMatch(refusals),
      );
      if (
        (await Promise.race([disk.death.promise.then(() => "dead"), done])) ===
        "dead"
      )
        await reopen();
    }
    await reopen();

    const records = await app.records.list();
    expect(records.filter(({ id }) => !takes.has(id))).toEqual([]);
    for (const [id, { given, written }] of takes) {
      const samples = await app.audio.read(id, 0, given + RATE);
      expect(samples.length).toBeGreaterThanOrEqual(written);
      expect(samples.length).toBeLessThanOrEqual(given);
      expect(
        Buffer.compare(bytesOf(samples), bytesOf(numbered(0, samples.length))),
      ).toBe(0);
      if (!samples.length) continue;
      const record = records.find((one) => one.id === id);
      expect(record).toMatchObject({
        status: "queued",
        audioPath: `records/${id}/audio.wav`,
      });
      for (const { atMs } of await app.records.markers(id))
        expect(atMs).toBeLessThanOrEqual(record.durationMs);
      checked++;
    }
    await app.lifecycle.close();
  }

  await fc
    .assert(
      fc.asyncProperty(
        fc.array(action, { minLength: 10, maxLength: 40 }),
        play,
      ),
      { seed: 4, numRuns: 60 },
    )
    .finally(jest.useRealTimers);
  expect(checked).toBeGreaterThan(50);
});
