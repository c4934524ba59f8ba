import { UNKNOWN_LANGUAGE } from "@/constants";
import { languageOfText, languageScores } from "@/services/text";

import { syllablesIn } from "../sentences/syllables";

/** Text overrules a hint when another language fits it better by this much. Long text needs less of a lead. */
const LEAD = { short: 0.15, long: 0.05 };
const LONG_SYLLABLES = 12;
const ONE_WORD_SYLLABLES = 4;
const HAVE_OWN_SCRIPT = ["zh", "ja", "ko"];

/**
 * The language of recognized text, read from the text, which works for every engine. `hint` settles what a
 * few words cannot: it is the language that Whisper worked in, or the one that the speaker used before.
 */
export function spokenLanguage(
  text: string,
  hint: string | undefined,
  among: string[] = [],
): string {
  const read = languageOfText(text, among);
  if (
    !hint ||
    hint === UNKNOWN_LANGUAGE ||
    (among.length && !among.includes(hint))
  )
    return read;
  if (read === UNKNOWN_LANGUAGE || read === hint) return hint;
  const scores = languageScores(text);
  const syllables = syllablesIn(text);
  const isLong = syllables >= LONG_SYLLABLES;
  // Kanji alone could be Chinese, and one word could be anything, unless its script says otherwise.
  if (hint === "ja" && read === "zh") return isLong ? read : hint;
  if (HAVE_OWN_SCRIPT.includes(hint) || HAVE_OWN_SCRIPT.includes(read))
    return read;
  if (syllables <= ONE_WORD_SYLLABLES && scores[read] < 1) return hint;
  return scores[read] - (scores[hint] ?? 0) > (isLong ? LEAD.long : LEAD.short)
    ? read
    : hint;
}
