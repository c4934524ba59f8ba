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
const REASON_SPAN = 2;
const POINTS_BACK = /^(?:He|She|They|It|This|That)\b/;

/** The words in which a summary reports a talk. Nobody needs to have said them. */
const REPORTING: Record<string, string> = {
  en: "team group meeting discussion discussed conversation talk focus covered including topics next steps plans update review task decided agreed responsible current total postponed",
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

export const reported = (lines: SourceLine[], lang: string) =>
  lines.map((line) => ({
    ...line,
    known: `${line.known ?? ""} ${REPORTING[baseLanguage(lang)] ?? ""}`,
  }));

/** The sentences of a written text that the lines bear out, each with the indices of its sources. */
export async function checkedSentences(
  embeddings: Embeddings,
  { text, cutOff, lang }: { text: string; cutOff: boolean; lang: string },
  lines: SourceLine[],
  people: string[],
) {
  const findSources = createSourceFinder(embeddings, reported(lines, lang));
  const check = async (sentence: string) => ({
    text: sentence,
    ...(await findSources(
      { text: sentence, lang },
      { people, most: MOST_SOURCES },
    )),
  });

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
    const { fault, ...found } = await checkWithReason(sentence.trim());
    followsRefused =
      Boolean(fault) || (followsRefused && POINTS_BACK.test(sentence));
    const saysSomething =
      contentWords(sentence, lang).length >= 3 && !ABOUT_ITSELF.test(sentence);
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
  return [plain, plain.split(/,|:| and | & /)[0]].find(isSound) ?? null;
}
