import type { WatchLink } from "./types";

export const createPhoneWatchLink = (): WatchLink => ({});
