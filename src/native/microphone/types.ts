export type MicrophoneEvent =
  /** Mono, about 100 ms at a time. The rate may change with the route. */
  | { type: "samples"; samples: Int16Array; sampleRate: number }
  /** A call or another app took the microphone. */
  | { type: "interrupted" }
  /** Capture is stopped and may start again: the call ended, or the route changed. */
  | { type: "available" }
  /** The source has no more to give, as at the end of standard input. */
  | { type: "ended" };

/** A source that can wait does so until the returned promise settles. */
export type MicrophoneListener = (event: MicrophoneEvent) => unknown;

/** Callers make one call at a time. */
export interface Microphone {
  /** Asks the user, if they have not answered before. */
  requestPermission(): Promise<boolean>;
  open(listener: MicrophoneListener): Promise<void>;
  /** Starts an open microphone again after its samples stopped. Rejects when the system refuses. */
  restart(): Promise<void>;
  /** Delivers the last samples, then nothing more. */
  close(): Promise<void>;
}
