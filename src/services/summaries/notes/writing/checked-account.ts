import type { Embeddings } from "@/services/ai/embeddings";
import {
  createSourceFinder,
  hasNumber,
  type Passage,
  type SourceLine,
} from "@/services/ai/writer";

import { clausesOf } from "../tidy";

import { asWritten } from "./checked-text";
import {
  claimsDecision,
  isFaithful,
  isOfExamples,
  tells,
  UNSAID,
  wordsOf,
} from "./faithful";
import { reported } from "./reporting-words";

const MOST_SOURCES = 12;
/** A clause of so many words must have this share of them from the talk. A shorter one only names a subject. */
const WORDS_OF_A_CLAIM = 3;
const SAID_SHARE = 0.33;

/** A sentence, and then the same without more and more of its last clauses. */
const shortenings = (text: string) => [
  text,
  ...[...text.matchAll(/, |，/g)]
    .map(
      ({ 0: comma, index }) =>
        text.slice(0, index) + (comma === "，" ? "。" : "."),
    )
    .reverse(),
];

/**
 * As much of a sentence about what was discussed as the lines bear out, with the indices of its sources. It may name
 * subjects in its own words, but a figure or a decision must be told as it was said.
 */
export async function checkedAccount(
  embeddings: Embeddings,
  { text: reply, lang }: Passage,
  lines: SourceLine[],
  people: string[],
) {
  const known = reported(lines, lang);
  const findSources = createSourceFinder(embeddings, known);
  const whole = {
    text: known.map((line) => `${line.text} ${line.known}`).join(" "),
    lang: lines[0].lang,
  };
  for (const text of shortenings(asWritten(reply, lang, lines))) {
    const claim = { text, lang };
    const { sources, fault } = await findSources(claim, {
      people,
      most: MOST_SOURCES,
    });
    const cited = sources.map((at) => known[at]);
    const isSaid = clausesOf(text, lang).every((clause) => {
      const part = { text: clause, lang };
      return (
        wordsOf(part).length < WORDS_OF_A_CLAIM ||
        tells(whole, part, SAID_SHARE)
      );
    });
    const isLeaked = wordsOf(claim).some(
      (word) => isOfExamples(word) && !wordsOf(whole).includes(word),
    );
    const isExact = hasNumber(claim) || claimsDecision(claim);
    if (
      !fault &&
      isSaid &&
      !isLeaked &&
      (!isExact ||
        isFaithful(claim, cited, { unsaid: UNSAID.meeting, settles: false }))
    )
      return { text, sources };
  }
  return null;
}
