import type { Archive } from "../archive/archive";
import { listNumber } from "../markup/list-number";
import { prefixed } from "../markup/markup";

interface Level {
  start: number;
  format: string;
  /** Such as "%1.%2", in which %N is the count at level N. */
  pattern: string;
}

/** A paragraph's place in a list, which it may take from its style. */
export interface ListPlace {
  style?: string;
  list?: string;
  level?: string;
}

const LEVELS = 9;
const STYLES: Record<string, string> = {
  lowerLetter: "a",
  upperLetter: "A",
  lowerRoman: "i",
  upperRoman: "I",
};

/** Notes what an element says of its paragraph's or its style's place. */
export function notePlace(place: ListPlace, name: string, value?: string) {
  if (name === "pStyle" || name === "basedOn") place.style ??= value;
  else if (name === "numId") place.list ??= value;
  else if (name === "ilvl") place.level ??= value;
}

async function readStyles(archive: Archive, path: string) {
  const styles = new Map<string | undefined, ListPlace>();
  let place: ListPlace = {};
  await archive.parse(path, {
    open(name, attributes) {
      if (name === "style")
        styles.set(prefixed(attributes, "styleId") ?? "", (place = {}));
      else notePlace(place, name, prefixed(attributes, "val"));
    },
  });
  return styles;
}

/** Lists that share a definition count on from each other, unless one states a new start. */
async function readLists(archive: Archive, path: string) {
  type Definition = { levels: Level[]; counts: number[] };
  const definitions = new Map<string | undefined, Definition>();
  const lists = new Map<string | undefined, Definition>();
  let current: Definition = { levels: [], counts: [] };
  let listId: string | undefined;
  let at = 0;
  await archive.parse(path, {
    open(name, attributes) {
      const value = prefixed(attributes, "val") ?? "";
      if (name === "abstractNum") {
        current = { levels: [], counts: [] };
        definitions.set(prefixed(attributes, "abstractNumId"), current);
      } else if (name === "num") listId = prefixed(attributes, "numId");
      else if (name === "abstractNumId") {
        const { levels = [], counts = [] } = definitions.get(value) ?? {};
        current = { levels: levels.map((level) => ({ ...level })), counts };
        lists.set(listId, current);
      } else if (name === "lvl" || name === "lvlOverride") {
        at = Number(prefixed(attributes, "ilvl")) % LEVELS || 0;
        current.levels[at] ??= { start: 1, format: "decimal", pattern: "" };
      }
      const level = current.levels[at];
      if (!level) return;
      if (name === "startOverride") current.counts = [];
      if (name === "start" || name === "startOverride") level.start = +value;
      else if (name === "numFmt") level.format = value;
      else if (name === "lvlText") level.pattern = value;
    },
  });
  return lists;
}

/** Word stores no clause numbers, only how to count them. Returns a function that gives each paragraph in turn its number, or "". */
export async function readNumbering(
  archive: Archive,
  paths: { numbering: string; styles: string },
) {
  const lists = await readLists(archive, paths.numbering);
  const styles = lists.size ? await readStyles(archive, paths.styles) : null;

  return ({ style, list, level }: ListPlace): string => {
    for (let step = 0; !list && style && step < LEVELS; step++) {
      const inherited = styles?.get(style);
      list = inherited?.list;
      level ??= inherited?.level;
      style = inherited?.style;
    }
    const { levels = [], counts = [] } = (list && lists.get(list)) || {};
    const at = Number(level ?? 0);
    if (!levels[at] || levels[at].format === "bullet") return "";
    for (let outer = 0; outer < at; outer++)
      counts[outer] ??= levels[outer]?.start ?? 1;
    counts[at] = (counts[at] ?? levels[at].start - 1) + 1;
    counts.length = at + 1;
    return levels[at].pattern.replace(/%([1-9])/g, (_, digit: string) => {
      const { format = "", start = 1 } = levels[+digit - 1] ?? {};
      if (format === "none") return "";
      return listNumber(counts[+digit - 1] ?? start, STYLES[format]);
    });
  };
}
