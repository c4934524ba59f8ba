import fs from "node:fs";

import { testModels } from "@/test-utils/test-models/test-models";
import { synthesizedClip, wavFile } from "@/test-utils/test-speech/test-speech";

import { openApp } from "./harness";
import { layoutFaults } from "./sample-diary/layout-faults";

test("Check this phone tries the microphone and each model, and its report can be shared", async () => {
  const app = await openApp({
    route: "/settings",
    width: 360,
    ...(await testModels("whisper-base", "minilm")),
    microphone: wavFile(synthesizedClip("high-1").samples),
  });
  const { page } = app;
  await page.getByRole("button", { name: "Check this phone" }).click();
  await page.getByRole("button", { name: "Start the check" }).click();
  await page
    .getByRole("button", { name: "Check again" })
    .waitFor({ timeout: 200_000 });
  expect(await page.getByTestId("checked-part").allTextContents()).toEqual(
    Array(5).fill(expect.stringMatching(/[MG]B of memoryPassed$/)),
  );
  expect([
    ...(await app.accessFaults()),
    ...(await layoutFaults(page)),
  ]).toEqual([]);

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("button", { name: "Share the report" }).click(),
  ]);
  expect(fs.readFileSync(await download.path(), "utf8")).toMatch(
    /^Voice Diary \d[^]*PASS speech[^]*Log\n.*check microphone/s,
  );
  expect(app.errors).toEqual([]);
});
