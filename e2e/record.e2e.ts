import { readFileSync } from "node:fs";

import { storeRecord } from "@/test-utils/test-diary";

import { openApp } from "./harness";
import { visit } from "./sample-diary/layout-faults";
import { giveAudio, storeSampleDiary } from "./sample-diary/sample-diary";

const openMeeting = () =>
  openApp({
    seed: storeSampleDiary,
    route: ({ meeting }) => `/record/${meeting.record.id}`,
  });
const button = (page, name) =>
  page.getByRole("button", { name, exact: typeof name === "string" });
const sentence = (page, name) => page.getByRole("link", { name });
const positionOf = async (page) =>
  Number(await page.getByRole("slider").getAttribute("aria-valuenow"));
const currentLine = (page, text) =>
  page.locator("[aria-current]", { hasText: text });

/** Keeps the page's audio element, and where each playback began. */
const watchAudio = (page) =>
  page.evaluate(`{
    const play = Audio.prototype.play;
    window.began = [];
    Audio.prototype.play = function () { window.audio = this; began.push(this.currentTime); return play.call(this); };
  }`);

test("markers, lines and the waveform seek, and the spoken line is followed", async () => {
  const { page, errors } = await openMeeting();
  await watchAudio(page);
  await button(page, "Marker at 0:20").click();
  await page.waitForFunction(() => window.audio?.currentTime > 20.2);
  await sentence(page, /^Conozco/).click();
  await currentLine(page, "Then let’s switch").waitFor();
  await page.getByRole("tab", { name: /Notes/ }).click();
  await button(page, /^The asparagus supplier/).click();
  await page.waitForFunction(() => window.began.length === 3);
  expect(await page.evaluate("began")).toEqual([20, 10, 5]);
  await button(page, "Show the playing line").click();

  await button(page, "Speed 1×").click();
  await page.waitForFunction(() => window.audio.playbackRate === 1.25);
  await button(page, "Pause").click();
  await button(page, "Play").waitFor();
  const { width } = await page.getByRole("slider").boundingBox();
  await page
    .getByRole("slider")
    .click({ position: { x: width * 0.75, y: 20 } });
  await currentLine(page, "book the photographer").waitFor();
  expect(await positionOf(page)).toBe(31);
  await button(page, "Back 10 seconds").click();
  await page.waitForFunction(
    () => Math.floor(window.audio.currentTime) === 21 && window.audio.paused,
  );

  await button(page, "Play").click();
  await button(page, "Back").click();
  await page.waitForFunction(() => window.audio.paused);
  expect(errors).toEqual([]);
});

test("a link opens a long transcript at its line, and the end can be reached by scrolling", async () => {
  const seed = async (diary) => {
    const lines = Array.from({ length: 600 }, (_, index) => ({
      text: `Line number ${index}.`,
      startMs: index * 100,
      speaker: "AB"[(index >> 2) % 2],
    }));
    const stored = await storeRecord(diary, lines);
    await giveAudio(diary, stored.record.id, 60);
    return stored;
  };
  const { page, seeded } = await openApp({
    seed,
    route: ({ record, segments }) =>
      `/record/${record.id}?segment=${segments[450].id}`,
  });
  await page.waitForFunction(() => {
    const line = document.querySelector("[aria-current]");
    const top = line?.getBoundingClientRect().top;
    return (
      line?.textContent === "Line number 450." &&
      top > 60 &&
      top < innerHeight / 2
    );
  });
  expect(await positionOf(page)).toBe(45);

  await button(page, "Back").click();
  await page.getByText(seeded.record.title).click();
  await page.getByText("Line number 3.", { exact: true }).hover();
  while (!(await page.getByText("Line number 599.").count()))
    await page.mouse.wheel(0, 4000);
});

test("the translation toggles, and a missing model, a queue and a failure each say what to do", async () => {
  const { page, seeded } = await openMeeting();
  await page.getByText("I know a farm that’s closer.").waitFor();
  await page.getByRole("checkbox", { name: "Translation" }).click();
  await page
    .getByText("I know a farm that’s closer.")
    .waitFor({ state: "detached" });

  for (const [name, text] of [
    ["document", "Download the translation model"],
    ["waiting", "Transcription starts after the model downloads"],
    ["failed", "This video has no sound."],
  ]) {
    await visit(page, `/record/${seeded[name].record.id}`);
    await page.getByText(text).filter({ visible: true }).waitFor();
  }
  await button(page, "Retry").waitFor();
  await visit(page, "/record/none");
  await page.getByText("This record was deleted").waitFor();
});

test("a line is edited, its correction remembered, and the record renamed and shared", async () => {
  const { page, device } = await openApp({
    seed: (diary) => storeRecord(diary, ["We met Kathryn at the station."]),
    route: ({ record }) => `/record/${record.id}`,
  });
  await sentence(page, /^We met/).click();
  await button(page, "Edit").click();
  await page.getByRole("textbox").fill("We met Catherine at the station.");
  await button(page, "Close").click();
  await page.getByText("Discard your changes?").waitFor();
  await button(page, "Cancel").click();
  await button(page, "Save").click();
  await button(page, "Remember").click();
  await sentence(page, /^We met Catherine/).waitFor();

  await page.getByRole("heading", { name: "Station, Catherine" }).click();
  await page.getByRole("textbox", { name: "Title" }).fill("<b>Trip</b>");
  await page.keyboard.press("Enter");
  await page.getByRole("heading", { name: "<b>Trip</b>" }).waitFor();
  expect(
    await device.database.query("SELECT heard, meant FROM corrections"),
  ).toEqual([{ heard: "Kathryn", meant: "Catherine" }]);

  await button(page, "Share").click();
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    page.getByRole("menuitem", { name: "Markdown" }).click(),
  ]);
  expect(readFileSync(await download.path(), "utf8")).toMatch(
    /^# \\<b\\>Trip.*We met Catherine at the station\./s,
  );
});
