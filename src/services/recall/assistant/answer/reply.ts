import type { Quote } from "@/models";
import type { Embeddings } from "@/services/ai/embeddings";
import { isNegated } from "@/services/ai/writer";
import {
  inReadersScript,
  joinSentences,
  splitSentences,
} from "@/services/text";
import { CJK } from "@/services/text/characters";
import { logged } from "@/utils";

import { createAnswerCheck, type Verdict } from "./check";
import { NO_ANSWER, type Brief } from "./prompt";

const MOST_SENTENCES = 4;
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
    "(?:not|n't) (?:specif|mention|provid|stated|indicat|know)|(?:no|have) (?:information|mention)",
    "nicht (?:erwähnt|angegeben|genannt)|keine (?:Information|Angabe)|unbekannt|weiß (?:es )?nicht",
    "no (?:se )?(?:menciona|especifica|indica|lo sé|contienen? información|hay información)|desconocido",
    "pas (?:mentionné|précisé)|aucune information|non (?:è )?(?:specificat|menzionat)|não (?:é |foi )?(?:mencionad|especificad)",
    "未知|[没沒]有相[关關]|不[详詳]|不清楚|不知道|[未没沒]有?提[到及供]|[无無]法[确確]定|不明|記載されていません|알 수 없|언급되지",
  ].join("|"),
  "i",
);
const ABOUT_THE_DIARY =
  /\b(?:entries|diary|mention|specif|eintr[aä]g|tagebuch|erwähn|entradas|diario|mencion|menzion|entrées)|[记記][录錄]|日[记記]|提[到及]|記載|언급/i;
const declines = (text: string) =>
  DECLINES.test(text) || (isNegated(text) && ABOUT_THE_DIARY.test(text));
const ENGLISH_YES_OR_NO = new RegExp(`^(?:yes|no), (?=[${CJK}])`, "i");
/** `sentences` passed the checks. `isRefused` means that the model found no answer in the quotes. */
export interface Written {
  sentences: string[];
  isRefused: boolean;
  /** Why its first sentence is not shown. */
  failure?: Verdict;
  /** The quote that its first sentence rests on, whether or not that still holds. */
  source?: Quote;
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
  const { lang } = brief;
  const judge = createAnswerCheck(embeddings, brief);
  const sentences: string[] = [];
  let reply = "";
  let taken = 0;
  let isRefused = false;
  let failure: Verdict | undefined;
  let source: Quote | undefined;
  let checking = Promise.resolve();

  async function check(sentence: string) {
    const text = inReadersScript(
      sentence.replace(ENGLISH_YES_OR_NO, ""),
      lang,
      lang,
    );
    if (declines(text) && !sentences.length) isRefused = true;
    if (
      isRefused ||
      declines(text) ||
      sentences.includes(text) ||
      sentences.length === MOST_SENTENCES
    )
      return;
    // A sentence that cannot be checked is not shown.
    const verdict = await judge(text).catch(
      logged<Verdict>("answer check", { is: "unsound" }),
    );
    source ??= verdict.source;
    if (verdict.is === "empty" && !sentences.length) isRefused = true;
    if (verdict.is !== "sound") {
      failure ??= verdict;
      return;
    }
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
        failure,
        source,
        isRefused: isRefused || (!wasCutOff && !reply.trim()),
      };
    },
  };
}
