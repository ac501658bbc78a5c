import { gzipSync } from 'node:zlib';
import { describe, expect, test } from 'vitest';
import { useTestSites } from '../../../../test/support/useTestSites';
import { isAllowedAddress } from '../../src/pipeline/extraction/pages/addressPolicy';
import {
  createFilteredPageFetcher,
  createPageFetcher,
} from '../../src/pipeline/extraction/pages/createPageFetcher';
import { createEndlessResponse } from './support/pages';

const TEN_MEGABYTES = 10 * 1024 * 1024;
const PAGE_URL = 'https://site.example/page';
const INTERNAL_URL = 'https://internal.example/';

const sites = useTestSites();

describe('address policy', () => {
  test.each([
    '0.0.0.0',
    '10.1.2.3',
    '100.64.0.1',
    '169.254.1.1',
    '172.16.0.1',
    '192.168.1.1',
    '224.0.0.1',
    '::',
    'fc00::1',
    'fe80::1',
    '::ffff:10.1.2.3',
    '64:ff9b::a01:203',
  ])('%s is refused even where loopback is allowed', address => {
    expect(isAllowedAddress(address, { allowLoopback: true })).toBe(false);
  });

  test.each(['127.0.0.1', '127.8.9.10', '::1', '::ffff:127.0.0.1'])(
    '%s is allowed only where loopback is',
    address => {
      expect(isAllowedAddress(address, { allowLoopback: false })).toBe(false);
      expect(isAllowedAddress(address, { allowLoopback: true })).toBe(true);
    },
  );

  test.each(['172.32.0.1', '2a00::1'])(
    'the public address %s is allowed',
    address => {
      expect(isAllowedAddress(address, { allowLoopback: false })).toBe(true);
    },
  );

  test.each(['127.0.0.1', 'localhost', '2130706433', '[::ffff:127.0.0.1]'])(
    'the production fetcher does not connect to loopback written as %s',
    async host => {
      const pageFetcher = createPageFetcher({ allowLoopback: false });
      const url = sites.getLoopbackUrl(INTERNAL_URL).replace('127.0.0.1', host);

      await expect(pageFetcher.fetchUrl(url)).rejects.toThrow(
        'address not allowed',
      );

      expect(sites.requestedUrls).not.toContain(INTERNAL_URL);
    },
  );

  test('the address is checked again after a redirect', async () => {
    const publicUrl = 'https://public.example/';
    sites.redirect(publicUrl, INTERNAL_URL);
    const pageFetcher = createFilteredPageFetcher({
      allowPrivateIPAddress: true,
      filter: () => !sites.requestedUrls.includes(publicUrl),
    });

    await expect(
      pageFetcher.fetchUrl(sites.getLoopbackUrl(publicUrl)),
    ).rejects.toThrow('address not allowed');

    expect(sites.requestedUrls.at(-1)).toBe(publicUrl);
  });
});

describe('limits', () => {
  function serveRedirectChain(redirectCount) {
    for (let index = 0; index < redirectCount; index++) {
      sites.redirect(`${PAGE_URL}/${index}`, `${PAGE_URL}/${index + 1}`);
    }
    sites.serve(`${PAGE_URL}/${redirectCount}`, { body: 'end' });
  }

  function fetchWithTimeout(timeoutMs) {
    const pageFetcher = createPageFetcher({ allowLoopback: true, timeoutMs });
    return pageFetcher.fetchUrl(sites.getLoopbackUrl(PAGE_URL));
  }

  test('ten redirects are followed to the final URL', async () => {
    serveRedirectChain(10);

    const { url } = await sites.pageFetcher.fetchUrl(`${PAGE_URL}/0`);

    expect(url).toBe(`${PAGE_URL}/10`);
  });

  test('an eleventh redirect is an error that does not hold the URL', async () => {
    serveRedirectChain(11);

    await expect(sites.pageFetcher.fetchUrl(`${PAGE_URL}/0`)).rejects.toEqual(
      new Error('Request failed: ERR_FR_TOO_MANY_REDIRECTS.'),
    );
  });

  test('the size limit counts bytes after decompression', async () => {
    sites.serve(PAGE_URL, {
      body: gzipSync(Buffer.alloc(5 * TEN_MEGABYTES)),
      headers: { 'Content-Encoding': 'gzip' },
    });

    const { bytes, isTruncated } = await sites.pageFetcher.fetchUrl(PAGE_URL);

    expect([bytes.length, isTruncated]).toEqual([TEN_MEGABYTES, true]);
  });

  test('the body of an audio stream is not read', async () => {
    sites.setHandler(
      PAGE_URL,
      createEndlessResponse({ contentType: 'audio/mpeg', chunk: 'audio' }),
    );

    const { bytes } = await sites.pageFetcher.fetchUrl(PAGE_URL);

    expect(bytes).toHaveLength(0);
  });

  test('a server that never answers times out', async () => {
    sites.setHandler(PAGE_URL, () => undefined);

    await expect(fetchWithTimeout(100)).rejects.toThrow('timeout');
  });

  test('a body that stalls ends at the timeout with what has arrived', async () => {
    sites.setHandler(PAGE_URL, (_request, response) => response.write('start'));

    expect(await fetchWithTimeout(3000)).toMatchObject({
      bytes: Buffer.from('start'),
      isTruncated: true,
    });
  });
});
