import path from "node:path";

import AxeBuilder from "@axe-core/playwright";

import type { InterfaceLanguage } from "@/constants";
import { builtPages, startServer } from "@/desktop/server/server";
import type { Settings } from "@/models";
import type { Device } from "@/native";
import { createNodeDevice } from "@/native/node-device";
import type { Diary } from "@/services";
import { openTestDiary, temporaryFolder } from "@/test-utils/test-diary";

import { launchChromium } from "./chromium";
import { devPages } from "./dev-pages";

const ROOT = path.resolve(__dirname, "../..");
const WAIT_MS = 60_000;

export interface AppOptions<Seeded> {
  /** The first route, or a function from what `seed` returned to it. */
  route?: string | ((seeded: Seeded) => string);
  /** Fills the diary before the app opens it. */
  seed?: (diary: Diary) => Promise<Seeded>;
  /** Onboarding and the consent notice are done unless this says otherwise. */
  settings?: Partial<Settings>;
  home?: string;
  /** The models' folder. It is empty by default. */
  models?: string;
  /** Replaces abilities on the computer's side, such as `http` or `system.memoryBytes`. */
  device?: (real: Device) => Partial<Device>;
  /** A WAV file, or "denied". */
  microphone?: string;
  width?: number;
  height?: number;
  colorScheme?: "light" | "dark";
  language?: InterfaceLanguage;
  timeZone?: string;
}

const closers = new Set<() => Promise<void>>();

/** Opens the real app in Chromium, over its own loopback server and diary. Jest closes it after the test. */
export async function openApp<Seeded = undefined>({
  route = "/",
  home = temporaryFolder(),
  models = temporaryFolder(),
  width = 390,
  height = 844,
  language = "en",
  ...options
}: AppOptions<Seeded> = {}) {
  const folders = { home, models };
  const seeding = await openTestDiary({ ...folders, device: options.device });
  await seeding.settings.update({
    onboarded: true,
    consentNoticeSeen: true,
    uiLang: language,
    nativeLang: language,
    ...options.settings,
  });
  const seeded = (await options.seed?.(seeding)) as Seeded;
  await seeding.close();

  const real = createNodeDevice(folders);
  real.system = { ...real.system, memoryBytes: 8 * 2 ** 30 };
  const device = { ...real, ...options.device?.(real) };
  const outsideRequests: string[] = [];
  device.http = logged(device.http, outsideRequests);
  const metroUrl = process.env.VOICE_DIARY_METRO;
  const pages = metroUrl
    ? devPages(metroUrl)
    : builtPages(path.join(ROOT, "dist/web"));
  const server = await startServer({ device, folders, pages });
  const browser = await launchChromium(options.microphone);

  async function close() {
    if (!closers.delete(close)) return;
    await browser.close();
    await server.close();
    await device.database.close();
  }
  closers.add(close);

  const context = await browser.newContext({
    viewport: { width, height },
    colorScheme: options.colorScheme ?? "light",
    locale: language,
    timezoneId: options.timeZone,
    baseURL: server.origin,
  });
  context.setDefaultTimeout(WAIT_MS);
  context.setDefaultNavigationTimeout(5 * WAIT_MS);
  context.on("request", (request) => {
    const url = request.url();
    if (/^https?:/.test(url) && !url.startsWith(`${server.origin}/`))
      outsideRequests.push(url);
  });
  const page = await context.newPage();
  const errors: string[] = [];
  const buildErrors: Promise<string>[] = [];
  page.on("pageerror", (error) => errors.push(error.stack ?? error.message));
  page.on("console", (line) => {
    if (line.type() === "error") errors.push(line.text());
  });
  page.on("response", (response) => {
    if (
      response.request().resourceType() === "script" &&
      response.status() >= 400
    )
      buildErrors.push(response.text().catch(() => response.url()));
  });

  const first = new URL(
    typeof route === "string" ? route : route(seeded),
    server.origin,
  );
  first.searchParams.set(
    "token",
    new URL(server.launchUrl).searchParams.get("token")!,
  );
  await page.goto(first.href);
  if (buildErrors.length)
    throw new Error(
      `The app did not build: ${(await buildErrors[0]).slice(0, 2000)}`,
    );

  return {
    page,
    seeded,
    folders,
    /** The computer's side of the running app: its database and files. */
    device,
    /** Addresses that the page, or the app through `http`, asked for. */
    outsideRequests,
    /** Uncaught errors and console errors of the page. */
    errors,
    close,
    /** Saves a PNG under .cache/screenshots, or at an absolute path, and returns its path. */
    async screenshot(name: string) {
      const file = path.resolve(
        ROOT,
        ".cache/screenshots",
        name.replace(/(\.png)?$/, ".png"),
      );
      await page.evaluate("document.fonts.ready");
      await page.screenshot({ path: file, animations: "disabled" });
      return file;
    },
    /** What axe finds against WCAG 2.2 A and AA, one line for each element. */
    async accessFaults() {
      const { violations } = await new AxeBuilder({ page })
        .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
        .analyze();
      return violations.flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html, failureSummary }) =>
            `${id}: ${html.slice(0, 200)} ${failureSummary}`,
        ),
      );
    },
  };
}

function logged<Ability extends object>(ability: Ability, urls: string[]) {
  const entries = Object.entries(ability).map(([name, method]) => [
    name,
    (...args: unknown[]) => {
      urls.push(...(JSON.stringify(args).match(/https?:\/\/[^"]+/) ?? []));
      return method(...args);
    },
  ]);
  return Object.fromEntries(entries) as Ability;
}

Object.assign(globalThis, {
  closeOpenApps: () => Promise.all([...closers].map((close) => close())),
});
