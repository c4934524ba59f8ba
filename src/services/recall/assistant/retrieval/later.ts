import { anyOf, quoted, stemOf } from "../../search";
import { keywordsOf } from "../question/keywords";
import { CHANGE_OF_PLAN } from "../question/phrasing";

import { findCandidates, type Candidate } from "./candidates";
import type { PassageLine } from "./passages";
import type { RankedCandidate } from "./ranking";
import type { RetrievalDeps } from "./retrieval";

const MOST_WORDS_COUNTED = 40;
const MOST_WORDS_SOUGHT = 16;
/** A word that more entries hold ties nothing together. */
const COMMON = 200;
const BEST_RANKED = 30;
/** Unrelated lines reach this cosine. */
const USUAL_COSINE = 0.3;
/** What counts toward a tie between two passages, where a rare word in common near the hit counts 1. */
const TIE = {
  distantWord: 0.5,
  meaning: 3,
  questionWords: 0.5,
  change: 0.6,
  possible: 0.9,
  sure: 1.9,
};
/** Lines this close in a record are judged together. */
const NEARBY = 2;

const COUNTS = `
  SELECT (SELECT count(*) FROM (SELECT 1 FROM search_text WHERE search_text MATCH given.value LIMIT ${COMMON})) AS count
  FROM json_each(?) given`;

export const linkOf = (
  tie: number,
  least: Record<"sure" | "possible", number>,
): LaterLine["link"] =>
  (["sure", "possible"] as const).find((link) => tie >= least[link]) ?? null;

export interface LaterLine {
  line: Candidate;
  /** Whether it goes on with the matter. */
  link: "sure" | "possible" | null;
  /** The worth of the rare words that it, and the lines beside it, have in common with the earlier passage. */
  shared: number;
}

/** The passage's words that are rare in the diary, each with its forms and what it counts for. */
async function rareWordsOf(
  { database }: RetrievalDeps,
  passage: PassageLine[],
  hit: Candidate,
) {
  const hitAt = passage.findIndex(({ seq }) => seq === hit.seq);
  const words = new Map<string, { forms: string[]; weight: number }>();
  for (const [at, { text, lang }] of passage.entries())
    for (const { terms, isWord, weight } of keywordsOf(text, lang)) {
      const stem = isWord ? stemOf(terms[0], lang) : terms.join(" ");
      const nearness = Math.abs(at - hitAt) <= 1 ? 1 : TIE.distantWord;
      if (weight < 1 || (words.get(stem)?.weight ?? 0) >= nearness) continue;
      words.set(stem, {
        forms: isWord ? [...new Set([terms[0], stem, `${stem}s`])] : [stem],
        weight: nearness,
      });
    }
  const counted = [...words.values()]
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST_WORDS_COUNTED)
    .map((word) => ({
      ...word,
      match: anyOf(word.forms.map((form) => quoted([form]))),
    }));
  const counts = await database.query<{ count: number }>(COUNTS, [
    JSON.stringify(counted.map(({ match }) => match)),
  ]);
  return counted
    .flatMap((word, at) => {
      const { count } = counts[at];
      const rarity = 1 - Math.log(count / 2) / Math.log(COMMON);
      return count > 1 && count < COMMON
        ? { ...word, weight: word.weight * rarity }
        : [];
    })
    .sort((a, b) => b.weight - a.weight)
    .slice(0, MOST_WORDS_SOUGHT);
}

/**
 * The lines that were said after a hit and may go on with its matter, likeliest first. A change of plan seldom has the
 * question's words, but it has the hit's: its names, its dates, its meaning.
 */
export async function findLater(
  deps: RetrievalDeps,
  hit: Candidate,
  passage: PassageLine[],
  ranked: RankedCandidate[],
): Promise<LaterLine[]> {
  const { embeddings } = deps.ai;
  const find = findCandidates(deps.database);
  const rare = await rareWordsOf(deps, passage, hit);
  const match = rare.map((word) => word.match).join(" OR ");
  const sharing = match
    ? await find.lines(await find.withWordsAfter(match, hit.seq))
    : [];
  const bySeq = new Map(
    [...sharing, ...ranked.slice(0, BEST_RANKED).map(({ line }) => line)].map(
      (line) => [line.seq, line],
    ),
  );
  const later = [...bySeq.values()].filter(
    (line) =>
      line.saidAt > hit.saidAt && !passage.some(({ seq }) => seq === line.seq),
  );
  if (!later.length) return [];
  const [vector] = (await embeddings.ofSegments([hit])) ?? [];
  const cosines =
    vector &&
    (await embeddings.closeness(
      vector,
      later.map(({ seq }) => seq),
    ));

  const measured = later.map((line) => {
    const terms = ` ${line.terms} `;
    const signs = ranked.find((entry) => entry.line.seq === line.seq)?.signs;
    const cosine = Math.max(
      cosines?.get(line.seq) ?? 0,
      signs?.meaning ?? 0,
      USUAL_COSINE,
    );
    return {
      line,
      shared: rare.filter(({ forms }) =>
        forms.some((form) => terms.includes(` ${form} `)),
      ),
      own:
        (cosine - USUAL_COSINE) * TIE.meaning +
        Math.min(1, signs?.words ?? 0) * TIE.questionWords,
      isChange: CHANGE_OF_PLAN.test(line.text),
    };
  });
  const weigh = (words: typeof rare) =>
    [...new Set(words)].reduce((sum, { weight }) => sum + weight, 0);
  const tied = measured.map(({ line, shared, own }) => {
    const beside = measured.filter(
      (other) =>
        other.line.recordId === line.recordId &&
        Math.abs(other.line.seq - line.seq) <= NEARBY,
    );
    const inCommon = weigh(beside.flatMap((other) => other.shared));
    const isChange = beside.some((other) => other.isChange);
    return {
      line,
      shared: inCommon,
      alone: own + weigh(shared),
      tie: own + inCommon + (isChange ? TIE.change : 0),
    };
  });
  return tied
    .sort((a, b) => b.tie - a.tie + (b.alone - a.alone) / 2)
    .map(({ line, shared, alone, tie }) => ({
      line,
      shared,
      link: alone > 0 ? linkOf(tie, TIE) : null,
    }));
}
