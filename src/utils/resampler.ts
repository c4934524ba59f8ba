import { SAMPLE_RATE } from "@/constants";

const ZERO_CROSSINGS = 12;
const PHASES = 64;
const PASS_BAND = 0.92;

/** A windowed-sinc low-pass filter, for each position between two input samples. */
function filters(step: number) {
  const cutoff = PASS_BAND / Math.max(1, step);
  const reach = Math.ceil(ZERO_CROSSINGS / cutoff);
  const taps = Array.from({ length: PHASES }, (_, phase) =>
    Float32Array.from({ length: 2 * reach }, (_, tap) => {
      const x = Math.PI * (tap - reach + 1 - phase / PHASES);
      const sinc = x ? Math.sin(cutoff * x) / x : cutoff;
      return sinc * (0.5 + 0.5 * Math.cos(x / reach));
    }),
  );
  return { reach, taps };
}

function resamplerFrom(rate: number) {
  const { reach, taps } = filters(rate / SAMPLE_RATE);
  let input = new Int16Array(reach - 1);
  // In units of 1/SAMPLE_RATE of an input sample, so that no rounding builds up.
  let position = 0;

  return (samples: Int16Array) => {
    const held = input;
    input = new Int16Array(held.length + samples.length);
    input.set(held);
    input.set(samples, held.length);
    const end = (input.length - 2 * reach + 1) * SAMPLE_RATE;
    const output = new Int16Array(
      Math.max(0, Math.ceil((end - position) / rate)),
    );
    for (let at = 0; at < output.length; at++, position += rate) {
      const first = Math.floor(position / SAMPLE_RATE);
      const filter =
        taps[Math.floor(((position % SAMPLE_RATE) * PHASES) / SAMPLE_RATE)];
      let sum = 0;
      for (let tap = 0; tap < filter.length; tap++)
        sum += input[first + tap] * filter[tap];
      output[at] = Math.max(-32768, Math.min(32767, Math.round(sum)));
    }
    input = input.subarray(Math.floor(position / SAMPLE_RATE));
    position %= SAMPLE_RATE;
    return output;
  };
}

/** Brings a stream to 16 kHz, also when its rate changes. Phones deliver 16 kHz already, which passes untouched. */
export function createResampler() {
  let current: { rate: number; convert: (s: Int16Array) => Int16Array } | null =
    null;
  return (samples: Int16Array, rate: number): Int16Array => {
    if (rate === SAMPLE_RATE) current = null;
    else if (rate !== current?.rate)
      current = { rate, convert: resamplerFrom(rate) };
    return current?.convert(samples) ?? samples;
  };
}
