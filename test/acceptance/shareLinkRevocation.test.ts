import { expect, test } from 'vitest';
import { createShareLink } from '../support/sharing';
import { useTestServer } from '../support/useTestServer';

const server = useTestServer();

test('acceptance check 12: Share link revocation', async () => {
  const owner = await server.createUser();
  const item = await owner.saveProcessedItem({ title: 'Packing list' });
  const { slug } = await createShareLink(owner, item);
  expect((await server.api.get(`/s/${slug}`)).data).toContain(item.title);

  await owner.api.delete(`/v1/items/${item.id}`);

  const { status, data: html } = await server.api.get(`/s/${slug}`);
  expect(status).toBe(410);
  expect(html).toContain('No longer available');
  expect(html).not.toContain(item.title);
});
