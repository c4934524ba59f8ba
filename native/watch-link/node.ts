import type { WatchLink } from "./types";

export const createNodeWatchLink = (): WatchLink => ({});
