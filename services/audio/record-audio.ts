import type { Core } from "../core";

export interface RecordAudio {
  /** How many samples can be read now. It grows while the record is being recorded. */
  length(recordId: string): Promise<number>;
  /** 16 kHz mono samples, from chunks, the joined file or the compressed one. Shorter than asked at the end. */
  read(
    recordId: string,
    fromSample: number,
    count: number,
  ): Promise<Int16Array>;
  /** Adds samples to a record's chunks: for the recorder, the interpreter and the watch. */
  append(recordId: string, samples: Int16Array): Promise<void>;
  /** Joins the chunks into one checked file, sets `audioPath` and `durationMs`, and queues its compression. */
  seal(recordId: string): Promise<void>;
  /** Decodes an audio or video file, as a stream, into the record's audio, as `seal` leaves it. Throws the cause. */
  decodeInto(recordId: string, sourcePath: string): Promise<void>;
  /** Peaks from 0 to 1, for drawing. As quick for three hours as for one minute. */
  waveform(recordId: string, bars: number): Promise<number[]>;
}

export const createRecordAudio = (_deps: Core) => ({}) as RecordAudio;
