import { msToSamples } from "@/utils";

/** A stretch of audio, in samples. */
export interface Span {
  start: number;
  end: number;
}

export const lengthOf = ({ start, end }: Span) => end - start;
export const totalLength = (spans: Span[]) =>
  spans.reduce((sum, span) => sum + lengthOf(span), 0);
export const extentOf = (spans: Span[]): Span => ({
  start: spans[0].start,
  end: spans.at(-1)!.end,
});

export const shifted = <Timed extends Span>(
  span: Timed,
  by: number,
): Timed => ({
  ...span,
  start: span.start + by,
  end: span.end + by,
});

const FULL_SCALE = 32_768;
const WANTED_PEAK = 0.5;
const PEAK_STRIDE = 5;
const DIP_SAMPLES = msToSamples(80);
const DIP_HOP = msToSamples(20);

/** What to multiply samples by, so that quiet speech reaches the models at a usual level. */
export function gainFor(samples: Int16Array, mostGain = 300): number {
  let peak = 1;
  for (let i = 0; i < samples.length; i += PEAK_STRIDE) {
    const size = samples[i] < 0 ? -samples[i] : samples[i];
    if (size > peak) peak = size;
  }
  return (
    Math.max(1, Math.min(mostGain, (WANTED_PEAK * FULL_SCALE) / peak)) /
    FULL_SCALE
  );
}

/** `length` floats: zeros, with the samples from `offset` on. */
export function toFloats(
  samples: Int16Array,
  gain: number,
  length = samples.length,
  offset = 0,
): Float32Array {
  const floats = new Float32Array(length);
  const count = Math.min(samples.length, length - offset);
  for (let i = 0; i < count; i++) floats[offset + i] = samples[i] * gain;
  return floats;
}

/** The middle of the quietest 80 ms in `span`: the likeliest place between two words. */
export function quietestPoint(
  samples: Int16Array,
  { start, end }: Span,
): number {
  let best = (start + end) >> 1;
  let least = Infinity;
  for (let from = start; from + DIP_SAMPLES <= end; from += DIP_HOP) {
    let energy = 0;
    for (let i = from; i < from + DIP_SAMPLES; i += PEAK_STRIDE)
      energy += samples[i] * samples[i];
    if (energy < least) [best, least] = [from + DIP_SAMPLES / 2, energy];
  }
  return best;
}
