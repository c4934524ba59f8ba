import type { DayRecap } from "@/models";

import type { Core } from "../core";

export interface Recaps {
  generate(dayKey: string): Promise<DayRecap>;
}

export const createRecaps = (_deps: Core) => ({}) as Recaps;
