import { yieldThread } from "@/utils";
import type { Core } from "@/services/pipeline";
import type { LocalAI } from "@/services/ai/local-ai";

import { quoted, type Search } from "../../search";
import type { Question } from "../question/question";

import { findCandidates, WIDE_NET, type Candidate } from "./candidates";
import {
  nearnessInTime,
  recordFits,
  scoreOf,
  signsOf,
  type MeasuredCandidate,
  type RankedCandidate,
} from "./ranking";
import type { WordEvidence } from "./word-evidence";

const BEST_OF_A_LIST = 20;
const MOST_EMBEDDED_LATE = 24;

export type RetrievalDeps = Core & { ai: LocalAI; search: Search };

/** The lines that may answer a question, best first, each with its signs. */
export async function rankLines(
  deps: RetrievalDeps,
  question: Question,
  words: WordEvidence,
  recordId: string | null,
): Promise<RankedCandidate[]> {
  const { database } = deps;
  const { embeddings } = deps.ai;
  const { speakers, days } = question;
  const find = findCandidates(database);
  const target = question.keywords.length
    ? (await embeddings.embed([question.subject]))?.[0]
    : undefined;

  /** The first lines of a list, and the first of those by the right speaker or from the right days. */
  async function shortlist(seqs: number[]) {
    const fitting = (
      await find.facts(speakers.length || days ? seqs : [])
    ).filter(
      (line) =>
        speakers.includes(line.speaker!) ||
        nearnessInTime(line.dayKey, days) > 0.3,
    );
    await yieldThread();
    return [seqs, fitting.map(({ seq }) => seq)].flatMap((list) =>
      list.slice(0, BEST_OF_A_LIST),
    );
  }

  async function nearestTo(vector: Float32Array) {
    const cosines = await embeddings.closeness(
      vector,
      await (recordId
        ? find.in(recordId)
        : embeddings.nearest(vector, WIDE_NET)),
    );
    return [...cosines].sort((a, b) => b[1] - a[1]).map(([seq]) => seq);
  }

  const match = words.match || question.names.map(quoted).join(" OR ");
  const seeds: number[] = [];
  if (match)
    seeds.push(
      ...(await shortlist(
        await (recordId
          ? find.withWordsIn(match, recordId)
          : find.withWords(match)),
      )),
    );
  if (target) seeds.push(...(await shortlist(await nearestTo(target))));
  if (recordId) {
    if (!question.topic.length)
      seeds.push(...(await shortlist(await find.in(recordId))));
  } else {
    if (match && days) seeds.push(...(await find.withWordsOn(match, days)));
    if (days) seeds.push(...(await find.on(days, speakers)));
    if (speakers.length && !question.topic.length)
      seeds.push(...(await find.by(speakers)));
  }

  const lines = new Map<number, MeasuredCandidate>();
  async function measure(seqs: (number | null)[]) {
    const missing = [...new Set(seqs)].filter(
      (seq): seq is number => seq !== null && !lines.has(seq),
    );
    const found = await find.lines(missing);
    let cosines = target && (await embeddings.closeness(target, missing));
    // The queue may not have come to the best lines yet.
    const late = found
      .slice(0, lines.size ? 0 : MOST_EMBEDDED_LATE)
      .filter(({ seq }) => cosines?.has(seq) === false);
    if (late.length && (await embeddings.ofSegments(late)))
      cosines = await embeddings.closeness(target!, missing);
    for (const line of found)
      lines.set(line.seq, {
        ...line,
        shares: words.sharesIn(line.terms),
        titleShares: words.sharesIn(line.titleTerms),
        cosine: cosines?.get(line.seq) ?? 0,
      });
    await yieldThread();
    return found;
  }
  const neighboursOf = (found: Candidate[]) =>
    found.flatMap(({ before, after }) => [before, after]);

  // An answer often stands beside the line that names its subject, and is judged by its own neighbours.
  const neighbours = await measure(neighboursOf(await measure(seeds)));
  const judged = [...lines.values()];
  await measure(neighboursOf(neighbours));
  const recordFitOf = recordFits(judged);
  return judged
    .map((line) => {
      const signs = signsOf(line, lines, question, recordFitOf(line));
      return { line, signs, score: scoreOf(signs) };
    })
    .sort((a, b) => b.score - a.score);
}
