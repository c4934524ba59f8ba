import type * as Budoux from "budoux";

import { INTERFACE_LANGUAGE_CODES } from "@/constants";
import { baseLanguage } from "@/utils";
import { splitSentences, toSimplified } from "@/services/text";
import { searchKey, stemOf } from "@/services/recall/search";
import { fold, stopWords } from "@/services/ai/writer";
import { HAN, HANGUL, KATAKANA } from "@/services/text/characters";

/** Elsewhere, function words could not be told from the rest. */
export const WORD_LANGUAGES = INTERFACE_LANGUAGE_CODES.map(baseLanguage);

const JAPANESE_NOUN = new RegExp(
  `[${HAN}々]{2,4}|(?!ー)[${KATAKANA}]{3,}`,
  "g",
);
const HAN_RUN = new RegExp(`[${HAN}]+`, "g");
const HANGUL_RUN = new RegExp(`[${HANGUL}]+`, "g");
const JAPANESE_TITLE = /^(?:さん|くん|ちゃん|様|氏)/;
const KOREAN_PARTICLE =
  /(?:에서는?|에게|으로|부터|까지|[은는이가을를에의와과도로])$/;
const KOREAN_VERB = /[다요까죠고서며면게지한할던된될하있없했었았]$/;
const CHINESE_GRAMMAR = /[的了着吗呢吧这那我你他她它们是在不很也都就和把被个]/;
const COUNTING = /^[一二两三四五六七八九十百千万]/;

let chineseParser: Budoux.Parser | undefined;

// The package's entry also loads an HTML library and four other languages.
function loadChineseParser() {
  const { Parser } =
    require("../../../../node_modules/budoux/dist/parser.js") as typeof Budoux;
  return new Parser(
    require("../../../../node_modules/budoux/dist/data/models/zh-hans.js")
      .model,
  );
}

function chineseWords(text: string) {
  chineseParser ??= loadChineseParser();
  return (text.match(HAN_RUN) ?? []).flatMap((run) => {
    let at = 0;
    // The parser reads Simplified; the word is taken as it was written.
    return chineseParser!.parse(toSimplified(run)).flatMap((word) => {
      const written = run.slice(at, (at += word.length));
      const isWord =
        /^.{2,4}$/.test(word) &&
        !CHINESE_GRAMMAR.test(word) &&
        !COUNTING.test(word);
      return isWord && !stopWords("zh").has(word) ? written : [];
    });
  });
}

const japaneseWords = (text: string) =>
  [...text.matchAll(JAPANESE_NOUN)].flatMap(({ 0: word, index }) =>
    COUNTING.test(word) || JAPANESE_TITLE.test(text.slice(index + word.length))
      ? []
      : word,
  );

/** Nouns, which a particle gives away. */
const koreanWords = (text: string) =>
  (text.match(HANGUL_RUN) ?? []).flatMap((written) => {
    const noun = written.replace(KOREAN_PARTICLE, "");
    const isNoun =
      noun !== written && noun.length > 1 && !KOREAN_VERB.test(noun);
    return isNoun && !stopWords("ko").has(written) ? noun : [];
  });

const spacedWords = (text: string, lang: string) =>
  splitSentences(text).flatMap((sentence) =>
    (sentence.match(/[A-Za-zÀ-ÖØ-öø-ž]+/g) ?? []).flatMap((word, at) => {
      // A capital marks a name, except on a German noun. On the first word it could be either.
      const isName = word !== word.toLowerCase() && (lang !== "de" || at === 0);
      return word.length < 4 || isName ? [] : word;
    }),
  );

const CUTTERS: Record<string, (text: string, lang: string) => string[]> = {
  zh: chineseWords,
  ja: japaneseWords,
  ko: koreanWords,
};

/** The words of a line that are worth learning, as they are written there. */
export const wordsToLearn = (text: string, lang: string) =>
  (CUTTERS[lang] ?? spacedWords)(text, lang).filter(
    (word) => !stopWords(lang).has(fold(word)),
  );

export const samenessOf = (term: string, lang: string) =>
  stemOf(searchKey(term), lang);
