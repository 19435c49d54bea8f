import { Agent, createServer, type Server } from 'node:http';

import { createProxyServer } from 'http-proxy-3';

import { FUNCTIONS_URL } from '../config';

/** The emulator starts a process of about 140 MB for each concurrent request. */
const MAX_CONCURRENT_REQUESTS = 2;

/** Serves the `gateway` function at the root path, as a deployed server does. */
export function createGatewayProxy(): Server {
  const proxy = createProxyServer({
    target: `${FUNCTIONS_URL}/gateway`,
    agent: new Agent({ maxSockets: MAX_CONCURRENT_REQUESTS }),
  });
  return createServer((request, response) => {
    proxy.web(request, response, {}, (error) => response.destroy(error));
  });
}
