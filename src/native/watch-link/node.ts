import { NO_WATCH } from "./types";

export const createNodeWatchLink = () => NO_WATCH;
