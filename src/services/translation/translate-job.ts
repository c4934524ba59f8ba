import type { Statement } from "@/native";
import { CONTEXT_LINES } from "@/services/ai/translator";
import {
  segmentsTable,
  segmentWrites,
  type DiaryRecord,
  type Segment,
} from "@/services/database";
import type { Core, JobStep } from "@/services/pipeline";

import type { AudioTranslationDeps } from "./audio-translation";
import { goalOf, translateLine, type Means } from "./line-translation";

const LINES_A_STEP = 200;
const STEP_MS = 2000;
/** While recording, a line that falls further behind than this waits for the end. */
const LIVE_LINES = 4;

export type TranslateDeps = Core & AudioTranslationDeps;

interface Cursor {
  /** How many of the record's lines, from its start, are done. */
  done: number;
  total: number;
}

export const meansOf = async ({
  ai,
  settings,
}: TranslateDeps): Promise<Means> => ({
  nativeLang: settings.get().nativeLang,
  hasTextModel: await ai.can("translate"),
  hasWhisper: await ai.can("chooseLanguage"),
});

export const newestLines = async ({ database }: Core, recordId: string) =>
  (
    await segmentsTable.select(
      database,
      `WHERE recordId = ? ORDER BY startMs DESC, seq DESC LIMIT ${LIVE_LINES}`,
      [recordId],
    )
  ).reverse();

const linesBefore = async ({ database }: Core, { id, recordId }: Segment) =>
  (
    await segmentsTable.select(
      database,
      `WHERE recordId = ? AND (startMs, seq) < (SELECT startMs, seq FROM segments WHERE id = ?)
       ORDER BY startMs DESC, seq DESC LIMIT ${CONTEXT_LINES}`,
      [recordId, id],
    )
  ).reverse();

/** Translates the first of these lines that lacks it. Null if none does. */
async function translateOneOf(
  deps: TranslateDeps,
  record: DiaryRecord,
  lines: Segment[],
  means: Means,
) {
  for (const line of lines) {
    const goal = goalOf(record, line, means);
    if (!goal || goal.translationState === "needs_model") continue;
    const translation = await translateLine(
      deps,
      line,
      goal,
      await linesBefore(deps, line),
    );
    return [segmentWrites.setTranslation(line, translation)];
  }
  return null;
}

/** Goes on through the record for a step's time, and says how many lines are then done. */
async function translateFrom(
  deps: TranslateDeps,
  record: DiaryRecord,
  done: number,
  means: Means,
) {
  const began = performance.now();
  const first = Math.max(0, done - CONTEXT_LINES);
  const lines = await deps.segments.of(record.id, first, LINES_A_STEP);
  const writes: Statement[] = [];
  let at = done - first;
  for (
    ;
    at < lines.length &&
    (!writes.length || performance.now() - began < STEP_MS);
    at++
  ) {
    const line = lines[at];
    const goal = goalOf(record, line, means);
    if (!goal) continue;
    const translation = await translateLine(
      deps,
      line,
      goal,
      lines.slice(Math.max(0, at - CONTEXT_LINES), at),
    );
    writes.push(segmentWrites.setTranslation(line, translation));
    lines[at] = { ...line, ...translation };
  }
  return {
    writes,
    done: first + at,
    isLast: at >= lines.length && lines.length < LINES_A_STEP,
  };
}

/** Lines that no model can translate are marked, and never waited for. `linesInView` go before the rest. */
export const translateStep =
  (
    deps: TranslateDeps,
    linesInView: (recordId: string) => Promise<Segment[]>,
  ): JobStep<Cursor> =>
  async ({ record, cursor }) => {
    const means = await meansOf(deps);
    // One line a step, so that the next sentence never waits longer than that. The job starts afresh after the recording.
    if (record.status === "recording") {
      const writes = await translateOneOf(
        deps,
        record,
        await newestLines(deps, record.id),
        means,
      );
      return writes
        ? { state: "more", writes, cursor: { done: 0, total: 0 }, progress: 0 }
        : { state: "done" };
    }

    const total = cursor?.total || (await deps.segments.count(record.id));
    const more = (done: number, writes: Statement[]) => ({
      state: "more" as const,
      writes,
      cursor: { done, total },
      progress: Math.min(1, done / total),
    });
    const urgent = await translateOneOf(
      deps,
      record,
      await linesInView(record.id),
      means,
    );
    if (urgent) return more(cursor?.done ?? 0, urgent);
    deps.queue.stopHurrying(record.id);

    const { writes, done, isLast } = await translateFrom(
      deps,
      record,
      cursor?.done ?? 0,
      means,
    );
    return isLast
      ? { state: "done", writes, then: ["notes", "index", "words"] }
      : more(done, writes);
  };
