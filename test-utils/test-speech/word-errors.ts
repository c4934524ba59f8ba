import { toSimplified } from "@/services/text";

const SCORED_BY_CHARACTER = ["zh", "ja", "ko"];

/** Words, or characters in Chinese, Japanese and Korean, without case or punctuation. Numbers stay as they were written. */
export function scoredUnits(text: string, lang: string): string[] {
  const plain = (lang === "zh" ? toSimplified(text) : text)
    .normalize("NFKC")
    .toLowerCase()
    .replace(/['’]/g, "")
    .replace(/[\p{P}\p{S}]/gu, " ");
  return SCORED_BY_CHARACTER.includes(lang)
    ? [...plain.replace(/\s/g, "")]
    : plain.split(/\s+/).filter(Boolean);
}

/** The edit distance between what was said and what was written, and how many units were said. */
export function wordErrors(said: string, written: string, lang: string) {
  const a = scoredUnits(said, lang);
  const b = scoredUnits(written, lang);
  let above = Array.from({ length: b.length + 1 }, (_, index) => index);
  a.forEach((unit, row) => {
    const costs = [row + 1];
    b.forEach((other, column) =>
      costs.push(
        Math.min(
          above[column] + Number(unit !== other),
          above[column + 1] + 1,
          costs[column] + 1,
        ),
      ),
    );
    above = costs;
  });
  return {
    errors: above[b.length],
    units: a.length,
    rate: above[b.length] / a.length,
  };
}
