import { spawn } from "node:child_process";
import { createHash } from "node:crypto";
import { once } from "node:events";
import fs from "node:fs";
import path from "node:path";
import { text } from "node:stream/consumers";

import { buildSync } from "esbuild";
import fc from "fast-check";

import { replyWith, stopLocalServers } from "@/test-utils/local-server";
import {
  contentAt,
  FILE_BYTES,
  MADE_UP_CATALOGUE,
  madeUpModel,
  serveFile,
  startModelHost,
} from "@/test-utils/model-host/model-host";
import { openLibrary } from "@/test-utils/model-host/open-library";
import { temporaryFolder } from "@/test-utils/test-diary";
import { until } from "@/test-utils/until";

afterAll(stopLocalServers);

const FORTY_PERCENT = FILE_BYTES * 0.4;
const cut = serveFile({ stopAt: FORTY_PERCENT });
const loginPage = replyWith(200, "<html>Welcome to the hotel</html>", {
  "Content-Type": "text/html",
});
const rightContent = contentAt(MADE_UP_CATALOGUE[1].downloads[0].address);

async function expectWhole({ diary, models }) {
  const { files } = await models.installed("speech");
  expect(rightContent.equals(await diary.files.read(files.model))).toBe(true);
  expect(
    fs.readdirSync(path.join(diary.folders.models, "second")).sort(),
  ).toEqual(["checked.json", "weights.bin"]);
}

test("a download ends ready, announces itself and asks for nothing more", async () => {
  const library = await openLibrary();
  const { diary, models, host } = library;
  const announced = jest.fn();
  diary.changes.on("models", announced);
  expect((await models.status()).modelState).toBe("absent");
  await models.download(["second"]);
  await models.download(["second"]);
  await expectWhole(library);
  expect((await models.status()).modelState).toBe("ready");
  expect(announced).toHaveBeenCalledTimes(1);
  expect(host.requests.map(({ headers }) => headers["x-meant-for"])).toEqual([
    "huggingface.co",
  ]);
  expect(diary.settings.get().wantedModels).toEqual([]);
});

test.each([
  ["cut at 40%", cut, /connection failed/],
  ["one flipped byte", serveFile({ flipAt: 777 }), /damaged/],
  ["a hotel login page with status 200", loginPage, /Sign in/],
  [
    "a login page that is not marked as one",
    replyWith(200, "Log in"),
    /stopped early/,
  ],
  [
    "a redirect to a login page",
    replyWith(302, "", { Location: "http://127.0.0.1:1/login" }),
    /another site/,
  ],
  ["a 404 body", replyWith(404, "Entry not found"), /doesn’t offer.*404/],
  ["a 503", replyWith(503), /503/],
  ["a 416 to a request for the whole file", replyWith(416), /416/],
  [
    "a body without end",
    (_, response) => response.write(Buffer.alloc(8 * FILE_BYTES)),
    /damaged/,
  ],
])(
  "%s is never ready, gives a clear error, and Retry mends it",
  async (_, fault, message) => {
    const library = await openLibrary();
    const { models, host, statusOf } = library;
    host.next.push(fault);
    await models.download(["second"]);
    expect(await statusOf("second")).toMatchObject({
      state: "error",
      errorText: expect.stringMatching(message),
    });
    expect((await models.status()).modelState).toBe("error");
    expect(await models.installed("speech")).toBeNull();
    await models.download(["second"]);
    await expectWhole(library);
  },
);

test.each([
  ["206", serveFile(), 2],
  ["200", serveFile({ ignoresRanges: true }), 2],
  ["416", replyWith(416), 3],
  [
    "206 from another place",
    replyWith(206, "x", { "Content-Range": `bytes 5-5/${FILE_BYTES}` }),
    3,
  ],
])(
  "a resume that is answered %s ends with the right hash",
  async (_, answer, requests) => {
    const library = await openLibrary();
    const { models, host, statusOf } = library;
    host.next.push(cut, answer);
    await models.download(["second"]);
    const { storedBytes } = await statusOf("second");
    expect(storedBytes).toBeGreaterThan(0);
    await models.download(["second"]);
    expect(host.requests[1].headers.range).toBe(`bytes=${storedBytes}-`);
    expect(host.requests).toHaveLength(requests);
    await expectWhole(library);
  },
);

