import type { ItemCursor } from './queries';

/** Yields each page of `listPage` until one is empty. No connection is held in between. */
export async function* iteratePages<Row extends ItemCursor>(
  listPage: (after?: ItemCursor) => Promise<Row[]>,
): AsyncGenerator<Row[]> {
  let rows = await listPage();
  while (rows.length > 0) {
    yield rows;
    rows = await listPage(rows.at(-1));
  }
}
