import type { Embeddings } from "@/services/ai/embeddings";
import type { Sentence, SummaryContext } from "@/services/ai/summarizer";
import { fold, namesIn } from "@/services/ai/writer";

import { byMeaning } from "../choosing/scorer";

const MOST_NAMES = 24;
const SURELY_A_PERSON = 0.8;
const MAYBE_A_PERSON = -1;

/** "Lunch with Oliver". */
const isMet = (name: string, { text }: Sentence) =>
  /\b(?:with|told|asked|met|called|con|avec|mit|com) $/.test(
    text.slice(0, text.indexOf(name)),
  );

/** The people who are talked about, each with the first sentence that names them. Speakers are left out. */
export async function mentionsIn(
  embeddings: Embeddings,
  sentences: Sentence[],
  { people, labels }: SummaryContext,
): Promise<{ name: string; sentence: Sentence }[]> {
  const speakers = new Set(
    Object.values(labels).flatMap((label) => fold(label).split(" ")),
  );
  const first = new Map<string, Sentence>();
  for (const sentence of sentences) {
    const names = namesIn(sentence);
    // "Aunt Jo" is one name.
    const whole = names.reduce<string[]>(
      (all, name) =>
        all.length && sentence.text.includes(`${all.at(-1)} ${name}`)
          ? [...all.slice(0, -1), `${all.at(-1)} ${name}`]
          : [...all, name],
      [],
    );
    for (const name of whole)
      if (
        !first.has(name) &&
        !fold(name)
          .split(" ")
          .some((part) => speakers.has(part))
      )
        first.set(name, sentence);
  }
  const names = [...first.keys()].slice(0, MOST_NAMES);
  const vectors = names.length ? await embeddings.embed(names) : null;
  return names
    .filter(
      (name, at) =>
        people.some(
          (known) => known === name || known.startsWith(`${name} `),
        ) ||
        (vectors &&
          byMeaning("person", vectors[at]) >
            (isMet(name, first.get(name)!) ? MAYBE_A_PERSON : SURELY_A_PERSON)),
    )
    .map((name) => ({ name, sentence: first.get(name)! }));
}
