export interface MediaFacts {
  /** Null when the file does not state it. */
  durationMs: number | null;
  hasSound: boolean;
  /** Moving pictures. Cover art does not count. */
  hasVideo: boolean;
  /** When it was made, as ISO 8601, if the file says so. */
  createdAt: string | null;
}

/** The `code` of an error that the file caused. Other errors are the device's. */
export type MediaFault = "MEDIA_CUT" | "MEDIA_UNREADABLE";

export const mediaFault = (code: MediaFault, detail: string) =>
  Object.assign(new Error(detail), { code });

export const COMPRESSED_BITS_PER_SECOND = 32_000;

/** Decoded audio is 16 kHz mono int16. No method holds a whole file in memory. */
export interface AudioCodec {
  probe(path: string): Promise<MediaFacts>;
  /** Writes the file's first sound track as a WAV file with a 44-byte header. */
  decode(path: string, wavPath: string): Promise<void>;
  /** Shorter than asked at the end of the file. */
  decodeRange(
    path: string,
    startMs: number,
    lengthMs: number,
  ): Promise<Int16Array>;
  /** Writes a WAV file of ours as AAC in an MP4 container. */
  encode(wavPath: string, m4aPath: string): Promise<void>;
}
