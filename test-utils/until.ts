import { setTimeout as sleep } from "node:timers/promises";

/** Resolves once `holds` does. The test's own time limit ends a wait that is in vain. */
export async function until(holds: () => unknown) {
  while (!(await holds())) await sleep(10);
}
