import { JOB_KINDS, type Job, type JobKind } from "@/models";
import type { Database, Statement } from "@/native";
import { jobsTable, recordsTable } from "@/services/database";

import { DERIVED_JOBS, TEXT_JOBS, type StepOutcome } from "./job-kinds";

const MINUTE_MS = 60_000;
// Compression lets these have the raw audio first, unless they are waiting or have failed.
const AUDIO_READERS: JobKind[] = [...TEXT_JOBS, "translate"];
const listOf = (kinds: readonly JobKind[]) =>
  kinds.map((kind) => `'${kind}'`).join();
const stageOf = (job: string) => `instr('${JOB_KINDS.join()}', ${job}.kind)`;

/** Starts each job afresh. The new id makes the queue drop a step of the old job that is still running. */
export const queueJobs = (recordId: string, kinds: JobKind[]): Statement[] =>
  kinds.map((kind) => ({
    sql: `INSERT OR REPLACE INTO jobs (id, recordId, kind, state, progress, workedMs, unfinishedSteps)
          VALUES (lower(hex(randomblob(16))), ?, ?, 'pending', 0, 0, 0)`,
    params: [recordId, kind],
  }));

/**
 * A live recording goes first, then short records. Among records of like length, one kind of job
 * is finished before the next, which saves swapping models.
 */
export async function nextJob(
  database: Database,
  kinds: JobKind[],
): Promise<Job | undefined> {
  const [job] = await jobsTable.select(
    database,
    `JOIN records ON records.id = jobs.recordId
     WHERE jobs.state = 'pending' AND jobs.kind IN (${listOf(kinds)}) AND NOT records.deleted AND NOT EXISTS (
       SELECT 1 FROM jobs earlier WHERE earlier.recordId = jobs.recordId AND CASE jobs.kind
         WHEN 'compress' THEN earlier.kind IN (${listOf(AUDIO_READERS)}) AND earlier.state = 'pending'
         ELSE earlier.kind IN (${listOf(TEXT_JOBS)}) AND ${stageOf("earlier")} < ${stageOf("jobs")} END)
     ORDER BY records.status = 'recording' DESC,
       (ifnull(records.durationMs, 0) > ${2 * MINUTE_MS}) + (ifnull(records.durationMs, 0) > ${20 * MINUTE_MS}),
       ${stageOf("jobs")}, records.createdAt DESC
     LIMIT 1`,
  );
  return job;
}

export const isTranscribingLive = async (database: Database) =>
  (
    await database.query(
      "SELECT 1 FROM jobs WHERE state = 'waiting' AND kind = 'transcribe' AND waitingFor = 'audio' LIMIT 1",
    )
  ).length > 0;

// Only the recorder takes a record out of "recording".
export const setStatus = (
  recordId: string,
  status: "queued" | "transcribing" | "ready" | "failed",
): Statement => ({
  sql: "UPDATE records SET status = ? WHERE id = ? AND status NOT IN ('recording', ?)",
  params: [status, recordId, status],
});

export function failJob(job: Job, errorText: string): Statement[] {
  const failed = jobsTable.update(job.id, {
    state: "failed",
    errorText,
    unfinishedSteps: 0,
  });
  if (!TEXT_JOBS.includes(job.kind)) return [failed];
  return [
    failed,
    setStatus(job.recordId, "failed"),
    recordsTable.update(job.recordId, { errorText }),
  ];
}

export function saveOutcome(
  job: Job,
  outcome: StepOutcome<unknown>,
  elapsedMs: number,
): Statement[] {
  const { recordId } = job;
  const makesText = TEXT_JOBS.includes(job.kind);
  const writes = outcome.writes ?? [];

  if (outcome.state === "done") {
    const then = outcome.then ?? [];
    const textIsWhole =
      makesText && !then.some((kind) => TEXT_JOBS.includes(kind));
    return [
      ...writes,
      jobsTable.remove(job.id),
      ...queueJobs(recordId, textIsWhole ? [...DERIVED_JOBS, ...then] : then),
      ...(makesText
        ? [setStatus(recordId, textIsWhole ? "ready" : "queued")]
        : []),
    ];
  }

  const waitingFor = outcome.state === "waiting" ? outcome.waitingFor : null;
  return [
    ...writes,
    jobsTable.update(job.id, {
      state: waitingFor ? "waiting" : "pending",
      waitingFor,
      cursor: outcome.cursor,
      progress: outcome.progress,
      workedMs: job.workedMs + elapsedMs,
      unfinishedSteps: 0,
    }),
    ...(makesText
      ? [setStatus(recordId, waitingFor ? "queued" : "transcribing")]
      : []),
  ];
}

/** Breaks a constraint, and so rolls back its transaction, when the job was restarted or its record deleted. */
export const requireJob = (job: Job): Statement => ({
  sql: `INSERT INTO settings (name, value) SELECT '', NULL WHERE NOT EXISTS (
          SELECT 1 FROM jobs JOIN records ON records.id = jobs.recordId WHERE jobs.id = ? AND NOT records.deleted)`,
  params: [job.id],
});
