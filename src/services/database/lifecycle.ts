type Task = () => unknown;

export type Lifecycle = ReturnType<typeof createLifecycle>;

/** Opening a diary only reads it. Recovery and background work wait for `start`. */
export function createLifecycle() {
  const starting: Task[] = [];
  const closing: Task[] = [];
  let started: Promise<unknown[]> | null = null;

  async function runStarting() {
    const errors: unknown[] = [];
    for (const task of starting.splice(0)) {
      try {
        await task();
      } catch (error) {
        errors.push(error);
      }
    }
    return errors;
  }

  return {
    hasStarted: () => started !== null,
    /** Resolves when no start is under way. */
    settled: async () => void (await started),
    onStart: (task: Task) => void starting.push(task),
    onClose: (task: Task) => void closing.unshift(task),
    /** Runs every task, even after one fails, and returns the errors: a full disk must not lock the user out. */
    start: () => (started = Promise.resolve(started).then(runStarting)),
    async close() {
      for (const task of closing.splice(0)) await task();
    },
  };
}
