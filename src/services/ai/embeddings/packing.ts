import { bytesOf, toUnitLength } from "@/utils";

/** A byte for each dimension. The scale is not kept, since vectors have unit length. */
export function packVector(vector: Float32Array): Uint8Array {
  let peak = 0;
  for (let i = 0; i < vector.length; i++)
    peak = Math.max(peak, Math.abs(vector[i]));
  const packed = new Int8Array(vector.length);
  for (let i = 0; i < vector.length; i++)
    packed[i] = Math.round((vector[i] * 127) / peak);
  return bytesOf(packed);
}

export const unpackVector = ({ buffer, byteOffset, length }: Uint8Array) =>
  toUnitLength(new Float32Array(new Int8Array(buffer, byteOffset, length)));

/** The cosine of a packed vector and a unit vector, without unpacking. */
export function cosineOfPacked(packed: Uint8Array, target: Float32Array) {
  const values = new Int8Array(packed.buffer, packed.byteOffset, packed.length);
  let along = 0;
  let squares = 0;
  for (let i = 0; i < values.length; i++) {
    const value = values[i];
    along += value * target[i];
    squares += value * value;
  }
  return along / Math.sqrt(squares || 1);
}

export const SEQ_BYTES = 4;

/** A line's `seq`, then one bit for each dimension: its sign. */
export function sketchOf(seq: number, vector: Float32Array): Uint8Array {
  const sketch = new Uint8Array(SEQ_BYTES + vector.length / 8);
  new DataView(sketch.buffer).setUint32(0, seq, true);
  for (let i = 0; i < vector.length; i++)
    if (vector[i] > 0) sketch[SEQ_BYTES + (i >> 3)] |= 1 << (i & 7);
  return sketch;
}
