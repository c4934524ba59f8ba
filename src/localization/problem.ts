import type { ParseKeys } from "i18next";

import { messageOf } from "@/utils";

import { i18n } from "./i18n/i18n";

type Params = Record<string, string | number | Problem | undefined>;

/** What went wrong, in the form that is stored: the key of its text, or the words of a library that has no key. */
export type Problem =
  | { code: ParseKeys; params?: { [name: string]: Params[string] } }
  | { text: string };

/** The problem in the present interface language. */
export function describeProblem(problem: Problem): string {
  if ("text" in problem) return problem.text;
  const params = Object.entries(problem.params ?? {}).map(([name, value]) => [
    name,
    typeof value === "object" ? describeProblem(value) : value,
  ]);
  return i18n.t(problem.code, Object.fromEntries(params)) as string;
}

/** The spec's `errorText` of a record or a job. */
export const errorTextOf = ({ problem }: { problem: Problem | null }) =>
  problem && describeProblem(problem);

export const withErrorText = <Row extends { problem: Problem | null }>(
  row: Row,
) => ({ ...row, errorText: errorTextOf(row) });

/** A failure that the user is told about. It can be stored, and shown later in another language. */
export class DiaryError extends Error {
  constructor(
    readonly code: ParseKeys,
    readonly params?: Params,
    options?: ErrorOptions,
  ) {
    super(describeProblem({ code, params }), options);
  }
}

export const problemOf = (error: unknown): Problem =>
  error instanceof DiaryError
    ? { code: error.code, params: error.params }
    : { text: messageOf(error) };
