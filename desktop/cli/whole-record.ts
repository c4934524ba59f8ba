import type { JobKind } from "@/models";
import type { Diary } from "@/services";
import { errorTextOf, withErrorText } from "@/localization";

import { fail, warn } from "./output";

/** A record with its lines, speakers, markers, overview, topics and notes. */
export async function wholeRecord(
  { records, segments, speakers, notes }: Diary,
  id: string,
) {
  return {
    ...withErrorText(await records.require(id)),
    segments: await segments.of(id),
    speakers: (await speakers.of(id)).map(
      ({ voiceEmbedding, voiceModel, ...speaker }) => speaker,
    ),
    markers: await records.markers(id),
    gaps: await records.gaps(id),
    ...(await notes.summaryOf(id)),
  };
}

/** Says which of a record's jobs failed or still wait for a model. */
export async function reportJobs(
  diary: Diary,
  id: string,
  name: string,
  kinds: readonly JobKind[],
) {
  const record = withErrorText(await diary.records.require(id));
  if (record.status === "failed") return fail(`${name}: ${record.errorText}`);
  if (record.errorText) warn(`${name}: ${record.errorText}`);
  for (const { kind, state, waitingFor, problem } of await diary.queue.jobsOf(
    id,
  )) {
    if (!kinds.includes(kind)) continue;
    if (state === "failed")
      fail(`${name}: the ${kind} step failed: ${errorTextOf({ problem })}`);
    else if (waitingFor === "model")
      warn(
        `${name}: the ${kind} step waits for a model. Run download, then work.`,
      );
  }
}
