import { expect, it } from 'vitest';
import { createZip } from '../../../../test/fixtures/zipFiles';
import { postImport, runImport } from '../../../../test/support/imports';
import { useTestServer } from '../../../../test/support/useTestServer';
import { readFixture } from '../imports/support';
import { listCategories, listSettledItems } from './support';

const server = useTestServer();

// Users hold exports in this format, so the fixture must never change.
const FILES = Object.fromEntries(
  ['tuckaway.json', 'items.jsonl', 'files/ticket.txt'].map(path => [
    path,
    readFixture(`exportVersion1/${path}`),
  ]),
);

function createNoteLine(fields) {
  return JSON.stringify({
    ...JSON.parse(FILES['items.jsonl']),
    kind: 'note',
    file: null,
    ...fields,
  });
}

async function importFiles(files) {
  const user = await server.createUser();
  const result = await runImport(user, await createZip(files));
  return { result, items: await listSettledItems(server, user) };
}

it('restores an export of version 1', async () => {
  const { items } = await importFiles(FILES);

  expect(items).toMatchObject([
    {
      kind: 'document',
      status: 'ready',
      title: 'Train ticket',
      categoryName: 'Trips',
      tags: ['rail'],
      liked: true,
      savedAt: '2025-05-04T10:20:30.456Z',
      source: 'telegram',
      agentChannel: 'telegram',
      body: 'Seat 42',
      pageText: 'Platform 9',
      fileName: 'ticket.txt',
      fileSize: 11,
    },
  ]);
});

it('reads an export that was packed again inside a directory', async () => {
  const nestedFiles = Object.entries(FILES).map(([path, content]) => [
    `backup/${path}`,
    content,
  ]);

  const { items } = await importFiles(Object.fromEntries(nestedFiles));

  expect(items).toMatchObject([{ fileSize: 11 }]);
});

it('accepts the fields and sources that a later release adds', async () => {
  const { items } = await importFiles({
    ...FILES,
    'items.jsonl': createNoteLine({ source: 'signal', color: 'red' }),
  });

  expect(items).toMatchObject([{ source: 'other' }]);
});

it('sorts an item that was exported before the pipeline had finished', async () => {
  const line = createNoteLine({
    title: 'Fitness plan',
    status: 'processing',
    categoryId: null,
    categorizedBy: null,
    tags: [],
  });

  const { items } = await importFiles({ ...FILES, 'items.jsonl': line });

  expect(items).toMatchObject([{ status: 'ready', tags: ['fitness', 'plan'] }]);
});

it.each([
  ['changed', { ...FILES, 'files/ticket.txt': 'Platform 8\n' }],
  [
    'missing',
    {
      'tuckaway.json': FILES['tuckaway.json'],
      'items.jsonl': FILES['items.jsonl'],
    },
  ],
])('fails an item whose file is %s', async (_name, files) => {
  const { result } = await importFiles(files);

  expect(result.failures).toMatchObject([
    {
      label: 'Train ticket',
      reason: 'Its file is missing from the export, or damaged.',
    },
  ]);
});

it('names a damaged line after megabytes of good ones, and restores those', async () => {
  const body = `${'—'.repeat(900_000)} end`;
  const lines = [
    ...['A', 'B', 'C'].map(title => createNoteLine({ title, body })),
    '{"cut off',
  ];

  const { result, items } = await importFiles({
    ...FILES,
    'items.jsonl': lines.join('\r\n'),
  });

  expect(items.map(item => item.body === body)).toEqual([true, true, true]);
  expect(result.failures).toMatchObject([
    { location: 'Line 4 of items.jsonl', reason: 'This line is damaged.' },
  ]);
});

it('leaves the categories unchanged when the quota refuses the export', async () => {
  const user = await server.createUser();
  const expectedCategories = await listCategories(user);
  const lines = Array.from({ length: 41 }, (_, index) =>
    createNoteLine({ title: `Note ${index}` }),
  );

  const response = await postImport(
    user,
    await createZip({ ...FILES, 'items.jsonl': lines.join('\n') }),
  );

  expect(response.status).toBe(402);
  expect(await listCategories(user)).toEqual(expectedCategories);
});
