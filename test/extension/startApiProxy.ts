import { request as sendRequest, type ServerResponse } from 'node:http';
import { buffer } from 'node:stream/consumers';
import { startHttpServer } from '../../apps/server/src/http/startHttpServer';

type NetworkState = 'online' | 'offline' | 'unresponsive' | 'losingResponses';

/** Sits between the extension and the API, to record requests and to fail them. */
export async function startApiProxy(serverUrl: string) {
  const requestBodies: string[] = [];
  const unansweredResponses: ServerResponse[] = [];
  let state: NetworkState = 'online';

  const proxy = await startHttpServer(
    async (request, response) => {
      if (state === 'offline') return response.destroy();
      if (state === 'unresponsive') return unansweredResponses.push(response);

      const { method, url, headers } = request;
      const body = await buffer(request);
      requestBodies.push(body.toString());
      sendRequest(`${serverUrl}${url}`, { method, headers }, apiResponse => {
        if (state === 'losingResponses') response.destroy();
        apiResponse.pipe(
          response.writeHead(apiResponse.statusCode, apiResponse.headers),
        );
      })
        .on('error', () => response.destroy())
        .end(body);
    },
    { host: '127.0.0.1', port: 0 },
  );

  return {
    origin: `http://127.0.0.1:${proxy.port}`,
    requestBodies,
    setState(newState: NetworkState) {
      state = newState;
      for (const response of unansweredResponses.splice(0)) response.destroy();
    },
    stop: () => proxy.stop(),
  };
}
