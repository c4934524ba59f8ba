/** A run of text on a page that is turned so that it reads left to right, and downward. */
export interface Run {
  text: string;
  left: number;
  right: number;
  top: number;
  bottom: number;
  /** It was joined from the cells of a table or form. */
  isRow?: boolean;
}

export const heightOf = (run: Run) => run.bottom - run.top;
export const widthOf = (run: Run) => run.right - run.left;

/** A line of prose is at least this many times as wide as it is high. Labels and prices are not. */
const PROSE_SHAPE = 9;
const LEAST_COLUMN_LINES = 3;
const LONGEST_BULLET = 4;
const LEAST_TABLE_COLUMNS = 3;
const MOST_TABLE_ROWS = 150;
/** In heights of a line. */
const WIDEST_ROW_STEP = 3;

export const isProse = (run: Run) => widthOf(run) > PROSE_SHAPE * heightOf(run);

function isColumn(runs: Run[]) {
  const prose = runs.filter(isProse).length;
  return prose >= LEAST_COLUMN_LINES && prose * 2 >= runs.length;
}

/** Groups runs whose spans overlap, in order along the axis. */
function bands(runs: Run[], span: (run: Run) => [number, number]): Run[][] {
  const groups: Run[][] = [];
  let reach = -Infinity;
  for (const run of [...runs].sort((a, b) => span(a)[0] - span(b)[0])) {
    const [start, end] = span(run);
    if (start > reach) groups.push([]);
    groups.at(-1)!.push(run);
    reach = Math.max(reach, end);
  }
  return groups;
}

const across = (run: Run): [number, number] => [
  run.left + heightOf(run) / 4,
  run.right - heightOf(run) / 4,
];
const down = (run: Run): [number, number] => [
  run.top + heightOf(run) * 0.35,
  run.bottom - heightOf(run) * 0.35,
];

const joinRuns = (runs: Run[]): Run => ({
  text: runs.map(({ text }) => text.trim()).join(" "),
  isRow: runs.filter(({ text }) => text.length > LONGEST_BULLET).length > 1,
  left: Math.min(...runs.map((run) => run.left)),
  right: Math.max(...runs.map((run) => run.right)),
  top: Math.min(...runs.map((run) => run.top)),
  bottom: Math.max(...runs.map((run) => run.bottom)),
});

/** Groups the runs that stand side by side. */
function rows(runs: Run[]): Run[][] {
  const groups: Run[][] = [];
  for (const run of [...runs].sort(
    (a, b) => a.top + a.bottom - b.top - b.bottom,
  )) {
    const last = groups.at(-1);
    const isBeside =
      last &&
      down(run)[0] < down(last[0])[1] &&
      last.every(
        (other) =>
          across(run)[0] > across(other)[1] ||
          across(other)[0] > across(run)[1],
      );
    if (isBeside) last.push(run);
    else groups.push([run]);
  }
  return groups.map((group) => group.sort((a, b) => a.left - b.left));
}

/** The rows from `first` on that keep to its columns, as each one's cells. It may lack a heading for the first column. */
function tableAt(all: Run[][], first: number): string[][] {
  let columns = all[first].map((heading) => [heading]);
  let end = first + 1;
  for (; end < Math.min(all.length, first + MOST_TABLE_ROWS); end++) {
    const [run] = all[end];
    if (
      Math.abs(run.top - all[end - 1][0].bottom) >
      WIDEST_ROW_STEP * heightOf(run)
    )
      break;
    const next = bands([...columns.flat(), ...all[end]], across);
    const unheaded = next
      .slice(1)
      .some((runs) => !runs.some((cell) => all[first].includes(cell)));
    if (next.length < columns.length || unheaded) break;
    columns = next;
  }
  return all.slice(first, end).map((row) =>
    columns.map((runs) =>
      row
        .filter((run) => runs.includes(run))
        .map(({ text }) => text.trim())
        .join(" "),
    ),
  );
}

/** Joins each row into a line. A table that has empty cells gets a mark between its columns, so that values stay under their headings. */
export function joinRows(all: Run[][]): Run[] {
  const lines = all.map(joinRuns);
  for (let first = 0; first < all.length;) {
    const table = all[first].length > 1 ? tableAt(all, first) : [];
    const filled = table.map((cells) =>
      cells.slice(0, cells.findLastIndex(Boolean) + 1),
    );
    if (
      table[0]?.length >= LEAST_TABLE_COLUMNS &&
      filled.some((cells) => cells.includes(""))
    )
      filled.forEach((cells, row) =>
        Object.assign(lines[first + row], {
          text: cells.join(" | ").trim(),
          isRow: true,
        }),
      );
    first += table.length || 1;
  }
  return lines;
}

/** The page's lines as a person reads them: down each column of prose, but across the rows of a table or receipt. */
export function inReadingOrder(runs: Run[]): Run[] {
  const lines: Run[][] = [];
  const strips = bands(runs, down);
  for (let first = 0; first < strips.length;) {
    // The longest stretch of the page from here that a gutter runs through.
    let stretch = strips[first];
    let end = first + 1;
    let columns: Run[][] | null = null;
    for (let next = first; next < strips.length; next++) {
      if (next > first) stretch = stretch.concat(strips[next]);
      const sides = bands(stretch, across);
      if (sides.length === 1 && (columns || next > first + 1)) break;
      if (sides.filter(isColumn).length > 1) [columns, end] = [sides, next + 1];
    }
    lines.push(...(columns ?? [strips[first]]).flatMap(rows));
    first = end;
  }
  return joinRows(lines);
}
