import type { ChatModel } from "@/models";
import { inReadersScript } from "@/services/text";

import type { Embeddings } from "../embeddings";
import type { ModelDeps } from "../memory/model-memory";
import type { ModelLibrary } from "../models";
import {
  lastPromptOf,
  passagesOf,
  runModel,
  lengthInLetters,
  type Passage,
} from "../writer";

import { withoutRemarks } from "./checks/remarks";
import { checkTranslation } from "./checks/translation-check";
import { PROMPT_STYLES, type EarlierLine } from "./prompts";

export interface TranslationAI {
  /** A translation that passed the checks, or null. `context` is the lines before it. */
  translate(
    text: string,
    from: string,
    to: string,
    context?: EarlierLine[],
  ): Promise<string | null>;
}

/** Small models skip sentences in longer passages, and the check on meaning would not notice. */
const PASSAGE_LENGTH = 400;
/** How many earlier lines a model is given when it has to read them afresh. */
export const CONTEXT_LINES = 2;
/** A chat grows to about 1,000 tokens and then starts again, since every token is slower in a longer one. */
const CHAT_LENGTH = 2000;
const EXCHANGE_OVERHEAD = 45;
/** Korean takes the most: about a token for each Latin letter's worth. */
const TOKENS_A_LETTER = 1.2;
const RETRY_TEMPERATURE = 0.5;

const lengthOf = (lines: EarlierLine[]) =>
  lines.reduce(
    (sum, { text, translation }) =>
      sum +
      lengthInLetters(text + (translation?.text ?? "")) +
      EXCHANGE_OVERHEAD,
    0,
  );

/** The last few lines, less any that would take longer to read than a passage. */
const lastOf = (lines: EarlierLine[]) =>
  lines
    .slice(-CONTEXT_LINES)
    .filter(({ text }) => lengthInLetters(text) <= PASSAGE_LENGTH);

/** A model made for translating, or else the writer. */
export const translatorAmong = async (installed: ModelLibrary["installed"]) =>
  (await installed("translator")) ?? installed("writer");

export function createTranslationAI(
  deps: ModelDeps & { models: ModelLibrary; embeddings: Embeddings },
): TranslationAI {
  const { models, embeddings } = deps;
  /** The exchanges that the engine read last, the prompt that ended them, and the line of that prompt. */
  let chat: { lines: EarlierLine[]; prompt: unknown; lastLine: string } | null =
    null;
  let retries = 0;

  /** Goes on with the last chat where the context ends with it and the engine still holds it. */
  function earlierLines(context: EarlierLine[]) {
    const last = context.filter(({ translation }) => translation).at(-1);
    return chat &&
      chat.lastLine === last?.text &&
      chat.prompt === lastPromptOf(deps) &&
      lengthOf(chat.lines) <= CHAT_LENGTH
      ? chat.lines
      : lastOf(context);
  }

  async function translatePassage(
    model: ChatModel,
    source: Passage,
    to: string,
    context: EarlierLine[],
    line: string,
  ) {
    const style = PROMPT_STYLES[model.family];
    // A model that fails has often been led astray by the earlier lines, so the retry goes without them.
    for (const isRetry of [false, true]) {
      const earlier = isRetry ? [] : earlierLines(context);
      const reply = await runModel(deps, model, {
        ...style.prompt(source, to, earlier),
        maxTokens:
          Math.ceil(lengthInLetters(source.text) * TOKENS_A_LETTER) + 32,
        // With the same seed, the user's Retry could only fail in the same way.
        ...(isRetry && { temperature: RETRY_TEMPERATURE, seed: ++retries }),
      });
      const prompt = lastPromptOf(deps);
      if (reply.cutOff) continue;
      const translation = {
        text: withoutRemarks(reply.text, source.text, to),
        lang: to,
      };
      if (await checkTranslation(embeddings, translation, source, earlier))
        continue;
      if (style.keepsChat)
        chat = {
          lines: [...earlier, { ...source, translation }],
          prompt,
          lastLine: line,
        };
      return translation;
    }
    return null;
  }

  return {
    async translate(text, from, to, context = []) {
      const model = await translatorAmong(models.installed);
      if (!model || !text.trim()) return null;
      const passages = passagesOf(text, PASSAGE_LENGTH).map((passage) =>
        passage.trim(),
      );
      const done: Required<EarlierLine>[] = [];
      for (const [at, passage] of passages.entries()) {
        const source = { text: passage, lang: from };
        const line = at === passages.length - 1 ? text : passage;
        const translation = await translatePassage(
          model,
          source,
          to,
          [...context, ...done],
          line,
        );
        if (!translation) return null;
        done.push({ ...source, translation });
      }
      const whole = done
        .map(({ translation }) => translation.text)
        .join(/^(?:zh|ja)/.test(to) ? "" : " ");
      return inReadersScript(whole, to, to);
    },
  };
}
