import { requireCharactersWithin } from "../../limits";
import { rowText } from "../source";

import type { Attributes, MarkupHandler } from "./markup";

/** What an element means for the text. `letters` holds text in formats where other text is only layout. */
export type Role =
  "paragraph" | "row" | "cell" | "letters" | "space" | "break" | "hidden";

export interface Dialect {
  roles: Map<string, Role>;
  /** Only the text inside `letters` elements counts. */
  hasLetters?: boolean;
  /** A block inside a paragraph ends it, as in a web page. Elsewhere it is a footnote or a text box. */
  endsAtInnerBlock?: boolean;
  /** How many cells a cell stands for. */
  repeats?(attributes: Attributes): number;
}

export const rolesOf = (names: Partial<Record<Role, string>>) =>
  new Map(
    Object.entries(names).flatMap(([role, list]) =>
      list.split(" ").map((name) => [name, role as Role] as const),
    ),
  );

/** As many as a spreadsheet has. */
const MOST_COLUMNS = 16_384;

export const columnCount = (stated?: string) =>
  Math.min(Math.max(1, Math.floor(Number(stated)) || 1), MOST_COLUMNS);

interface Block {
  role: Role;
  text: string;
  /** A row's cells, or a cell's paragraphs. */
  parts: string[];
  repeats: number;
  /** Empty cells that follow a row's `parts`, or a cell. They are only written out before a filled one. */
  blanks: number;
}

export interface Flow extends MarkupHandler {
  insert(text: string): void;
  /** Puts a list's number before the next words. */
  number(label: string): void;
  /** Leaves columns empty: after the open cell, or else at this place in the open row. */
  skipColumns(count: number): void;
}

/**
 * Turns the paragraphs and tables of any markup into lines: one for each paragraph, and one for each row.
 * `also` sees the elements that are not hidden.
 */
export function flow(
  { roles, hasLetters, endsAtInnerBlock, repeats }: Dialect,
  add: (text: string) => void,
  also: MarkupHandler = {},
): Flow {
  const blocks: Block[] = [];
  let hidden = 0;
  let inLetters = 0;
  let numbers = "";
  /** Characters held since the last line. */
  let held = 0;

  function write(words: string) {
    const block = blocks.at(-1);
    if (!block || hidden) return;
    let text = words;
    if (numbers && words.trim()) {
      text = numbers + words.trimStart();
      numbers = "";
    }
    requireCharactersWithin((held += text.length));
    block.text += text;
    also.text?.(text);
  }

  function emit(text: string) {
    const cell = blocks.findLast(({ role }) => role === "cell");
    if (!cell) {
      held = 0;
      add(text);
    } else if (text) cell.parts.push(text);
  }

  function endCell({ text, parts, repeats: times, blanks }: Block) {
    const row = blocks.findLast(({ role }) => role === "row");
    const content = [...parts, text].join(" ");
    if (!row) return emit(content);
    if (!content.trim()) return void (row.blanks += times + blanks);
    requireCharactersWithin(
      (held += row.blanks * 3 + (times - 1) * (content.length + 3)),
    );
    for (; row.blanks > 0; row.blanks--) row.parts.push("");
    for (let i = 0; i < times; i++) row.parts.push(content);
    row.blanks = blanks;
  }

  function end(block: Block) {
    if (block.role === "cell") return endCell(block);
    if (block.text.trim() || block.role !== "row") emit(block.text);
    if (block.role === "row") emit(rowText(block.parts));
  }

  return {
    insert: write,
    number: (label) => void (numbers = `${label} `),
    skipColumns(count) {
      const block = blocks.findLast(({ role }) => role !== "paragraph");
      if (block) block.blanks += count;
    },
    open(name, attributes) {
      const role = roles.get(name);
      if (hidden || role === "hidden") return void hidden++;
      if (role === "letters") inLetters++;
      else if (role === "space") write(" ");
      else if (role === "break") write("\n");
      else if (role) {
        const outer = blocks.at(-1);
        if (outer?.text && endsAtInnerBlock) {
          emit(outer.text);
          outer.text = "";
        }
        const times = role === "cell" ? (repeats?.(attributes) ?? 1) : 1;
        blocks.push({ role, text: "", parts: [], repeats: times, blanks: 0 });
      }
      also.open?.(name, attributes);
    },
    text(text) {
      if (inLetters) write(text);
      else if (!hasLetters) write(text.replace(/[ \t\r\n]+/g, " "));
    },
    close(name) {
      if (hidden) return void hidden--;
      also.close?.(name);
      const role = roles.get(name);
      if (role === "letters") inLetters--;
      else if (role === "paragraph" || role === "row" || role === "cell") {
        end(blocks.pop()!);
        numbers = "";
      }
    },
  };
}
