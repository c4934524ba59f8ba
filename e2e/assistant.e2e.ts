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
  // The first answer quotes the whole record too.
  await page
    .getByRole("link", { name: /hiking/ })
    .nth(1)
    .waitFor();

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

test("a record is searched with Find, and asked about alone", async () => {
  const app = await openApp({
    width: 360,
    async seed(diary) {
      await storeRecord(diary, ["The gate of the car park is broken."]);
      const filler = Array.from({ length: 100 }, (_, n) => `Remark ${n}.`);
      const rough = {
        lang: "de",
        translatedText: "I bought the gate.",
        translatedLang: "en",
        translationState: "rough",
      };
      return storeRecord(
        diary,
        [
          "We painted the garden gate.",
          ...filler,
          { text: "Ich habe das Gartentor geliehen.", ...rough },
        ],
        { title: "Garden", titleIsDefault: false },
      );
    },
    route: ({ record }) => `/record/${record.id}`,
  });
  const { page } = app;
  const tap = (name) => page.getByRole("button", { name, exact: true }).click();
  async function choose(name) {
    await tap("More");
    await page.getByRole("menuitem", { name }).click();
  }

  await choose("Find");
  await page.getByRole("textbox").fill("gate");
  await page.getByText("1/2").waitFor();
  await tap("Next match");
  await page.getByText("2/2").waitFor();
  await page
    .getByRole("link", { name: "I bought the gate." })
    .getByTestId("match")
    .waitFor();
  expect(await app.accessFaults()).toEqual([]);
  await app.screenshot("record-find");
  await tap("Close");

  await choose("Ask about this");
  await page.getByText("About “Garden”").waitFor();
  await tap("Ask about the whole diary");
  await page.goBack();
  await choose("Ask about this");
  const field = page.getByRole("textbox");
  await field.press("Enter");
  await page.getByText("Type a question.").waitFor();
  await field.fill("why ".repeat(300));
  await tap("Send");
  await page.getByText("Ask in up to 1000 characters.").waitFor();
  await field.fill("Who bought the gate?");
  await tap("Send");
  const card = page.getByRole("link", {
    name: /geliehen.*Rough translation.*Garden/,
  });
  await card.getByTestId("match").getByText("bought").waitFor();
  expect(await page.getByRole("link", { name: /car park/ }).count()).toBe(0);
  await app.screenshot("assistant-about-record");
  expect(app.errors).toEqual([]);
});
