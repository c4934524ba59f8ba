import {
  describeProblem,
  DiaryError,
  problemOf,
  type Problem,
} from "@/localization";
import type { ModelJob } from "@/models";
import type { ModelLibrary } from "@/services/ai/models";
import { SCRATCH_FOLDER } from "@/services/database";
import { logEvent, logFailure, logged } from "@/utils";

import {
  BUILT_IN_TRIALS,
  MODEL_TRIALS,
  WORK_FOLDER,
  type Speed,
  type Trial,
  type TrialDeps,
} from "./trials";

type CheckDeps = TrialDeps & { models: ModelLibrary };

export interface CheckedPart {
  part: keyof typeof BUILT_IN_TRIALS | ModelJob;
  /** The model's title. */
  model?: string;
  /** Absent until the part has been tried. */
  outcome?: {
    /** With the loading of its model. */
    ms: number;
    /** The app's, with that model as the only large one. */
    memoryBytes: number;
  } & ({ speed: Speed } | { problem: Problem });
}

const REPORT_FILE = `${SCRATCH_FOLDER}/device-report/report.txt`;

async function partsToTry({ models }: CheckDeps) {
  const parts = Object.entries(BUILT_IN_TRIALS).map(
    ([part, trial]): CheckedPart & { trial: Trial } => ({
      part: part as CheckedPart["part"],
      trial,
    }),
  );
  // A model that another has replaced is never run, except Whisper.
  for (const model of (await models.status()).models) {
    const { job, title, state, inUse, family } = model;
    if (
      job !== "detector" &&
      state === "ready" &&
      (inUse || family === "whisper")
    )
      parts.push({
        part: job,
        model: title,
        trial: (deps) => MODEL_TRIALS[job](deps, model),
      });
  }
  return parts;
}

async function outcomeOf(
  deps: CheckDeps,
  part: CheckedPart["part"],
  trial: Trial,
) {
  // An engine that crashes takes the app with it, and then this line is the log's last.
  logEvent(`check ${part}`);
  await deps.readLog();
  await deps.memory.releaseLarge();
  const began = performance.now();
  const result = await trial(deps).then(
    (speed) => ({ speed }),
    (error: unknown) => {
      logFailure(`check ${part}`, error);
      return { problem: problemOf(error) };
    },
  );
  const ms = performance.now() - began;
  const memoryBytes = await deps.device.diagnostics
    .usedMemoryBytes()
    .catch(logged("check memory", 0));
  return { ...result, ms, memoryBytes };
}

/** Tries the microphone, the audio files and each installed model. `onProgress` gets all the parts, at first and after each. */
export async function checkDevice(
  deps: CheckDeps,
  onProgress: (parts: CheckedPart[]) => void = () => {},
  signal?: AbortSignal,
) {
  if (deps.recorder.state().phase !== "idle")
    throw new DiaryError("recorder.busy");
  const trials = await partsToTry(deps);
  const parts: CheckedPart[] = trials.map(({ part, model }) => ({
    part,
    model,
  }));
  onProgress([...parts]);
  const releaseScreen = deps.schedule.need("screen");
  // Jobs beside it would spoil the figures.
  await deps.queue
    .whileHeld(async () => {
      for (const [index, { part, model, trial }] of trials.entries()) {
        if (signal?.aborted) break;
        parts[index] = {
          part,
          model,
          outcome: await outcomeOf(deps, part, trial),
        };
        onProgress([...parts]);
      }
      await deps.files.remove(WORK_FOLDER);
    })
    .finally(releaseScreen);
  return parts;
}

const megabytes = (bytes: number) => `${Math.round(bytes / 1e6)} MB`;

function reportLine({ part, model, outcome }: CheckedPart) {
  const name = model ? `${part} (${model})` : part;
  if (!outcome) return `NOT RUN ${name}`;
  const cost = `${(outcome.ms / 1000).toFixed(1)} s, ${megabytes(outcome.memoryBytes)}`;
  return "speed" in outcome
    ? `PASS ${name}: ${outcome.speed.value.toFixed(1)} ${outcome.speed.unit}, ${cost}`
    : `FAIL ${name}: ${cost}. ${describeProblem(outcome.problem)}`;
}

/** For whoever mends the app, so it is the same in every language. With no parts it still has the log. */
export async function deviceReport(
  { device, files, readLog, system }: CheckDeps,
  parts: CheckedPart[],
  version: string,
) {
  return [
    `Voice Diary ${version}`,
    await device.diagnostics.describe(),
    `${megabytes(system.memoryBytes)} of memory, ${system.engineThreads} threads, ${megabytes(await files.freeBytes())} free`,
    "",
    ...parts.map(reportLine),
    "",
    "Log",
    await readLog(),
  ].join("\n");
}

export async function shareDeviceReport(
  { device, files }: CheckDeps,
  report: string,
) {
  await files.write(REPORT_FILE, new TextEncoder().encode(report));
  await device.shareSheet.shareFile(REPORT_FILE, {
    name: "voice-diary-check.txt",
    mimeType: "text/plain",
  });
}
