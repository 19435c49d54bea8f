import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { text } from 'node:stream/consumers';
import { test } from 'node:test';

import { WebSocket } from 'ws';

import { APP_URL, LOOPBACK_HOST } from '../config';
import { listen } from '../listen';
import { createBridge } from './createBridge';
import { encodeMessage, MESSAGE_TYPES } from './protocol';

async function connectPage(t, origin, targetPort) {
  const bridge = await listen(createBridge(() => ({ host: LOOPBACK_HOST, port: targetPort })));
  t.after(bridge.close);
  const webSocket = new WebSocket(`ws://${LOOPBACK_HOST}:${bridge.port}`, { origin });
  await once(webSocket, 'open');
  return webSocket;
}

test('a page of another origin is refused', async (t) => {
  await assert.rejects(connectPage(t, 'http://localhost:3000'), /403/);
});

test('bytes written just before a close reach the target', async (t) => {
  const server = createServer();
  const received = once(server, 'connection').then(([socket]) => text(socket));
  const target = await listen(server);
  t.after(target.close);
  const page = await connectPage(t, APP_URL, target.port);
  page.send(encodeMessage(MESSAGE_TYPES.open, 7, '192.0.2.10:5900'));
  await once(page, 'message');

  page.send(encodeMessage(MESSAGE_TYPES.data, 7, 'release'));
  page.send(encodeMessage(MESSAGE_TYPES.close, 7));

  assert.equal(await received, 'release');
});
