import { Mutex } from "async-mutex";

import { yieldThread } from "@/utils";
import type { Store } from "@/services/database";

import { endingsOf } from "./spellings";
import { BREAK, searchKey } from "./terms";

const ENTRIES_A_STEP = 400;
const CHARACTERS_A_STRETCH = 8000;
const MOST_COMPLETIONS = 40;

interface Waiting {
  id: number;
  text: string;
  lang: string | null;
  /** A line's translation, or a record's place. */
  otherText: string | null;
  otherLang: string | null;
}

function indexedTerms({ text, lang, otherText, otherLang }: Waiting) {
  const key = searchKey(text);
  if (!otherText) return key + endingsOf(key, lang);
  const other = searchKey(otherText);
  return `${key} ${BREAK} ${other}${endingsOf(key, lang)}${endingsOf(other, otherLang)}`;
}

// An entry that changed meanwhile has a new id, so these leave it for the next step.
const ADD_TERMS = `
  INSERT INTO search_text (rowid, terms)
  SELECT place, given.value FROM json_each(?) given
  CROSS JOIN search_backlog waiting ON waiting.id = CAST(given.key AS INTEGER) ORDER BY place`;
const MARK_ADDED = `
  UPDATE search_entries SET place = (SELECT place FROM search_backlog WHERE id = search_entries.id)
  WHERE id IN (SELECT CAST(key AS INTEGER) FROM json_each(?)) AND +place IS NULL`;

// Each step seeks the next distinct term, without reading where it occurs.
const COMPLETIONS = `
  WITH RECURSIVE found (term) AS (
    SELECT (SELECT term FROM search_terms WHERE term >= ?1 AND term <= ?2 LIMIT 1)
    UNION ALL
    SELECT (SELECT term FROM search_terms WHERE term >= found.term || '!' AND term <= ?2 LIMIT 1)
    FROM found WHERE found.term IS NOT NULL LIMIT ${MOST_COMPLETIONS + 1})
  SELECT term FROM found WHERE term IS NOT NULL`;

export type TextIndex = ReturnType<typeof createTextIndex>;

/**
 * Triggers take changed text out of the index at once, and list it in `search_backlog`.
 * SQLite cannot fold text, so putting it back is done here.
 */
export function createTextIndex({ commit, database }: Store) {
  const mutex = new Mutex();
  let isClosed = false;

  async function add(entries: Waiting[]) {
    const terms: Record<number, string> = {};
    let sinceYield = 0;
    for (const entry of entries) {
      terms[entry.id] = indexedTerms(entry);
      sinceYield += terms[entry.id].length;
      if (sinceYield < CHARACTERS_A_STRETCH) continue;
      sinceYield = 0;
      await yieldThread();
    }
    const params = [JSON.stringify(terms)];
    await commit([
      { sql: ADD_TERMS, params },
      { sql: MARK_ADDED, params },
    ]);
  }

  return {
    /** Resolves when all the diary's text is in the index. */
    catchUp: () =>
      mutex.runExclusive(async () => {
        while (!isClosed) {
          const entries = await database.query<Waiting>(
            `SELECT id, text, lang, otherText, otherLang FROM search_backlog LIMIT ${ENTRIES_A_STEP}`,
          );
          if (!entries.length) return;
          await add(entries);
          await yieldThread();
        }
      }),
    /** The diary's words that begin this way, or null when they are too many to list. */
    async completions(beginning: string): Promise<string[] | null> {
      const rows = await database.query<{ term: string }>(COMPLETIONS, [
        beginning,
        `${beginning}\u{10ffff}`,
      ]);
      return rows.length > MOST_COMPLETIONS
        ? null
        : rows.map(({ term }) => term);
    },
    close() {
      isClosed = true;
      return mutex.waitForUnlock();
    },
  };
}
