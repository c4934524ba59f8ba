import { CHUNK_SAMPLES, SAMPLE_RATE } from "@/constants";
import { joinSamples, logged, samplesToMs } from "@/utils";
import type { Core } from "@/services/pipeline";
import {
  gapsTable,
  addMarker,
  type Gap,
  type Marker,
} from "@/services/database";

import {
  STOP_BELOW_FREE_BYTES,
  WARN_BELOW_FREE_BYTES,
  type RecordAudio,
} from "../audio";

const WAKE_EVERY_SAMPLES = SAMPLE_RATE;
// A hiccup shorter than this, as when earphones change, is not worth a line in the transcript.
const SHORTEST_STALL_MS = 1000;

export type StorageLevel = "enough" | "low" | "full";

export const storageLevel = (freeBytes: number): StorageLevel =>
  freeBytes <= STOP_BELOW_FREE_BYTES
    ? "full"
    : freeBytes <= WARN_BELOW_FREE_BYTES
      ? "low"
      : "enough";

export type LiveRecording = ReturnType<typeof createLiveRecording>;

interface Listeners {
  onStorage(level: StorageLevel): void;
  /** A write failed, and no more samples are taken. `flush` gives the cause. */
  onFailure(): void;
}

/** One recording on its way to the disk: its samples, markers and gaps. */
export function createLiveRecording(
  { audio, commit, files, queue, system }: Core & { audio: RecordAudio },
  recordId: string,
  { onStorage, onFailure }: Listeners,
) {
  const waiting: Int16Array[] = [];
  let writing: Promise<void> | null = null;
  let heard = 0;
  let written = 0;
  let failure: { error: unknown } | null = null;
  let lastHeardAt = system.now().getTime();
  let gapReason: Gap["reason"] | null = null;

  async function writeWaiting() {
    try {
      while (waiting.length) {
        const samples = joinSamples(waiting.splice(0));
        const before = written;
        await audio.append(recordId, samples);
        written += samples.length;
        const passed = (every: number) =>
          Math.floor(written / every) > Math.floor(before / every);
        if (passed(WAKE_EVERY_SAMPLES)) void queue.wake("audio");
        if (passed(CHUNK_SAMPLES))
          files
            .freeBytes()
            .then(
              (bytes) => onStorage(storageLevel(bytes)),
              logged("free space"),
            );
      }
    } catch (error) {
      // Later samples are not written either: they would close up a hole that nothing marks.
      failure = { error };
      onFailure();
    }
    writing = null;
  }

  function closeGap(reason: Gap["reason"], lengthMs: number) {
    gapReason = null;
    if (!heard || (reason === "stall" && lengthMs < SHORTEST_STALL_MS)) return;
    const gap: Gap = {
      id: system.newId(),
      recordId,
      atMs: samplesToMs(heard),
      lengthMs: Math.max(0, lengthMs),
      reason,
    };
    // The audio matters more than the note of a gap in it.
    commit([gapsTable.insert(gap)], recordId).catch(logged("gap"));
  }

  return {
    recordId,
    elapsedMs: () => samplesToMs(heard),
    /** Resolves when the samples are written. */
    add(samples: Int16Array) {
      if (failure) return;
      const now = system.now().getTime();
      if (gapReason)
        closeGap(gapReason, now - lastHeardAt - samplesToMs(samples.length));
      lastHeardAt = now;
      heard += samples.length;
      waiting.push(samples);
      return (writing ??= writeWaiting());
    },
    /** The gap lasts until the next samples. A stall that turns out to have a reason takes that one. */
    openGap(reason: Gap["reason"]) {
      if (!gapReason || gapReason === "stall") gapReason = reason;
    },
    async mark(): Promise<Marker> {
      const marker = {
        id: system.newId(),
        recordId,
        atMs: samplesToMs(heard),
        createdAt: system.now().toISOString(),
        label: null,
      };
      await commit([addMarker(marker)], recordId);
      return marker;
    },
    /** Resolves, when nothing is being written, to the failure that kept samples from it, if any. */
    async flush() {
      await writing;
      return failure;
    },
  };
}
