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

/** Further from every print than this, no pooling of them can match. */
const WORTH_POOLING = 0.55;
const POOLING_ROUNDS = 20;

/**
 * The cosine between a voice and someone's prints, pooled in the shares that fit it best. The day's room and
 * microphone mostly lie between those of the namings, and between their bands.
 */
function similarityTo(prints: Float32Array[], voice: Float32Array) {
  const alone = prints.map((print) => dot(print, voice));
  const best = Math.max(...alone);
  if (best < WORTH_POOLING) return best;
  const between = prints.map((a) => prints.map((b) => dot(a, b)));
  const shares = prints.map(() => 0);
  // Least squares with no share below zero, one share at a time.
  for (let round = 0; round < POOLING_ROUNDS; round++)
    between.forEach((row, at) => {
      const explained = row.reduce((sum, cos, i) => sum + cos * shares[i], 0);
      shares[at] = Math.max(0, shares[at] + alone[at] - explained);
    });
  return Math.max(best, dot(poolVectors(prints, shares), voice));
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
    embeddings: prints.map(({ embedding }) => embedding),
  }));
  return speakers
    .flatMap(({ id, voiceEmbedding, voiceModel }) =>
      known.flatMap(({ who, model, embeddings }) =>
        voiceEmbedding && model === voiceModel
          ? {
              speakerId: id,
              who,
              similarity: similarityTo(embeddings, voiceEmbedding),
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