test("a login page does not cost what has already arrived", async () => {
  const { models, host, statusOf } = await openLibrary();
  host.next.push(cut, loginPage);
  await models.download(["second"]);
  const { storedBytes } = await statusOf("second");
  await models.download(["second"]);
  expect(await statusOf("second")).toMatchObject({
    state: "error",
    storedBytes,
  });
});

test("after any run of faults, a model is ready only when whole, and one Retry is enough", async () => {
  const offset = fc.integer({ min: 1, max: FILE_BYTES - 1 });
  const fault = fc.oneof(
    fc
      .record(
        { stopAt: offset, flipAt: offset, ignoresRanges: fc.boolean() },
        { requiredKeys: [] },
      )
      .map(serveFile),
    fc.constantFrom(
      loginPage,
      replyWith(200, "Log in"),
      replyWith(416),
      replyWith(500),
    ),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(fault, { maxLength: 5 }), async (faults) => {
      const library = await openLibrary();
      library.host.next.push(...faults);
      while (
        library.host.next.length &&
        !(await library.models.installed("speech"))
      )
        await library.models.download(["second"]);
      await library.models.download(["second"]);
      await expectWhole(library);
    }),
    { seed: 4, numRuns: 25 },
  );
});

test("a process killed at any step of download, check, rename or preparation ends whole after Retry", async () => {
  const script = path.join(temporaryFolder(), "dying-download.cjs");
  buildSync({
    entryPoints: [require.resolve("@/test-utils/model-host/dying-download")],
    bundle: true,
    platform: "node",
    packages: "external",
    outfile: script,
  });
  const { origin } = await startModelHost();
  const [{ prepared }] = MADE_UP_CATALOGUE.slice(-1);
  const diedIn = new Set();
  for (let nth = 1; ; nth++) {
    const home = temporaryFolder();
    const models = temporaryFolder();
    const child = spawn(
      process.execPath,
      ["--no-warnings", script, home, models, origin, "prepared", String(nth)],
      {
        stdio: ["ignore", "pipe", "inherit"],
        env: { ...process.env, NODE_PATH: path.resolve("node_modules") },
      },
    );
    const [step, [status]] = await Promise.all([
      text(child.stdout),
      once(child, "close"),
    ]);
    if (!step) {
      expect(status).toBe(0);
      break;
    }
    // The appends are alike, so after the first only some are tried.
    if (step === "append" && diedIn.has(step)) nth += 3;
    diedIn.add(step);

    const { diary, statusOf } = await openLibrary({ home, models });
    expect(await diary.models.installed("meaning")).toBeNull();
    await diary.start();
    await until(
      async () => (await statusOf("prepared")).state !== "downloading",
    );
    const { files } = await diary.models.installed("meaning");
    expect(await diary.files.sha256(files.model)).toBe(
      prepared.outputs[0].sha256,
    );
    expect(fs.existsSync(path.join(models, "prepared/source"))).toBe(false);
  }
  expect([...diedIn].sort()).toEqual([
    "append",
    "move",
    "remove",
    "saveMore",
    "sha256",
    "write",
  ]);
});

test.each([403, 404])(
  "a model refused with %i gives way to the next in line, and says so",
  async (status) => {
    const library = await openLibrary();
    library.host.next.push(replyWith(status));
    await library.models.download();
    expect(await library.statusOf("best")).toMatchObject({
      state: "error",
      replacedBy: "second",
    });
    expect(await library.models.status()).toMatchObject({
      modelState: "ready",
      suggested: [],
    });
    await expectWhole(library);
  },
);

test("when the stand-in is refused too, nothing is said to be used instead, and Retry starts from the best", async () => {
  const { models, host, statusOf } = await openLibrary();
  host.next.push(replyWith(403), replyWith(403));
  await models.download(["best"]);
  expect(await statusOf("best")).toMatchObject({
    replacedBy: null,
    errorText: expect.stringMatching(/403.*No other model/),
  });
  await models.download();
  expect((await models.installed("speech")).id).toBe("best");
});

test("after a passing refusal the writer is still offered, and a phone passes over a model for computers", async () => {
  const { models, host } = await openLibrary({
    catalogue: [
      madeUpModel("writer", { job: "writer", nextInLine: "heavy" }),
      madeUpModel("heavy", {
        job: "writer",
        needsComputer: true,
        nextInLine: "translator",
      }),
      madeUpModel("translator", { job: "translator" }),
    ],
    device: ({ system }) => ({ system: { ...system, isComputer: false } }),
  });
  host.next.push(replyWith(403));
  await models.download();
  expect((await models.installed("translator")).id).toBe("translator");
  expect((await models.status()).suggested).toEqual(["writer"]);
  await models.download();
  expect((await models.installed("writer")).id).toBe("writer");
});

