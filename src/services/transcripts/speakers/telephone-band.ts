import { SAMPLE_RATE } from "@/constants";
import { yieldThread } from "@/utils";

const REACH = 24;
const PIECE_SAMPLES = SAMPLE_RATE;

// The odd taps of a Blackman-windowed half-band filter. Its even taps are zero, but for the middle one.
const TAPS = Float32Array.from({ length: REACH }, (_, index) => {
  const offset = 2 * index + 1;
  const phase = (Math.PI * offset) / (2 * REACH);
  return (
    (Math.sin((Math.PI * offset) / 2) / (Math.PI * offset)) *
    (0.42 + 0.5 * Math.cos(phase) + 0.08 * Math.cos(2 * phase))
  );
});

const clip = (value: number) =>
  Math.max(-32768, Math.min(32767, Math.round(value)));

/** The samples as they would be after a trip through 8 kHz, as in a phone call. */
export async function throughTelephone(
  samples: Int16Array,
): Promise<Int16Array> {
  const margin = 2 * REACH;
  const wide = new Int16Array(samples.length + 2 * margin);
  wide.set(samples, margin);
  const count = samples.length >> 1;
  const narrow = new Float32Array(count + 2 * REACH);
  const result = new Int16Array(2 * count);

  for (let i = 0; i < count; i++) {
    const at = margin + 2 * i;
    let sum = wide[at] / 2;
    for (let k = 0; k < REACH; k++)
      sum += TAPS[k] * (wide[at - 2 * k - 1] + wide[at + 2 * k + 1]);
    narrow[REACH + i] = sum;
    if (i % PIECE_SAMPLES === 0) await yieldThread();
  }
  for (let i = 0; i < count; i++) {
    const at = REACH + i;
    let between = 0;
    for (let k = 0; k < REACH; k++)
      between += TAPS[k] * (narrow[at - k] + narrow[at + k + 1]);
    result[2 * i] = clip(narrow[at]);
    result[2 * i + 1] = clip(2 * between);
    if (i % PIECE_SAMPLES === 0) await yieldThread();
  }
  return result;
}

const LANDLINE_FLOOR_HZ = 300;

/** Landlines, and most calls between carriers, also lose the bass. This is a second-order Butterworth high-pass. */
export function withoutBass(samples: Int16Array): Int16Array {
  const angle = (2 * Math.PI * LANDLINE_FLOOR_HZ) / SAMPLE_RATE;
  const cosine = Math.cos(angle);
  const damping = Math.sin(angle) / Math.SQRT2;
  const [gain, back1, back2] = [(1 + cosine) / 2, 2 * cosine, damping - 1].map(
    (value) => value / (1 + damping),
  );
  const result = new Int16Array(samples.length);
  for (let i = 2, last = 0, beforeLast = 0; i < samples.length; i++) {
    const value =
      gain * (samples[i] - 2 * samples[i - 1] + samples[i - 2]) +
      back1 * last +
      back2 * beforeLast;
    beforeLast = last;
    last = value;
    result[i] = clip(value);
  }
  return result;
}
