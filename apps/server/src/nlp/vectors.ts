export function computeDotProduct(
  left: Float32Array,
  right: Float32Array,
): number {
  let sum = 0;
  for (let index = 0; index < left.length; index++) {
    sum += (left[index] ?? 0) * (right[index] ?? 0);
  }
  return sum;
}

/** Scales `vector` to unit length. A zero vector stays zero. */
export function normalizeVector(vector: Float32Array): Float32Array {
  const length = Math.sqrt(computeDotProduct(vector, vector));
  return length === 0 ? vector : vector.map(value => value / length);
}
