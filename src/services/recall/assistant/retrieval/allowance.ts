import { CJK, oneOf } from "@/services/text/characters";

const MOST_WORDS = 400;
/** What a prompt of 900 tokens leaves for the question and the passages. */
const MOST_TOKENS = 730;
const FEWEST_TOKENS = 300;
const TOKENS_A_HEADING = 16;
const TOKENS_A_SPEAKER = 3;
const CJK_CHARACTERS = oneOf(CJK, "g");
const OTHER_SCRIPTS = /[\u0370-\u1fff]/g;

interface Said {
  text: string;
  lang: string;
  excerpt?: unknown;
}

/** Measured on Granite, whose tokenizer is the poorer of the writers'. */
function tokensOf({ text, lang }: Said) {
  const dense = text.match(CJK_CHARACTERS)?.length ?? 0;
  const other = text.match(OTHER_SCRIPTS)?.length ?? 0;
  return (
    dense * 1.5 +
    other +
    (text.length - dense - other) / (lang === "en" ? 3.7 : 2.6)
  );
}

const wordsOf = ({ text, excerpt }: Said) =>
  // A cut line gains a "…" at each end.
  text.split(/\s+/).length +
  (excerpt ? 2 : 0) +
  (text.match(CJK_CHARACTERS)?.length ?? 0) / 2;

export type Allowance = ReturnType<typeof createAllowance>;

/** Keeps an answer's quotes within what a person reads, and a small model reads quickly. */
export function createAllowance(question: Said, share = 1) {
  let words = MOST_WORDS * share;
  let tokens =
    Math.max(FEWEST_TOKENS, MOST_TOKENS - tokensOf(question)) * share;
  return {
    /** Takes room for these lines if there is enough. */
    take(lines: Said[], { isNewQuote = true } = {}): boolean {
      let wordsLeft = words;
      let tokensLeft = tokens - (isNewQuote ? TOKENS_A_HEADING : 0);
      for (const line of lines) {
        wordsLeft -= wordsOf(line);
        tokensLeft -= tokensOf(line) + TOKENS_A_SPEAKER;
      }
      if (wordsLeft < 0 || tokensLeft < 0) return false;
      words = wordsLeft;
      tokens = tokensLeft;
      return true;
    },
  };
}
