import { beforeEach, expect, it } from 'vitest';
import { createSharedSpace } from '../../../../test/support/sharing';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer({ environment: { ROLE: 'api' } });
let user;
beforeEach(async () => {
  user = await server.createUser();
});

it.each([
  ['https://blog.example/post', 'https://blog.example/post/'],
  ['https://blog.example/post', 'http://WWW.blog.example/post#comments'],
  [
    'https://v.example/w?id=7&utm_source=chat',
    'https://v.example/w?id=7&fbclid=x',
  ],
  ['https://v.example/w?a=1&b=2', 'https://v.example/w?b=2&a=1'],
  [
    'https://youtu.be/abc123?si=x',
    'https://m.youtube.com/watch?v=abc123&feature=share',
  ],
  ['https://twitter.com/a/status/1?s=20&t=x', 'https://x.com/a/status/1'],
])(
  'returns the item of %s, with its URL unchanged, for %s',
  async (firstUrl, secondUrl) => {
    const { id } = await user.saveItem({ url: firstUrl });

    const response = await user.postItem({ url: secondUrl });

    expect(response.status).toBe(200);
    expect(response.data).toMatchObject({
      isDuplicate: true,
      item: { id, url: firstUrl },
    });
  },
);

it.each([
  ['https://v.example/w?id=7', 'https://v.example/w?id=8'],
  ['https://v.example/Ab', 'https://v.example/aB'],
  ['https://v.example/w?t=10', 'https://v.example/w?t=20'],
  ['https://mail.example/#/inbox/1', 'https://mail.example/#/inbox/2'],
])('saves both %s and %s', async (firstUrl, secondUrl) => {
  await user.saveItem({ url: firstUrl });

  expect((await user.postItem({ url: secondUrl })).status).toBe(201);
});

it('counts no save for a duplicate', async () => {
  await user.saveItem({ url: 'https://blog.example/post' });
  await user.saveItem({ url: 'https://blog.example/post/' });

  expect((await user.getAccount()).usage.saveCount).toBe(1);
});

it('creates one item for concurrent saves of one URL', async () => {
  await Promise.all(
    Array.from({ length: 5 }, () =>
      user.saveItem({ url: 'https://blog.example/post' }),
    ),
  );

  expect(await user.listItems()).toHaveLength(1);
});

it('creates one item when members save one URL into a Space concurrently', async () => {
  const editors = await Promise.all([server.createUser(), server.createUser()]);
  const { id: spaceId } = await createSharedSpace(user, ...editors);

  await Promise.all(
    [user, ...editors].map(member =>
      member.saveItem({ url: 'https://blog.example/post', spaceId }),
    ),
  );

  expect(await user.listItems({ spaceId })).toHaveLength(1);
});

it('appends new text to the existing item', async () => {
  await user.saveItem({
    url: 'https://blog.example/post',
    body: 'First thought',
  });

  const item = await user.saveItem({
    url: 'https://blog.example/post',
    body: 'Second thought',
  });

  expect(item.body).toBe('First thought\n\nSecond thought');
});

it('recognizes a file by its bytes, whatever its name', async () => {
  const { id } = await user.saveItem({
    file: new File(['same bytes'], 'a.txt'),
  });

  expect(
    (await user.saveItem({ file: new File(['same bytes'], 'b.txt') })).id,
  ).toBe(id);
});

it("does not compare with another user's items", async () => {
  await (
    await server.createUser()
  ).saveItem({ url: 'https://blog.example/post' });

  expect(
    (await user.postItem({ url: 'https://blog.example/post' })).status,
  ).toBe(201);
});
