import fs from "node:fs";
import path from "node:path";

import { createNodeFiles } from "@/native/files/node";
import type { Diary } from "@/services";

import { fail, print, tell, warn } from "../output";

const PERCENT_STEP = 5;

function offeredFolder(folder: string) {
  if (!fs.statSync(folder, { throwIfNoEntry: false })?.isDirectory())
    throw new Error(`${folder} is not a folder.`);
  const home = path.resolve(folder);
  return createNodeFiles({ home, models: path.join(home, "models") });
}

/** Downloads, with progress and failures on standard error, and returns how things stand. */
export async function getModels(
  { models }: Diary,
  names: string[] = [],
  from?: string,
) {
  const told = new Set<string>();
  async function tellNews() {
    const status = await models.status();
    for (const {
      title,
      stage,
      progress,
      downloadBytes,
      errorText,
      replacedBy,
    } of status.models) {
      const percent =
        Math.floor((progress * 100) / PERCENT_STEP) * PERCENT_STEP;
      const news = {
        downloading: `downloading ${Math.ceil(downloadBytes / 1e6)} MB, ${percent}%`,
        preparing: `preparing, ${percent}%`,
        waitingForWifi: "waiting for a network",
        ready: "ready",
        error: `${errorText}${replacedBy ? ` Trying ${replacedBy} instead.` : ""}`,
      }[stage as string];
      if (!news || told.has(title + news)) continue;
      told.add(title + news);
      tell(`${title}: ${news}`);
    }
    return status;
  }

  let telling: Promise<unknown> = Promise.resolve();
  const unsubscribe = models.subscribe(() => {
    telling = telling.then(tellNews).catch(warn);
  });
  await models
    .download(names, from === undefined ? undefined : offeredFolder(from))
    .finally(unsubscribe);
  await telling;
  return tellNews();
}

export async function download(diary: Diary, names: string[], from?: string) {
  const { models, modelState } = await getModels(diary, names, from);
  models.forEach(print);
  const isReady = (name: string) =>
    models.some(({ id, state }) => id === name && state === "ready");
  if (modelState !== "ready" && !(names.length && names.every(isReady)))
    fail("No speech model is ready.");
}
