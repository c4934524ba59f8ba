import type { Background } from "./types";

/** Nothing suspends a process on a computer. */
export const createNodeBackground = (): Background => ({
  announce: async () => {},
  onGrantedTime: () => {},
});
