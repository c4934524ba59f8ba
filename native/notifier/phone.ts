import type { Notifier } from "./types";

export const createPhoneNotifier = (): Notifier => ({});
