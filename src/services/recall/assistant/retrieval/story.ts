import { logged } from "@/utils";

import { inFull, type Question } from "../question/question";

import type { Allowance } from "./allowance";
import {
  createChooser,
  type Chance,
  type Choice,
  type Finalist,
} from "./finalists";
import { findLater, type LaterLine } from "./later";
import { readLater } from "./later-read";
import { holds, type Passage } from "./passages";
import { rankLines, type RetrievalDeps } from "./retrieval";
import type { WordEvidence } from "./word-evidence";

const MOST_QUOTES = 10;
const MOST_LATER = 2;
/** How far a passage may score behind the best: to be followed up too, and to be shown to the writer. */
const MOST_BEHIND = { followed: 1.5, read: 3 };
/** A small model answers worse with each passage that is beside the point. */
const MOST_READ = 3;

export interface Story {
  passages: Passage[];
  /** How many of the first passages an answer is written from. */
  toRead: number;
  /** How many of the next ones may change that answer, though most do not. */
  toCheck: number;
  coverage: number;
  chance: Chance;
}

interface StoryOptions {
  words: WordEvidence;
  /** Gives the room that is left for passages. */
  newAllowance(): Allowance;
  recordId: string | null;
  /** Gets what words and meaning alone are sure of, before the relevance model reads. */
  onGlance(story: Story): Promise<void>;
}

/** The passages that answer a question: the best, then what was said of its matter later, then the others. */
export async function findStory(
  deps: RetrievalDeps,
  question: Question,
  { words, newAllowance, recordId, onGlance }: StoryOptions,
): Promise<Story> {
  const ranked = await rankLines(deps, question, words, recordId);
  const { passageAround, atAGlance, byReading } = createChooser(
    deps,
    question,
    words,
    ranked,
  );
  const hasTopic = question.topic.length > 0;

  async function storyOf(
    { finalists, chance, mostBehind }: Choice,
    findLinks: (finalist: Finalist) => Promise<LaterLine[]>,
  ): Promise<Story> {
    const allowance = newAllowance();
    const passages: Passage[] = [];
    /** Adds what is not quoted yet, if there is room for all of it. */
    function add({ best, lines, isLater }: Passage) {
      if (passages.length === MOST_QUOTES || holds(passages, best))
        return false;
      const fresh = lines.filter(({ seq }) => !holds(passages, seq));
      if (!fresh.length || !allowance.take(fresh)) return false;
      passages.push({ best, lines: fresh, isLater });
      return true;
    }

    const doubtful: Passage[] = [];
    /** Adds what goes on with a passage's matter, in the order of time, and notes the likeliest of what only may. */
    async function followUp(finalist: Finalist, most: number) {
      const found = (await findLinks(finalist)).filter(({ link }) => link);
      const later: (Passage & { saidAt: string })[] = [];
      for (const { line, link } of found)
        if (
          link === "sure" &&
          later.length < most &&
          !holds([...passages, ...later], line.seq)
        )
          later.push({
            ...(await passageAround(line)),
            isLater: true,
            saidAt: line.saidAt,
          });
      later.sort((a, b) => (a.saidAt < b.saidAt ? -1 : 1)).forEach(add);
      const possible = found.find(({ line }) => !holds(passages, line.seq));
      if (possible && later.length < most - 1)
        doubtful.push(await passageAround(possible.line));
    }

    const behind = ({ score }: Finalist) => finalists[0].score - score;
    const quoted = finalists.filter((one) => behind(one) <= mostBehind);
    const read = hasTopic
      ? quoted
          .slice(0, MOST_READ)
          .filter((one) => behind(one) <= MOST_BEHIND.read)
      : quoted;
    for (const [place, finalist] of read.entries()) {
      const mayAnswer =
        place < MOST_LATER &&
        behind(finalist) <= MOST_BEHIND.followed &&
        hasTopic;
      if (add(finalist) && mayAnswer)
        await followUp(finalist, MOST_LATER - place);
    }
    const toRead = passages.length;
    doubtful.forEach(add);
    const toCheck = passages.length - toRead;
    quoted.forEach(add);
    return {
      passages,
      toRead,
      toCheck,
      coverage: finalists[0]?.coverage ?? 0,
      chance,
    };
  }

  const laterThan = async ({ line, lines }: Finalist) =>
    (await findLater(deps, line, lines, ranked)).filter(
      (later) => !recordId || later.line.recordId === recordId,
    );
  const glanced = await storyOf(await atAGlance(), laterThan);
  const { relevance } = deps.ai;
  if (!hasTopic || !(await relevance.available())) return glanced;
  if (glanced.chance === "sure") await onGlance(glanced);
  return byReading()
    .then((choice) =>
      storyOf(choice, async (finalist) =>
        readLater(
          relevance,
          inFull(question),
          finalist,
          await laterThan(finalist),
          passageAround,
        ),
      ),
    )
    .catch(logged("relevance", glanced));
}
