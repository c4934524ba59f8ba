import { SAMPLE_RATE } from "@/constants";

const FRAME_SAMPLES = SAMPLE_RATE / 4;
// Odd, so that it does not lock onto a steady tone.
const STRIDE = 13;
const FRAMES_PER_SPAN = 40;
const NOISE_FLOOR = 30;
const MOST_DIFFERENCE = 0.35;

function loudness(samples: Int16Array, from: number) {
  const to = Math.min(from + FRAME_SAMPLES, samples.length);
  let sum = 0;
  for (let at = from; at < to; at += STRIDE) sum += Math.abs(samples[at]);
  return (sum * STRIDE) / FRAME_SAMPLES;
}

/**
 * Whether a decoded copy rises and falls with the original, in every ten seconds of it. That catches
 * silence, noise, a missing part and a shift in time, and lets a lossy codec's own changes pass.
 */
export function soundsAlike(original: Int16Array, copy: Int16Array): boolean {
  if (copy.length < original.length - FRAME_SAMPLES) return false;
  const padless = copy.subarray(0, original.length);
  const spanSamples = FRAMES_PER_SPAN * FRAME_SAMPLES;
  for (let span = 0; span < original.length; span += spanSamples) {
    const end = Math.min(span + spanSamples, original.length);
    let total = 0;
    let difference = 0;
    for (let from = span; from < end; from += FRAME_SAMPLES) {
      const expected = loudness(original, from);
      total += expected + NOISE_FLOOR;
      difference += Math.abs(expected - loudness(padless, from));
    }
    if (difference > MOST_DIFFERENCE * total) return false;
  }
  return true;
}
