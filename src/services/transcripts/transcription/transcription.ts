import { msToSamples, samplesToMs } from "@/utils";
import type { RecordAudio } from "@/services/recording/audio";
import {
  queueJobs,
  type Core,
  type JobStep,
  type StepOutcome,
} from "@/services/pipeline";
import type { LocalAI } from "@/services/ai/local-ai";
import { BLOCK_SAMPLES, LEAD_IN_SAMPLES } from "@/services/ai/speech";
import { gapsTable, recordWrites, type DiaryRecord } from "@/services/database";

import type { Speakers } from "../speakers";
import { forgetVoices } from "../diarization/heard-voices";

import { lineWrites } from "./line-writes";
import { recognizeTurns } from "./heard-turns";

export type TranscriptionDeps = Core & {
  audio: RecordAudio;
  ai: LocalAI;
  speakers: Speakers;
};

interface Cursor {
  /** Where the job began, if the lines before it came from elsewhere. */
  from?: number;
  /** Everything before this sample is transcribed. */
  at: number;
  /** How far the last step listened, which may be into a sentence that had not ended. */
  heardTo: number;
  /** Lines or voices changed since the speakers were last identified. */
  unidentified: boolean;
  ended: boolean;
  /** The languages spoken so far, the latest first. */
  usualLangs: string[];
  voiceModel: string | null;
}

const START: Cursor = {
  at: 0,
  heardTo: 0,
  unidentified: false,
  ended: false,
  usualLangs: [],
  voiceModel: null,
};

const startAt = (from = 0): Cursor => ({
  ...START,
  from,
  at: from,
  heardTo: from,
});

/** Queues the transcription of only what follows `sample`. The lines before it stay as they are. */
export const transcribeFrom = (recordId: string, sample: number) =>
  queueJobs(recordId, ["transcribe"], startAt(sample));

/** While recording, less new audio than this is not worth another listen. */
const LEAST_NEW_SAMPLES = msToSamples(2000);

/** What was said on the two sides of a pause or a call is never one sentence. */
async function samplesToNextGap(
  { database }: Core,
  recordId: string,
  at: number,
) {
  const gaps = await gapsTable.select(database, "WHERE recordId = ?", [
    recordId,
  ]);
  return Math.min(
    ...gaps.map(({ atMs }) => msToSamples(atMs) - at).filter((to) => to > 0),
  );
}

/** The `transcribe` job. Each step takes up to 30 s of audio, as far as its last pause. */
export function transcriptionStep(deps: TranscriptionDeps): JobStep<Cursor> {
  const { audio, speakers } = deps;

  async function transcribeBlock(
    record: DiaryRecord,
    cursor: Cursor,
    length: number,
  ): Promise<StepOutcome<Cursor>> {
    const { at } = cursor;
    const leadIn = Math.min(at, LEAD_IN_SAMPLES);
    const toGap = await samplesToNextGap(deps, record.id, at);
    const wanted = Math.min(BLOCK_SAMPLES, toGap);
    const read = await audio.read(record.id, at - leadIn, leadIn + wanted);
    const samples = read.subarray(leadIn);
    const ended =
      record.status !== "recording" &&
      (samples.length < wanted || at + samples.length >= length);
    const heard = await deps.ai.listen(
      read,
      leadIn,
      ended || samples.length === toGap,
    );
    const { voiceModel } = heard;
    // A voices model came or changed meanwhile. Voices from two models cannot be compared, so start again.
    if (
      at > (cursor.from ?? 0) &&
      voiceModel &&
      voiceModel !== cursor.voiceModel
    )
      return {
        state: "more",
        cursor: startAt(cursor.from),
        progress: 0,
        writes: [forgetVoices(record.id)],
      };

    const { turns, usualLangs } = await recognizeTurns(deps, record, heard, {
      offset: at,
      usualLangs: cursor.usualLangs,
    });
    const writes = await lineWrites(deps, record.id, {
      turns,
      voiceModel,
      startMs: samplesToMs(at),
      endMs: ended ? Number.MAX_SAFE_INTEGER : samplesToMs(at + heard.end),
    });
    return {
      state: "more",
      writes,
      progress: Math.min(1, (at + heard.end) / Math.max(1, length)),
      cursor: {
        at: at + heard.end,
        heardTo: at + samples.length,
        unidentified: writes.length > 0,
        ended,
        usualLangs,
        voiceModel: voiceModel ?? cursor.voiceModel,
      },
    };
  }

  return async ({ record, cursor: saved }) => {
    if (!saved) await deps.commit([forgetVoices(record.id)]);
    if (saved?.unidentified) await speakers.identify(record.id);
    const cursor = { ...START, ...saved, unidentified: false };
    if (cursor.ended)
      return {
        state: "done",
        writes: [
          forgetVoices(record.id),
          recordWrites.takeLanguageOfLines(record.id),
        ],
      };
    if (!(await deps.ai.can("transcribe")))
      return { state: "waiting", waitingFor: "model", cursor };

    const length = await audio.length(record.id);
    // Each listen goes over the unfinished sentence again, so a long one is checked less often.
    const wanted = Math.max(
      LEAST_NEW_SAMPLES,
      (cursor.heardTo - cursor.at) / 4,
    );
    if (record.status === "recording" && length < cursor.heardTo + wanted)
      return { state: "waiting", waitingFor: "audio", cursor };
    return transcribeBlock(record, cursor, length);
  };
}
