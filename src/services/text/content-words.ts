import type * as Stopword from "stopword";

import { baseLanguage } from "@/utils";

import { HAN, HANGUL, KATAKANA, oneOf, UNSPACED } from "./characters";
import { stemOf } from "./stems";

import { toSimplified } from ".";

const UNSPACED_CHARACTERS = oneOf(UNSPACED, "g");
const HANGUL_CHARACTERS = oneOf(HANGUL, "g");
const IS_HAN = oneOf(HAN);
const IS_HANGUL = oneOf(HANGUL);
const WORD = new RegExp(
  `[${HAN}]+|[${KATAKANA}]+|[${HANGUL}]+|[a-z\\d\\u00df-\\u1fff]+`,
  "g",
);

const LISTS = {
  en: "eng",
  es: "spa",
  fr: "fra",
  de: "deu",
  pt: "por",
  it: "ita",
  zh: "zho",
  ko: "kor",
} as const;

/** The package's lists come from written text, and lack what fills speech. */
const SPOKEN: Record<string, string> = {
  en: "yeah yes yep okay right just really actually basically maybe probably think know mean guess thing things something anything everything stuff kind sort bit little lot going gonna wanna want need let lets not don doesn didn isn aren wasn won wouldn couldn shouldn haven one will shall does doing done she its why when good great fine sure quite even again else anyway though say see look out getting goes went next first last time perhaps pretty whatever yet hmm huh mhm ours yours may put use try",
  es: "bueno vale pues entonces creo cosa cosas algo esto esta este está están estoy hay ser son era fue hacer hago tengo tiene tenemos tienes vamos voy bien claro así aquí ahí todo todos nada ahora luego puede puedo puedes",
  fr: "bon ben alors donc voilà oui non ouais chose truc cela ceci plus très bien tout tous fait faut vais peut pense crois accord ils elles comme aussi",
  pt: "bom bem então tipo coisa sim acho vou vamos vai tem tenho temos está estou ser foi era fazer tudo aqui agora pode pra gente",
  it: "allora quindi bene cosa cose ecco penso credo fare devo dobbiamo posso può molto poi ora qui così però anche",
  zh: "我们 你们 他们 这个 那个 就是 然后 觉得 可能 其实 一个 什么 所以 因为 但是 这样 那么 可以 没有 知道 东西 时候 现在 应该 需要",
};

const stopSets = new Map<string, Set<string>>();

/** Lower case, without accents, and with full-width letters and digits made plain. */
export const fold = (text: string) =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .normalize("NFC")
    .toLowerCase();

export function stopWords(lang: string): Set<string> {
  const base = baseLanguage(lang);
  if (!stopSets.has(base)) {
    const list = LISTS[base as keyof typeof LISTS];
    const words = list ? (require("stopword") as typeof Stopword)[list] : [];
    stopSets.set(
      base,
      new Set([...words, ...(SPOKEN[base]?.split(" ") ?? [])].map(fold)),
    );
  }
  return stopSets.get(base)!;
}

function pairsOf(run: string, stops: Set<string>): string[] {
  if (run.length === 1) return [run];
  const pairs: string[] = [];
  for (let at = 1; at < run.length; at++) {
    const pair = run[at - 1] + run[at];
    if (!stops.has(pair) && !stops.has(pair[0]) && !stops.has(pair[1]))
      pairs.push(pair);
  }
  return pairs;
}

/** The stems of the words that carry a text's subject. Chinese characters are taken in pairs. */
export function contentWords(text: string, lang: string): string[] {
  const stops = stopWords(lang);
  const base = baseLanguage(lang);
  const plain = fold(base === "zh" ? toSimplified(text) : text);
  return (plain.match(WORD) ?? []).flatMap((word) => {
    if (stops.has(word)) return [];
    if (IS_HANGUL.test(word)) return word.length > 1 ? word.slice(0, 2) : [];
    if (IS_HAN.test(word)) return pairsOf(word, stops);
    if (word.length < 3 && !/^\d/.test(word)) return [];
    return stemOf(word, base);
  });
}

/** A text's length in Latin letters' worth, so that texts in different scripts can be compared. */
export const lengthInLetters = (text: string) =>
  text.length +
  1.6 * (text.match(UNSPACED_CHARACTERS)?.length ?? 0) +
  1.3 * (text.match(HANGUL_CHARACTERS)?.length ?? 0);

/** The share of `words` that `among` also holds. */
export const shareAmong = (words: string[], among: Set<string>) =>
  words.filter((word) => among.has(word)).length / (words.length || 1);
