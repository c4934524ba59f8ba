import type {
  DraftLine,
  DraftSummary,
  Sentence,
} from "@/services/ai/summarizer";
import { contentWords } from "@/services/ai/writer";

import { joined, withExplanation } from "../choosing/explanation";
import { inOrder } from "../sentences";
import { tidy } from "../tidy";

import { keyPhrases } from "./key-phrases";
import { WORTH_TELLING } from "./salience";
import { excerptOf, topicStarts } from "./topics";

const MOST_OVERVIEW_LINES = 4;

type Lines = DraftSummary["lines"];

/** "We could, but the rent is high" opens with a reply to something that is not shown. */
function withoutReply(sentence: Sentence): Sentence {
  const { text, lang } = sentence;
  const [, reply = "", rest] =
    /^([^,]{1,12}), (?:but|pero|mais|aber|mas|ma) (.+)/.exec(text) ?? [];
  return rest && !contentWords(reply, lang).length
    ? { ...sentence, text: tidy(rest, lang) }
    : sentence;
}

/** A sentence in the speaker's own words, after those that explain it. */
export function ownWords(sentences: Sentence[], index: number): DraftLine {
  const sentence = sentences[index];
  const chain = withExplanation(sentences, index);
  return {
    text: chain ? joined(chain.with(0, withoutReply(chain[0]))) : "",
    sources: [sentence, ...(chain?.slice(0, -1) ?? [])],
    sphere: "life",
  };
}

/** The most telling sentences that share no source, in the order of the talk. `indices` are tried in their order. */
export function overviewOf(
  sentences: Sentence[],
  indices: number[],
  most = MOST_OVERVIEW_LINES,
): DraftLine[] {
  let lines: DraftLine[] = [];
  for (const index of indices) {
    const line = ownWords(sentences, index);
    const shared = lines.filter(({ sources }) =>
      sources.some((one) => line.sources.includes(one)),
    );
    if (!line.text || (!shared.length && lines.length >= most)) continue;
    const sources = inOrder([
      ...new Set([line, ...shared].flatMap((one) => one.sources)),
    ]);
    if (sources.length > MOST_OVERVIEW_LINES) continue;
    lines = [
      ...lines.filter((one) => !shared.includes(one)),
      { ...line, sources, text: joined(sources) },
    ];
  }
  return lines.sort((a, b) => a.sources[0].at - b.sources[0].at);
}

export const bestFirst = (salience: number[], least = WORTH_TELLING) =>
  [...salience.keys()]
    .filter((at) => salience[at] >= least)
    .sort((a, b) => salience[b] - salience[a]);

/** A long talk's topics. Each plays from its start, and its other sources are what the writer reads of it. */
export function topicsOf(sentences: Sentence[], salience: number[]): Lines {
  return topicStarts(sentences).flatMap((start, at, starts) => {
    const own = sentences.slice(start, starts[at + 1]);
    const excerpt = excerptOf(own, salience.slice(start, starts[at + 1]));
    if (!excerpt.length) return [];
    const text = keyPhrases(own, sentences, 2) ?? "";
    return {
      role: "topic",
      text,
      sources: [own[0], ...excerpt],
      sphere: "life",
    };
  });
}
