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

/** The fewest edits from `a` to `b`, and the places of the units that those edits leave paired. */
export function align(a: string[], b: string[]) {
  const costs = [Array.from({ length: b.length + 1 }, (_, index) => index)];
  const paired = (row: number, column: number) =>
    costs[row][column] + Number(a[row] !== b[column]);
  a.forEach((_, row) => {
    const next = [row + 1];
    b.forEach((_, column) =>
      next.push(
        Math.min(
          paired(row, column),
          costs[row][column + 1] + 1,
          next[column] + 1,
        ),
      ),
    );
    costs.push(next);
  });
  const pairs: { inA: number; inB: number }[] = [];
  for (let row = a.length, column = b.length; row && column;)
    if (costs[row][column] === costs[row - 1][column] + 1) row--;
    else if (costs[row][column] === paired(row - 1, column - 1))
      pairs.push({ inA: --row, inB: --column });
    else column--;
  return { errors: costs[a.length][b.length], pairs };
}

/** The edit distance between what was said and what was written, and how many units were said. */
export function wordErrors(said: string, written: string, lang: string) {
  const units = scoredUnits(said, lang);
  const { errors } = align(units, scoredUnits(written, lang));
  return { errors, units: units.length, rate: errors / units.length };
}
