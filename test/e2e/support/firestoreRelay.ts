/**
 * The Firestore emulator keeps the listeners of an ended WebChannel session, and runs their queries
 * again on every write. Unless they are removed, each page makes all later tests slower.
 */
import { createServer } from 'node:http';

import express from 'express';
import { createProxyServer } from 'http-proxy-3';

import { LOOPBACK_HOST, PORTS } from '../../../dev/config';
import { listen } from '../../../dev/listen';

const EMULATOR_URL = `http://${LOOPBACK_HOST}:${PORTS.firestore}`;
const LISTEN_PATH = '/google.firestore.v1.Firestore/Listen/channel';
const SESSION_ID_PATTERN = /\["c","([^"]+)"/;

/** Stores each message at its offset in the session, since a client may send it again. */
function recordPost(session, requestId, form) {
  session.lastRequestId = requestId;
  for (let index = 0; index < Number(form.get('count')); index++) {
    session.messages[Number(form.get('ofs')) + index] = JSON.parse(
      form.get(`req${index}___data__`),
    );
  }
}

function listRemovals(messages) {
  const removals = new Map();
  messages.forEach(({ database, addTarget, removeTarget }) => {
    if (addTarget) removals.set(addTarget.targetId, { database, removeTarget: addTarget.targetId });
    else removals.delete(removeTarget);
  });
  return [...removals.values()];
}

/** Sends the session's next request, as its client would to unsubscribe from everything. */
async function removeListeners(sessionId, { lastRequestId, messages }) {
  const removals = listRemovals(messages);
  const query = new URLSearchParams({ VER: 8, SID: sessionId, RID: lastRequestId + 1, AID: 0 });
  const body = new URLSearchParams([
    ['count', removals.length],
    ['ofs', messages.length],
    ...removals.map((removal, index) => [`req${index}___data__`, JSON.stringify(removal)]),
  ]);
  await (await fetch(`${EMULATOR_URL}${LISTEN_PATH}?${query}`, { method: 'POST', body })).text();
}

/** Starts a proxy to the emulator for one page. `close` removes the listeners that the page left. */
export async function startFirestoreRelay() {
  const sessions = {};
  const pendingPosts = [];
  const proxy = createProxyServer({ target: EMULATOR_URL });

  /** Reads the response even if the page has aborted the request, to learn a new session's id. */
  async function forwardPost({ url, query, headers, body }, response) {
    const upstream = await fetch(EMULATOR_URL + url, {
      method: 'POST',
      headers: { origin: headers.origin, 'content-type': headers['content-type'] },
      body,
    });
    const text = await upstream.text();
    const sessionId = query.SID ?? text.match(SESSION_ID_PATTERN)[1];
    sessions[sessionId] ??= { messages: [] };
    recordPost(sessions[sessionId], Number(query.RID), new URLSearchParams(body));
    response.writeHead(upstream.status, Object.fromEntries(upstream.headers)).end(text);
  }

  const app = express()
    // A terminated session would no longer accept the removals.
    .use((request, response, next) =>
      request.query.TYPE === 'terminate' ? response.end() : next(),
    )
    .post(LISTEN_PATH, express.text({ type: '*/*', limit: '10mb' }), (request, response) => {
      pendingPosts.push(forwardPost(request, response).catch(() => response.destroy()));
    })
    .use((request, response) => proxy.web(request, response, {}, () => response.destroy()));
  const server = await listen(createServer(app));

  return {
    port: server.port,
    async close() {
      server.close();
      await Promise.all(pendingPosts);
      // The emulator can drop a removal's connection. That costs time, and says nothing of the test.
      await Promise.allSettled(Object.entries(sessions).map((entry) => removeListeners(...entry)));
    },
  };
}
