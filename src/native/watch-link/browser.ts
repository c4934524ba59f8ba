import { NO_WATCH } from "./types";

export const createBrowserWatchLink = () => NO_WATCH;
