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

export interface Allowance {
  /** Takes room for these lines if there is enough. */
  take(lines: Said[], options?: { isNewQuote?: boolean }): boolean;
  /** Another allowance, of the room that is left. */
  copy(): Allowance;
}

function allowanceOf(room: { words: number; tokens: number }): Allowance {
  return {
    copy: () => allowanceOf(room),
    take(lines, { isNewQuote = true } = {}) {
      let { words, tokens } = room;
      if (isNewQuote) tokens -= TOKENS_A_HEADING;
      for (const line of lines) {
        words -= wordsOf(line);
        tokens -= tokensOf(line) + TOKENS_A_SPEAKER;
      }
      if (words < 0 || tokens < 0) return false;
      room = { words, tokens };
      return true;
    },
  };
}

/** Keeps an answer's quotes within what a person reads. */
export const allowanceToRead = () =>
  allowanceOf({ words: MOST_WORDS, tokens: Infinity });

/** Keeps them within what a small model reads quickly, too. */
export const allowanceToPrompt = (
  question: Said,
  { share = 1, tokensTaken = 0 },
) =>
  allowanceOf({
    words: MOST_WORDS * share,
    tokens:
      Math.max(FEWEST_TOKENS, MOST_TOKENS - tokensTaken - tokensOf(question)) *
      share,
  });
