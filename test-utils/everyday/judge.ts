import type { Diary } from "@/services";

import { takeNotes } from "../meetings";

import { CASES_SAID_AT, type EverydayCase } from "./cases";

/** Takes a case's notes, and lists what it should have and lacks, and what is false. */
export async function judgeCase(diary: Diary, everyday: EverydayCase) {
  const { record } = await takeNotes(diary, everyday.lines, {
    createdAt: CASES_SAID_AT,
    timeZone: "UTC",
  });
  const { overview, notes } = await diary.notes.summaryOf(record.id);
  const texts = [...overview, ...notes].map(({ text }) => text);
  const ofKind = (kind: string, pattern: RegExp) =>
    notes.filter((note) => note.kind === kind && pattern.test(note.text));
  const checks: [string, boolean][] = [
    ...everyday.facts.map((fact): [string, boolean] => [
      `fact ${fact.source}`,
      texts.some((text) => fact.test(text)),
    ]),
    ...everyday.decisions.map((one): [string, boolean] => [
      `decision ${one.source}`,
      ofKind("decision", one).length > 0,
    ]),
    ...everyday.todos.flatMap(
      ({ owner, dueDay, task }): [string, boolean][] => {
        const found = ofKind("todo", task);
        return [
          [`to-do ${task.source}`, found.length > 0],
          [`owner ${task.source}`, found.some((todo) => todo.owner === owner)],
          ...(dueDay
            ? [
                [
                  `day ${task.source}`,
                  found.some((todo) => todo.dueDay === dueDay),
                ] as [string, boolean],
              ]
            : []),
        ];
      },
    ),
  ];
  return {
    recordId: record.id,
    wanted: checks.length,
    missing: checks.flatMap(([name, holds]) => (holds ? [] : name)),
    /** Decisions and to-dos that the case does not list. */
    strays: notes
      .filter(
        ({ kind, text }) =>
          kind !== "key_point" &&
          ![
            ...everyday.decisions,
            ...everyday.todos.map(({ task }) => task),
          ].some((pattern) => pattern.test(text)),
      )
      .map(({ text }) => text),
    falseLines: texts.filter((text) =>
      everyday.falsehoods.some((pattern) => pattern.test(text)),
    ),
  };
}
