import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { createSolidImage } from '../../../../test/fixtures/images';
import { createSortingClient } from '../../../../test/support/createSortingClient';
import { createReminder } from '../../../../test/support/reminders';
import {
  createInvite,
  createSharedSpace,
  createShareLink,
  removeMember,
} from '../../../../test/support/sharing';
import { useTestServer } from '../../../../test/support/useTestServer';
import { waitUntil } from '../../../../test/support/waitUntil';

const server = useTestServer();

// Each row: the route, the owner's status, an editor's status, and the JSON body.
// The owner has saved the item, and made the share link and the reminder.
const ROUTES = [
  ['GET /v1/spaces/:space', 200, 200],
  ['PATCH /v1/spaces/:space', 200, 403, { name: 'Home' }],
  ['DELETE /v1/spaces/:space', 204, 403],
  ['POST /v1/spaces/:space/leave', 204, 403],
  ['GET /v1/spaces/:space/members', 200, 200],
  ['DELETE /v1/spaces/:space/members/:editor', 204, 403],
  ['GET /v1/spaces/:space/invites', 200, 403],
  ['POST /v1/spaces/:space/invites', 201, 403],
  ['DELETE /v1/spaces/:space/invites/:invite', 204, 403],
  ['GET /v1/spaces/:space/categories', 200, 200],
  ['POST /v1/spaces/:space/categories', 201, 403, { name: 'Plants' }],
  ['PATCH /v1/categories/:category', 200, 403, { name: 'Cooking' }],
  ['DELETE /v1/categories/:category', 204, 403],
  ['GET /v1/categories/:category/suggestions', 200, 200],
  ['POST /v1/suggestions/:suggestion/accept', 201, 403],
  ['POST /v1/suggestions/:suggestion/dismiss', 204, 403],
  ['GET /v1/items?spaceId=:space', 200, 200],
  ['GET /v1/search?spaceId=:space', 200, 200],
  [
    'POST /v1/items',
    201,
    201,
    {
      id: ':newId',
      kind: 'note',
      savedVia: 'manual',
      title: 'Milk',
      spaceId: ':space',
    },
  ],
  [
    'POST /v1/incoming-shares',
    200,
    200,
    { id: ':newId', text: 'Milk', spaceId: ':space' },
  ],
  ['GET /v1/items/:item', 200, 200],
  ['GET /v1/items/:photo/file', 200, 200],
  ['GET /v1/items/:photo/thumbnail', 200, 200],
  ['GET /v1/items/:item/similar', 200, 200],
  ['PATCH /v1/items/:item', 200, 200, { liked: true }],
  ['PATCH /v1/items/:item', 200, 403, { title: 'Renamed' }],
  ['PATCH /v1/items/:item', 200, 403, { categoryId: ':category' }],
  ['POST /v1/items/:item/retry', 200, 403],
  ['POST /v1/items/:item/move', 200, 403, { spaceId: ':personalSpace' }],
  ['DELETE /v1/items/:item', 204, 403],
  ['GET /v1/items/:item/share-links', 200, 200],
  ['POST /v1/items/:item/share-links', 201, 201],
  ['DELETE /v1/items/:item/share-links/:slug', 204, 403],
  [
    'POST /v1/reminders',
    201,
    201,
    { itemId: ':item', fireAt: '2099-01-01T09:00:00Z', channel: 'push' },
  ],
  ['GET /v1/reminders/:reminder', 200, 404],
  ['PATCH /v1/reminders/:reminder', 200, 404, { channel: 'email' }],
  ['POST /v1/reminders/:reminder/cancel', 200, 404],
  ['DELETE /v1/reminders/:reminder', 204, 404],
];

