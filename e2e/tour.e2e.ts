import { globSync } from "node:fs";

import { MESSAGES } from "@/localization";

import { openApp } from "./harness";
import { layoutFaults, visit } from "./sample-diary/layout-faults";
import { storeSampleDiary } from "./sample-diary/sample-diary";

const ROUTES = globSync("**/[!_+]*.tsx", { cwd: "app" })
  .map((file) => `/${file.replace(/\/?(index)?\.tsx$/, "")}`)

  // Onboarding comes last, since the Timeline is out of reach once it shows.
  .sort((a, b) => Number(a === "/onboarding") - Number(b === "/onboarding"));

// With TOUR_PICTURES=FOLDER, every screen is also saved at both widths and in both schemes.
const PICTURES = process.env.TOUR_PICTURES;
const LOOKS = [360, 430].flatMap((width) =>
  ["light", "dark"].map((colorScheme) => ({ width, colorScheme })),
);

function stopsOf(route, sample) {
  if (route === "/record/[id]")
    return Object.entries(sample).map(([name, { record }]) => [
      `record-${name}`,
      `/record/${record.id}`,
    ]);
  if (route === "/recap/[day]")
    return [["recap", `/recap/${sample.meeting.record.dayKey}`]];
  return [[route.slice(1).replace("/", "-") || "timeline", route]];
}

async function openOnboarding({ device, page }) {
  await device.database.write([
    { sql: "DELETE FROM settings WHERE name = 'onboarded'" },
  ]);
  await page.goto("/onboarding");
}

describe.each([
  ["en", "light"],
  ["de", "dark"],
  ["ja", "light"],
])("in %s", (language, colorScheme) => {
  test(`every screen passes axe in ${colorScheme}, fits its text, logs no error and asks nothing of the network`, async () => {
    const app = await openApp({
      seed: storeSampleDiary,
      language,
      colorScheme,
      width: 360,
      height: 780,
      settings: { nativeLang: "en" },
    });
    const { page } = app;
    await page.emulateMedia({ reducedMotion: "reduce" });
    await page.getByText("Morning walk").waitFor();
    const loading = page.getByRole("progressbar", {
      name: MESSAGES[language].common.loading,
    });
    const faults = [];

    for (const [name, address] of ROUTES.flatMap((route) =>
      stopsOf(route, app.seeded),
    )) {
      if (name === "onboarding") await openOnboarding(app);
      else await visit(page, address);
      if (name === "search") await page.locator("input").fill("farm");
      if (name === "search") await page.getByRole("link").first().waitFor();
      await page.getByRole("heading").first().waitFor();
      await loading.first().waitFor({ state: "hidden" });
      const found = [
        ...(await app.accessFaults()),
        ...(await layoutFaults(page)),
        ...app.errors.splice(0),
      ];
      faults.push(...found.map((fault) => `${name}: ${fault}`));
      if (!PICTURES) continue;
      for (const look of [...LOOKS, { width: 360, colorScheme }]) {
        await page.setViewportSize({ width: look.width, height: 780 });
        await page.emulateMedia({ colorScheme: look.colorScheme });
        await page.waitForTimeout(200);
        await app.screenshot(
          `${PICTURES}/${language}-${look.width}-${look.colorScheme}/${name}`,
        );
      }
    }
    expect(faults).toEqual([]);
    expect(app.outsideRequests).toEqual([]);
  }, 900_000);
});
