import type { AnswerBasis } from "@/models";

import { LONGEST_SEARCH, searchKey } from "../../search";
import type { Question } from "../question/question";
import type { QuotePlan } from "../quotes";

import { allowanceToRead } from "./allowance";
import { findDigest } from "./digest";
import { findOwnNotes, listNotes, planOfNote } from "./notes";
import { withOverview } from "./overviews";
import { excerptOf, planOf } from "./passages";
import type { RetrievalDeps } from "./retrieval";
import { findStory, type Story } from "./story";
import { weighKeywords, type WordEvidence } from "./word-evidence";

const SEARCH_HITS = 3;
const SURE_NOTE = 0.6;

export interface Evidence {
  /** Best first. */
  plans: QuotePlan[];
  /** How many of the first plans an answer is written from, where that is not all. */
  toRead?: number;
  /** How many of the next ones may change that answer. */
  toCheck?: number;
  /** What the answer is, unless one is written. */
  basis: Exclude<AnswerBasis, "written">;
  /** The closest passages count as the answer if the writer sees one in them. */
  isPlausible?: boolean;
  /** A writer could only spoil it: the answer is the app's own list or summary, or would have to be made up. */
  isFinal?: boolean;
  /** An answer that is already written. */
  sentences?: string[];
}

/** What Search finds for the question, so that the assistant never denies it. */
async function searchFor(
  { search }: RetrievalDeps,
  question: Question,
  words: WordEvidence,
  recordId: string | null,
) {
  const topic = question.topic
    .filter(({ weight }) => weight === 1)
    .map(({ terms }) => terms.join(""));
  for (const typed of [question.text, topic.join(" ")]) {
    if (typed.length > LONGEST_SEARCH) continue;
    const { hits } = await search.find({
      words: typed,
      limit: SEARCH_HITS,
      recordId,
    });
    const worth = (sentence: string) =>
      Math.max(0, ...words.sharesIn(searchKey(sentence)));
    if (hits.length)
      return hits.map(({ segmentId, noteId, text, ...hit }): QuotePlan => [
        {
          segmentId,
          noteId,
          recordId: hit.recordId,
          excerpt: segmentId
            ? excerptOf(
                { seq: 0, id: segmentId, text, lang: question.lang },
                worth,
              ).excerpt
            : null,
        },
      ]);
  }
  return [];
}

/** Finds what a question is answered from: the diary's own lists, a digest of days or of a record, or passages. */
export async function findEvidence(
  deps: RetrievalDeps,
  question: Question,
  recordId: string | null,
  /** Gets the likely quotes early, where a slower reading follows. */
  onGlance?: (plans: QuotePlan[]) => Promise<void>,
): Promise<Evidence> {
  const { database } = deps;
  const { intent, topic, days, speakers } = question;
  await deps.search.index.catchUp();
  const words = await weighKeywords(deps, question);

  if (intent && intent !== "summary") {
    const listed = await listNotes(deps, question, words, recordId);
    if (listed.length)
      return { plans: listed.map(planOfNote), basis: "list", isFinal: true };
    if (intent === "todos" && !topic.length)
      return { plans: [], basis: "noTodos" };
  }
  if (!topic.length && !speakers.length && (days || recordId)) {
    const plans = await findDigest(database, question, recordId);
    if (plans.length && intent && intent !== "summary")
      return { plans, basis: "closest" };
    if (plans.length) {
      const told = await withOverview(database, question, recordId, plans);
      return { ...told, basis: "list", isFinal: told.sentences.length > 0 };
    }
  }

  const forNotes = allowanceToRead();
  const notes = (
    topic.length ? await findOwnNotes(deps, words, recordId) : []
  ).filter(({ text }) => forNotes.take([{ text, lang: question.lang }]));
  const notePlans = notes.map((note) =>
    planOfNote({ ...note, segmentId: null }),
  );

  function evidenceOf({
    passages,
    toRead,
    toCheck,
    coverage,
    chance,
  }: Story): Evidence {
    const isSure = chance === "sure";
    const plans = passages.map(planOf);
    // The user's own note leads where it says as much as the best passage.
    const noteLeads = !isSure || notes[0]?.coverage >= coverage;
    plans.splice(noteLeads ? 0 : toRead, 0, ...notePlans);
    const isClear =
      (isSure && (topic.length > 0 || !intent)) ||
      notes[0]?.coverage >= SURE_NOTE;
    return {
      plans,
      toRead: toRead + notes.length,
      toCheck,
      basis: isClear ? "quotes" : "closest",
      isPlausible: chance === "fair",
      isFinal: chance === "remote" && !notes.length,
    };
  }

  const evidence = evidenceOf(
    await findStory(deps, question, {
      words,
      newAllowance: forNotes.copy,
      recordId,
      onGlance: async (story) => onGlance?.(evidenceOf(story).plans),
    }),
  );
  if (evidence.plans.length) return evidence;
  const found = await searchFor(deps, question, words, recordId);
  return { plans: found, basis: found.length ? "closest" : "none" };
}
