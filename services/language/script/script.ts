import type * as OpenCC from "opencc-js";

import { baseLanguage } from "@/utils";

type Convert = (text: string) => string;

let simplify: Convert | undefined;
let traditionalize: Convert | undefined;

export function toSimplified(text: string): string {
  simplify ??= (require("opencc-js/t2cn") as typeof OpenCC).Converter({
    from: "tw",
    to: "cn",
  });
  return simplify(text);
}

function toTraditional(text: string): string {
  traditionalize ??= (require("opencc-js/cn2t") as typeof OpenCC).Converter({
    from: "cn",
    to: "tw",
  });
  // Phrases are looked up in Simplified, so mixed text goes through it first.
  return traditionalize(toSimplified(text));
}

/** Chinese in the reader's script, which is Simplified for those who read neither; any other language unchanged. */
export function inReadersScript(
  text: string,
  lang: string,
  nativeLang: string,
): string {
  if (baseLanguage(lang) !== "zh") return text;
  return nativeLang === "zh-Hant" ? toTraditional(text) : toSimplified(text);
}
