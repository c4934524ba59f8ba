import { writeSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";

import { SAMPLE_RATE } from "@/constants";
import type { Device } from "@/native";

import { numbered } from "../scripted-microphone";

import { openRecorder } from "./open-recorder";

export interface Plan {
  home: string;
  seconds: number;
  /** Dies there without Stop. The last second comes in real time, and waits for no write. */
  diesAtEnd?: boolean;
  /** Dies after this many appends to the joined file. */
  diesInJoinStep?: number;
  compresses?: boolean;
}

const BLOCK = SAMPLE_RATE / 10;
const plan = JSON.parse(process.argv[2]) as Plan;
const tell = (...words: unknown[]) => writeSync(1, `${words.join(" ")}\n`);
const die = () => process.kill(process.pid, "SIGKILL");

function dyingInJoin({ files }: Device) {
  let steps = 0;
  const append: typeof files.append = async (path, bytes) => {
    const dies = path.endsWith(".wav") && ++steps === plan.diesInJoinStep;
    await files.append(path, dies ? bytes.subarray(0, 100_001) : bytes);
    if (dies) die();
  };
  return { files: { ...files, append } };
}

/** Recovers, records and stops, and says what it is doing and how many samples the microphone has given. */
async function live() {
  const diary = await openRecorder(plan.home, dyingInJoin);
  tell("recovering");
  await diary.lifecycle.start();
  tell("starting");
  const id = await diary.recorder.start();
  const total = Math.round(plan.seconds * SAMPLE_RATE);
  for (let at = 0; at < total; at += BLOCK) {
    const block = numbered(at, Math.min(BLOCK, total - at));
    tell("recording", id, at + block.length);
    const written = diary.microphone.speak(block);
    const isLast = at + BLOCK >= total;
    if (plan.diesAtEnd && isLast) die();
    await (plan.diesAtEnd && total - at <= SAMPLE_RATE ? sleep(100) : written);
  }
  diary.recorder.events.on("stopped", () => tell("joining"));
  tell("stopping");
  await diary.recorder.stop();
  if (plan.compresses) {
    tell("compressing");
    diary.queue.handle("transcribe", async () => ({
      state: "waiting",
      waitingFor: "model",
    }));
    await diary.queue.run();
    await diary.queue.idle();
  }
  tell("done");
}

void live();
