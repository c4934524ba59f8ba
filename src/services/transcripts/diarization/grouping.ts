import { dot } from "@/utils";
import type { Voice } from "@/utils/voice";

/** Two groups are one person when their moments are this alike on average… */
const SAME_LIKENESS = 0.47;
/** …or when their pooled embeddings are, which shows once both have been heard for a while. */
const SAME_POOLED = 0.7;
/** Less speech than this is too little to call a person. */
const LEAST_SECONDS = 1.5;
/** Laughter, whispers and people talking at once add up over a long record, and are somewhat like whoever made them. */
const STRAY = {
  share: 0.03,
  leastSeconds: 4,
  mostSeconds: 30,
  likeness: 0.25,
};

interface Group {
  members: number[];
  clearSeconds: number;
  seconds: number;
  /** The speaker whom the user confirmed, if any. */
  pin: string | null;
}

/** Groups voices into people, by average linkage. Voices with the same pin stay together, and those with different pins apart. */
export function groupVoices(
  voices: Voice[],
  pins: (string | null)[] = [],
): number[][] {
  // Dot products of sums add up, so no vector is touched after this.
  const products = voices.map(() => new Float64Array(voices.length));
  for (let a = 0; a < voices.length; a++)
    for (let b = a; b < voices.length; b++)
      products[a][b] = products[b][a] = dot(voices[a].sum, voices[b].sum);
  const groups: Group[] = voices.map(({ clearSeconds, seconds }, index) => ({
    members: [index],
    clearSeconds,
    seconds,
    pin: pins[index] ?? null,
  }));
  let left = voices.map((_, index) => index);

  const likeness = (a: number, b: number) =>
    products[a][b] / (groups[a].clearSeconds * groups[b].clearSeconds);
  const pooled = (a: number, b: number) =>
    products[a][b] / Math.sqrt(products[a][a] * products[b][b]);

  function merge(a: number, b: number) {
    const own = products[a][a] + 2 * products[a][b] + products[b][b];
    for (const other of left)
      products[other][a] = products[a][other] += products[b][other];
    products[a][a] = own;
    groups[a] = {
      members: [...groups[a].members, ...groups[b].members],
      clearSeconds: groups[a].clearSeconds + groups[b].clearSeconds,
      seconds: groups[a].seconds + groups[b].seconds,
      pin: groups[a].pin ?? groups[b].pin,
    };
    left = left.filter((index) => index !== b);
  }

  /** Merges the best pair again and again, while any scores above zero. */
  function mergeWhile(score: (a: number, b: number) => number) {
    for (;;) {
      let best = { a: -1, b: -1, score: 0 };
      for (const a of left)
        for (const b of left) {
          if (b >= a) break;
          const pinA = groups[a].pin;
          const pinB = groups[b].pin;
          const fit =
            pinA && pinB ? (pinA === pinB ? Infinity : 0) : score(a, b);
          if (fit > best.score) best = { a, b, score: fit };
        }
      if (best.a < 0) return;
      merge(best.a, best.b);
    }
  }

  const share =
    STRAY.share * voices.reduce((sum, { seconds }) => sum + seconds, 0);
  const strayBelow = Math.min(
    STRAY.mostSeconds,
    Math.max(STRAY.leastSeconds, share),
  );
  mergeWhile((a, b) => likeness(a, b) - SAME_LIKENESS);
  mergeWhile((a, b) => pooled(a, b) - SAME_POOLED);
  mergeWhile((a, b) => {
    const seconds = Math.min(groups[a].seconds, groups[b].seconds);
    const isStray =
      seconds < LEAST_SECONDS ||
      (seconds < strayBelow && likeness(a, b) > STRAY.likeness);
    return isStray ? 1 + likeness(a, b) : 0;
  });
  return left.map((index) => groups[index].members);
}
