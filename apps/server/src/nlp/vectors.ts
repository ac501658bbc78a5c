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

interface WeightedVector {
  vector: Float32Array;
  weight: number;
}

export function sumVectors(terms: WeightedVector[]): Float32Array {
  const sum = new Float32Array(terms[0]?.vector.length ?? 0);
  for (const { vector, weight } of terms) {
    for (let index = 0; index < sum.length; index++) {
      sum[index] = (sum[index] ?? 0) + weight * (vector[index] ?? 0);
    }
  }
  return sum;
}
