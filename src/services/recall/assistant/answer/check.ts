import type { Quote } from "@/models";
import type { Embeddings } from "@/services/ai/embeddings";
import {
  contentWords,
  createSourceFinder,
  fold,
  foreignFact,
  isInLanguage,
  isNegated,
  shareAmong,
  stopWords,
  type SourceLine,
} from "@/services/ai/writer";
import { joinSentences, splitSentences } from "@/services/text";
import { CJK } from "@/services/text/characters";
import { hasNumber, mayHaveNumber } from "@/services/text/numbers";
import { baseLanguage, dot, isForeign } from "@/utils";

import { markKeywords } from "../question/keywords";
import {
  ASKS_AMOUNT,
  ASKS_NAME,
  RELATIVE_TIME,
  YES,
  YES_OR_NO,
} from "../question/phrasing";
import { dayInWords } from "../wording";

import { calendarWordsOf } from "./calendar-words";
import { datesIn } from "./dated";
import { pointedPassage } from "./pointed";
import type { Brief } from "./prompt";
import { overridingPassage, sourcePassage } from "./taken-back";

const MOST_SOURCES = 8;
/** How near in meaning an answer in another language must be to a line, and by how much nearer than its question alone. */
const ABROAD = { cosine: 0.33, gain: 0.095 };
const IS_PLAIN_WORD = new RegExp(`^(?:\\p{Ll}{3,}$|[${CJK}])`, "u");

/** An answer repeats the question's words, as "Sam owes you money" does. Its names and numbers must still be in the diary. */
function plainWordsAsked({ question, lang }: Brief) {
  const words = question
    .split(/[\s,.?!¿¡]+/)
    .filter((word) => IS_PLAIN_WORD.test(word));
  return words
    .filter((text) => !hasNumber({ text, lang }) && !isNegated(text))
    .join(" ");
}

function sourceLinesOf(
  { lines, note, dayKey, title, placeLabel }: Quote,
  answerLang: string,
  asked: string,
): SourceLine[] {
  const known = [dayInWords(dayKey, answerLang), title, placeLabel, asked].join(
    " ",
  );
  return [
    ...lines.flatMap(
      ({ text, lang, speaker, translatedText, translatedLang }) =>
        splitSentences(text).map((sentence) => ({
          text: sentence,
          lang,
          translation: translatedText
            ? { text: translatedText, lang: translatedLang! }
            : null,
          known: [
            speaker,
            known,
            ...datesIn({ text: sentence, lang }, dayKey, answerLang).map(
              ({ date }) => date,
            ),
            isForeign(lang, answerLang)
              ? calendarWordsOf({ text: sentence, lang }, answerLang)
              : "",
          ].join(" "),
        })),
    ),
    ...(note ? [{ text: note.text, lang: answerLang, known }] : []),
  ];
}

/** Whether the last of several passages on the question says "not". A small model may stop reading at the first, and say "Yes". */
function endsInDenial(passages: SourceLine[][], { question, lang }: Brief) {
  const mark = markKeywords(question, lang);
  const onTopic = passages
    .map((lines) =>
      lines.filter(({ text }) => mark(text).some(({ isMatch }) => isMatch)),
    )
    .filter(({ length }) => length);
  return onTopic.length > 1 && isNegated(onTopic.at(-1)!.at(-1)!.text);
}

/** "Your boss is called Boss": whatever it has beyond the question's words is not in the diary. */
function addsNothing(
  text: string,
  lines: SourceLine[],
  { question, lang }: Brief,
) {
  const own = lines.filter((line) => !isForeign(line.lang, lang));
  if (
    own.length < lines.length ||
    YES_OR_NO.test(text) ||
    isNegated(text) ||
    hasNumber({ text, lang })
  )
    return false;
  const asked = contentWords(question, lang);
  const said = new Set(
    own.flatMap((line) => contentWords(`${line.text} ${line.known}`, lang)),
  );
  const told = contentWords(text, lang);
  return (
    told.length > 0 &&
    !told.some((word) => said.has(word) && !asked.includes(word))
  );
}

/** Asked for an amount or a name that was never said, a small model tells something else from the entry. */
function lacksWhatIsAsked(text: string, { question, lang }: Brief) {
  if (ASKS_AMOUNT.test(question)) return !mayHaveNumber({ text, lang });
  const capitalized = text.match(/\p{Lu}\p{L}+/gu) ?? [];
  return (
    ASKS_NAME.test(question) &&
    capitalized.every(
      (word) => question.includes(word) || stopWords(lang).has(fold(word)),
    )
  );
}

