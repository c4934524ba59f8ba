import { dot } from "./vector";

/** What has been heard of one voice. */
export interface Voice {
  /** Its unit embeddings, summed by how much each tells. */
  sum: Float32Array;
  /** Its seconds, of which those of brief speech count less. `sum` over this is the mean embedding of 2 s of it. */
  clearSeconds: number;
  seconds: number;
}

/** An embedding of this much speech is half voice and half chance. */
const HALF_SURE_SECONDS = 1.3;
const FULL_SECONDS = 2;
const clarity = (seconds: number) =>
  Math.sqrt(seconds / (seconds + HALF_SURE_SECONDS));

/** A voice from one embedding, which was made from `embedded` seconds of speech and stands for `seconds` of them. */
export function voiceFrom(
  embedding: Float32Array,
  embedded: number,
  seconds: number,
): Voice {
  const clear = clarity(embedded) / clarity(FULL_SECONDS);
  return {
    sum: embedding.map((value) => value * seconds * clear),
    clearSeconds: seconds * clear * clear,
    seconds,
  };
}

export const joinVoices = (a: Voice, b: Voice): Voice => ({
  sum: a.sum.map((value, index) => value + b.sum[index]),
  clearSeconds: a.clearSeconds + b.clearSeconds,
  seconds: a.seconds + b.seconds,
});

/** The same voice, as if only a share of it had been heard. */
export const shareOfVoice = (voice: Voice, share: number): Voice => ({
  sum: voice.sum.map((value) => value * share),
  clearSeconds: voice.clearSeconds * share,
  seconds: voice.seconds * share,
});

/** The cosine to expect between 2 s of one voice and 2 s of the other, however long each was heard: about 0.6 for one person. */
export const likeness = (a: Voice, b: Voice) =>
  dot(a.sum, b.sum) / (a.clearSeconds * b.clearSeconds);
