import { eachPaced } from "@/utils";

import type { Area } from "./pixels";

// PP-OCR's own settings, on a scale of 255.
const TEXT_LEVEL = 0.3 * 255;
const LEAST_MEAN_LEVEL = 0.55 * 255;
const MARGIN_RATIO = 1.5;
const LEAST_CELLS = 5;

/** Cells side by side in one row of the map. Stretches that touch share a root. */
interface Stretch {
  y: number;
  from: number;
  to: number;
  level: number;
  root: Stretch | null;
}

function rootOf(stretch: Stretch): Stretch {
  let root = stretch;
  while (root.root) root = root.root;
  if (root !== stretch) stretch.root = root;
  return root;
}

async function blobsOf(map: Uint8Array, width: number): Promise<Stretch[][]> {
  const all: Stretch[] = [];
  let above: Stretch[] = [];
  await eachPaced({ length: map.length / width }, (_, y) => {
    const row: Stretch[] = [];
    for (let x = 0, start = y * width; x < width; x++) {
      if (map[start + x] <= TEXT_LEVEL) continue;
      const stretch: Stretch = { y, from: x, to: x, level: 0, root: null };
      while (x < width && map[start + x] > TEXT_LEVEL)
        stretch.level += map[start + x++];
      stretch.to = x;
      for (const other of above)
        if (
          other.from < stretch.to &&
          stretch.from < other.to &&
          rootOf(other) !== rootOf(stretch)
        )
          rootOf(stretch).root = rootOf(other);
      row.push(stretch);
      all.push(stretch);
    }
    above = row;
  });
  const blobs = new Map<Stretch, Stretch[]>();
  for (const stretch of all) {
    const root = rootOf(stretch);
    if (!blobs.has(root)) blobs.set(root, []);
    blobs.get(root)!.push(stretch);
  }
  return [...blobs.values()];
}

function boxAt(blob: Stretch[], angle: number): Area {
  const cos = Math.cos(angle);
  const sin = Math.sin(angle);
  let left = Infinity;
  let right = -Infinity;
  let top = Infinity;
  let bottom = -Infinity;
  for (const { y, from, to } of blob)
    for (const x of [from + 0.5, to - 0.5]) {
      const along = x * cos + (y + 0.5) * sin;
      const down = (y + 0.5) * cos - x * sin;
      [left, right] = [Math.min(left, along), Math.max(right, along)];
      [top, bottom] = [Math.min(top, down), Math.max(bottom, down)];
    }
  const along = (left + right) / 2;
  const down = (top + bottom) / 2;
  return {
    x: along * cos - down * sin,
    y: along * sin + down * cos,
    width: right - left + 1,
    height: bottom - top + 1,
    angle,
  };
}

/** The direction in which the blob is longest. */
function axisOf(blob: Stretch[]) {
  let n = 0;
  let sx = 0;
  let sy = 0;
  let sxx = 0;
  let sxy = 0;
  let syy = 0;
  for (const { y, from, to } of blob) {
    const length = to - from;
    const x = (from + to) / 2;
    n += length;
    sx += length * x;
    sy += length * y;
    sxx += length * (x * x + (length * length - 1) / 12);
    sxy += length * x * y;
    syy += length * y * y;
  }
  return (
    Math.atan2(
      2 * (sxy - (sx * sy) / n),
      sxx - (sx * sx) / n - (syy - (sy * sy) / n),
    ) / 2
  );
}

const quarterTurned = (area: Area): Area => ({
  ...area,
  width: area.height,
  height: area.width,
  angle: area.angle + Math.PI / 2,
});

/** The rectangle around each line of text in the detector's map. Lines run rightward or downward. */
export async function textAreas(
  map: Uint8Array,
  width: number,
  cellSize: number,
): Promise<Area[]> {
  const areas: Area[] = [];
  await eachPaced(await blobsOf(map, width), (blob) => {
    const cells = blob.reduce((sum, { from, to }) => sum + to - from, 0);
    if (
      cells < LEAST_CELLS ||
      blob.reduce((sum, { level }) => sum + level, 0) < LEAST_MEAN_LEVEL * cells
    )
      return;
    const axis = axisOf(blob);
    const tilt = axis - (Math.round(axis / (Math.PI / 2)) * Math.PI) / 2;
    const tilted = boxAt(blob, tilt);
    const level = boxAt(blob, 0);
    const box =
      tilted.width * tilted.height < level.width * level.height
        ? tilted
        : level;
    // The detector marks only the middle of a line.
    const margin =
      (box.width * box.height * MARGIN_RATIO) / (box.width + box.height);
    const area = {
      x: box.x * cellSize,
      y: box.y * cellSize,
      width: (box.width + margin) * cellSize,
      height: (box.height + margin) * cellSize,
      angle: box.angle,
    };
    areas.push(area.height > 1.5 * area.width ? quarterTurned(area) : area);
  });
  return areas;
}
