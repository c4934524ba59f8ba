export interface PlayerEvents {
  onStatus(status: { positionMs: number; playing: boolean }): void;
  onFailure(): void;
}

export interface Player {
  play(): Promise<void>;
  pause(): void;
  seek(ms: number): Promise<void>;
  setSpeed(speed: number): void;
  close(): void;
}

/** Resolves once the audio can be played, and rejects if it cannot. */
export type OpenPlayer = (url: string, events: PlayerEvents) => Promise<Player>;
