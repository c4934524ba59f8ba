import {
  contentWords,
  hasForeignNumber,
  hasNumber,
  isNegated,
  type Passage,
  type SourceLine,
} from "@/services/ai/writer";
import { isForeign } from "@/utils";

import { cuesIn, type Cue } from "../cues/cues";
import { clausesOf } from "../tidy";

import { EXAMPLE_WORDS } from "./prompts";

/** How far a written sentence may depart from the words of its sources. */
interface Leeway {
  /** The share of its words that nobody said. */
  unsaid: number;
  /** It may state what was asked or proposed, since the answer has been weighed already. */
  settles: boolean;
}

/** Short talk is clear as it is, and a small model's other words are often false. A meeting's speech is too broken to be kept word for word. */
export const UNSAID = { talk: 0.19, meeting: 0.25 };

/** Forms of one word that a stemmer leaves apart, such as "broke" and "broken", share this many letters. */
const SAME_START = 5;
const NEARLY_WHOLE = 0.7;
const MOST_UNSAID = 2;
const IS_HAN = /^\p{Script=Han}+$/u;
/** How a writer reports that a thing is not settled. */
const TENTATIVE =
  /\b(?:consider\w*|explor\w+|suggest\w*|propos\w+|discuss\w*|may|might|could|possib\w+|potential\w*|whether)\b/i;
const NOT_YET: Cue[] = ["task", "promise", "request", "duty", "proposal"];

/** Numbers are checked apart, in whatever form they come. */
export const wordsOf = ({ text, lang }: Passage) => [
  ...new Set(
    contentWords(
      text.replace(/[a-zà-ÿ]+|\d\w*/gi, (word) =>
        /^\d/.test(word) || hasNumber({ text: word, lang }) ? " " : word,
      ),
      lang,
    ),
  ),
];

let exampleWords: string[] | undefined;
export const isOfExamples = (word: string) =>
  (exampleWords ??= wordsOf({ text: EXAMPLE_WORDS, lang: "en" })).includes(
    word,
  );

/** "Ran" is "run". */
const withoutVowels = (word: string) => word.replace(/[aeiou]/g, "_");

function isAmong(word: string, said: string[]) {
  if (!IS_HAN.test(word))
    return said.some(
      (other) =>
        other.slice(0, SAME_START) === word.slice(0, SAME_START) ||
        withoutVowels(other) === withoutVowels(word),
    );
  return [...word].every((one) => said.some((other) => other.includes(one)));
}

/** Whether a sentence has this share of the words of what was said. */
export function tells(claim: Passage, said: Passage, share = 0.5) {
  const own = wordsOf(claim);
  const words = wordsOf(said);
  return (
    isForeign(said.lang, claim.lang) ||
    words.filter((word) => isAmong(word, own)).length >= share * words.length
  );
}

const isAsking = ({ text }: Passage) => /[?？]/.test(text);

/** It asks, doubts or proposes, and so states no fact. */
export function isTentative({ text, lang }: Passage) {
  const holds = cuesIn(text, lang);
  return (
    isAsking({ text, lang }) ||
    holds("hedge") ||
    TENTATIVE.test(text.replace(/\bMay\b/, ""))
  );
}

export const claimsDecision = ({ text, lang }: Passage) =>
  cuesIn(text, lang)("decided") ||
  /\b(?:decid\w+|decisions?|agreed)\b/i.test(text);

/** What was still to do is told as done. */
function isHastened(claim: Passage, clause: Passage) {
  const holds = cuesIn(clause.text, clause.lang);
  return (
    cuesIn(claim.text, claim.lang)("past") &&
    !NOT_YET.some(cuesIn(claim.text, claim.lang)) &&
    NOT_YET.some(holds) &&
    // People drop the "I" of "I went to the bank".
    ![clause.text, `I ${clause.text}`].some((text) =>
      cuesIn(text, clause.lang)("past"),
    )
  );
}

/**
 * Whether a written sentence keeps to what its sources say: it adds few words and no decision, and of each clause that it tells
 * it keeps the number, the negation, the doubt and the time. Words alone cannot judge a source in another language.
 */
export function isFaithful(
  claim: Passage,
  sources: SourceLine[],
  { unsaid, settles }: Leeway,
): boolean {
  if (sources.some(({ lang }) => isForeign(lang, claim.lang))) return true;
  const words = wordsOf(claim);

  const clauses = sources.flatMap(({ text, lang }, at) =>
    clausesOf(text, lang)
      .map((clause) => ({ text: clause, lang }))
      // An answer takes its subject from the question before it.
      .filter((clause) => at === 0 || !isAsking(clause)),
  );
  const said = sources.flatMap(({ text, known }) =>
    wordsOf({ text: `${text} ${known ?? ""}`, lang: claim.lang }),
  );
  const added = words.filter((word) => !isAmong(word, said));
  // A task or a decision may need a verb of the writer's own.
  const allowed = Math.max(
    settles && words.length > 2 ? 1 : 0,
    Math.min(MOST_UNSAID, unsaid * words.length),
  );

  if (added.length > allowed || added.some(isOfExamples)) return false;

  const decides = ({ text, lang }: Passage) =>
    (["decided", "resolve"] as const).some(cuesIn(text, lang));
  if (!settles && claimsDecision(claim) && !sources.some(decides)) return false;

  return clauses
    .filter((clause) => wordsOf(clause).length > 1 && tells(claim, clause))
    .every(
      (clause) =>
        !isHastened(claim, clause) &&
        // A number from another sentence may have taken the place of its own.
        !(
          tells(claim, clause, NEARLY_WHOLE) &&
          hasForeignNumber(clause, [claim]) &&
          hasForeignNumber(claim, [clause])
        ) &&
        (!isNegated(clause.text) || isNegated(claim.text)) &&
        (settles || !isTentative(clause) || isTentative(claim)),
    );
}
