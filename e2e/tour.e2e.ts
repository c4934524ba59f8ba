import { globSync } from "node:fs";

import { i18n, MESSAGES } from "@/localization";

import { openApp } from "./harness";
import { layoutFaults, visit } from "./sample-diary/layout-faults";
import { storeSampleDiary } from "./sample-diary/sample-diary";

const ROUTES = globSync("**/[!_+]*.tsx", { cwd: "app" })
  .map((file) => `/${file.replace(/\/?(index)?\.tsx$/, "")}`)

  // Onboarding comes last, since the Timeline is out of reach once it shows.
  .sort((a, b) => Number(a === "/onboarding") - Number(b === "/onboarding"));

// With TOUR_PICTURES=FOLDER, every screen is also saved in both schemes.
const PICTURES = process.env.TOUR_PICTURES;

/** What a stop goes on to without a dialog, after all that opens over it. */
const AFTER_STOPS = {
  "record-memo": {
    find: [
      ["button", "common.more"],
      ["menuitem", "search.find.title"],
    ],
  },
  onboarding: {
    models: [["button", "common.continue"]],
    microphone: [["button", "common.notNow"]],
  },
};

/** What can be opened over a stop, as the controls to tap: a role, and a text's key or the name itself. */
const OVER_STOPS = {
  timeline: {
    note: [["button", "timeline.note.type"]],
    calendar: [["button", "timeline.jump.title"]],
  },
  "record-memo": {
    menu: [["button", "common.more"]],
    edit: [
      ["link", /^It should come back/],
      ["button", "common.edit"],
    ],
    delete: [
      ["button", "common.more"],
      ["menuitem", "record.deleteAudio.action"],
    ],
  },
  "record-dentist": { owner: [["button", "people.chooseMyVoice"]] },
  "record-meeting": {
    notes: [["tab", /\d$/]],
    lines: [["tab", "record.transcript"]],
    speaker: [["button", /^Lucía$/]],
  },

  "settings-about": { licence: [["button", /^Silero VAD/]] },
};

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

    const tap = (role, name) =>
      page
        .getByRole(role, {
          name:
            typeof name === "string" ? i18n.t(name, { lng: language }) : name,
          exact: true,
        })
        .first()
        .click();

    async function inspect(name) {
      await loading.first().waitFor({ state: "hidden" });
      const found = [
        ...(await app.accessFaults()),
        ...(await layoutFaults(page)),
        ...app.errors.splice(0),
      ];
      faults.push(...found.map((fault) => `${name}: ${fault}`));
      if (!PICTURES) return;
      for (const scheme of [
        colorScheme === "dark" ? "light" : "dark",
        colorScheme,
      ]) {
        await page.emulateMedia({ colorScheme: scheme });
        await page.waitForTimeout(200);
        await app.screenshot(`${PICTURES}/${language}-${scheme}/${name}`);
      }
    }

    for (const [name, address] of ROUTES.flatMap((route) =>
      stopsOf(route, app.seeded),
    )) {
      if (name === "onboarding") await openOnboarding(app);
      else await visit(page, address);
      if (name === "search") await page.locator("input").fill("farm");
      if (name === "search") await page.getByRole("link").first().waitFor();
      await page.getByRole("heading").first().waitFor();
      await inspect(name);
      for (const [over, taps] of Object.entries(OVER_STOPS[name] ?? {})) {
        for (const [role, control] of taps) await tap(role, control);
        const opensDialog = taps.at(-1)[0] !== "tab";
        if (opensDialog) await page.getByRole("dialog").waitFor();
        await inspect(`${name}-${over}`);
        if (!opensDialog) continue;
        await page.keyboard.press("Escape");
        await page.getByRole("dialog").waitFor({ state: "detached" });
      }
      for (const [next, taps] of Object.entries(AFTER_STOPS[name] ?? {})) {
        for (const [role, control] of taps) await tap(role, control);
        await page.getByRole("dialog").waitFor({ state: "detached" });
        if (next === "find") await page.locator("input").fill("back");
        await inspect(`${name}-${next}`);
      }
    }
    expect(faults).toEqual([]);
    expect(app.outsideRequests).toEqual([]);
  }, 900_000);
});
