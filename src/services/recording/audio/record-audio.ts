import { Mutex } from "async-mutex";

import type { MediaFacts } from "@/native";
import { logged, msToSamples, samplesToMs, yieldThread } from "@/utils";
import type { Core } from "@/services/pipeline";
import { recordScratch, recordWrites } from "@/services/database";

import {
  chunkFolder,
  compressedFile,
  joinedFile,
  peaksFile,
} from "./audio-files";
import { createCompressedAudio } from "./compressed-audio";
import { compressionStep } from "./compression/compression";
import { createImporting } from "./importing";
import { createRawAudio } from "./raw-audio";
import { findPeaks, peaksToBars } from "./waveform";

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
  /** Whether samples were appended since launch, and are not sealed yet. */
  isGrowing(recordId: string): boolean;
  /** Joins the chunks into one checked file, sets `audioPath` and `durationMs`, and queues its compression. Safe to repeat. */
  seal(recordId: string): Promise<void>;
  /** What an audio or video file holds. Throws the cause. */
  probe(sourcePath: string): Promise<MediaFacts>;
  /** Decodes an audio or video file, as a stream, into the record's audio, as `seal` leaves it. Throws the cause. */
  decodeInto(recordId: string, sourcePath: string): Promise<void>;
  /** Peaks from 0 to 1, for drawing. As quick for three hours as for one minute. */
  waveform(recordId: string, bars: number): Promise<number[]>;
  /** Keeps the record's `audioPath` as it is for a player, until the returned function is called. */
  hold(recordId: string): () => void;
  /** Removes the audio's files, in every form. */
  remove(recordId: string): Promise<void>;
  /** Drops what memory holds of a record. After it, nothing here writes to the folder of one marked as deleted. */
  forget(recordId: string): Promise<void>;
}

export function createRecordAudio(core: Core): RecordAudio {
  const { device, files, records, queue } = core;
  const raw = createRawAudio(files);
  const compressed = createCompressedAudio(device.audioCodec);
  const importing = createImporting(core);
  const turns = new Map<string, Mutex>();
  const holds = new Set<{ recordId: string }>();

  /** A record's files change only between reads. */
  async function inTurn<Result>(recordId: string, work: () => Promise<Result>) {
    const turn = turns.get(recordId) ?? new Mutex();
    turns.set(recordId, turn);
    try {
      return await turn.runExclusive(work);
    } finally {
      if (!turn.isLocked()) turns.delete(recordId);
    }
  }

  /** Null while the audio is raw. */
  async function compressedLength(recordId: string) {
    if (raw.isGrowing(recordId)) return null;
    const record = await records.get(recordId);
    if (record?.audioRemoved) return 0;
    return record?.audioPath === compressedFile(recordId)
      ? msToSamples(record.durationMs ?? 0)
      : null;
  }

  const length: RecordAudio["length"] = (recordId) =>
    inTurn(
      recordId,
      async () => (await compressedLength(recordId)) ?? raw.length(recordId),
    );

  const read: RecordAudio["read"] = (recordId, fromSample, count) =>
    inTurn(recordId, async () => {
      const end = await compressedLength(recordId);
      return end === null
        ? raw.read(recordId, fromSample, count)
        : compressed.read(
            compressedFile(recordId),
            fromSample,
            Math.min(count, end - fromSample),
          );
    });

  const storeJoined = (recordId: string, sampleCount: number) =>
    queue.add(
      recordId,
      ["compress"],
      [
        recordWrites.setFiles(recordId, {
          audioPath: joinedFile(recordId),
          durationMs: samplesToMs(sampleCount),
        }),
      ],
    );

  async function seal(recordId: string) {
    const sampleCount = await length(recordId);
    const joinSome = async () => {
      const record = await records.get(recordId);
      if (!record || record.audioPath || !sampleCount) return true;
      if (!(await raw.joinSome(recordId, sampleCount))) return false;
      await storeJoined(recordId, sampleCount);
      return true;
    };
    try {
      while (!(await inTurn(recordId, joinSome))) await yieldThread();
    } finally {
      raw.forget(recordId);
    }
  }

  async function decodeInto(recordId: string, sourcePath: string) {
    const decoded = `${recordScratch(recordId)}/audio.wav`;
    try {
      const notice = await importing.decode(sourcePath, decoded);
      await inTurn(recordId, async () => {
        await records.require(recordId);
        await files.move(decoded, joinedFile(recordId));
        if (notice)
          await core.commit(
            [recordWrites.setProblem(recordId, notice)],
            recordId,
          );
        await storeJoined(recordId, await raw.length(recordId));
      });
    } finally {
      await files.remove(decoded);
    }
  }

  async function waveform(recordId: string, bars: number) {
    const file = peaksFile(recordId);
    if (await files.size(file))
      return peaksToBars(await files.read(file), bars);
    const isWhole = Boolean((await records.get(recordId))?.audioPath);
    const peaks = await findPeaks(await length(recordId), (from, count) =>
      read(recordId, from, count),
    );
    await inTurn(recordId, async () => {
      // On a full disk they are simply found again next time.
      if (isWhole && (await records.get(recordId)))
        await files.write(file, peaks).catch(logged("record-audio write"));
    });
    return peaksToBars(peaks, bars);
  }

  const adopt = (recordId: string) =>
    inTurn(recordId, async () => {
      if ([...holds].some((hold) => hold.recordId === recordId)) return false;
      await core.commit(
        [
          recordWrites.setFiles(recordId, {
            audioPath: compressedFile(recordId),
          }),
        ],
        recordId,
      );
      await files.remove(joinedFile(recordId));
      return true;
    });

  queue.handle(
    "compress",
    compressionStep(core, { audio: { read, waveform }, adopt }),
  );

  return {
    length,
    read,
    seal,
    decodeInto,
    waveform,
    probe: importing.probe,
    isGrowing: raw.isGrowing,
    append: (recordId, samples) =>
      inTurn(recordId, () => raw.append(recordId, samples)),
    hold(recordId) {
      const hold = { recordId };
      holds.add(hold);
      return () => {
        if (holds.delete(hold)) void queue.wake("audio");
      };
    },
    remove: (recordId) =>
      inTurn(recordId, async () => {
        compressed.forget();
        for (const fileOf of [
          chunkFolder,
          joinedFile,
          compressedFile,
          peaksFile,
        ])
          await files.remove(fileOf(recordId));
      }),
    forget: (recordId) =>
      inTurn(recordId, async () => {
        raw.forget(recordId);
        compressed.forget();
      }),
  };
}
