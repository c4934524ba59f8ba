import { dot, poolVectors } from "@/utils";
import type { Speaker, Voiceprint } from "@/services/database";

/** The cosine similarity at which a voice is someone known. */
export const MATCH_SIMILARITY = 0.75;

/** Below this, a voice is clearly not the owner's. Between the two, a short or noisy take of the owner is common. */
export const STRANGER_SIMILARITY = 0.35;

/** Stands for the owner where a Person's id would. */
export const OWNER = "owner";

export interface Likeness {
  speakerId: string;
  /** A Person's id, or `OWNER`. */
  who: string;
  similarity: number;
}

function groupBy<Item>(
  items: Item[],
  keyOf: (item: Item) => string,
): Map<string, Item[]> {
  const groups = new Map<string, Item[]>();
  for (const item of items)
    groups.set(keyOf(item), [...(groups.get(keyOf(item)) ?? []), item]);
  return groups;
}

/** Each naming counts alone, and so does their mean in each band, which evens out the day's room and microphone. */
function referencesOf(prints: Voiceprint[]): Float32Array[] {
  return [...groupBy(prints, ({ band }) => band).values()].flatMap((band) => {
    const embeddings = band.map(({ embedding }) => embedding);
    return embeddings.length > 1
      ? [...embeddings, poolVectors(embeddings)]
      : embeddings;
  });
}

/** How like each known voice each speaker is, best first. Embeddings of different models are never compared. */
export function likenesses(
  speakers: Speaker[],
  voiceprints: Voiceprint[],
): Likeness[] {
  const known = [
    ...groupBy(
      voiceprints,
      ({ personId, voiceModel }) => `${personId} ${voiceModel}`,
    ).values(),
  ].map((prints) => ({
    who: prints[0].personId ?? OWNER,
    model: prints[0].voiceModel,
    references: referencesOf(prints),
  }));
  return speakers
    .flatMap(({ id, voiceEmbedding, voiceModel }) =>
      known.flatMap(({ who, model, references }) =>
        voiceEmbedding && model === voiceModel
          ? {
              speakerId: id,
              who,
              similarity: Math.max(
                ...references.map((reference) =>
                  dot(reference, voiceEmbedding),
                ),
              ),
            }
          : [],
      ),
    )
    .sort((a, b) => b.similarity - a.similarity);
}

/** Who each speaker is. Nobody is two of a record's voices, nor one of those in `taken`. */
export function assignVoices(
  ranked: Likeness[],
  taken: string[],
): Map<string, string> {
  const assigned = new Map<string, string>();
  const used = new Set(taken);
  for (const { speakerId, who, similarity } of ranked) {
    if (
      similarity < MATCH_SIMILARITY ||
      assigned.has(speakerId) ||
      used.has(who)
    )
      continue;
    assigned.set(speakerId, who);
    used.add(who);
  }
  return assigned;
}
