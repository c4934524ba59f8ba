import { yieldThread, bytesOf } from "@/utils";
import { concatBytes } from "@/utils/concat-bytes";

const TEXTS_PER_STEP = 5000;
const encoder = new TextEncoder();

export const raw32 = (value: number) => bytesOf(Uint32Array.of(value));
/** No number in these files needs more than 32 bits. */
export const raw64 = (value: number) => bytesOf(Uint32Array.of(value, 0));

export function rawText(value: string) {
  const bytes = encoder.encode(value);
  return concatBytes([raw64(bytes.length), bytes]);
}

// A metadata value is a type's number, then its content. llama.cpp checks the type of every key.
const typed = (type: number, ...content: Uint8Array[]) =>
  concatBytes([raw32(type), ...content]);
const list = (type: number, length: number, ...content: Uint8Array[]) =>
  typed(9, raw32(type), raw64(length), ...content);

export const u32 = (value: number) => typed(4, raw32(value));
export const f32 = (value: number) => typed(6, bytesOf(Float32Array.of(value)));
export const flag = (value: boolean) => typed(7, Uint8Array.of(Number(value)));
export const text = (value: string) => typed(8, rawText(value));
export const u8List = (values: Uint8Array) => list(0, values.length, values);
export const i32List = (values: Int32Array) =>
  list(5, values.length, bytesOf(values));
export const f32List = (values: Float32Array) =>
  list(6, values.length, bytesOf(values));

export async function textList(values: string[]) {
  const steps: Uint8Array[] = [];
  for (let first = 0; first < values.length; first += TEXTS_PER_STEP) {
    steps.push(
      concatBytes(values.slice(first, first + TEXTS_PER_STEP).map(rawText)),
    );
    await yieldThread();
  }
  return list(8, values.length, ...steps);
}
