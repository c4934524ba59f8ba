import type { Problem } from "@/localization";
import type { RecordType, SegmentAnchor } from "@/models";
import type { Files, System } from "@/native";

import { MOST_LINES, requireCharactersWithin, UnreadableFile } from "../limits";

/** A message, paragraph or table row. */
export interface SourceLine {
  text: string;
  sender?: string;
  sentAt?: string;
  anchor?: SegmentAnchor;
}

export interface ImportedFile {
  files: Files;
  system: System;
  path: string;
  /** Lower-case, without the dot. */
  extension: string;
  bytes: number;
}

export interface Facts {
  type: RecordType;
  title?: string;
  madeAt?: Date;
  /** What the file holds besides its lines. */
  notices?: Problem[];
}

/** An open file. Its parts are the same each time that it is opened, so reading can resume at any of them. */
export interface Source extends Facts {
  partCount: number;
  /** Null while the part needs the photo model and that is missing. */
  part(index: number): Promise<SourceLine[] | null>;
  /** The cause to give when no part has text. */
  whenEmpty?: UnreadableFile["reason"];
  /** Whether a part that has been read shows something, but gave no text. */
  isUnread?(index: number): boolean;
  close?(): Promise<void>;
}

export const LINES_IN_PART = 400;

export const sourceOf = (lines: SourceLine[], facts: Facts): Source => ({
  ...facts,
  partCount: Math.ceil(lines.length / LINES_IN_PART),
  part: async (index) =>
    lines.slice(index * LINES_IN_PART, (index + 1) * LINES_IN_PART),
});

export async function linesOf(source: Source): Promise<SourceLine[]> {
  const parts = Array.from({ length: source.partCount }, (_, index) =>
    source.part(index),
  );
  return (await Promise.all(parts)).flatMap((part) => part ?? []);
}

export type Collector = ReturnType<typeof collectLines>;

/** Gathers a file's lines, without the blank ones, and stops as soon as they pass the limits. */
export function collectLines() {
  const lines: SourceLine[] = [];
  let characters = 0;
  function add(text: string, rest?: Omit<SourceLine, "text">) {
    const trimmed = text.trim();
    if (!trimmed) return;
    requireCharactersWithin((characters += trimmed.length));
    if (lines.length === MOST_LINES)
      throw new UnreadableFile("tooMuchText", MOST_LINES);
    lines.push({ text: trimmed, ...rest });
  }
  return { lines, add };
}

/** A table row as one line. Empty cells keep their places, so that each value stays under its heading. */
export function rowText(cells: string[]): string {
  const texts = cells.map((cell) => cell.replace(/\s+/g, " ").trim());
  while (texts.at(-1) === "") texts.pop();
  if (texts.length === 1) return texts[0];
  return texts.map((text) => text.replaceAll("|", "\\|")).join(" | ");
}

const EMPTY_CELLS = /^[| ]*/;

/** Takes off the columns that are empty at the left of every row of a sheet. */
export function dropEmptyMargin(rows: SourceLine[]) {
  const emptyCells = ({ text }: SourceLine) =>
    EMPTY_CELLS.exec(text)![0].split("|").length - 1;
  if (!rows.length || !rows.every(emptyCells)) return;
  const margin = rows.reduce(
    (least, row) => Math.min(least, emptyCells(row)),
    Infinity,
  );
  // The line was trimmed, so its first empty cell is "| " and each further one " | ".
  for (const row of rows) row.text = row.text.slice(3 * margin - 1).trim();
}

/** Struck-out words are kept, and marked as in Markdown. */
export const STRUCK = "~~";

/** Keeps a footnote's mark or an exponent from becoming part of the number before it. */
export const raised = (text: string) =>
  text.replace(/\d/g, (digit) => "⁰¹²³⁴⁵⁶⁷⁸⁹"[+digit]);
