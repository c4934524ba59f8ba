import type * as OpenCC from "opencc-js";

import { baseLanguage } from "@/utils";

/** The tables are large, so each is read when first needed. */
function lazily(load: () => typeof OpenCC, options: OpenCC.ConverterOptions) {
  let convert: ((text: string) => string) | undefined;
  return (text: string) => (convert ??= load().Converter(options))(text);
}

const simplifying = () => require("opencc-js/t2cn");

export const toSimplified = lazily(simplifying, { from: "tw", to: "cn" });
const withoutTraditional = lazily(simplifying, { from: "t", to: "cn" });
const toTraditional = lazily(() => require("opencc-js/cn2t"), {
  from: "cn",
  to: "tw",
});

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
