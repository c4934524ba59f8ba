/** A recap's `healthJson`. Null means not measured. These are shown by template only, and never enter a prompt. */
export interface HealthFigures {
  steps: number | null;
  /** The sleep of the night that ended on that day. */
  sleepMinutes: number | null;
  heartRate: number | null;
}
