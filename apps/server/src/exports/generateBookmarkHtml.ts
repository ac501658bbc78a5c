import type { Queryable } from '../db/database';
import { renderTemplate } from '../http/renderTemplate';
import type { ExportedCategory, ExportedSpace } from './exportFormat';
import { iteratePages } from './iteratePages';
import { listBookmarkRows, type BookmarkFilter } from './queries';

// Chrome reads this format line by line, and expects this spelling.
const DOCUMENT_START = `<!DOCTYPE NETSCAPE-Bookmark-file-1>
<META HTTP-EQUIV="Content-Type" CONTENT="text/html; charset=UTF-8">
<TITLE>Bookmarks</TITLE>
<H1>Bookmarks</H1>
<DL><p>
`;
const LIST_END = '</DL><p>\n';

/** Yields nothing if `content` is empty. */
async function* generateFolder(
  name: string,
  content: AsyncIterable<string>,
): AsyncGenerator<string> {
  let isEmpty = true;
  for await (const html of content) {
    if (isEmpty) yield renderTemplate('export/folderStart', { name });
    isEmpty = false;
    yield html;
  }
  if (!isEmpty) yield LIST_END;
}

/** Yields the links of `filter.categoryId`, then a folder for each of its children. */
async function* generateCategory(
  queryable: Queryable,
  filter: BookmarkFilter,
  categories: ExportedCategory[],
): AsyncGenerator<string> {
  for await (const rows of iteratePages(after =>
    listBookmarkRows(queryable, filter, after),
  )) {
    yield rows.map(row => renderTemplate('export/bookmark', row)).join('');
  }
  const children = categories.filter(
    ({ parentId }) => parentId === filter.categoryId,
  );
  for (const { id: categoryId, name } of children) {
    yield* generateFolder(
      name,
      generateCategory(queryable, { ...filter, categoryId }, categories),
    );
  }
}

/** Yields the user's links as Netscape bookmark HTML, with a folder for each shared Space and category. */
export async function* generateBookmarkHtml(
  queryable: Queryable,
  userId: string,
  spaces: ExportedSpace[],
): AsyncGenerator<string> {
  yield DOCUMENT_START;
  for (const { id: spaceId, name, isPersonal, categories } of spaces) {
    const content = generateCategory(
      queryable,
      { userId, spaceId, categoryId: null },
      categories,
    );
    yield* isPersonal ? content : generateFolder(name, content);
  }
  yield LIST_END;
}
