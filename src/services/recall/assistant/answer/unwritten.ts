import type { Quote } from "@/models";

import { CHANGE_OF_PLAN } from "../question/phrasing";
import type { Evidence } from "../retrieval/evidence";

import type { Written } from "./reply";

/** What stands in the place of a written answer: its basis, and the quote that leads where that is not the best ranked. */
export function unwrittenAnswer(
  basis: Evidence["basis"],
  [best, next]: Quote[],
  { isRefused, failure }: Omit<Written, "sentences">,
): { basis: Evidence["basis"]; lead?: Quote } {
  if (basis !== "quotes" && basis !== "closest") return { basis };
  if (isRefused) return { basis: "closest" };
  // A quote marked "Later" is shown with the best one anyway.
  if (failure?.is === "outdated" && failure.quote.isLater)
    return { basis: "quotes" };
  if (failure && "quote" in failure)
    return { basis: "quotes", lead: failure.quote };
  // With nothing from the writer to go by, a change that is not shown beside the best quote may undo it.
  const mayBeUndone =
    failure &&
    next &&
    !next.isLater &&
    next.saidAt > best.saidAt &&
    CHANGE_OF_PLAN.test(next.text);
  return { basis: mayBeUndone ? "closest" : basis };
}
