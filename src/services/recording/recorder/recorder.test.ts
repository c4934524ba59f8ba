import fs from "node:fs";
import path from "node:path";
import { Readable } from "node:stream";

import { createNodeMicrophone } from "@/native/microphone/node";
import { createFaultyDisk } from "@/test-utils/faulty-disk";
import {
  createScriptedMicrophone,
  numbered,
  tone,
} from "@/test-utils/scripted-microphone";
import { openTestDiary } from "@/test-utils/test-diary";
import { bytesOf } from "@/utils";
import { ModelsPausedError } from "@/services/ai/memory/model-memory";
import { describeProblem, withErrorText } from "@/localization";

import { MicrophoneDeniedError } from "./recorder";

const RATE = 16_000;
const STORAGE_FULL = { code: "recorder.full.body" };
const settle = () => new Promise(setImmediate);
const next = (diary, name) =>
  new Promise((resolve) => diary.recorder.events.on(name, resolve));
const isNumbered = (samples, count) =>
  !Buffer.compare(bytesOf(samples), bytesOf(numbered(0, count)));
const pitchOf = (samples) =>
  Math.round(
    (samples.filter((value, at) => value >= 0 && samples[at - 1] < 0).length *
      RATE) /
      samples.length,
  );

beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ["setImmediate", "nextTick", "performance"],
  }),
);
afterEach(() => jest.useRealTimers());

async function setUp() {
  const microphone = createScriptedMicrophone();
  const disk = createFaultyDisk();
  const listeners = new Set();
  const phone = {
    inFront: true,
    activity: null,
    notices: new Map(),
  };
  const diary = await openTestDiary({
    device: (real) => ({
      ...disk.wrap(real),
      microphone,
      system: {
        ...real.system,
        inForeground: () => phone.inFront,
        listen: (listener) => (
          listeners.add(listener),
          () => listeners.delete(listener)
        ),
      },
      background: {
        ...real.background,
        platform: "android",
        keepAlive: async (activity) => void (phone.activity = activity),
      },
      notifier: {
        ...real.notifier,
        show: async ({ id, title }) => void phone.notices.set(id, title),
        cancel: async (id) => void phone.notices.delete(id),
      },
    }),
  });
  await diary.lifecycle.start();
  const moveTo = (place) => {
    phone.inFront = place === "foreground";
    listeners.forEach((listener) => listener(place));
    return settle();
  };
  const { recorder } = diary;
  const phase = () => recorder.state().phase;
  const whole = (id) => diary.audio.read(id, 0, 1e7);
  return { diary, recorder, microphone, disk, phone, moveTo, phase, whole };
}

describe("under the lock screen", () => {
  it("acceptance check 2: two minutes are continuous, with the service up and large models out of memory", async () => {
    const { diary, recorder, microphone, phone, moveTo, whole } = await setUp();
    const model = {
      engine: "speech",
      key: "a",
      size: "large",
      load: async () => {},
      release: jest.fn(async () => {}),
    };
    await diary.memory.use(model, async () => {});
    const id = await recorder.start();
    await microphone.speak(numbered(0, 5 * RATE));
    expect(phone.activity).toMatchObject({ kind: "recording" });

    await moveTo("background");
    await microphone.speak(numbered(5 * RATE, 120 * RATE));
    expect(model.release).toHaveBeenCalled();
    await expect(diary.memory.use(model, async () => {})).rejects.toThrow(
      ModelsPausedError,
    );
    await moveTo("foreground");
    await diary.memory.use(model, async () => {});
    await recorder.stop();

    expect(await diary.records.get(id)).toMatchObject({
      status: "queued",
      durationMs: 125_000,
    });
    expect(isNumbered(await whole(id), 125 * RATE)).toBe(true);
    expect(await diary.records.gaps(id)).toEqual([]);
    await jest.advanceTimersByTimeAsync(1000);
    expect(phone.activity).toBeNull();
  });

  it("the service lasts from the recording to the end of its jobs", async () => {
    const { diary, recorder, microphone, phone, moveTo } = await setUp();
    const kinds = [];
    diary.queue.handle(
      "transcribe",
      async () => (
        await settle(),
        kinds.push(phone.activity?.kind),
        { state: "done" }
      ),
    );
    const id = await recorder.start();
    await microphone.speak(tone(440, 1));
    await moveTo("background");
    recorder.events.on("stopped", () =>
      settle().then(() => kinds.push(phone.activity?.kind)),
    );
    await recorder.stop();
    await diary.queue.run(["transcribe"]);
    await diary.queue.idle();
    await jest.advanceTimersByTimeAsync(1000);
    expect(kinds).toEqual(["working", "working"]);
    expect((await diary.records.get(id)).status).toBe("ready");
    expect(phone.activity).toBeNull();
  });
});

