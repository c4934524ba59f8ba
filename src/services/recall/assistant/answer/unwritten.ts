import type { Quote } from "@/models";

import type { Evidence } from "../retrieval/evidence";

import type { Written } from "./reply";

interface Unwritten {
  basis: Evidence["basis"];
  /** The quote that leads, where that is not the best ranked. */
  lead?: Quote;
  /** A quote that has turned out to go on with the leading one. */
  later?: Quote;
}

/** What stands in the place of a written answer. */
export function unwrittenAnswer(
  { basis, isPlausible }: Evidence,
  [best]: Quote[],
  { isRefused, failure, source }: Omit<Written, "sentences">,
): Unwritten {
  if (basis !== "quotes" && basis !== "closest") return { basis };
  if (isRefused) return { basis: "closest" };
  if (!failure) return { basis };
  // The writer saw an answer in the quotes, though it could not tell it.
  if (!("quote" in failure)) return { basis: isPlausible ? "quotes" : basis };
  const { is, quote } = failure;
  if (is === "outdated" && !source && basis === "closest" && !isPlausible)
    return { basis };
  const earlier = source ?? best;
  return is === "outdated" && earlier.saidAt < quote.saidAt
    ? { basis: "quotes", lead: earlier, later: quote }
    : { basis: "quotes", lead: quote };
}
