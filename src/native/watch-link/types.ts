export interface WatchListener {
  /** The watch waits for the returned text. */
  answer(request: unknown): Promise<string>;
  /** Files may have come, or the watch may have come in reach. */
  changed(): void;
}

/** The channel to the paired watch. Messages are JSON text. With no watch, nothing happens. */
export interface WatchLink {
  /** Returns a function that stops listening. */
  listen(listener: WatchListener): () => void;
  /** Moves the files that have come into a `Files` folder, replacing any of the same name. */
  collect(folder: string): Promise<void>;
  /** Replaces the settings that the watch reads whenever it next can. */
  publish(message: string): Promise<void>;
  /** Queues a message, which the system delivers whenever it next can. */
  post(message: string): Promise<void>;
}

export const NO_WATCH: WatchLink = {
  listen: () => () => {},
  collect: async () => {},
  publish: async () => {},
  post: async () => {},
};
