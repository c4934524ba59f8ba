import { Mutex } from "async-mutex";
import mitt from "mitt";

import { DiaryError } from "@/localization";
import type { Core } from "@/services/pipeline";
import { recordWrites, type Marker } from "@/services/database";
import { logged } from "@/utils";

import type { RecordAudio } from "../audio";

import { createCapture, type CaptureListener } from "./capture/capture";
import { levelOf } from "./capture/level";
import { createPocket } from "./background";
import { createRecovery } from "./recovery/recovery";
import {
  canMove,
  IDLE,
  type RecorderPhase,
  type RecorderState,
} from "./states";
import { createTake, storageLevel, type StorageLevel, type Take } from "./take";

export class MicrophoneDeniedError extends DiaryError {
  constructor() {
    super("recorder.denied.body");
  }
}

export interface Stopped {
  /** Null when nothing was captured, which leaves no record. */
  recordId: string | null;
  /** Whether the recording ended, or could not be joined yet, for lack of room. */
  storageIsFull: boolean;
}

type RecorderEvents = {
  state: RecorderState;
  started: string;
  /** The recorder is idle again, and the record is queued. Its audio is still being joined. */
  stopped: Stopped;
  saved: Stopped;
};

export type Recorder = ReturnType<typeof createRecorder>;

/** Commands run in the order given, and one that makes no sense at its turn does nothing. */
export function createRecorder(core: Core & { audio: RecordAudio }) {
  const { device, files, lifecycle, queue, records } = core;
  const events = mitt<RecorderEvents>();
  const commands = new Mutex();
  const capture = createCapture(core);
  const pocket = createPocket(core);
  const recovery = createRecovery(core, (id) => id === state.recordId);
  let state = IDLE;
  let take: Take | null = null;
  let borrower: { onTaken?: () => void } | null = null;
  let saving: Promise<Stopped | null> = Promise.resolve(null);

  function show(patch: Partial<RecorderState>) {
    state = { ...state, ...patch };
    events.emit("state", state);
  }

  function move(phase: RecorderPhase, patch?: Partial<RecorderState>) {
    if (!canMove(state.phase, phase)) return false;
    pocket.follow(phase);
    show({ phase, level: 0, ...patch });
    return true;
  }

  const listenerOf = (own: Take): CaptureListener => ({
    samples(samples) {
      const written = own.add(samples);
      if (state.phase === "interrupted" || state.phase === "stalled")
        move("recording");
      const level = state.phase === "recording" ? levelOf(samples) : 0;
      show({ elapsedMs: own.elapsedMs(), level });
      return written;
    },
    lost(cause) {
      if (move(cause === "call" ? "interrupted" : "stalled"))
        own.openGap(cause);
    },
    ended: () => void end(own, false),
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

  async function begin(): Promise<string> {
    const [storage] = await Promise.all([
      files.freeBytes().then(storageLevel),
      requireMicrophone(),
    ]);
    if (storage === "full") throw new DiaryError("recorder.full.refused");
    await takeBackMicrophone();

    const record = records.draft({ type: "voice", status: "recording" });
    const own = createTake(core, record.id, (level: StorageLevel) => {
      if (level === "full") void end(own, true);
      else if (take === own) show({ storageIsLow: level === "low" });
    });
    move("starting", { recordId: record.id, storageIsLow: storage === "low" });
    // The microphone does not wait for the row: the database may be busy for seconds, as after a delete.
    const steps = await Promise.allSettled([
      queue.add(record.id, ["transcribe"], [recordWrites.add(record)]),
      open(listenerOf(own)),
    ]);
    const failed = steps.find((step) => step.status === "rejected");
    if (failed) {
      move("stopping");
      await capture.close();
      await own.flush();
      await recovery.discard(record.id).catch(logged("recorder discard"));
      move("idle", IDLE);
      throw failed.reason;
    }
    take = own;
    if (state.phase === "starting") move("recording");
    events.emit("started", record.id);
    await recovery.noteOrigin(record).catch(logged("recorder noteOrigin"));
    return record.id;
  }

  async function save(id: string, stopped: Stopped): Promise<Stopped> {
    const saved = await recovery.finish(id).then(
      () => stopped,
      () => ({ ...stopped, storageIsFull: true }),
    );
    if (saved.storageIsFull)
      pocket
        .notifyOfFullStorage()
        .catch(logged("recorder notifyOfFullStorage"));
    events.emit("saved", saved);
    return saved;
  }

  /** With no take named, it ends whichever is running at its turn. */
  async function end(only: Take | null, storageIsFull: boolean) {
    await commands.runExclusive(async () => {
      if (!take || (only && only !== take) || !move("stopping")) return;
      const id = take.recordId;
      await capture.close();
      const allWritten = await take.flush();
      const hasAudio = await recovery
        .close({ id, type: "voice" })
        .catch(logged("close recording", true));
      const stopped = {
        recordId: hasAudio ? id : null,
        storageIsFull: storageIsFull || !allWritten,
      };
      saving = save(id, stopped);
      void pocket.during(saving);
      take = null;
      move("idle", IDLE);
      events.emit("stopped", stopped);
    });
    return saving;
  }

  lifecycle.onClose(async () => {
    await end(null, false);
    await takeBackMicrophone();
  });

  return {
    events,
    state: () => state,
    requestMicrophone: () => device.microphone.requestPermission(),
    /** Resolves to the id of the record being recorded, whether new or already running. Throws the cause. */
    start: () => commands.runExclusive(() => take?.recordId ?? begin()),
    /** Lets go of the microphone until `resume`. */
    pause: () =>
      commands.runExclusive(async () => {
        if (!move("paused")) return;
        await capture.close();
        take?.openGap("pause");
      }),
    resume: () =>
      commands.runExclusive(async () => {
        if (!take || state.phase !== "paused") return;
        await open(listenerOf(take));
        move("recording");
      }),
    /** Marks the present position. Null when nothing is being recorded. */
    mark: async (): Promise<Marker | null> =>
      state.phase === "stopping" ? null : (take?.mark() ?? null),
    /** Resolves when the audio is one file, to how the last recording ended. */
    stop: () => end(null, false),
    /**
     * Lends the microphone to the interpreter, the drill or a spoken question, and returns its stop function.
     * Refused during a recording. A later recording or listener takes it over, and `onTaken` is called.
     */
    listen: (onSamples: (samples: Int16Array) => void, onTaken?: () => void) =>
      commands.runExclusive(async () => {
        if (take) throw new DiaryError("recorder.busy");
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
