import type { SegmentAnchor } from "@/models";

import type { Collector } from "../source";

/** Follows the page breaks that a word processor noted when it last laid the document out. */
export function countPages({ add }: Collector) {
  let page = 1;
  let hasText = false;
  let anchor: SegmentAnchor | undefined;
  return {
    /** A forced break is often noted twice, so one counts only after some text. */
    turn() {
      if (hasText) page++;
      hasText = false;
    },
    text(text: string) {
      if (!text.trim()) return;
      hasText = true;
      anchor ??= { kind: "page", number: page };
    },
    /** Adds a line on the page where it began. */
    add(text: string) {
      add(text, { anchor: anchor ?? { kind: "page", number: page } });
      anchor = undefined;
    },
  };
}

/** Headers and footers repeat for each section, and are kept once. Page numbers are left out. */
export function addOnce({ add }: Collector) {
  const seen = new Set<string>();
  return (text: string) => {
    if (!seen.has(text) && /\p{L}/u.test(text)) add(text);
    seen.add(text);
  };
}
