/** Returns a list section as its title followed by `rows`, or nothing without rows. */
export function buildSection<Row extends object>(
  title: string,
  rows: Row[] = [],
): (string | Row)[] {
  return rows.length > 0 ? [title, ...rows] : [];
}
