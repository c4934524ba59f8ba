import { dot } from "@/utils";

type Probe = "todo" | "decision" | "chatter" | "work";

/**
 * The log-odds that a sentence is of a kind, read off its meaning vector. The model places a sentence near its
 * translations, so one set of weights serves every language. scripts/note-probes fits them.
 */
export function probe(kind: Probe, vector: Float32Array): number {
  const weights = (require("./weights.json") as Record<Probe, number[]>)[kind];
  return dot(vector, Float32Array.from(weights)) + weights[vector.length];
}
