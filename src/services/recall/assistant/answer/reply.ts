import type { Quote } from "@/models";
import type { Embeddings } from "@/services/ai/embeddings";
import {
  createSourceFinder,
  isNegated,
  type SourceLine,
} from "@/services/ai/writer";
import { inReadersScript, splitSentences } from "@/services/text";
import { hasNumber } from "@/services/text/numbers";
import { logged } from "@/utils";

import { dayInWords, joinSentences } from "../wording";

import { NO_ANSWER, type Brief } from "./prompt";

const MOST_SENTENCES = 4;
const MOST_SOURCES = 8;
const LOOKAHEAD = 12;
const CITATION =
  /[ \t]*(?:\[\^?\d[\d,;\s–-]*\]|【[^】\n]{1,20}】|\((?:entry|quote|source)s? [\d,\s]+\))/gi;
const MARKUP = /^[ \t]*(?:[-*•]|\d{1,2}\)|#+)[ \t]+|\*\*|^[ \t]*Answer:/gm;
/** A lone "Yes." can be checked only with the sentence after it. */
const BARE_REPLY = /^\S{1,5}[.!。！]$/;

/** `sentences` passed the checks. `isRefused` means that the model found no answer in the quotes. */
export interface Written {
  sentences: string[];
  isRefused: boolean;
}

/** An answer repeats the question's words, as "Sam owes you money" does. Its names and numbers must still be in the diary. */
function plainWordsAsked({ question, lang, basis }: Brief) {
  if (basis !== "quotes") return "";
  const words = question
    .split(/[\s,.?!¿¡]+/)
    .filter((word) => /^\p{Ll}{3,}$/u.test(word));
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
          known: `${speaker ?? ""} ${known}`,
        })),
    ),
    ...(note ? [{ text: note.text, lang: answerLang, known }] : []),
  ];
}

/** A reply's sentences, without whatever citations and markup the model gave them. */
function sentencesOf(reply: string) {
  const sentences = splitSentences(
    reply.replace(CITATION, "").replace(MARKUP, ""),
  )
    .map((sentence) => sentence.trim())
    .filter(Boolean);
  return BARE_REPLY.test(sentences[0] ?? "")
    ? [joinSentences(sentences.slice(0, 2)), ...sentences.slice(2)]
    : sentences;
}

/** Takes a reply piece by piece, and reports its sentences as each passes the checks. */
export function createReplyReader(
  embeddings: Embeddings,
  brief: Brief,
  onSentences?: (sentences: string[]) => void,
) {
  const { quotes, lang, people } = brief;
  const asked = plainWordsAsked(brief);
  const findSources = createSourceFinder(
    embeddings,
    quotes.flatMap((quote) => sourceLinesOf(quote, lang, asked)),
  );
  const sentences: string[] = [];
  let reply = "";
  let taken = 0;
  let isRefused = false;
  let checking = Promise.resolve();

  async function check(sentence: string) {
    if (sentence.includes(NO_ANSWER) && !sentences.length) isRefused = true;
    const text = inReadersScript(sentence, lang, lang);
    if (
      isRefused ||
      text.includes(NO_ANSWER) ||
      sentences.includes(text) ||
      sentences.length === MOST_SENTENCES
    )
      return;
    // A sentence that cannot be checked is not shown.
    const found = await findSources(
      { text, lang },
      { people, most: MOST_SOURCES },
    ).catch(logged("answer check", null));
    if (!found || found.fault) return;
    sentences.push(text);
    onSentences?.([...sentences]);
  }

  function take(finished: string[]) {
    for (const sentence of finished.slice(taken))
      checking = checking.then(() => check(sentence));
    taken = Math.max(taken, finished.length);
  }

  return {
    read(piece: string) {
      reply += piece;
      // Only what follows a full stop shows whether it ends a sentence.
      const all = sentencesOf(reply);
      take(all.slice(0, (all.at(-1)?.length ?? 0) < LOOKAHEAD ? -2 : -1));
    },
    /** Half a sentence can say the opposite of the whole, so the end of a reply that was cut off is dropped. */
    async end(wasCutOff: boolean): Promise<Written> {
      if (!wasCutOff) take(sentencesOf(reply));
      await checking;
      // The writer is stopped at its word for "no answer", which leaves its reply empty.
      return {
        sentences,
        isRefused: isRefused || (!wasCutOff && !reply.trim()),
      };
    },
  };
}
