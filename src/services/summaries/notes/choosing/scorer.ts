import type { NoteKind } from "@/models";
import { dot } from "@/utils";

/** What the scorer chooses. */
export const OUTCOMES = ["decision", "todo"] as const;
export type Outcome = (typeof OUTCOMES)[number];

/** Whose task a sentence gives: the speaker's own, or the listener's. */
export const DOERS = ["own", "asked"] as const;
export type Doer = (typeof DOERS)[number];

/** A logistic regression: a weight for each named feature, and for each part of a sentence's vector. */
export interface Weights {
  features: Record<string, number | undefined>;
  vector?: number[];
}

/**
 * `talk` is learned from everyday sentences, with and without their vectors, and `meeting` from real meetings,
 * with and without their English wording. `minutes` looks again at the likeliest sentences of a meeting.
 */
export type ScorerName =
  | `${"talk" | "talkByPhrasing" | "meeting" | "meetingByPhrasing"} ${Outcome}`
  | `${"minutes" | "minutesByPhrasing"} ${NoteKind}`
  | `task ${Doer}`
  | "objection"
  | "chatter"
  | "work"
  | "person";

export function weigh(
  weights: Weights,
  features: string[],
  vector?: Float32Array,
): number {
  const sum = features.reduce(
    (total, name) => total + (weights.features[name] ?? 0),
    0,
  );
  return vector && weights.vector
    ? sum + dot(vector, Float32Array.from(weights.vector))
    : sum;
}

/** The log-odds that a sentence is of a kind. scripts/note-scorer learns the weights. */
export const logOdds = (
  name: ScorerName,
  features: string[],
  vector?: Float32Array,
) =>
  weigh(
    (require("./weights.json") as Record<ScorerName, Weights>)[name],
    features,
    vector,
  );

/** The model places a sentence near its translations, so one set of weights serves every language. */
export const byMeaning = (
  name: "chatter" | "work" | "person",
  vector: Float32Array,
) => logOdds(name, ["bias"], vector);
