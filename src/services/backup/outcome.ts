import { i18n } from "@/localization";

import type { Incomplete } from "./export-diary";
import type { Restored } from "./restore-diary";

const MOST_NAMED = 20;
const BESIDES_RECORDS = [
  "people",
  "words",
  "questions",
  "recaps",
  "corrections",
] as const;

/** A heading over its items, one a line, or nothing when there are none. */
const listed = (heading: string, items: string[]) =>
  items.length
    ? [
        heading,
        ...items.slice(0, MOST_NAMED),
        ...(items.length > MOST_NAMED ? [`+${items.length - MOST_NAMED}`] : []),
      ].join("\n")
    : null;

export const describeIncomplete = (incomplete: Incomplete[]) =>
  listed(
    i18n.t("archive.incomplete"),
    incomplete.map(({ title, dayKey, lacks }) =>
      i18n.t(`archive.lacks.${lacks}`, { title, day: dayKey }),
    ),
  );

export const describeDamaged = (names: string[]) =>
  listed(i18n.t("archive.leftOut"), names);

/** All that came back. Null when nothing did because the export is damaged. */
export function describeRestored(restored: Restored): string | null {
  const { records, mended, damaged } = restored;
  const others = BESIDES_RECORDS.filter((name) => restored[name]).map((name) =>
    i18n.t(`archive.cameBack.${name}`, { number: restored[name] }),
  );
  const lines = [
    records && i18n.t("archive.restored", { count: records }),
    mended && i18n.t("archive.mended", { number: mended }),
    ...others,
  ].filter(Boolean);
  if (lines.length) return lines.join("\n");
  return damaged.length ? null : i18n.t("archive.nothingNew");
}
