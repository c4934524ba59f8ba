import type { Microphone } from "./types";

export const createBrowserMicrophone = (): Microphone => ({});
