import { once } from 'node:events';
import { createServer, request as sendRequest } from 'node:http';
import { connect } from 'node:net';
import { pipeline } from 'node:stream';
import { LOOPBACK_HOST } from '../../../dev/server/processes';

/**
 * Starts a proxy for HTTP and WebSockets. `targets` maps path prefixes to
 * origins; the first matching prefix is replaced with its origin.
 */
export async function startReverseProxy(targets) {
  function resolveTarget({ url }) {
    const prefix = Object.keys(targets).find(key => url.startsWith(key));
    return new URL(`${targets[prefix]}/${url.slice(prefix.length)}`);
  }

  function forwardRequest(request, response) {
    const { method, headers } = request;
    const upstream = sendRequest(resolveTarget(request), {
      method,
      headers,
      agent: false,
    });
    upstream.on('response', upstreamResponse => {
      response.writeHead(upstreamResponse.statusCode, upstreamResponse.headers);
      upstreamResponse.pipe(response);
    });
    upstream.on('error', () => response.destroy());
    request.pipe(upstream);
  }

  function forwardUpgrade(request, socket) {
    const { hostname, port, pathname, search } = resolveTarget(request);
    const upstream = connect(port, hostname);
    upstream.write(`GET ${pathname}${search} HTTP/1.1\r\n`);
    for (const [name, value] of Object.entries(request.headers)) {
      upstream.write(`${name}: ${value}\r\n`);
    }
    upstream.write('\r\n');
    pipeline(socket, upstream, socket, () => socket.destroy());
  }

  const server = createServer(forwardRequest).on('upgrade', forwardUpgrade);
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  return {
    url: `http://${LOOPBACK_HOST}:${server.address().port}`,
    stop: () => server.close(),
  };
}
