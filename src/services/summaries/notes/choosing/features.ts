import type { Sentence } from "@/services/ai/summarizer";
import { hasNumber, lengthInLetters } from "@/services/ai/writer";
import { toSimplified } from "@/services/text";
import { baseLanguage } from "@/utils";

import { matchesInsideWords, type Cue } from "../cues/cues";
import { has, isQuestion, linesApart } from "../sentences";

const REPLY_LINES = 2;
const NEIGHBOURS = 3;
const NEIGHBOURS_SHARE = 0.7;
/** Phrases that give a task or a decision. A sentence with none of them is seldom either. */
const MARKS: Cue[] = [
  "task",
  "promise",
  "request",
  "duty",
  "decided",
  "resolve",
  "proposal",
  "reversal",
];
const REPLIES = ["refusal", "consent", "nod"] as const;
/** The share of a meeting that is left, at which its last tasks and decisions come. */
const ENDINGS = [0.03, 0.06, 0.1, 0.2, 0.5, 0.9];

/** What the next speaker said to a sentence. After a question or two more sentences of the speaker's own, a reply is to those. */
export function answerTo(sentences: Sentence[], index: number) {
  const sentence = sentences[index];
  const next = sentences[index + 1];
  const asksMore = next?.speakerId === sentence.speakerId && isQuestion(next);
  return sentences
    .slice(index + 1, index + (asksMore ? 2 : 3))
    .find(
      (other) =>
        other.speakerId !== sentence.speakerId &&
        linesApart(other, sentence) <= REPLY_LINES,
    );
}

export const replyOf = (answer?: Sentence) =>
  answer && REPLIES.find((cue) => has(answer, cue));

const named = (facts: Record<string, unknown>) =>
  Object.keys(facts).filter((name) => facts[name]);

/** How a sentence is phrased and answered. Every language has the same features, and none names a topic. */
function phrasingOf(sentences: Sentence[], index: number): string[] {
  const sentence = sentences[index];
  const { text, words, cues } = sentence;
  const reply = replyOf(answerTo(sentences, index));
  const asks = has(sentence, "request", "proposal");
  return [
    // "What if we…?" is no doubt once it is accepted.
    ...cues.filter((cue) => cue !== "hedge" || !asks || reply !== "consent"),
    ...named({
      bias: true,
      asked: isQuestion(sentence) && !has(sentence, "request"),
      empty: !words.length,
      thin: words.length === 1,
      quoting: /["“「«„][^"”」»“]{15}/.test(text),
      unmarked: !has(sentence, ...MARKS),
      unpunctuatedList: /\t| \| /.test(text),
      errandWithDay: has(sentence, "errand") && has(sentence, "due"),
      ownWithDay:
        has(sentence, "self") && has(sentence, "due") && !has(sentence, "past"),
      [`request ${reply}`]: reply && has(sentence, "request"),
      [`proposal ${reply}`]: reply && has(sentence, "proposal"),
      [`statement ${reply}`]: reply && !asks,
    }),
  ];
}

