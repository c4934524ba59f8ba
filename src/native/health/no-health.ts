import type { Health } from "./types";

/** A computer has no health store. */
export const NO_HEALTH: Health = {
  requestAccess: async () => false,
  steps: async () => null,
  heartRate: async () => null,
  sleep: async () => [],
  checkInBackground: async () => {},
};
