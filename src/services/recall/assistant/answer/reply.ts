import type { Quote } from "@/models";
import type { Embeddings } from "@/services/ai/embeddings";
import {
  createSourceFinder,
  isNegated,
  type SourceLine,
} from "@/services/ai/writer";
import {
  inReadersScript,
  joinSentences,
  splitSentences,
} from "@/services/text";
import { CJK } from "@/services/text/characters";
import { hasNumber } from "@/services/text/numbers";
import { logged } from "@/utils";

import { markKeywords } from "../question/keywords";
import { dayInWords } from "../wording";

import { NO_ANSWER, type Brief } from "./prompt";

const MOST_SENTENCES = 4;
const MOST_SOURCES = 8;
const LOOKAHEAD = 12;
const CITATION =
  /[ \t]*(?:\[\^?\d[\d,;\s–-]*\]|【[^】\n]{1,20}】|\((?:entry|quote|source)s? [\d,\s]+\))/gi;
const MARKUP = /^[ \t]*(?:[-*•]|\d{1,2}\)|#+)[ \t]+|\*\*|^[ \t]*Answer:/gm;
/** A lone "Yes." can be checked only with the sentence after it. */
const BARE_REPLY = /^\S{1,5}[.!。！]$/;

/** Models also say in their own words that they found no answer. */
const DECLINES = new RegExp(
  [
    NO_ANSWER,
    "(?:not|n't) (?:specif|mention|provid|stated)|no (?:information|mention)",
    "nicht (?:erwähnt|angegeben|genannt)|keine (?:Information|Angabe)|unbekannt",
    "no (?:se )?(?:menciona|especifica|contienen? información|hay información)|desconocido",
    "pas (?:mentionné|précisé)|aucune information|non (?:è )?(?:specificat|menzionat)|não (?:é |foi )?(?:mencionad|especificad)",
    "未知|[未没沒]有?提[到及供]|[无無]法[确確]定|不明|記載されていません|알 수 없|언급되지",
  ].join("|"),
  "i",
);
const IS_PLAIN_WORD = new RegExp(`^(?:\\p{Ll}{3,}$|[${CJK}])`, "u");
const YES = /^(?:yes|ja|s[ií]|sì|oui|sim|是的?|はい|네)[,.!，、。]/i;

/** `sentences` passed the checks. `isRefused` means that the model found no answer in the quotes. */
export interface Written {
  sentences: string[];
  isRefused: boolean;
}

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
          known: `${speaker ?? ""} ${known}`,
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
  const passages = quotes.map((quote) => sourceLinesOf(quote, lang, asked));
  const amongSentences = createSourceFinder(embeddings, passages.flat());
  const amongPassages = createSourceFinder(
    embeddings,
    passages.flatMap((lines) =>
      lines.length
        ? { ...lines[0], text: joinSentences(lines.map(({ text }) => text)) }
        : [],
    ),
  );
  async function faultOf(text: string) {
    const options = { people, most: MOST_SOURCES };
    const { fault } = await amongSentences({ text, lang }, options);
    // "The 24th" shares no word with the sentence that says "twenty fourth", but may with its passage.
    return fault === "numbers"
      ? (await amongPassages({ text, lang }, options)).fault
      : fault;
  }
  const isDeniedLater = endsInDenial(passages, brief);
  const sentences: string[] = [];
  let reply = "";
  let taken = 0;
  let isRefused = false;
  let checking = Promise.resolve();

  async function check(sentence: string) {
    if (DECLINES.test(sentence) && !sentences.length) isRefused = true;
    const text = inReadersScript(sentence, lang, lang);
    if (
      isRefused ||
      DECLINES.test(text) ||
      sentences.includes(text) ||
      sentences.length === MOST_SENTENCES
    )
      return;
    // A sentence that cannot be checked is not shown.
    const fault = await faultOf(text).catch(logged("answer check", "meaning"));
    if (fault || (YES.test(text) && isDeniedLater)) return;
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
