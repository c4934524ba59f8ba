import { SAMPLE_RATE } from "@/constants";

import type { WhisperLayers } from "./whisper-layers";

const WINDOW = 400;
const HOP = 160;
const BINS = WINDOW / 2 + 1;
/** In powers of ten. */
const DYNAMIC_RANGE = 8;

/** Engines differ in the last digit of a cosine, and the file must have the same bytes everywhere. */
const rounded = (value: number) => Math.round(value * 2 ** 24) / 2 ** 24 + 0;

/** For each frequency a cosine, and then for each a sine, under a Hann window. */
function fourierFilters() {
  const cosines = Array.from({ length: WINDOW }, (_, step) =>
    rounded(Math.cos((2 * Math.PI * step) / WINDOW)),
  );
  const filters = new Float32Array(2 * BINS * WINDOW);
  for (let row = 0; row < 2 * BINS; row++) {
    const phase = row < BINS ? 0 : WINDOW / 4;
    for (let at = 0; at < WINDOW; at++)
      filters[row * WINDOW + at] =
        ((1 - cosines[at]) / 2) * cosines[((row % BINS) * at + phase) % WINDOW];
  }
  return filters;
}

/** Slaney's mel scale is linear up to 1 kHz, which is 15 mel, and logarithmic from there. */
const LOG_STEP = Math.log(6.4) / 27;
const hertzOf = (mel: number) =>
  mel < 15 ? (200 * mel) / 3 : 1000 * Math.exp((mel - 15) * LOG_STEP);

function melFilters(bands: number) {
  const highest = 15 + Math.log(SAMPLE_RATE / 2 / 1000) / LOG_STEP;
  return Array.from({ length: bands }, (_, band) => {
    const [low, middle, high] = [0, 1, 2].map((edge) =>
      hertzOf((highest * (band + edge)) / (bands + 1)),
    );
    return Array.from({ length: BINS }, (_, bin) => {
      const hertz = (bin * SAMPLE_RATE) / WINDOW;
      const height = Math.min(
        (hertz - low) / (middle - low),
        (high - hertz) / (high - middle),
      );
      return rounded((Math.max(0, height) * 2) / (high - low));
    });
  }).flat();
}

/** Whisper's log-mel spectrogram of `samples` and then `zeros` zeros, as [1, bands, frames]. */
export function spectrogram(g: WhisperLayers, samples: string, zeros: number) {
  const bands = g.config.num_mel_bins;
  const waves = g.op(
    "Conv",
    [
      g.reshape(samples, 1, 1, -1),
      g.numbers([2 * BINS, 1, WINDOW], fourierFilters()),
    ],
    { pads: [WINDOW / 2, zeros], strides: [HOP] },
  );
  const power = g.op("ReduceSum", [
    g.reshape(g.mul(waves, waves), 2, BINS, -1),
    g.list(0),
  ]);
  const mel = g.op("MatMul", [
    g.numbers([bands, BINS], melFilters(bands)),
    power,
  ]);
  const levels = g.div(
    g.op("Log", [g.op("Max", [mel, g.number(1e-10)])]),
    g.number(Math.LN10),
  );
  const floor = g.sub(g.op("ReduceMax", [levels]), g.number(DYNAMIC_RANGE));
  return g.add(g.div(g.op("Max", [levels, floor]), g.number(4)), g.number(1));
}
