import { useState } from "react";

import { showFailure } from "@/stores/messages";

/** Runs what the user asked for, and shows a failure in the message pill. The runner resolves to whether it worked. */
export function useAction<Args extends unknown[]>(
  action: (...args: Args) => unknown,
) {
  const [running, setRunning] = useState(0);
  async function run(...args: Args): Promise<boolean> {
    setRunning((count) => count + 1);
    try {
      await action(...args);
      return true;
    } catch (error) {
      showFailure(error);
      return false;
    } finally {
      setRunning((count) => count - 1);
    }
  }
  return [run, running > 0] as const;
}
