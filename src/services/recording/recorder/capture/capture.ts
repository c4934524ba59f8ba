import { Mutex } from "async-mutex";

import type { MicrophoneEvent } from "@/native";
import type { Core } from "@/services/pipeline";
import { logged } from "@/utils";
import { createResampler } from "@/utils/resampler";

const TICK_MS = 1000;
// Ticks are counted, not timed: a busy or suspended app misses them along with its samples.
const SILENT_TICKS_TO_RESTART = 2;

export interface CaptureListener {
  /** 16 kHz samples. They also mean that an interruption or a stall is over. */
  samples(samples: Int16Array): unknown;
  lost?(cause: "call" | "stall"): void;
  ended?(): void;
}

/** Keeps the microphone delivering: whenever samples stop, for whatever reason, it restarts until they come again. */
export function createCapture({
  device: { microphone },
  lifecycle,
  schedule,
  system,
}: Core) {
  const lock = new Mutex();
  /** Runs while the microphone is open. */
  let ticker: ReturnType<typeof setInterval> | null = null;
  let silentTicks = 0;
  let restartIsQueued = false;

  function restart() {
    if (restartIsQueued) return;
    restartIsQueued = true;
    void lock.runExclusive(async () => {
      restartIsQueued = false;
      // After a refusal the next ticks try again.
      if (ticker) await microphone.restart().catch(logged("capture restart"));
      // However long that took, the microphone gets its full time to deliver.
      silentTicks -= silentTicks % SILENT_TICKS_TO_RESTART;
    });
  }

  function watch(listener: CaptureListener) {
    silentTicks = 0;
    ticker = setInterval(() => {
      if (++silentTicks % SILENT_TICKS_TO_RESTART) return;
      listener.lost?.("stall");
      if (!lock.isLocked()) restart();
    }, TICK_MS);
  }

  lifecycle.onClose(
    system.listen((event) => {
      if (event === "foreground" && silentTicks >= SILENT_TICKS_TO_RESTART)
        restart();
    }),
  );

  function relayTo(listener: CaptureListener) {
    const resample = createResampler();
    return (event: MicrophoneEvent) => {
      switch (event.type) {
        case "samples":
          if (!event.samples.length) return;
          silentTicks = 0;
          return listener.samples(resample(event.samples, event.sampleRate));
        case "interrupted":
          silentTicks = Math.max(silentTicks, SILENT_TICKS_TO_RESTART);
          return listener.lost?.("call");
        case "available":
          // iOS wakes the app for this only for a moment, and often refuses the first try.
          schedule.renewTime();
          return restart();
        case "ended":
          return listener.ended?.();
      }
    };
  }

  return {
    open: (listener: CaptureListener) =>
      lock.runExclusive(async () => {
        await microphone.open(relayTo(listener));
        watch(listener);
      }),
    /** Never rejects: what was captured must be saved whatever state the microphone is in. */
    close: () =>
      lock.runExclusive(async () => {
        if (!ticker) return;
        clearInterval(ticker);
        ticker = null;
        await microphone.close().catch(logged("capture close"));
      }),
  };
}
