import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';

const server = useTestServer({ environment: { ROLE: 'api' } });

function postShare(user, fields) {
  return user.api.postForm('/v1/incoming-shares', {
    id: randomUUID(),
    ...fields,
  });
}

function createLinkList(linkCount) {
  return Array.from(
    { length: linkCount },
    (_, index) => `https://a.example/${index}`,
  ).join('\n');
}

describe('POST /v1/incoming-shares', () => {
  it('saves the link inside shared text, with the words around it', async () => {
    const user = await server.createUser();

    const { data } = await postShare(user, {
      text: 'Le pain maison : nos conseils https://news.example/pain.',
    });

    expect(await user.getItem(data.itemIds[0])).toMatchObject({
      url: 'https://news.example/pain',
      body: expect.stringContaining('Le pain maison'),
      savedVia: 'share',
    });
  });

  it('saves nothing more when the same share is sent again', async () => {
    const user = await server.createUser();
    const share = { id: randomUUID(), text: 'Call the plumber' };
    await postShare(user, share);

    await postShare(user, share);

    expect(await user.listItems()).toHaveLength(1);
  });

  it('reports a share whose links were all saved before', async () => {
    const user = await server.createUser();
    await postShare(user, { text: createLinkList(2) });

    const { data } = await postShare(user, { text: createLinkList(2) });

    expect(data.isDuplicate).toBe(true);
  });

  it('reads a file name in the encoding that the share extension sends', async () => {
    const user = await server.createUser();
    const id = randomUUID();
    const body = [
      '--boundary',
      'Content-Disposition: form-data; name="id"',
      '',
      id,
      '--boundary',
      `Content-Disposition: form-data; name="file"; filename*=UTF-8''Caf%C3%A9%20%22menu%22%2Etxt`,
      'Content-Type: text/plain',
      '',
      'Soup of the day',
      '--boundary--\r\n',
    ].join('\r\n');

    await user.api.post('/v1/incoming-shares', Buffer.from(body), {
      headers: { 'Content-Type': 'multipart/form-data; boundary=boundary' },
    });

    expect(await user.getItem(id)).toMatchObject({
      kind: 'document',
      fileName: 'Café "menu".txt',
      fileSize: 15,
    });
  });

  it('saves links up to the monthly quota and refuses the rest', async () => {
    const user = await server.createUser();

    const response = await postShare(user, { text: createLinkList(41) });

    expect(response.status).toBe(402);
    expect(await user.listItems()).toHaveLength(40);
  });

  it('refuses more than 100 links without saving any', async () => {
    const user = await server.createUser({ plan: 'pro' });

    const response = await postShare(user, { text: createLinkList(101) });

    expect(response.status).toBe(413);
    expect(await user.listItems()).toEqual([]);
  });

  it('refuses a share with neither text nor a file', async () => {
    const user = await server.createUser();

    const response = await postShare(user, { text: '  ' });

    expect(response.status).toBe(400);
  });

  it('responds with 404 for another user’s Space', async () => {
    const user = await server.createUser();
    const otherUser = await server.createUser();

    const response = await postShare(user, {
      text: 'A note',
      spaceId: otherUser.personalSpaceId,
    });

    expect(response.status).toBe(404);
  });
});
