export type SystemEvent = "foreground" | "background" | "memory-warning";

/** Facts about the device. Unlike the other abilities, it answers at once. */
export interface System {
  readonly memoryBytes: number;
  /** How many threads one engine may use. */
  readonly engineThreads: number;
  now(): Date;
  timeZone(): string;
  /** BCP 47 tags, the preferred one first. */
  locales(): string[];
  newId(): string;
  inForeground(): boolean;
  /** Returns a function that stops listening. */
  listen(listener: (event: SystemEvent) => void): () => void;
}
