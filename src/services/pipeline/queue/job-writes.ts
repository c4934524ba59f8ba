import type { Problem } from "@/localization";
import type { JobKind } from "@/models";
import type { Statement } from "@/native";
import { jobsTable, recordWrites, type Job } from "@/services/database";

import { jobsWith, makesText, type StepOutcome } from "../jobs";

const newJob = (
  onConflict: "REPLACE" | "IGNORE",
  recordId: string,
  kind: JobKind,
  cursor?: unknown,
): Statement => ({
  sql: `INSERT OR ${onConflict} INTO jobs (id, recordId, kind, cursor, state, progress, workedMs, unfinishedSteps)
        SELECT lower(hex(randomblob(16))), id, ?, ?, 'pending', 0, 0, 0 FROM records WHERE id = ?`,
  params: [kind, JSON.stringify(cursor) ?? null, recordId],
});

/** Starts each job afresh. The new id makes the queue drop a step of the old job that is still running. */
export const queueJobs = (
  recordId: string,
  kinds: JobKind[],
  cursor?: unknown,
) => kinds.map((kind) => newJob("REPLACE", recordId, kind, cursor));

export const queueUnlessQueued = (recordId: string, kind: JobKind) =>
  newJob("IGNORE", recordId, kind);

/** Commit these with any change to a record's lines, so that what builds on them is made again. */
export const queueAfterText = (recordId: string) =>
  queueJobs(recordId, jobsWith("text", "follows"));

/** Ends the job that makes a record's text, when the text has come from elsewhere. */
export const finishJob = (recordId: string, kind: JobKind): Statement[] => [
  {
    sql: "DELETE FROM jobs WHERE recordId = ? AND kind = ?",
    params: [recordId, kind],
  },
  ...queueAfterText(recordId),
  recordWrites.setStatus(recordId, "ready"),
];

/** Takes back the count of a step that has begun. `job` is the row as it was before. */
export const excuseStep = ({ id, unfinishedSteps }: Job): Statement => ({
  sql: "UPDATE jobs SET unfinishedSteps = min(unfinishedSteps, ?) WHERE id = ?",
  params: [unfinishedSteps, id],
});

export function failJob(job: Job, problem: Problem): Statement[] {
  const failed = jobsTable.update(job.id, {
    state: "failed",
    problem,
    unfinishedSteps: 0,
  });
  if (!makesText(job.kind)) return [failed];
  return [
    failed,
    recordWrites.setStatus(job.recordId, "failed"),
    recordWrites.setFailure(job.recordId, problem),
  ];
}

export const retryJob = ({ id, recordId, kind }: Job): Statement[] => [
  jobsTable.update(id, { state: "pending", problem: null }),
  ...(makesText(kind)
    ? [
        recordWrites.setStatus(recordId, "queued"),
        recordWrites.clearFailure(recordId),
      ]
    : []),
];

export function saveOutcome(
  job: Job,
  outcome: StepOutcome<unknown>,
  elapsedMs: number,
): Statement[] {
  const { recordId } = job;
  const writes = outcome.writes ?? [];
  const status = (next: "queued" | "transcribing" | "ready") =>
    makesText(job.kind) ? [recordWrites.setStatus(recordId, next)] : [];

  if (outcome.state === "done") {
    const then = outcome.then ?? [];
    const textIsWhole = makesText(job.kind) && !then.some(makesText);
    return [
      ...writes,
      jobsTable.remove(job.id),
      ...(textIsWhole ? queueAfterText(recordId) : []),
      ...queueJobs(recordId, then),
      ...status(textIsWhole ? "ready" : "queued"),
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
    ...status(waitingFor ? "queued" : "transcribing"),
  ];
}

/** Breaks a constraint, and so rolls back its transaction, when the job was restarted or its record deleted. */
export const requireJob = (job: Job): Statement => ({
  sql: `INSERT INTO settings (name, value) SELECT '', NULL WHERE NOT EXISTS (
          SELECT 1 FROM jobs JOIN live_records records ON records.id = jobs.recordId WHERE jobs.id = ?)`,
  params: [job.id],
});
