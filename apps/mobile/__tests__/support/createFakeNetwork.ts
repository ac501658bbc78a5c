import { once } from 'node:events';
import { createServer, request as createRequest } from 'node:http';
import { buffer } from 'node:stream/consumers';
import NetInfo from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { ERROR_STATUS_BY_CODE } from '@tuckaway/contract';

function forwardRequest(request, response, handleReply) {
  const { url, method, headers, body } = request;
  const upstream = createRequest(
    process.env.TEST_SERVER_URL + url,
    { method, headers, agent: false },
    handleReply,
  );
  upstream.on('error', () => response.destroy());
  response.on('close', () => upstream.destroy());
  upstream.end(body);
}

function passReply(reply, response) {
  reply.pipe(response.writeHead(reply.statusCode, reply.headers));
}

function passRequest(request, response) {
  forwardRequest(request, response, reply => passReply(reply, response));
}

/** What `network.intercept` can do to a request. */
export const faults = {
  dropRequest: (_request, response) => response.destroy(),
  /** The server handles the request, and the app does not learn the result. */
  dropReply: (request, response) =>
    forwardRequest(request, response, () => response.destroy()),
  withholdReply: () => {},
  respondWithWebPage: (_request, response) =>
    response
      .writeHead(200, { 'Content-Type': 'text/html' })
      .end('<h1>Down for maintenance</h1>'),
  respondWithError: (code, message) => (_request, response) =>
    response
      .writeHead(ERROR_STATUS_BY_CODE[code], {
        'Content-Type': 'application/json',
      })
      .end(JSON.stringify({ error: { code, message } })),
};

/** A loopback proxy between the app and the test server. It also drives NetInfo. */
export async function createFakeNetwork() {
  const netInfoListeners = new Set();
  const requests = [];
  let isConnected = true;
  let selectFault = null;

  function handleRequest(request, response) {
    requests.push(request);
    const fault = isConnected ? selectFault?.(request) : faults.dropRequest;
    (fault || passRequest)(request, response);
  }

  const proxy = createServer((request, response) => {
    const { method, url, headers } = request;
    buffer(request).then(
      body => handleRequest({ method, url, headers, body }, response),
      () => response.destroy(),
    );
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  NetInfo.addEventListener.mockImplementation(listener => {
    netInfoListeners.add(listener);
    // NetInfo gives each new listener the current state.
    listener({ isConnected });
    return () => netInfoListeners.delete(listener);
  });

  function emitNetInfoState(state) {
    act(() => netInfoListeners.forEach(listener => listener(state)));
  }

  function setConnected(value) {
    isConnected = value;
    if (!isConnected) proxy.closeAllConnections();
    emitNetInfoState({ isConnected });
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    requests,
    emitNetInfoState,
    /** Turns airplane mode on. */
    disconnect: () => setConnected(false),
    connect: () => setConnected(true),
    /**
     * `selector` receives `{ method, url, body }` and returns one of `faults`,
     * or a falsy value to pass the request on. `null` ends the interception.
     * NetInfo is not told, as when only the server fails.
     */
    intercept(selector) {
      selectFault = selector;
    },
    /** Delays the next matching request, and resolves with the function that resumes it. */
    delayRequest(isMatch) {
      return new Promise(resolve => {
        function suspendRequest(request, response) {
          selectFault = null;
          resolve(() => passRequest(request, response));
        }
        selectFault = request => isMatch(request) && suspendRequest;
      });
    },
    /** Like `delayRequest`, but the server handles the request before the delay. */
    delayReply(isMatch) {
      return new Promise(resolve => {
        function suspendReply(request, response) {
          selectFault = null;
          forwardRequest(request, response, reply =>
            resolve(() => passReply(reply, response)),
          );
        }
        selectFault = request => isMatch(request) && suspendReply;
      });
    },
    close() {
      proxy.closeAllConnections();
      proxy.close();
    },
  };
}
