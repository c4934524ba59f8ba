import { dot } from "@/utils";

/** What has been heard of one voice: its unit embeddings, summed by the seconds that each stands for. */
export interface Voice {
  sum: Float32Array;
  seconds: number;
}

export const voiceFrom = (embedding: Float32Array, seconds: number): Voice => ({
  sum: embedding.map((value) => value * seconds),
  seconds,
});

export const joinVoices = (a: Voice, b: Voice): Voice => ({
  sum: a.sum.map((value, index) => value + b.sum[index]),
  seconds: a.seconds + b.seconds,
});

/** The mean cosine between a moment of one voice and a moment of the other. It does not grow with their lengths. */
export const likeness = (a: Voice, b: Voice) =>
  dot(a.sum, b.sum) / (a.seconds * b.seconds);
