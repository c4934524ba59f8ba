import { msToSamples } from "@/utils";

import { createDetector, WARM_UP_SAMPLES, type SpeechDeps } from "./detector";
import { embedVoice } from "./embedder";
import { findRuns, isDoubtful, MARGIN, runsWithin, settledEnd } from "./runs";
import { extentOf, type Span } from "./signal";
import { findTurns, type Turn } from "./turns/turns";
import { LONGEST_WINDOW, windowsOf } from "./windows";

/** How much audio one `listen` should get, and how much before it. */
export const BLOCK_SAMPLES = msToSamples(30_000);
export const LEAD_IN_SAMPLES = WARM_UP_SAMPLES;

const SETTLING = { pause: msToSamples(1000), longest: LONGEST_WINDOW };

interface SpeechWindow {
  runs: Span[];
  /** The runs with their margins: what the recognizer should hear. */
  audio: Span;
  /** The detector was not sure that this is speech. */
  isDoubtful: boolean;
}

export interface Heard {
  turns: { voice: Turn["voice"]; windows: SpeechWindow[] }[];
  /** Where the next block must begin. */
  end: number;
  voiceModel: string | null;
}

/** Finds where the voice changes in a block of audio, and cuts it into windows for the recognizer. */
export function createListener(deps: SpeechDeps) {
  const detector = createDetector(deps);

  /** Times count from the end of the lead-in. Unless `isLast`, speech that may go on is left for the next block. */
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

    const model = await deps.models.installed("voices");
    const turns: Turn[] = model
      ? await findTurns(samples, runs, (speech) =>
          embedVoice(deps, model, speech),
        )
      : [{ runs, voice: null }];
    const cut = turns.map((turn) => windowsOf(samples, turn.runs));

    // Neighbours share the pause between them, so no sound is heard twice.
    const inOrder = cut.flat();
    const extents = inOrder.map(extentOf);
    function withMargins(windowRuns: Span[]): SpeechWindow {
      const index = inOrder.indexOf(windowRuns);
      const before = extents[index - 1];
      const own = extents[index];
      const after = extents[index + 1];
      return {
        runs: windowRuns,
        isDoubtful: isDoubtful(chances, windowRuns),
        audio: {
          start: Math.max(
            own.start - MARGIN,
            before ? (before.end + own.start) >> 1 : 0,
          ),
          end: Math.min(
            own.end + MARGIN,
            after ? (own.end + after.start) >> 1 : end,
          ),
        },
      };
    }
    return {
      turns: turns.map(({ voice }, index) => ({
        voice,
        windows: cut[index].map(withMargins),
      })),
      end,
      voiceModel: model?.id ?? null,
    };
  };
}
