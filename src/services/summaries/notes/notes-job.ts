import { RECORD_ABILITIES, type SummaryState } from "@/models";
import type { LocalAI } from "@/services/ai/local-ai";
import { ModelsPausedError } from "@/services/ai/memory/model-memory";
import type { DraftSummary, SummaryContext } from "@/services/ai/summarizer";
import { peopleTable, speakersOf, type DiaryRecord } from "@/services/database";
import type { Core, JobStep } from "@/services/pipeline";
import { logFailure } from "@/utils";

import type { Backlog } from "./backlog";
import { distinctNotes } from "./choosing/distinct-notes";
import { saveSummary } from "./saving/save-summary";
import {
  finishWriting,
  writeStep,
  writingSteps,
  type WritingStep,
} from "./writing/steps";

/** A little over an hour of talk, within which a sentence is compared with its topic. */
const WINDOW_LETTERS = 70_000;
const MOST_OVERVIEW_LINES = 4;
/** The share of the progress bar that choosing takes when a writer follows. */
const CHOOSING_SHARE = 0.1;

export type NotesDeps = Core & { ai: LocalAI };

interface Cursor {
  /** Its `first` is the first line that has not been read. */
  context: SummaryContext;
  lang: string;
  draft: DraftSummary;
  /** Null until all lines are read. */
  steps: WritingStep[] | null;
  stepsDone: number;
}

async function startOf(
  { database, records, settings }: Core,
  record: DiaryRecord,
): Promise<Cursor> {
  // A Chinese, Japanese or Korean character takes three bytes, and says about as much as three letters.
  const [size] = await database.query<
    Pick<SummaryContext, "lines" | "voices" | "letters">
  >(
    `SELECT count(*) AS lines, count(DISTINCT speakerId) AS voices, total(length(CAST(text AS BLOB))) AS letters
     FROM segments WHERE recordId = ?`,
    [record.id],
  );
  const speakers = await speakersOf(database, record.id);
  return {
    context: {
      ...size,
      first: 0,
      dayKey: record.dayKey,
      isSpoken: ["microphone", "media"].includes(
        RECORD_ABILITIES[record.type].source,
      ),
      markersMs: (await records.markers(record.id)).map(({ atMs }) => atMs),
      labels: Object.fromEntries(
        speakers.map(({ id, label, isMe, labelIsDefault }) => [
          id,
          isMe && labelIsDefault ? "Me" : label,
        ]),
      ),
      people: (await peopleTable.select(database)).map(({ name }) => name),
    },
    lang: settings.get().nativeLang,
    draft: { headline: null, notes: [], lines: [], wholeTalk: null, news: [] },
    steps: null,
    stepsDone: 0,
  };
}

async function readWindow(
  { ai, segments }: NotesDeps,
  recordId: string,
  cursor: Cursor,
): Promise<Cursor> {
  const { context, draft } = cursor;
  const windows = Math.max(1, Math.ceil(context.letters / WINDOW_LETTERS));
  const size = Math.ceil(context.lines / windows);
  const found = await ai.summarize(
    await segments.of(recordId, context.first, size),
    context,
  );
  // Of many windows, a few give one sentence each to the overview.
  const givesOverview =
    (context.first / size) % Math.ceil(windows / MOST_OVERVIEW_LINES) === 0;
  const overview = found.lines.filter(({ role }) => role === "overview");
  const dropped = overview.slice(
    givesOverview ? Math.max(1, Math.floor(MOST_OVERVIEW_LINES / windows)) : 0,
  );
  const notes = [...draft.notes, ...found.notes];
  return {
    ...cursor,
    context: { ...context, first: context.first + size },
    draft: {
      headline: draft.headline ?? found.headline,
      notes: windows > 1 ? distinctNotes(notes, context) : notes,
      lines: [
        ...draft.lines,
        ...found.lines.filter((line) => !dropped.includes(line)),
      ],
      wholeTalk: found.wholeTalk,
      news: found.news,
    },
  };
}

async function write(
  { ai }: NotesDeps,
  cursor: Cursor,
  steps: WritingStep[],
): Promise<Cursor> {
  try {
    await writeStep({ ...cursor, ai }, steps[cursor.stepsDone]);
    return { ...cursor, stepsDone: cursor.stepsDone + 1 };
  } catch (error) {
    if (error instanceof ModelsPausedError) throw error;
    logFailure("notes writer", error);
    return { ...cursor, stepsDone: steps.length };
  }
}

function stateOf({ draft, steps }: Cursor, hasWriter: boolean): SummaryState {
  if (!steps?.length) return hasWriter ? "written" : "chosen";
  return draft.isTitled ||
    draft.lines.some(({ role, written }) => role === "overview" && written)
    ? "written"
    : "failed";
}

/** Chooses from one window in each step, then runs one prompt in each. The old notes stay until the last. */
export const notesStep =
  (deps: NotesDeps, backlog: Backlog): JobStep<Cursor> =>
  async ({ record, cursor: stored }) => {
    // A job that an earlier release left under way starts again.
    let cursor = stored?.draft?.news ? stored : await startOf(deps, record);
    const hasWriter = await deps.ai.writer.available();
    if (cursor.context.first < cursor.context.lines) {
      cursor = await readWindow(deps, record.id, cursor);
      const progress =
        Math.min(1, cursor.context.first / cursor.context.lines) *
        (hasWriter ? CHOOSING_SHARE : 0.9);
      return { state: "more", cursor, progress };
    }
    const steps = (cursor.steps ??=
      hasWriter && cursor.context.lines ? writingSteps(cursor) : []);
    if (cursor.stepsDone < steps.length) {
      cursor = await write(deps, cursor, steps);
      return {
        state: "more",
        cursor,
        progress: CHOOSING_SHARE + (0.85 * cursor.stepsDone) / steps.length,
      };
    }
    const { draft, context, lang } = cursor;
    finishWriting(cursor);
    const notes = distinctNotes(
      draft.notes.filter(({ text }) => text),
      context,
    );
    return {
      state: "done",
      writes: [
        ...(await saveSummary(
          deps,
          record.id,
          { ...draft, notes },
          stateOf(cursor, hasWriter),
          lang,
        )),
        ...(await backlog.queueNext(record.id)),
      ],
    };
  };
