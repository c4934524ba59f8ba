import { INTERFACE_LANGUAGE_CODES, UNKNOWN_LANGUAGE } from "@/constants";
import { languageOfText, languageScores } from "@/services/text";
import { CJK, HAN, HANGUL, KANA, oneOf } from "@/services/text/characters";
import { fold, stopWords } from "@/services/text/content-words";
import { baseLanguage, eachPaced } from "@/utils";

import type { SourceLine } from "../readers/source";

/** The language around a line, and whether that is written in Latin letters. */
export interface Surroundings {
  lang: string;
  isLatin: boolean;
}

const SAMPLE_LENGTH = 1000;
const LEAST_SENDER_SAMPLE = 40;
const NOT_LATIN = oneOf(`\\u0370-\\u1dff${CJK}`, "g");
const LATIN_WORD = /[a-z\u00c0-\u024f]+(?:['’][a-z]+)?/gi;
const IS_HAN = oneOf(HAN);
const KANA_OR_HANGUL = oneOf(KANA + HANGUL);
/** They are said in any language, and their letters fit some rare one best. */
const FILLER =
  /^(?:no|ok|okay|kay|oh|ah|eh|uh|um|h?m+|huh|yeah|(?:ha)+|lol|wow)$/i;
const SMALL_WORD_WITH_ACCENT = /(?:^|[\s¿¡])(?=\S*[ß-öø-ɏ])[a-zß-öø-ɏ]|[¿¡]/;
const CHINESE_GRAMMAR = /[的了是在我你他们們这這吗嗎请請]/;
/** Unlike some of those, these are in no Japanese heading such as 目的 or 完了. */
const NEVER_JAPANESE = /[你妳们們这這吗嗎吧呢么麼很请说說]/;
const LONGEST_JAPANESE_WITHOUT_KANA = 24;
/** Links, and what a chat app writes in place of an attachment. */
const NOT_WORDS =
  /https?:\/\/\S+|^<[^>]*>$|^\[[^\]]{1,12}\]$|^\S+\.\w{3,4} \([^)]+\)$|^\w+ omitted$/g;

/** How much better than its surroundings' language another must fit a line, by the line's words. */
const marginFor = (words: number) =>
  words <= 4 ? 0.2 : words <= 8 ? 0.1 : 0.04;
const MOST_WORDS_TOO_FEW = 2;
const MOST_WORDS_FOR_RARE = 5;
const LEAST_WORDS_TO_TELL = 5;

const count = (text: string, pattern: RegExp) =>
  text.match(pattern)?.length ?? 0;
const isLatin = (text: string) =>
  count(text, NOT_LATIN) <= count(text, LATIN_WORD);

/** Initials, fillers and repeats say nothing more about a language. */
const distinctWords = (text: string) => [
  ...new Set(
    text
      .toLowerCase()
      .match(LATIN_WORD)
      ?.filter((word) => word.length > 1 && !FILLER.test(word)),
  ),
];

/**
 * The letters of a few names or headings fit some language by chance. To be in `lang` and not in `other`, a text needs
 * an accent, a small word that only `lang` has, or a phrase of some length.
 */
function showsLanguage(text: string, lang: string, other: string) {
  const isOwn = (word: string) =>
    stopWords(lang).has(word) && !stopWords(other).has(word);
  const isUsual = (word: string) => stopWords(other).has(fold(word));
  return (
    SMALL_WORD_WITH_ACCENT.test(text) ||
    distinctWords(text).map(fold).some(isOwn) ||
    text
      .split("|")
      .some(
        (phrase) =>
          distinctWords(phrase).filter((word) => !isUsual(word)).length >=
          LEAST_WORDS_TO_TELL,
      )
  );
}

