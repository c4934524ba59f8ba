import type { TranslationState } from "@/models";
import type { Statement } from "@/native";
import { isForeign } from "@/utils";
import type { Core, JobStep } from "@/services/pipeline";
import {
  segmentWrites,
  type DiaryRecord,
  type Segment,
} from "@/services/database";
import { CONTEXT_LINES } from "@/services/ai/translator";

import { translateAudio, type AudioTranslationDeps } from "./audio-translation";
import { asEarlierLine } from "./earlier-line";

const LINES_A_STEP = 200;
const STEP_MS = 2000;

export type TranslateDeps = Core & AudioTranslationDeps;

/** The best that the installed models can do: translate text, or only speech into English. */
type Reach = "text" | "audio" | "none";

export async function reachOf({ ai, settings }: TranslateDeps) {
  if (await ai.can("translate")) return "text";
  const hearsEnglish =
    settings.get().nativeLang === "en" && (await ai.can("chooseLanguage"));
  return hearsEnglish ? "audio" : "none";
}

/** A corrected line no longer says what its audio does. */
const hasAudio = (record: DiaryRecord, line: Segment) =>
  record.audioPath !== null && line.endMs > line.startMs && !line.edited;

function goalOf(record: DiaryRecord, line: Segment, reach: Reach) {
  if (reach === "text") return "checked";
  return reach === "audio" && hasAudio(record, line) ? "rough" : "needs_model";
}

const WORTH: Record<TranslationState, number> = {
  needs_model: 0,
  rough: 1,
  checked: 2,
  failed: 2,
  corrected: 3,
};

const save = (
  line: Segment,
  text: string | null,
  to: string | null,
  state: TranslationState | null,
) =>
  segmentWrites.setTranslation(line, {
    translatedText: text,
    translatedLang: to,
    translationState: state,
  });

/** Its cursor counts the lines that are done. Lines that no model can translate are marked, and never waited for. */
export const translateStep =
  (deps: TranslateDeps): JobStep<{ done: number; total: number }> =>
  async ({ record, cursor }) => {
    const { segments, settings, ai } = deps;
    const to = settings.get().nativeLang;
    const reach = await reachOf(deps);
    const began = performance.now();
    const done = cursor?.done ?? 0;
    const first = Math.max(0, done - CONTEXT_LINES);
    const lines = await segments.of(record.id, first, LINES_A_STEP);

    async function translate(line: Segment, before: Segment[]) {
      // An interpreter session keeps what was shown and spoken, both ways.
      if (record.type === "interpreter" && line.translatedText) return [];
      if (!isForeign(line.lang, to))
        return line.translationState ? save(line, null, null, null) : [];
      const goal = goalOf(record, line, reach);
      const state = line.translatedLang === to && line.translationState;
      if (state && WORTH[state] >= WORTH[goal]) return [];
      if (goal === "needs_model") return save(line, null, to, goal);
      const context = before.map(asEarlierLine);
      const text = await (goal === "rough"
        ? translateAudio(deps, line)
        : ai.translate(line.text, line.lang, to, context));
      return save(line, text, to, text === null ? "failed" : goal);
    }

    const writes: Statement[] = [];
    let at = done - first;
    while (at < lines.length) {
      const before = lines.slice(Math.max(0, at - CONTEXT_LINES), at);
      writes.push(...[await translate(lines[at++], before)].flat());
      if (performance.now() - began > STEP_MS) break;
    }
    if (at === lines.length && lines.length < LINES_A_STEP)
      return { state: "done", writes, then: ["notes", "index", "words"] };
    const total = cursor?.total ?? (await segments.count(record.id));
    return {
      state: "more",
      writes,
      cursor: { done: first + at, total },
      progress: (first + at) / total,
    };
  };
