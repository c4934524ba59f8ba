import { execFileSync } from "node:child_process";
import { readFileSync, writeFileSync } from "node:fs";
import path from "node:path";

import { SAMPLE_RATE } from "@/constants";
import type { Diary } from "@/services";
import {
  recordsTable,
  type DiaryRecord,
  type Segment,
} from "@/services/database";
import {
  joinSamples,
  asInt16,
  bytesOf,
  msToSamples,
  samplesToMs,
} from "@/utils";
import { concatBytes } from "@/utils/concat-bytes";
import { wavHeader } from "@/utils/wav";
import { describeProblem } from "@/localization";

import { sharedFile } from "../shared-data";
import { temporaryFolder } from "../test-diary";

export interface Clip {
  name: string;
  lang: string;
  text: string;
  speaker: string | null;
  session: string | null;
  source: string;
  /** Decoded when first read. */
  readonly samples: Int16Array;
}

/** Any audio file as 16 kHz mono samples. `filter` is one of ffmpeg's. */
export const readAudio = (file: string, filter = "anull") =>
  asInt16(
    execFileSync(
      "ffmpeg",
      [
        "-v",
        "error",
        "-i",
        file,
        "-af",
        filter,
        "-ar",
        String(SAMPLE_RATE),
        "-ac",
        "1",
        "-f",
        "s16le",
        "-",
      ],
      { maxBuffer: 2 ** 30 },
    ),
  );

function readClips(list: string): Clip[] {
  return readFileSync(list, "utf8")
    .trim()
    .split("\n")
    .map((line) => {
      const { audio, ...facts } = JSON.parse(line);
      let samples: Int16Array | undefined;
      return {
        ...facts,
        name: path.parse(audio).name,
        get samples() {
          return (samples ??= readAudio(path.join(path.dirname(list), audio)));
        },
      };
    });
}

const realList = sharedFile("data/speech/utterances.jsonl");
const synthesized = readClips("test-utils/test-speech/clips/clips.jsonl");

/** People's recorded sentences in ten languages, or none where the measuring data is absent. */
export const REAL_CLIPS = realList ? readClips(realList) : [];

/** "yes" and "thank-you" are the short ones. */
export const synthesizedClip = (name: string) =>
  synthesized.find((clip) => clip.name === name)!;

/** Sentences of about 5 s. Without the measuring data there are only eight in English and two in Spanish. */
export const speechClips = (lang: string, count: number): Clip[] =>
  (realList ? REAL_CLIPS : synthesized)
    .filter((clip) => clip.lang === lang)
    .slice(0, count);

/** English by one voice on one day. The measuring data has 12 voices on 3 days; without it, 2 voices on 2 days. */
export function voiceClips(voice: number, day: number): Clip[] {
  const nth = (clips: Clip[], key: "speaker" | "session", index: number) => {
    const wanted = [...new Set(clips.map((clip) => clip[key]))][index];
    return clips.filter((clip) => clip[key] === wanted);
  };
  const readers = realList
    ? REAL_CLIPS.filter(({ source }) => source === "librispeech-dev-clean")
    : synthesized;
  return nth(nth(readers, "speaker", voice), "session", day);
}

export const silence = (ms: number) => new Int16Array(msToSamples(ms));

/** The clips one after another, each followed by a pause, and where each lies. */
export function joinClips<Part extends Pick<Clip, "samples">>(
  clips: Part[],
  pauseMs = 600,
) {
  let at = 0;
  const parts = clips.map((clip) => {
    const startMs = samplesToMs(at);
    at += clip.samples.length + msToSamples(pauseMs);
    return { clip, startMs, endMs: samplesToMs(at) - pauseMs };
  });
  return {
    samples: joinSamples(
      clips.flatMap(({ samples }) => [samples, silence(pauseMs)]),
    ),
    parts,
  };
}

/** A temporary WAV file, to import or to play as the browser's microphone. */
export function wavFile(samples: Int16Array, name = "speech.wav"): string {
  const file = path.join(temporaryFolder(), name);
  writeFileSync(
    file,
    concatBytes([wavHeader(samples.length), bytesOf(samples)]),
  );
  return file;
}

/** Stores samples as a finished recording, and queues its transcription. */
export async function storeRecording(
  diary: Diary,
  samples: Int16Array,
  given: Partial<DiaryRecord> = {},
) {
  const record = diary.records.draft({
    type: "voice",
    status: "queued",
    ...given,
  });
  await diary.commit([recordsTable.insert(record)]);
  await diary.audio.append(record.id, samples);
  await diary.audio.seal(record.id);
  await diary.queue.add(record.id, ["transcribe"]);
  return record;
}

/** Transcribes samples on a diary whose queue is running, and gives the result. Throws the cause of a failure. */
export async function transcribed(
  diary: Diary,
  samples: Int16Array,
  given: Partial<DiaryRecord> = {},
) {
  const { id } = await storeRecording(diary, samples, given);
  return transcriptOf(diary, id);
}

export async function transcriptOf(diary: Diary, recordId: string) {
  await diary.queue.idle();
  const record = await diary.records.require(recordId);
  if (record.problem) throw new Error(describeProblem(record.problem));
  const lines = await diary.segments.of(recordId);
  return {
    record,
    lines,
    speakers: await diary.speakers.of(recordId),
    text: lines.map(({ text }) => text).join(" "),
  };
}

/** The lines whose middle lies in a part. */
export const linesIn = (
  lines: Segment[],
  part: { startMs: number; endMs: number },
) =>
  lines.filter(
    ({ startMs, endMs }) =>
      (startMs + endMs) / 2 >= part.startMs &&
      (startMs + endMs) / 2 < part.endMs,
  );
