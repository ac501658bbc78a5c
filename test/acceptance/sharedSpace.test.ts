import { expect, test } from 'vitest';
import { searchTitles } from '../support/runSearch';
import { createSharedSpace } from '../support/sharing';
import { useTestServer } from '../support/useTestServer';

const server = useTestServer({ hasRealModels: true });

const RECIPE = {
  title: 'Five-minute guacamole',
  body: 'Mash with lime, red onion and salt. The only dip recipe you need.',
};

test('acceptance check 9: Shared Space', async () => {
  const memberA = await server.createUser();
  const memberB = await server.createUser();
  const space = await createSharedSpace(memberA, memberB);

  const item = await memberA.saveProcessedItem({
    ...RECIPE,
    spaceId: space.id,
  });

  expect(await memberB.listItems({ spaceId: space.id })).toMatchObject([
    { id: item.id, creatorId: memberA.id },
  ]);
  expect(await searchTitles(memberB, 'guacamole')).toEqual([RECIPE.title]);
});

test('a member finds an item by meaning after it is moved into the Space', async () => {
  const memberA = await server.createUser();
  const memberB = await server.createUser();
  const space = await createSharedSpace(memberA, memberB);
  const item = await memberA.saveProcessedItem(RECIPE);

  await memberA.api.post(`/v1/items/${item.id}/move`, { spaceId: space.id });

  expect(await searchTitles(memberB, 'avocado')).toEqual([RECIPE.title]);
});
