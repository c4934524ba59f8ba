import { BinaryWriter, WireType } from "@bufbuild/protobuf/wire";

import { bytesOf } from "@/utils";
import { concatBytes } from "@/utils/concat-bytes";

import { totalBytes } from "../catalogue/catalogue-model";
import { ready, type Piece } from "../preparation/preparation";

export const ELEMENT = {
  float: 1,
  uint8: 2,
  int8: 3,
  int16: 5,
  int64: 7,
  bool: 9,
} as const;
type Element = (typeof ELEMENT)[keyof typeof ELEMENT];
/** The names of inputs or outputs, in order, and what each holds. */
type Ports = Record<string, Element>;
/** Bytes are an encoded graph. */
type Attribute = number | number[] | Uint8Array;
type Attributes = Record<string, Attribute>;

// The numbers given to these three are the field numbers of onnx.proto.
export const integer = (field: number, value: number) =>
  new BinaryWriter().tag(field, WireType.Varint).int64(value).finish();
export const text = (field: number, value: string) =>
  new BinaryWriter()
    .tag(field, WireType.LengthDelimited)
    .string(value)
    .finish();
const opening = (field: number, bytes: number) =>
  new BinaryWriter()
    .tag(field, WireType.LengthDelimited)
    .uint32(bytes)
    .finish();

export function message(field: number, ...parts: Uint8Array[]) {
  const content = concatBytes(parts);
  return concatBytes([opening(field, content.length), content]);
}

export function attribute([name, value]: [string, Attribute]) {
  const typed = (type: number, ...fields: Uint8Array[]) =>
    message(5, text(1, name), ...fields, integer(20, type));
  if (typeof value === "number") return typed(2, integer(3, value));
  return Array.isArray(value)
    ? typed(7, ...value.map((item) => integer(8, item)))
    : typed(5, message(6, value));
}

export const ports = (field: number, types: Ports, ...shape: Uint8Array[]) =>
  Object.entries(types).map(([name, element]) =>
    message(
      field,
      text(1, name),
      message(2, message(1, integer(1, element), ...shape)),
    ),
  );

const SCALAR_SHAPE = message(2);

/** An ONNX model whose weights are pieces, so that it can be written without ever being in memory. */
export class OnnxGraph {
  private nodes: Uint8Array[] = [];
  private namedValues = 0;
  private readonly constants: Piece[] = [];

  constant(element: Element, shape: number[], ...content: Piece[]): string {
    const bytes = totalBytes(content);
    const name = `c${this.constants.length}`;
    const head = concatBytes([
      ...shape.map((length) => integer(1, length)),
      integer(2, element),
      text(8, name),
      opening(9, bytes),
    ]);
    this.constants.push(
      ready(concatBytes([opening(5, head.length + bytes), head])),
      ...content,
    );
    return name;
  }

  protected integers(shape: number[], values: number[]) {
    // Each is a 32-bit number and its sign, little-endian.
    const halves = Int32Array.from(
      values.flatMap((value) => [value, value >> 31]),
    );
    return this.constant(ELEMENT.int64, shape, ready(bytesOf(halves)));
  }

  list = (...values: number[]) => this.integers([values.length], values);
  scalar = (value: number) => this.integers([], [value]);

  numbers = (shape: number[], values: ArrayLike<number>) =>
    this.constant(
      ELEMENT.float,
      shape,
      ready(bytesOf(Float32Array.from(values))),
    );
  number = (value: number) => this.numbers([], [value]);

  newName = () => `n${this.namedValues++}`;

  /** Adds a node. Operators of ONNX Runtime's own are written "Name@com.microsoft". */
  node(
    type: string,
    inputs: string[],
    outputs: string[],
    attributes: Attributes = {},
  ) {
    const [operator, domain = ""] = type.split("@");
    this.nodes.push(
      message(
        1,
        ...inputs.map((name) => text(1, name)),
        ...outputs.map((name) => text(2, name)),
        text(4, operator),
        ...Object.entries(attributes).map(attribute),
        text(7, domain),
      ),
    );
  }

  /** Adds a node with one output, and returns that output's name. */
  op(
    type: string,
    inputs: string[],
    attributes: Attributes = {},
    output = this.newName(),
  ): string {
    this.node(type, inputs, [output], attributes);
    return output;
  }

  /** The nodes that `build` adds, as the body of a Loop, which counts in "step". It returns the body's outputs. */
  async body(inputs: Ports, build: () => Promise<Ports>) {
    const outer = this.nodes;
    this.nodes = [];
    const outputs = await build();
    const graph = concatBytes([
      ...this.nodes,
      text(2, "body"),
      ...ports(11, { step: ELEMENT.int64, goesOn: ELEMENT.bool }, SCALAR_SHAPE),
      ...ports(11, inputs),
      ...ports(12, outputs),
    ]);
    this.nodes = outer;
    return graph;
  }

  pieces(
    inputs: Ports,
    outputs: Ports,
    metadata: Record<string, unknown> = {},
  ): Piece[] {
    const graph = [
      ready(
        concatBytes([
          ...this.nodes,
          text(2, "graph"),
          ...ports(11, inputs),
          ...ports(12, outputs),
        ]),
      ),
      ...this.constants,
    ];
    const head = concatBytes([
      integer(1, 8),
      message(8, text(1, ""), integer(2, 17)),
      message(8, text(1, "com.microsoft"), integer(2, 1)),
      ...Object.entries(metadata).map(([key, value]) =>
        message(14, text(1, key), text(2, String(value))),
      ),
      opening(7, totalBytes(graph)),
    ]);
    return [ready(head), ...graph];
  }
}
