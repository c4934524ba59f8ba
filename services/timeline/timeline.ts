import type { Core } from "../core";

export interface Timeline {}

export const createTimeline = (_deps: Core) => ({}) as Timeline;
