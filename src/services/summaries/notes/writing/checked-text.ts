import type { Embeddings } from "@/services/ai/embeddings";
import {
  contentWords,
  createSourceFinder,
  foreignFact,
  isInLanguage,
  shareAmong,
  lengthInLetters,
  type SourceLine,
} from "@/services/ai/writer";
import { inReadersScript, splitSentences } from "@/services/text";
import { baseLanguage } from "@/utils";

import { isFaithful } from "./faithful";

const PART_OF_TITLE = /(?=[,，、:]| and | & | - )/;
const MOST_TITLE_PARTS = 3;
const LONGEST_TITLE = 60;
const MOST_SOURCES = 6;
const CURRENCY_SIGNS = "$€£";
const REASON =
  /^(.+?)(?:,? (?:because|due to|in order to|to (?:address|ensure|avoid|improve)|porque|debido a|parce que|en raison d|weil|aufgrund|devido a|perché|a causa d)|, (?:as|since|leading to|allowing|resulting|ensuring|indicating|suggesting|highlighting))\b(.+)$/;
const EMPTY_OPENING =
  /^(?:Discussion (?:on|of|about)|Discussing) (?:an? |the )?/;
const LABEL =
  /^\s*(?:(?:Diary(?: Entry)?|Text|Summary): |The (?:most concrete )?fact is that )(.)/i;
const ADDED_TIME =
  / for the (first time)|In the (morning|afternoon|evening), (.)/g;
/** A sentence about the notes, not about the talk. */
const ABOUT_ITSELF = /^The (?:topic|fact|text|recording) (?:is|was)/;
const LATER_CLAUSE =
  /(?<=^[^,:]{30,}), (?=and |as |because |while |with |\w+ing |y |et |und |e )/g;
const REASON_SPAN = 2;
const POINTS_BACK = /^(?:He|She|They|It|This|That)\b/;

/** The words in which a summary reports a talk. Nobody needs to have said them. */
const REPORTING: Record<string, string> = {
  en: "team group meeting discussion discussed conversation talk focus covered including topics next steps plans update review task decided agreed responsible current total postponed options visit call",
  es: "equipo reunión conversación habló trató temas",
  fr: "équipe réunion discussion discuté sujets",
  de: "Team Besprechung Gespräch besprochen besprach Themen",
  pt: "equipe reunião conversa discutiu temas",
  it: "gruppo riunione conversazione discusso temi",
  zh: "团队 会议 讨论",
  ja: "チーム 会議 議論 話し合い",
  ko: "회의 논의",
};

/** A reply in the reader's script, without a label, and without the dollar signs and times that a small model adds. */
export function asWritten(
  text: string,
  lang: string,
  lines: SourceLine[],
): string {
  const said = lines.map((line) => line.text.toLowerCase()).join(" ");
  const namesNoCurrency = [...CURRENCY_SIGNS].every((sign) =>
    foreignFact({ text: sign, lang }, lines),
  );
  const plain = text
    .replace(LABEL, (_, first: string) => first.toUpperCase())
    .replace(new RegExp(`[${CURRENCY_SIGNS}]`, "g"), (sign) =>
      namesNoCurrency ? "" : sign,
    )
    .replace(
      ADDED_TIME,
      (whole, first?: string, daytime?: string, next = "") =>
        said.includes((first ?? daytime)!)
          ? whole
          : (next as string).toUpperCase(),
    );
  return inReadersScript(plain, lang, lang);
}

/** The words in which a note says who said a thing, and how. */
const SAYING: Record<string, string> = {
  en: "said told stated mentioned noted reported suggested proposed considered decided agreed cost currently",
  es: "dijo mencionó propuso sugirió decidió cuesta",
  fr: "dit mentionné proposé suggéré décidé coûte",
  de: "sagte erwähnte schlägt vor beschlossen entschieden kostet",
  pt: "disse mencionou propôs sugeriu decidiu custa",
  it: "detto proposto suggerito deciso costa",
  zh: "说 提到 建议 决定",
  ja: "提案 決定",
  ko: "제안 결정",
};

const knowing =
  (words: Record<string, string>) => (lines: SourceLine[], lang: string) =>
    lines.map((line) => ({
      ...line,
      known: `${line.known ?? ""} ${words[baseLanguage(lang)] ?? ""}`,
    }));
export const quoted = knowing(SAYING);
const reported = (lines: SourceLine[], lang: string) =>
  knowing(REPORTING)(quoted(lines, lang), lang);

/** A sentence, and then its first clause: a small model often ends with a clause of its own. */
export const beginningsOf = (text: string) => [
  text,
  ...[...text.matchAll(LATER_CLAUSE)]
    .map(({ index }) => `${text.slice(0, index)}.`)
    .reverse(),
];

