import { msToSamples } from "@/utils";
import type { RecordAudio } from "@/services/recording/audio";
import type { Core } from "@/services/pipeline";
import type { LocalAI } from "@/services/ai/local-ai";
import {
  segmentsTable,
  type Speaker,
  type Voiceprint,
} from "@/services/database";

import { throughLandline, throughTelephone } from "./telephone-band";

export type VoiceprintDeps = Core & { audio: RecordAudio; ai: LocalAI };

const MOST_SAMPLES = msToSamples(20_000);

/** A speaker's longest lines, which are the least likely to hold another voice. */
async function speechOf(
  { database, audio }: VoiceprintDeps,
  speaker: Speaker,
): Promise<Int16Array> {
  const lines = await segmentsTable.select(
    database,
    "WHERE speakerId = ? AND endMs > startMs ORDER BY endMs - startMs DESC LIMIT 30",
    [speaker.id],
  );
  const speech = new Int16Array(MOST_SAMPLES);
  let filled = 0;
  for (const { startMs, endMs } of lines) {
    if (filled === MOST_SAMPLES) break;
    const samples = await audio.read(
      speaker.recordId,
      msToSamples(startMs),
      Math.min(msToSamples(endMs - startMs), MOST_SAMPLES - filled),
    );
    speech.set(samples, filled);
    filled += samples.length;
  }
  return speech.subarray(0, filled);
}

/** What is learned by knowing who a speaker is: the voice as heard, and as it would sound in a call. */
export async function voiceprintsOf(
  deps: VoiceprintDeps,
  speaker: Speaker,
  personId: string | null,
): Promise<Voiceprint[]> {
  const { voiceEmbedding, voiceModel } = speaker;
  const speech = await speechOf(deps, speaker);
  const embed = async (samples: Int16Array) =>
    samples.length ? deps.ai.embed(samples) : null;
  const call = await throughTelephone(speech);
  const voices = {
    wide:
      voiceEmbedding && voiceModel
        ? { embedding: voiceEmbedding, voiceModel }
        : await embed(speech),
    telephone: await embed(call),
    landline: await embed(await throughLandline(call)),
  };
  return (["wide", "telephone", "landline"] as const).flatMap((band) => {
    const voice = voices[band];
    return voice
      ? {
          id: deps.system.newId(),
          personId,
          speakerId: speaker.id,
          band,
          ...voice,
        }
      : [];
  });
}
