import { storeRecord } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import {
  joinClips,
  synthesizedClip,
  wavFile,
} from "@/test-utils/test-speech/test-speech";

import { openApp } from "./harness";
import { layoutFaults } from "./sample-diary/layout-faults";

const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });
const speaking = (...names) =>
  wavFile(joinClips(names.map(synthesizedClip), 2500).samples);

test("the interpreter says what needs a download, translates what it hears and saves a record", async () => {
  const app = await openApp({
    route: "/interpreter",
    width: 360,
    ...(await testModels("whisper-small")),
    microphone: speaking("spanish-1", "high-1"),
  });
  const { page } = app;
  await page
    .getByText("Translating into Spanish needs the translation model")
    .waitFor();
  expect([
    ...(await app.accessFaults()),
    ...(await layoutFaults(page)),
  ]).toEqual([]);

  await button(page, "Start").click();
  const turns = page.getByTestId("turn");
  await turns
    .filter({ hasText: /(morning|family|city).*Rough translation/i })
    .first()
    .waitFor({ timeout: 200_000 });
  await turns
    .filter({ hasText: "Not translated" })
    .first()
    .waitFor({ timeout: 200_000 });
  expect(await app.accessFaults()).toEqual([]);

  await button(page, "End and save").click();
  await page.waitForURL("**/record/*");
  await page
    .getByRole("link", { name: /días|familia|ciudad/ })
    .first()
    .waitFor();
  expect(app.errors).toEqual([]);
});

test("the word book fills from a record, drills, reviews and learns a scene", async () => {
  const app = await openApp({
    route: "/words",
    width: 360,
    ...(await testModels("whisper-base", "minilm")),
    microphone: speaking("spanish-2"),
    async seed(diary) {
      const { record } = await storeRecord(diary, [
        { text: "Hay que comprar.", lang: "es" },
      ]);
      await diary.queue.add(record.id, ["words"]);
    },
  });
  const { page } = app;
  await page.getByText("Meanings need the translation model").waitFor();
  await button(page, /^comprar/).click();
  await page.getByRole("link", { name: /Hay que comprar/ }).waitFor();
  await button(page, "Repeat after me").click();
  await page.getByText(/Heard: \w+/).waitFor();
  await app.screenshot("word-sheet");
  await button(page, "Type a meaning").click();
  await page.getByRole("textbox", { name: "Meaning" }).fill("to buy");
  await button(page, "Save").click();
  await button(page, /^comprar.*to buy/).waitFor();

  await button(page, "Review due words (1)").click();
  await button(page, "Show answer").click();
  expect(await app.accessFaults()).toEqual([]);
  await button(page, "Good").click();
  await page.getByText("Nothing is due").waitFor();
  await button(page, "Close").last().click();

  await button(page, "5 words for a scene").click();
  await page
    .getByRole("textbox", { name: "Scene" })
    .fill("checking in to my hotel");
  await button(page, "Get 5 words").click();
  await page.getByRole("dialog").getByText("la habitación").waitFor();
  await button(page, "Close").last().click();
  await button(page, "Review due words (5)").waitFor();
  await page.getByRole("dialog").waitFor({ state: "hidden" });
  expect([
    ...(await app.accessFaults()),
    ...(await layoutFaults(page)),
  ]).toEqual([]);
  expect(app.errors).toEqual([]);
});
