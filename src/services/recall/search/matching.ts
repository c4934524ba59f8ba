import { INSIDE, mayBeInside, spellingsOf } from "./spellings";
import type { Term } from "./terms";
import type { TextIndex } from "./text-index";

/** Beginnings up to this long have lists of their own in the index. */
const LONGEST_INDEXED_BEGINNING = 5;

/** Terms hold no quotation marks, so nothing that the user types is read as FTS5 syntax. */
export const quoted = (terms: string[]) => `"${terms.join(" ")}"`;

export const anyOf = (choices: string[]) => `(${choices.join(" OR ")})`;

/** The FTS5 queries for these terms, of which the last may be the beginning of a word. */
async function matchesForBeginning(index: TextIndex, terms: string[]) {
  const beginning = terms[terms.length - 1];
  // FTS5 reads every occurrence of a longer beginning before it gives the first. Whole words it streams.
  const words =
    beginning.length > LONGEST_INDEXED_BEGINNING
      ? await index.completions(beginning)
      : null;
  if (!words) return [`${quoted(terms)}*`];
  return (words.length ? words : [beginning]).map((word) =>
    quoted([...terms.slice(0, -1), word]),
  );
}

async function matchForPhrase(index: TextIndex, phrase: Term[]) {
  const matches: string[] = [];
  for (const spelling of spellingsOf(phrase)) {
    const terms = spelling.map(({ text }) => text);
    if (spelling[spelling.length - 1].kind !== "word")
      matches.push(quoted(terms));
    else matches.push(...(await matchesForBeginning(index, terms)));
    if (terms.length === 1 && mayBeInside(terms[0]))
      matches.push(...(await matchesForBeginning(index, [INSIDE + terms[0]])));
  }
  return anyOf(matches);
}

/** The FTS5 query for text that holds every phrase. */
export async function matchForAll(index: TextIndex, phrases: Term[][]) {
  const matches = await Promise.all(
    phrases.map((phrase) => matchForPhrase(index, phrase)),
  );
  return matches.join(" AND ");
}
