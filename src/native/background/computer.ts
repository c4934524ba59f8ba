import type { Background } from "./types";

/** Nothing suspends a process on a computer. */
export const NEVER_SUSPENDED: Background = {
  platform: "computer",
  keepAlive: async () => {},
  onServiceLost: () => () => {},
  keepScreenOn: async () => {},
  askForTime: async () => {},
  onGrantedTime: () => {},
  power: async () => "charging",
};
