import mitt from "mitt";

/** What the screens are told, so that they load again. Services do not listen here. */
export type Change = {
  /** Anything about one record, by its id: its row, lines, speakers, markers, notes or jobs. */
  record: string;
  /** The same about any number of records. */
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