const PARAMETER = /:([a-z]\w+)(?=["/]|$)/g;

async function raiseSuggestion({ owner, space }) {
  for (const title of ['One', 'Two', 'Three', 'Four', 'Five']) {
    await owner.saveItem({ title, body: 'A recipe #pasta', spaceId: space.id });
  }
  const { listSuggestions } = createSortingClient(owner, space.id);
  return waitUntil(async () => (await listSuggestions('Recipes'))[0]);
}

async function savePhoto({ owner, space }) {
  const bytes = await createSolidImage();
  const file = new File([bytes], 'door.png', { type: 'image/png' });
  return owner.saveProcessedItem({ file, spaceId: space.id });
}

const PARAMETER_FACTORIES = {
  newId: () => randomUUID(),
  space: ({ space }) => space.id,
  item: ({ item }) => item.id,
  editor: ({ editor }) => editor.id,
  personalSpace: ({ owner }) => owner.personalSpaceId,
  invite: async ({ owner, space }) => (await createInvite(owner, space)).id,
  slug: async ({ owner, item }) => (await createShareLink(owner, item)).slug,
  reminder: async ({ owner, item }) =>
    (await createReminder(owner, { itemId: item.id })).id,
  photo: async fixture => (await savePhoto(fixture)).id,
  suggestion: async fixture => (await raiseSuggestion(fixture)).id,
  category: async ({ owner, space }) =>
    (await createSortingClient(owner, space.id).getCategory('Recipes')).id,
};

async function substituteParameters(template, fixture) {
  let text = template;
  for (const [parameter, name] of template.matchAll(PARAMETER)) {
    text = text.replace(parameter, await PARAMETER_FACTORIES[name](fixture));
  }
  return text;
}

async function createFixture() {
  const [owner, editor, removedMember, nonMember] = await Promise.all(
    Array.from({ length: 4 }, () => server.createUser()),
  );
  const space = await createSharedSpace(owner, editor, removedMember);
  await removeMember(owner, space, removedMember);
  const item = await owner.saveItem({
    title: 'Soup recipe',
    spaceId: space.id,
  });
  return { owner, editor, removedMember, nonMember, space, item };
}

describe('each role gets its expected status', () => {
  test.each(
    ROUTES.map(([route, owner, editor, body]) => [
      route,
      JSON.stringify(body) ?? '',
      { owner, editor },
    ]),
  )('%s %s', async (route, bodyTemplate, expectedMemberStatuses) => {
    const fixture = await createFixture();
    const [method, url] = (await substituteParameters(route, fixture)).split(
      ' ',
    );
    const body = await substituteParameters(bodyTemplate, fixture);
    const data = body ? JSON.parse(body) : undefined;
    const getStatus = async ({ api }) =>
      (await api.request({ method, url, data })).status;

    // The owner is last, because that request may delete the resource.
    expect({
      noToken: await getStatus(server),
      nonMember: await getStatus(fixture.nonMember),
      removedMember: await getStatus(fixture.removedMember),
      editor: await getStatus(fixture.editor),
      owner: await getStatus(fixture.owner),
    }).toEqual({
      noToken: 401,
      nonMember: 404,
      removedMember: 404,
      ...expectedMemberStatuses,
    });
  });
});

test.each([
  '/v1/items',
  '/v1/items?categoryId=:category',
  '/v1/search?q=soup',
  '/v1/search?categoryId=:category',
])('GET %s returns the item to members only', async route => {
  const fixture = await createFixture();
  await fixture.owner.waitUntilProcessed(fixture.item.id);
  const url = await substituteParameters(route, fixture);
  const receivesItem = async ({ api }) =>
    JSON.stringify((await api.get(url)).data).includes(fixture.item.id);

  expect({
    noToken: await receivesItem(server),
    nonMember: await receivesItem(fixture.nonMember),
    removedMember: await receivesItem(fixture.removedMember),
    editor: await receivesItem(fixture.editor),
    owner: await receivesItem(fixture.owner),
  }).toEqual({
    noToken: false,
    nonMember: false,
    removedMember: false,
    editor: true,
    owner: true,
  });
});
