import type { Core } from "../core";

export interface Recorder {
  /** Lends the microphone to the interpreter, the drill or a spoken question. Refused during a recording. Returns its stop function. */
  listen(
    onSamples: (samples: Int16Array) => void,
  ): Promise<() => Promise<void>>;
}

export const createRecorder = (_deps: Core) => ({}) as Recorder;
