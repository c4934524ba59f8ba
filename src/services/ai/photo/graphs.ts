import { BinaryReader, BinaryWriter, WireType } from "@bufbuild/protobuf/wire";

import { PICTURE_INPUT } from "@/native";
import { bytesOf } from "@/utils";
import { concatBytes } from "@/utils/concat-bytes";
import {
  attribute,
  integer,
  message,
  text,
} from "@/services/ai/models/whisper/onnx-graph";

/*
 * As published, PP-OCR takes normalized floats and gives 18,385 scores for every 8 pixels of a line: tens of
 * megabytes for a line, which a phone would pass to JavaScript as Base64. So each model is given a head that
 * takes plain pixels, and a tail that gives only its verdict, in operators that every ONNX version since 7 has.
 * The numbers are the field numbers of onnx.proto.
 */
const GRAPH = 7;
const NODE = 1;
const INITIALIZER = 5;
const INPUT = 11;
const OUTPUT = 12;
const FLOAT = 1;
const UINT8 = 2;

/** The detector's map is this many times smaller each way than its picture. */
export const MAP_SHRINK = 2;

function fieldsOf(bytes: Uint8Array) {
  const reader = new BinaryReader(bytes);
  const fields: { number: number; whole: Uint8Array; content: Uint8Array }[] =
    [];
  while (reader.pos < reader.len) {
    const start = reader.pos;
    const [number, type] = reader.tag();
    const content =
      type === WireType.LengthDelimited ? reader.bytes() : reader.skip(type);
    fields.push({ number, content, whole: bytes.subarray(start, reader.pos) });
  }
  return fields;
}

const nameIn = (content: Uint8Array, field: number) =>
  new TextDecoder().decode(
    fieldsOf(content).find(({ number }) => number === field)?.content,
  );

const node = (
  type: string,
  inputs: string[],
  output: string,
  attributes: Record<string, number | number[]> = {},
) =>
  message(
    NODE,
    ...inputs.map((name) => text(1, name)),
    text(2, output),
    text(4, type),
    ...Object.entries(attributes).map(attribute),
  );

function constant(output: string, shape: number[], values: number[]) {
  const data = new BinaryWriter()
    .tag(9, WireType.LengthDelimited)
    .bytes(bytesOf(Float32Array.from(values)))
    .finish();
  const tensor = message(
    5,
    ...shape.map((length) => integer(1, length)),
    integer(2, FLOAT),
    data,
  );
  return message(
    NODE,
    text(2, output),
    text(4, "Constant"),
    message(5, text(1, "value"), tensor, integer(20, 4)),
  );
}

const port = (field: number, name: string, element: number) =>
  message(field, text(1, name), message(2, message(1, integer(1, element))));

/** One convolution drops alpha, swaps red and blue, and normalizes. */
function head(input: string, means: number[], spreads: number[]) {
  const weights = spreads.flatMap((spread, channel) =>
    [2, 1, 0, -1].map((source) => (source === channel ? 1 / 255 / spread : 0)),
  );
  return [
    constant("picture_weights", [3, 4, 1, 1], weights),
    constant(
      "picture_bias",
      [3],
      means.map((mean, channel) => -mean / spreads[channel]),
    ),
    node("Transpose", [PICTURE_INPUT], "picture_planes", {
      perm: [0, 3, 1, 2],
    }),
    node("Cast", ["picture_planes"], "picture_floats", { to: FLOAT }),
    node("Conv", ["picture_floats", "picture_weights", "picture_bias"], input),
    port(INPUT, PICTURE_INPUT, UINT8),
  ];
}

function rewired(
  model: Uint8Array,
  means: number[],
  spreads: number[],
  tail: (output: string) => Uint8Array[],
) {
  const outer = fieldsOf(model);
  const fields = fieldsOf(
    outer.find(({ number }) => number === GRAPH)!.content,
  );
  const having = (wanted: number) =>
    fields.filter(({ number }) => number === wanted);
  // Older files list their weights among the inputs.
  const weights = new Set(
    having(INITIALIZER).map(({ content }) => nameIn(content, 8)),
  );
  const input = having(INPUT).find(
    ({ content }) => !weights.has(nameIn(content, 1)),
  )!;
  const kept = fields.filter(
    (field) => field !== input && field.number !== OUTPUT,
  );
  const graph = [
    ...head(nameIn(input.content, 1), means, spreads),
    ...kept.map(({ whole }) => whole),
    ...tail(nameIn(having(OUTPUT)[0].content, 1)),
  ];
  const rest = outer
    .filter(({ number }) => number !== GRAPH)
    .map(({ whole }) => whole);
  return concatBytes([...rest, message(GRAPH, concatBytes(graph))]);
}

/** Gives `map`: for each cell, from 0 to 255, how surely it is the middle of some text. */
export const detectorGraph = (model: Uint8Array) =>
  rewired(model, [0.485, 0.456, 0.406], [0.229, 0.224, 0.225], (output) => [
    constant("map_scale", [1], [255]),
    node("AveragePool", [output], "map_pooled", {
      kernel_shape: [MAP_SHRINK, MAP_SHRINK],
      strides: [MAP_SHRINK, MAP_SHRINK],
    }),
    node("Mul", ["map_pooled", "map_scale"], "map_scaled"),
    node("Cast", ["map_scaled"], "map", { to: UINT8 }),
    port(OUTPUT, "map", UINT8),
  ]);

/** Gives, for each step along the line, the likeliest character in `indices` and its probability in `scores`. */
export const readerGraph = (model: Uint8Array) =>
  rewired(model, [0.5, 0.5, 0.5], [0.5, 0.5, 0.5], (output) => [
    node("ArgMax", [output], "indices_wide", { axis: 2 }),
    node("Cast", ["indices_wide"], "indices", { to: FLOAT }),
    node("GlobalMaxPool", [output], "scores"),
    port(OUTPUT, "indices", FLOAT),
    port(OUTPUT, "scores", FLOAT),
  ]);