/** "Last week", copied from an old entry, would be read from today. */
function isOutOfTime(text: string, { question, quotes, todayKey }: Brief) {
  return (
    RELATIVE_TIME.test(text) &&
    !RELATIVE_TIME.test(question) &&
    !/\d{4}/.test(text) &&
    quotes.some(
      ({ dayKey, text: said }) =>
        dayKey !== todayKey && RELATIVE_TIME.test(said),
    )
  );
}

/** What the quotes make of a written sentence. */
type Finding =
  | { is: "sound" | "unsound" }
  /** It only turns the question round, or tells something else. */
  | { is: "empty" }
  /** It cannot be shown, but `quote` holds what it meant to say, or what has since taken its place. */
  | { is: "misworded" | "outdated"; quote: Quote };

export type Verdict = Finding & { source?: Quote };

/** Gives a function that tells whether the quotes bear out a sentence. */
export function createAnswerCheck(embeddings: Embeddings, brief: Brief) {
  const { quotes, lang, people, question } = brief;
  const asked = plainWordsAsked(brief);
  const passages = quotes.map((quote) => sourceLinesOf(quote, lang, asked));
  const lines = passages.flat();
  const amongSentences = createSourceFinder(embeddings, lines);
  const amongPassages = createSourceFinder(
    embeddings,
    passages.flatMap((passage) =>
      passage.length
        ? {
            ...passage[0],
            text: joinSentences(passage.map(({ text }) => text)),
          }
        : [],
    ),
  );
  const isAbroad = (line: SourceLine) =>
    isForeign(line.lang, lang) && !line.translation;

  /** Words cannot tie an answer to lines in another language, so its facts are sought in all of them, and its meaning in one. */
  async function faultAbroad(text: string) {
    // German gives every noun a capital, as if it were a name.
    const claim = {
      text: baseLanguage(lang) === "de" ? text.toLowerCase() : text,
      lang,
    };
    if (!isInLanguage(text, lang)) return "script";
    const fault = foreignFact(claim, lines, people);
    if (fault) return fault;
    const [asking, answered, ...said] =
      (await embeddings.embed([
        question,
        `${question} ${text}`,
        ...lines.map((line) => line.text),
      ])) ?? [];
    const [nearest] = said.sort((a, b) => dot(b, answered) - dot(a, answered));
    if (!nearest || dot(nearest, answered) < ABROAD.cosine) return "meaning";
    const isExact =
      hasNumber(claim) ||
      (text.match(/\p{Lu}\p{Ll}{3,}/gu) ?? []).some(
        (name) =>
          !question.includes(name) &&
          lines.some((line) => line.text.includes(name)),
      );
    return isExact ||
      dot(nearest, answered) - dot(nearest, asking) >= ABROAD.gain
      ? null
      : "meaning";
  }

  async function faultOf(text: string) {
    const copied = fold(text).replace(/[.!。！]$/, "");
    const original = lines.find(
      (line) => !isNegated(line.text) && fold(line.text).includes(copied),
    );
    // A word or two say too little for their meaning to be compared.
    if (original) return foreignFact({ text, lang }, [original], people);
    if (lines.every(isAbroad)) return faultAbroad(text);
    const options = { people, most: MOST_SOURCES };
    const { fault } = await amongSentences({ text, lang }, options);
    // "The 24th" shares no word with the sentence that says "twenty fourth", but may with its passage.
    return fault === "numbers"
      ? (await amongPassages({ text, lang }, options)).fault
      : fault;
  }
  const isDeniedLater = endsInDenial(passages, brief);

  async function findingOf(text: string): Promise<Finding> {
    if (lacksWhatIsAsked(text, brief)) return { is: "empty" };
    const later = overridingPassage(text, passages, brief);
    const isBare = addsNothing(text, lines, brief);
    if (!isBare && later !== null)
      return { is: "outdated", quote: quotes[later] };
    if (YES.test(text) && isDeniedLater) return { is: "unsound" };
    if (!isBare && !isOutOfTime(text, brief) && !(await faultOf(text)))
      return { is: "sound" };
    const pointed = later ?? pointedPassage(text, passages, brief);
    if (pointed !== null) return { is: "misworded", quote: quotes[pointed] };
    const repeated = shareAmong(
      contentWords(question, lang),
      new Set(contentWords(text, lang)),
    );
    return { is: isBare && repeated > 0.5 ? "empty" : "unsound" };
  }

  return async (text: string): Promise<Verdict> => ({
    ...(await findingOf(text)),
    source: quotes[sourcePassage(text, passages, brief)],
  });
}
