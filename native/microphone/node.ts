import type { Microphone } from "./types";

export const createNodeMicrophone = (): Microphone => ({});
