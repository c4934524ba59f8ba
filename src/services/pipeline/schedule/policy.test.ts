import fc from "fast-check";

import { planFor } from "./policy";

const situations = fc.record({
  platform: fc.constantFrom("ios", "android", "computer"),
  inFront: fc.boolean(),
  recording: fc.constantFrom("none", "live", "paused"),
  hasJobs: fc.boolean(),
  needs: fc
    .subarray([
      "download",
      "wifi",
      "save",
      "screen",
      "watchQuestion",
      "watchTranslation",
    ])
    .map((needs) => new Set(needs)),
  hasTime: fc.boolean(),
  power: fc.constantFrom("charging", "battery", "low"),
  memoryIsShort: fc.boolean(),
});

const always = (given, check) =>
  fc.assert(
    fc.property(situations, (any) => {
      const now = { ...any, ...given };
      check(planFor(now), now);
    }),
    { seed: 20, numRuns: 300 },
  );

test.each(["ios", "android"])(
  "on %s, a recording that is out of sight stops every job and large model",
  (platform) =>
    always({ platform, inFront: false, recording: "live" }, (plan) =>
      expect(plan).toMatchObject({
        wait: "recording",
        allowsModels: "none",
        activity: "recording",
      }),
    ),
);

test("in front and on a computer, nothing waits", () => {
  for (const given of [{ inFront: true }, { platform: "computer" }])
    always(given, (plan) =>
      expect(plan).toMatchObject({
        wait: null,
        runsDownloads: true,
        allowsModels: "all",
      }),
    );
});

test("no job runs while a model that it could need is refused, or the queue would spin", () =>
  always({}, ({ wait, allowsModels }) =>
    expect(wait !== null || allowsModels === "all").toBe(true),
  ));

test("iOS works out of sight only in its processing task, and asks for one when work is left", () =>
  always(
    { platform: "ios", inFront: false, hasTime: false, hasJobs: true },
    (plan) =>
      expect(plan).toMatchObject({
        wait: expect.any(String),
        runsDownloads: false,
        throttles: true,
        wantsTimeLater: true,
      }),
  ));

test("a launch with no screen on Android runs nothing, and asks for no service", () =>
  always(
    { platform: "android", inFront: false, hasTime: false, recording: "none" },
    (plan) =>
      expect(plan).toMatchObject({
        wait: "open",
        runsDownloads: false,
        activity: null,
      }),
  ));

test("the watch's question is heard under the lock screen with no writer, and its translation gets both models", () => {
  const locked = {
    platform: "ios",
    inFront: false,
    hasTime: false,
    recording: "none",
  };
  for (const [need, allowsModels] of [
    ["watchQuestion", "speech"],
    ["watchTranslation", "all"],
  ])
    always({ ...locked, needs: new Set([need]) }, (plan) =>
      expect(plan).toMatchObject({
        allowsModels,
        keepsModels: true,
        activity: "working",
      }),
    );
});

test("the screen stays on for a download, unless the battery is low", () =>
  always(
    { platform: "ios", inFront: true, needs: new Set(["download"]) },
    (plan, { power }) => expect(plan.keepsScreenOn).toBe(power !== "low"),
  ));
