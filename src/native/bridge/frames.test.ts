import fc from "fast-check";

import { decodeFrame, encodeFrame } from "./frames";

const leaf = fc.oneof(
  fc.string({ unit: "binary" }),
  fc.double().filter((value) => !Object.is(value, -0)),
  fc.constantFrom(null, undefined, true),
  fc.uint8Array().map((bytes) => bytes.subarray(1)),
  fc.int16Array(),
  fc.float32Array(),
);

test("any call comes through a frame unchanged, wherever the frame lies in memory", () => {
  fc.assert(
    fc.property(
      fc.array(fc.record({ a: leaf, b: fc.array(leaf) })),
      (message) => {
        const shifted = Uint8Array.of(0, ...encodeFrame(message)).subarray(1);
        expect(decodeFrame(shifted)).toEqual(message);
      },
    ),
    { seed: 1 },
  );
});
