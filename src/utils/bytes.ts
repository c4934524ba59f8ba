import { concatBytes } from "./concat-bytes";

export const bytesOf = (view: ArrayBufferView) =>
  new Uint8Array(view.buffer, view.byteOffset, view.byteLength);

// Typed arrays need aligned offsets, which slices of a shared buffer lack.
const aligned = (bytes: Uint8Array, size: number) =>
  bytes.byteOffset % size ? new Uint8Array(bytes) : bytes;

/** Little-endian samples. A trailing odd byte is left out. */
export function asInt16(bytes: Uint8Array): Int16Array {
  const { buffer, byteOffset, length } = aligned(bytes, 2);
  return new Int16Array(buffer, byteOffset, length >> 1);
}

export function asFloat32(bytes: Uint8Array): Float32Array {
  const { buffer, byteOffset, length } = aligned(bytes, 4);
  return new Float32Array(buffer, byteOffset, length >> 2);
}

export const joinSamples = (parts: Int16Array[]): Int16Array =>
  asInt16(concatBytes(parts.map(bytesOf)));
