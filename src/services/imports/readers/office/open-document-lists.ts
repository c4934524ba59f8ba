import { listNumber } from "../markup/list-number";
import { prefixed, type MarkupHandler } from "../markup/markup";

interface Level {
  style: string;
  before: string;
  after: string;
  start: number;
  /** How many levels its number shows, as in 2.1. */
  shown: number;
}

const LEVELS = 10;

/** Follows the styles of lists and then the lists, and calls `number` as each numbered item or heading begins. */
export function followLists(number: (label: string) => void): MarkupHandler {
  const styles = new Map<string | undefined, Level[]>();
  const outline = { levels: [] as Level[], counts: [] as number[] };
  let defining: Level[] = [];
  let list = { levels: defining, counts: [] as number[] };
  let depth = 0;

  function count({ levels, counts }: typeof list, at: number, start?: string) {
    const level = levels[at];
    if (!level?.style) return;
    counts[at] = Number(start ?? (counts[at] ?? level.start - 1) + 1);
    counts.length = at + 1;
    const numbers = Array.from(counts, (value = 1, outer) =>
      listNumber(value, levels[outer]?.style),
    );
    number(level.before + numbers.slice(-level.shown).join(".") + level.after);
  }

  return {
    open(name, attributes) {
      const value = (attribute: string) => prefixed(attributes, attribute);
      if (name === "list-style") styles.set(value("name"), (defining = []));
      else if (name === "outline-style") defining = outline.levels;
      else if (/^(list-level-style-number|outline-level-style)$/.test(name))
        defining[(Number(value("level")) - 1) % LEVELS] = {
          style: value("num-format") ?? "",
          before: value("num-prefix") ?? "",
          after: value("num-suffix") ?? "",
          start: Number(value("start-value") ?? 1),
          shown: Number(value("display-levels") ?? 1),
        };
      else if (name === "list" && !depth++) {
        const goesOn =
          value("continue-numbering") === "true" || value("continue-list");
        list = {
          levels: styles.get(value("style-name")) ?? [],
          counts: goesOn ? list.counts : [],
        };
      } else if (name === "list-item")
        count(list, depth - 1, value("start-value"));
      else if (name === "h" && !depth)
        count(outline, Number(value("outline-level") ?? 1) - 1);
    },
    close(name) {
      if (name === "list") depth--;
    },
  };
}
