import { randomBytes } from 'node:crypto';
import { createServer } from 'node:http';

import { createProxyServer } from 'http-proxy-3';

import { APP_URL, LOOPBACK_HOST } from '../../../dev/config';
import { relaySocket } from '../../../dev/relaySocket';
import { serveApp } from './serveApp';

/**
 * Creates the HTTP proxy that carries all traffic of one page. It serves the app itself, and
 * refuses every host but loopback, where `routes` maps a requested port to the port that serves it.
 */
export function createPageProxy(routes) {
  // Each page has a client address of its own, so that tests share no rate limit.
  const clientIp = [127, ...randomBytes(3)].join('.');
  const proxy = createProxyServer({ headers: { 'x-forwarded-for': clientIp } });

  function findTargetPort(url) {
    const { hostname, port } = new URL(url);
    return [LOOPBACK_HOST, 'localhost'].includes(hostname)
      ? (routes[port] ?? Number(port))
      : undefined;
  }

  // Without this, a response whose upstream was cut would stay open.
  proxy.on('proxyRes', (upstream, _request, response) => {
    upstream.on('error', () => response.destroy());
  });

  return createServer((request, response) => {
    if (new URL(request.url).origin === APP_URL) return serveApp(request, response);
    const port = findTargetPort(request.url);
    if (!port) return response.destroy();
    const target = `http://${LOOPBACK_HOST}:${port}`;
    proxy.web(request, response, { target }, () => response.destroy());
  }).on('connect', (request, socket) => {
    const port = findTargetPort(`http://${request.url}`);
    if (!port) return socket.destroy();
    socket.write('HTTP/1.1 200 Connection Established\r\n\r\n');
    relaySocket(socket, port);
  });
}
