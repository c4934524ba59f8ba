import { storeRecord } from "@/test-utils/test-diary";

import { openApp } from "./harness";
import { layoutFaults } from "./sample-diary/layout-faults";

async function seed(diary) {
  const trip = await storeRecord(
    diary,
    [
      { speaker: "A", text: "The budget for the café is nearly spent." },
      {
        speaker: "B",
        text: "東京の予算は来週決めます。",
        lang: "ja",
        translatedText: "We will settle the Tokyo budget next week.",
      },
    ],
    { title: "Trip planning" },
  );
  await diary.speakers.name(trip.speakers[0].id, "Anna");
  const older = Array.from(
    { length: 45 },
    (_, at) => `Old budget remark number ${at + 1}.`,
  );
  await storeRecord(diary, older, {
    type: "chat",
    createdAt: "2024-05-04T12:00:00Z",
  });
  return trip;
}

test("search from the Timeline marks matches, filters them, pages, and opens the line", async () => {
  const app = await openApp({ seed, width: 360 });
  const { page, seeded } = app;
  const hits = page.getByRole("link");
  const choose = async (chip, option) => {
    await page.getByRole("button", { name: chip, exact: true }).click();
    await page.getByRole("radio", { name: option }).click();
  };
  await page.getByRole("button", { name: /^Search/ }).click();
  await page.getByText("Find anything that was said").waitFor();

  await page.getByRole("textbox").pressSequentially("BUDG");
  await hits
    .filter({ hasText: "Tokyo budget" })
    .getByTestId("match")
    .getByText("budg", { exact: true })
    .waitFor();
  expect([
    ...(await app.accessFaults()),
    ...(await layoutFaults(page)),
  ]).toEqual([]);
  await page.mouse.move(180, 500);
  for (
    let turns = 0;
    turns < 200 && !(await hits.filter({ hasText: "number 45" }).count());
    turns++
  ) {
    await page.mouse.wheel(0, 800);
    await page.waitForTimeout(100);
  }
  await hits.filter({ hasText: "number 45" }).waitFor();

  await choose("Person", "Anna");
  await hits.filter({ hasText: "Tokyo" }).waitFor({ state: "hidden" });
  await hits.filter({ hasText: "café" }).waitFor();
  await choose("Type", "Chat");
  await page.getByText("Nothing found").waitFor();
  await page.getByRole("button", { name: "Clear filters" }).click();
  await hits.filter({ hasText: "number 1." }).waitFor();
  await choose("Date", "Last 7 days");
  await hits.filter({ hasText: "number 1." }).waitFor({ state: "hidden" });

  await page.getByRole("textbox").fill("东京");
  await page.getByTestId("match").getByText("東京").click();
  await page.waitForURL(
    `**/record/${seeded.record.id}?segment=${seeded.segments[1].id}`,
  );
  expect(app.errors).toEqual([]);
});
