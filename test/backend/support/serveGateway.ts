import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { AddressInfo } from 'node:net';

import { http } from '@google-cloud/functions-framework';
import { getTestServer } from '@google-cloud/functions-framework/testing';

import { LOOPBACK_HOST } from '../../../dev/config';
import { createGateway, type GatewayContext } from '../../../functions/src/gateway/createGateway';

/** Serves the gateway on a free loopback port, in the HTTP host that Cloud Functions uses. */
export async function serveGateway(context: GatewayContext) {
  const functionName = `gateway-${randomUUID()}`;
  http(functionName, createGateway(context));
  const server = getTestServer(functionName).listen(0, LOOPBACK_HOST).unref();
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const url = `http://${LOOPBACK_HOST}:${port}`;

  /** Posts `body` as a panel. A string is sent as it is, and anything else as JSON. */
  async function post(
    endpoint: 'heartbeat' | 'alarms',
    { serial, secret }: { serial: string; secret: string },
    body: unknown = {},
    contentType = 'application/json',
  ) {
    const response = await fetch(`${url}/v1/panel/${endpoint}`, {
      method: 'POST',
      headers: {
        Authorization: `Basic ${btoa(`${serial}:${secret}`)}`,
        'Content-Type': contentType,
      },
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const { status, headers } = response;
    const isJson = headers.get('Content-Type')?.includes('json');
    return { status, headers, body: await (isJson ? response.json() : response.text()) };
  }

  return {
    url,
    post,
    stop: () => server.close().closeAllConnections(),
    restart: () => once(server.listen(port, LOOPBACK_HOST).unref(), 'listening'),
  };
}
