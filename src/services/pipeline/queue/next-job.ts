import { JOB_KINDS, type JobKind } from "@/models";
import { jobsTable, type Job, type Reader } from "@/services/database";

import { jobsWith } from "../jobs";

const MINUTE_MS = 60_000;
const listOf = (kinds: JobKind[]) => kinds.map((kind) => `'${kind}'`).join();
const stageOf = (job: string) => `instr('${JOB_KINDS.join()}', ${job}.kind)`;

const AUDIO_READERS = listOf(jobsWith("readsAudio", true));
const TEXT_MAKERS = listOf(jobsWith("text", "makes"));

/**
 * A live recording goes first, and is translated only while its transcript has caught up. Next comes the job that the user
 * is looking at, then short records. Among records of like length, one kind of job
 * is finished before the next, which saves swapping models.
 */
export async function nextJob(
  database: Reader,
  kinds: JobKind[],
  awaited?: Pick<Job, "recordId" | "kind">,
): Promise<Job | undefined> {
  const [job] = await jobsTable.select(
    database,
    `JOIN live_records records ON records.id = jobs.recordId
     WHERE jobs.state = 'pending' AND jobs.kind IN (${listOf(kinds)}) AND NOT EXISTS (
       SELECT 1 FROM jobs earlier WHERE earlier.recordId = jobs.recordId AND CASE jobs.kind
         WHEN 'compress' THEN earlier.kind IN (${AUDIO_READERS}) AND earlier.state = 'pending'
         WHEN 'translate' THEN earlier.kind IN (${TEXT_MAKERS})
           AND NOT (earlier.waitingFor IS 'audio' AND records.status = 'recording')
         ELSE earlier.kind IN (${TEXT_MAKERS}) AND ${stageOf("earlier")} < ${stageOf("jobs")} END)
     ORDER BY records.status = 'recording' DESC, (jobs.recordId, jobs.kind) IS (?, ?) DESC,
       (ifnull(records.durationMs, 0) > ${2 * MINUTE_MS}) + (ifnull(records.durationMs, 0) > ${20 * MINUTE_MS}),
       ${stageOf("jobs")}, records.createdAt DESC
     LIMIT 1`,
    [awaited?.recordId ?? null, awaited?.kind ?? null],
  );
  return job;
}

export const isTranscribingLive = async (database: Reader) =>
  (
    await database.query(
      "SELECT 1 FROM jobs WHERE state = 'waiting' AND kind = 'transcribe' AND waitingFor = 'audio' LIMIT 1",
    )
  ).length > 0;
