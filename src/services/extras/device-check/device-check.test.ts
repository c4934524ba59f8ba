import {
  createScriptedMicrophone,
  tone,
} from "@/test-utils/scripted-microphone";
import { installScriptedModel } from "@/test-utils/scripted-model";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";
import { hasTestModel, testModels } from "@/test-utils/test-models/test-models";
import { until } from "@/test-utils/until";

import { checkDevice, deviceReport } from "./device-check";

async function open(models = {}) {
  const microphone = createScriptedMicrophone();
  const diary = await openTestDiary({
    ...models,
    device: () => ({ microphone }),
  });
  async function check() {
    const checking = checkDevice(diary);
    if (microphone.allowed) {
      await until(async () => microphone.isOpen());
      await microphone.speak(tone(300, 1));
    }
    return deviceReport(diary, await checking, "1.2.3");
  }
  return { diary, microphone, check };
}

const verdicts = (report) => report.match(/^(PASS|FAIL) \w+/gm);

test("each installed model passes on its sample, with a speed and the memory, and nothing is left behind", async () => {
  const shared = ["voices", "photo"].filter(hasTestModel);
  const { diary, microphone, check } = await open(
    await testModels("whisper-base", "minilm", "ranker", ...shared),
  );
  await storeRecord(diary, ["My locker code is quokka."], { title: "Wombat" });
  const report = await check();
  expect(verdicts(report).sort()).toEqual(
    [
      "audioFiles",
      "detector",
      "meaning",
      "microphone",
      "relevance",
      "speech",
      ...shared,
    ]
      .sort()
      .map((part) => `PASS ${part}`),
  );
  expect(report).toMatch(
    /^PASS speech \(.+\): [\d.]+ timesRealTime, [\d.]+ s, [1-9]\d+ MB$/m,
  );
  expect(report).toContain("check speech");
  expect(report).not.toMatch(/quokka|wombat/i);
  expect([
    microphone.isOpen(),
    (await diary.records.list()).length,
    await diary.files.list("scratch/device-check"),
  ]).toEqual([false, 1, []]);
});

test("a failure names its cause, and the other parts are still tried", async () => {
  const { diary, microphone, check } = await open();
  microphone.allowed = false;
  installScriptedModel(diary, () => "!!!!");
  diary.models.status = async () => ({
    models: [{ job: "writer", title: "Broken", state: "ready", inUse: true }],
  });
  const report = await check();
  expect(verdicts(report)).toEqual([
    "FAIL microphone",
    "PASS audioFiles",
    "PASS detector",
    "FAIL writer",
  ]);
  expect(report).toMatch(
    /FAIL microphone.*isn’t allowed to use the microphone/,
  );
  expect(report).toMatch(/FAIL writer \(Broken\).*!!!!/);
});

test("it is refused during a recording", async () => {
  const { diary } = await open();
  await diary.recorder.start();
  await expect(checkDevice(diary)).rejects.toThrow("Stop the recording");
});
