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

interface Block {
  role: Role;
  text: string;
  /** A row's cells, or a cell's paragraphs. */
  parts: string[];
  repeats: number;
}

/**
 * Turns the paragraphs and tables of any markup into lines: one for each paragraph, and one for each row.
 * `also` sees the elements that are not hidden.
 */
export function flow(
  { roles, hasLetters, endsAtInnerBlock, repeats }: Dialect,
  add: (text: string) => void,
  also: MarkupHandler = {},
): MarkupHandler & { insert(text: string): void } {
  const blocks: Block[] = [];
  let hidden = 0;
  let inLetters = 0;

  function write(text: string) {
    const block = blocks.at(-1);
    if (!block || hidden) return;
    block.text += text;
    also.text?.(text);
  }

  function emit(text: string) {
    const cell = blocks.findLast(({ role }) => role === "cell");
    if (cell) cell.parts.push(text);
    else add(text);
  }

  function end({ role, text, parts, repeats: times }: Block) {
    if (role === "cell") {
      const row = blocks.findLast((block) => block.role === "row");
      const content = [...parts, text].join(" ");
      if (!row) emit(content);
      else for (let i = 0; i < times; i++) row.parts.push(content);
    } else emit(role === "row" ? rowText(parts) : text);
  }

  return {
    insert: write,
    open(name, attributes) {
      const role = roles.get(name);
      if (hidden || role === "hidden") return void hidden++;
      also.open?.(name, attributes);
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
        blocks.push({ role, text: "", parts: [], repeats: times });
      }
    },
    text(text) {
      if (inLetters) write(text);
      else if (!hasLetters) write(text.replace(/[ \t\r\n]+/g, " "));
    },
    close(name) {
      if (hidden) return void hidden--;
      const role = roles.get(name);
      if (role === "letters") inLetters--;
      else if (role === "paragraph" || role === "row" || role === "cell")
        end(blocks.pop()!);
      also.close?.(name);
    },
  };
}
