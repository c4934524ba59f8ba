import mitt from "mitt";

import { i18n } from "@/localization";
import { JOB_KINDS, type Job, type JobKind, type WaitReason } from "@/models";
import type { Database, Statement } from "@/native";
import { yieldThread, messageOf } from "@/utils";
import { jobsTable, recordsTable } from "@/services/database";
import type { Changes } from "@/services/database/changes";
import { ModelsPausedError } from "@/services/ai/memory/model-memory";

import {
  LANES,
  TEXT_JOBS,
  WRITING_JOBS,
  type JobStep,
  type StepOutcome,
} from "./job-kinds";
import {
  failJob,
  isTranscribingLive,
  nextJob,
  queueJobs,
  requireJob,
  saveOutcome,
  setStatus,
} from "./job-statements";

const MOST_DEATHS = 2;

type QueueEvents = {
  /** Whether any job is running. */
  busy: boolean;
  step: { recordId: string; kind: JobKind; elapsedMs: number };
};

/** The durable queue. Jobs are rows, worked off a step at a time. */
export function createQueue(
  database: Database,
  changes: Changes,
  memoryIsFull: () => boolean,
) {
  const events = mitt<QueueEvents>();
  const steps = new Map<JobKind, JobStep<unknown>>();
  const lanes = LANES.map((kinds) => ({
    kinds,
    running: null as Promise<void> | null,
    poked: false,
  }));
  const stepsUnderWay = new Map<Promise<void>, string>();
  const wakes: Record<WaitReason, number> = {
    model: 0,
    audio: 0,
    foreground: 0,
  };
  let allowed: readonly JobKind[] = [];
  let holds = 0;
  let stoppedBy: { error: unknown } | null = null;

  async function attempt(job: Job): Promise<StepOutcome<unknown>> {
    const record = await recordsTable.get(database, job.recordId);
    if (!record) throw new Error(i18n.t("diary.noSuchRecord"));
    try {
      return await steps.get(job.kind)!({ record, cursor: job.cursor });
    } catch (error) {
      if (error instanceof ModelsPausedError)
        return { state: "waiting", waitingFor: "foreground" };
      throw error;
    }
  }

  async function runStep(job: Job) {
    const [began, wakesBefore] = [performance.now(), { ...wakes }];
    try {
      if (job.unfinishedSteps >= MOST_DEATHS)
        throw new Error(i18n.t("diary.diedTwice"));
      await database.write([
        jobsTable.update(job.id, { unfinishedSteps: job.unfinishedSteps + 1 }),
      ]);
      const outcome = await attempt(job);
      const elapsedMs = Math.round(performance.now() - began);
      await database.write([
        requireJob(job),
        ...saveOutcome(job, outcome, elapsedMs),
      ]);
      events.emit("step", {
        recordId: job.recordId,
        kind: job.kind,
        elapsedMs,
      });
      // What it waits for may have come while the step ran.
      if (
        outcome.state === "waiting" &&
        wakes[outcome.waitingFor] !== wakesBefore[outcome.waitingFor]
      )
        await database.write([
          jobsTable.update(job.id, { state: "pending", waitingFor: null }),
        ]);
    } catch (error) {
      if (await jobsTable.get(database, job.id))
        await database.write(failJob(job, messageOf(error)));
    }
    changes.emit("record", job.recordId);
  }

  async function work(lane: (typeof lanes)[number]) {
    while (lane.poked) {
      lane.poked = false;
      // Between the sentences of a live recording, these would swap the speech model out and in again.
      const deferred =
        memoryIsFull() && (await isTranscribingLive(database))
          ? WRITING_JOBS
          : [];
      const job = await nextJob(
        database,
        lane.kinds.filter(
          (kind) =>
            allowed.includes(kind) &&
            steps.has(kind) &&
            !deferred.includes(kind),
        ),
      );
      if (!job || holds || !allowed.includes(job.kind)) continue;
      const step = runStep(job);
      stepsUnderWay.set(step, job.recordId);
      await step.finally(() => stepsUnderWay.delete(step));
      await yieldThread();
      poke();
    }
  }

  const isBusy = () => lanes.some((lane) => lane.running);

  /** Makes the lanes look for work. Call it after writing jobs. */
  function poke() {
    if (!allowed.length) return;
    for (const lane of lanes) {
      lane.poked = true;
      if (lane.running) continue;
      const wasBusy = isBusy();
      lane.running = work(lane)
        .catch((error: unknown) => {
          // The database itself failed, as on a full disk. The next poke tries again.
          stoppedBy = { error };
          lane.poked = false;
        })
        .finally(() => {
          lane.running = null;
          if (lane.poked) poke();
          if (!isBusy()) events.emit("busy", false);
        });
      if (!wasBusy) events.emit("busy", true);
    }
  }

  async function settle() {
    while (isBusy()) await Promise.all(lanes.map((lane) => lane.running));
  }

  async function commit(recordId: string, statements: Statement[]) {
    await database.write(statements);
    changes.emit("record", recordId);
    poke();
  }

  return {
    events,
    poke,
    handle: <Cursor>(kind: JobKind, step: JobStep<Cursor>) =>
      void steps.set(kind, step as JobStep<unknown>),
    /** Queues jobs afresh, in one transaction with `writes`. */
    add: (recordId: string, kinds: JobKind[], writes: Statement[] = []) =>
      commit(recordId, [...writes, ...queueJobs(recordId, kinds)]),
    /** Never rejects: a job that could not be woken is woken at the next start. */
    async wake(reason: WaitReason) {
      wakes[reason]++;
      const sql =
        "UPDATE jobs SET state = 'pending', waitingFor = NULL WHERE state = 'waiting' AND waitingFor = ?";
      if (allowed.length)
        await database.write([{ sql, params: [reason] }]).then(poke, () => {});
    },
    /** Lets a record's failed jobs go on from where they stopped. */
    async retry(recordId: string) {
      const failed = await jobsTable.select(
        database,
        "WHERE recordId = ? AND state = 'failed'",
        [recordId],
      );
      const hadNoText = failed.some((job) => TEXT_JOBS.includes(job.kind));
      await commit(recordId, [
        ...failed.map((job) =>
          jobsTable.update(job.id, { state: "pending", errorText: null }),
        ),
        ...(hadNoText
          ? [
              setStatus(recordId, "queued"),
              recordsTable.update(recordId, { errorText: null }),
            ]
          : []),
      ]);
    },
    jobsOf: (recordId: string) =>
      jobsTable.select(database, "WHERE recordId = ?", [recordId]),
    /** Starts working, on all kinds of job or only on some. */
    async run(kinds: readonly JobKind[] = JOB_KINDS) {
      allowed = kinds;
      await database.write([
        {
          sql: "UPDATE jobs SET state = 'pending', waitingFor = NULL WHERE state = 'waiting'",
        },
      ]);
      poke();
    },
    /** Resolves when every job left is waiting or has failed. */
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
          .filter(([, id]) => id === recordId)
          .map(([step]) => step),
      );
    },
    /** Runs `work` while no step does, so that no file or row changes under it. */
    async whileStill<Result>(work: () => Promise<Result>): Promise<Result> {
      holds++;
      try {
        await settle();
        return await work();
      } finally {
        holds--;
        poke();
      }
    },
    /** Lets the running steps end, and starts no more. */
    async stop() {
      allowed = [];
      await settle();
    },
  };
}
