import { DAY, storeDay } from "@/test-utils/everyday/day";
import { storeRecord } from "@/test-utils/test-diary";

import { openApp } from "./harness";

const REPORT = "I'll send the incident report to the client by Thursday.";

async function openDay(route, seed = storeDay) {
  const app = await openApp({
    settings: { places: true },
    width: 360,
    seed,
    route,
  });
  const button = (name) => app.page.getByRole("button", { name });
  return { app, page: app.page, button };
}

test("notes can be ticked, edited and added to, and all that survives Regenerate", async () => {
  const { app, page, button } = await openDay(
    (day) => `/record/${day.meeting.record.id}`,
  );
  await page.getByRole("tab", { name: /Notes/, selected: true }).waitFor();
  await page.getByRole("checkbox", { name: REPORT }).click();
  await button(/^Edit: Let's go with/).click();
  await page.getByRole("textbox").fill("Roll back the payment library");
  await button("Save").click();
  await button("Add a note").click();
  await page.getByRole("textbox").fill("Thank Priya");
  await button("Save").click();
  await page.getByRole("checkbox", { name: "Thank Priya" }).waitFor();

  const untouched =
    "SELECT id FROM notes WHERE NOT touched AND text LIKE '%release plan%'";
  const [before] = await app.device.database.query(untouched);
  await button("More for the notes").click();
  await page.getByText("Regenerate").click();
  while ((await app.device.database.query(untouched))[0].id === before.id)
    await page.waitForTimeout(100);
  await page.getByRole("checkbox", { name: REPORT, checked: true }).waitFor();
  expect(
    await page
      .getByText(/Roll back the payment|Thank Priya|Let's go with/)
      .allTextContents(),
  ).toEqual(["Roll back the payment library", "Thank Priya"]);
  expect(await app.accessFaults()).toEqual([]);
  expect(app.errors).toEqual([]);
});

test("To-dos gathers the open ones of all records, and a tick moves one to Done", async () => {
  const { app, page, button } = await openDay("/todos");
  await page.getByRole("checkbox", { name: /call Mum/ }).waitFor();
  await page.getByText("Others’").click();
  await page.getByText(/call Mum/).waitFor({ state: "detached" });
  await page.getByRole("heading", { name: /Mar 7/ }).waitFor();
  await page.getByRole("checkbox", { name: REPORT }).click();
  await page.getByText(REPORT).waitFor({ state: "detached" });
  expect(await app.accessFaults()).toEqual([]);
  await page.getByText("Done", { exact: true }).click();
  await button(/^I'll send the incident report/).click();
  await page.waitForURL(
    new RegExp(
      `/record/${app.seeded.meeting.record.id}\\?segment=${app.seeded.meeting.segments[6].id}`,
    ),
  );
});

test("one tap makes the Day Recap, whose lines lead to their records", async () => {
  const { app, page, button } = await openDay(
    `/recap/${DAY}`,
    async (diary) => {
      await storeRecord(diary, [], {
        createdAt: `${DAY}T23:00:00Z`,
        timeZone: "UTC",
        status: "failed",
      });
      return storeDay(diary);
    },
  );
  await button("Generate").click();
  await page.getByText("Covers 5 of 6 records").waitFor();
  await button("Name this place").last().click();
  await page.getByRole("textbox").fill("Sam's café");
  await button("Save").click();
  await button(/Sam's café/).waitFor();
  await page.getByRole("textbox").waitFor({ state: "detached" });
  expect(await app.accessFaults()).toEqual([]);
  await button(/Portuguese books/).click();
  await page.waitForURL(new RegExp(`/record/${app.seeded.lunch.record.id}`));
  expect([app.errors, app.outsideRequests]).toEqual([[], []]);
});
