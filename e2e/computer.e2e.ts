import { spawn } from "node:child_process";
import { once } from "node:events";
import path from "node:path";

import { storeRecord, temporaryFolder } from "@/test-utils/test-diary";

import { openApp } from "./harness";
import { launchChromium } from "./harness/chromium";

test("a reload keeps the diary open, and a second tab waits until the first has closed", async () => {
  const { page } = await openApp({
    seed: (diary) => storeRecord(diary, ["Hello."], { title: "Harbour walk" }),
  });
  await page.getByText("Harbour walk").waitFor();
  expect(page.url()).not.toContain("token");
  await page.reload();
  await page.getByText("Harbour walk").waitFor();

  const second = await page.context().newPage();
  await second.goto(page.url());
  await second.getByText("open in another tab").waitFor();
  await page.close();
  await second.getByRole("button", { name: /Retry|Try again/ }).click();
  await second.getByText("Harbour walk").waitFor();
});

test("a link does not open the microphone without a tap", async () => {
  const { page, device } = await openApp({ route: "/recorder?start=1" });
  const record = page
    .getByRole("button", { name: "Record", exact: true })
    .last();
  await record.waitFor();
  await page.waitForTimeout(1500);
  expect(await device.database.query("SELECT id FROM records")).toEqual([]);
  await record.click();
  await page.getByRole("button", { name: "Stop" }).waitFor();
});

// With a development server there may be no exported build, and this would wait for one.
(process.env.VOICE_DIARY_METRO ? test.skip : test)(
  "npm start prints an address at which the app opens, and Ctrl-C ends it",
  async () => {
    const child = spawn(
      process.execPath,
      [
        path.join(__dirname, "../scripts/run.js"),
        "start",
        "--no-download",
        "--port",
        "0",
      ],
      {
        env: {
          ...process.env,
          NODE_ENV: undefined,
          VOICE_DIARY_HOME: temporaryFolder(),
          VOICE_DIARY_MODELS: temporaryFolder(),
        },
        stdio: ["ignore", "pipe", "ignore"],
      },
    );
    const ended = once(child, "close");
    const browser = await launchChromium();
    try {
      const [address] = await Promise.race([once(child.stdout, "data"), ended]);
      const page = await browser.newPage({ locale: "en" });
      await page.goto(String(address).trim());
      await page.waitForURL(/\/onboarding/);
    } finally {
      child.kill("SIGINT");
      await browser.close();
    }
    expect(await ended).toEqual([0, null]);
  },
);
