export type Platform = "ios" | "android" | "computer";

export type Power = "charging" | "battery" | "low";

export interface BackgroundActivity {
  /** While `waiting`, the processor may sleep. */
  kind: "recording" | "working" | "waiting";
  /** For Android's notification. */
  title: string;
  body: string;
}

/** The system's means of keeping an app running. The schedule says when each is used, one call at a time. */
export interface Background {
  readonly platform: Platform;
  /**
   * Starts, changes or stops Android's foreground service, and rejects when that is refused.
   * On iOS it asks afresh for half a minute of background time, or gives that back.
   */
  keepAlive(activity: BackgroundActivity | null): Promise<void>;
  /** Android ends a working service after six hours. Returns a function that stops listening. */
  onServiceLost(listener: () => void): () => void;
  keepScreenOn(on: boolean): Promise<void>;
  /** Asks iOS for a processing task while the phone charges, or takes the request back. */
  askForTime(wanted: boolean): Promise<void>;
  /** The task lasts until `work` settles, or until `expiry` aborts. */
  onGrantedTime(work: (expiry: AbortSignal) => Promise<void>): void;
  power(): Promise<Power>;
}
