import { BREAK, searchKey } from "@/services/recall/search";

/** What stands before a word in a dictionary, and need not be said. */
const ARTICLES: Record<string, RegExp | undefined> = {
  en: /^(?:the|an?|to) /i,
  es: /^(?:el|la|los|las|una?) /i,
  fr: /^(?:(?:les?|la|une?) |l['’])/i,
  de: /^(?:der|die|das|eine?) /i,
  pt: /^(?:os?|as?|uma?) /i,
  it: /^(?:(?:il|lo|la|i|gli|le|un[oa]?) |l['’])/i,
};

const wordsOf = (text: string) =>
  ` ${searchKey(text).replaceAll(` ${BREAK}`, "")} `;

/** Whether the whole term is in what was heard. */
export const saysTerm = (heard: string, term: string, lang: string) =>
  wordsOf(heard).includes(wordsOf(term.replace(ARTICLES[lang] ?? "", "")));