describe("calls and stalls", () => {
  it("acceptance check 3: both tones are in one file, the call is a gap, and a marker 5 s into B lands in B", async () => {
    const { diary, recorder, microphone, phase, whole } = await setUp();
    const id = await recorder.start();
    await microphone.speak(tone(440, 20));
    microphone.beginCall();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(phase()).toBe("interrupted");
    microphone.endCall();
    await settle();
    await microphone.speak(tone(880, 5));
    const marker = await recorder.mark();
    await microphone.speak(tone(880, 15));
    expect([phase(), (await diary.records.get(id)).status]).toEqual([
      "recording",
      "recording",
    ]);
    await recorder.stop();

    const samples = await whole(id);
    expect(samples).toHaveLength(40 * RATE);
    expect([
      pitchOf(samples.subarray(0, 20 * RATE)),
      pitchOf(samples.subarray(20 * RATE)),
    ]).toEqual([440, 880]);
    expect(marker.atMs).toBe(25_000);
    expect(await diary.records.gaps(id)).toMatchObject([
      { atMs: 20_000, lengthMs: 59_900, reason: "call" },
    ]);
    expect(
      fs.readdirSync(path.join(diary.folders.home, "records", id)),
    ).toEqual(["audio.wav", "origin.json"]);
  });

  it("keeps trying after three refused attempts, and says that it is paused meanwhile", async () => {
    const { recorder, microphone, phone, moveTo, phase } = await setUp();
    await recorder.start();
    await moveTo("background");
    microphone.beginCall();
    microphone.refusals = 3;
    microphone.endCall();
    await jest.advanceTimersByTimeAsync(4000);
    expect([
      microphone.restarts,
      phase(),
      await microphone.speak(tone(440, 1)),
    ]).toEqual([3, "interrupted", 0]);
    expect([...phone.notices.values()]).toEqual(["Recording paused"]);
    await jest.advanceTimersByTimeAsync(2000);
    await microphone.speak(tone(440, 1));
    expect([phase(), phone.notices.size]).toEqual(["recording", 0]);
  });

  it("resumes on return to the app when no event ended the call and no timer ran", async () => {
    const { recorder, microphone, moveTo, phase } = await setUp();
    await recorder.start();
    await moveTo("background");
    microphone.beginCall();
    microphone.endCall({ withEvent: false });
    await moveTo("foreground");
    await microphone.speak(tone(440, 1));
    expect(phase()).toBe("recording");
  });

  it("stops claiming to record when samples stop with no event, and restarts capture", async () => {
    const { diary, recorder, microphone, phase } = await setUp();
    const id = await recorder.start();
    await microphone.speak(tone(440, 3));
    microphone.stall();
    await jest.advanceTimersByTimeAsync(2000);
    expect([phase(), microphone.restarts]).toEqual(["stalled", 1]);
    await microphone.speak(tone(440, 3));
    expect(recorder.state()).toMatchObject({
      phase: "recording",
      elapsedMs: 6000,
    });
    expect(await diary.records.gaps(id)).toMatchObject([
      { atMs: 3000, reason: "stall" },
    ]);
  });

  it("five earphone changes, at 48, 24, 44.1 and 16 kHz, give one record at one pitch", async () => {
    const { diary, recorder, microphone, whole } = await setUp();
    const id = await recorder.start();
    for (const rate of [48_000, 24_000, 16_000, 44_100, 8000, 16_000]) {
      await microphone.speak(tone(500, 1, rate), rate);
      microphone.changeRoute();
      await jest.advanceTimersByTimeAsync(300);
    }
    await recorder.stop();
    const samples = await whole(id);
    expect(Math.abs(samples.length - 6 * RATE)).toBeLessThan(RATE / 100);
    for (let second = 0; second < 6; second++) {
      const middle = samples.subarray(
        (second + 0.25) * RATE,
        (second + 0.75) * RATE,
      );
      expect(Math.abs(pitchOf(middle) - 500)).toBeLessThanOrEqual(2);
      expect(Math.abs(Math.max(...middle) - 10_000)).toBeLessThan(150);
    }
    expect([
      (await diary.records.list()).length,
      await diary.records.gaps(id),
    ]).toEqual([1, []]);
  });

  it("a tone above 8 kHz does not fold back into the speech band", async () => {
    const { recorder, microphone, whole } = await setUp();
    const id = await recorder.start();
    await microphone.speak(tone(11_000, 1, 48_000), 48_000);
    expect(Math.max(...(await whole(id)).subarray(100))).toBeLessThan(30);
    await recorder.stop();
  });
});

