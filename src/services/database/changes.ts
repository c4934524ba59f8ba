import mitt from "mitt";

/** What services announce after a write, so that screens and other services can follow. */
export type Change = {
  /** Anything about one record, by its id: its row, lines, speakers, markers, notes or jobs. */
  record: string;
  /** Many records at once, as after a restore or a change of language. */
  records: undefined;
  settings: undefined;
  /** A model became usable, was switched or was deleted. */
  models: undefined;
  people: undefined;
  recap: undefined;
  chat: undefined;
  words: undefined;
};

export const createChanges = () => mitt<Change>();
export type Changes = ReturnType<typeof createChanges>;
