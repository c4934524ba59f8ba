import fc from "fast-check";

import { openTestDiary } from "@/test-utils/test-diary";

const MINUTE = 60_000;
const at = (time, day = "2026-03-10") => Date.parse(`${day}T${time}+09:00`);
const night = (from, to) => ({ from: at(from), to: at(to) });
const SEATED = {
  steps: ({ from, to }) => (to - from > 60 * MINUTE ? 3000 : null),
  heartRate: () => 64.4,
};

async function open(
  { steps = () => null, heartRate = () => null, sleep = [], access = true },
  timeZone = "Asia/Tokyo",
) {
  const clock = { now: at("12:00") };
  const shown = [];
  const reads = jest.fn();
  const diary = await openTestDiary({
    device: (real) => ({
      system: {
        ...real.system,
        now: () => new Date(clock.now),
        timeZone: () => timeZone,
      },
      notifier: {
        ...real.notifier,
        show: async ({ title }) => shown.push({ title, at: clock.now }),
      },
      health: {
        ...real.health,
        requestAccess: async () => access,
        steps: async (span) => (reads(), steps(span)),
        heartRate: async (span) => (reads(), heartRate(span)),
        sleep: async ({ from, to }) => (
          reads(),
          sleep.filter((span) => span.to > from && span.from < to)
        ),
      },
    }),
  });
  async function nudgesAt(...times) {
    for (const time of times) {
      clock.now = typeof time === "string" ? at(time) : time;
      await diary.health.nudgeIfDue();
    }
    return shown.map(({ title }) => title);
  }
  return { diary, health: diary.health, nudgesAt, shown, reads };
}

test("it is off by default, reads nothing then, and stays off without access", async () => {
  const { diary, health, nudgesAt, reads } = await open({
    ...SEATED,
    access: false,
  });
  await diary.start();
  expect(await health.turnOn()).toBe(false);
  expect(await nudgesAt("12:00")).toEqual([]);
  expect(await health.figuresFor("2026-03-10")).toBeNull();
  expect(reads).not.toHaveBeenCalled();
});

test.each([
  ["an hour of sitting", SEATED, ["Time to move"]],
  ["a walk in the last hour", { ...SEATED, steps: () => 400 }, []],
  [
    "a watch put on 50 minutes ago",
    { ...SEATED, heartRate: ({ to }) => (to > at("11:20") ? 60 : null) },
    [],
  ],
  ["a phone on a desk, and no watch", { steps: SEATED.steps }, []],
  ["a pulse, but no access to steps", { heartRate: SEATED.heartRate }, []],
  ["no data at all", {}, []],
  [
    "5 h 59 min of sleep",
    { sleep: [night("01:00", "06:59")] },
    ["A short night"],
  ],
  ["6 h of sleep", { sleep: [night("01:00", "07:00")] }, []],
  [
    "4 h of sleep, recorded twice",
    { sleep: [night("02:00", "06:00"), night("02:10", "06:00")] },
    ["A short night"],
  ],
  [
    "someone who is still asleep",
    { ...SEATED, sleep: [night("08:00", "11:55")] },
    [],
  ],
])("at noon, %s", async (_, data, expected) => {
  const { health, nudgesAt } = await open(data);
  await health.turnOn();
  expect(await nudgesAt("12:00")).toEqual(expected);
});

test("a short night is mentioned once, nudges are 2 hours apart, and they can be switched off", async () => {
  const { diary, health, nudgesAt } = await open({
    ...SEATED,
    sleep: [night("02:00", "06:00")],
  });
  await health.turnOn();
  expect(await nudgesAt("07:59", "08:00", "09:59")).toEqual(["A short night"]);
  expect(await nudgesAt("10:00")).toEqual(["A short night", "Time to move"]);
  await diary.settings.update({ healthNudges: false });
  expect(await nudgesAt("15:00")).toHaveLength(2);
});

test("whenever it is checked, no nudge comes at night or within 2 hours of another", () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.nat(3 * 24 * 60), { minLength: 40, maxLength: 60 }),
      async (minutes) => {
        const { health, nudgesAt, shown } = await open(SEATED);
        await health.turnOn();
        await nudgesAt(
          ...minutes
            .sort((a, b) => a - b)
            .map((minute) => at("00:00") + minute * MINUTE),
        );
        const times = shown.map((nudge) => (nudge.at - at("00:00")) / MINUTE);
        expect(
          times.filter(
            (minute) => minute % 1440 < 8 * 60 || minute % 1440 >= 22 * 60,
          ),
        ).toEqual([]);
        expect(
          times.filter((minute, index) => minute - times[index - 1] < 120),
        ).toEqual([]);
      },
    ),
    { seed: 10, numRuns: 10 },
  ));

test("a day's figures are those of its local day, and missing or unreadable data is not zero", async () => {
  const { health } = await open({
    steps: ({ from, to }) => (to - from) / (60 * MINUTE),
    heartRate: () => Promise.reject(new Error("The phone is locked")),
    sleep: [
      { from: at("23:00", "2026-03-09"), to: at("06:30") },
      night("23:00", "23:59"),
    ],
  });
  await health.turnOn();
  expect(await health.figuresFor("2026-03-10")).toEqual({
    steps: 24,
    sleepMinutes: 450,
    heartRate: null,
  });
  expect(await health.figuresFor("2026-03-08", "America/New_York")).toEqual({
    steps: 23,
    sleepMinutes: null,
    heartRate: null,
  });
});
