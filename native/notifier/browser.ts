import type { Notifier } from "./types";

export const createBrowserNotifier = (): Notifier => ({});