interface Limits {
  people?: string[];
  /** The share of a sentence's words that nobody need have said. */
  unsaid: number;
  /** How many lines a sentence may rest on. */
  most?: number;
}

/** The sentences of a written text that the lines bear out, each with the indices of its sources. */
export async function checkedSentences(
  embeddings: Embeddings,
  { text, cutOff, lang }: { text: string; cutOff: boolean; lang: string },
  lines: SourceLine[],
  { people, unsaid, most = MOST_SOURCES }: Limits,
) {
  const known = reported(lines, lang);
  const findSources = createSourceFinder(embeddings, known);
  async function check(sentence: string) {
    const claim = { text: sentence, lang };
    const { sources, fault } = await findSources(claim, { people, most });
    const cited = sources.map((at) => known[at]);
    return {
      text: sentence,
      sources,
      fault:
        Boolean(fault) || !isFaithful(claim, cited, { unsaid, settles: false }),
    };
  }

  /** A small model makes up why things happened. A reason stays only if it was said beside its fact. */
  async function checkWithReason(sentence: string) {
    const [, fact, reason] = REASON.exec(sentence) ?? [];
    const alone =
      fact && contentWords(fact, lang).length >= 3 && (await check(`${fact}.`));
    if (!alone || alone.fault) return check(sentence);
    const beside = lines.filter(
      (_, at) => Math.abs(at - alone.sources[0]) <= REASON_SPAN,
    );
    const said = new Set(
      beside.flatMap((line) => contentWords(line.text, lang)),
    );
    const whole =
      shareAmong(contentWords(reason, lang), said) >= 0.5 &&
      (await check(sentence));
    return whole && !whole.fault ? whole : alone;
  }

  const sentences = splitSentences(asWritten(text, lang, lines));
  const checked: { text: string; sources: number[] }[] = [];
  let followsRefused = false;
  for (const sentence of cutOff ? sentences.slice(0, -1) : sentences) {
    let result = await checkWithReason(sentence.trim());
    for (const beginning of beginningsOf(sentence).slice(1))
      if (result.fault) result = await check(beginning);
    const { fault, ...found } = result;
    followsRefused = fault || (followsRefused && POINTS_BACK.test(sentence));
    const saysSomething =
      contentWords(sentence, lang).length >= 2 && !ABOUT_ITSELF.test(sentence);
    if (!followsRefused && saysSomething) checked.push(found);
  }
  return checked;
}

/** A written title, or its first part, if that is short, about the lines, and names nothing that they lack. */
export function checkedTitle(
  title: string,
  lang: string,
  lines: SourceLine[],
): string | null {
  const known = reported(lines, lang);
  const whole = known.map((line) => `${line.text} ${line.known}`).join(" ");
  const words = new Set(contentWords(whole, lang));
  const said = new Set(whole.match(/\p{L}+/gu));
  // A word that the talk has in lower case is no name.
  const plain = inReadersScript(title, lang, lang)
    .replace(EMPTY_OPENING, "")
    .replace(/\p{Lu}\p{Ll}+/gu, (word) =>
      lang !== "de" && said.has(word.toLowerCase()) ? word.toLowerCase() : word,
    )
    .replace(/^./, (letter) => letter.toUpperCase());

  function isSound(text: string) {
    // German joins words, so that a title's may be found only in parts.
    const isAboutThem = contentWords(text, lang).some(
      (word) =>
        words.has(word) ||
        [...words].some((part) => part.length > 3 && word.includes(part)),
    );
    return (
      isAboutThem &&
      lengthInLetters(text) <= LONGEST_TITLE &&
      isInLanguage(text, lang) &&
      !foreignFact({ text, lang }, known)
    );
  }
  // Joining words from two sentences, a small model gives one person's news to another.
  const isOfOneLine = (part: string) => {
    const own = contentWords(part, lang).filter((word) => words.has(word));
    return known.some(
      (line) =>
        shareAmong(
          own,
          new Set(contentWords(`${line.text} ${line.known}`, lang)),
        ) === 1,
    );
  };
  const all = plain.split(PART_OF_TITLE);
  const parts = all.some(isOfOneLine)
    ? all.filter(isOfOneLine).slice(0, MOST_TITLE_PARTS)
    : all.slice(0, 1);
  return (
    parts
      .map((_, at) => parts.slice(0, parts.length - at).join(""))
      .map((text) =>
        text
          .replace(/^(?:[,，、:]| and | & | - )\s*/, "")
          .replace(/^./, (letter) => letter.toUpperCase()),
      )
      .find(isSound) ?? null
  );
}
