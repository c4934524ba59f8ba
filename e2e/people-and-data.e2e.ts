import fs from "node:fs";

import { UNCLEAR_TEXT } from "@/constants";
import { speakersTable } from "@/services/database";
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

test("a first conversation asks who the owner is, a name is corrected there and in earlier records, and unclear speech plays", async () => {
  const app = await openApp({
    route: ({ record }) => `/record/${record.id}`,
    async seed(diary) {
      await storeRecord(diary, ["Kathryn rang.", "We liked Kathryn Street."], {
        title: "Monday",
      });
      const talk = await storeRecord(
        diary,
        [
          { speaker: "1", text: "Take one tablet every morning, with food." },
          { speaker: "2", text: "I will ask Kathryn to fetch them." },
          { speaker: "2", text: UNCLEAR_TEXT, lang: "und" },
        ],
        { title: "At the doctor's" },
      );
      await diary.audio.append(talk.record.id, new Int16Array(15 * 16_000));
      await diary.audio.seal(talk.record.id);
      await diary.commit(
        talk.speakers.map(({ id }, index) =>
          speakersTable.update(id, {
            labelIsDefault: true,
            voiceModel: "test",
            voiceEmbedding: Float32Array.of(index, 1 - index),
          }),
        ),
      );
      await diary.speakers.identify(talk.record.id);
      return talk;
    },
  });
  const { page } = app;
  const button = (name) => page.getByRole("button", { name }).last();
  const column = async (sql) =>
    (await app.device.database.query(sql)).flatMap(Object.values);

  await button("Choose my voice").waitFor();
  await app.screenshot("owner-question");
  await button("Choose my voice").click();
  await app.screenshot("owner-choices");
  expect(await app.accessFaults()).toEqual([]);
  await button(/^I will ask Kathryn/).click();
  await button("Choose my voice").waitFor({ state: "detached" });
  await expectLabels(["Other person", "Me", "Me"]);

  await page.getByRole("tab", { name: "Transcript" }).click();
  // The chips follow the database a moment later, and until then "Other person" is the second one.
  await page.waitForFunction(() =>
    /Other person[^]*Take one tablet[^]*I will ask/.test(
      document.body.innerText,
    ),
  );
  for (const [chip, name] of [
    [/Other person/, "Wendy"],
    [/Wendy/, "Wendy Brown"],
  ]) {
    await button(chip).click();
    await button("Name this speaker").click();
    await page.getByLabel("Name", { exact: true }).fill(name);
    await button("Save").click();
    await page
      .getByLabel("Name", { exact: true })
      .waitFor({ state: "detached" });
  }
  await app.screenshot("rename-question");
  await page.getByRole("radio", { name: /^Rename to Wendy Brown/ }).click();
  await expectLabels(["Wendy Brown", "Me", "Me"]);
  expect(await column("SELECT name FROM people")).toEqual(["Wendy Brown"]);

  await page.getByRole("link", { name: /^I will ask/ }).click();
  await button("Edit").click();
  await page.getByRole("textbox").fill("I will ask Catherine to fetch them.");
  await button("Save").click();
  await page.getByRole("checkbox", { name: /Catherine Street/ }).click();
  await app.screenshot("correction-preview");
  await button("Remember").click();
  await button("Remember").waitFor({ state: "detached" });
  expect(
    await column("SELECT text FROM segments ORDER BY seq LIMIT 2"),
  ).toEqual(["Catherine rang.", "We liked Kathryn Street."]);

  await page.getByRole("link", { name: "[unclear]" }).click();
  await button("Pause").waitFor();
  await app.screenshot("unclear");
  expect(app.errors).toEqual([]);

  async function expectLabels(labels) {
    await button(new RegExp(labels[0])).waitFor();
    expect(await labelsOf(app)).toEqual(labels);
  }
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
