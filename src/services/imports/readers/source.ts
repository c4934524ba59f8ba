import type { RecordType, SegmentAnchor } from "@/models";
import type { Files, System } from "@/native";

import { MOST_CHARACTERS, MOST_LINES, UnreadableFile } from "../limits";

/** A message, paragraph or table row. */
export interface Line {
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
}

/** An open file. Its parts are the same each time that it is opened, so reading can resume at any of them. */
export interface Source extends Facts {
  partCount: number;
  /** Null while the part needs the photo model and that is missing. */
  part(index: number): Promise<Line[] | null>;
  /** The cause to give when no part has text. */
  whenEmpty?: UnreadableFile["reason"];
  /** Whether a part that has been read shows something, but gave no text. */
  isUnread?(index: number): boolean;
  close?(): Promise<void>;
}

export const LINES_IN_PART = 400;

export const sourceOf = (lines: Line[], facts: Facts): Source => ({
  ...facts,
  partCount: Math.ceil(lines.length / LINES_IN_PART),
  part: async (index) =>
    lines.slice(index * LINES_IN_PART, (index + 1) * LINES_IN_PART),
});

export async function linesOf(source: Source): Promise<Line[]> {
  const parts = Array.from({ length: source.partCount }, (_, index) =>
    source.part(index),
  );
  return (await Promise.all(parts)).flatMap((part) => part ?? []);
}

export type Collector = ReturnType<typeof collectLines>;

/** Gathers a file's lines, without the blank ones, and stops as soon as they pass the limits. */
export function collectLines() {
  const lines: Line[] = [];
  let characters = 0;
  function add(text: string, rest?: Omit<Line, "text">) {
    const trimmed = text.trim();
    if (!trimmed) return;
    characters += trimmed.length;
    if (lines.length === MOST_LINES || characters > MOST_CHARACTERS)
      throw new UnreadableFile("tooMuchText", MOST_LINES);
    lines.push({ text: trimmed, ...rest });
  }
  return { lines, add };
}

/** A table row as one line. Empty cells keep their place between others, so that columns can be counted. */
export function rowText(cells: string[]): string {
  const texts = cells.map((cell) => cell.replace(/\s+/g, " ").trim());
  while (texts.at(-1) === "") texts.pop();
  return texts.slice(Math.max(0, texts.findIndex(Boolean))).join(" | ");
}

/** Keeps a footnote's mark or an exponent from becoming part of the number before it. */
export const raised = (text: string) =>
  text.replace(/\d/g, (digit) => "⁰¹²³⁴⁵⁶⁷⁸⁹"[+digit]);
