import { createStore } from "zustand";

// Long enough to pick a photo or answer a message without being asked again.
const GRACE_MS = 30_000;

interface Guard {
  canLock(): Promise<boolean>;
  verifyOwner(): Promise<boolean>;
  now(): number;
}

/** Whether the diary is covered. It covers screens only: recording and the queue go on beneath it. */
export function createAppLock(
  { canLock, verifyOwner, now }: Guard,
  covered: boolean,
) {
  const store = createStore(() => ({ covered }));
  let leftAt: number | null = null;
  let asking = false;

  async function unlock() {
    if (asking) return;
    asking = true;
    try {
      // Taking the passcode off a phone needs that passcode, and must not shut the owner out.
      if (!(await canLock()) || (await verifyOwner()))
        store.setState({ covered: false });
    } finally {
      asking = false;
    }
  }

  return {
    store,
    unlock,
    onBackground() {
      if (store.getState().covered) return;
      leftAt = now();
      store.setState({ covered: true });
    },
    /** Asks by itself only once for each absence, since the system's prompt also takes the app out of the front. */
    async onForeground() {
      if (leftAt === null) return;
      const awayMs = now() - leftAt;
      leftAt = null;
      if (awayMs >= 0 && awayMs < GRACE_MS) store.setState({ covered: false });
      else await unlock();
    },
  };
}
