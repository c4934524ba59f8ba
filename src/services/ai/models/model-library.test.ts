import fs from "node:fs";
import path from "node:path";

import { createNodeFiles } from "@/native/files/node";
import { segmentsTable } from "@/services/database";
import {
  reroutedTo,
  startLocalServer,
  stopLocalServers,
} from "@/test-utils/local-server";
import {
  contentAt,
  MADE_UP_CATALOGUE,
  madeUpModel,
} from "@/test-utils/model-host/model-host";
import { openLibrary } from "@/test-utils/model-host/open-library";
import { hostedTestModel } from "@/test-utils/test-models/test-models";
import { createScriptedMicrophone } from "@/test-utils/scripted-microphone";
import {
  openTestDiary,
  storeRecord,
  temporaryFolder,
} from "@/test-utils/test-diary";
import { synthesizedClip } from "@/test-utils/test-speech/test-speech";

afterAll(stopLocalServers);

const withMemory = (gibibytes) => ({
  device: ({ system }) => ({
    system: { ...system, memoryBytes: gibibytes * 2 ** 30 },
  }),
});

function offer(contents) {
  const home = temporaryFolder();
  for (const [name, content] of Object.entries(contents)) {
    fs.mkdirSync(path.dirname(path.join(home, name)), { recursive: true });
    fs.writeFileSync(path.join(home, name), content);
  }
  return createNodeFiles({ home, models: temporaryFolder() });
}

test("a model that an earlier release prepared otherwise stays in use, with no download", async () => {
  const { diary, models } = await openLibrary();
  await models.download(["prepared"]);
  const old = MADE_UP_CATALOGUE.find(({ id }) => id === "prepared");
  const outputs = [{ name: "newer.bin", bytes: 1, sha256: "0" }];
  async function installedWith(formerOutputs) {
    const prepared = { ...old.prepared, outputs, formerOutputs };
    const catalogue = [{ ...old, roles: { model: "newer.bin" }, prepared }];
    const later = await openTestDiary({
      models: diary.folders.models,
      options: { catalogue },
    });
    return later.models.installed("meaning");
  }
  expect((await installedWith(old.prepared.outputs)).files.model).toMatch(
    "made.bin",
  );
  expect(await installedWith(undefined)).toBeNull();
});

test("acceptance check 12: a record waits for the model, and is transcribed after its download", async () => {
  const { model, reply } = await hostedTestModel("whisper-base");
  const host = await startLocalServer(reply);
  const microphone = createScriptedMicrophone();
  const diary = await openTestDiary({
    device: (real) => ({ microphone, ...reroutedTo(host.origin)(real) }),
    options: { catalogue: [model] },
  });
  await diary.start();
  const id = await diary.recorder.start();
  await microphone.speak(synthesizedClip("thank-you").samples);
  await diary.recorder.stop();
  await diary.queue.idle();
  expect((await diary.records.require(id)).status).toBe("queued");
  expect(await diary.queue.jobsOf(id)).toContainEqual(
    expect.objectContaining({ kind: "transcribe", waitingFor: "model" }),
  );
  expect(host.requests).toEqual([]);

  await diary.models.download();
  await diary.queue.idle();
  expect((await diary.records.require(id)).status).toBe("ready");
  expect((await segmentsTable.select(diary.database))[0].text).toMatch(
    /thank you/i,
  );
});

test.each([
  [3.6, ["whisper-small", "campplus", "minilm", "mmarco", "hy-mt2", "ppocr"]],
  [5.5, ["whisper-small", "campplus", "minilm", "mmarco", "qwen3.5", "ppocr"]],
  [7.4, ["whisper-small", "campplus", "minilm", "mmarco", "qwen3.5", "ppocr"]],
])("a phone that reports %f GiB is offered %j", async (gibibytes, ids) => {
  const { models } = await openTestDiary(withMemory(gibibytes));
  expect((await models.status()).suggested).toEqual(ids);
});

test("a 6 GB phone is not offered a model for 8 GB, but keeps using one that it has", async () => {
  const catalogue = [
    madeUpModel("roomy", { needsGigabytes: 8, isOptional: true }),
    madeUpModel("usual"),
  ];
  const { diary } = await openLibrary({ catalogue, ...withMemory(7.4) });
  await diary.models.download(["roomy", "usual"]);
  const { models } = await openLibrary({
    catalogue,
    models: diary.folders.models,
    ...withMemory(5.5),
  });
  expect((await models.installed("speech")).id).toBe("roomy");
  await models.remove("roomy");
  await expect(models.download(["roomy"])).rejects.toThrow("8 GB");
});

test("a wrong name, or a model too large for the device, is refused before any request", async () => {
  const { models, host } = await openLibrary(withMemory(3.6));
  await expect(models.download(["second", "../x"])).rejects.toThrow(
    /no model called “..\/x”.*best, second/,
  );
  await expect(models.download(["best"])).rejects.toThrow(
    "Needs a device with 6 GB",
  );
  expect(host.requests).toEqual([]);
});

test("the first in line is used until the user switches, and the other after a delete", async () => {
  const { diary, models } = await openLibrary();
  await models.download(["second", "best"]);
  expect((await models.installed("speech")).id).toBe("best");
  await models.choose("second");
  expect((await models.installed("speech")).id).toBe("second");
  expect(await models.installed("speech", "qwen3-asr")).toBeNull();
  await models.remove("second");
  expect((await models.installed("speech")).id).toBe("best");
  expect(fs.readdirSync(diary.folders.models)).toEqual(["best"]);
});

