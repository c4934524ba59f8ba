import type { Sentence } from "@/services/ai/summarizer";
import {
  contentWords,
  fold,
  namesIn,
  stopWords,
  lengthInLetters,
} from "@/services/ai/writer";
import { HAN, HANGUL, KATAKANA } from "@/services/text/characters";
import { baseLanguage } from "@/utils";

import { capitalized } from "../capitalized";
import { cuesIn, isUnspaced } from "../cues/cues";
import { has } from "../sentences";
import { daysNamed } from "../todos/due-day";

const MOST_PHRASES = 3;
const LONGEST_HEADLINE = 42;
const FEWEST_WORDS = 3;

const after = (determiners: string, words: string) =>
  new RegExp(`(?<=(?:^|[ '’])(?:${determiners}))${words}`, "giu");
const ONE_NOUN = "\\p{L}{3,}(?: d[eu] \\p{L}{4,})?";

/** What may be a noun phrase: the words after an article, or a run of the script that nouns are written in. */
const NOUN_PHRASES: Record<string, RegExp> = {
  en: after(
    "(?:the|an?|my|our|your|his|her|their|that|this|some|about|of|buy) ",
    "[\\p{L}-]{3,}(?: [\\p{L}-]{3,}){0,2}",
  ),
  es: after("(?:el|l[ao]s?|una?|mis?|del|al) ", ONE_NOUN),
  fr: after("(?:les?|la|une?|mon|ma|mes|du|des|au|votre) |l['’]", ONE_NOUN),
  pt: after("(?:[oa]s?|uma?|meu|minha|d[oa]|ao) ", ONE_NOUN),
  it: after("(?:il|l[aeo]|i|gli|un[ao]?|mi[ao]|del|al) |l['’]", ONE_NOUN),
  de: /(?<=\S )\p{Lu}[\p{L}-]{3,}/gu,
  ja: new RegExp(`(?<![\\d${HAN}])[${HAN}${KATAKANA}]{2,8}`, "g"),
  zh: new RegExp(
    `(?<=^|[的个了把去到和在是有吃买订坐发，])[${HAN}]{2,4}?(?=[的了吧吗呢很有是要就只，。！？])`,
    "g",
  ),
  ko: new RegExp(
    `(?<=^| )[${HANGUL}]{2,5}?(?=(?:[은는이가을를에]|에서|으로) )`,
    "g",
  ),
};
/** These name no subject. */
const VAGUE =
  /^(?:day|week|month|year|morning|afternoon|evening|night|way|end|moment|minute|hour|point|people|whole|rest|second|meeting|idea|problem|question|fact)s?$|^[今明昨来先][日天年月週朝晚]/;

/** An English phrase ends at its first word that is no noun or adjective. */
function trimmed(phrase: string, lang: string): string {
  const stops = stopWords(lang);
  const words = phrase.split(" ");
  const end = words.findIndex(
    (word, at) =>
      ((at === 0 || lang === "en") && stops.has(fold(word))) ||
      (at > 0 &&
        lang === "en" &&
        /(?:ed|ly|ing|day)$|^(?:to(?:morrow|night)|broke|went|came|took|made|says|shows|costs|down|off|behind|along|near|until|across|around|without)$/.test(
          word,
        )) ||
      (at > 0 && lang === "en" && /[^s]s$/.test(words[at - 1])),
  );
  return (end < 0 ? words : words.slice(0, end)).join(" ");
}

function phrasesOf(sentence: Sentence): string[] {
  const lang = baseLanguage(sentence.lang);
  const nouns = (
    sentence.text.match(NOUN_PHRASES[lang] ?? /\p{L}{5,}/gu) ?? []
  ).map((phrase) => trimmed(phrase, lang));
  return [...new Set([...nouns, ...namesIn(sentence)])].filter(
    (text) =>
      contentWords(text, lang).length &&
      !VAGUE.test(fold(text).split(" ").at(-1)!) &&
      !cuesIn(`by ${text}`, lang)("due") &&
      !daysNamed({ text, lang }, sentence.day).length &&
      !daysNamed({ text: `the 1st of ${text}`, lang }, "2000-01-01").some(
        (day) => day > "2000-01-01",
      ),
  );
}

/** A few words for some sentences, from their key phrases and names. `whole` is the talk that they should stand out from. */
export function keyPhrases(
  sentences: Sentence[],
  whole = sentences,
  most = MOST_PHRASES,
): string | null {
  const countsOf = (among: Sentence[]) => {
    const counts = new Map<string, number>();
    for (const word of among.flatMap(({ words }) => words))
      counts.set(word, (counts.get(word) ?? 0) + 1);
    return (word: string) => counts.get(word) ?? 1;
  };
  if (sentences.flatMap(({ words }) => words).length < FEWEST_WORDS)
    return null;
  const here = countsOf(sentences);
  const everywhere = countsOf(whole);
  const phrases = new Map<
    string,
    { text: string; words: string[]; uses: number; order: number }
  >();
  for (const sentence of sentences)
    for (const text of has(sentence, "chatter", "consent")
      ? []
      : phrasesOf(sentence)) {
      const words = contentWords(text, sentence.lang);
      const key = words.join();
      if (!phrases.has(key))
        phrases.set(key, { text, words, uses: 0, order: phrases.size });
      phrases.get(key)!.uses++;
    }
  const ranked = [...phrases.values()]
    .map((phrase) => {
      const { words, uses, text, order } = phrase;
      const typical = words.reduce(
        (sum, word) =>
          sum + (Math.log(1 + here(word)) * here(word)) / everywhere(word),
        0,
      );
      const isName = /^\p{Lu}\p{Ll}/u.test(text) && sentences[0].lang !== "de";
      return {
        ...phrase,
        score:
          (typical / Math.sqrt(words.length)) * Math.sqrt(uses) +
          (isName ? 0.4 : 0) +
          0.5 / (1 + order),
      };
    })
    .sort((a, b) => b.score - a.score);

  const kept: typeof ranked = [];
  for (const phrase of ranked) {
    const repeats = kept.some(({ words }) =>
      words.some((word) => phrase.words.includes(word)),
    );
    const fits =
      lengthInLetters([...kept, phrase].map(({ text }) => text).join(", ")) <=
      LONGEST_HEADLINE;
    if (!repeats && fits && kept.length < most) kept.push(phrase);
  }
  const headline = kept
    .sort((a, b) => a.order - b.order)
    .map(({ text }) => text)
    .join(isUnspaced(sentences[0].lang) ? "、" : ", ");
  return headline ? capitalized(headline) : null;
}
