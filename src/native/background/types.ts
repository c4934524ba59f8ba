export interface BackgroundActivity {
  kind: "recording" | "working";
  /** For Android's notification. */
  title: string;
  body: string;
}

/** Keeps the app running under the lock screen, as far as the system allows. */
export interface Background {
  /** Says what the app is doing now, or null for nothing. A recording must be announced while the app is in front. */
  announce(activity: BackgroundActivity | null): Promise<void>;
  /** `work` runs when the system later grants time for what was left unfinished. */
  onGrantedTime(work: () => Promise<void>): void;
}
