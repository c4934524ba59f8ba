import type { Location } from "./types";

export const createPhoneLocation = (): Location => ({});
