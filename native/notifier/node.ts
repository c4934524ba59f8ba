import type { Notifier } from "./types";

export const createNodeNotifier = (): Notifier => ({});
