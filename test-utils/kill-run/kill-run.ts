import { spawn } from "node:child_process";
import { once } from "node:events";
import { rmSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";

import { buildSync } from "esbuild";
import fc from "fast-check";

import { SAMPLE_RATE } from "@/constants";
import { joinedFile } from "@/services/recording/audio";
import { bytesOf, samplesToMs } from "@/utils";

import { numbered } from "../scripted-microphone";
import { temporaryFolder } from "../test-diary";

import { openRecorder } from "./open-recorder";
import type { Plan } from "./victim";

const KILLS_PER_DIARY = 5;
/** Each stage, and about how long it lasts, so that kills spread over all of it. */
const STAGE_MS = {
  recovering: 15,
  starting: 3,
  recording: 150,
  stopping: 2,
  joining: 15,
  compressing: 700,
};
type Stage = keyof typeof STAGE_MS;

let victimFile: string | undefined;
function builtVictim() {
  if (!victimFile) {
    victimFile = path.join(temporaryFolder(), "victim.cjs");
    buildSync({
      entryPoints: [path.join(__dirname, "victim.ts")],
      bundle: true,
      platform: "node",
      outfile: victimFile,
    });
  }
  return victimFile;
}

/** Records in a real process, which is killed as the plan says, or `afterMs` into a stage. */
export async function recordAndDie(
  plan: Plan,
  kill?: { stage: Stage; afterMs: number },
) {
  const child = spawn(
    process.execPath,
    ["--no-warnings", builtVictim(), JSON.stringify(plan)],
    // In a group of its own, so that its ffmpeg dies with it.
    { stdio: ["ignore", "pipe", "inherit"], detached: true },
  );
  const closed = once(child, "close");
  const last = { stage: "", recordId: "", samples: 0 };
  let timer: NodeJS.Timeout | undefined;
  const killGroup = () => {
    if (child.exitCode === null) process.kill(-child.pid!, "SIGKILL");
  };
  for await (const line of createInterface(child.stdout)) {
    const [stage, recordId, samples] = line.split(" ");
    Object.assign(last, { stage }, recordId && { recordId, samples: +samples });
    if (stage === kill?.stage) timer ??= setTimeout(killGroup, kill.afterMs);
  }
  clearTimeout(timer);
  const [status, signal] = await closed;
  if (status) throw new Error(`The recorder failed while ${last.stage}`);
  return { ...last, wasKilled: signal === "SIGKILL" };
}

/** Launches the diary, and throws unless each recording is back, once, in order and playable. Returns the ms that each lost. */
export async function relaunch(
  home: string,
  spoken: { recordId: string; samples: number }[],
): Promise<number[]> {
  const { audio, lifecycle, records } = await openRecorder(home);
  try {
    const [error] = await lifecycle.start();
    if (error) throw error;
    const unclaimed = new Set((await records.list()).map(({ id }) => id));
    const losses: number[] = [];
    for (const { recordId, samples } of spoken.filter((one) => one.samples)) {
      const length = unclaimed.delete(recordId)
        ? await audio.length(recordId)
        : 0;
      losses.push(samplesToMs(samples - length));
      if (!length) continue;
      const { status, audioPath } = await records.require(recordId);
      const playableMs = (await audio.probe(audioPath!)).durationMs!;
      if (status !== "queued") throw new Error(`A record came back ${status}`);
      if (Math.abs(playableMs - samplesToMs(length)) > 70)
        throw new Error("A file's length is not its record's");
      const isIntact =
        audioPath !== joinedFile(recordId) ||
        !Buffer.compare(
          bytesOf(await audio.read(recordId, 0, length)),
          bytesOf(numbered(0, Math.min(length, samples))),
        );
      if (!isIntact) throw new Error("Samples were changed, moved or doubled");
    }
    if (unclaimed.size) throw new Error("A record appeared from nowhere");
    return losses;
  } finally {
    await lifecycle.close();
  }
}

/** Kills recorders at seeded random moments, several in a row on each diary, so that recovery is killed too. */
export async function faultRun(kills: number, seed: number) {
  const draws = fc.sample(
    fc.noBias(
      fc.record({
        stage: fc.constantFrom(
          ...(Object.keys(STAGE_MS) as Stage[]),
          "recording",
        ),
        percent: fc.nat(100),
        samples: fc.integer({ min: SAMPLE_RATE, max: 75 * SAMPLE_RATE }),
      }),
    ),
    { seed, numRuns: kills * 4 },
  );
  const killsByStage: Record<string, number> = {};
  const losses: number[] = [];
  let killed = 0;
  while (killed < kills) {
    const home = temporaryFolder();
    const spoken = [];
    const target = Math.min(kills, killed + KILLS_PER_DIARY);
    while (killed < target) {
      const { stage, percent, samples } = draws.pop()!;
      const plan = { home, seconds: samples / SAMPLE_RATE };
      const life = await recordAndDie(
        { ...plan, compresses: stage === "compressing" },
        { stage, afterMs: (STAGE_MS[stage] * percent) / 100 },
      );
      spoken.push(life);
      if (!life.wasKilled || life.stage === "done") continue;
      killed++;
      killsByStage[life.stage] = (killsByStage[life.stage] ?? 0) + 1;
    }
    losses.push(...(await relaunch(home, spoken)));
    rmSync(home, { recursive: true });
  }
  return {
    killsByStage,
    recordings: losses.length,
    mostLostMs: Math.max(...losses),
  };
}
