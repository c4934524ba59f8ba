/** The characters of the East Asian scripts, as the inside of a character class. */
export const HAN = "\\u3400-\\u9fff\\uf900-\\ufaff";
export const HIRAGANA = "\\u3041-\\u3096\\u309d-\\u309f";
export const KATAKANA = "\\u30a1-\\u30fa\\u30fc-\\u30ff\\uff66-\\uff9d";
export const KANA = HIRAGANA + KATAKANA;
export const HANGUL = "\\u3131-\\u318e\\uac00-\\ud7a3";
/** Chinese and Japanese, which put no space between words. */
export const UNSPACED = HAN + KANA;
export const CJK = UNSPACED + HANGUL;

/** Matches one of these characters. */
export const oneOf = (characters: string, flags?: string) =>
  new RegExp(`[${characters}]`, flags);
