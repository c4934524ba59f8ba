import { once } from "node:events";
import path from "node:path";
import { Worker } from "node:worker_threads";

import { Mutex } from "async-mutex";

import type { Recognition } from "../speech-engine/types";
import type { GraphInputs, GraphOutputs } from "../speech-engine/whisper-graph";

interface Audio {
  samples: Float32Array;
  sampleRate: number;
}

export interface Calls {
  loadRecognizer(config: object): void;
  recognize(audio: Audio, config: object | null): Recognition;
  loadGraph(file: string, threads: number): Promise<void>;
  runGraph(inputs: GraphInputs): Promise<GraphOutputs>;
  releaseGraph(): Promise<void>;
  loadEmbedder(config: { model: string; numThreads: number }): void;
  embed(audio: Audio): Float32Array;
}

export type ModelThread = ReturnType<typeof startModelThread>;

/** One model on a thread of its own, as on a phone. The Node bindings would hold the JavaScript thread for seconds. */
export function startModelThread() {
  // Loaded here too, or Node would unload the libraries with their last worker.
  require("sherpa-onnx-node");
  require("onnxruntime-node");
  const worker = new Worker(path.join(__dirname, "worker.js"), {
    execArgv: [],
  });
  const mutex = new Mutex();
  const call = <Name extends keyof Calls>(
    name: Name,
    ...args: Parameters<Calls[Name]>
  ): Promise<Awaited<ReturnType<Calls[Name]>>> =>
    mutex.runExclusive(async () => {
      worker.ref();
      worker.postMessage([name, ...args]);
      const [{ value, error }] = await once(worker, "message");
      worker.unref();
      if (error) throw error;
      return value;
    });
  return {
    call,
    /** Frees the model's memory at once. */
    async close() {
      await call("releaseGraph");
      await worker.terminate();
    },
  };
}
