import { INTERFACE_LANGUAGES, type InterfaceLanguage } from "@/constants";
import { englishName, fold } from "@/services/ai/writer";

const BRACKET = /[(（[]/;
const LAST_BRACKETS = /\s*[(（[][^(（[]*[)）\]][.。]?$/;
const QUOTE = /["“”„«»「」『』]/;
const IN_QUOTES = /^["“„«「『]\s*([^"“”„«»「」『』]+?)\s*["”“»」』]([.。]?)$/;
const LABEL = /^([^:：]{2,24}?) ?[:：]\s*/;
/** What a model says of its own work, in each interface language. */
const ABOUT_TRANSLATING = /translat|ubersetz|tradu[cizjt]|[译譯訳]|번역/;
const ABOUT_LANGUAGE =
  /interpret|dolmetsch|통역|\bmean|bedeut|hei(?:ss|ß)t|signifi|意[思味]|뜻/;
const NOTE =
  /(?:^|[(（]|[.!?。！？] ?)(?:note|nota|hinweis|anmerkung|remarque|注意?|참고) ?[:：]/;

const namesOf = (lang: string) => [
  englishName(lang),
  INTERFACE_LANGUAGES[lang as InterfaceLanguage],
];

/** A reply without what the model put around the translation: a label, quotation marks, or a note in brackets at its end. */
export function withoutRemarks(reply: string, source: string, to: string) {
  let text = reply.trim();
  const label = /[:：]/.test(source) ? undefined : LABEL.exec(text);
  if (label && (namesOf(to).includes(label[1]) || hasRemark(label[1], source)))
    text = text.slice(label[0].length);
  if (!BRACKET.test(source)) text = text.replace(LAST_BRACKETS, "");
  if (!QUOTE.test(source)) text = text.replace(IN_QUOTES, "$1$2");
  return text;
}

/** Whether a reply speaks of translating, adds a note or only announces itself, where its source does not. */
export function hasRemark(reply: string, source: string) {
  const text = fold(reply);
  const said = fold(source);
  if (ABOUT_TRANSLATING.test(text))
    return !ABOUT_TRANSLATING.test(said) && !ABOUT_LANGUAGE.test(said);
  return !said.includes(":") && (NOTE.test(text) || text.endsWith(":"));
}
