import type { Term } from "./terms";
import type { TextIndex } from "./text-index";

/** Beginnings up to this long have lists of their own in the index. */
const LONGEST_INDEXED_BEGINNING = 5;

/** Terms hold no quotation marks, so nothing that the user types is read as FTS5 syntax. */
export const quoted = (terms: string[]) => `"${terms.join(" ")}"`;

export const anyOf = (choices: string[]) => `(${choices.join(" OR ")})`;

async function matchForPhrase(index: TextIndex, phrase: Term[]) {
  const terms = phrase.map(({ text }) => text);
  const ending = phrase[phrase.length - 1];
  if (ending.kind !== "word") return quoted(terms);
  // FTS5 reads every occurrence of a longer beginning before it gives the first. Whole words it streams.
  const words =
    ending.text.length > LONGEST_INDEXED_BEGINNING
      ? await index.completions(ending.text)
      : null;
  if (!words) return `${quoted(terms)}*`;
  return words.length
    ? anyOf(words.map((word) => quoted([...terms.slice(0, -1), word])))
    : quoted(terms);
}

/** The FTS5 query for text that holds every phrase. */
export async function matchForAll(index: TextIndex, phrases: Term[][]) {
  const matches = await Promise.all(
    phrases.map((phrase) => matchForPhrase(index, phrase)),
  );
  return matches.join(" AND ");
}
