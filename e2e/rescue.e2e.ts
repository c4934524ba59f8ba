import fs from "node:fs";
import path from "node:path";

import { exportedBytes } from "@/test-utils/diary-contents";
import { openTestDiary, storeRecord } from "@/test-utils/test-diary";

import { openApp } from "./harness";

async function storeWalk(diary) {
  const { record } = await storeRecord(diary, ["We saw two herons."], {
    title: "River walk",
  });
  await diary.audio.append(record.id, new Int16Array(16_000).fill(900));
  await diary.audio.seal(record.id);
  return exportedBytes(diary);
}

async function restore(page, bytes) {
  const [chooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    page.getByRole("button", { name: "Restore from an export" }).click(),
  ]);
  await chooser.setFiles({
    name: "diary.zip",
    mimeType: "application/zip",
    buffer: Buffer.from(bytes),
  });
}

test("a damaged diary opens, offers Restore, and lets its damaged copy be deleted", async () => {
  const app = await openApp({
    async seed(diary) {
      const zip = await storeWalk(diary);
      await diary.close();
      const file = path.join(diary.folders.home, "diary.sqlite");
      const bytes = fs.readFileSync(file);
      const page = bytes.indexOf("We saw two herons.") & ~4095;
      fs.writeFileSync(file, bytes.fill(0, page, page + 4096));
      return zip;
    },
  });
  const { page } = app;
  await page.getByText("The diary's database was damaged.").waitFor();
  await page.getByText("River walk").waitFor();
  expect(await app.accessFaults()).toEqual([]);

  await restore(page, app.seeded);
  await page.getByText("Records repaired: 1").waitFor();
  await page.getByText("We saw two herons.").waitFor();
  expect(await page.getByText("database was damaged").count()).toBe(0);

  await page.goto("/settings/data");
  await page.getByRole("button", { name: "Delete the damaged copy" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await page
    .getByText("The damaged database is kept")
    .waitFor({ state: "detached" });
  expect(await app.device.files.list("damaged")).toEqual([]);
  expect(app.errors).toEqual([]);
});

test("onboarding restores an export, with its languages", async () => {
  const source = await openTestDiary();
  await source.settings.update({ uiLang: "de", nativeLang: "de" });
  const zip = await storeWalk(source);
  await source.settings.update({ uiLang: "en" });
  const { page } = await openApp({ settings: { onboarded: false } });
  await restore(page, zip);
  await page.getByText("1 Eintrag wiederhergestellt.").waitFor();
  await page.getByRole("button", { name: "Später" }).click();
  await page.getByText("River walk").waitFor();
});

test("a restore that fails after its screen was left says so", async () => {
  const { promise: left, resolve: leave } = Promise.withResolvers();
  const { page } = await openApp({
    route: "/settings",
    device: ({ files }) => ({
      files: {
        ...files,
        async remove(file) {
          if (file === "scratch/restore") await left;
          return files.remove(file);
        },
      },
    }),
  });
  await page.getByText("Your data").click();
  await restore(page, Buffer.from("Dear diary"));
  await page.getByRole("button", { name: "Back" }).last().click();
  await page.getByText("Last export").waitFor({ state: "detached" });
  leave();
  await page.getByText("This file is not a Voice Diary export.").waitFor();
});
