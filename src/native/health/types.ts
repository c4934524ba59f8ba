/** In ms since 1970. */
export interface TimeSpan {
  from: number;
  to: number;
}

/** The system's health store, read only. A read may reject, as while the phone is locked. */
export interface Health {
  /** False where there is no health store, or the user is known to have refused. */
  requestAccess(): Promise<boolean>;
  /** Null when none were recorded, which does not mean that none were taken. */
  steps(span: TimeSpan): Promise<number | null>;
  /** The mean in beats a minute, or null when nothing was measured. */
  heartRate(span: TimeSpan): Promise<number | null>;
  /** The times asleep that touch the span. Those of different devices overlap. */
  sleep(span: TimeSpan): Promise<TimeSpan[]>;
  /** Runs `check` now and then while the app is closed, as far as the system allows. Null stops that. */
  checkInBackground(check: (() => Promise<void>) | null): Promise<void>;
}
