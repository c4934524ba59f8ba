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

const LANDLINE_HZ = { low: 300, high: 3400 };
/** The two stages of a fourth-order Butterworth filter. */
const STAGE_QUALITIES = [0.5412, 1.3066];

/** One second-order stage, in place. With a `sign` of 1 it passes what is below `hertz`, and with -1 what is above. */
function filter(
  samples: Float32Array,
  hertz: number,
  sign: number,
  quality: number,
) {
  const angle = (2 * Math.PI * hertz) / SAMPLE_RATE;
  const cosine = Math.cos(angle);
  const damping = Math.sin(angle) / (2 * quality);
  const gain = (1 - sign * cosine) / 2 / (1 + damping);
  const back1 = (2 * cosine) / (1 + damping);
  const back2 = (damping - 1) / (1 + damping);
  for (let i = 0, next = 0, afterNext = 0; i < samples.length; i++) {
    const given = gain * samples[i];
    const value = given + next;
    next = 2 * sign * given + back1 * value + afterNext;
    afterNext = given + back2 * value;
    samples[i] = value;
  }
}

/** Landlines, and most calls between carriers, carry only 300 to 3,400 Hz. */
export async function throughLandline(call: Int16Array): Promise<Int16Array> {
  const samples = new Float32Array(call);
  for (const quality of STAGE_QUALITIES) {
    filter(samples, LANDLINE_HZ.low, -1, quality);
    await yieldThread();
    filter(samples, LANDLINE_HZ.high, 1, quality);
    await yieldThread();
  }
  return new Int16Array(samples.map(clip));
}