describe("state comes from the files", () => {
  async function relaunchAfter(change) {
    const { diary } = await openLibrary();
    await diary.models.download(["second"]);
    change(path.join(diary.folders.models, "second/weights.bin"));
    const hashed = jest.fn();
    const launch = () =>
      openLibrary({
        models: diary.folders.models,
        device: ({ files }) => ({
          files: {
            ...files,
            sha256: (file) => (hashed(file), files.sha256(file)),
          },
        }),
      });
    return { ...(await launch()), launch, hashed };
  }
  const touch = (file) => fs.utimesSync(file, 1, 1);

  test("an untouched model is not hashed again", async () => {
    const { statusOf, hashed } = await relaunchAfter(() => {});
    expect((await statusOf("second")).state).toBe("ready");
    expect(hashed).not.toHaveBeenCalled();
  });

  test("a copied model is hashed once", async () => {
    const { statusOf, hashed, launch } = await relaunchAfter(touch);
    expect((await statusOf("second")).state).toBe("ready");
    expect((await (await launch()).statusOf("second")).state).toBe("ready");
    expect(hashed).toHaveBeenCalledTimes(1);
  });

  test.each([
    ["removed", fs.rmSync],
    ["cut", (file) => fs.truncateSync(file, 10)],
    [
      "overwritten",
      (file) => (fs.writeFileSync(file, "x", { flag: "r+" }), touch(file)),
    ],
    [
      "left with a broken receipt",
      (file) => fs.writeFileSync(path.join(file, "../checked.json"), "{"),
    ],
  ])(
    "a model that was %s is not used until Download mends it",
    async (_, change) => {
      const { models, statusOf } = await relaunchAfter(change);
      expect(await models.installed("speech")).toBeNull();
      await models.download(["second"]);
      expect((await statusOf("second")).state).toBe("ready");
    },
  );
});

describe("a file that rots with its size and date unchanged", () => {
  async function openWithRot() {
    const { diary, models } = await openLibrary();
    await models.download(["second"]);
    const file = path.join(diary.folders.models, "second/weights.bin");
    fs.utimesSync(file, 1, 1);
    await (await openLibrary({ models: diary.folders.models })).models.status();
    fs.writeFileSync(file, "rot", { flag: "r+" });
    fs.utimesSync(file, 1, 1);
    return openLibrary({ models: diary.folders.models });
  }
  const named = {
    state: "error",
    errorText: expect.stringMatching(/second.*damaged/),
  };

  test("is found after a crash, named, and mended by Retry", async () => {
    const { diary, models, statusOf } = await openWithRot();
    expect((await statusOf("second")).state).toBe("ready");
    const { record } = await storeRecord(diary, []);
    await diary.queue.add(record.id, ["index"]);
    await diary.database.write([
      { sql: "UPDATE jobs SET unfinishedSteps = 1" },
    ]);
    await diary.start();
    expect(await models.installed("speech")).toBeNull();
    const relaunched = await openLibrary({ models: diary.folders.models });
    expect(await relaunched.statusOf("second")).toMatchObject(named);
    await models.download(["second"]);
    expect(await statusOf("second")).toMatchObject({
      state: "ready",
      errorText: null,
    });
  });

  test("is named when its engine will not load it", async () => {
    const { diary, statusOf } = await openWithRot();
    const load = () => Promise.reject(new Error("Protobuf parsing failed"));
    await expect(
      diary.memory.use(
        { engine: "speech", key: "second", size: "large", load },
        async () => {},
      ),
    ).rejects.toThrow(/second.*damaged/);
    expect(await statusOf("second")).toMatchObject(named);
  });
});

test("the bundled speech detector is there without a download, for many callers at once", async () => {
  const { diary, models, host } = await openLibrary();
  const [{ files }] = await Promise.all(
    [1, 2, 3].map(() => models.installed("detector")),
  );
  expect(await diary.files.size(files.model)).toBe(2_327_524);
  expect(host.requests).toEqual([]);
});

describe("a folder of files", () => {
  const [, second, prepared] = MADE_UP_CATALOGUE.map(({ downloads }) =>
    contentAt(downloads[0].address),
  );

  test("gives pinned files under any name, with no request", async () => {
    const { models, host, link } = await openLibrary();
    link.connection = "offline";
    await models.download(
      [],
      offer({
        "models/b/anything": second,
        "Screenshot 10:20.png": "",
        "model.safetensors": prepared,
      }),
    );
    expect((await models.installed("speech")).id).toBe("second");
    expect((await models.installed("meaning")).id).toBe("prepared");
    expect(host.requests).toEqual([]);
  });

  test("gives unpinned files by job, copied once and whole, and a newer file replaces the older", async () => {
    const { diary, models } = await openLibrary();
    const large = Buffer.alloc(9 * 2 ** 20, "GGUF");
    await models.download(["second"], offer({ "writer.gguf": large }));
    const first = await models.installed("writer");
    expect(await diary.files.size(first.files.model)).toBe(large.length);
    await models.download(["second"], offer({ "writer.gguf": "GGUF, newer" }));
    expect((await models.installed("writer")).id).not.toBe(first.id);
    expect(await diary.files.size(first.files.model)).toBeNull();
  });

  test.each([
    [{ "writer.gguf": "<html>404</html>" }, "writer.gguf is not a model file."],
    [{ "voices.onnx": "" }, "voices.onnx is not a model file."],
    [
      { "photo-reader.onnx": "\x08" },
      "The folder also needs photo-detector.onnx.",
    ],
  ])("refuses %j", async (contents, message) => {
    const { diary, models } = await openLibrary();
    await expect(models.download([], offer(contents))).rejects.toThrow(message);
    expect(fs.readdirSync(diary.folders.models)).toEqual([]);
  });
});
