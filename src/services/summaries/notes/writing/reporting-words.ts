import type { SourceLine } from "@/services/ai/writer";
import { baseLanguage } from "@/utils";

/** The words in which a summary reports a talk. Nobody needs to have said them. */
const REPORTING: Record<string, string> = {
  en: "team group meeting discussion discussed presented considering potential importance speaker text conversation talk focus covered including topics next steps plans update review task decided agreed responsible current total postponed options visit call",
  es: "equipo reunión conversación habló trató temas",
  fr: "équipe réunion discussion discuté sujets",
  de: "Team Besprechung Gespräch besprochen besprach Themen",
  pt: "equipe reunião conversa discutiu temas",
  it: "gruppo riunione conversazione discusso temi",
  zh: "团队 会议 讨论",
  ja: "チーム 会議 議論 話し合い",
  ko: "회의 논의",
};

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

/** The lines, as sources that a note may quote in those words. */
export const quoted = knowing(SAYING);

/** The lines, as sources that a summary may report in either kind of words. */
export const reported = (lines: SourceLine[], lang: string) =>
  knowing(REPORTING)(quoted(lines, lang), lang);
