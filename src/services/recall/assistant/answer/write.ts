import { problemOf, type Problem } from "@/localization";
import type { LocalAI } from "@/services/ai/local-ai";
import type { AssistantExtras } from "@/services/pipeline";

import { contextOf, INSTRUCTIONS, NO_ANSWER, type Brief } from "./prompt";
import { createReplyReader, type Written } from "./reply";

const MOST_TOKENS = 130;
/** A grammar for any reply that does not begin as the word for no answer does. */
const NOT_THE_WAY_OUT = String.raw`root ::= [^${NO_ANSWER[0]} \n] [^\n]+`;
export const UNWRITTEN = {
  failure: undefined,
  sentences: [],
  isRefused: false,
  viaCloud: false,
  remarks: [],
};

interface WriteOptions {
  signal?: AbortSignal;
  onSentences(sentences: string[]): void;
}

/** Asks cloud AI where the user has allowed it, and the writer where that gives nothing. Never rejects. */
export async function writeAnswer(
  { ai, online: { cloud } }: AssistantExtras & { ai: LocalAI },
  brief: Brief,
  { signal, onSentences }: WriteOptions,
): Promise<Written & { viaCloud: boolean; remarks: Problem[] }> {
  const remarks: Problem[] = [];
  const remark =
    (code: "assistant.cloudFailed" | "assistant.writerFailed") =>
    (error: unknown) => {
      if (!signal?.aborted)
        remarks.push({ code, params: { cause: problemOf(error) } });
      return null;
    };

  async function inCloud() {
    const reader = createReplyReader(ai.embeddings, brief);
    // An earlier question stays on the phone: it may have been asked with cloud AI off.
    reader.read(
      await cloud.complete(
        INSTRUCTIONS,
        contextOf({ ...brief, follows: null }),
        signal,
      ),
    );
    return reader.end(false);
  }

  /** Whichever quotes the writer is shown, its reply is checked against all of them. */
  async function onPhone(quotes: Brief["quotes"], grammar?: string) {
    const reader = createReplyReader(ai.embeddings, brief, onSentences);
    const { text, cutOff } = await ai.writer.write({
      system: INSTRUCTIONS,
      user: contextOf({ ...brief, quotes }),
      stop: ["\n\n", NO_ANSWER],
      grammar,
      maxTokens: MOST_TOKENS,
      onText: reader.read,
      signal,
    });
    return { ...(await reader.end(cutOff)), isEmpty: !text.trim() };
  }

  async function locally() {
    if (signal?.aborted || !(await ai.writer.available())) return null;
    const written = await onPhone(brief.quotes);
    const { sentences, failure, isRefused, isEmpty } = written;
    // A small model takes the way out even where the answer is plain. Made to say more, it answers or says what is missing.
    if (isRefused && isEmpty) {
      const again = await onPhone(brief.quotes, NOT_THE_WAY_OUT);
      return again.sentences.length ? again : written;
    }
    if (sentences.length || failure?.is !== "outdated") return written;
    // It stopped at an entry that no longer holds, so it is asked again without that.
    const quotes = brief.quotes.slice(brief.quotes.indexOf(failure.quote));
    const again =
      quotes.length < brief.quotes.length && (await onPhone(quotes));
    return again && again.sentences.length ? again : written;
  }

  const state = await cloud.state().catch(remark("assistant.cloudFailed"));
  if (state === "needsKey") remarks.push({ code: "assistant.cloudNeedsKey" });
  if (state === "ready" && !signal?.aborted) {
    const written = await inCloud().catch(remark("assistant.cloudFailed"));
    if (written?.sentences.length || written?.isRefused)
      return { ...written, viaCloud: true, remarks };
    if (written) remarks.push({ code: "assistant.cloudUnchecked" });
  }
  const written = await locally().catch(remark("assistant.writerFailed"));
  if (signal?.aborted) remarks.push({ code: "assistant.stopped" });
  return { ...UNWRITTEN, ...written, remarks };
}
