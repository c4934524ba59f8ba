import { streamAudioData } from "@siteed/audio-studio";
import { File } from "expo-file-system";

import { SAMPLE_RATE } from "@/constants";
import { DiaryAudio } from "@/modules/diary-audio";
import { bytesOf, messageOf, msToSamples } from "@/utils";
import { wavHeader } from "@/utils/wav";

import { phonePath, phoneUri } from "../files/phone";

import {
  COMPRESSED_BITS_PER_SECOND,
  mediaFault,
  type AudioCodec,
} from "./types";

function unreadable(error: unknown): never {
  throw mediaFault("MEDIA_UNREADABLE", messageOf(error));
}

function toInt16(floats: Float32Array): Int16Array {
  const samples = new Int16Array(floats.length);
  for (let at = 0; at < floats.length; at++) samples[at] = floats[at] * 32767;
  return samples;
}

/** The decoder waits for each block to be taken, so memory stays flat. */
async function stream(
  path: string,
  range: { startTimeMs?: number; endTimeMs?: number },
  take: (samples: Int16Array) => void,
) {
  // The library would report our own errors, such as a full disk, as the file's.
  let ownError: unknown;
  await streamAudioData(
    {
      ...range,
      fileUri: phoneUri(path),
      targetSampleRate: SAMPLE_RATE,
      channels: 1,
      // Only clamps to ±1.
      normalizeAudio: true,
      chunkDurationMs: 4000,
      maxBufferedChunks: 2,
    },
    {
      onChunk({ samples }) {
        try {
          take(toInt16(samples));
        } catch (error) {
          throw (ownError = error);
        }
      },
    },
  ).catch((error: unknown) => {
    if (ownError) throw ownError;
    unreadable(error);
  });
}

function emptyFile(path: string) {
  const file = new File(phoneUri(path));
  file.create({ intermediates: true, overwrite: true });
  return file;
}

export const createPhoneAudioCodec = (): AudioCodec => ({
  async probe(path) {
    const { durationMs, createdAtMs, ...tracks } = await DiaryAudio.probe(
      phonePath(path),
    ).catch(unreadable);
    return {
      ...tracks,
      durationMs: durationMs || null,
      createdAt: createdAtMs > 0 ? new Date(createdAtMs).toISOString() : null,
    };
  },
  async decode(path, wavPath) {
    const wav = emptyFile(wavPath).open();
    try {
      let sampleCount = 0;
      wav.writeBytes(wavHeader(0));
      await stream(path, {}, (samples) => {
        if (samples.length) wav.writeBytes(bytesOf(samples));
        sampleCount += samples.length;
      });
      wav.offset = 0;
      wav.writeBytes(wavHeader(sampleCount));
    } finally {
      wav.close();
    }
  },
  async decodeRange(path, startMs, lengthMs) {
    const range = new Int16Array(msToSamples(lengthMs));
    let filled = 0;
    const times = { startTimeMs: startMs, endTimeMs: startMs + lengthMs };
    await stream(path, times, (samples) => {
      const wanted = samples.subarray(0, range.length - filled);
      range.set(wanted, filled);
      filled += wanted.length;
    });
    return range.subarray(0, filled);
  },
  async encode(wavPath, m4aPath) {
    emptyFile(m4aPath);
    await DiaryAudio.encode(
      phonePath(wavPath),
      phonePath(m4aPath),
      COMPRESSED_BITS_PER_SECOND,
    );
  },
});