/** For text in Latin letters that has no surroundings. Without good signs it is the reader's own, or in no language. */
function languageAlone(text: string, nativeLang: string) {
  const lang = languageOfText(text);
  const own = baseLanguage(nativeLang);
  if (lang === own || showsLanguage(text, lang, own)) return lang;
  const scores = languageScores(text);
  const usual = languageOfText(text, INTERFACE_LANGUAGE_CODES);
  if (scores[lang] - scores[own] < marginFor(0)) return own;
  return usual === lang ? lang : UNKNOWN_LANGUAGE;
}

function surroundingsOf(
  sample: string,
  nativeLang: string,
): Surroundings | null {
  let lang = isLatin(sample)
    ? languageAlone(sample, nativeLang)
    : languageOfText(sample);
  // Names and signs are written alike in both languages.
  if (lang === "zh" && nativeLang === "ja" && !CHINESE_GRAMMAR.test(sample))
    lang = "ja";
  return lang === UNKNOWN_LANGUAGE ? null : { lang, isLatin: isLatin(sample) };
}

function languageOfLine(
  text: string,
  around: Surroundings | null,
  nativeLang: string,
): string {
  const latin = isLatin(text);
  if (!around)
    return latin ? languageAlone(text, nativeLang) : languageOfText(text);
  const words = latin ? distinctWords(text).length : text.split(" ").length;
  if (latin && words <= MOST_WORDS_TOO_FEW)
    return text.search(LATIN_WORD) >= 0 && around.isLatin
      ? around.lang
      : UNKNOWN_LANGUAGE;
  if (latin !== around.isLatin)
    return languageOfText(
      text,
      latin && words <= MOST_WORDS_FOR_RARE
        ? INTERFACE_LANGUAGE_CODES
        : undefined,
    );
  if (
    text.length <= LONGEST_JAPANESE_WITHOUT_KANA &&
    IS_HAN.test(text) &&
    !KANA_OR_HANGUL.test(text)
  )
    return around.lang === "ja" && !NEVER_JAPANESE.test(text) ? "ja" : "zh";
  const scores = languageScores(text);
  // Another alphabet.
  if (!latin && !scores[around.lang]) return languageOfText(text);
  const lead =
    Math.max(0, ...Object.values(scores)) - (scores[around.lang] ?? 0);
  if (lead < marginFor(words) / (latin ? 1 : 4)) return around.lang;
  // A list of names fits some rare language a little better than any other.
  const isPlain = !latin || lead >= marginFor(0);
  const lang = languageOfText(
    text,
    isPlain ? undefined : [around.lang, ...INTERFACE_LANGUAGE_CODES],
  );
  return !latin || showsLanguage(text, lang, around.lang) ? lang : around.lang;
}

/** Each line's language. A short line leans on what else its sender wrote, or on the lines around it. */
export async function languagesOfLines(
  lines: SourceLine[],
  before: Surroundings | null,
  nativeLang: string,
) {
  const texts = lines.map(({ text }) =>
    text.slice(0, SAMPLE_LENGTH).replace(NOT_WORDS, ""),
  );
  const samples = new Map<string | undefined, string>();
  lines.forEach(({ sender }, index) => {
    for (const key of new Set([undefined, sender])) {
      const sample = samples.get(key) ?? "";
      if (sample.length < SAMPLE_LENGTH)
        samples.set(key, `${sample} ${texts[index]}`);
    }
  });
  const whole = samples.get(undefined) ?? "";
  const around =
    (before && whole.length < LEAST_SENDER_SAMPLE
      ? before
      : surroundingsOf(whole, nativeLang)) ?? before;

  const ofSenders = new Map<string | undefined, Surroundings | null>();
  await eachPaced([...samples], ([sender, sample]) => {
    if (sender && sample.length >= LEAST_SENDER_SAMPLE)
      ofSenders.set(sender, surroundingsOf(sample, nativeLang));
  });
  const langs: string[] = [];
  await eachPaced(lines, ({ sender }, index) => {
    langs.push(
      languageOfLine(texts[index], ofSenders.get(sender) ?? around, nativeLang),
    );
  });
  return { langs, around };
}
