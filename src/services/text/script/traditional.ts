import type * as OpenCC from "opencc-js/core";

interface Recipe {
  normalizationChain: string[][];
  segmentation: string[];
  conversionChain: string[][];
}

const SAME_FIRST_CHARACTER = /([^|])[^|]*(?:\|\1[^|]*)*/g;

/**
 * OpenCC's conversion from Simplified to Taiwan's characters. Its own converter reads 49,000 phrases at once, which
 * holds the thread for a third of a second. Here a character's phrases are read when a text first has it.
 */
export function traditionalConverter(): OpenCC.ConverterFunction {
  const { ConverterFactory, Trie, Locale } =
    require("opencc-js/cn2t") as typeof OpenCC & {
      Locale: { configs: { s2tw: Recipe } };
    };
  const { normalizationChain, segmentation, conversionChain } =
    Locale.configs.s2tw;
  const [phrases] = segmentation;
  const unread: Record<string, string[] | undefined> = {};
  for (const run of phrases.match(SAME_FIRST_CHARACTER)!)
    (unread[run[0]] ??= []).push(run);

  const normalize = ConverterFactory(...normalizationChain);
  const [words, traditional, taiwan] = [segmentation, ...conversionChain].map(
    (tables) => {
      const trie = new Trie();
      trie.loadDictGroup(tables.filter((table) => table !== phrases));
      return trie;
    },
  );

  return (text) => {
    const normal = normalize(text);
    for (const character of normal.split(""))
      for (const run of unread[character]?.splice(0) ?? [])
        for (const trie of [words, traditional]) trie.loadDict(run);
    return words
      .segment(normal)
      .map((word) => taiwan.convert(traditional.convert(word)))
      .join("");
  };
}
