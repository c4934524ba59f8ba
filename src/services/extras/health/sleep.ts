import type { TimeSpan } from "@/native";

/** Minutes asleep inside `within`. Time that a phone and a watch both recorded counts once. Null without any. */
export function minutesAsleep(spans: TimeSpan[], within: TimeSpan) {
  let total = 0;
  let reached = within.from;
  for (const span of [...spans].sort((a, b) => a.from - b.from)) {
    const end = Math.min(span.to, within.to);
    total += Math.max(0, end - Math.max(span.from, reached));
    reached = Math.max(reached, end);
  }
  return total ? Math.floor(total / 60_000) : null;
}
