export type SystemEvent = "foreground" | "background" | "memory-warning";

/** Facts about the device. Unlike the other abilities, it answers at once. */
export interface System {
  /** False on a phone. */
  readonly isComputer: boolean;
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
