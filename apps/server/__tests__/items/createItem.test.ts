import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';
import { lockSpaceCategories } from '../../src/categories/queries';

const server = useTestServer({ environment: { ROLE: 'api' } });
let user;
beforeEach(async () => {
  user = await server.createUser();
});

const getSaveCount = async () => (await user.getAccount()).usage.saveCount;

describe('a new save', () => {
  it('is created as processing in the Personal Space, under the id of the client', async () => {
    const id = randomUUID();

    const response = await user.postItem({ id, body: 'Buy stamps' });

    expect(response.status).toBe(201);
    expect(response.data).toMatchObject({
      isDuplicate: false,
      item: { id, status: 'processing', spaceId: user.personalSpaceId },
    });
  });

  it.each([
    [{ url: 'https://www.instagram.com/reel/AAAA1111/' }, 'instagram'],
    [{ url: 'https://vm.tiktok.com/ZZ11/' }, 'tiktok'],
    [{ url: 'https://youtube.com.video.example/watch' }, 'web'],
    [{ url: 'https://blog.example/post', savedVia: 'extension' }, 'web'],
    [{ body: 'A quotation', savedVia: 'extension' }, 'extension'],
    [{ body: 'A thought' }, 'note'],
    [{ file: new File(['text'], 'notes.txt') }, 'other'],
  ])('of %j has the source %s', async (fields, expectedSource) => {
    expect((await user.saveItem(fields)).source).toBe(expectedSource);
  });

  it('gets https:// when the scheme is missing', async () => {
    expect((await user.saveItem({ url: 'recipes.example/soup' })).url).toBe(
      'https://recipes.example/soup',
    );
  });

  it('keeps the capture time', async () => {
    const item = await user.saveItem({
      body: 'Note',
      savedAt: '2025-03-01T12:00:00+02:00',
    });

    expect(item.savedAt).toBe('2025-03-01T10:00:00.000Z');
  });

  it('gets the arrival time when its capture time is in the future', async () => {
    const item = await user.saveItem({
      body: 'Note',
      savedAt: '2999-01-01T00:00:00Z',
    });

    expect(Date.parse(item.savedAt)).toBeLessThanOrEqual(Date.now());
  });

  it('is stored without NUL and unpaired surrogates', async () => {
    expect((await user.saveItem({ body: 'a\u0000b\ud800c 🥑' })).body).toBe(
      'abc 🥑',
    );
  });

  it("gets a new id when another user's item has the requested one", async () => {
    const otherItem = await (
      await server.createUser()
    ).saveItem({ body: 'Private' });

    const item = await user.saveItem({ id: otherItem.id, body: 'Mine' });

    expect(item.id).not.toBe(otherItem.id);
    expect(item.body).toBe('Mine');
  });

  it('into the Personal Space does not wait for the lock that sorting holds', async () => {
    const response = await server.database.runTransaction(async transaction => {
      await lockSpaceCategories(transaction, user.personalSpaceId);
      return user.postItem({ body: 'Note' });
    });

    expect(response.status).toBe(201);
  });
});

describe('an invalid save', () => {
  it.each([
    ['text that is no URL', { url: 'not a link' }, 'Enter a web address'],
    ['a script URL', { url: 'javascript:alert(1)' }, 'Enter a web address'],
    ['a link without a URL', { kind: 'link' }, 'needs a web address'],
    ['a blank note', { body: ' \n' }, 'needs a title or some text'],
    ['an image without a file', { kind: 'image' }, 'needs a file'],
    ['an empty file', { file: new File([], 'empty.pdf') }, 'file is empty'],
    [
      'a note past the limit',
      { body: 'a'.repeat(1_000_001) },
      '1,000,000 characters',
    ],
    [
      'a URL past the limit',
      { url: `https://a.example/${'a'.repeat(8192)}` },
      '8,192 characters',
    ],
  ])(
    'such as %s is refused with the reason and costs nothing',
    async (_name, fields, expectedMessage) => {
      const response = await user.postItem(fields);

      expect(response.status).toBe(400);
      expect(response.data.error).toEqual({
        code: 'invalid_request',
        message: expect.stringContaining(expectedMessage),
      });
      expect(await getSaveCount()).toBe(0);
    },
  );

  it("into another user's Space is not found", async () => {
    const otherUser = await server.createUser();

    const response = await user.postItem({
      body: 'Note',
      spaceId: otherUser.personalSpaceId,
    });

    expect(response.status).toBe(404);
  });
});

describe('a resend', () => {
  it('creates and charges once, even when sent concurrently', async () => {
    const fields = { id: randomUUID(), body: 'Note' };

    const responses = await Promise.all(
      Array.from({ length: 5 }, () => user.postItem(fields)),
    );

    expect(responses.map(response => response.status).sort()).toEqual([
      200, 200, 200, 200, 201,
    ]);
    expect(await user.listItems()).toHaveLength(1);
    expect(await getSaveCount()).toBe(1);
  });

  it('does not bring a deleted item back', async () => {
    const { id } = await user.saveItem({ body: 'Note' });
    await user.api.delete(`/v1/items/${id}`);

    const response = await user.postItem({ id, body: 'Note' });

    expect(response.data.error.code).toBe('gone');
    expect(await user.listItems()).toEqual([]);
  });

  it('of a duplicate does not append its text again', async () => {
    const item = await user.saveItem({ url: 'https://blog.example/post' });
    const duplicate = {
      id: randomUUID(),
      url: item.url,
      body: 'Read on Sunday',
    };
    await user.saveItem(duplicate);
    await user.api.patch(`/v1/items/${item.id}`, { body: 'Rewritten' });

    expect((await user.saveItem(duplicate)).body).toBe('Rewritten');
  });
});
