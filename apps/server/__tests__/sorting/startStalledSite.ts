import { onTestFinished } from 'vitest';
import { startHttpServer } from '../../src/http/startHttpServer';

/** A loopback site that answers no request until `resume` is called. It stops with the test. */
export async function startStalledSite() {
  let requestCount = 0;
  let resume;
  const resumed = new Promise(resolve => (resume = resolve));
  const site = await startHttpServer(
    async (_request, response) => {
      requestCount++;
      await resumed;
      response
        .writeHead(200, { 'Content-Type': 'text/html' })
        .end('<title>Slow page</title>');
    },
    { host: '127.0.0.1', port: 0 },
  );
  onTestFinished(() => {
    resume();
    return site.stop();
  });
  return {
    url: `http://127.0.0.1:${site.port}`,
    resume,
    getRequestCount: () => requestCount,
  };
}
