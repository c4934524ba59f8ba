import type { Notifier } from "./types";

/** The command line shows no notifications. */
export const createNodeNotifier = (): Notifier => ({
  requestPermission: async () => false,
  show: async () => {},
  schedule: async () => {},
  cancel: async () => {},
});
