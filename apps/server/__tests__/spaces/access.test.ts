import { describe, expect, test } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';
import { listRoutes } from '../http/listRoutes';
import { createFixture, substituteParameters } from './accessFixture';
import { ACCESS_TABLE } from './accessTable';

// These variables enable the two routes under /.well-known.
const server = useTestServer({
  environment: {
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
  },
});

/** Removes the query and the parameter names. */
function normalizeRoute(route) {
  return route.replace(/\?.*/, '').replace(/:\w+/g, ':id');
}

test('the access table has a row for every route', () => {
  const appRoutes = listRoutes(server.services);
  const tableRoutes = ACCESS_TABLE.map(({ route }) => route);

  expect(new Set(tableRoutes.map(normalizeRoute))).toEqual(
    new Set(appRoutes.map(normalizeRoute)),
  );
});

describe('each role gets its expected status', () => {
  test.each(
    ACCESS_TABLE.map(({ route, body, expectedStatuses }) => [
      route,
      JSON.stringify(body) ?? '',
      expectedStatuses,
    ]),
  )('%s %s', async (route, bodyTemplate, expectedStatuses) => {
    const fixture = await createFixture(server);
    const [method, url] = (await substituteParameters(route, fixture)).split(
      ' ',
    );
    const body = await substituteParameters(bodyTemplate, fixture);
    const data = body ? JSON.parse(body) : undefined;
    const getStatus = async ({ api }) =>
      (await api.request({ method, url, data, maxRedirects: 0 })).status;

    // The owner is last, because that request may delete the resource.
    expect({
      noToken: await getStatus(server),
      nonMember: await getStatus(fixture.nonMember),
      removedMember: await getStatus(fixture.removedMember),
      editor: await getStatus(fixture.editor),
      owner: await getStatus(fixture.owner),
    }).toEqual(expectedStatuses);
  });
});

test.each([
  '/v1/items',
  '/v1/items?categoryId=:category',
  '/v1/search?q=soup',
  '/v1/search?categoryId=:category',
])('GET %s returns the item to members only', async route => {
  const fixture = await createFixture(server);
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
