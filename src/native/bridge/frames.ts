import { bytesOf } from "@/utils/bytes";

// A frame is the length of its JSON, the JSON, then the bytes of its typed arrays.
const HEAD_BYTES = 8;
const TAG = "\0";

const ARRAYS = {
  Int8Array,
  Uint8Array,
  Uint8ClampedArray,
  Int16Array,
  Uint16Array,
  Int32Array,
  Uint32Array,
  Float32Array,
  Float64Array,
};

type StandIn =
  | [type: keyof typeof ARRAYS, start: number, end: number]
  | [type: "number", spelled: string]
  | [type: "undefined"];

export function encodeFrame(message: unknown): Uint8Array<ArrayBuffer> {
  const arrays: Uint8Array[] = [];
  let arrayBytes = 0;
  let standIns = 0;
  const standIn = (...parts: StandIn) => (standIns++, { [TAG]: parts });

  function plain(value: unknown): unknown {
    if (value === undefined) return standIn("undefined");
    if (typeof value === "number" && !Number.isFinite(value))
      return standIn("number", String(value));
    if (typeof value !== "object" || value === null) return value;
    if (ArrayBuffer.isView(value)) {
      arrays.push(bytesOf(value));
      const type = (value as Uint8Array)[Symbol.toStringTag];
      return standIn(type, arrayBytes, (arrayBytes += value.byteLength));
    }
    if (Array.isArray(value)) return value.map(plain);
    const copy: Record<string, unknown> = { ...value };
    for (const key in copy) copy[key] = plain(copy[key]);
    return copy;
  }

  const json = new TextEncoder().encode(JSON.stringify(plain(message)));
  const frame = new Uint8Array(HEAD_BYTES + json.length + arrayBytes);
  new Uint32Array(frame.buffer, 0, 2).set([json.length, standIns]);
  let offset = HEAD_BYTES;
  for (const part of [json, ...arrays]) {
    frame.set(part, offset);
    offset += part.length;
  }
  return frame;
}

export function decodeFrame<Message>(frame: Uint8Array): Message {
  const head = new DataView(frame.buffer, frame.byteOffset, HEAD_BYTES);
  const jsonEnd = HEAD_BYTES + head.getUint32(0, true);
  const json = new TextDecoder().decode(frame.subarray(HEAD_BYTES, jsonEnd));

  function revive(_key: string, value: { [TAG]?: StandIn } | null) {
    const parts = value?.[TAG];
    if (!parts) return value;
    if (parts[0] === "undefined") return undefined;
    if (parts[0] === "number") return Number(parts[1]);
    const bytes = frame.subarray(jsonEnd + parts[1], jsonEnd + parts[2]);
    return new ARRAYS[parts[0]](new Uint8Array(bytes).buffer);
  }

  // A reviver makes parsing several times slower, and most rows need none.
  return JSON.parse(json, head.getUint32(4, true) ? revive : undefined);
}
