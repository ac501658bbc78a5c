import { beforeEach, expect, it } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer({ environment: { ROLE: 'api' } });
let user;
beforeEach(async () => {
  user = await server.createUser();
});

it('lists the newest capture first', async () => {
  await user.saveItem({ title: 'Newer', savedAt: '2025-02-01T00:00:00Z' });
  await user.saveItem({ title: 'Older', savedAt: '2025-01-01T00:00:00Z' });

  expect((await user.listItems()).map(item => item.title)).toEqual([
    'Newer',
    'Older',
  ]);
});

it('pages through items with the same capture time without a gap or a repeat', async () => {
  for (const title of ['A', 'B', 'C', 'D'])
    await user.saveItem({ title, savedAt: '2025-01-01T00:00:00.123456Z' });

  const { data: firstPage } = await user.api.get('/v1/items?limit=2');
  const { data: lastPage } = await user.api.get(
    `/v1/items?limit=2&cursor=${firstPage.nextCursor}`,
  );

  const titles = [...firstPage.items, ...lastPage.items].map(
    item => item.title,
  );
  expect(titles.sort()).toEqual(['A', 'B', 'C', 'D']);
  expect(lastPage.nextCursor).toBeNull();
});

it('leaves long text out', async () => {
  await user.saveItem({ title: 'Note', body: 'Long text' });

  expect((await user.listItems())[0]).not.toHaveProperty('body');
});

it('filters by status', async () => {
  await user.saveItem({ title: 'Note' });

  expect(await user.listItems({ status: 'processing' })).toHaveLength(1);
  expect(await user.listItems({ status: 'failed' })).toEqual([]);
});

it("lists no other user's items", async () => {
  await (await server.createUser()).saveItem({ title: 'Private' });

  expect(await user.listItems()).toEqual([]);
});

it.each([
  'limit=0',
  'limit=101',
  'cursor=nonsense',
  'status=lost',
  'spaceId=1',
])('refuses %s and names the parameter', async query => {
  const response = await user.api.get(`/v1/items?${query}`);

  expect(response.status).toBe(400);
  expect(response.data.error.message).toContain(query.split('=')[0]);
});
