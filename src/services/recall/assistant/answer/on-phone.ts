import type { Quote } from "@/models";
import type { LocalAI } from "@/services/ai/local-ai";
import {
  contentWords,
  fold,
  hasForeignNumber,
  shareAmong,
} from "@/services/ai/writer";
import { joinSentences } from "@/services/text";

import { CHANGE_OF_PLAN, YES_OR_NO } from "../question/phrasing";
import { inFull } from "../question/question";

import {
  contextOf,
  EXAMPLES,
  INSTRUCTIONS,
  NO_ANSWER,
  rowsOf,
  updateOf,
  type Brief,
} from "./prompt";
import { createReplyReader, type Written } from "./reply";

const MOST_TOKENS = { answer: 60, digest: 130 };
const MOST_UPDATES = 2;
/** A grammar for any reply that does not begin as the word for no answer does. */
const NOT_THE_WAY_OUT = String.raw`root ::= [^${NO_ANSWER[0]} \n] [^\n]+`;

export interface WriteOptions {
  signal?: AbortSignal;
  onSentences(sentences: string[]): void;
}

/** Whether a reply says no more than was said before. */
function repeats(reply: string, before: string, lang: string) {
  const words = contentWords(reply, lang);
  return words.length
    ? shareAmong(words, new Set(contentWords(before, lang))) === 1 &&
        !hasForeignNumber({ text: reply, lang }, [{ text: before, lang }])
    : fold(before).includes(fold(reply).replace(/[.。]$/, ""));
}

/** Has the writer answer, and then asks it of each later entry on the matter whether that changes the answer. */
export async function writeOnPhone(
  { writer, embeddings }: LocalAI,
  brief: Brief,
  { signal, onSentences }: WriteOptions,
): Promise<Written> {
  const { question, follows, lang, quotes, doubtful, isDigest, isLikely } =
    brief;

  async function ask(user: string, sources: Quote[], grammar?: string) {
    const reader = createReplyReader(
      embeddings,
      { ...brief, quotes: sources },
      // An answer that a later entry may change is not shown meanwhile.
      isDigest || quotes.length === 1 ? onSentences : undefined,
    );
    const { text, cutOff } = await writer.write({
      system: INSTRUCTIONS,
      history: isDigest ? [] : EXAMPLES,
      user,
      stop: ["\n\n", NO_ANSWER],
      grammar,
      maxTokens: MOST_TOKENS[isDigest ? "digest" : "answer"],
      // A penalty would keep it from using the entry's words.
      repeatPenalty: 1,
      onText: reader.read,
      signal,
    });
    return { ...(await reader.end(cutOff)), text: text.trim() };
  }

  const read = quotes.filter((quote) => !doubtful.includes(quote));
  const context = contextOf({ ...brief, quotes: read });
  let written = await ask(context, read);
  // A small model takes the way out even where the answer is plain. Made to say more, it answers or says what is missing.
  if (written.isRefused && !written.text && isLikely) {
    const again = await ask(context, read, NOT_THE_WAY_OUT);
    if (again.sentences.length) written = again;
  }
  if (isDigest || written.isRefused) return written;

  const { source, text, sentences, failure } = written;
  const overriding = failure?.is === "outdated" ? failure.quote : null;
  /** Only then may the writer's new answer stand alone. */
  const isSurelyLater = (quote: Quote) =>
    quote === overriding || (quote.isLater && sentences.length > 0);
  const later = quotes.filter((quote) => {
    if (source && quote.saidAt <= source.saidAt) return false;
    if (quote.isLater || quote === overriding) return true;
    // Any entry can be made into a reason for "No".
    if (YES_OR_NO.test(text)) return false;
    return (
      doubtful.includes(quote) || (source && CHANGE_OF_PLAN.test(quote.text))
    );
  });
  const asked = inFull({ follows, text: question });
  for (const quote of later.slice(-MOST_UPDATES)) {
    const old = joinSentences(written.sentences) || written.text;

    const entry = rowsOf(quote, question).join(" ");
    const update = await ask(updateOf(asked, old, entry), [quote]);
    // Stopped here, it has not shown that the answer still holds.
    if (signal?.aborted) return { sentences: [], isRefused: false };
    const isSame =
      update.isRefused || repeats(update.text, `${question} ${old}`, lang);
    const isChange = quote.isLater || CHANGE_OF_PLAN.test(entry);
    const isFromEntry =
      update.sentences.length > 0 || "quote" in (update.failure ?? {});
    const isInDoubt =
      (!isSame && (quote.isLater || isFromEntry)) ||
      (isChange && !written.sentences.length);
    if (isSurelyLater(quote) && !isSame && update.sentences.length)
      written = update;
    // Then both entries are shown, and the reader decides.
    else if (isInDoubt)
      written = {
        ...written,
        sentences: [],
        failure: { is: "outdated", quote },
      };
  }
  return written;
}
