import type { Segment } from "@/models";

import type { Core } from "../core";

export interface Meaning {
  /** Unit vectors that are comparable across languages, or null without the model. */
  embed(texts: string[]): Promise<Float32Array[] | null>;
  /** The same for stored lines, worked out once and kept until a line changes. */
  ofSegments(segments: Segment[]): Promise<Float32Array[] | null>;
}

export const createMeaning = (_deps: Core) => ({}) as Meaning;
