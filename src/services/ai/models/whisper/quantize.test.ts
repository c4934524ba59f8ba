import fc from "fast-check";

import { createNodeFiles } from "@/native/files/node";
import { temporaryFolder } from "@/test-utils/test-diary";
import { asFloat32, asInt16 } from "@/utils";

import { writePieces } from "../preparation/preparation";

import { FIXED_POINT_ONE, fixedPoint, quantized } from "./quantize";

const WIDTH = 5;
const rest = async () => {};
const matrices = fc
  .array(
    fc.array(fc.float({ min: -8, max: 8, noNaN: true }), {
      minLength: WIDTH,
      maxLength: WIDTH,
    }),
    { minLength: 1 },
  )
  .map((rows) => ({
    rows,
    shape: [rows.length, WIDTH],
    size: rows.length * WIDTH,
    read: async (first, count) =>
      Float32Array.from(rows.flat()).slice(first, first + count),
  }));

test("every weight comes back transposed, within half a step, in seven bits", () =>
  fc.assert(
    fc.asyncProperty(matrices, async (matrix) => {
      const pieces = quantized(matrix);
      const values = new Int8Array((await pieces.values.make(rest)).buffer);
      const scales = asFloat32(await pieces.scales.make(rest));
      matrix.rows.forEach((weights, row) =>
        weights.forEach((weight, column) => {
          const value = values[column * matrix.rows.length + row];
          expect(Math.abs(value)).toBeLessThanOrEqual(63);
          expect(Math.abs(value * scales[row] - weight)).toBeLessThanOrEqual(
            scales[row] * 0.501,
          );
        }),
      );
    }),
    { seed: 1, numRuns: 50 },
  ));

test("a preparation that is restarted at any byte writes the same file", () => {
  const files = createNodeFiles({ home: temporaryFolder(), models: "" });
  const write = (name, matrix) =>
    writePieces(files, name, Object.values(quantized(matrix)), rest);
  return fc.assert(
    fc.asyncProperty(matrices, fc.nat(), async (matrix, cut) => {
      await files.remove("whole");
      await write("whole", matrix);
      const whole = await files.read("whole");
      await files.write(
        "restarted",
        whole.subarray(0, cut % (whole.length + 1)),
      );
      await write("restarted", matrix);
      expect(await files.read("restarted")).toEqual(whole);
    }),
    { seed: 2, numRuns: 50 },
  );
});

test("embeddings are rounded to the nearest step, on both sides of zero", async () => {
  const weights = Float32Array.of(
    -2,
    -1.6 / FIXED_POINT_ONE,
    -0,
    0.4 / FIXED_POINT_ONE,
    0.6 / FIXED_POINT_ONE,
    0.25,
  );
  const [piece] = fixedPoint({
    size: weights.length,
    read: async () => weights,
  });
  expect([...asInt16(await piece.make(rest))]).toEqual([
    -32768, -2, 0, 0, 1, 4096,
  ]);
});
