import sql from 'sql-template-tag';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { createFakeEmbedder } from '../../../../test/fakes/createFakeEmbedder';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';
import { createLowPriorityEmbedder } from '../../src/nlp/decorateEmbedder';
import { startStalledSite } from './startStalledSite';

// More than the slots of the pipeline and backlog pools together.
const BACKLOG_SIZE = 24;

const server = useTestServer();

async function createUserWithBacklog(savedVia) {
  const [user, site] = await Promise.all([
    server.createUser(),
    startStalledSite(),
  ]);
  for (let index = 0; index < BACKLOG_SIZE; index++) {
    await user.saveItem({ url: `${site.url}/${index}`, savedVia });
  }
  return user;
}

it.each(['share', 'import'])(
  "a backlog saved by %s does not delay another user's save",
  async savedVia => {
    const user = await server.createUser();
    const busyUser = await createUserWithBacklog(savedVia);

    await user.saveProcessedItem({ title: 'Quick note' });

    expect(await busyUser.listItems({ status: 'processing' })).toHaveLength(
      BACKLOG_SIZE,
    );
  },
);

it("an import does not delay its own user's save", async () => {
  const user = await createUserWithBacklog('import');

  await user.saveProcessedItem({ title: 'Quick note' });

  expect(await user.listItems({ status: 'processing' })).toHaveLength(
    BACKLOG_SIZE,
  );
});

describe('a long text', () => {
  const body = `${'An opening sentence. '.repeat(200)}The epilogue.`;
  afterEach(() => vi.restoreAllMocks());

  it('is ready without the embeddings of its later chunks', async () => {
    const { embedder } = server.services;
    const { embedTexts } = embedder;
    vi.spyOn(embedder, 'embedTexts').mockImplementation(texts =>
      texts.join().includes('epilogue')
        ? Promise.reject(new Error('Failure'))
        : embedTexts(texts),
    );
    const user = await server.createUser();

    expect((await user.saveProcessedItem({ body })).status).toBe('ready');
  });

  it('has its later chunks embedded by the backlog', async () => {
    const user = await server.createUser();

    const { id } = await user.saveProcessedItem({ body });

    const laterChunk = await waitUntil(() =>
      server.database.queryFirstRow(sql`
        SELECT chunk_index FROM item_embeddings WHERE item_id = ${id} ORDER BY chunk_index OFFSET 1`),
    );
    expect(laterChunk.chunkIndex).toBeGreaterThan(0);
  });
});

it('the low-priority embedder submits one text at a time', async () => {
  const embedTexts = vi.fn(() => new Promise(() => {}));
  const embedder = createLowPriorityEmbedder({
    ...createFakeEmbedder(),
    embedTexts,
  });

  embedder.embedTexts(['first', 'second']);
  embedder.embedTexts(['third']);
  await waitUntil(() => embedTexts.mock.calls.length);

  expect(embedTexts.mock.calls).toEqual([[['first']]]);
});
