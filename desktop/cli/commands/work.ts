import { JOB_KINDS } from "@/models";
import type { Diary } from "@/services";
import { withErrorText } from "@/localization";

import { print } from "../output";
import { recover } from "../session";
import { reportJobs } from "../whole-record";

/** Each record with what remains to be done on it, to be compared before and after. */
async function standings({ database, records }: Diary) {
  const jobs = await database.query<{ recordId: string; remaining: string }>(
    `SELECT recordId, group_concat(id || progress || (state = 'failed') ORDER BY id) AS remaining
     FROM jobs GROUP BY recordId`,
  );
  const remaining = new Map(jobs.map((job) => [job.recordId, job.remaining]));
  return (await records.list()).map((record) => ({
    record,
    hasJobs: remaining.has(record.id),
    standing: JSON.stringify([record, remaining.get(record.id)]),
  }));
}

export async function work(diary: Diary) {
  const before = new Set(
    (await standings(diary)).map(({ standing }) => standing),
  );
  await recover(diary);
  await diary.queue.run();
  await diary.queue.idle();
  for (const { record, standing, hasJobs } of await standings(diary)) {
    const changed = !before.has(standing);
    if (changed) print(withErrorText(record));
    if (changed || (hasJobs && record.status === "queued"))
      await reportJobs(diary, record.id, record.id, JOB_KINDS);
  }
}
