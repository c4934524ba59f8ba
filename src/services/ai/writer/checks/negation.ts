import { fold } from "@/services/text/content-words";

const NEGATION =
  /\b(?:not|never|no|cannot|without|nunca|sin|pas|jamais|sans|nicht|kein\w*|nie|ohne|nao|sem|non|mai|senza)\b(?!,)|n['’]t\b|[不没沒别別]|ない|ません|なし|않|안 |없|못 |말[고자]/;

export const isNegated = (text: string) => NEGATION.test(fold(text));
