import { createServer } from 'node:https';
import { json } from 'node:stream/consumers';

import { generate } from 'selfsigned';

import { LOOPBACK_HOST } from '../../dev/config';
import { listen } from '../../dev/listen';

function createCertificate() {
  const altNames = [{ type: 7, ip: LOOPBACK_HOST }];
  return generate([{ name: 'commonName', value: LOOPBACK_HOST }], {
    keyType: 'ec',
    algorithm: 'sha256',
    extensions: [{ name: 'subjectAltName', altNames }],
  });
}

/** Starts an HTTPS webhook on a loopback port. `respond` writes the response to each request. */
export async function startWebhook(respond = (response) => response.end('ok')) {
  const { cert, private: key } = await createCertificate();
  const requests = [];
  const connections = [];
  const server = createServer({ cert, key }, async (request, response) => {
    const { method, url: path, headers } = request;
    requests.push({ method, path, headers, body: await json(request) });
    respond(response);
  }).on('connection', (socket) => connections.push(socket));

  const { port, close } = await listen(server);
  const url = `https://${LOOPBACK_HOST}:${port}/hooks/secret-token`;
  return { url, certificate: cert, requests, connections, close };
}
