import { msToSamples } from "@/utils";
import type { Voice } from "@/utils/voice";

import { createDetector, WARM_UP_SAMPLES, type SpeechDeps } from "./detector";
import { embedVoice } from "./embedder";
import {
  findRuns,
  groupRuns,
  isDoubtful,
  MARGIN,
  pausesBetween,
  runsWithin,
  settledEnd,
} from "./runs";
import { isStockPhrase } from "./recognizer/guards";
import type { Transcription } from "./recognizer/recognizer";
import type { Sentence } from "./sentences/sentences";
import { turnsOf, type Turn } from "./voices/turns";
import { extentOf, lengthOf, shifted, type Span } from "./signal";
import { voiceChanges } from "./voices/voice-changes";
import { clipsOf, voiceIn, type VoiceClip } from "./voices/voice-clips";
import { LONGEST_WINDOW, windowsOf } from "./windows";

/** How much audio one `listen` should get, and how much before it. */
export const BLOCK_SAMPLES = msToSamples(30_000);
export const LEAD_IN_SAMPLES = WARM_UP_SAMPLES;

const SETTLING = { pause: msToSamples(1000), longest: LONGEST_WINDOW };
/** Shorter pauses are breaths and stop consonants, and stay inside what is embedded. */
const BREATH = msToSamples(300);
/** A new voice after this much silence may bring a new language. */
const HANDOVER = msToSamples(200);

/** What the recognizer should hear at a time. */
interface SpeechWindow {
  samples: Int16Array;
  /** The speech in `samples`. */
  runs: Span[];
  voice(): Promise<Voice | null>;
  /** What the recognizer made of the window, with times that count from the start of the block. */
  sentencesIn(transcription: Transcription): Sentence[];
}

export interface Heard {
  windows: SpeechWindow[];
  /** Where the next block must begin. */
  end: number;
  voiceModel: string | null;
  /** Who said which of the windows' sentences. */
  turnsOf(sentences: Sentence[]): Promise<Turn[]>;
}

/** Neighbours share the pause between them, so no sound is heard twice. */
function withMargins(extents: Span[], index: number, end: number): Span {
  const before = extents[index - 1];
  const own = extents[index];
  const after = extents[index + 1];
  return {
    start: Math.max(
      own.start - MARGIN,
      before ? (before.end + own.start) >> 1 : 0,
    ),
    end: Math.min(own.end + MARGIN, after ? (own.end + after.start) >> 1 : end),
  };
}

function sentencesAt(
  offset: number,
  runs: Span[],
  { text, lang, sentences }: Transcription,
): Sentence[] {
  if (!sentences)
    return text ? [{ ...extentOf(runs), text, lang, words: [] }] : [];
  return sentences.map((sentence) => ({
    ...shifted(sentence, offset),
    words: sentence.words.map((word) => shifted(word, offset)),
  }));
}

/** Finds the speech and the voices in a block of audio, and cuts it into windows for the recognizer. */
export function createListener(deps: SpeechDeps) {
  const detector = createDetector(deps);

  async function voicesIn(samples: Int16Array, runs: Span[]) {
    const model = await deps.models.installed("voices");
    if (!model) return null;
    const embed = ({ start, end }: Span) =>
      embedVoice(deps, model, samples.subarray(start, end));
    const clips: VoiceClip[] = [];
    for (const flow of groupRuns(runs, BREATH))
      clips.push(...(await clipsOf(extentOf(flow), embed)));
    return {
      model: model.id,
      changes: voiceChanges({ samples, runs }, clips),
      of: (span: Span) => voiceIn(span, clips, embed),
    };
  }

  /** Where words come with times, quick exchanges are heard whole and parted afterwards. */
  async function cutsAmong(changes: number[], runs: Span[]) {
    const model = await deps.models.installed("speech");
    if (!model?.files.graph) return changes;
    const pauses = pausesBetween(runs).filter((p) => lengthOf(p) >= HANDOVER);
    return changes.filter((at) =>
      pauses.some(({ start, end }) => start <= at && at <= end),
    );
  }

  return async function listen(
    withLeadIn: Int16Array,
    leadIn: number,
    isLast: boolean,
  ): Promise<Heard> {
    const samples = withLeadIn.subarray(leadIn);
    const chances = await detector.chancesOf(withLeadIn, leadIn);
    const found = findRuns(chances, !isLast);
    const end = isLast ? samples.length : settledEnd(samples, found, SETTLING);
    const runs = runsWithin(found, { start: 0, end });
    const voices = await voicesIn(samples, runs);
    const cuts = await cutsAmong(voices?.changes ?? [], runs);
    const groups = [0, ...cuts].flatMap((start, index) =>
      windowsOf(
        samples,
        runsWithin(runs, { start, end: cuts[index] ?? end }),
        chances,
      ),
    );
    const extents = groups.map(extentOf);
    const windows = groups.map((own, index): SpeechWindow => {
      const audio = withMargins(extents, index, end);
      return {
        samples: samples.subarray(audio.start, audio.end),
        runs: own.map((run) => shifted(run, -audio.start)),
        voice: async () => voices && voices.of(extents[index]),
        sentencesIn: (transcription) =>
          sentencesAt(audio.start, own, transcription).filter(
            // Where the detector had doubts, these are more likely made of noise.
            ({ text }) =>
              !(isDoubtful(chances, own) && (!text || isStockPhrase(text))),
          ),
      };
    });
    return {
      windows,
      end,
      voiceModel: voices?.model ?? null,
      turnsOf: (sentences) => turnsOf({ samples, runs }, voices, sentences),
    };
  };
}
