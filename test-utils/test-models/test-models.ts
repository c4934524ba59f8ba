import { createHash } from "node:crypto";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

import { lock } from "proper-lockfile";

import type { ModelJob } from "@/models";
import { createNodeFiles } from "@/native/files/node";
import { loadedFiles } from "@/services/ai/models/catalogue/catalogue-model";
import { RECEIPT_FILE, type Receipt } from "@/services/ai/models/installed";

import { serveFile } from "../model-host/model-host";
import { sharedFile } from "../shared-data";
import { openTestDiary, temporaryFolder } from "../test-diary";

import { TEST_CATALOGUE } from "./test-catalogue";

const TEST_MODELS = {
  "whisper-small": { id: "whisper-small" },
  "whisper-base": { id: "whisper-base" },
  minilm: { id: "minilm-source" },
  ranker: { id: "mmarco" },
  voices: { id: "campplus", shared: "voices.onnx" },
  photo: { id: "ppocr", shared: "photo-reader.onnx" },
  granite: { id: "granite" },
  "smollm2-writer": { id: "smollm2" },
  "smollm2-translator": { id: "smollm2", job: "translator" },
} satisfies Record<string, TestModel>;

interface TestModel {
  id: string;
  /** Where this measuring file exists, it is used instead of the download. */
  shared?: string;
  /** A job other than the catalogue's. */
  job?: ModelJob;
}

export type TestModelName = keyof typeof TEST_MODELS;

const CACHE =
  process.env.VOICE_DIARY_TEST_CACHE ??
  path.join(os.homedir(), ".cache", "voice-diary-tests");

function placeOf({ id, shared }: TestModel) {
  const model = TEST_CATALOGUE.find((entry) => entry.id === id)!;
  const sharedPath = shared && sharedFile(`models/files/${shared}`);
  // Named by content, so that checkouts which prepare a model differently can share the cache.
  const content = createHash("sha256")
    .update(JSON.stringify(loadedFiles(model)))
    .digest("hex");
  const models = path.join(
    CACHE,
    sharedPath ? "shared" : `${id}-${content.slice(0, 12)}`,
  );
  return { model, sharedPath, models };
}

/** False where the file host refused a model and no measuring file takes its place. Its tests are then skipped. */
export function hasTestModel(name: TestModelName) {
  const { model, sharedPath, models } = placeOf(TEST_MODELS[name]);
  return (
    Boolean(sharedPath) ||
    fs.existsSync(path.join(models, model.id, RECEIPT_FILE))
  );
}

/** Installs a model in the cache, through the app's own download, and returns its folder there. */
async function cached(wanted: TestModel) {
  const { model, sharedPath, models } = placeOf(wanted);
  fs.mkdirSync(models, { recursive: true });

  const unlock = await lock(models, {
    stale: 60_000,
    retries: { retries: 10_000, factor: 1, minTimeout: 200 },
  });
  try {
    const diary = await openTestDiary({
      models,
      options: { catalogue: sharedPath ? [] : [model] },
    });
    const home = sharedPath && path.dirname(sharedPath);
    if (!(await diary.models.installed(model.job)))
      await diary.models.download(
        [],
        home ? createNodeFiles({ home, models: home }) : undefined,
      );
    const installed = await diary.models.installed(model.job);
    if (installed) return path.join(models, installed.id);
    const [failed] = (await diary.models.status()).models;
    throw new Error(`Could not get ${model.id}: ${failed?.errorText}`);
  } finally {
    await unlock();
  }
}

const readReceipt = (folder: string): Receipt =>
  JSON.parse(fs.readFileSync(path.join(folder, RECEIPT_FILE), "utf8"));

function link(from: string, to: string) {
  try {
    fs.linkSync(from, to);
  } catch {
    // The two folders are on different disks.
    fs.symlinkSync(from, to);
  }
}

/**
 * A new models folder that holds exactly these models, for `openTestDiary` or the browser. Their files are links
 * into a cache that all checkouts share, so a test may delete them but never write to them.
 */
export async function testModels(...names: TestModelName[]) {
  const models = temporaryFolder();
  for (const name of names) {
    const model: TestModel = TEST_MODELS[name];
    const source = await cached(model);
    const receipt = readReceipt(source);
    if (model.job) Object.assign(receipt, { id: name, job: model.job });
    const folder = path.join(models, receipt.id);
    fs.mkdirSync(folder);
    for (const file of receipt.checked)
      link(path.join(source, file.name), path.join(folder, file.name));
    fs.writeFileSync(path.join(folder, RECEIPT_FILE), JSON.stringify(receipt));
  }
  return { models };
}

/** A real model for a local file host to serve: its catalogue entry, with its prepared files as the downloads, and the host's reply. */
export async function hostedTestModel(name: TestModelName) {
  const { id } = TEST_MODELS[name];
  const folder = await cached({ id });
  const { prepared: _, ...entry } = TEST_CATALOGUE.find(
    (model) => model.id === id,
  )!;
  const { checked } = readReceipt(folder);
  return {
    model: {
      ...entry,
      downloads: checked.map((pin) => ({ ...pin, address: `/${pin.name}` })),
    },
    reply: serveFile({
      content: (address) => fs.readFileSync(path.join(folder, address)),
    }),
  };
}
