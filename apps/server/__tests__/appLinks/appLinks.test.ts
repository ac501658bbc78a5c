import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { useTestServer } from '../../../../test/support/useTestServer';
import { loadConfig } from '../../src/config';

const APPLE_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const PLAY_FINGERPRINT = Array(32).fill('AB').join(':');
const UPLOAD_FINGERPRINT = Array(32).fill('0C').join(':');

describe('with both stores configured', () => {
  const server = useTestServer({
    environment: {
      APPLE_TEAM_ID: 'ABCDE12345',
      ANDROID_CERT_FINGERPRINTS: `${PLAY_FINGERPRINT}, ${UPLOAD_FINGERPRINT.toLowerCase()}`,
      APP_STORE_URL: 'https://apps.example/tuckaway',
      PLAY_STORE_URL: 'https://play.example/tuckaway',
    },
  });

  it('associates item and category links with the iOS app', async () => {
    const { headers, data } = await server.api.get(APPLE_PATH);

    expect(headers['content-type']).toMatch(/^application\/json/);
    expect(data.applinks.details).toEqual([
      {
        appIDs: ['ABCDE12345.app.tuckaway'],
        components: expect.arrayContaining([
          { '/': '/item/*' },
          { '/': '/category/*' },
        ]),
      },
    ]);
  });

  it('associates the host with each Android signing key', async () => {
    const { data } = await server.api.get(ANDROID_PATH);

    expect(data).toEqual([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'app.tuckaway',
          sha256_cert_fingerprints: [PLAY_FINGERPRINT, UPLOAD_FINGERPRINT],
        },
      },
    ]);
  });

  it.each(['item', 'category', 'space', 'reminder'])(
    'offers the app and both stores at /%s/<id>',
    async target => {
      const id = randomUUID();

      const { status, data: html } = await server.api.get(`/${target}/${id}`);

      expect(status).toBe(200);
      expect(html).toContain(`href="tuckaway://${target}/${id}">Open in app`);
      expect(html).toContain('href="https://apps.example/tuckaway">App Store');
      expect(html).toContain(
        'href="https://play.example/tuckaway">Google Play',
      );
    },
  );

  it('offers the stores on the home page', async () => {
    const { data: html } = await server.api.get('/');

    expect(html).toContain('href="https://apps.example/tuckaway">App Store');
  });

  it('shows the same page for an existing item as for an unknown one', async () => {
    const user = await server.createUser();
    const item = await user.saveItem({ title: 'Gift ideas', body: 'A lamp' });
    const unknownId = randomUUID();

    const existing = await server.api.get(`/item/${item.id}`);
    const unknown = await server.api.get(`/item/${unknownId}`);

    expect(existing.data.replace(item.id, unknownId)).toBe(unknown.data);
  });

  it('keeps the page out of search engines', async () => {
    const { data: html } = await server.api.get(`/item/${randomUUID()}`);

    expect(html).toContain('<meta name="robots" content="noindex" />');
  });

  it('responds to a malformed id with a 404 page that does not repeat it', async () => {
    const { status, data: html } = await server.api.get(
      '/item/%22%3E%3Cmarquee%3E',
    );

    expect(status).toBe(404);
    expect(html).toContain('This link is incomplete');
    expect(html).not.toContain('marquee');
  });

  it.each(['/s/', '/invite', '/item/'])(
    'says that the link %s is incomplete',
    async path => {
      expect((await server.api.get(path)).data).toContain(
        'This link is incomplete',
      );
    },
  );

  it.each([
    ['APPLE_TEAM_ID', 'my team'],
    ['ANDROID_CERT_FINGERPRINTS', Array(20).fill('AB').join(':')],
    ['APP_STORE_URL', 'http://apps.example/tuckaway'],
  ])('refuses to start with a malformed %s', (name, value) => {
    expect(() => loadConfig({ ...server.environment, [name]: value })).toThrow(
      name,
    );
  });
});

describe('with no store configured', () => {
  const server = useTestServer({
    environment: {
      APPLE_TEAM_ID: '',
      APPLE_SERVICES_ID: '',
      APP_STORE_URL: '',
      PLAY_STORE_URL: '',
    },
  });

  it.each([APPLE_PATH, ANDROID_PATH])('does not serve %s', async path => {
    expect((await server.api.get(path)).status).toBe(404);
  });

  it('leaves the install links out of the page', async () => {
    const { data: html } = await server.api.get(`/item/${randomUUID()}`);

    expect(html).toContain('Open in app');
    expect(html).not.toContain('href="https:');
  });
});
