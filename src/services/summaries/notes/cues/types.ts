/**
 * The turns of phrase by which one language marks tasks and decisions. The scorer learns what each is worth.
 * Each is a regular expression's alternatives, matched in lower case.
 * In spaced scripts they match whole words, and punctuation reads as a space.
 */
export interface Lexicon {
  /** Sounds that are dropped wherever they stand. */
  filler: string;
  /** Words that are dropped from a sentence's start. */
  opener: string;
  /** Phrases that are dropped when commas set them off. */
  aside: string;
  /** Words before which a run-on sentence may be cut. */
  joint: string;

  /** Names a task outright: "remind me to". */
  task: string;
  /** Someone takes a thing on: "I'll". */
  promise: string;
  /** Someone is asked to: "could you". */
  request: string;
  /** A thing ought to be done, by nobody in particular: "we need to". */
  duty: string;
  /** Verbs of which errands are made. */
  errand: string;
  /** A time still to come. */
  due: string;

  /** Names a decision outright: "we agreed". */
  decided: string;
  /** Settles a matter: "we'll go with". */
  resolve: string;
  /** Counts only when the others agree: "how about". */
  proposal: string;
  /** Says how a thing must or will be: "it has to be". */
  requirement: string;
  /** Verbs of choosing between options. */
  choice: string;
  /** Takes back something earlier: "instead". */
  reversal: string;
  /** Takes back what was just said: "wait", "never mind". */
  retraction: string;
  /** The speaker alone: "I". */
  self: string;
  /** Whoever is spoken to: "you". */
  addressee: string;
  /** Someone who must have been named before: "she". */
  thirdPerson: string;
  /** Says that something was done. */
  past: string;

  /** Marks what the speaker finds important. */
  stress: string;
  /** Doubts, wishes, conditions, habits and the past. */
  hedge: string;
  /** Not decided, not needed, or already done. */
  void: string;
  /** Talk about the talk itself, greetings and set phrases. */
  chatter: string;
  /** Cannot be understood without the sentence before: "I'll do that". */
  pointer: string;
  /** The last words of a sentence that was broken off. */
  unfinished: string;
  /** Words that cannot follow each other, because the speaker started over between them. */
  stumble?: string;
  /** A question, where no question mark shows it. */
  question: string;

  /** A reply's start that agrees firmly. */
  consent: string;
  /** A reply's start that may only mean "go on". */
  nod: string;
  refusal: string;
}
