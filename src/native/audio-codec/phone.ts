import { streamAudioData } from "@siteed/audio-studio";
import { File } from "expo-file-system";
import { Platform } from "react-native";

import { SAMPLE_RATE } from "@/constants";
import { DiaryAudio } from "@/modules/diary-audio";
import { bytesOf, messageOf, msToSamples, pace, samplesToMs } from "@/utils";
import { createResampler } from "@/utils/resampler";
import { wavHeader } from "@/utils/wav";

import { phonePath, phoneUri } from "../files/phone";

import { createDownmix } from "./downmix";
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

/** Android's decoder changes the rate with no filter, so there the sound comes as it is, in blocks that are quick to resample. */
const DECODING =
  Platform.OS === "android"
    ? { chunkDurationMs: 1000 }
    : { chunkDurationMs: 4000, targetSampleRate: SAMPLE_RATE };

/** The decoder waits for each block to be taken, so memory stays flat. It reads only the first sound track. */
async function stream(
  path: string,
  options: { channels: number; startTimeMs?: number; endTimeMs?: number },
  take: (samples: Int16Array) => void,
) {
  // The library would report our own errors, such as a full disk, as the file's.
  let ownError: unknown;
  const downmix = createDownmix();
  const resample = createResampler();
  await streamAudioData(
    {
      ...DECODING,
      ...options,
      fileUri: phoneUri(path),
      // Only clamps to ±1.
      normalizeAudio: true,
      maxBufferedChunks: 2,
    },
    {
      async onChunk({ samples, channels, sampleRate }) {
        try {
          const block = toInt16(samples);
          take(resample(channels === 2 ? downmix(block) : block, sampleRate));
        } catch (error) {
          throw (ownError = error);
        }
        await pace();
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
  async decode(path, wavPath, { channelsByTrack }) {
    // Asked for two of six channels, Android's decoder would drop the centre, where the speech is. Asked for one, it averages them all.
    const channels = channelsByTrack[0] === 2 ? 2 : 1;
    const wav = emptyFile(wavPath).open();
    try {
      let sampleCount = 0;
      wav.writeBytes(wavHeader(0));
      let isCut = false;
      await stream(path, { channels }, (samples) => {
        if (samples.length) wav.writeBytes(bytesOf(samples));
        sampleCount += samples.length;
      }).catch((error: { code?: string }) => {
        if (!sampleCount || error.code !== "MEDIA_UNREADABLE") throw error;
        isCut = true;
      });
      wav.offset = 0;
      wav.writeBytes(wavHeader(sampleCount));
      return { tracks: 1, firstTrackMs: samplesToMs(sampleCount), isCut };
    } finally {
      wav.close();
    }
  },
  async decodeRange(path, startMs, lengthMs) {
    const range = new Int16Array(msToSamples(lengthMs));
    let filled = 0;
    const times = { startTimeMs: startMs, endTimeMs: startMs + lengthMs };
    await stream(path, { channels: 1, ...times }, (samples) => {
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
