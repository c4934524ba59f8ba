import { storeRecord } from "@/test-utils/test-diary";
import { testModels } from "@/test-utils/test-models/test-models";
import {
  joinClips,
  synthesizedClip,
  wavFile,
} from "@/test-utils/test-speech/test-speech";

import { openApp } from "./harness";
import { layoutFaults } from "./sample-diary/layout-faults";
import { giveAudio } from "./sample-diary/sample-diary";

async function seed(diary) {
  const stored = await storeRecord(
    diary,
    [
      {
        speaker: "Anna",
        text: "My brother arrives in July, and wants to go hiking in the mountains.",
      },
      { speaker: "Ben", text: "I still have to fix the garden gate." },
      {
        speaker: "Yuki",
        text: "新しい冷蔵庫は金曜日に届きます。",
        lang: "ja",
        translatedText: "The new refrigerator arrives on Friday.",
        translatedLang: "en",
        translationState: "checked",
      },
    ],
    { title: "Sunday lunch" },
  );
  await giveAudio(diary, stored.record.id, 15);
  await diary.ai.embeddings.ofSegments(stored.segments);
  return stored;
}

test("acceptance check 8: with the network cut, a question is answered locally by quotes that play", async () => {
  const app = await openApp({
    seed,
    route: "/assistant",
    width: 360,
    ...(await testModels("minilm", "whisper-base")),
    microphone: wavFile(joinClips([synthesizedClip("high-2")], 3000).samples),
  });
  const { page, seeded } = app;
  await page.route(
    (url) => url.hostname !== "127.0.0.1",
    (route) => route.abort("internetdisconnected"),
  );
  async function ask(question) {
    await page.getByRole("textbox").fill(question);
    await page.getByRole("button", { name: "Send" }).click();
  }
  await page.getByText("Ask your diary").waitFor();

  await ask("What is the capital of Mongolia?");
  await page.getByText("I found nothing about that").waitFor();
  await ask("When is the fridge being delivered?");
  await page.getByText("Here is what was said").waitFor();
  const card = page
    .getByRole("link", { name: /Yuki.*冷蔵庫.*refrigerator/ })
    .first();
  await card.waitFor();
  expect([
    ...(await app.accessFaults()),
    ...(await layoutFaults(page)),
  ]).toEqual([]);

  await page.getByRole("button", { name: "Ask by voice" }).click();
  await page.getByTestId("match").getByText("hiking").waitFor();

  await page.evaluate(`{
    const play = Audio.prototype.play;
    window.began = new Promise((report) => {
      Audio.prototype.play = function () { report(this.currentTime); return play.call(this); };
    });
    null;
  }`);
  await card.click();
  await page.waitForURL(
    new RegExp(
      `/record/${seeded.record.id}\\?segment=${seeded.segments[2].id}`,
    ),
  );
  expect(await page.evaluate("began")).toBe(10);
  await page.goBack();

  await page.getByRole("button", { name: "Clear chat" }).click();
  await page.getByRole("button", { name: "Delete" }).click();
  await page.getByText("Ask your diary").waitFor();
  expect(app.outsideRequests).toEqual([]);
  expect(app.errors).toEqual([]);
});
