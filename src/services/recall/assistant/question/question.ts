import { baseLanguage, yieldThread } from "@/utils";
import { stopWords } from "@/services/ai/writer";

import { searchKey, termsOf, type PlacedTerm } from "../../search";
import { readDays, readersFor, type DaySpan } from "../dates/dates";

import { ABOUT_ME, ASKING_WORDS, SAME_PERSON, SAME_SUBJECT } from "./phrasing";

const SPACED_LANGUAGES = ["en", "es", "fr", "de", "pt", "it"];
const MOST_KEYWORDS = 16;
const INHERITED_WEIGHT = 0.7;
const HIRAGANA = /[\u3041-\u3096]/;

export interface Keyword {
  /** One folded word, or one or two characters. */
  terms: string[];
  isWord: boolean;
  weight: number;
}

export interface Question {
  lang: string;
  /** The question without its names and dates, which would drown its meaning. */
  subject: string;
  keywords: Keyword[];
  /** The labels of the speakers that it names, and the words that name them. */
  speakers: string[];
  names: string[][];
  isAboutMe: boolean;
  days: DaySpan | null;
}

export interface Setting {
  nativeLang: string;
  todayKey: string;
  /** Every speaker's label that is a name. */
  labels: string[];
}

const fillerSets = new Map<string, Set<string>>();

function fillersOf(lang: string) {
  if (!fillerSets.has(lang))
    fillerSets.set(
      lang,
      new Set(
        [...stopWords(lang), ...ASKING_WORDS[lang].split(" ")].map((word) =>
          searchKey(word).replaceAll(" ", ""),
        ),
      ),
    );
  return fillerSets.get(lang)!;
}

/** A question is too short for letter statistics, but is rich in function words. */
function languageOf(text: string, terms: PlacedTerm[], nativeLang: string) {
  const own = baseLanguage(nativeLang);
  const [best] = SPACED_LANGUAGES.map((lang) => ({
    lang,
    count:
      terms.filter((term) => fillersOf(lang).has(term.text)).length +
      (lang === own ? 0.5 : 0),
  })).sort((a, b) => b.count - a.count);
  if (best.count >= terms.filter(({ kind }) => kind === "character").length / 2)
    return best.lang;
  if (/[\uac00-\ud7a3]/.test(text)) return "ko";
  return HIRAGANA.test(text) || own === "ja" ? "ja" : "zh";
}

/** Where a label, or one word of it, stands in the question. */
function findName(
  text: string,
  terms: PlacedTerm[],
  label: string,
  lang: string,
) {
  const whole = termsOf(label).filter(({ kind }) => kind !== "symbol");
  const parts = whole.filter(
    (term) => term.kind === "word" && term.text.length > 2,
  );
  for (const name of [whole, ...parts.map((part) => [part])]) {
    const at = terms.findIndex((_, from) =>
      name.every((term, step) => terms[from + step]?.text === term.text),
    );
    if (!name.length || at < 0) continue;
    const { start } = terms[at];
    const isCapitalized = at > 0 && text[start] !== text[start].toLowerCase();
    // "Will" is a name only when it is written as one.
    const isDoubtful = name.length === 1 && fillersOf(lang).has(name[0].text);
    if (!isDoubtful || isCapitalized)
      return { label, terms: terms.slice(at, at + name.length) };
  }
  return null;
}

/** Words, and pairs of characters where words have no spaces. Hiragana spell Japanese grammar, and are left out. */
function keywordsOf(text: string, lang: string): Keyword[] {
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
      HIRAGANA.test(text[start]) || (lang === "ja" && fillers.has(term));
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
  ].slice(0, MOST_KEYWORDS);
}

function readQuestion(
  text: string,
  { nativeLang, todayKey, labels }: Setting,
): Question {
  const terms = termsOf(text);
  const lang = languageOf(text, terms, nativeLang);
  const matches = labels.flatMap(
    (label) => findName(text, terms, label, lang) ?? [],
  );
  // "Anna Berg" does not also name Anna Cole.
  const named = matches.filter(
    (one) =>
      !matches.some(
        (other) =>
          other.terms.length > one.terms.length &&
          other.terms.includes(one.terms[0]),
      ),
  );
  let subject = text;
  for (const { start, end } of named.flatMap((name) => name.terms))
    subject =
      subject.slice(0, start) + "\0".repeat(end - start) + subject.slice(end);
  subject = subject.replace(/\0+(?:['’]s\b)?/g, " ");
  const date = readDays(subject, lang, todayKey);
  if (date) subject = subject.replace(date.words, " ");
  return {
    lang,
    subject: subject.replace(/\s+/g, " ").trim(),
    keywords: keywordsOf(subject, lang),
    speakers: named.map(({ label }) => label),
    names: named.map((name) => name.terms.map((term) => term.text)),
    isAboutMe: ABOUT_ME.test(text),
    days: date?.days ?? null,
  };
}

function withSubjectOf(before: Question, now: Question): Question {
  const weight = now.keywords.length ? INHERITED_WEIGHT : 1;
  const inherited = before.keywords.map((keyword) => ({
    ...keyword,
    weight: keyword.weight * weight,
  }));
  return {
    ...now,
    subject: now.keywords.length
      ? `${before.subject} ${now.subject}`
      : before.subject,
    keywords: [...now.keywords, ...inherited].slice(0, MOST_KEYWORDS),
    days: now.days ?? before.days,
  };
}

/** Reads the last of a chat's questions. One that leans on those before it takes from them what it leaves out. */
export function understand(questions: string[], setting: Setting): Question {
  const text = questions[questions.length - 1];
  const now = readQuestion(text, setting);
  const hasWho = now.speakers.length > 0 || now.isAboutMe;
  // Characters come in overlapping pairs, so twice as many say as much.
  const size = now.keywords.reduce(
    (sum, { isWord, weight }) => sum + (isWord ? 1 : weight / 2),
    0,
  );
  const keepsPerson = SAME_PERSON.test(text);
  const keepsSubject = SAME_SUBJECT.test(text)
    ? size <= (hasWho ? 1 : 2)
    : size <= (keepsPerson ? 1 : 0) && !hasWho && !now.days;
  if (questions.length === 1 || !(keepsPerson || keepsSubject)) return now;

  const before = understand(questions.slice(0, -1), setting);
  const { speakers, names, isAboutMe } = hasWho ? now : before;
  return {
    ...(keepsSubject ? withSubjectOf(before, now) : now),
    speakers,
    names,
    isAboutMe,
  };
}

let isPrepared = false;

/** Loads the word lists and the date reader one by one, which at once would hold up the screen. */
export async function prepareToUnderstand() {
  if (isPrepared) return;
  for (const lang of Object.keys(ASKING_WORDS)) {
    fillersOf(lang);
    await yieldThread();
  }
  readersFor("en");
  await yieldThread();
  isPrepared = true;
}
