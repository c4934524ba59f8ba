import { Mutex } from "async-mutex";
import mitt from "mitt";

import { DiaryError, problemOf, type Problem } from "@/localization";
import type { Core } from "@/services/pipeline";
import {
  recordWrites,
  type DiaryRecord,
  type Marker,
} from "@/services/database";
import { isOutOfSpace, logged, logFailure } from "@/utils";

import type { RecordAudio } from "../audio";

import { createCapture, type CaptureListener } from "./capture/capture";
import { levelOf } from "./capture/level";
import {
  createLiveRecording,
  storageLevel,
  type LiveRecording,
} from "./live-recording";
import { createNotices } from "./notices";
import { createRecovery } from "./recovery/recovery";
import {
  canMove,
  IDLE,
  microphoneUse,
  type RecorderPhase,
  type RecorderState,
} from "./states";

export class MicrophoneDeniedError extends DiaryError {
  constructor() {
    super("recorder.denied.body");
  }
}

export interface Stopped {
  /** Null when nothing was captured, which leaves no record. */
  recordId: string | null;
  /** Why the recording ended by itself, or could not be joined yet. */
  problem: Problem | null;
}

/** Hears a recording while it is made, as the interpreter does. */
export interface Follower {
  hear(samples: Int16Array): unknown;
  /** The samples that come next do not continue the last ones. */
  breakOff(): void;
  /** No more samples come. Resolves to whether they are worth a record, and never rejects. */
  end(): Promise<boolean>;
}

interface Running {
  recording: LiveRecording;
  follower?: Follower;
}

type RecorderEvents = {
  state: RecorderState;
  started: string;
  /** The recorder is idle again, and the record is queued. Its audio is still being joined. */
  stopped: Stopped;
  saved: Stopped;
};

const STORAGE_FULL: Problem = { code: "recorder.full.body" };

export type Recorder = ReturnType<typeof createRecorder>;

