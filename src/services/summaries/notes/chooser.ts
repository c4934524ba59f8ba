import type { NoteKind } from "@/models";
import { yieldThread } from "@/utils";
import { contentWords, hasNumber, weightOf } from "@/services/ai/writer";

import type { Cue } from "./cues/cues";
import { TURN_MARK, type FoundNote } from "./found-note";
import type { Sentence } from "./sentences";

/** The score of a sentence with no cue. Only its meaning can make it a note, and under this not even that. */
const UNMARKED = 1.4;
/** What a sentence loses by naming almost nothing, unless the one before it is shown too. */
const THIN = 0.6;
const REPLY_LINES = 2;
const CONTEXT_SENTENCES = 4;
const LONGEST_CONTEXT = 100;
const SENTENCES_A_BREATH = 40;

/** A sentence among its neighbours. */
interface Setting {
  sentence: Sentence;
  reply: ReturnType<typeof replyOf>;
  /** From 0 to 1: how much its words are what the talk is about. */
  onTopic: number;
}

const CUE_SCORES: Record<NoteKind, [Cue, number][]> = {
  todo: [
    ["task", 4],
    ["promise", 2.8],
    ["request", 2.3],
    ["duty", 1.9],
  ],
  decision: [
    ["decided", 4.4],
    ["resolve", 3],
    ["proposal", 2],
    ["requirement", 1.7],
  ],
  key_point: [],
};

const cueScore = (kind: NoteKind, { has, saidWith }: Sentence) =>
  CUE_SCORES[kind].find(
    ([cue]) => has(cue) || (cue === "proposal" && saidWith(cue)),
  )?.[1] ?? UNMARKED;

/** "You will be doing the design" has a decision's "will be", but a task's wording is the clearer. */
const isOtherKind = (kind: NoteKind, sentence: Sentence) =>
  kind !== "key_point" &&
  cueScore(kind === "todo" ? "decision" : "todo", sentence) >
    cueScore(kind, sentence) + 1;

const when = (holds: unknown, points: number) => (holds ? points : 0);
const isQuestion = ({ text, has }: Sentence) =>
  /[?？]\s*$/.test(text) || has("question");

/** What someone else once said is not the speaker's task or decision. */
const quotes = ({ text }: Sentence) => /["“「«„][^"”」»“]{15}/.test(text);

/** Zero for a clean sentence of a good length, and less for any other. */
function readability({ words, has, text }: Sentence): number {
  return -(
    when(words.length < 2, THIN) +
    when(has("unfinished"), 0.8) +
    when(has("stumble"), 0.5) +
    Math.max(0, weightOf(text) - 130) / 150
  );
}

function taskScore({ sentence, reply }: Setting): number {
  const { has } = sentence;
  return (
    cueScore("todo", sentence) +
    when(has("errand"), 0.6) +
    when(has("due"), 0.6) +
    when(has("request") && reply, reply === "refusal" ? -2.5 : 0.8) -
    when(isQuestion(sentence) && !has("request"), 2.5) -
    when(has("hedge"), 1.2) -
    when(has("void"), 4) -
    when(quotes(sentence), 2) -
    when(has("chatter") && !(has("errand") && has("due")), 2.5) +
    readability(sentence)
  );
}

function decisionScore({ sentence, reply, onTopic }: Setting): number {
  const { has, saidWith, words } = sentence;
  const proposes = has("proposal") || saidWith("proposal");
  const isAccepted = proposes && reply === "consent";
  const details =
    when(has("choice"), 0.6) +
    when(hasNumber(sentence), 0.3) +
    when(saidWith("reversal"), 0.5) +
    0.6 * onTopic;
  return (
    cueScore("decision", sentence) +
    details +
    (isAccepted ? 1.4 : when(reply, reply === "refusal" ? -1.2 : 0.3)) -
    when(isQuestion(sentence) && !isAccepted, has("decided") ? 3.5 : 2.2) -
    when(has("hedge") && !isAccepted, has("decided") ? 1.6 : 1) -
    when(has("void"), 5) -
    when(quotes(sentence), 1.5) -
    when(has("chatter"), 2.5) -
    when(has("pointer") && words.length < 3, 0.7) +
    readability(sentence)
  );
}

