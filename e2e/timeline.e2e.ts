import { existsSync } from "node:fs";
import path from "node:path";

import { speakersTable } from "@/services/database";
import { storeRecord } from "@/test-utils/test-diary";

import { openApp } from "./harness";
import { giveAudio } from "./sample-diary/sample-diary";

const button = (page, name) => page.getByRole("button", { name, exact: true });
const shown = (page, text) =>
  page.getByText(text, { exact: true }).filter({ visible: true });

test("acceptance check 9: default titles and “Me” follow the interface language, and a custom title stays", async () => {
  const { page } = await openApp({
    async seed(diary) {
      await storeRecord(diary, ["Ours."], { title: "Budget talk" });
      const { speakers } = await storeRecord(diary, [
        { speaker: "?", text: "Mine." },
      ]);
      await diary.commit([
        speakersTable.update(speakers[0].id, { labelIsDefault: true }),
      ]);
      await diary.speakers.thisIsMe(speakers[0].id);
    },
  });
  await shown(page, "Voice note").click();
  await button(page, "Me").waitFor();
  await button(page, "Back").click();

  await button(page, "Menu").click();
  await page.getByRole("menuitem", { name: "Settings" }).click();
  await shown(page, "Languages").click();
  await shown(page, "App language").click();
  await page.getByRole("radio", { name: "日本語" }).click();
  await shown(page, "アプリの言語").waitFor();
  await button(page, "戻る").click();
  await shown(page, "設定").waitFor();
  await button(page, "戻る").click();

  await shown(page, "Budget talk").waitFor();
  await shown(page, "音声メモ").click();
  await button(page, "自分").waitFor();
});

test("acceptance check 11: a deleted record leaves the Timeline and search, and its audio is removed", async () => {
  const { page, seeded, folders, errors } = await openApp({
    async seed(diary) {
      const ids = [];
      for (const title of ["Swiped", "Opened"]) {
        const { record } = await storeRecord(diary, [`${title} marmalade.`], {
          title,
        });
        await giveAudio(diary, record.id, 2);
        await diary.queue.add(record.id, ["index"]);
        ids.push(record.id);
      }
      return ids;
    },
  });
  const hasAudio = () =>
    seeded.map((id) =>
      existsSync(path.join(folders.home, "records", id, "audio.wav")),
    );
  async function search() {
    await button(page, "Search").click();
    await page.locator("input").fill("marmalade");
  }
  expect(hasAudio()).toEqual([true, true]);

  const { x, y } = await shown(page, "Swiped").boundingBox();
  await page.mouse.move(x + 220, y + 10);
  await page.mouse.down();
  await page.mouse.move(x + 60, y + 10, { steps: 8 });
  await page.mouse.up();
  await button(page, "Delete").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Delete" })
    .click();
  await page.getByText("Record deleted").waitFor();
  expect(hasAudio()).toEqual([false, true]);

  await search();
  await page.getByRole("link", { name: /Opened marmalade/ }).waitFor();
  expect(
    await page
      .getByText(/Swiped/)
      .filter({ visible: true })
      .count(),
  ).toBe(0);
  await button(page, "Back").click();

  await shown(page, "Opened").click();
  await button(page, "More").click();
  await page.getByRole("menuitem", { name: "Delete", exact: true }).click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: "Delete" })
    .click();
  await shown(page, "No records yet").waitFor();
  while (hasAudio()[1]) await page.waitForTimeout(100);
  expect(errors).toEqual([]);
});

test("the Timeline pages to its end, jumps to a date, and opens a day's recap", async () => {
  const { page } = await openApp({
    async seed(diary) {
      for (let daysAgo = 0; daysAgo < 120; daysAgo++)
        await storeRecord(diary, ["Words."], {
          title: `${daysAgo} days ago`,
          createdAt: new Date(Date.now() - daysAgo * 86_400_000).toISOString(),
        });
    },
  });
  await shown(page, "1 days ago").hover();
  while (!(await shown(page, "119 days ago").count()))
    await page.mouse.wheel(0, 2000);

  await button(page, "Go to a date").click();
  await button(page, "Previous month").click();
  await page.getByRole("button", { name: / 15, \d+, has records/ }).click();
  await page.getByText(/ 15, \d+ and earlier/).waitFor();
  await page.getByRole("button", { name: /\b15\b.*Recap/ }).click();
  await page.waitForURL(/\/recap\/\d+-\d+-15$/);
  await button(page, "Back").click();
  await button(page, "Show the latest").click();
  await shown(page, "0 days ago").waitFor();
});
