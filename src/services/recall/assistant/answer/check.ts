import type { Quote } from "@/models";
import type { Embeddings } from "@/services/ai/embeddings";
import {
  contentWords,
  createSourceFinder,
  foreignFact,
  isInLanguage,
  isNegated,
  shareAmong,
  type SourceLine,
} from "@/services/ai/writer";
import { joinSentences, splitSentences } from "@/services/text";
import { CJK } from "@/services/text/characters";
import { hasNumber } from "@/services/text/numbers";
import { baseLanguage, dot, isForeign } from "@/utils";

import { markKeywords } from "../question/keywords";
import { RELATIVE_TIME } from "../question/phrasing";
import { dayInWords } from "../wording";

import { calendarWordsOf } from "./calendar-words";
import { datesIn } from "./dated";
import { pointedPassage } from "./pointed";
import type { Brief } from "./prompt";
import { overridingPassage } from "./taken-back";

const MOST_SOURCES = 8;
const LEAST_COSINE_ABROAD = 0.33;
const IS_PLAIN_WORD = new RegExp(`^(?:\\p{Ll}{3,}$|[${CJK}])`, "u");
const YES = /^(?:yes|ja|s[ií]|sì|oui|sim|是的?|はい|네)[,.!，、。]/i;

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
    YES.test(text) ||
    isNegated(text) ||
    /^(?:no|nein|non|não)\b/i.test(text) ||
    hasNumber({ text, lang })
  )
    return false;
  const asked = contentWords(question, lang);
  const said = new Set(
    own.flatMap((line) => contentWords(`${line.text} ${line.known}`, lang)),
  );
  return !contentWords(text, lang).some(
    (word) => said.has(word) && !asked.includes(word),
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
export type Verdict =
  | { is: "sound" | "unsound" }
  /** It only turns the question round. */
  | { is: "empty" }
  /** It cannot be shown, but `quote` holds what it meant to say, or what has since taken its place. */
  | { is: "misworded" | "outdated"; quote: Quote };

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
    const [own, ...others] =
      (await embeddings.embed([text, ...lines.map((line) => line.text)])) ?? [];
    return others.some((other) => dot(own, other) >= LEAST_COSINE_ABROAD)
      ? null
      : "meaning";
  }

  async function faultOf(text: string) {
    if (lines.every(isAbroad)) return faultAbroad(text);
    const options = { people, most: MOST_SOURCES };
    const { fault } = await amongSentences({ text, lang }, options);
    // "The 24th" shares no word with the sentence that says "twenty fourth", but may with its passage.
    return fault === "numbers"
      ? (await amongPassages({ text, lang }, options)).fault
      : fault;
  }
  const isDeniedLater = endsInDenial(passages, brief);

  return async (text: string): Promise<Verdict> => {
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
  };
}