function keyPointScore({ sentence, onTopic }: Setting): number {
  const { has, words, text } = sentence;
  if (words.length < 2 || weightOf(text) < 20) return 0;
  return (
    1.7 +
    1.4 * onTopic +
    0.15 * Math.min(new Set(words).size, 8) +
    when(has("stress"), 0.6) +
    when(hasNumber(sentence), 0.5) -
    when(!/[.!。！]$/.test(text), 0.3) -
    when(isQuestion(sentence), 2) -
    when(has("pointer"), 0.8) -
    when(has("hedge"), 0.6) -
    when(has("chatter"), 1.5) +
    1.5 * readability(sentence)
  );
}

const SCORES: [NoteKind, (setting: Setting) => number][] = [
  ["key_point", keyPointScore],
  ["decision", decisionScore],
  ["todo", taskScore],
];

/** What the next speaker said to a sentence. */
function answerTo(sentences: Sentence[], index: number): Sentence | undefined {
  const { line, at } = sentences[index];
  // After two more sentences of the speaker's, a reply is to those.
  return sentences
    .slice(index + 1, index + 3)
    .find(
      (other) =>
        other.line.speakerId !== line.speakerId && other.at <= at + REPLY_LINES,
    );
}

const replyOf = (answer?: Sentence) =>
  (["refusal", "consent", "nod"] as const).find(
    (cue) => answer?.saidWith(cue) || answer?.has(cue),
  );

/** Scores sentences by how often their words come back elsewhere. */
function topicsOf(sentences: Sentence[]): number[] {
  const counts = new Map<string, number>();
  const wordSets = sentences.map(({ words }) => [...new Set(words)]);
  for (const word of wordSets.flat())
    counts.set(word, (counts.get(word) ?? 0) + 1);
  const scores = wordSets.map(
    (words) =>
      words.reduce((sum, word) => sum + Math.log(counts.get(word)!), 0) /
      Math.sqrt(words.length + 4),
  );
  const best = scores.reduce((most, score) => Math.max(most, score), 0.5);
  return scores.map((score) => score / best);
}

/** "I'll look into that" is shown after the sentence that says what. Null when none does. */
function readableAlone(
  sentences: Sentence[],
  index: number,
): Sentence[] | null {
  const sentence = sentences[index];
  const { words, has } = sentence;
  if (words.length > 3 || (words.length && !has("pointer"))) return [sentence];
  const subject = sentences
    .slice(Math.max(0, index - CONTEXT_SENTENCES), index)
    .findLast(
      (earlier) =>
        earlier.words.length >= 2 &&
        !earlier.has("chatter") &&
        !earlier.has("consent"),
    );
  if (
    subject &&
    readability(subject) === 0 &&
    weightOf(subject.text) < LONGEST_CONTEXT
  )
    return [subject, sentence];
  return words.length > 1 ? [sentence] : null;
}

/** The stems of what was said, which stay the same in whatever language it is read. */
export const sourceWordsOf = ({ line, words }: Sentence) =>
  line.translatedText ? contentWords(line.text, line.lang) : words;

/** Every sentence that might make a note, with its score by cues. A sentence may come back as several kinds. */
export async function chooseSentences(
  sentences: Sentence[],
): Promise<FoundNote[]> {
  const topics = topicsOf(sentences);
  const found: FoundNote[] = [];
  for (const [index, sentence] of sentences.entries()) {
    if (index % SENTENCES_A_BREATH === 0) await yieldThread();
    const answer = answerTo(sentences, index);
    const setting = {
      sentence,
      reply: replyOf(answer),
      onTopic: topics[index],
    };
    for (const [kind, scoreOf] of SCORES) {
      const score = scoreOf(setting);
      if (score < UNMARKED || isOtherKind(kind, sentence)) continue;
      const parts =
        kind === "key_point" ? [sentence] : readableAlone(sentences, index);
      if (!parts) continue;
      // A question is a decision only together with its answer.
      const isSettled =
        kind === "decision" &&
        setting.reply === "consent" &&
        isQuestion(sentence);
      found.push({
        kind,
        text: parts.map(({ text }) => text).join(TURN_MARK),
        answer: isSettled && answer?.has("consent") ? answer.text : undefined,
        lang: sentence.lang,
        segmentId: sentence.line.id,
        at: sentence.at,
        score:
          score + when(parts.length > 1 && sentence.words.length < 2, THIN),
        cue: cueScore(kind, sentence) - UNMARKED,
        sourceWords: parts.flatMap(sourceWordsOf),
        reverses: kind !== "key_point" && sentence.saidWith("reversal"),
      });
    }
  }
  return found;
}
