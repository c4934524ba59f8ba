import type { Weights } from "@/services/summaries/notes/choosing/scorer";

export interface Example {
  features: string[];
  vector?: Float32Array;
  isPositive: boolean;
  /** How much it counts. */
  share?: number;
}

interface Settings {
  rounds: number;
  /** How hard a feature's weight, and a vector's, is pulled towards zero. */
  decay(feature: string): number;
  vectorDecay?: number;
}

const STEP = 0.2;
const LEAST_WEIGHT = 0.03;
const rounded = (weight: number) => Number(weight.toFixed(2));

/** Logistic regression by AdaGrad on all examples at once, so that the same examples always give the same weights. */
export function fitRegression(
  examples: Example[],
  { rounds, decay, vectorDecay = 0 }: Settings,
): Weights {
  const names = [
    ...new Set(examples.flatMap(({ features }) => features)),
  ].sort();
  const places = new Map(names.map((name, at) => [name, at]));
  const rows = examples.map(({ features }) =>
    features.map((name) => places.get(name)!),
  );
  const size = examples[0].vector?.length ?? 0;
  const decays = [
    ...names.map(decay),
    ...Array<number>(size).fill(vectorDecay),
  ];
  const weights = new Float64Array(decays.length);
  const squares = new Float64Array(decays.length).fill(1e-6);

  for (let round = 0; round < rounds; round++) {
    const slopes = weights.map((weight, at) => weight * decays[at]);
    examples.forEach(({ vector, isPositive, share = 1 }, index) => {
      let sum = 0;
      for (const at of rows[index]) sum += weights[at];
      for (let at = 0; at < size; at++)
        sum += vector![at] * weights[names.length + at];
      const error = share * (1 / (1 + Math.exp(-sum)) - Number(isPositive));
      for (const at of rows[index]) slopes[at] += error;
      for (let at = 0; at < size; at++)
        slopes[names.length + at] += error * vector![at];
    });
    slopes.forEach((slope, at) => {
      squares[at] += slope * slope;
      weights[at] -= (STEP * slope) / Math.sqrt(squares[at]);
    });
  }
  return {
    features: Object.fromEntries(
      names.flatMap((name, at) =>
        Math.abs(weights[at]) < LEAST_WEIGHT
          ? []
          : [[name, rounded(weights[at])]],
      ),
    ),
    vector: size ? [...weights.slice(names.length)].map(rounded) : undefined,
  };
}
