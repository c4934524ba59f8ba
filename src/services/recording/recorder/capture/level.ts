const QUIETEST_DB = -55;
const LOUDEST_DB = -15;
const STRIDE = 5;

/** Loudness from 0 (a quiet room) to 1 (a raised voice). */
export function levelOf(samples: Int16Array): number {
  let power = 0;
  let count = 0;
  for (let at = 0; at < samples.length; at += STRIDE, count++)
    power += samples[at] * samples[at];
  const db = 10 * Math.log10(power / (count || 1) / 32768 ** 2);
  return Math.max(
    0,
    Math.min(1, (db - QUIETEST_DB) / (LOUDEST_DB - QUIETEST_DB)),
  );
}
