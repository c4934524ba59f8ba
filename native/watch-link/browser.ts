import type { WatchLink } from "./types";

export const createBrowserWatchLink = (): WatchLink => ({});
