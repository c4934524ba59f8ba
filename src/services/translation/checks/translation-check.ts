import { dot } from "@/utils";
import type { Embeddings } from "@/services/ai/embeddings";
import {
  fold,
  hasForeignNumber,
  isInLanguage,
  loops,
  weightOf,
  type Fault,
  type Passage,
} from "@/services/ai/writer";

const TRANSLATION_COSINE = 0.45;

export async function checkTranslation(
  embeddings: Embeddings,
  translation: Passage,
  source: Passage,
): Promise<Fault | null> {
  const [length, expected] = [translation.text, source.text].map(weightOf);
  if (!length || length > expected * 2.2 + 20 || length < expected * 0.4 - 6)
    return "length";
  const isCopy = expected > 24 && fold(translation.text) === fold(source.text);
  if (isCopy || !isInLanguage(translation.text, translation.lang))
    return "script";
  if (loops(translation.text, source.text)) return "repetition";
  if (
    hasForeignNumber(translation, [source]) ||
    hasForeignNumber(source, [translation])
  )
    return "numbers";
  const vectors = await embeddings.embed([translation.text, source.text]);
  return vectors && dot(vectors[0], vectors[1]) < TRANSLATION_COSINE
    ? "meaning"
    : null;
}
