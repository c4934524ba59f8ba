/** The language of a text, as ISO 639-1 or "und". `among` narrows it. */
export declare function languageOfText(text: string, among?: string[]): string;
/** Chinese in the reader's script; any other language unchanged. */
export declare function inReadersScript(
  text: string,
  lang: string,
  nativeLang: string,
): string;
/** Sentence-sized pieces, in any script, that join back to the text. */
export declare function splitSentences(text: string): string[];
