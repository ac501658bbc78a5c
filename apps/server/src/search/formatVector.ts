/** The text form of a `halfvec`, which keeps no more than four decimal places of a unit vector. */
export function formatVector(vector: Float32Array): string {
  const values = Array.from(vector, value => Math.round(value * 1e4) / 1e4);
  return JSON.stringify(values);
}
