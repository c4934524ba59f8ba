import {
  contentWords,
  fold,
  shareAmong,
  lengthInLetters,
} from "@/services/text/content-words";
import { hasForeignName } from "@/services/text/names";
import { hasForeignNumber, type Passage } from "@/services/text/numbers";
import { weekdaysIn } from "@/services/text/weekdays";
import { dot, isForeign } from "@/utils";

import type { Embeddings } from "../../embeddings";

import { isInLanguage, loops, type Fault } from "./checks";
import { isNegated } from "./negation";

const MOST_SOURCES = 4;
/** Only this many lines are compared by meaning, where words can pick them. */
const SHORTLIST = 6;
const LEAST_COSINE = 0.35;
/** With little else in common, this much likeness of meaning makes a paraphrase. */
const PARAPHRASE_COSINE = 0.62;
const LEAST_SHARED = 0.5;
const LEAST_SHARED_IN_PARAPHRASE = 0.3;
const CLAUSE_END = /[,;，、；]\s*/;
const CURRENCIES = [
  /\$|dol+ar|bucks|peso|美元|ドル|달러/,
  /€|euro|[欧歐]元|ユーロ|유로/,
  /£|pound|quid|libra|livre|pfund|sterlin|英[镑鎊]|ポンド|파운드/,
];

/** A line that a written sentence may rest on. */
export interface SourceLine extends Passage {
  translation?: Passage | null;
  /** What may be said of the line although its words lack it, such as its speaker's name or its date. */
  known?: string | null;
}

export interface Sourced {
  /** Indices into the lines, the best first. */
  sources: number[];
  /** Null when the sentence may be shown. */
  fault: Fault | null;
}

interface Options {
  /** Names to look for even where no capital marks them. */
  people?: string[];
  /** How far, in lines, a source may lie from the best one. It keeps facts from distant turns from being joined. */
  within?: number;
  most?: number;
}

const versionsOf = ({ text, lang, translation }: SourceLine): Passage[] =>
  translation ? [{ text, lang }, translation] : [{ text, lang }];
const passagesOf = (line: SourceLine, lang: string): Passage[] => [
  ...versionsOf(line),
  ...(line.known ? [{ text: line.known, lang }] : []),
];

export const namesMoney = ({ text }: Passage) =>
  CURRENCIES.some((currency) => currency.test(fold(text)));

/** A number, a currency, a name or a weekday that the lines lack. */
export function foreignFact(
  claim: Passage,
  lines: SourceLine[],
  people?: string[],
): Fault | null {
  const passages = lines.flatMap((line) => passagesOf(line, claim.lang));
  const whole = passages.map(({ text }) => text).join("\n");
  const hasForeignCurrency = CURRENCIES.some(
    (currency) =>
      currency.test(fold(claim.text)) && !currency.test(fold(whole)),
  );
  if (hasForeignCurrency || hasForeignNumber(claim, passages)) return "numbers";
  const weekdays = passages.flatMap(weekdaysIn);
  if (weekdaysIn(claim).some((day) => !weekdays.includes(day))) return "names";
  return hasForeignName(claim, whole, people) ? "names" : null;
}

/**
 * Gives a function that finds a written sentence's sources among these lines, by words and meaning, and checks the
 * sentence against them. A model's own citations cannot be trusted.
 */
