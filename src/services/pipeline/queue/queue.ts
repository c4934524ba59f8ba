import mitt from "mitt";

import { DiaryError, problemOf } from "@/localization";
import { JOB_KINDS, type JobKind, type WaitReason } from "@/models";
import type { Statement } from "@/native";
import { ModelsPausedError } from "@/services/ai/memory/model-memory";
import { jobsTable, type Job, type Store } from "@/services/database";
import { logFailure, logged, yieldThread } from "@/utils";

import { jobsWith, type FindMissing, type JobStep } from "../jobs";

import {
  excuseStep,
  failJob,
  queueJobs,
  queueUnlessQueued,
  requireJob,
  retryJob,
  saveOutcome,
} from "./job-writes";
import { isTranscribingLive, nextJob } from "./next-job";

const MOST_DEATHS = 2;
const WAKE_ALL =
  "UPDATE jobs SET state = 'pending', waitingFor = NULL WHERE state = 'waiting'";

type QueueEvents = {
  /** `hasWork` may have changed. */
  work: undefined;
  step: { recordId: string; kind: JobKind; elapsedMs: number };
};

export type Queue = ReturnType<typeof createQueue>;

/** The durable queue. Jobs are rows, worked off a step at a time. Any commit that writes one is noticed. */
export function createQueue(
  { database, commit, lifecycle, onCommit, records, system }: Store,
  memoryIsFull: () => boolean,
) {
  const events = mitt<QueueEvents>();
  const steps = new Map<JobKind, JobStep<unknown>>();
  const finders = new Map<JobKind, FindMissing>();
  const lanes = (["files", "models"] as const).map((lane) => ({
    kinds: jobsWith("lane", lane),
    running: null as Promise<void> | null,
    poked: false,
    hasWork: false,
  }));
  const stepsUnderWay = new Map<Promise<void>, Job>();
  const wakes: Partial<Record<WaitReason, number>> = {};
  const holds = new Set<{ kinds: readonly JobKind[] }>();
  let awaited: Pick<Job, "recordId" | "kind"> | undefined;
  let allowed: readonly JobKind[] = [];
  let isPaused = false;
  /** Counts the moments after which the system may have suspended the app. */
  let departures = 0;
  let onStarted: () => void;
  const started = new Promise<void>((resolve) => (onStarted = resolve));
  let stoppedBy: { error: unknown } | null = null;

  const mayRun = (kind: JobKind) =>
    allowed.includes(kind) &&
    steps.has(kind) &&
    ![...holds].some(({ kinds }) => kinds.includes(kind));

  async function runStep(job: Job) {
    const { id, recordId, kind, unfinishedSteps } = job;
    const began = performance.now();
    const wakesBefore = { ...wakes };
    const departuresBefore = departures;
    const update = (patch: Partial<Job>) =>
      commit([jobsTable.update(id, patch)], recordId);
    try {
      if (unfinishedSteps >= MOST_DEATHS)
        throw new DiaryError("diary.diedTwice");
      // Out of sight the system ends apps as it likes, which says nothing about the job.
      if (system.inForeground())
        await update({ unfinishedSteps: unfinishedSteps + 1 });
      const record = await records.require(recordId);
      const outcome = await steps.get(kind)!({ record, cursor: job.cursor });
      const elapsedMs = Math.round(performance.now() - began);
      await commit(
        [requireJob(job), ...saveOutcome(job, outcome, elapsedMs)],
        recordId,
      );
      events.emit("step", { recordId, kind, elapsedMs });
      // What it waits for may have come while the step ran.
      if (
        outcome.state === "waiting" &&
        wakes[outcome.waitingFor] !== wakesBefore[outcome.waitingFor]
      )
        await update({ state: "pending", waitingFor: null });
    } catch (error) {
      if (!(await jobsTable.get(database, id))) return;
      // A suspension breaks decoders and the GPU, so such a step is done again.
      const isExcused =
        error instanceof ModelsPausedError || departures !== departuresBefore;
      logFailure(`job ${kind}${isExcused ? " put off" : ""}`, error);
      await commit(
        isExcused ? [excuseStep(job)] : failJob(job, problemOf(error)),
        recordId,
      );
    }
  }

  function noteWork(lane: (typeof lanes)[number], hasWork: boolean) {
    if (lane.hasWork === hasWork) return;
    lane.hasWork = hasWork;
    events.emit("work");
  }

  async function work(lane: (typeof lanes)[number]) {
    while (lane.poked) {
      lane.poked = false;
      // Between the sentences of a live recording, these would swap the speech model out and in again.
      const deferred =
        memoryIsFull() && (await isTranscribingLive(database))
          ? jobsWith("usesLanguageModel", true)
          : [];
      const job = await nextJob(
        database,
        lane.kinds.filter((kind) => mayRun(kind) && !deferred.includes(kind)),
        awaited,
      );
      noteWork(lane, job !== undefined);
      if (!job || isPaused) continue;
      lane.poked = true;
      if (!mayRun(job.kind)) continue;
      const step = runStep(job);
      stepsUnderWay.set(step, job);
      await step.finally(() => stepsUnderWay.delete(step));
      await yieldThread();
    }
  }

  const isBusy = () => lanes.some((lane) => lane.running);

  /** Makes the lanes look for work. */
  function poke() {
    if (!allowed.length) return;
    for (const lane of lanes) {
      lane.poked = true;
      if (lane.running) continue;
      lane.running = work(lane)
        .catch((error: unknown) => {
          // The database itself failed, as on a full disk. The next poke tries again.
          logFailure("queue", error);
          stoppedBy = { error };
          lane.poked = false;
          noteWork(lane, false);
        })
        .finally(() => {
          lane.running = null;
          if (lane.poked) poke();
        });
    }
  }
  onCommit((tables) => tables.has("jobs") && poke());

  /** A step that goes into the background no longer counts as a crash if it never ends. */
  function excuseRunningSteps() {
    departures++;
    commit([...stepsUnderWay.values()].map(excuseStep)).catch(
      logged("queue excuse"),
    );
  }
  lifecycle.onClose(
    system.listen((event) => {
      if (event === "foreground") poke();
      if (event === "background") excuseRunningSteps();
    }),
  );

  async function settle() {
    while (isBusy()) await Promise.all(lanes.map((lane) => lane.running));
  }

  /** Starts no step of these kinds until the returned function is called. Each hold is lifted only by its own. */
  function hold(kinds: readonly JobKind[] = JOB_KINDS) {
    const own = { kinds };
    holds.add(own);
    return () => void (holds.delete(own) && poke());
  }

  /** Never rejects: a job that could not be woken is woken at the next start. */
  async function wake(reason: WaitReason) {
    wakes[reason] = (wakes[reason] ?? 0) + 1;
    if (!allowed.length) return;
    await wakeWaiting(reason).catch(logged("queue wake"));
  }

  async function wakeWaiting(reason: WaitReason) {
    const waiting = await database.query<{ recordId: string }>(
      "SELECT recordId FROM jobs WHERE state = 'waiting' AND waitingFor = ? LIMIT 2",
      [reason],
    );
    if (!waiting.length) return poke();
    await commit(
      [{ sql: `${WAKE_ALL} AND waitingFor = ?`, params: [reason] }],
      waiting.length === 1 ? waiting[0].recordId : undefined,
    );
  }

  return {
    events,
    /** Resolves once the queue has been told to run, and knows whether it has work. */
    started,
    /** Whether a job is running, or would be but for a pause. */
    hasWork: () => lanes.some((lane) => lane.hasWork),
    /** For the schedule. Running steps go on to their end, or to their next use of a large model. */
    setPaused(pause: boolean) {
      if (pause === isPaused) return;
      isPaused = pause;
      if (pause) excuseRunningSteps();
      else poke();
    },
    poke,
    hold,
    wake,
    /** Puts a job that the user is waiting for before all others but a live recording's. */
    hurry: (recordId: string, kind: JobKind) =>
      void (awaited = { recordId, kind }),
    stopHurrying(recordId: string) {
      if (awaited?.recordId === recordId) awaited = undefined;
    },
    handle<Cursor>(
      kind: JobKind,
      step: JobStep<Cursor>,
      findMissing?: FindMissing,
    ) {
      steps.set(kind, step as JobStep<unknown>);
      if (findMissing) finders.set(kind, findMissing);
    },
    /** Queues jobs afresh, in one transaction with `writes`. */
    add: (recordId: string, kinds: JobKind[], writes: Statement[] = []) =>
      commit([...writes, ...queueJobs(recordId, kinds)], recordId),
    /** Queues the work that is missing. A job under way goes on, unless `afresh` says that a new model could do better. */
    async queueMissing({ afresh = false } = {}) {
      for (const [kind, findMissing] of finders)
        await commit(
          (await findMissing()).flatMap(({ recordId }) =>
            afresh
              ? queueJobs(recordId, [kind])
              : queueUnlessQueued(recordId, kind),
          ),
        );
    },
    /** Lets a record's failed jobs go on from where they stopped. */
    async retry(recordId: string) {
      const failed = await jobsTable.select(
        database,
        "WHERE recordId = ? AND state = 'failed'",
        [recordId],
      );
      await commit(failed.flatMap(retryJob), recordId);
    },
    jobsOf: (recordId: string) =>
      jobsTable.select(database, "WHERE recordId = ?", [recordId]),
    /** Starts working, on all kinds of job or only on some. */
    async run(kinds: readonly JobKind[] = JOB_KINDS) {
      allowed = kinds;
      await commit([{ sql: WAKE_ALL }]).finally(
        () => void settle().then(onStarted),
      );
    },
    /** Resolves when every job left is waiting, held or has failed. */
    async idle() {
      stoppedBy = null;
      poke();
      await settle();
      if (stoppedBy) throw (stoppedBy as { error: unknown }).error;
    },
    /** Resolves when no step is running on the record. */
    async stepsEnded(recordId: string) {
      await Promise.allSettled(
        [...stepsUnderWay]
          .filter(([, job]) => job.recordId === recordId)
          .map(([step]) => step),
      );
    },
    /** Runs `work` while no step does, so that no file or row changes under it. */
    async whileHeld<Result>(work: () => Promise<Result>): Promise<Result> {
      const release = hold();
      try {
        await settle();
        return await work();
      } finally {
        release();
      }
    },
    /** Lets the running steps end, and starts no more. */
    async stop() {
      allowed = [];
      await settle();
    },
  };
}
