import fs from "node:fs";

import { storeRecord } from "@/test-utils/test-diary";

import { openApp } from "./harness";

async function storeTalk(diary, title = "Garden talk") {
  const talk = await storeRecord(
    diary,
    [
      { speaker: "1", text: "Shall we plant tulips?" },
      { speaker: "2", text: "Tulips and leeks." },
      { speaker: "3", text: "And roses." },
    ],
    { title },
  );
  await diary.commit([
    {
      sql: "UPDATE speakers SET labelIsDefault = 1 WHERE recordId = ?",
      params: [talk.record.id],
    },
  ]);
  await diary.speakers.identify(talk.record.id);
  return talk;
}

const labelsOf = async ({ device }) =>
  (
    await device.database.query(
      "SELECT label FROM segments JOIN speakers ON speakers.id = speakerId ORDER BY seq",
    )
  ).map(({ label }) => label);

test("a speaker is named, merged and claimed from the transcript", async () => {
  const app = await openApp({
    seed: storeTalk,
    route: ({ record }) => `/record/${record.id}`,
  });
  const button = (name) => app.page.getByRole("button", { name }).last();

  await button(/Other person 2/).click();
  await button("Name this speaker").click();
  await app.page.getByLabel("Name", { exact: true }).fill("Ana");
  expect(await app.accessFaults()).toEqual([]);
  await button("Save").click();
  await button(/Ana/).waitFor();

  await button(/Other person/).click();
  await button("Same voice as…").click();
  await app.page.getByRole("radio", { name: "Ana" }).click();
  await button("Merge").click();
  await button(/Other person/).waitFor({ state: "detached" });
  expect(await labelsOf(app)).toEqual(["Me", "Ana", "Ana"]);

  await button(/Ana/).click();
  await button("This is me").click();
  await button(/Other person/).waitFor();
  expect(await labelsOf(app)).toEqual(["Other person", "Me", "Me"]);
  expect(app.errors).toEqual([]);
});

test("People are merged and deleted", async () => {
  const app = await openApp({
    route: "/people",
    async seed(diary) {
      const { speakers } = await storeTalk(diary);
      await diary.speakers.name(speakers[1].id, "Ben");
      await diary.speakers.name(speakers[2].id, "Benny");
    },
  });
  const { page } = app;
  await page.getByRole("button", { name: "More: Benny" }).click();
  await page.getByRole("menuitem", { name: "Merge with…" }).click();
  await page.getByRole("radio", { name: "Ben" }).click();
  await page.getByRole("button", { name: "Merge", exact: true }).click();
  await page.getByText("Benny", { exact: true }).waitFor({ state: "detached" });
  expect(await labelsOf(app)).toEqual(["Me", "Ben", "Ben"]);

  await page.getByRole("button", { name: "More: Ben" }).click();
  await page.getByRole("menuitem", { name: "Delete" }).click();
  await page.getByRole("button", { name: "Delete", exact: true }).click();
  await page.getByText("Nobody is named yet").waitFor();
  expect(await labelsOf(app)).toEqual(["Me", "Other person", "Other person 2"]);
});

test("the reminder leads to an export, which another diary restores; a cut copy is refused", async () => {
  const source = await openApp({
    async seed(diary) {
      await storeTalk(diary);
      await diary.commit([
        { sql: "UPDATE records SET addedAt = '2020-01-01T00:00:00.000Z'" },
      ]);
    },
  });
  await source.page.getByRole("button", { name: "Export everything" }).click();
  await source.page.getByText("Never").waitFor();
  const [download] = await Promise.all([
    source.page.waitForEvent("download"),
    source.page.getByRole("button", { name: "Export everything" }).click(),
  ]);
  await source.page.getByText("Exported 1 record.").waitFor();
  expect(await source.page.getByText("Never").count()).toBe(0);
  const zip = fs.readFileSync(await download.path());

  const { page } = await openApp({ route: "/settings/data" });
  async function restore(buffer) {
    const [chooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      page.getByRole("button", { name: "Restore from an export" }).click(),
    ]);
    await chooser.setFiles({
      name: "diary.zip",
      mimeType: "application/zip",
      buffer,
    });
  }
  await restore(zip.subarray(0, 2000));
  await page.getByText("This export is cut short").waitFor();
  await restore(zip);
  await page.getByText("Restored 1 record.").waitFor();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByText("Garden talk").waitFor();
});
