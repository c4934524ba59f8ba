/** The cosine similarity of two unit vectors. */
export function dot(a: Float32Array, b: Float32Array): number {
  let sum = 0;
  for (let i = 0; i < a.length; i++) sum += a[i] * b[i];
  return sum;
}

export function toUnitLength(vector: Float32Array): Float32Array {
  const length = Math.sqrt(dot(vector, vector)) || 1;
  return vector.map((value) => value / length);
}

/** The unit vector along the weighted mean of `vectors`. */
export function poolVectors(
  vectors: Float32Array[],
  weights?: number[],
): Float32Array {
  const sum = new Float32Array(vectors[0].length);
  vectors.forEach((vector, index) => {
    const weight = weights?.[index] ?? 1;
    for (let i = 0; i < sum.length; i++) sum[i] += vector[i] * weight;
  });
  return toUnitLength(sum);
}
