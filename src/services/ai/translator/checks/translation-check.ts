import { weekdaysIn } from "@/services/text/weekdays";
import { baseLanguage, dot } from "@/utils";
import type { Embeddings } from "@/services/ai/embeddings";
import {
  fold,
  hasEnglishName,
  hasForeignNumber,
  isInLanguage,
  loops,
  lengthInLetters,
  type Fault,
  type Passage,
} from "@/services/ai/writer";

import type { EarlierLine } from "../prompts";

import { withClockDigits } from "./clock-times";
import { hasRemark } from "./remarks";

/** Up to this length a text is a word or a set phrase. It may be the same in two languages, and its vector says little. */
const PHRASE_LENGTH = 28;
const CLAUSE_LENGTH = 30;
const SENTENCE_LENGTH = 50;
const SENTENCE_COSINE = 0.45;

/** Idioms and greetings are far from their translations, so the bar rises with the length. */
const leastCosine = (length: number) =>
  SENTENCE_COSINE * Math.min(1, length / SENTENCE_LENGTH);

/** Whether the reply has an earlier line in it, in either language, which was not said again. */
const repeatsEarlier = (
  reply: string,
  source: string,
  earlier: EarlierLine[],
) =>
  earlier.some(
    ({ text, translation }) =>
      !source.includes(text) &&
      [text, translation?.text ?? ""].some(
        (piece) =>
          reply.includes(piece) &&
          lengthInLetters(piece) >
            (reply.startsWith(`${piece} `) ? PHRASE_LENGTH / 2 : PHRASE_LENGTH),
      ),
  );

/** Whether two texts have a run of at least this many Latin letters' worth in common. */
function shareRun(text: string, other: string, length: number) {
  const span = Math.ceil((length * text.length) / (lengthInLetters(text) || 1));
  for (let at = 0; at + span <= text.length; at++)
    if (other.includes(text.slice(at, at + span))) return true;
  return false;
}

/** Whether the reply has taken a clause from an earlier translation, though their sources have nothing in common. */
const borrowsClause = (reply: string, source: string, earlier: EarlierLine[]) =>
  earlier.some(
    ({ text, translation }) =>
      translation &&
      shareRun(reply, translation.text, CLAUSE_LENGTH) &&
      !shareRun(source, text, CLAUSE_LENGTH / 2),
  );

function changesNumbers(...pair: [Passage, Passage]) {
  const [a, b] = pair.map((passage) => ({
    ...passage,
    text: withClockDigits(passage),
  }));
  return hasForeignNumber(a, [b]) || hasForeignNumber(b, [a]);
}

/** Whether one text names a day of the week that the other lacks. In Portuguese, those names are also "second" to "sixth". */
const hasOwnWeekday = (text: Passage, other: Passage) =>
  baseLanguage(text.lang) !== "pt" &&
  [text, other].every(({ lang }) => hasEnglishName(lang)) &&
  weekdaysIn(text).some((day) => !weekdaysIn(other).includes(day));

/** Why a translation may not be shown, or null. `earlier` is what the model was given beside its source. */
export async function checkTranslation(
  embeddings: Embeddings,
  translation: Passage,
  source: Passage,
  earlier: EarlierLine[] = [],
): Promise<Fault | null> {
  const length = lengthInLetters(translation.text);
  const expected = lengthInLetters(source.text);
  if (!length || length > expected * 2.2 + 20 || length < expected * 0.4 - 6)
    return "length";
  const isPhrase = expected <= PHRASE_LENGTH;
  const isCopy = !isPhrase && fold(translation.text) === fold(source.text);
  const isAcronym = isPhrase && /^[A-Z]+[.。]?$/.test(translation.text);
  if (
    isCopy ||
    !(isAcronym || isInLanguage(translation.text, translation.lang))
  )
    return "script";
  if (hasRemark(translation.text, source.text)) return "remark";
  if (
    loops(translation.text, source.text) ||
    repeatsEarlier(translation.text, source.text, earlier) ||
    borrowsClause(translation.text, source.text, earlier)
  )
    return "repetition";
  if (changesNumbers(translation, source)) return "numbers";
  if (hasOwnWeekday(translation, source) || hasOwnWeekday(source, translation))
    return "names";
  if (isPhrase && length <= PHRASE_LENGTH) return null;
  const vectors = await embeddings.embed([translation.text, source.text]);
  return vectors &&
    dot(vectors[0], vectors[1]) < leastCosine(Math.max(length, expected))
    ? "meaning"
    : null;
}
