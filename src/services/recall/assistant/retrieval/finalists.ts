import { UNCLEAR_TEXT } from "@/constants";

import { searchKey } from "../../search";
import { inFull, type Question } from "../question/question";

import { chooseHits, hasWrongPerson } from "./bearing";
import { findCandidates, type Candidate } from "./candidates";
import { holds, linesAround, REACH, wordsOf, type Passage } from "./passages";
import type { RankedCandidate } from "./ranking";
import type { RetrievalDeps } from "./retrieval";
import type { WordEvidence } from "./word-evidence";

const MOST_FINALISTS = 10;
/** The relevance model spreads the scores further apart. */
const MOST_BEHIND = { atAGlance: 8, byReading: 16 };
/** Passages are weighed again as wholes: one that has half of the question's words has less than half of an answer. */
const PASSAGE_WEIGHTS = { coverage: 2, meaning: 4 };
/** An answer has most of the question's words, or much of its meaning. */
const SURE = { coverage: 0.6, meaning: 0.55 };
/** What the relevance model must give the best passage, for each chance. Below `remote`, only words can vouch for a passage. */
const RELEVANCE = { sure: -3, fair: -4.5, slim: -5.8, remote: -6.5 };

/** How likely the passages are to hold an answer. */
export type Chance = keyof typeof RELEVANCE;

/** A passage that may be quoted, around the line that was found. */
export interface Finalist extends Passage {
  line: Candidate;
  score: number;
  coverage: number;
  meaning: number;
}

export interface Choice {
  /** Best first. */
  finalists: Finalist[];
  chance: Chance;
  /** How far a passage may score behind the best, and still be quoted. */
  mostBehind: number;
}

const bestFirst = (a: Finalist, b: Finalist) => b.score - a.score;

/** The two ways of choosing passages among a question's ranked lines. */
export function createChooser(
  { database, ai }: RetrievalDeps,
  question: Question,
  words: WordEvidence,
  ranked: RankedCandidate[],
) {
  const find = findCandidates(database);
  const measured = new Map(ranked.map(({ line }) => [line.seq, line]));
  const { hits, isSure } = chooseHits(ranked, question);
  const worth = (sentence: string) =>
    words.sharesIn(searchKey(sentence)).reduce((a, b) => a + b, 0);

  async function passageAround(
    hit: Candidate,
    isLeading = false,
  ): Promise<Passage> {
    const near = await find.around(hit.seq, REACH);
    return {
      best: hit.seq,
      lines: near.length ? linesAround(near, hit.seq, worth, isLeading) : [],
      isLater: false,
    };
  }

  async function finalistsAmong(lines: RankedCandidate[]) {
    const finalists: Finalist[] = [];
    for (const { line, score } of lines) {
      if (finalists.length === MOST_FINALISTS) break;
      if (holds(finalists, line.seq)) continue;
      const passage = await passageAround(line, !finalists.length);
      const terms = passage.lines.map(
        ({ seq, text }) => measured.get(seq)?.terms ?? searchKey(text),
      );
      const coverage = words.coverageOf([...terms, line.titleTerms].join(" "));
      const meaning = Math.max(
        ...passage.lines.map(({ seq }) => measured.get(seq)?.cosine ?? 0),
      );
      const bonus =
        coverage ** 2 * PASSAGE_WEIGHTS.coverage +
        meaning * PASSAGE_WEIGHTS.meaning;
      finalists.push({
        ...passage,
        line,
        coverage,
        meaning,
        score: score + bonus,
      });
    }
    return finalists.sort(bestFirst);
  }

  return {
    passageAround,
    /** By the question's words and meaning, which takes no time. */
    async atAGlance(): Promise<Choice> {
      const finalists = await finalistsAmong(hits);
      const [{ coverage, meaning } = { coverage: 0, meaning: 0 }] = finalists;
      return {
        finalists,
        mostBehind: MOST_BEHIND.atAGlance,
        chance:
          isSure && (coverage >= SURE.coverage || meaning >= SURE.meaning)
            ? "sure"
            : "slim",
      };
    },
    /** With the relevance model too, which finds an answer that shares little with its question. */
    async byReading(): Promise<Choice> {
      const finalists = await finalistsAmong(
        ranked.filter(({ line }) => line.text !== UNCLEAR_TEXT),
      );
      const scores = await ai.relevance.of(
        inFull(question),
        finalists.map(wordsOf),
      );
      const most = Math.max(...scores);
      if (!hits.length && most < RELEVANCE.remote)
        return { finalists: [], chance: "remote", mostBehind: 0 };
      const chances: Chance[] = hasWrongPerson(ranked, question)
        ? ["slim"]
        : ["sure", "fair", "slim"];
      return {
        finalists: finalists
          .map((one, at) => ({ ...one, score: one.score + scores[at] }))
          .sort(bestFirst),
        mostBehind: MOST_BEHIND.byReading,
        // The model can miss an answer that words and meaning are sure of.
        chance:
          chances.find((chance) => most >= RELEVANCE[chance]) ??
          (isSure ? "slim" : "remote"),
      };
    },
  };
}
