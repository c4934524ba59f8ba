import {
  replyWith,
  reroutedTo,
  startLocalServer,
  stopLocalServers,
} from "@/test-utils/local-server";
import { storeRecord } from "@/test-utils/test-diary";

import { openApp } from "./harness";
import { visit } from "./sample-diary/layout-faults";

afterAll(stopLocalServers);

async function seed(diary) {
  const { record } = await storeRecord(diary, [
    "We agreed that the garden party is on Friday afternoon.",
  ]);
  await diary.queue.add(record.id, ["index", "notes"]);
  return record;
}

test("acceptance check 7: offline, the recap says so; online, it has the weather", async () => {
  const daily = {
    weather_code: [61],
    temperature_2m_max: [20],
    temperature_2m_min: [10],
    precipitation_sum: [2.5],
  };
  const server = await startLocalServer(replyWith(200, { daily }));
  const link = { connection: "offline" };
  const app = await openApp({
    seed,
    route: "/settings/online",
    settings: { healthHelper: true },
    device: reroutedTo(server.origin, link),
    width: 430,
  });
  const { page } = app;
  await page.context().grantPermissions(["geolocation"]);
  await page
    .context()
    .setGeolocation({ latitude: 35.658581, longitude: 139.745433 });
  await page.getByRole("switch", { name: /Weather in the recap/ }).click();
  await page
    .getByRole("switch", { name: /Weather in the recap/, checked: true })
    .waitFor();

  await visit(page, `/recap/${app.seeded.dayKey}`);
  await page.getByRole("button", { name: "Generate" }).click();
  await page.getByText("weather unavailable offline").waitFor();
  expect(app.outsideRequests).toEqual([]);
  // The health helper is on, and a computer has no figures: they are missing, not zero.
  expect(await page.getByText("No data").count()).toBe(3);

  link.connection = "wifi";
  await page.getByRole("button", { name: "Regenerate" }).click();
  await page.getByText("Precipitation: 2.5 mm").waitFor();
  await page.getByText(/Open-Meteo\.com \(CC BY 4\.0\)/).waitFor();
  await app.screenshot("recap-extras");
  expect(app.outsideRequests).toEqual([
    expect.stringContaining(
      "api.open-meteo.com/v1/forecast?latitude=35.66&longitude=139.75&",
    ),
  ]);

  await visit(page, "/settings/health");
  const helper = page.getByRole("switch", { name: /Health helper/ });
  await app.screenshot("health-on");
  await helper.click();
  await page
    .getByRole("switch", { name: /Nudges/ })
    .waitFor({ state: "hidden" });
  await helper.click();
  await page.getByText(/Health data isn’t available/).waitFor();
  expect(await helper.isChecked()).toBe(false);
  expect(app.errors).toEqual([]);
});

test("cloud AI: a key is saved, the session is confirmed once, and a refusal falls back to the local answer", async () => {
  const server = await startLocalServer(
    replyWith(429, { type: "error", error: { message: "Slow down." } }),
  );
  const app = await openApp({
    seed,
    route: "/settings/online",
    device: reroutedTo(server.origin),
    colorScheme: "dark",
    width: 360,
    height: 1100,
  });
  const { page } = app;
  const tap = (name) => page.getByRole("button", { name }).last().click();
  await page.getByRole("switch", { name: /Cloud AI/ }).click();
  await tap(/Provider/);
  await page.getByRole("radio", { name: "Anthropic" }).click();
  await page.getByText("claude-haiku-4-5").waitFor();
  await page.getByLabel("API key").fill("not a key");
  await tap("Save key");
  await page.getByText(/doesn’t look like an API key/).waitFor();
  expect(await app.accessFaults()).toEqual([]);
  await app.screenshot("online-key");
  await page.getByLabel("API key").fill("sk-ant-0123456789");
  await tap("Save key");
  await page.getByText("Saved on this device").waitFor();

  await visit(page, "/assistant");
  async function ask() {
    await page
      .getByLabel("Ask about your diary")
      .fill("When is the garden party?");
    await tap("Send");
  }
  await ask();
  await page.getByText("Send to Anthropic?").waitFor();
  await app.screenshot("cloud-confirmation");
  expect(server.requests).toEqual([]);
  await tap("Send");
  await page.getByText(/Anthropic: Slow down\./).waitFor();
  await page
    .getByText(/garden party is on Friday/)
    .filter({ visible: true })
    .first()
    .waitFor();

  server.next.push(
    replyWith(200, {
      content: [
        { type: "text", text: "[1] The garden party is on Friday afternoon." },
      ],
    }),
  );
  await ask();
  await page.getByText("Answered by cloud AI").waitFor();
  expect(server.requests.map(({ headers }) => headers["x-api-key"])).toEqual([
    "sk-ant-0123456789",
    "sk-ant-0123456789",
  ]);

  await visit(page, "/settings/online");
  await page.getByRole("switch", { name: /^Cloud AI/ }).click();
  await page
    .getByText("Provider", { exact: true })
    .waitFor({ state: "hidden" });
  await tap("Delete");
  await page.getByText("Saved on this device").waitFor({ state: "hidden" });
  expect(await app.device.secrets.get("cloud-key.anthropic")).toBeNull();
  expect(app.errors).toEqual([]);
});
