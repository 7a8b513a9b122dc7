import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';
import { LOOPBACK_HOST } from '../server/processes';
import { getBehavior } from './behaviors';
import { createOAuthRoutes } from './oauthRoutes';
import { createOcpiRoutes } from './ocpiRoutes';

const ECHOED_HEADERS = ['x-request-id', 'x-correlation-id'];

function writeResponse(response, { status = 200, headers, body = '' }) {
  for (const name of ECHOED_HEADERS) {
    response.setHeader(name, response.req.headers[name] ?? []);
  }
  response
    .writeHead(status, { 'Content-Type': 'application/json', ...headers })
    .end(typeof body === 'string' ? body : JSON.stringify(body));
}

/**
 * Starts a charge point operator with OAuth 2 and OCPI 2.2.1 on the loopback
 * interface. `PUT /control` with a name of BEHAVIOR_NAMES selects a behavior.
 */
export async function startTestNetwork(port = 0) {
  const accessTokenIssueTimes = new Map();
  const sentResults = [];
  const exchanges = [];
  let behaviorName = 'accept';

  function setBehavior(name) {
    behaviorName = name;
  }

  const routes = {
    ...createOAuthRoutes({ accessTokenIssueTimes }),
    ...createOcpiRoutes({ accessTokenIssueTimes, sentResults }),
    'GET /control': () => ({ body: { behaviorName, sentResults } }),
    'PUT /control': ({ bodyText }) => {
      setBehavior(bodyText);
      return { status: 204 };
    },
  };

  async function handleRequest(message) {
    const { method, headers } = message;
    const url = new URL(message.url, `http://${headers.host}`);
    const route = `${method} ${url.pathname}`;
    const request = { method, url, headers, bodyText: await text(message) };
    const behavior = getBehavior(behaviorName);
    const response = routes[route]
      ? await routes[route]({ ...request, behavior })
      : { status: 404 };
    if (url.pathname !== '/control') {
      exchanges.push({ route, request, response });
    }
    return response;
  }

  const server = createServer((message, response) =>
    handleRequest(message)
      .catch(error => ({ status: 400, body: { error: error.message } }))
      .then(result => writeResponse(response, result)),
  );
  await once(server.listen(Number(port), LOOPBACK_HOST), 'listening');

  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    exchanges,
    sentResults,
    setBehavior,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
