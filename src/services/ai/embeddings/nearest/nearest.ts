import { yieldThread } from "@/utils";
import type { Reader } from "@/services/database";

import { SEQ_BYTES } from "../packing";

const LINES_A_PAGE = 8192;

const PAGE_OF_SKETCHES = `
  SELECT CAST(group_concat(sketch, '') AS BLOB) AS sketches, max(seq) AS last FROM (
    SELECT seq, sketch FROM line_vectors INDEXED BY line_sketches WHERE seq > ? ORDER BY seq LIMIT ${LINES_A_PAGE})`;

/** For each byte of a sketch and each value that it can have, how much of the target it disagrees with. */
function distanceTable(target: Float32Array): Uint16Array {
  const table = new Uint16Array(target.length * 32);
  const weights = Array.from(target, (value) => Math.round(value * 1000));
  for (let byte = 0; byte < target.length / 8; byte++) {
    const row = byte * 256;
    for (let bit = 0; bit < 8; bit++)
      table[row] += Math.max(0, weights[byte * 8 + bit]);
    for (let value = 1; value < 256; value++) {
      const bit = 31 - Math.clz32(value);
      table[row + value] =
        table[row + value - (1 << bit)] - weights[byte * 8 + bit];
    }
  }
  return table;
}

/**
 * The `seq` of about the nearest lines, nearest first. Only the sign bits are read, a page at a time,
 * and a line is given up as soon as it trails far behind the worst one kept.
 */
export async function nearestLines(
  database: Reader,
  target: Float32Array,
  count: number,
): Promise<number[]> {
  const table = distanceTable(target);
  const width = SEQ_BYTES + target.length / 8;
  const whole = target.reduce((sum, value) => sum + Math.abs(value), 0) * 1000;
  const slack = whole * 0.02;
  let kept: { seq: number; distance: number }[] = [];
  let worstKept = Infinity;

  function trim() {
    kept = kept.sort((a, b) => a.distance - b.distance).slice(0, count);
    if (kept.length === count) worstKept = kept[count - 1].distance;
  }

  function scan(bytes: Uint8Array) {
    const view = new DataView(bytes.buffer, bytes.byteOffset);
    const rows = table.length;
    for (let start = 0; start < bytes.length; start += width) {
      const pace = worstKept / rows;
      let at = start + SEQ_BYTES;
      let row = 0;
      let distance = 0;
      do {
        distance +=
          table[row + bytes[at]] +
          table[row + 256 + bytes[at + 1]] +
          table[row + 512 + bytes[at + 2]] +
          table[row + 768 + bytes[at + 3]];
        at += 4;
        row += 1024;
      } while (row < rows && distance <= pace * row + slack);
      if (row < rows || distance > worstKept) continue;
      kept.push({ seq: view.getUint32(start, true), distance });
      if (kept.length >= count * 2) trim();
    }
  }

  for (let after = 0; ;) {
    const [page] = await database.query<{
      sketches: Uint8Array | null;
      last: number;
    }>(PAGE_OF_SKETCHES, [after]);
    if (!page.sketches) break;
    scan(page.sketches);
    after = page.last;
    await yieldThread();
  }
  trim();
  return kept.map(({ seq }) => seq);
}