/** A sentence's words and pairs of words, or its runs of up to three characters where words take endings or have no spaces. */
function termsOf({ text, lang: language }: Sentence): string[] {
  const lang = baseLanguage(language);
  const isByCharacter = matchesInsideWords(lang);
  const lower = (lang === "zh" ? toSimplified(text) : text).toLowerCase();
  const parts = isByCharacter
    ? ["^", ...lower, "$"]
    : ["^", ...(lower.replace(/’/g, "'").match(/[\p{L}']+|\?/gu) ?? [])];
  const runs = (isByCharacter ? [1, 2, 3] : [1, 2]).flatMap((size) =>
    parts
      .slice(size - 1)
      .map((_, at) =>
        parts.slice(at, at + size).join(isByCharacter ? "" : " "),
      ),
  );
  return [...new Set(runs)].map((run) => `${lang}:${run}`);
}

/** What the scorers of everyday talk read of a sentence, beside its vector. */
export function talkFeatures(sentences: Sentence[], index: number) {
  const phrasing = phrasingOf(sentences, index);
  // People say "great" to any news, which does not make it a decision.
  const isPlain = phrasing.includes("unmarked") && !phrasing.includes("asked");
  return [
    ...phrasing.filter((name) => !(isPlain && name.startsWith("statement "))),
    ...termsOf(sentences[index]),
  ];
}

/** Scores sentences from 0 to 1 by how often their words come back elsewhere. */
export function centralityOf(sentences: Sentence[]): number[] {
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

/** For each sentence of a meeting: its phrasing, that of its neighbours, its place, and how much its speaker talks. */
export function meetingFeatures(sentences: Sentence[], lineCount: number) {
  const centrality = centralityOf(sentences);
  const spoken = new Map<string | null, number>();
  const closing = new Map<string | null, number>();
  for (const { speakerId, text, at } of sentences) {
    spoken.set(speakerId, (spoken.get(speakerId) ?? 0) + text.length);
    if (at < lineCount * 0.1 || at > lineCount * 0.9)
      closing.set(speakerId, (closing.get(speakerId) ?? 0) + text.length);
  }
  const leaderOf = (letters: typeof spoken) =>
    [...letters].sort((a, b) => b[1] - a[1])[0]?.[0];
  const talker = leaderOf(spoken);
  const chair = leaderOf(closing);

  return (index: number): string[] => {
    const sentence = sentences[index];
    const around = (from: number, to: number, label: string) =>
      sentences
        .slice(Math.max(0, index + from), Math.max(0, index + to))
        .flatMap(({ cues }) => cues.map((cue) => `${label} ${cue}`));
    const left = 1 - sentence.at / lineCount;
    const place = `left ${ENDINGS.find((share) => left <= share) ?? 1}`;
    const voices = new Set(
      sentences
        .slice(Math.max(0, index - 4), index + 5)
        .map(({ speakerId }) => speakerId),
    );
    return [
      ...new Set([
        ...phrasingOf(sentences, index),
        ...around(-3, 0, "after"),
        ...around(1, 4, "before"),
        place,
        `voices ${Math.min(voices.size, 3)}`,
        `words ${Math.min(8, sentence.words.length)}`,
        `letters ${Math.min(4, Math.floor(lengthInLetters(sentence.text) / 40))}`,
        `central ${Math.floor(centrality[index] * 6)}`,
        ...named({
          number: sentence.words.length && hasNumber(sentence),
          talker: sentence.speakerId === talker,
          chair: sentence.speakerId === chair,
          [`chair ${place}`]: sentence.speakerId === chair,
        }),
      ]),
    ];
  };
}

const englishWords = ({ text, lang }: Sentence) =>
  lang === "en" ? (text.toLowerCase().match(/[a-z']+/g) ?? []) : [];

/** An English sentence's words and pairs of words. Only common ones have weights, so that no topic is learned. */
export function ownWording(sentence: Sentence): string[] {
  const words = englishWords(sentence);
  const pairs = words.slice(1).map((word, at) => `${words[at]} ${word}`);
  return [...new Set([...words, ...pairs])].map((term) => `"${term}`);
}

/** Those, and its neighbours' words. */
export function wordingOf(sentences: Sentence[], index: number): string[] {
  const own = ownWording(sentences[index]);
  if (!own.length) return [];
  const nearby = sentences
    .slice(Math.max(0, index - NEIGHBOURS), index + NEIGHBOURS + 1)
    .flatMap((other) =>
      other === sentences[index] || !other.words.length
        ? []
        : englishWords(other),
    );
  return [...own, ...new Set(nearby.map((word) => `~${word}`))];
}

/** Tasks and decisions come in runs, so each sentence gets some of its neighbours' score. */
export const withNeighbours = (scores: number[]) =>
  scores.map((score, at) => {
    const around = scores.slice(
      Math.max(0, at - NEIGHBOURS),
      at + NEIGHBOURS + 1,
    );
    return (
      score +
      (NEIGHBOURS_SHARE * around.reduce((sum, other) => sum + other)) /
        around.length
    );
  });
