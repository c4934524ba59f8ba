const MOST_REST_MS = 1000;

/** When the thread last rested, while it has to. */
let restedAt: number | null = null;

/** While on, long work rests for twice as long as it has worked. iOS kills a background app that keeps a core busy. */
export function throttleThread(on: boolean) {
  restedAt = on ? (restedAt ?? Date.now()) : null;
}

/**
 * Lets taps and microphone events through during long work. Android stops timers in the background,
 * so this is no timeout there; React Native runs idle callbacks from its own scheduler.
 */
export async function yieldThread() {
  await new Promise<void>((resolve) => {
    if (restedAt !== null)
      setTimeout(resolve, Math.min(2 * (Date.now() - restedAt), MOST_REST_MS));
    else if (typeof requestIdleCallback === "function")
      requestIdleCallback(() => resolve(), { timeout: 20 });
    else setImmediate(resolve);
  });
  restedAt &&= Date.now();
}
