import fc from "fast-check";

import { createSimulatedPhone } from "@/test-utils/simulated-phone/simulated-phone";

const DAYS = Number(process.env.SIMULATED_DAYS ?? 5);
const MODELS = ["second", "prepared"];
const PLATFORMS = ["ios", "android"];

const clock = {
  run: (ms) => jest.advanceTimersByTime(ms),
  skip: (ms) => jest.setSystemTime(Date.now() + ms),
  dropTimers: () => jest.clearAllTimers(),
};

beforeEach(() =>
  jest.useFakeTimers({
    doNotFake: ["setImmediate", "nextTick", "performance"],
  }),
);
afterEach(() => jest.useRealTimers());

/** A phone with the app open. Its notes are one reply of the writer, which must be whole. */
async function newPhone(platform) {
  clock.dropTimers();
  const notes = new Map();
  const recordings = new Map();
  const simulated = createSimulatedPhone(
    platform,
    clock,
    ({ ai, models, queue }) =>
      queue.handle("notes", async ({ record }) => {
        if (!(await models.installed("writer")))
          return { state: "waiting", waitingFor: "model" };
        const { text } = await ai.writer.write({
          system: "Sum up.",
          user: "…",
          maxTokens: 9,
        });
        notes.set(record.id, text);
        return { state: "done" };
      }),
  );
  await simulated.open();
  let live = null;
  const user = {
    async download() {
      await simulated.open();
      void simulated.diary().models.download(MODELS);
      await simulated.wait(1);
    },
    async record() {
      await simulated.open();
      live ??= {
        id: await simulated.diary().recorder.start(),
        from: simulated.secondsCaptured(),
      };
      await simulated.wait(4);
    },
    async stop() {
      if (!live) return;
      await simulated.open();
      await simulated.diary().recorder.stop();
      recordings.set(live.id, simulated.secondsCaptured() - live.from);
      live = null;
    },
    isRecording: () => live !== null,
  };
  const phase = () => simulated.diary().recorder.state().phase;

  async function expectAllDone() {
    const diary = simulated.diary();
    const { models } = await diary.models.status();
    expect(models.map(({ stage, errorText }) => errorText ?? stage)).toEqual([
      "ready",
      "ready",
    ]);
    expect(
      await diary.database.query(
        "SELECT * FROM jobs WHERE waitingFor IS NOT 'model' OR kind IN ('transcribe', 'notes')",
      ),
    ).toEqual([]);
    for (const [id, seconds] of recordings) {
      expect(await diary.records.get(id)).toMatchObject({
        status: "ready",
        durationMs: seconds * 1000,
        audioPath: expect.stringMatching(/m4a$/),
      });
      expect([(await diary.segments.count(id)) > 0, notes.get(id)]).toEqual([
        true,
        "Whole",
      ]);
    }
  }
  return { ...simulated, ...user, phase, expectAllDone };
}

const seconds = (max) => fc.integer({ min: 1, max });
const EVENTS = {
  wait: [seconds(70), (phone, length) => phone.wait(length)],
  lock: [
    seconds(70),
    (phone, length) => phone.lock().then(() => phone.wait(length)),
  ],
  open: [
    seconds(15),
    (phone, length) => phone.open().then(() => phone.wait(length)),
  ],
  record: [
    seconds(20),
    (phone, length) => phone.record().then(() => phone.wait(length)),
  ],
  stop: [
    seconds(15),
    (phone, length) => phone.stop().then(() => phone.wait(length)),
  ],
  call: [
    fc.tuple(seconds(90), fc.nat(3)),
    async (phone, [length, refusals]) => {
      await phone.beginCall();
      await phone.wait(length);
      await phone.endCall(refusals);
      await phone.wait(10);
      if (phone.isRecording()) expect(phone.phase()).toBe("recording");
    },
  ],
  charge: [fc.boolean(), ({ phone }, is) => (phone.isCharging = is)],
  battery: [fc.boolean(), ({ phone }, is) => (phone.batteryIsLow = is)],
  wifi: [fc.boolean(), ({ phone }, has) => (phone.hasWifi = has)],
  memory: [fc.constant(), (phone) => phone.warnOfMemory()],
  refuseService: [fc.constant(), ({ phone }) => (phone.serviceRefusals = 1)],
  timeOutService: [fc.constant(), (phone) => phone.timeOutService()],
  // The system takes back a sleeping app's memory, and later starts it for some task.
  reclaim: [
    fc.boolean(),
    async (phone, launches) => {
      if (!phone.isSuspended() || phone.isRecording()) return;
      await phone.kill();
      if (launches) await phone.launchWithNoScreen();
    },
  ],
};
const OFTEN = ["lock", "record", "stop"];
const days = fc.array(
  fc.oneof(
    ...Object.entries(EVENTS).map(([name, [detail]]) => ({
      arbitrary: fc.tuple(fc.constant(name), detail),
      weight: OFTEN.includes(name) ? 3 : 1,
    })),
  ),
  { minLength: 20, maxLength: 20 },
);

