import type { ModelDeps } from "./memory/model-memory";
import type { ModelLibrary } from "./models";
import { withoutControlTokens } from "./writer";

/** A longer question would leave the model no room for the passage. */
const MOST_QUESTION_CHARACTERS = 200;

export interface Relevance {
  available(): Promise<boolean>;
  /**
   * How well each passage answers the question, in any two languages: about -9 for one on another matter, and over -3
   * for most that do. Rejects without the model.
   */
  of(question: string, passages: string[]): Promise<number[]>;
}

export const createRelevance = ({
  device: { ranker },
  system,
  memory,
  models,
}: ModelDeps & { models: ModelLibrary }): Relevance => ({
  available: async () => (await models.installed("relevance")) !== null,
  async of(question, passages) {
    const model = await models.installed("relevance");
    if (!model) throw new Error("No relevance model is installed");
    const loadable = {
      engine: "ranker",
      key: model.id,
      size: "small" as const,
      load: () => ranker.load(model.files.model, system.engineThreads),
      release: () => ranker.release(),
    };
    const asked = [...question].slice(-MOST_QUESTION_CHARACTERS).join("");
    return memory.use(loadable, () =>
      ranker.score(
        withoutControlTokens(asked),
        passages.map(withoutControlTokens),
      ),
    );
  },
});
