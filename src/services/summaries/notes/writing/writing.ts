import type { LocalAI } from "@/services/ai/local-ai";
import type {
  DraftNote,
  DraftSummary,
  Sentence,
  SummaryContext,
} from "@/services/ai/summarizer";
import { asPromptLine, type SourceLine } from "@/services/ai/writer";

import { cuesIn } from "../cues/cues";

export const MOST_OVERVIEW_SENTENCES = 4;

export interface Writing {
  ai: Pick<LocalAI, "writer" | "embeddings">;
  /** Changed in place. */
  draft: DraftSummary;
  context: SummaryContext;
  lang: string;
}

export const labelOf = ({ speakerId }: Sentence, { labels }: SummaryContext) =>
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

/** A sentence about a line may name whoever said it. */
export const asSources = (
  sentences: Sentence[],
  context: SummaryContext,
): SourceLine[] =>
  sentences.map((sentence) => ({
    text: sentence.text,
    lang: sentence.lang,
    known: labelOf(sentence, context),
  }));

/** The name or the label of a task's owner, where it has one. */
export function ownerName(
  { owner, passage }: DraftNote,
  { draft, context }: Omit<Writing, "ai">,
) {
  if (!owner || "name" in owner) return owner?.name;
  const line = (draft.wholeTalk ?? passage).find(
    ({ segmentId }) => segmentId === owner.segmentId,
  );
  return line && labelOf(line, context);
}

/** A line of the notes is nobody's turn to speak, so someone else's "I" gets their name. */
export function attributed(
  line: DraftNote,
  context: SummaryContext,
): DraftNote {
  const [said] = line.sources;
  const label = labelOf(said, context);
  const isOthers = context.voices > 1 && label && label !== "Me";
  return isOthers && cuesIn(line.text, said.lang)("self")
    ? { ...line, text: `${label}: ${line.text}` }
    : line;
}
