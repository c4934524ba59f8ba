import type { Row, Rows } from "./rows";

/** Whether the user wrote, corrected, ticked or named it, so that no job could make it again. */
const isOwnWork = (key: string, row: Row) =>
  key === "markers" ||
  row.translationState === "corrected" ||
  Boolean(row.edited || row.speakerIsChosen || row.touched || row.confirmed);

export const hasOwnWork = (rows: Rows) =>
  Object.entries(rows).some(([key, list]) =>
    list.some((row) => isOwnWork(key, row)),
  );

const overlap = (a: Row, b: Row) =>
  Number(a.startMs) < Number(b.endMs) && Number(b.startMs) < Number(a.endMs);

/**
 * A damaged record's rows, with what only its exported copy still has. A row that is in both stays as it is here.
 * If it `wasFound` without its lines, its text was read or heard a second time, and of that only the user's own work stays.
 */
export function mergeRows(
  local: Rows,
  exported: Rows,
  wasFound: boolean,
): Rows {
  const lineIds = new Set(exported.segments.map(({ id }) => id));
  const remade = wasFound && !local.segments.some(({ id }) => lineIds.has(id));
  const merged: Rows = {};
  for (const [key, theirs] of Object.entries(exported)) {
    const ours = local[key];
    if (!("id" in (theirs[0] ?? ours[0] ?? {}))) {
      merged[key] = remade || theirs.length > ours.length ? theirs : ours;
      continue;
    }
    const byId = new Map(ours.map((row) => [row.id, row]));
    const lost = theirs.filter(({ id }) => !byId.has(id));
    const known = new Set(theirs.map(({ id }) => id));
    const stays = (row: Row) =>
      isOwnWork(key, row) ||
      !(
        remade ||
        (key === "segments" && lost.some((line) => overlap(line, row)))
      );
    merged[key] = [
      ...theirs.map((row) => withLinksOf(row, byId.get(row.id))),
      ...ours.filter((row) => !known.has(row.id) && stays(row)),
    ];
  }
  return merged;
}

/** A row whose parent was lost has lost its link too. */
const withLinksOf = (exported: Row, local = exported): Row =>
  Object.fromEntries(
    Object.entries(local).map(([name, value]) => [
      name,
      name.endsWith("Id") ? (value ?? exported[name]) : value,
    ]),
  );
