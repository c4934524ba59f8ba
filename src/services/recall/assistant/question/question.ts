import { yieldThread } from "@/utils";

import { termsOf, type PlacedTerm } from "../../search";
import { readDays, readersFor, type DaySpan } from "../dates/dates";

import { fillersOf, keywordsOf, languageOf, type Keyword } from "./keywords";
import {
  ABOUT_ME,
  ASKING_WORDS,
  GOES_ON,
  INTENTS,
  OWED_TO_ME,
  RELATIVE_TIME,
  SAME_PERSON,
  SAME_SUBJECT,
  type Intent,
} from "./phrasing";

const MOST_KEYWORDS = 16;
const INHERITED_WEIGHT = 0.7;

export interface Question {
  text: string;
  lang: string;
  /** The question without its names and dates, which would drown its meaning. */
  subject: string;
  keywords: Keyword[];
  /** What kind of thing is asked for, where the diary keeps such things. */
  intent: Intent | null;
  /** The keywords without those that name the intent. */
  topic: Keyword[];
  /** The labels of the speakers that it names, and the words that name them. */
  speakers: string[];
  names: string[][];
  isAboutMe: boolean;
  days: DaySpan | null;
  /** The earlier question that it leans on. */
  follows: string | null;
}

/** The question as it was typed, after the one that it leans on. */
export const inFull = ({
  follows,
  text,
}: Pick<Question, "follows" | "text">) =>
  follows ? `${follows} ${text}` : text;

interface Setting {
  nativeLang: string;
  todayKey: string;
  /** Every speaker's label that is a name. */
  labels: string[];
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
  const intent =
    (Object.keys(INTENTS) as Intent[]).find((kind) =>
      INTENTS[kind].test(subject),
    ) ?? null;
  const date = readDays(subject, lang, todayKey, {
    isAhead: intent === "todos",
  });
  if (date) subject = subject.replace(date.words, " ");
  const isOwed = OWED_TO_ME.asked.test(subject);
  const keywordsIn = (words: string) =>
    keywordsOf(
      isOwed && lang === "en" ? words.replace(OWED_TO_ME.asked, "lent") : words,
      lang,
    ).slice(0, MOST_KEYWORDS);
  const topic = keywordsIn(
    intent ? subject.replace(new RegExp(INTENTS[intent], "gi"), " ") : subject,
  );
  // "In August" may be when a thing was said, or what was said of a plan.
  const saidAhead =
    date && !/\d/.test(date.words) && !RELATIVE_TIME.test(date.words)
      ? keywordsIn(date.words)
      : [];
  return {
    text,
    lang,
    subject: isOwed ? OWED_TO_ME.said : subject.replace(/\s+/g, " ").trim(),
    keywords: [...keywordsIn(subject), ...(topic.length ? saidAhead : [])],
    intent,
    topic,
    follows: null,
    speakers: named.map(({ label }) => label),
    names: named.map((name) => name.terms.map((term) => term.text)),
    isAboutMe: ABOUT_ME.test(text),
    days: date?.days ?? null,
  };
}

function withSubjectOf(before: Question, now: Question): Question {
  const weight = now.keywords.length ? INHERITED_WEIGHT : 1;
  const joined = (own: Keyword[], inherited: Keyword[]) =>
    [
      ...own,
      ...inherited.map((keyword) => ({
        ...keyword,
        weight: keyword.weight * weight,
      })),
    ].slice(0, MOST_KEYWORDS);
  return {
    ...now,
    subject: now.keywords.length
      ? `${before.subject} ${now.subject}`
      : before.subject,
    keywords: joined(now.keywords, before.keywords),
    intent: now.keywords.length ? now.intent : before.intent,
    topic: joined(now.topic, before.topic),
    days: now.days ?? before.days,
  };
}

/** Reads the last of a chat's questions. One that cannot stand alone takes what it lacks from those before it. */
export function understand(questions: string[], setting: Setting): Question {
  const text = questions[questions.length - 1];
  const now = readQuestion(text, setting);
  const hasWho = now.speakers.length > 0 || now.isAboutMe;
  // Characters come in overlapping pairs, so twice as many say as much.
  const size = now.keywords.reduce(
    (sum, { isWord, weight }) => sum + (isWord ? 1 : weight / 2),
    0,
  );
  const keepsPerson = SAME_PERSON.test(text) && !now.speakers.length;
  const isBare =
    !size && (GOES_ON.test(text) || !(hasWho || now.days || now.intent));
  const keepsSubject =
    isBare || ((SAME_SUBJECT.test(text) || keepsPerson) && size <= 1);
  if (questions.length === 1 || !(keepsPerson || keepsSubject)) return now;

  const before = understand(questions.slice(0, -1), setting);
  const { speakers, names, isAboutMe } = hasWho && !keepsPerson ? now : before;
  return {
    ...(keepsSubject ? withSubjectOf(before, now) : now),
    speakers,
    names,
    isAboutMe,
    follows: before.text,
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
