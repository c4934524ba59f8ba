import { once } from "node:events";
import path from "node:path";
import { Worker } from "node:worker_threads";

import { Mutex } from "async-mutex";

import type { Recognition } from "../speech-engine/types";

interface Audio {
  samples: Float32Array;
  sampleRate: number;
}

export interface Calls {
  loadRecognizer(config: object): void;
  recognize(audio: Audio, config: object | null): Recognition;
  loadEmbedder(config: { model: string; numThreads: number }): void;
  embed(audio: Audio): Float32Array;
}

export type ModelThread = ReturnType<typeof startModelThread>;

/** One model on a thread of its own, as on a phone. The Node binding would hold the JavaScript thread for up to a second. */
export function startModelThread() {
  // Loaded here too, or Node would unload the library with its last worker.
  require("sherpa-onnx-node");
  const worker = new Worker(path.join(__dirname, "worker.js"), {
    execArgv: [],
  });
  const turn = new Mutex();
  return {
    call: <Name extends keyof Calls>(
      name: Name,
      ...args: Parameters<Calls[Name]>
    ) =>
      turn.runExclusive(async () => {
        worker.ref();
        worker.postMessage([name, ...args]);
        const [{ value, error }] = await once(worker, "message");
        worker.unref();
        if (error) throw error;
        return value as ReturnType<Calls[Name]>;
      }),
    /** Frees the model's memory at once. */
    close: () => turn.runExclusive(() => worker.terminate()),
  };
}
