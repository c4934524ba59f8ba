import type { LocalAI } from "@/services/ai/local-ai";
import type {
  DraftSummary,
  Sentence,
  SummaryContext,
} from "@/services/ai/summarizer";
import {
  asPromptLine,
  contentWords,
  shareAmong,
  type SourceLine,
} from "@/services/ai/writer";

const TOLD_ALREADY = 0.6;
/** A topic's key point goes before those in the speakers' words, and after a marker's. */
export const TOPIC_POINT_SCORE = 6;

export interface Writing {
  ai: Pick<LocalAI, "writer" | "embeddings">;
  /** Changed in place. */
  draft: DraftSummary;
  context: SummaryContext;
  lang: string;
}

const labelOf = ({ speakerId }: Sentence, { labels }: SummaryContext) =>
  labels[speakerId ?? ""] ?? "";

export const asTalk = (sentences: Sentence[], context: SummaryContext) =>
  sentences
    .map((sentence, at) => {
      const label = asPromptLine(labelOf(sentence, context));
      const goesOn =
        at > 0 && sentence.speakerId === sentences[at - 1].speakerId;
      return `${goesOn ? " " : `\n${label && `${label}: `}`}${asPromptLine(sentence.text)}`;
    })
    .join("")
    .trim();

/** Anyone who took part may be named in a sentence about the talk. */
export const asSources = (
  lines: { text: string; lang: string }[],
  { labels }: SummaryContext,
): SourceLine[] =>
  lines.map(({ text, lang }) => ({
    text,
    lang,
    known: Object.values(labels).join(", "),
  }));

/** Whether the written lines already say what a sentence says. */
export function isTold(
  { words }: Sentence,
  { lines, notes }: DraftSummary,
  lang: string,
): boolean {
  const written = [
    ...lines.filter(({ role }) => role === "overview"),
    ...notes,
  ].filter((line) => line.written);
  return (
    shareAmong(
      words,
      new Set(written.flatMap(({ text }) => contentWords(text, lang))),
    ) >= TOLD_ALREADY
  );
}