/** The only code that turns live sound into a record. Commands run in the order given, and one that makes no sense by then does nothing. */
export function createRecorder(core: Core & { audio: RecordAudio }) {
  const { device, files, lifecycle, queue, records, schedule } = core;
  const events = mitt<RecorderEvents>();
  const commands = new Mutex();
  const capture = createCapture(core);
  const notices = createNotices(core);
  const recovery = createRecovery(core, (id) => id === state.recordId);
  let state = IDLE;
  let running: Running | null = null;
  let borrower: { onTaken?: () => void } | null = null;
  let saving: Promise<Stopped | null> = Promise.resolve(null);

  function show(patch: Partial<RecorderState>) {
    state = { ...state, ...patch };
    events.emit("state", state);
  }

  function move(phase: RecorderPhase, patch?: Partial<RecorderState>) {
    if (!canMove(state.phase, phase)) return false;
    show({ phase, level: 0, ...patch });
    schedule.setRecording(microphoneUse(state));
    notices.follow(phase);
    return true;
  }

  const listenerOf = (own: Running): CaptureListener => ({
    samples(samples) {
      const written = own.recording.add(samples);
      const heard = own.follower?.hear(samples);
      if (state.phase === "interrupted" || state.phase === "stalled")
        move("recording");
      const level = state.phase === "recording" ? levelOf(samples) : 0;
      show({ elapsedMs: own.recording.elapsedMs(), level });
      return heard ? Promise.all([written, heard]) : written;
    },
    lost(cause) {
      if (!move(cause === "call" ? "interrupted" : "stalled")) return;
      own.recording.openGap(cause);
      own.follower?.breakOff();
    },
    ended: () => void end(own),
  });

  async function requireMicrophone() {
    if (!(await device.microphone.requestPermission()))
      throw new MicrophoneDeniedError();
  }

  const open = (listener: CaptureListener) =>
    capture.open(listener).catch((cause: unknown) => {
      throw new DiaryError("recorder.unavailable", undefined, { cause });
    });

  async function takeBackMicrophone() {
    const last = borrower;
    borrower = null;
    await capture.close();
    last?.onTaken?.();
  }

  async function begin(
    record: DiaryRecord,
    source: RecorderState["source"] = "microphone",
    follower?: Follower,
  ): Promise<Running> {
    const usesMicrophone = source === "microphone";
    const [storage] = await Promise.all([
      files.freeBytes().then(storageLevel),
      usesMicrophone && requireMicrophone(),
    ]);
    if (storage === "full") throw new DiaryError("recorder.full.refused");
    if (usesMicrophone) await takeBackMicrophone();

    const recording = createLiveRecording(core, record.id, {
      onStorage(level) {
        if (level === "full") void end(own, STORAGE_FULL);
        else if (running === own) show({ storageIsLow: level === "low" });
      },
      onFailure: () => void end(own),
    });
    const own: Running = { recording, follower };
    move("starting", {
      recordId: record.id,
      type: record.type,
      source,
      storageIsLow: storage === "low",
    });
    // The microphone does not wait for the row: the database may be busy for seconds, as after a delete.
    const steps = await Promise.allSettled([
      queue.add(record.id, ["transcribe"], [recordWrites.add(record)]),
      usesMicrophone && open(listenerOf(own)),
    ]);
    const failed = steps.find((step) => step.status === "rejected");
    if (failed) {
      move("stopping");
      if (usesMicrophone) await capture.close();
      await recording.flush();
      await recovery.discard(record.id).catch(logged("recorder discard"));
      move("idle", IDLE);
      throw failed.reason;
    }
    running = own;
    if (state.phase === "starting") move("recording");
    events.emit("started", record.id);
    await recovery.noteOrigin(record).catch(logged("recorder noteOrigin"));
    return own;
  }

  // Phones word a full disk in the user's language, so the free space is asked too.
  async function explain(error: unknown): Promise<Problem> {
    logFailure("save recording", error);
    const free = await files.freeBytes().catch(logged("free space", Infinity));
    return isOutOfSpace(error) || storageLevel(free) === "full"
      ? STORAGE_FULL
      : { code: "recorder.writeFailed", params: { cause: problemOf(error) } };
  }

  async function save(id: string, stopped: Stopped): Promise<Stopped> {
    const joinProblem = await recovery.finish(id).then(() => null, explain);
    const saved = { ...stopped, problem: stopped.problem ?? joinProblem };
    if (saved.problem) notices.notifyOfStop(saved.problem);
    events.emit("saved", saved);
    return saved;
  }

  async function finish(problem: Problem | null = null) {
    if (!running || !move("stopping")) return;
    const { recording, follower } = running;
    const id = recording.recordId;
    if (state.source === "microphone") await capture.close();
    const failure = await recording.flush();
    const isWanted = (await follower?.end()) ?? true;
    const isKept = await (
      isWanted
        ? recovery.close({ id, type: "voice" })
        : recovery.discard(id).then(() => false)
    ).catch(logged("close recording", true));
    const stopped = {
      recordId: isKept ? id : null,
      problem: failure ? await explain(failure.error) : problem,
    };
    saving = save(id, stopped).finally(schedule.need("save"));
    running = null;
    move("idle", IDLE);
    events.emit("stopped", stopped);
  }

  /** With none named, it ends whichever recording is running by then. */
  async function end(only?: Running, problem?: Problem) {
    await commands.runExclusive(async () => {
      if (!only || only === running) await finish(problem);
    });
    return saving;
  }

  lifecycle.onClose(async () => {
    await end();
    await takeBackMicrophone();
  });

  return {
    events,
    state: () => state,
    requestMicrophone: () => device.microphone.requestPermission(),
    /** Resolves to the id of the voice record being made, whether new or already running. A followed one gives way. Throws the cause. */
    start: () =>
      commands.runExclusive(async () => {
        if (running?.follower) await finish();
        const own =
          running ??
          (await begin(records.draft({ type: "voice", status: "recording" })));
        return own.recording.recordId;
      }),
    /** Records into `record`, which is not stored yet, and passes the sound on. Refused during another recording. */
    startFollowed: (
      record: DiaryRecord,
      source: RecorderState["source"],
      follower: Follower,
    ) =>
      commands.runExclusive(async () => {
        if (running) throw new DiaryError("recorder.busy");
        const own = await begin(record, source, follower);
        const { samples } = listenerOf(own);
        return {
          /** Gives a `fed` recording its next samples. False once it has ended. */
          async feed(next: Int16Array) {
            if (running !== own || state.phase === "stopping") return false;
            await samples(next);
            return true;
          },
          stop: () => end(own),
        };
      }),
    /** Lets go of the microphone until `resume`. */
    pause: () =>
      commands.runExclusive(async () => {
        if (running?.follower || !move("paused")) return;
        await capture.close();
        running?.recording.openGap("pause");
      }),
    resume: () =>
      commands.runExclusive(async () => {
        if (!running || state.phase !== "paused") return;
        await open(listenerOf(running));
        move("recording");
      }),
    /** Marks the present position. Null when nothing is being recorded. */
    mark: async (): Promise<Marker | null> =>
      state.phase === "stopping" ? null : (running?.recording.mark() ?? null),
    /** Resolves when the audio is one file, to how the last recording ended. */
    stop: () => end(),
    /**
     * Lends the microphone to the drill or a spoken question, which keep no sound, and returns its stop function.
     * Refused during a recording. A later recording or listener takes it over, and `onTaken` is called.
     */
    listen: (onSamples: (samples: Int16Array) => void, onTaken?: () => void) =>
      commands.runExclusive(async () => {
        if (running) throw new DiaryError("recorder.busy");
        await requireMicrophone();
        await takeBackMicrophone();
        await open({ samples: onSamples });
        const own = (borrower = { onTaken });
        return () =>
          commands.runExclusive(async () => {
            if (borrower !== own) return;
            borrower = null;
            await capture.close();
          });
      }),
  };
}