/** The phone lies locked on its charger, on Wi-Fi, until the app has long been still. */
async function night(phone) {
  Object.assign(phone.phone, {
    isCharging: true,
    hasWifi: true,
    serviceRefusals: 0,
  });
  await phone.open();
  await phone.wait(3);
  await phone.lock();
  await phone.wait(3000);
}

describe.each(PLATFORMS)("on a simulated %s", (platform) => {
  test(
    "seeded days kill no recording, leave none paused, fail no job, and finish all work overnight",
    async () => {
      const property = fc.asyncProperty(days, async (day) => {
        const phone = await newPhone(platform);
        await phone.download();
        for (const [name, detail] of day) {
          await EVENTS[name][1](phone, detail);
          expect(phone.faults).toEqual([]);
        }
        await phone.stop();
        await night(phone);
        expect(phone.faults).toEqual([]);
        await phone.expectAllDone();
        expect(phone.phone.app).toMatchObject({
          holdsScreen: false,
          service: null,
          largeModels: new Set(),
        });
        await phone.kill();
      });
      await fc.assert(property, {
        seed: Number(process.env.SIMULATED_SEED ?? 20),
        numRuns: DAYS,
        endOnFailure: true,
      });
    },
    DAYS * 60_000,
  );

  test("the first hour: a download outlasts auto-lock, and work beside a locked recording and a call harms nothing", async () => {
    const phone = await newPhone(platform);
    await phone.download();
    await phone.wait(150);
    expect(phone.phone.inFront).toBe(true);
    await phone.record();
    await phone.lock();
    await phone.wait(60);
    await EVENTS.call[1](phone, [120, 2]);
    await phone.stop();
    await phone.wait(5);
    await phone.record();
    await phone.lock();
    await phone.wait(70);
    expect(phone.phone.app.largeModels).toEqual(new Set());
    await phone.stop();
    await phone.wait(600, () => !phone.phone.inFront);
    expect(phone.faults).toEqual([]);
    await phone.expectAllDone();
  });

  test("work that waits says why, and goes on once the phone charges", async () => {
    const phone = await newPhone(platform);
    phone.phone.batteryIsLow = true;
    await phone.download();
    expect(phone.diary().schedule.waitOnLeaving()).toBe("openOrCharge");
    await phone.lock();
    await phone.wait(300);
    expect((await phone.diary().models.status()).modelState).toBe(
      "downloading",
    );
    if (platform === "android") expect(phone.phone.app.service).toBe("waiting");
    else
      expect([...phone.notices.values()]).toEqual([
        "Continues when you open the app, or while charging.",
      ]);
    phone.phone.isCharging = true;
    await phone.wait(600);
    await phone.expectAllDone();
    expect(phone.notices.size).toBe(0);
  });
});

test("a job that is killed in the background three times over does not fail", async () => {
  const phone = await newPhone("ios");
  await phone.download();
  await phone.wait(170);
  await phone.record();
  await phone.lock();
  await phone.wait(30);
  await phone.stop();
  for (let kills = 0; kills < 3; kills++) {
    await phone.wait(4);
    await phone.lock();
    await phone.kill();
    await phone.open();
  }
  await night(phone);
  await phone.expectAllDone();
});

test("without the schedule's pause, the simulated iOS does kill a locked recording", async () => {
  const phone = await newPhone("ios");
  await phone.download();
  await phone.wait(170);
  const { queue, memory } = phone.diary();
  queue.setPaused = memory.allow = () => {};
  await phone.record();
  await phone.lock();
  await phone.wait(120);
  expect(phone.faults).toEqual([expect.stringContaining("CPU time")]);
});
