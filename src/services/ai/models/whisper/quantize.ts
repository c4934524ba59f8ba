import { bytesOf } from "@/utils";

import {
  WEIGHTS_PER_STEP,
  type Piece,
  type Rest,
} from "../preparation/preparation";
import { encodedPieces, type Tensor } from "../preparation/safetensors";

// Seven bits, because the 8-bit multiply of AVX2 saturates.
const LARGEST = 63;

/** Rounds each row to its own scale, and writes it as a column of `values`. */
function roundRows(
  weights: Float32Array,
  firstRow: number,
  values: Int8Array,
  scales: Float32Array,
) {
  const rows = scales.length;
  const width = values.length / rows;
  for (
    let start = 0, row = firstRow;
    start < weights.length;
    start += width, row++
  ) {
    const end = start + width;
    let high = 1e-9;
    let low = 0;
    for (let i = start; i < end; i++) {
      const weight = weights[i];
      if (weight > high) high = weight;
      else if (weight < low) low = weight;
    }
    scales[row] = Math.max(high, -low) / LARGEST;
    const gain = 1 / scales[row];
    // Storing truncates, which rounds a positive number without a call for each weight.
    for (let i = start, at = row; i < end; i++, at += rows)
      values[at] = ((weights[i] * gain + 128.5) | 0) - 128;
  }
}

/** A matrix of [outputs, inputs] as 8-bit values of [inputs, outputs], and one scale for each output. */
export function quantized(matrix: Tensor): { values: Piece; scales: Piece } {
  const [rows, width] = matrix.shape;
  const rowsPerStep = Math.ceil(WEIGHTS_PER_STEP / width);
  let scales: Float32Array | undefined;

  async function makeValues(rest: Rest) {
    const values = new Int8Array(matrix.size);
    scales = new Float32Array(rows);
    for (let row = 0; row < rows; row += rowsPerStep) {
      roundRows(
        await matrix.read(row * width, rowsPerStep * width),
        row,
        values,
        scales,
      );
      await rest(row / rows);
    }
    return bytesOf(values);
  }

  return {
    values: { bytes: matrix.size, make: makeValues },
    scales: {
      bytes: rows * 4,
      async make(rest) {
        // They are missing only after a restart between the two pieces.
        if (!scales) await makeValues(rest);
        return bytesOf(scales!);
      },
    },
  };
}

/** Sixteen bits then reach from -2 to 2, which holds Whisper's token embeddings. */
export const FIXED_POINT_ONE = 2 ** 14;

function toFixedPoint(weights: Float32Array) {
  const values = new Int16Array(weights.length);
  for (let i = 0; i < values.length; i++)
    values[i] = ((weights[i] * FIXED_POINT_ONE + 32768.5) | 0) - 32768;
  return bytesOf(values);
}

export const fixedPoint = (tensor: Tensor) =>
  encodedPieces(tensor, 2, toFixedPoint);
