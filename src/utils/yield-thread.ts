/**
 * Lets taps and microphone events through during long work. Android stops timers in the background,
 * so this must not be a timeout; React Native runs idle callbacks there from its own scheduler.
 */
export const yieldThread = () =>
  new Promise<void>((resolve) => {
    if (typeof requestIdleCallback === "function")
      requestIdleCallback(() => resolve(), { timeout: 20 });
    else setImmediate(resolve);
  });
