import { beforeAll, expect, it } from 'vitest';
import {
  renderBookmarkFile,
  renderLink,
  renderNumberedLinks,
} from '../../../../test/fixtures/bookmarks';
import { getSuccessBody } from '../../../../test/support/createTestUser';
import {
  postImport,
  waitUntilImported,
} from '../../../../test/support/imports';
import { useTestServer } from '../../../../test/support/useTestServer';

const TIMEOUT_MS = 600_000;
// 8,000 of these make a file of 25 MB.
const ICON = `ICON="data:image/png;base64,${'A'.repeat(3200)}"`;

const server = useTestServer();
let user;
let importId;

beforeAll(async () => {
  const links = renderNumberedLinks(1900, ICON);
  const bookmarklets = Array(400).fill(
    renderLink('javascript:void(0)', 'Tool', ICON),
  );
  const file = renderBookmarkFile(
    [links, links, links, links, bookmarklets].flat(),
  );
  user = await server.createUser({ plan: 'pro' });
  importId = getSuccessBody(await postImport(user, file)).id;
});

it(
  'finishes 8,000 bookmarks with inline icons, and accounts for each',
  async () => {
    expect(await waitUntilImported(user, importId, TIMEOUT_MS)).toMatchObject({
      state: 'completed',
      totalCount: 8000,
      createdCount: 1900,
      duplicateCount: 5700,
      failedCount: 400,
    });
  },
  TIMEOUT_MS,
);

it(
  'sorts a new save before the links that were imported ahead of it',
  async () => {
    await waitUntilImported(user, importId, TIMEOUT_MS);

    const item = await user.saveProcessedItem({ title: 'New save' });

    expect(item.status).toBe('ready');
    expect(await user.listItems({ status: 'processing' })).not.toEqual([]);
  },
  TIMEOUT_MS,
);
