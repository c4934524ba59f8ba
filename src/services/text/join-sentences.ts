import { oneOf, UNSPACED } from "./characters";

const NEEDS_NO_SPACE = oneOf(`${UNSPACED}。！？，、`);

export const joinSentences = (sentences: string[]) =>
  sentences.reduce(
    (text, next) =>
      text + (!text || NEEDS_NO_SPACE.test(text.slice(-1)) ? "" : " ") + next,
    "",
  );
