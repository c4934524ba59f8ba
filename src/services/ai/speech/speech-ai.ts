import { joinSamples, msToSamples, poolVectors } from "@/utils";

import { createDetector, type SpeechDeps } from "./detector";
import { embedVoice, VOICE_SAMPLES } from "./embedder";
import { createListener, type Heard } from "./listener";
import {
  NOTHING,
  recognize,
  type RecognizerOptions,
  type Transcription,
} from "./recognizer/recognizer";
import { findRuns } from "./runs";
import { syllablesIn } from "./sentences/syllables";
import { createUtteranceCutter } from "./utterances/utterances";

export interface SpeechAI {
  /** Recognizes one stretch of speech. Sound that holds no words gives an empty text. Throws without a speech model. */
  transcribe(
    samples: Int16Array,
    options?: RecognizerOptions,
  ): Promise<Transcription>;
  /**
   * Finds the speech and the voices in a block of audio, which follows `leadIn` samples that were heard before.
   * Unless `isLast`, speech that may go on is left for the next block.
   */
  listen(samples: Int16Array, leadIn: number, isLast: boolean): Promise<Heard>;
  /** Cuts live audio into utterances, each as soon as a pause of `pauseMs` has followed it. */
  cutUtterances(limits?: {
    pauseMs?: number;
    longestMs?: number;
  }): ReturnType<typeof createUtteranceCutter>;
  /** One unit vector for the voice in `samples`, pooled over 2 s windows of its speech. Null without the model, or without speech. */
  embed(
    samples: Int16Array,
  ): Promise<{ embedding: Float32Array; voiceModel: string } | null>;
}

/** The models make a few words out of silence, so that little is checked with the detector. */
const FEW_SYLLABLES = 8;
const POOLING_HOP = msToSamples(1000);

export function createSpeechAI(deps: SpeechDeps): SpeechAI {
  const detector = createDetector(deps);
  return {
    async transcribe(samples, options) {
      const heard = await recognize(deps, samples, options);
      const mayBeMadeUp =
        heard.text &&
        !options?.runs &&
        syllablesIn(heard.text) <= FEW_SYLLABLES;
      return mayBeMadeUp && !findRuns(await detector.chancesOf(samples)).length
        ? NOTHING
        : heard;
    },
    cutUtterances: (limits) => createUtteranceCutter(deps, limits),
    listen: createListener(deps),
    async embed(samples) {
      const model = await deps.models.installed("voices");
      if (!model) return null;
      const runs = findRuns(await detector.chancesOf(samples));
      if (!runs.length) return null;
      const speech = joinSamples(
        runs.map(({ start, end }) => samples.subarray(start, end)),
      );
      const embeddings: Float32Array[] = [];
      for (
        let at = 0;
        !at || at + VOICE_SAMPLES <= speech.length;
        at += POOLING_HOP
      )
        embeddings.push(
          await embedVoice(
            deps,
            model,
            speech.subarray(at, at + VOICE_SAMPLES),
          ),
        );
      return { embedding: poolVectors(embeddings), voiceModel: model.id };
    },
  };
}
