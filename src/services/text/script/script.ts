import type * as OpenCC from "opencc-js";

import { baseLanguage } from "@/utils";

import { traditionalConverter } from "./traditional";

/** The tables are large, so each is read when first needed. */
function lazily(make: () => OpenCC.ConverterFunction) {
  let convert: OpenCC.ConverterFunction | undefined;
  return (text: string) => (convert ??= make())(text);
}

const simplifying = (from: string) =>
  lazily(() => require("opencc-js/t2cn").Converter({ from, to: "cn" }));

export const toSimplified = simplifying("tw");
const withoutTraditional = simplifying("t");
const toTraditional = lazily(traditionalConverter);

/** Chinese in the reader's script, which is Simplified for those who read neither; any other language unchanged. */
export function inReadersScript(
  text: string,
  lang: string,
  nativeLang: string,
): string {
  if (baseLanguage(lang) !== "zh") return text;
  // Taiwan's variants include Simplified characters, such as 著 in 显著, which must stay.
  const simplified =
    withoutTraditional(text) === text ? text : toSimplified(text);
  // Phrases are looked up in Simplified, so mixed text goes through it first.
  return nativeLang === "zh-Hant" ? toTraditional(simplified) : simplified;
}
