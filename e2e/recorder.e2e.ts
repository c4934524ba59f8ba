import fs from "node:fs";
import path from "node:path";

import { RECEIPT_FILE } from "@/services/ai/models/installed";
import { tone } from "@/test-utils/scripted-microphone";
import { testModels } from "@/test-utils/test-models/test-models";
import {
  joinClips,
  speechClips,
  synthesizedClip,
  wavFile,
} from "@/test-utils/test-speech/test-speech";

import { openApp } from "./harness";

const MODEL_WAIT = { timeout: 240_000 };
const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });
const recorded = (page, seconds) =>
  page.waitForFunction(
    (least) => {
      const [minutes, rest] = (
        document.querySelector("[role=timer]")?.textContent ?? ""
      ).split(":");
      return minutes * 60 + Number(rest) >= least;
    },
    seconds,
    { timeout: 120_000, polling: 50 },
  );
const wordsOf = (text) => text.toLowerCase().match(/\p{L}+/gu);

async function rowsOnce(app, sql) {
  for (
    const deadline = Date.now() + MODEL_WAIT.timeout;
    Date.now() < deadline;
  ) {
    const rows = await app.device.database.query(sql);
    if (rows.length) return rows;
    await app.page.waitForTimeout(200);
  }
  throw new Error(`Nothing came of: ${sql}`);
}

test("acceptance check 1: 30 s of speech becomes a transcript, its translation and notes, with no network", async () => {
  const toDo = synthesizedClip("low-3");
  const clips = [
    ...speechClips("es", 2),
    ...speechClips("en", 1),
    toDo,
    ...speechClips("en", 4).slice(1),
  ];
  const { samples, parts } = joinClips(clips, 900);
  const app = await openApp({
    ...(await testModels("whisper-small", "minilm")),
    microphone: wavFile(samples),
    settings: { consentNoticeSeen: false },
  });
  const { page } = app;
  await button(page, "Record").click();
  await page.getByText("Ask before you record").waitFor();
  expect(await app.device.database.query("SELECT id FROM records")).toEqual([]);
  await button(page.getByRole("dialog"), "Start recording").click();
  await recorded(page, 30);
  const [live] = await rowsOnce(
    app,
    "SELECT text FROM segments ORDER BY startMs DESC",
  );
  await page.getByText(live.text).first().waitFor();
  await button(page, "Stop").click();

  await page.waitForURL(/\/record\/./);
  const [record] = await rowsOnce(
    app,
    "SELECT * FROM records WHERE status = 'ready' AND NOT EXISTS (SELECT 1 FROM jobs WHERE kind IN ('translate', 'notes'))",
  );
  const lines = await app.device.database.query(
    "SELECT * FROM segments ORDER BY startMs",
  );
  const heard = new Set(wordsOf(lines.map(({ text }) => text).join(" ")));
  const said = parts
    .filter(({ endMs }) => endMs < 30_000)
    .flatMap(({ clip }) => wordsOf(clip.text));
  expect(record.durationMs).toBeGreaterThanOrEqual(30_000);
  expect(
    said.filter((word) => heard.has(word)).length / said.length,
  ).toBeGreaterThan(0.6);

  const translated = lines.filter(({ translatedText }) => translatedText);
  expect(new Set(translated.map(({ lang }) => lang))).toEqual(new Set(["es"]));
  await page.getByText(translated[0].translatedText).first().waitFor();
  const [note] = await app.device.database.query(
    "SELECT text, segmentId FROM notes WHERE kind = 'todo'",
  );
  expect(lines.find(({ id }) => id === note.segmentId).text).toMatch(
    /send|sister/,
  );
  await page.getByRole("tab", { name: /Notes/ }).click();
  await page.getByText(note.text).last().waitFor();

  await button(page, "Back").click();
  await button(page, /Voice note/).waitFor();
  expect([app.errors, app.outsideRequests]).toEqual([[], []]);
}, 600_000);

