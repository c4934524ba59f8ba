import { Mutex } from "async-mutex";
import mitt from "mitt";

import type { InterfaceLanguage } from "@/constants";
import { DiaryError } from "@/localization";
import { baseLanguage, isForeign, messageOf, msToSamples } from "@/utils";
import type { Recorder } from "@/services/recording/recorder";
import type { SpeechDeps } from "@/services/ai/speech";
import type { Segment } from "@/services/database";
import { finishJob, jobsWith } from "@/services/pipeline";

import { createConversation } from "./conversation";
import { bestTranslationInto, type Pair, type TurnDeps } from "./turns";

interface SessionOptions extends Omit<Pair, "nativeLang"> {
  /** The samples come through `feed`, as from the watch, and the phone neither listens nor speaks. */
  external?: boolean;
  onTurn?(turn: Segment): void;
}

export interface InterpreterSession {
  recordId: string;
  otherLang: InterfaceLanguage;
  /** Throws once the session has ended. */
  feed(samples: Int16Array): Promise<void>;
  /** Resolves when every utterance that has ended is translated. */
  caughtUp(): Promise<void>;
  /** Ends the recording at once. Resolves after the last turn, to the record's id, or null if nobody spoke. */
  stop(): Promise<string | null>;
}

type InterpreterEvents = {
  session: InterpreterSession | null;
  failure: string;
};

export type Interpreter = ReturnType<typeof createInterpreter>;

/** Follows a recording, and writes and translates its lines in place of the queue. */
export function createInterpreter(
  deps: TurnDeps & SpeechDeps & { recorder: Recorder },
) {
  const { ai, device, memory, queue, recorder, records, settings } = deps;
  const events = mitt<InterpreterEvents>();
  const starting = new Mutex();
  let current: InterpreterSession | null = null;
  let last: InterpreterSession | undefined;

  const report = (error: unknown) => events.emit("failure", messageOf(error));

  function show(session: InterpreterSession | null) {
    current = session;
    events.emit("session", session);
  }

  async function readiness(otherLang: InterfaceLanguage) {
    return {
      canHear: await ai.can("chooseLanguage"),
      toOther: await bestTranslationInto(ai, otherLang),
      toNative: await bestTranslationInto(ai, settings.get().nativeLang),
    };
  }

  /** Keeps both models loaded, the queue's work off them and the screen on, until the returned function is called. */
  function reserveModels(needsScreen: boolean) {
    const releaseScreen = needsScreen ? deps.schedule.need("screen") : null;
    const stopSharing = memory.allowSharing();
    const releaseQueue = queue.hold(jobsWith("lane", "models"));
    return () => {
      releaseScreen?.();
      stopSharing();
      releaseQueue();
    };
  }

  /** The first turn should not wait for the models to load. If they fail to, that turn says why. */
  const warmUp = ({ otherLang, nativeLang }: Pair) =>
    Promise.allSettled([
      ai.transcribe(new Int16Array(msToSamples(200)), {
        langs: [baseLanguage(otherLang)],
      }),
      ai.translate("1", otherLang, nativeLang),
      ai.embeddings.embed(["1"]),
    ]);

  async function begin({ external, onTurn, ...given }: SessionOptions) {
    const pair = { ...given, nativeLang: settings.get().nativeLang };
    if (current) throw new DiaryError("interpreter.busy");
    if (!isForeign(pair.otherLang, pair.nativeLang))
      throw new DiaryError("interpreter.sameLanguage");
    if (!(await readiness(pair.otherLang)).canHear)
      throw new DiaryError("interpreter.needsWhisper");

    const record = records.draft({
      type: "interpreter",
      status: "recording",
      sourceLang: baseLanguage(pair.otherLang),
    });
    const speaking = new Mutex();
    let lastTurns: Promise<void> | undefined;

    async function speak({ translatedText, translatedLang }: Segment) {
      await conversation.whenQuiet();
      if (!translatedText || !settings.get().interpreterSpeaks) return;
      const hasVoice = await device.speechOutput.canSpeak(translatedLang!);
      if (hasVoice && current === session)
        await conversation.muteWhile(
          device.speechOutput.speak(translatedText, translatedLang!),
        );
    }

    const conversation = createConversation(deps, record.id, pair, {
      onTurn(turn) {
        onTurn?.(turn);
        if (!external) speaking.runExclusive(() => speak(turn)).catch(report);
      },
      onFailure: report,
    });

    /** What could not be interpreted is left to the record's own transcription. */
    async function finishTurns(recordIsClosed: Promise<unknown>) {
      await Promise.all([conversation.caughtUp(), recordIsClosed]);
      if (conversation.isComplete())
        await deps.commit(finishJob(record.id, "transcribe"), record.id);
    }

    async function end() {
      show(null);
      if (!external) device.speechOutput.stop().catch(report);
      const anyoneSpoke = conversation.end();
      lastTurns = anyoneSpoke
        .then(() => finishTurns(recording.stop()))
        .catch(report)
        .finally(releaseModels);
      return anyoneSpoke;
    }

    const releaseModels = reserveModels(!external);
    const recording = await recorder
      .startFollowed(record, external ? "fed" : "microphone", {
        hear: conversation.hear,
        breakOff: conversation.breakOff,
        end,
      })
      .catch((error: unknown) => {
        releaseModels();
        throw error;
      });
    void warmUp(pair);

    const session: InterpreterSession = {
      recordId: record.id,
      otherLang: pair.otherLang,
      caughtUp: conversation.caughtUp,
      async feed(samples) {
        if (!(await recording.feed(samples)))
          throw new DiaryError("watch.cutOff");
      },
      async stop() {
        if (!lastTurns) await recording.stop();
        await lastTurns;
        return (await records.get(record.id))?.id ?? null;
      },
    };
    last = session;
    if (!lastTurns) show(session);
    return session;
  }

  deps.lifecycle.onClose(() => last?.stop());

  return {
    events,
    /** What the installed models can do for a pair, to be said before it starts. */
    readiness,
    current: () => current,
    start: (options: SessionOptions): Promise<InterpreterSession> =>
      starting.runExclusive(() => begin(options)),
  };
}
