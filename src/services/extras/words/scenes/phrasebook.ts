import { baseLanguage, dot } from "@/utils";
import type { Embeddings } from "@/services/ai/embeddings";

import type Scenes from "./everyday-scenes.json";

export interface Lesson {
  scene: string;
  lang: string;
  nativeLang: string;
}

export interface Entry {
  term: string;
  meaning: string;
}

const load = () => require("./everyday-scenes.json") as typeof Scenes;

export function meaningInPhrasebook(term: string, lang: string, to: string) {
  const { languages, scenes } = load();
  return scenes
    .flatMap(({ words }) => words.map((row) => row.split("|")))
    .find((row) =>
      row.some(
        (word, at) => word === term && baseLanguage(languages[at]) === lang,
      ),
    )
    ?.at(languages.indexOf(to));
}

/** The words of the everyday scene that is meant, or none. */
export async function wordsOfEverydayScene(
  embeddings: Embeddings,
  { scene, lang, nativeLang }: Lesson,
  leastCosine: number,
): Promise<Entry[]> {
  const { languages, scenes } = load();
  const choices = scenes.flatMap(({ about, words }) =>
    about.map((name) => ({ name, words })),
  );
  const [asked, ...known] =
    (await embeddings.embed([scene, ...choices.map(({ name }) => name)])) ?? [];
  const cosines = known.map((vector) => dot(vector, asked));
  const best = Math.max(...cosines);
  if (best < leastCosine) return [];
  return choices[cosines.indexOf(best)].words
    .map((row) => row.split("|"))
    .map((row) => ({
      term: row[languages.indexOf(lang)],
      meaning: row[languages.indexOf(nativeLang)],
    }));
}
