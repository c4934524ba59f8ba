import { Mutex } from "async-mutex";

import { msToSamples } from "@/utils";
import {
  createUtteranceCutter,
  type SpeechDeps,
  type Utterance,
} from "@/services/ai/speech";
import type { Segment } from "@/services/database";

import { createTurnTaker, type Pair, type TurnDeps } from "./turns";

const PAUSE_MS = 400;
/** The loudspeaker's sound still reaches the microphone this long after the voice has ended. */
const ECHO_SAMPLES = msToSamples(600);

interface Listeners {
  onTurn(turn: Segment): void;
  onFailure(error: unknown): void;
  /** Audio could not be stored, so the session must end. */
  onBreak(error: unknown): void;
}

/** Turns a stream of samples into a record's audio and its translated turns. */
export function createSession(
  deps: TurnDeps & SpeechDeps,
  recordId: string,
  pair: Pair,
  { onTurn, onFailure, onBreak }: Listeners,
) {
  const cutter = createUtteranceCutter(deps, { pauseMs: PAUSE_MS });
  const takeTurn = createTurnTaker(deps, recordId, pair);
  const feeding = new Mutex();
  const turns = new Mutex();
  const waitingForQuiet: (() => void)[] = [];
  let voices = 0;
  let echoLeft = 0;
  let isOver = false;

  function interpret(utterances: Utterance[]) {
    for (const utterance of utterances)
      turns
        .runExclusive(async () => {
          const turn = await takeTurn(utterance);
          if (turn) onTurn(turn);
        })
        .catch(onFailure);
  }

  const announceQuiet = () => waitingForQuiet.splice(0).forEach((go) => go());

  const caughtUp = () =>
    feeding.runExclusive(() => {}).then(() => turns.runExclusive(() => {}));

  return {
    caughtUp,
    async feed(samples: Int16Array) {
      if (isOver) return;
      const isOwnVoice = voices > 0 || echoLeft > 0;
      if (!voices) echoLeft -= samples.length;
      await feeding
        .runExclusive(async () => {
          await deps.audio.append(recordId, samples);
          interpret(
            await cutter.push(
              isOwnVoice ? new Int16Array(samples.length) : samples,
            ),
          );
          if (!cutter.isHearingSpeech()) announceQuiet();
        })
        .catch(onBreak);
    },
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
    /** Interprets what has been said so far, and takes no more. */
    async finish() {
      isOver = true;
      announceQuiet();
      await feeding
        .runExclusive(async () => interpret(await cutter.flush()))
        .catch(onFailure);
      await caughtUp();
    },
  };
}