test("acceptance check 4: a marker set at 0:20 plays from 0:20, in a recording that was paused and left", async () => {
  const app = await openApp({ microphone: wavFile(tone(440, 40)) });
  const { page } = app;
  await button(page, "Record").click();
  await recorded(page, 2);
  await button(page, "Pause").click();
  await page.getByText("Paused", { exact: true }).waitFor();
  expect(await app.accessFaults()).toEqual([]);
  await button(page, "Back").click();
  await button(page, "Search").click();
  await page
    .getByRole("navigation")
    .getByRole("button", { name: /Paused/ })
    .click();
  await button(page, "Resume").click();

  await recorded(page, 20);
  await button(page, "Marker").click();
  const [{ atMs }] = await rowsOnce(app, "SELECT atMs FROM markers");
  expect(atMs).toBeGreaterThanOrEqual(20_000);
  await recorded(page, atMs / 1000 + 2);
  await button(page, "Stop").click();
  await page.getByRole("slider").waitFor();
  await page.evaluate(`{
    const play = Audio.prototype.play;
    Audio.prototype.play = function () { window.began ??= this.currentTime; window.audio = this; return play.call(this); };
  }`);
  await button(page, /^Marker at 0:2/).click();
  await page.waitForFunction(() => window.audio?.currentTime > window.began);
  expect(await page.evaluate("began")).toBeCloseTo(atMs / 1000, 2);
  expect(
    await app.device.database.query(
      "SELECT reason FROM gaps WHERE reason = 'pause'",
    ),
  ).toHaveLength(1);
  expect(app.errors).toEqual([]);
});

test("acceptance check 12: without the model a record waits, also over a reload, and is transcribed when the download completes", async () => {
  // A download that has fetched its files, and has still to check them.
  const { models } = await testModels("whisper-small");
  fs.rmSync(path.join(models, "whisper-small", RECEIPT_FILE));
  const { samples } = joinClips(speechClips("en", 1));
  const app = await openApp({ models, microphone: wavFile(samples) });
  const { page } = app;
  await button(page, "Record").click();
  await recorded(page, Math.min(6, samples.length / 16_000));
  page.on("dialog", (dialog) => dialog.accept());
  await page.goto("/");

  await button(page, /Voice note/).click();
  await page
    .getByText("Transcription starts after the model downloads")
    .filter({ visible: true })
    .waitFor();
  expect(await app.device.database.query("SELECT status FROM records")).toEqual(
    [{ status: "queued" }],
  );
  await button(page, /: Whisper small$/).click();
  const [line] = await rowsOnce(
    app,
    "SELECT text FROM segments JOIN records ON records.id = recordId WHERE status = 'ready'",
  );
  await page.getByText(line.text).last().waitFor();
}, 600_000);

test("a killed recording that is opened before its recovery ends shows its audio and its state", async () => {
  let slowDisk;
  const app = await openApp({
    device: ({ database }) => ({
      database: {
        ...database,
        async query(sql, params) {
          if (sql.includes("audioPath IS NULL")) await slowDisk?.promise;
          return database.query(sql, params);
        },
      },
    }),
  });
  const { page } = app;
  await button(page, "Record").click();
  await recorded(page, 2);
  page.on("dialog", (dialog) => dialog.accept());
  slowDisk = Promise.withResolvers();
  await page.goto("/");

  await button(page, /Voice note/).click();
  await page.waitForURL(/\/record/);
  slowDisk.resolve();
  expect(page.url()).toMatch(/\/record\/./);
  await page
    .getByText("Transcription starts after the model downloads")
    .filter({ visible: true })
    .waitFor();
  await button(page, "Play").click();
  await button(page, "Pause").waitFor();
  expect(app.errors).toEqual([]);
});

test("a denied microphone is explained, and leaves no record", async () => {
  const app = await openApp({ microphone: "denied" });
  await button(app.page, "Record").click();
  await app.page.getByText("The microphone is off").waitFor();
  expect(await app.device.database.query("SELECT id FROM records")).toEqual([]);
});

test("low storage is warned of, and a full one stops the recording and keeps it", async () => {
  let free = 400e6;
  const app = await openApp({
    device: ({ files }) => ({
      files: { ...files, freeBytes: async () => free },
    }),
  });
  const { page } = app;
  await button(page, "Record").click();
  await page.getByText("Storage is running low").waitFor();
  free = 90e6;
  await page.getByText("Everything recorded so far is kept").waitFor();
  await button(page, "Close").last().click();
  await page.getByRole("slider").waitFor();
  const [{ durationMs }] = await app.device.database.query(
    "SELECT durationMs FROM records",
  );
  expect(durationMs).toBeGreaterThanOrEqual(10_000);
});
