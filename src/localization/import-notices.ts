import type { MESSAGES } from "./i18n/i18n";
import type { Problem } from "./problem";

type Kind = keyof (typeof MESSAGES)["en"]["imports"]["notice"];

/** Tells, on a record, of something in its file that the record lacks. */
export const notice = (
  kind: Kind,
  params?: Record<string, string | number | Problem>,
): Problem => ({ code: `imports.notice.${kind}`, params });

/** A record holds one problem, so several notices are nested into one. */
export const joinNotices = (notices: Problem[]): Problem | null =>
  notices.length
    ? notices.reduce((first, next) => notice("both", { first, next }))
    : null;
