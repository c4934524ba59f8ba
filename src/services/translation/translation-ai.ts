import type { InstalledModel } from "@/models";
import type { Core } from "@/services/pipeline";
import { inReadersScript } from "@/services/text";
import type { Embeddings } from "@/services/ai/embeddings";
import type { ModelLibrary } from "@/services/ai/models";
import {
  passagesOf,
  runModel,
  weightOf,
  type Passage,
} from "@/services/ai/writer";

import { checkTranslation } from "./checks/translation-check";
import { translationPrompt } from "./prompts";

export interface TranslationAI {
  /** Whether a text model for translating is installed. */
  canTranslate(): Promise<boolean>;
  /** A translation that passed the checks, or null. `context` is the lines before it. */
  translate(
    text: string,
    from: string,
    to: string,
    context?: string[],
  ): Promise<string | null>;
}

/** Small models skip sentences in longer passages, and the check on meaning would not notice. */
const PASSAGE_WEIGHT = 400;
export const CONTEXT_LINES = 2;
const CONTEXT_LENGTH = 200;
const RETRY_TEMPERATURE = 0.5;

export function createTranslationAI(
  deps: Core & { models: ModelLibrary; embeddings: Embeddings },
): TranslationAI {
  const { models, embeddings } = deps;
  const bestModel = async () =>
    (await models.installed("translator")) ?? models.installed("writer");

  async function translatePassage(
    model: InstalledModel,
    source: Passage,
    to: string,
    context: string[],
  ) {
    const earlier = context
      .slice(-CONTEXT_LINES)
      .map((line) => line.slice(-CONTEXT_LENGTH));
    // The commonest fault is translating the context too, so the retry goes without it.
    for (const isRetry of [false, true]) {
      const reply = await runModel(deps, model, {
        ...translationPrompt(
          model.family,
          source.text,
          to,
          isRetry ? [] : earlier,
        ),
        maxTokens: Math.ceil(weightOf(source.text) * 0.7) + 16,
        temperature: isRetry ? RETRY_TEMPERATURE : 0,
      });
      if (reply.cutOff) continue;
      const text = inReadersScript(reply.text.trim(), to, to);
      if (!(await checkTranslation(embeddings, { text, lang: to }, source)))
        return text;
    }
    return null;
  }

  return {
    canTranslate: async () => (await bestModel()) !== null,
    async translate(text, from, to, context = []) {
      const model = await bestModel();
      if (!model || !text.trim()) return null;
      const earlier = [...context];
      const translated = [] as string[];
      for (const passage of passagesOf(text, PASSAGE_WEIGHT)) {
        const source = { text: passage.trim(), lang: from };
        const result = await translatePassage(model, source, to, earlier);
        if (result === null) return null;
        translated.push(result);
        earlier.push(source.text);
      }
      return translated.join(/^(?:zh|ja)/.test(to) ? "" : " ");
    },
  };
}
