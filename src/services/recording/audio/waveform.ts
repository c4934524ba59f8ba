import { SAMPLE_RATE } from "@/constants";

const PEAK_COUNT = 200;
const MOST_SAMPLES_A_PEAK = SAMPLE_RATE;
const STRIDE = 7;

type Read = (fromSample: number, count: number) => Promise<Int16Array>;

function peakOf(samples: Int16Array): number {
  let peak = 0;
  for (let at = 0; at < samples.length; at += STRIDE)
    peak = Math.max(peak, Math.abs(samples[at]));
  return peak;
}

/** A fixed number of peaks, from a bounded amount of audio. The loudest is 255, unless all is quiet. */
export async function findPeaks(length: number, read: Read) {
  const span = length / PEAK_COUNT;
  const count = Math.ceil(Math.min(span, MOST_SAMPLES_A_PEAK));
  const whole = span <= MOST_SAMPLES_A_PEAK ? await read(0, length) : null;
  const peaks: number[] = [];
  for (let index = 0; index < PEAK_COUNT; index++) {
    const from = Math.floor(index * span);
    peaks.push(
      peakOf(whole?.subarray(from, from + count) ?? (await read(from, count))),
    );
  }
  const loudest = Math.max(...peaks, 1000);
  return Uint8Array.from(peaks, (peak) => Math.round((peak / loudest) * 255));
}

export const peaksToBars = (peaks: Uint8Array, bars: number) =>
  Array.from({ length: bars }, (_, bar) => {
    const from = Math.floor((bar * peaks.length) / bars);
    const to = Math.floor(((bar + 1) * peaks.length) / bars);
    return Math.max(0, ...peaks.subarray(from, Math.max(to, from + 1))) / 255;
  });
