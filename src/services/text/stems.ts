type Stemmer = { stemmer(word: string): string };

const STEMMERS: Record<string, () => Stemmer> = {
  en: () => require("@orama/stemmers/english"),
  es: () => require("@orama/stemmers/spanish"),
  fr: () => require("@orama/stemmers/french"),
  de: () => require("@orama/stemmers/german"),
  pt: () => require("@orama/stemmers/portuguese"),
  it: () => require("@orama/stemmers/italian"),
};

/** What the forms of a folded word share. In other languages, the word itself. */
export const stemOf = (word: string, lang: string) =>
  STEMMERS[lang]?.().stemmer(word) ?? word;
