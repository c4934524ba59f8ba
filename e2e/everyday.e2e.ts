import { readFileSync } from "node:fs";

import { addMarker } from "@/services/database";
import { storeRecord } from "@/test-utils/test-diary";

import { openApp } from "./harness";
import { giveAudio } from "./sample-diary/sample-diary";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const link = (page, name) => page.getByRole("link", { name });
const pick = (page, name) => page.getByRole("menuitem", { name }).click();
const agree = (page) => button(page.getByRole("dialog"), "Delete").click();
const clipboard = (page) => page.evaluate("navigator.clipboard.readText()");

const openMemo = () =>
  openApp({
    async seed(diary) {
      const { record } = await storeRecord(
        diary,
        [
          "The van is back.",
          "My PIN is 4711.",
          "Thanks for watching.",
          "It runs well.",
        ].map((text, index) => ({
          text,
          startMs: index * 3000,
          endMs: index * 3000 + 2900,
        })),
      );
      const { id: recordId, createdAt } = record;
      await giveAudio(diary, recordId, 14);
      await diary.commit([
        addMarker({ id: "marker", recordId, atMs: 11_000, createdAt }),
      ]);
      return record;
    },
    route: ({ id }) => `/record/${id}`,
  });

test("a memo reads as a paragraph, whose lines are copied and deleted", async () => {
  const { page, device, errors } = await openMemo();
  await page.context().grantPermissions(["clipboard-read", "clipboard-write"]);
  await page
    .getByRole("main")
    .getByText("The van is back. My PIN is 4711.")
    .waitFor();
  expect(await button(page, "Edit").count()).toBe(0);

  await link(page, "My PIN").click();
  await button(page, "Copy").click();
  await page.getByText("Copied").waitFor();
  expect(await clipboard(page)).toBe("My PIN is 4711.");
  await button(page, "More for this line").click();
  await pick(page, "Delete the line");
  await agree(page);
  await link(page, "My PIN").waitFor({ state: "detached" });

  await link(page, "Thanks for").click();
  await button(page, "Edit").click();
  await page.getByRole("textbox").fill("");
  await button(page, "Save").click();
  await link(page, "Thanks for").waitFor({ state: "detached" });
  expect(await device.database.query("SELECT text FROM segments")).toEqual([
    { text: "The van is back." },
    { text: "It runs well." },
  ]);

  await page.getByText("Copied").waitFor({ state: "detached" });
  await button(page, "Share").click();
  await pick(page, "Copy the text");
  await page.getByText("Copied").waitFor();
  expect(await clipboard(page)).toMatch(/^The van is back\.\s+It runs well\.$/);
  expect(errors).toEqual([]);
});

test("a marker's row plays, the marker is labelled and removed, and the audio goes without the text", async () => {
  const { page, device, seeded } = await openMemo();
  await link(page, "Marker at 0:11").click();
  await page.locator("[aria-current]", { hasText: "It runs well." }).waitFor();
  await button(page, "Label").click();
  await page.getByRole("textbox").fill("The verdict");
  await button(page, "Save").click();
  await link(page, "0:11 · The verdict").waitFor();
  await button(page, "Remove").click();
  await link(page, "0:11").waitFor({ state: "detached" });

  await button(page, "More").click();
  await pick(page, "Delete the audio");
  await agree(page);
  await page.getByText("Audio deleted").waitFor();
  await page.getByRole("slider").waitFor({ state: "detached" });
  await link(page, "The van is back.").waitFor();
  expect(await device.files.size(`records/${seeded.id}/audio.wav`)).toBeFalsy();
});

test("a note is typed on the Timeline, and several records are shared and deleted together", async () => {
  const { page, device, errors } = await openApp({
    async seed(diary) {
      for (const title of ["Plumber", "School"])
        await storeRecord(diary, [`About the ${title}.`], { title });
    },
  });
  await button(page, "Write").click();
  const { x, y } = await page.getByText("New note").boundingBox();
  await page.getByText("New note").hover();
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 200, { steps: 8 });
  await page.mouse.up();
  await page.getByRole("dialog").waitFor({ state: "detached" });

  await button(page, "Write").click();
  await page.getByRole("textbox").fill("Took my pills.");
  await button(page, "Save").click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await page.getByText("Took my pills.").click({ delay: 800 });
  await page.getByRole("checkbox", { name: /^Plumber/ }).click();
  await page.getByText("2 selected").waitFor();

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    button(page, "Share").click(),
  ]);
  const shared = readFileSync(await download.path(), "utf8");
  expect(shared).toMatch(/About the Plumber\..*Took my pills\./s);
  expect(shared).not.toContain("School");

  await button(page, "Delete").click();
  await page.getByText("Delete 2 records?").waitFor();
  await agree(page);
  await page.getByText("Records deleted").waitFor();
  expect(await device.database.query("SELECT title FROM records")).toEqual([
    { title: "School" },
  ]);
  expect(errors).toEqual([]);
});

test("a recording made after going to an earlier date is in sight", async () => {
  const { page } = await openApp({
    seed: (diary) => storeRecord(diary, ["Words."], { title: "Earlier" }),
  });
  await button(page, "Go to a date").click();
  await button(page, "Previous month").click();
  await page.getByRole("button", { name: / 15, \d+/ }).click();
  await page.getByText("No records that early").waitFor();
  await button(page, "Record").click();
  await page.getByRole("timer").getByText("0:02").waitFor();
  await button(page, "Stop").click();
  await page.waitForURL(/\/record\//);
  await button(page, "Back").click();
  await page.getByRole("button", { name: /^Voice note/ }).waitFor();
  expect(await page.getByText("No records that early").count()).toBe(0);
});
