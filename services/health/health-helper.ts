import type { Core } from "../core";

export interface HealthHelper {
  /** The day's figures for `healthJson`, or null when the helper is off or has none. Never rejects. */
  figuresFor(dayKey: string): Promise<unknown>;
}

export const createHealthHelper = (_deps: Core) => ({}) as HealthHelper;
