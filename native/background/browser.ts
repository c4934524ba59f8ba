import type { Background } from "./types";

export const createBrowserBackground = (): Background => ({});
