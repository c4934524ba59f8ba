import type { Sentence, SummaryContext } from "@/services/ai/summarizer";
import { baseLanguage } from "@/utils";

import { labelOf } from "./writing";

type Kind = "group" | "named" | "me" | "speaker" | "text";

/** How the account of a topic opens, with "@" for a name. Left to open it itself, a small model copies a line, or writes English. */
// prettier-ignore
const OPENINGS: Record<string, Record<Kind, string> | undefined> = {
  en: { group: "The group ", named: "@ ", me: "I ", speaker: "The speaker ", text: "The text " },
  es: { group: "El grupo habló sobre ", named: "@ habló sobre ", me: "Hablé sobre ", speaker: "Se habló sobre ", text: "El texto trata sobre " },
  fr: { group: "Le groupe a évoqué ", named: "@ a évoqué ", me: "J'ai évoqué ", speaker: "On a évoqué ", text: "Le texte évoque " },
  de: { group: "Die Gruppe sprach über ", named: "@ sprach über ", me: "Ich sprach über ", speaker: "Es ging um ", text: "Im Text geht es um " },
  pt: { group: "O grupo falou sobre ", named: "@ falou sobre ", me: "Falei sobre ", speaker: "Falou-se sobre ", text: "O texto fala sobre " },
  it: { group: "Il gruppo ha trattato ", named: "@ ha trattato ", me: "Ho trattato ", speaker: "Chi parla ha trattato ", text: "Il testo tratta " },
  zh: { group: "大家讨论了", named: "@谈到了", me: "我谈到了", speaker: "发言者谈到了", text: "文中谈到了" },
  ja: { group: "参加者は、", named: "@は、", me: "私は、", speaker: "話し手は、", text: "この文章は、" },
  ko: { group: "참석자들은 ", named: "@ 님은 ", me: "나는 ", speaker: "화자는 ", text: "이 글은 " },
};

/** Whom the account of a topic is about. */
export interface Teller {
  /** As a prompt calls them. */
  words: string;
  isNamed: boolean;
  opening: string;
}

function kindOf(excerpt: Sentence[], context: SummaryContext): Kind {
  const label = labelOf(excerpt[0], context);
  if (excerpt.some(({ speakerId }) => speakerId !== excerpt[0].speakerId))
    return "group";
  if (label === "Me") return "me";
  if (label && context.voices > 1) return "named";
  return context.isSpoken ? "speaker" : "text";
}

export function tellerOf(
  excerpt: Sentence[],
  context: SummaryContext,
  lang: string,
): Teller {
  const kind = kindOf(excerpt, context);
  const openingIn = (language: string) =>
    OPENINGS[language]?.[kind].replace("@", () =>
      labelOf(excerpt[0], context),
    ) ?? "";
  return {
    words: openingIn("en").trim().replace(/^The /, "the "),
    isNamed: kind === "named",
    opening: openingIn(baseLanguage(lang)),
  };
}
