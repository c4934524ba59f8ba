import { Mutex } from "async-mutex";

import { msToSamples } from "@/utils";
import { ModelsPausedError } from "@/services/ai/memory/model-memory";
import type { Utterance } from "@/services/ai/speech";
import type { Segment } from "@/services/database";
import { transcribeFrom } from "@/services/transcripts";

import { createTurns, type Pair, type TurnDeps } from "./turns";

const PAUSE_MS = 400;
/** The loudspeaker's sound still reaches the microphone this long after the voice has ended. */
const ECHO_SAMPLES = msToSamples(600);

interface Listeners {
  onTurn(turn: Segment): void;
  onFailure(error: unknown): void;
}

/** Cuts a recording's samples into turns, and has each written down and translated. */
export function createConversation(
  deps: TurnDeps,
  recordId: string,
  pair: Pair,
  { onTurn, onFailure }: Listeners,
) {
  const cutter = deps.ai.cutUtterances({ pauseMs: PAUSE_MS });
  const turns = createTurns(deps, recordId, pair);
  const cutting = new Mutex();
  const interpreting = new Mutex();
  const waitingForQuiet: (() => void)[] = [];
  let voices = 0;
  let echoLeft = 0;
  let isOver = false;
  let anyoneSpoke = false;
  let isComplete = true;

  // Under the lock screen the models rest, which is no failure.
  const report = (error: unknown) =>
    error instanceof ModelsPausedError || onFailure(error);

  function missSpeech(error: unknown) {
    isComplete = false;
    report(error);
  }

  async function interpret(utterance: Utterance) {
    // The transcription job stays behind the last turn, so that it finds all that a kill or a failure left unwritten.
    const end = utterance.startSample + utterance.samples.length;
    const line = await turns
      .writeDown(utterance, isComplete ? transcribeFrom(recordId, end) : [])
      .catch(missSpeech);
    const turn = line && (await turns.translate(line));
    if (turn) onTurn(turn);
  }

  const cut = (next: () => Promise<Utterance[]>) =>
    cutting
      .runExclusive(async () => {
        for (const utterance of await next()) {
          anyoneSpoke = true;
          interpreting.runExclusive(() => interpret(utterance)).catch(report);
        }
        if (!cutter.isHearingSpeech())
          waitingForQuiet.splice(0).forEach((go) => go());
      })
      .catch(missSpeech);

  return {
    hear(samples: Int16Array) {
      const isOwnVoice = voices > 0 || echoLeft > 0;
      if (!voices) echoLeft -= samples.length;
      return cut(() =>
        cutter.push(isOwnVoice ? new Int16Array(samples.length) : samples),
      );
    },
    /** Ends the turn that is under way. */
    breakOff: () => void cut(cutter.flush),
    /** Ends the last turn, and says whether anyone may have spoken. */
    async end() {
      isOver = true;
      await cut(cutter.flush);
      return anyoneSpoke || !isComplete;
    },
    async caughtUp() {
      await cutting.runExclusive(() => {});
      await interpreting.runExclusive(() => {});
    },
    /** Whether everything that was said is written down. */
    isComplete: () => isComplete,
    /** Resolves when nobody is in the middle of a sentence. */
    whenQuiet: () =>
      new Promise<void>((go) =>
        cutter.isHearingSpeech() && !isOver ? waitingForQuiet.push(go) : go(),
      ),
    /** What is heard until `speech` settles, and a moment after, is recorded but not interpreted. */
    async muteWhile(speech: Promise<unknown>) {
      voices++;
      try {
        await speech;
      } finally {
        voices--;
        echoLeft = ECHO_SAMPLES;
      }
    },
  };
}
