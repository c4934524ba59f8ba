import {
  replyWith,
  reroutedTo,
  startLocalServer,
  stopLocalServers,
  type Reply,
} from "@/test-utils/local-server";
import { testModels } from "@/test-utils/test-models/test-models";
import { until } from "@/test-utils/until";

import { openApp } from "./harness";

afterAll(stopLocalServers);

/** Sends a little at a time, and never the whole file. */
const trickle: Reply = (_, response) => {
  const timer = setInterval(() => response.write(Buffer.alloc(200_000)), 100);
  response.on("close", () => clearInterval(timer));
};

test("onboarding: languages, a download that waits for Wi-Fi and goes on past a refusal, then the microphone", async () => {
  const host = await startLocalServer((request, response) =>
    (request.url.includes("whisper") ? trickle : replyWith(404))(
      request,
      response,
    ),
  );
  const link = { connection: "metered" as "metered" | "wifi" };
  const app = await openApp({
    settings: { onboarded: false },
    device: reroutedTo(host.origin, link),
    width: 360,
    height: 740,
  });
  const { page } = app;
  const tap = (name: string | RegExp) =>
    page.getByRole("button", { name }).click();

  await page.getByText(/lives only on this phone/).waitFor();
  expect(await app.accessFaults()).toEqual([]);
  await app.screenshot("onboarding-languages");
  await tap(/My language/);
  await page.getByRole("radio", { name: /日本語/ }).click();
  await tap(/Languages I speak or hear/);
  await page.getByRole("checkbox", { name: "Spanish" }).click();
  await tap("Done");
  await tap("Continue");

  await page.getByText("Whisper small · 968 MB").waitFor();
  await page.getByText(/Translates into your language/).waitFor();
  await app.screenshot("onboarding-offer");
  await tap("Download (2.9 GB)");
  await page.getByText("Waiting for Wi-Fi").first().waitFor();
  expect(host.requests).toEqual([]);
  link.connection = "wifi";
  await page.getByText(/Whisper small · .*\d MB of 968 MB/).waitFor();
  await page.getByText("CAM++ · Not downloaded").waitFor();
  expect(await app.accessFaults()).toEqual([]);
  await app.screenshot("onboarding-download");
  await tap("Continue");

  await page.getByText(/Ask people before you record them/).waitFor();
  await app.screenshot("onboarding-microphone");
  await tap("Allow microphone");
  await page.getByText("No records yet").waitFor();
  expect(
    await app.device.database.query(
      "SELECT value FROM settings WHERE name IN ('nativeLang', 'spokenLangs') ORDER BY name",
    ),
  ).toEqual([{ value: '"ja"' }, { value: '["es"]' }]);

  // The download goes on after a relaunch, from where it was.
  await page.reload();
  await until(() =>
    host.requests.some(({ headers }) =>
      /^bytes=[1-9]/.test(headers.range ?? ""),
    ),
  );
  expect(app.errors).toEqual([]);
});

test("Skip leads to the Timeline with no download", async () => {
  const app = await openApp({ settings: { onboarded: false } });
  await app.page.getByRole("button", { name: "Skip" }).click();
  await app.page.getByText("No records yet").waitFor();
  expect(app.outsideRequests).toEqual([]);
});

test("Models: a failed download is retried and paused, and an installed model is deleted", async () => {
  const host = await startLocalServer(trickle);
  // The voices model is asked for first.
  host.next.push(
    replyWith(404),
    replyWith(200, "<html>", { "Content-Type": "text/html" }),
  );
  const app = await openApp({
    route: "/settings/models",
    ...(await testModels("whisper-small")),
    device: reroutedTo(host.origin),
    colorScheme: "dark",
    width: 360,
    height: 1100,
  });
  const { page } = app;
  const tap = (name: string) =>
    page.getByRole("button", { name, exact: true }).click();
  const [qwen, whisper] = ["Qwen3-ASR 0.6B", "Whisper small"].map((name) =>
    page.getByRole("group", { name }),
  );

  await whisper.getByText("In use").waitFor();
  await tap("Download: Qwen3-ASR 0.6B");
  await qwen.getByText(/Sign in to it in your browser/).waitFor();
  await app.screenshot("models-failed");
  host.next.push(replyWith(404));
  await tap("Retry: Qwen3-ASR 0.6B");
  await qwen.getByText(/[1-9] MB of 987 MB/).waitFor();
  await tap("Pause: Qwen3-ASR 0.6B");
  await qwen.getByText(/^Paused/).waitFor();
  expect(await app.accessFaults()).toEqual([]);
  await app.screenshot("models-paused");

  await tap("Delete: Whisper small");
  await tap("Delete");
  await whisper.getByText("968 MB").waitFor();
  expect(await app.device.files.list("models/whisper-small")).toEqual([]);
  expect(app.errors).toEqual([]);
});
