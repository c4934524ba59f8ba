import { Mutex } from "async-mutex";
import mitt from "mitt";

import type { InterfaceLanguage } from "@/constants";
import { DiaryError } from "@/localization";
import {
  baseLanguage,
  isForeign,
  logged,
  messageOf,
  msToSamples,
  samplesToMs,
} from "@/utils";
import type { Recorder } from "@/services/recording/recorder";
import type { SpeechDeps } from "@/services/ai/speech";
import { recordWrites, type Segment } from "@/services/database";
import { jobsWith } from "@/services/pipeline";

import { createSession } from "./session";
import { reachToward, type Pair, type TurnDeps } from "./turns";

interface SessionOptions extends Omit<Pair, "nativeLang"> {
  /** The samples come through `feed`, as from the watch, and the phone neither listens nor speaks. */
  external?: boolean;
  onTurn?(turn: Segment): void;
}

export interface InterpreterSession {
  recordId: string;
  otherLang: InterfaceLanguage;
  feed(samples: Int16Array): Promise<void>;
  /** Resolves when every utterance that has ended is translated. */
  caughtUp(): Promise<void>;
  /** What is heard until `speech` settles, and a moment after, is not interpreted. */
  muteWhile(speech: Promise<unknown>): Promise<void>;
  /** Saves the session, and gives its record's id, or null if no sound came. */
  stop(): Promise<string | null>;
}

type InterpreterEvents = {
  session: InterpreterSession | null;
  failure: string;
};

export type Interpreter = ReturnType<typeof createInterpreter>;

export function createInterpreter(
  deps: TurnDeps & SpeechDeps & { recorder: Recorder },
) {
  const {
    ai,
    audio,
    commit,

    device,
    lifecycle,
    memory,

    queue,
    recorder,
    records,
    settings,
  } = deps;
  const events = mitt<InterpreterEvents>();
  const starting = new Mutex();
  let current: InterpreterSession | null = null;

  const report = (error: unknown) => events.emit("failure", messageOf(error));

  function show(session: InterpreterSession | null) {
    current = session;
    events.emit("session", session);
  }

  async function readiness(otherLang: InterfaceLanguage) {
    return {
      canHear: await ai.can("chooseLanguage"),
      toOther: await reachToward(ai, otherLang),
      toNative: await reachToward(ai, settings.get().nativeLang),
    };
  }

  /** Keeps both models loaded, and the queue's work off them, until the returned function is called. */
  function reserveModels({ otherLang, nativeLang }: Pair) {
    const stopSharing = memory.allowSharing();
    const releaseQueue = queue.hold(jobsWith("lane", "models"));
    // The first turn should not wait for the models to load. If they fail to, that turn says why.
    void Promise.allSettled([
      ai.transcribe(new Int16Array(msToSamples(200)), {
        langs: [baseLanguage(otherLang)],
      }),
      ai.translate("1", otherLang, nativeLang),
      ai.embeddings.embed(["1"]),
    ]);
    return () => {
      stopSharing();
      releaseQueue();
    };
  }

  async function save(recordId: string) {
    const sampleCount = await audio.length(recordId);
    if (!sampleCount) {
      await commit([recordWrites.remove(recordId)]);
      return null;
    }
    await queue.add(
      recordId,
      ["translate"],
      [
        recordWrites.endRecording(recordId, {
          status: "ready",
          durationMs: samplesToMs(sampleCount),
        }),
      ],
    );
    await audio.seal(recordId);
    return recordId;
  }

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
    const releaseModels = reserveModels(pair);
    const speaking = new Mutex();
    let stopListening = async () => {};
    let stopping: Promise<string | null> | undefined;

    async function speak({ translatedText, translatedLang }: Segment) {
      await session.whenQuiet();
      if (stopping || !translatedText || !settings.get().interpreterSpeaks)
        return;
      if (await device.speechOutput.canSpeak(translatedLang!))
        await session.muteWhile(
          device.speechOutput.speak(translatedText, translatedLang!),
        );
    }

    async function end() {
      try {
        await stopListening();
        if (!external) await device.speechOutput.stop();
        await session.finish();
        return await save(record.id);
      } finally {
        show(null);
        releaseModels();
      }
    }
    const stop = () => (stopping ??= end());

    const session = createSession(deps, record.id, pair, {
      onTurn(turn) {
        onTurn?.(turn);
        if (!external) speaking.runExclusive(() => speak(turn)).catch(report);
      },
      onFailure: report,
      onBreak(error) {
        if (!stopping) report(error);
        stop().catch(report);
      },
    });

    try {
      // The job is queued now, so that a killed session also gets its notes and words.
      await queue.add(record.id, ["translate"], [recordWrites.add(record)]);
      if (!external)
        stopListening = await recorder.listen(
          session.feed,
          () => void stop().catch(report),
        );
    } catch (error) {
      await stop().catch(logged("interpreter stop"));
      throw error;
    }
    const { feed, caughtUp, muteWhile } = session;
    const handle = {
      recordId: record.id,
      otherLang: pair.otherLang,
      feed,
      caughtUp,
      muteWhile,
      stop,
    };
    show(handle);
    return handle;
  }

  lifecycle.onClose(() => current?.stop());

  return {
    events,
    /** What the installed models can do for a pair, to be said before it starts. */
    readiness,
    current: () => current,
    start: (options: SessionOptions): Promise<InterpreterSession> =>
      starting.runExclusive(() => begin(options)),
  };
}