describe("the buttons", () => {
  it("Pause lets go of the microphone, and not even the end of a call resumes it", async () => {
    const { diary, recorder, microphone, phase } = await setUp();
    const id = await recorder.start();
    await microphone.speak(tone(440, 2));
    await recorder.pause();
    microphone.beginCall();
    await expect(recorder.resume()).rejects.toThrow("isn’t available");
    microphone.endCall();
    await jest.advanceTimersByTimeAsync(30_100);
    expect([phase(), microphone.isOpen()]).toEqual(["paused", false]);
    await recorder.resume();
    await microphone.speak(tone(440, 2));
    expect(await diary.records.gaps(id)).toMatchObject([
      { atMs: 2000, lengthMs: 30_000, reason: "pause" },
    ]);
    await recorder.stop();
  });

  it("Record and Stop, each tapped ten times at once, give one record", async () => {
    const { diary, recorder, microphone, phase } = await setUp();
    const tenTimes = (tap) => Promise.all(Array.from({ length: 10 }, tap));
    expect(new Set(await tenTimes(recorder.start)).size).toBe(1);
    await microphone.speak(tone(440, 0.2));
    await tenTimes(recorder.stop);
    await tenTimes(() => Promise.all([recorder.start(), recorder.stop()]));
    expect([phase(), microphone.isOpen()]).toEqual(["idle", false]);
    expect(await diary.records.list()).toMatchObject([
      { status: "queued", durationMs: 200 },
    ]);
    expect(
      fs.readdirSync(path.join(diary.folders.home, "records")),
    ).toHaveLength(1);
  });

  it("a denied or busy microphone is explained and leaves no record", async () => {
    const { diary, recorder, microphone, phase } = await setUp();
    microphone.allowed = false;
    await expect(recorder.start()).rejects.toThrow(MicrophoneDeniedError);
    Object.assign(microphone, { allowed: true, refusals: 1 });
    await expect(recorder.start()).rejects.toThrow("isn’t available");
    expect([
      phase(),
      await diary.records.list(),
      await recorder.mark(),
    ]).toEqual(["idle", [], null]);
  });

  it("the microphone is lent between recordings, and a recording takes it back", async () => {
    const { recorder, microphone } = await setUp();
    const heard = jest.fn();
    const onTaken = jest.fn();
    const giveBack = await recorder.listen(heard, onTaken);
    await microphone.speak(tone(440, 0.2));
    await recorder.start();
    await giveBack();
    await microphone.speak(tone(440, 1));
    expect([
      heard.mock.calls.length,
      onTaken.mock.calls.length,
      recorder.state().elapsedMs,
    ]).toEqual([2, 1, 1000]);
    await expect(recorder.listen(heard)).rejects.toThrow("Stop the recording");
    await recorder.stop();
  });

  it("a transcription that failed during the recording is tried again at Stop", async () => {
    const { diary, recorder, microphone } = await setUp();
    diary.queue.handle("transcribe", async ({ record }) => {
      if (record.status === "recording") throw new Error("Out of memory");
      return { state: "done" };
    });
    await diary.queue.run(["transcribe"]);
    const id = await recorder.start();
    await microphone.speak(tone(440, 1));
    await diary.queue.idle();
    expect((await diary.records.get(id)).status).toBe("recording");
    await recorder.stop();
    await diary.queue.idle();
    expect(withErrorText(await diary.records.get(id))).toMatchObject({
      status: "ready",
      errorText: null,
    });
  });
});

