import sharp from 'sharp';
import { beforeEach } from 'vitest';
import { getSuccessBody } from '../../../../../test/support/createTestUser';
import { useTestServer } from '../../../../../test/support/useTestServer';
import { useTestSites } from '../../../../../test/support/useTestSites';

/** Runs a server that fetches from test sites, with a new user for each test. */
export function useExtractionServer(options = {}) {
  const sites = useTestSites();
  const server = useTestServer({ pageFetcher: sites.pageFetcher, ...options });
  let user;
  beforeEach(async () => {
    user = await server.createUser();
  });

  const saveLink = (url, fields = {}) =>
    user.saveProcessedItem({ url, ...fields });
  const downloadBytes = async path =>
    getSuccessBody(await user.api.get(path, { responseType: 'arraybuffer' }));

  return {
    server,
    sites,
    saveLink,
    downloadBytes,
    getUser: () => user,
    /** Serves `response` at a URL without words, and saves that URL. */
    savePage(response, fields = {}) {
      const url = 'https://site.example/1';
      sites.serve(url, response);
      return saveLink(url, fields);
    },
    saveFile: (name, bytes, { type = '', ...fields } = {}) =>
      user.saveProcessedItem({
        file: new File([bytes], name, { type }),
        ...fields,
      }),
    getThumbnailMetadata: async item =>
      sharp(await downloadBytes(item.thumbnailPath)).metadata(),
    async searchItemIds(query) {
      const response = await user.api.get('/v1/search', {
        params: { q: query },
      });
      return getSuccessBody(response)
        .results.filter(result => result.matchType === 'strong')
        .map(result => result.item.id);
    },
  };
}
