import { BinaryWriter, WireType } from "@bufbuild/protobuf/wire";

import { bytesOf } from "@/utils";
import { concatBytes } from "@/utils/concat-bytes";

import { totalBytes } from "../catalogue/catalogue-model";
import { ready, type Piece } from "../preparation/preparation";

export const ELEMENT = { float: 1, int8: 3, int16: 5, int64: 7 } as const;
type Element = (typeof ELEMENT)[keyof typeof ELEMENT];
type Attributes = Record<string, number | number[]>;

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

export const attribute = ([name, value]: [string, number | number[]]) =>
  Array.isArray(value)
    ? message(
        5,
        text(1, name),
        ...value.map((item) => integer(8, item)),
        integer(20, 7),
      )
    : message(5, text(1, name), integer(3, value), integer(20, 2));

export const ports = (field: number, types: Record<string, Element>) =>
  Object.entries(types).map(([name, element]) =>
    message(field, text(1, name), message(2, message(1, integer(1, element)))),
  );

/** An ONNX model whose weights are pieces, so that it can be written without ever being in memory. */
export class OnnxGraph {
  private readonly nodes: Uint8Array[] = [];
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

  /** Adds a node and returns the name of its output. Operators of ONNX Runtime's own are written "Name@com.microsoft". */
  op(
    type: string,
    inputs: string[],
    attributes: Attributes = {},
    output = `n${this.nodes.length}`,
  ): string {
    const [operator, domain = ""] = type.split("@");
    this.nodes.push(
      message(
        1,
        ...inputs.map((name) => text(1, name)),
        text(2, output),
        text(4, operator),
        ...Object.entries(attributes).map(attribute),
        text(7, domain),
      ),
    );
    return output;
  }

  pieces(
    inputs: Record<string, Element>,
    outputs: Record<string, Element>,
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