describe("storage", () => {
  it("warns at 500 MB, stops at 100 MB with everything kept, and then refuses to start", async () => {
    const { diary, recorder, microphone, disk, whole } = await setUp();
    const id = await recorder.start();
    disk.reportedFree = 499e6;
    await microphone.speak(numbered(0, 11 * RATE));
    expect(recorder.state()).toMatchObject({
      phase: "recording",
      storageIsLow: true,
    });
    disk.reportedFree = 99e6;
    const saved = next(diary, "saved");
    const more = await microphone.speak(numbered(11 * RATE, 60 * RATE));
    expect(await saved).toEqual({ recordId: id, problem: STORAGE_FULL });
    expect(more).toBeLessThan(10 * RATE);
    expect(isNumbered(await whole(id), 11 * RATE + more)).toBe(true);
    await expect(recorder.start()).rejects.toThrow("Storage is full");
  });

  it("a write that fails with room to spare names its own cause, and keeps what came before", async () => {
    const { diary, recorder, microphone, whole } = await setUp();
    const id = await recorder.start();
    await microphone.speak(numbered(0, 3 * RATE));
    jest
      .spyOn(diary.files, "append")
      .mockRejectedValueOnce(new Error("EIO: i/o error, write"));
    const saved = next(diary, "saved");
    await microphone.speak(numbered(3 * RATE, RATE));
    expect(describeProblem((await saved).problem)).toMatch(
      /^The audio could not be written.*EIO/,
    );
    expect(isNumbered(await whole(id), 3 * RATE)).toBe(true);
  });

  async function fillAtChunkSeven() {
    const parts = await setUp();
    const { diary, recorder, microphone, disk, moveTo } = parts;
    const old = await recorder.start();
    await microphone.speak(tone(440, 70));
    await recorder.stop();
    const id = await recorder.start();
    await moveTo("background");
    await microphone.speak(numbered(0, 60 * RATE));
    disk.room = 0;
    const saved = next(diary, "saved");
    await microphone.speak(numbered(60 * RATE, 20 * RATE));
    expect(await saved).toEqual({ recordId: id, problem: STORAGE_FULL });
    return { ...parts, old, id };
  }

  it("no space from chunk 7 on, for the database too: 60 s is kept, the user is told, and Delete makes room to finish it", async () => {
    const { diary, phone, phase, whole, old, id } = await fillAtChunkSeven();
    expect([phase(), [...phone.notices.values()]]).toEqual([
      "idle",
      ["Recording stopped"],
    ]);
    expect(isNumbered(await whole(id), 60 * RATE)).toBe(true);
    await diary.deletion.deleteRecord(old);
    while (!(await diary.records.get(id)).audioPath) await settle();
    expect(await diary.records.list()).toMatchObject([
      { id, status: "queued", durationMs: 60_000 },
    ]);
    expect(isNumbered(await whole(id), 60 * RATE)).toBe(true);
  });

  it("the recording that filled the disk can itself be deleted", async () => {
    const { diary, old, id } = await fillAtChunkSeven();
    await diary.deletion.deleteRecord(id);
    expect(await diary.records.list()).toMatchObject([{ id: old }]);
  });
});

it("records standard input that is split inside samples, until it ends", async () => {
  const bytes = bytesOf(numbered(0, 11 * RATE));
  const parts = [0, 1, 4000, 4003, 320_001].map((from, at, all) =>
    bytes.subarray(from, all[at + 1]),
  );
  const diary = await openTestDiary({
    device: () => ({ microphone: createNodeMicrophone(Readable.from(parts)) }),
  });
  const saved = next(diary, "saved");
  const id = await diary.recorder.start();
  expect(await saved).toEqual({ recordId: id, problem: null });
  expect(isNumbered(await diary.audio.read(id, 0, 1e6), 11 * RATE)).toBe(true);
});

describe("while the database is busy", () => {
  async function speakBeforeTheRow() {
    const parts = await setUp();
    const { write } = parts.diary.database;
    const free = Promise.withResolvers();
    jest
      .spyOn(parts.diary.database, "write")
      .mockImplementationOnce((statements) =>
        free.promise.then(() => write(statements)),
      );
    const started = parts.recorder.start();
    while (!parts.microphone.isOpen()) await settle();
    await settle();
    await parts.microphone.speak(numbered(0, 3 * RATE));
    return { ...parts, free, started };
  }

  it("the first words are kept", async () => {
    const { recorder, whole, free, started } = await speakBeforeTheRow();
    free.resolve();
    const id = await started;
    await recorder.stop();
    expect(isNumbered(await whole(id), 3 * RATE)).toBe(true);
  });

  it("a row that cannot be stored refuses the recording, and lets go of the microphone", async () => {
    const { diary, microphone, phase, free, started } =
      await speakBeforeTheRow();
    free.reject(new Error("disk I/O error"));
    await expect(started).rejects.toThrow("disk I/O error");
    expect([phase(), microphone.isOpen()]).toEqual(["idle", false]);
    expect(await diary.files.list("records")).toEqual([]);
  });
});