export function createSourceFinder(
  embeddings: Embeddings,
  lines: SourceLine[],
) {
  const vectors = new Map<number, Float32Array>();
  const wordsOf = (passages: Passage[]) =>
    new Set(passages.flatMap(({ text, lang }) => contentWords(text, lang)));
  const lineWords = lines.map((line) => wordsOf(versionsOf(line)));
  const rarity = (word: string) =>
    1 / Math.sqrt(lineWords.filter((words) => words.has(word)).length);

  async function cosinesTo(text: string, indices: number[]) {
    const fresh = indices.filter((at) => !vectors.has(at));
    const made = await embeddings.embed([
      text,
      ...fresh.map((at) => lines[at].text),
    ]);
    if (!made) return null;
    fresh.forEach((at, index) => vectors.set(at, made[index + 1]));
    return new Map(indices.map((at) => [at, dot(vectors.get(at)!, made[0])]));
  }

  return async function findSources(
    claim: Passage,
    { people, within = Infinity, most = MOST_SOURCES }: Options = {},
  ): Promise<Sourced> {
    const refused = (fault: Fault) => ({ sources: [], fault });
    const words = [...new Set(contentWords(claim.text, claim.lang))];
    if (!words.length || !lines.length) return refused("length");
    if (!isInLanguage(claim.text, claim.lang)) return refused("script");
    if (loops(claim.text)) return refused("repetition");

    const all = [...lines.keys()];
    const isAbroad = (at: number) =>
      versionsOf(lines[at]).every(({ lang }) => isForeign(lang, claim.lang));
    const gain = (at: number, wanted: string[]) =>
      wanted
        .filter((word) => lineWords[at].has(word))
        .reduce((sum, word) => sum + rarity(word), 0);
    const gains = all.map((at) => gain(at, words));
    const byWords = [...all].sort((a, b) => gains[b] - gains[a]);
    const compared = byWords.filter(
      (at, place) => place < SHORTLIST || isAbroad(at),
    );
    const cosines = await cosinesTo(claim.text, compared);
    const cosine = (at: number) => cosines?.get(at) ?? 0;
    const topGain = gains[byWords[0]] || 1;
    const fit = (at: number) => gains[at] / topGain + cosine(at);
    const [best] = compared.sort((a, b) => fit(b) - fit(a));

    const sources = [best];
    const cited = (more: number[] = []) =>
      [...sources, ...more].map((at) => lines[at]);
    const others = () =>
      all
        .filter((at) => !sources.includes(at) && Math.abs(at - best) <= within)
        .sort((a, b) => Math.abs(a - best) - Math.abs(b - best));
    while (sources.length < most) {
      const wanted = words.filter((word) =>
        sources.every((at) => !lineWords[at].has(word)),
      );
      const worth = (at: number) =>
        gain(at, wanted) +
        (isAbroad(at) && cosine(at) > LEAST_COSINE ? cosine(at) : 0);
      const [next] = others().sort((a, b) => worth(b) - worth(a));
      if (next === undefined || !worth(next)) break;
      sources.push(next);
    }

    // "19th" shares no word with "nineteenth", so a line beside a source may still hold the missing fact.
    let fault = foreignFact(claim, cited(), people);
    const beside = others().filter((at) =>
      sources.some((source) => Math.abs(source - at) <= 2),
    );
    for (const at of beside) {
      if (!fault) break;
      const left = foreignFact(claim, cited([at]), people);
      if (left === fault || (left && fault === "names")) continue;
      sources.push(at);
      fault = left;
    }
    if (fault) return refused(fault);

    const passages = cited().flatMap((line) => passagesOf(line, claim.lang));
    const whole = passages.map(({ text }) => text).join("\n");
    if (lengthInLetters(claim.text) > lengthInLetters(whole) * 1.5 + 80)
      return refused("length");
    const dropsNegation =
      isNegated(lines[best].text) &&
      shareAmong([...lineWords[best]], new Set(words)) > 0.7 &&
      sources.length === 1;
    if (isNegated(claim.text) ? !isNegated(whole) : dropsNegation)
      return refused("meaning");

    const closest = Math.max(...sources.map(cosine));
    if (sources.every(isAbroad))
      return closest >= LEAST_COSINE + 0.1
        ? { sources, fault: null }
        : refused("meaning");
    // Its numbers have passed, in whatever form they were said.
    const known = new Set([
      ...wordsOf(passages),
      ...words.filter((word) => /^\d/.test(word)),
    ]);
    // A flourish is a clause of which nothing was said.
    const hasFlourish = claim.text.split(CLAUSE_END).some((clause) => {
      const own = contentWords(clause, claim.lang);
      return own.length >= 3 && !own.some((word) => known.has(word));
    });
    const shared = shareAmong(words, known);
    const isSaid =
      shared >= LEAST_SHARED
        ? !cosines || closest >= LEAST_COSINE || shared > 0.75
        : shared >= LEAST_SHARED_IN_PARAPHRASE && closest >= PARAPHRASE_COSINE;
    return isSaid && !hasFlourish
      ? { sources, fault: null }
      : refused("meaning");
  };
}
