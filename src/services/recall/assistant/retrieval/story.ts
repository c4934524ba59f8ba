import { searchKey } from "../../search";
import type { Question } from "../question/question";

import type { Allowance } from "./allowance";
import { chooseHits } from "./bearing";
import { findCandidates, type Candidate } from "./candidates";
import { findLater } from "./later";
import { linesAround, REACH, type Passage } from "./passages";
import { rankLines, type RetrievalDeps } from "./retrieval";
import type { WordEvidence } from "./word-evidence";

const MOST_QUOTES = 10;
const MOST_LATER = 2;
/** Passages are weighed again as wholes: one that has half of the question's words has less than half of an answer. */
const PASSAGE_WEIGHTS = { coverage: 2, meaning: 4 };
const MOST_BEHIND = 8;
/** A passage this near the best may be the answer, so it is followed up too. */
const RIVAL_MARGIN = 1.5;
/** An answer has most of the question's words, or much of its meaning. */
const SURE = { coverage: 0.6, meaning: 0.55 };

/** The passages that answer a question: the best, then what was said of its matter later, then the others. */
export async function findStory(
  deps: RetrievalDeps,
  question: Question,
  {
    words,
    allowance,
    recordId,
  }: { words: WordEvidence; allowance: Allowance; recordId: string | null },
) {
  const find = findCandidates(deps.database);
  const ranked = await rankLines(deps, question, words, recordId);
  const { hits, isSure } = chooseHits(ranked, question);
  const worth = (sentence: string) =>
    words.sharesIn(searchKey(sentence)).reduce((a, b) => a + b, 0);
  const holds = (passages: Passage[], seq: number) =>
    passages.some(({ lines }) => lines.some((line) => line.seq === seq));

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

  const measured = new Map(ranked.map(({ line }) => [line.seq, line]));
  const finalists: (Passage & {
    line: Candidate;
    score: number;
    coverage: number;
    meaning: number;
  })[] = [];
  for (const { line, score } of hits) {
    if (finalists.length === MOST_QUOTES) break;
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
  finalists.sort((a, b) => b.score - a.score);
  const [top] = finalists;
  if (!top) return { story: [], coverage: 0, isSure: false };

  const story: Passage[] = [];
  /** Adds what is not quoted yet, if there is room for all of it. */
  function add({ best, lines, isLater }: Passage) {
    if (story.length === MOST_QUOTES || holds(story, best)) return false;
    const fresh = lines.filter(({ seq }) => !holds(story, seq));
    if (!fresh.length || !allowance.take(fresh)) return false;
    story.push({ best, lines: fresh, isLater });
    return true;
  }

  /** Adds what goes on with a passage's matter, in the order of time, and then the likeliest of what only may. */
  async function followUp(
    { line: hit, lines }: (typeof finalists)[number],
    most: number,
  ) {
    const found = (await findLater(deps, hit, lines, ranked)).filter(
      ({ line }) => !recordId || line.recordId === recordId,
    );
    const later: (Passage & { saidAt: string })[] = [];
    for (const { line, isSure } of found)
      if (
        isSure &&
        later.length < most &&
        !holds([...story, ...later], line.seq)
      )
        later.push({
          ...(await passageAround(line)),
          isLater: true,
          saidAt: line.saidAt,
        });
    later.sort((a, b) => (a.saidAt < b.saidAt ? -1 : 1)).forEach(add);
    const possible = found.find(({ line }) => !holds(story, line.seq));
    if (possible && later.length < most - 1)
      add(await passageAround(possible.line));
  }

  for (const [place, finalist] of finalists.entries()) {
    const behind = top.score - finalist.score;
    if (behind > MOST_BEHIND) break;
    const mayAnswer =
      place < MOST_LATER && behind <= RIVAL_MARGIN && question.topic.length > 0;
    if (add(finalist) && mayAnswer)
      await followUp(finalist, MOST_LATER - place);
  }

  const { coverage, meaning } = top;
  return {
    story,
    coverage,
    isSure: isSure && (coverage >= SURE.coverage || meaning >= SURE.meaning),
  };
}
