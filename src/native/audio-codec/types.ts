export interface MediaFacts {
  /** Null when the file does not state it. */
  durationMs: number | null;
  /** How many channels each sound track has. Empty when the file has no sound. */
  channelsByTrack: number[];
  /** Moving pictures. Cover art does not count. */
  hasVideo: boolean;
  /** When it was made, as ISO 8601, if the file says so. */
  createdAt: string | null;
}

export interface Decoded {
  /** How many sound tracks were written, one after another. */
  tracks: number;
  /** How long the first one is. */
  firstTrackMs: number;
  /** The decoder came to a sudden end. What it had until then is written. */
  isCut: boolean;
}

/** The `code` of an error that the file caused. Other errors are the device's. */
export type MediaFault = "MEDIA_CUT" | "MEDIA_UNREADABLE";

export const mediaFault = (code: MediaFault, detail: string) =>
  Object.assign(new Error(detail), { code });

export const COMPRESSED_BITS_PER_SECOND = 32_000;

/** Decoded audio is 16 kHz mono int16. No method holds a whole file in memory. */
export interface AudioCodec {
  probe(path: string): Promise<MediaFacts>;
  /** Writes as many of the file's sound tracks as the decoder can reach, as a WAV file with a 44-byte header. */
  decode(path: string, wavPath: string, facts: MediaFacts): Promise<Decoded>;
  /** Shorter than asked at the end of the file. */
  decodeRange(
    path: string,
    startMs: number,
    lengthMs: number,
  ): Promise<Int16Array>;
  /** Writes a WAV file of ours as AAC in an MP4 container. */
  encode(wavPath: string, m4aPath: string): Promise<void>;
}
