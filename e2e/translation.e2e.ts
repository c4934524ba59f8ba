import { storeRecord } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import {
  storeRecording,
  synthesizedClip,
} from "@/test-utils/test-speech/test-speech";

import { openApp } from "./harness";

const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });

test("a corrected translation is labelled, and stays", async () => {
  const app = await openApp({
    colorScheme: "dark",
    seed: (diary) =>
      storeRecord(diary, [
        {
          text: "Compramos 200 sillas.",
          lang: "es",
          translatedText: "We buy 200 chairs.",
          translatedLang: "en",
          translationState: "checked",
        },
      ]),
    route: ({ record, segments }) =>
      `/record/${record.id}?segment=${segments[0].id}`,
  });
  const { page } = app;
  await page.getByRole("link", { name: /Compramos 200/ }).click();
  await button(page, "More for this line").click();
  await page.getByRole("menuitem", { name: "Correct the translation" }).click();
  await page
    .getByRole("textbox", { name: "Translation" })
    .fill("We bought 200 chairs.");
  expect(await app.accessFaults()).toEqual([]);
  await app.screenshot("translation-correcting");
  await button(page, "Save").click();
  await page.getByText("Your translation").waitFor();
  await page.reload();
  await page.getByText("We bought 200 chairs.").waitFor();
  await app.screenshot("translation-corrected");
  expect(app.errors).toEqual([]);
});

test("a Chinese reader with no text model is offered one, and rough English meanwhile", async () => {
  const app = await openApp({
    ...(await testModels("whisper-small")),
    settings: { nativeLang: "zh-Hans" },
    seed: (diary) =>
      storeRecording(diary, synthesizedClip("spanish-1").samples),
    route: ({ id }) => `/record/${id}`,
  });
  const { page } = app;
  await button(page, "Download: Qwen3.5 2B").waitFor({ timeout: 200_000 });
  await app.screenshot("translation-needs-model");
  await button(page, "Show rough English for now").click();
  await page
    .getByText("Rough translation")
    .first()
    .waitFor({ timeout: 200_000 });
  await page
    .getByText(/morning|family|city/)
    .filter({ visible: true })
    .first()
    .waitFor();
  await button(page, "Download: Qwen3.5 2B").waitFor();
  await app.screenshot("translation-rough-english");
  expect(app.errors).toEqual([]);
});
