import { SAMPLE_RATE } from "@/constants";
import type { AudioCodec } from "@/native";
import { msToSamples, samplesToMs } from "@/utils";

const BLOCK_SAMPLES = 60 * SAMPLE_RATE;
const BLOCKS_KEPT = 4;
// A decoder's first frames after a seek are wrong.
const RUN_UP_MS = 500;

/** Decodes from a whole millisecond on. Shorter than asked at the end. */
export async function decodeSamples(
  codec: AudioCodec,
  path: string,
  fromSample: number,
  count: number,
): Promise<Int16Array> {
  const startMs = samplesToMs(fromSample);
  const runUpMs = Math.min(RUN_UP_MS, startMs);
  const samples = await codec.decodeRange(
    path,
    startMs - runUpMs,
    runUpMs + samplesToMs(count) + 1,
  );
  return samples.subarray(msToSamples(runUpMs), msToSamples(runUpMs) + count);
}

/** Random reads of compressed files. Only the minutes asked for are decoded, and the last few are kept. */
export function createCompressedAudio(codec: AudioCodec) {
  const blocks = new Map<string, Int16Array>();

  async function block(path: string, index: number) {
    const key = `${path}#${index}`;
    const samples =
      blocks.get(key) ??
      (await decodeSamples(codec, path, index * BLOCK_SAMPLES, BLOCK_SAMPLES));
    blocks.delete(key);
    blocks.set(key, samples);
    if (blocks.size > BLOCKS_KEPT) blocks.delete(blocks.keys().next().value!);
    return samples;
  }

  return {
    async read(path: string, fromSample: number, count: number) {
      const samples = new Int16Array(Math.max(0, count));
      for (let done = 0; done < count;) {
        const offset = (fromSample + done) % BLOCK_SAMPLES;
        const index = Math.floor((fromSample + done) / BLOCK_SAMPLES);
        const length = Math.min(BLOCK_SAMPLES - offset, count - done);
        samples.set(
          (await block(path, index)).subarray(offset, offset + length),
          done,
        );
        done += length;
      }
      return samples;
    },
    forget: () => blocks.clear(),
  };
}
