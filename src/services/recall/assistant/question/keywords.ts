import { HANGUL, HIRAGANA, oneOf } from "@/services/text/characters";
import { stopWords } from "@/services/text/content-words";
import { baseLanguage } from "@/utils";

import {
  markRanges,
  searchKey,
  stemOf,
  termsOf,
  type PlacedTerm,
} from "../../search";

import { ASKING_WORDS } from "./phrasing";

const SPACED_LANGUAGES = ["en", "es", "fr", "de", "pt", "it"];
const IS_HIRAGANA = oneOf(HIRAGANA);
const IS_HANGUL = oneOf(HANGUL);

export interface Keyword {
  /** One folded word, or one or two characters. */
  terms: string[];
  isWord: boolean;
  weight: number;
}

const fillerSets = new Map<string, Set<string>>();

export function fillersOf(lang: string) {
  if (!fillerSets.has(lang))
    fillerSets.set(
      lang,
      new Set(
        [...stopWords(lang), ...(ASKING_WORDS[lang]?.split(" ") ?? [])].map(
          (word) => searchKey(word).replaceAll(" ", ""),
        ),
      ),
    );
  return fillerSets.get(lang)!;
}

/** A question is too short for letter statistics, but is rich in function words. */
export function languageOf(
  text: string,
  terms: PlacedTerm[],
  nativeLang: string,
) {
  const own = baseLanguage(nativeLang);
  const [best] = SPACED_LANGUAGES.map((lang) => ({
    lang,
    count:
      terms.filter(
        (term) => term.text.length > 1 && fillersOf(lang).has(term.text),
      ).length + (lang === own ? 0.5 : 0),
  })).sort((a, b) => b.count - a.count);
  if (best.count >= terms.filter(({ kind }) => kind === "character").length / 2)
    return best.lang;
  if (IS_HANGUL.test(text)) return "ko";
  return IS_HIRAGANA.test(text) || own === "ja" ? "ja" : "zh";
}

/** Words, and pairs of characters where words have no spaces. Hiragana spell Japanese grammar, and are left out. */
export function keywordsOf(text: string, lang: string): Keyword[] {
  const fillers = fillersOf(lang);
  const found: string[][] = [];
  const words = new Set<string>();
  let run: string[] = [];
  function endRun() {
    // A Korean word starts with its stem.
    if (lang === "ko") run = run.slice(0, run.length > 3 ? 3 : 2);
    if (lang === "ko" && fillers.has(run.slice(0, 2).join(""))) run = [];
    if (run.length === 1) found.push(run);
    for (let at = 1; at < run.length; at++) found.push([run[at - 1], run[at]]);
    run = [];
  }
  for (const { text: term, kind, start } of termsOf(text)) {
    const isGrammar =
      IS_HIRAGANA.test(text[start]) || (lang === "ja" && fillers.has(term));
    if (kind === "character" && !isGrammar) run.push(term);
    else endRun();
    if (kind === "word" && /..|\d/.test(term) && !fillers.has(term))
      words.add(term);
  }
  endRun();
  const pairs = found.filter(
    (terms) =>
      !fillers.has(terms.join("")) &&
      (lang !== "zh" || !terms.every((term) => fillers.has(term))),
  );
  return [
    ...[...words].map((word) => ({ terms: [word], isWord: true, weight: 1 })),
    ...pairs.map((terms) => ({
      terms,
      isWord: false,
      // Such a pair more often straddles two words than spells one.
      weight:
        lang === "zh" && terms.some((term) => fillers.has(term)) ? 0.3 : 1,
    })),
  ];
}

/** Gives a function that marks a question's keywords in a text, in any of their forms. */
export function markKeywords(question: string, nativeLang: string) {
  const lang = languageOf(question, termsOf(question), nativeLang);
  const wanted = new Set(
    keywordsOf(question, lang)
      .filter(({ weight }) => weight === 1)
      .map(({ terms, isWord }) =>
        isWord ? stemOf(terms[0], lang) : terms.join(""),
      ),
  );
  return (text: string) =>
    markRanges(
      text,
      termsOf(text).flatMap((term, at, terms) => {
        const next = terms[at + 1];
        if (term.kind === "word")
          return wanted.has(stemOf(term.text, lang)) ? term : [];
        if (next && wanted.has(term.text + next.text))
          return { start: term.start, end: next.end };
        return wanted.has(term.text) ? term : [];
      }),
    );
}
