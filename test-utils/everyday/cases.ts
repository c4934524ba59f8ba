import { readFileSync } from "node:fs";
import path from "node:path";

export const CASES_SAID_AT = "2027-01-04T10:00:00Z";

export interface EverydayCase {
  name: string;
  lang: string;
  /** No setting was chosen on it. */
  aside: boolean;
  lines: { speaker: string; text: string; lang: string }[];
  facts: RegExp[];
  decisions: RegExp[];
  todos: { owner: string; dueDay: string | null; task: RegExp }[];
  falsehoods: RegExp[];
}

function caseOf(block: string): EverydayCase {
  const [heading, ...rows] = block.trim().split("\n");
  const [name, lang, use] = heading.split(" ");
  const after = (label: string) =>
    rows.flatMap((row) =>
      row.startsWith(`${label} `) ? row.slice(label.length + 1) : [],
    );
  const pattern = (source: string) => new RegExp(source, "i");
  return {
    name,
    lang,
    aside: use === "aside",
    lines: rows.flatMap((row) => {
      const [, speaker, text] = /^(\S+): (.+)/.exec(row) ?? [];
      return text ? { speaker, text, lang } : [];
    }),
    facts: after("fact").map(pattern),
    decisions: after("decision").map(pattern),
    todos: after("todo").map((row) => {
      const [owner, day, ...task] = row.split(" ");
      const dueDay = day === "-" ? null : day;
      return { owner, dueDay, task: pattern(task.join(" ")) };
    }),
    falsehoods: after("false").map(pattern),
  };
}

export const readCases = () =>
  readFileSync(path.join(__dirname, "cases.txt"), "utf8")
    .split("\n== ")
    .slice(1)
    .map(caseOf);
