import type { Reader } from "@/services/database";

import {
  anyOf,
  INSIDE,
  mayBeInside,
  numberSpellings,
  quoted,
  stemOf,
  withoutEndings,
  type Search,
} from "../../search";
import type { Keyword } from "../question/keywords";
import type { Question } from "../question/question";

// BM25's constants. The usual length is that of a spoken sentence or two.
const SATURATION = 1.2;
const LENGTH_PULL = 0.4;
const USUAL_LENGTH = 120;

const weightOfAll = (keywords: Keyword[]) =>
  keywords.reduce((sum, { weight }) => sum + weight, 0);

export type WordEvidence = Awaited<ReturnType<typeof weighKeywords>>;

/** Looks up each keyword's forms in the diary, and how rare it is there. */
export async function weighKeywords(
  { database, search }: { database: Reader; search: Search },
  { keywords, topic, lang }: Question,
) {
  const stem = (word: string) => stemOf(word, lang);

  async function formsOf({ terms, isWord }: Keyword) {
    if (!isWord) return [terms.join(" ")];
    const [word] = terms;
    const root = stem(word);
    // A stem may respell the word's end, as "studi" does for "study".
    const beginning = root.length > 3 ? root.replace(/[ie]$/, "") : root;
    const relatives =
      (await search.index.completions(beginning)) ??
      (await search.index.completions(word)) ??
      [];
    return [
      ...new Set([
        ...numberSpellings(word),
        root,
        ...(mayBeInside(word) ? [INSIDE + word] : []),
        // "Dach" is in "Dachdecker".
        ...relatives.filter(
          (other) =>
            stem(other) === root ||
            (lang === "de" && mayBeInside(word) && other.startsWith(word)),
        ),
      ]),
    ];
  }

  const countOf = async (sql: string, params: string[] = []) =>
    (
      await database.query<{ count: number }>(
        `SELECT count(*) AS count FROM ${sql}`,
        params,
      )
    )[0].count;

  const total = await countOf("search_entries");
  const weighed: (Keyword & { needles: string[]; match: string })[] = [];
  for (const keyword of keywords) {
    const forms = await formsOf(keyword);
    const match = anyOf(forms.map((form) => quoted([form])));
    const count = Math.max(
      1,
      await countOf("search_text WHERE search_text MATCH ?", [match]),
    );
    weighed.push({
      ...keyword,
      needles: forms.map((form) => ` ${form} `),
      match,
      weight: keyword.weight * Math.log(1 + (total + 1) / count),
    });
  }
  const whole = weightOfAll(weighed);
  const ofTopic = weighed.filter((keyword) =>
    topic.some(({ terms }) => String(terms) === String(keyword.terms)),
  );

  return {
    /** The FTS5 query for text with any keyword. */
    match: weighed.map(({ match }) => match).join(" OR "),
    /** The share of the question's topic that these terms hold. */
    coverageOf(terms: string): number {
      const padded = ` ${terms} `;
      const held = ofTopic.filter(({ needles }) =>
        needles.some((needle) => padded.includes(needle)),
      );
      // A pair of characters that straddles two words counts as held with either of them.
      const heldTerms = held.flatMap((keyword) => keyword.terms);
      const covered = ofTopic.filter((keyword) =>
        keyword.terms.some((term) => heldTerms.includes(term)),
      );
      return ofTopic.length ? weightOfAll(covered) / weightOfAll(ofTopic) : 1;
    },
    /** For each keyword, the share of the question that a line's indexed terms give through it. */
    sharesIn(terms: string): number[] {
      const padded = ` ${terms} `;
      const damping =
        SATURATION *
        (1 -
          LENGTH_PULL +
          (LENGTH_PULL * withoutEndings(terms).length) / USUAL_LENGTH);
      return weighed.map(({ needles, weight }) => {
        let count = 0;
        for (const needle of needles) count += padded.split(needle).length - 1;
        return (
          ((weight / whole) * count * (SATURATION + 1)) / (count + damping)
        );
      });
    },
  };
}