test("the voices model comes with the speech model, and before it", async () => {
  const { models, host } = await openLibrary({
    catalogue: [
      madeUpModel("speech"),
      madeUpModel("voices", { job: "voices" }),
    ],
  });
  await models.download(["speech"]);
  expect(host.requests.map(({ url }) => url.split("/")[2])).toEqual([
    "voices",
    "speech",
  ]);
});

test.each([
  [false, ["bytes=0-67108863", "bytes=67108864-"]],
  [true, ["bytes=0-67108863"]],
])(
  "a phone asks for a large file 64 MB at a time (the host ignores that: %s)",
  async (ignoresRanges, ranges) => {
    const large = Buffer.alloc(2 ** 26 + 5, "large");
    const sha256 = createHash("sha256").update(large).digest("hex");
    const downloads = [
      { name: "weights.bin", address: "/large", bytes: large.length, sha256 },
    ];
    const { models, host } = await openLibrary({
      catalogue: [madeUpModel("large", { downloads })],
      device: ({ system }) => ({ system: { ...system, isComputer: false } }),
    });
    host.next.push(
      ...ranges.map(() => serveFile({ ignoresRanges, content: () => large })),
    );
    await models.download();
    expect(host.requests.map(({ headers }) => headers.range)).toEqual(ranges);
    expect((await models.status()).modelState).toBe("ready");
  },
);

test("a passing fault does not give way to a lesser model", async () => {
  const { models, host } = await openLibrary();
  host.next.push(replyWith(503));
  await models.download(["best"]);
  expect(host.requests).toHaveLength(1);
});

test.each([
  [FILE_BYTES + 1e9 - 1, "error", "Not enough storage", 0],
  [FILE_BYTES + 1e9, "ready", null, 1],
])(
  "with %i bytes free the model is %s",
  async (free, state, errorText, requests) => {
    const { models, host, statusOf } = await openLibrary({
      device: ({ files }) => ({
        files: { ...files, freeBytes: async () => free },
      }),
    });
    await models.download(["second"]);
    expect(await statusOf("second")).toMatchObject({ state, errorText });
    expect(host.requests).toHaveLength(requests);
  },
);

test("a disk that fills during the download is named as the cause", async () => {
  const { diary, models, statusOf } = await openLibrary();
  diary.device.http.saveMore = () =>
    Promise.reject(new Error("ENOSPC: no space left on device, write"));
  await models.download(["second"]);
  expect((await statusOf("second")).errorText).toBe("Not enough storage");
});

test("nothing is asked for without Wi-Fi; it pauses when Wi-Fi goes, and goes on when it is back", async () => {
  const library = await openLibrary();
  const { models, host, link, statusOf } = library;
  const waits = async () =>
    (await statusOf("second")).stage === "waitingForWifi";
  link.connection = "metered";
  host.next.push((request, response) => {
    link.connection = "metered";
    cut(request, response);
  });
  const download = models.download(["second"]);
  await until(waits);
  expect(host.requests).toHaveLength(0);

  link.connection = "wifi";
  await until(async () => host.requests.length && (await waits()));
  expect(await models.status()).toMatchObject({ modelState: "downloading" });
  expect(host.requests).toHaveLength(1);

  link.connection = "wifi";
  await download;
  await expectWhole(library);
});

test("Pause keeps what has arrived, and Delete during a download leaves nothing", async () => {
  const { diary, models, host, statusOf } = await openLibrary();
  host.next.push(
    cut,
    serveFile({ stopAt: FILE_BYTES / 2, then: "hang" }),
    serveFile({ stopAt: FILE_BYTES - 1, then: "hang" }),
  );
  await models.download(["second"]);
  let download = models.download(["second"]);
  await until(() => host.requests.length === 2);
  await models.pause(["second"]);
  await download;
  const paused = await statusOf("second");
  expect(paused).toMatchObject({ state: "absent", stage: "paused" });
  expect(paused.progress).toBeGreaterThan(0);

  download = models.download(["second"]);
  await until(() => host.requests.length === 3);
  await models.remove("second");
  await download;
  expect(fs.readdirSync(diary.folders.models)).toEqual([]);
  expect(diary.settings.get().wantedModels).toEqual([]);
});
