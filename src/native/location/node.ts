import type { Location } from "./types";

export const createNodeLocation = (): Location => ({
  requestPermission: async () => false,
  isAllowed: async () => false,
  current: async () => null,
});
