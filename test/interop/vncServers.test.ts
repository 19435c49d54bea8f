import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';

import { createRfbClient } from '../../modules/rfb';
import { encodeSetEncodings } from '../../modules/rfb/clientMessages';
import { Encoding } from '../../modules/rfb/decoders';
import { openNodeTcp } from '../support/openNodeTcp';
import { getMaxChannelError } from '../support/rfb/pictures';
import { waitUntil } from '../support/waitUntil';
import { startVncServer, VNC_SERVER_NAMES } from './support/vncServers';
import { captureScreen, recordInput, showTestPattern } from './support/xDisplay';

const MAX_HANDSHAKE_MESSAGE_BYTES = 16;
const KEYSYMS = { a: 0x61, z: 0x7a, Return: 0xff0d };
const SUPPORTED_ENCODINGS = {
  TigerVNC: ['Raw', 'Rre', 'Hextile', 'Zrle', 'Tight'],
  x11vnc: ['Raw', 'Rre', 'Hextile', 'Zrle', 'Tight'],
  TightVNC: ['Raw', 'Rre', 'Hextile', 'Tight'],
};

/** Replaces the client's SetEncodings message, so that the server can use only `encoding`. */
function forceEncoding(encoding) {
  const replacement = encodeSetEncodings([encoding, Encoding.Cursor, Encoding.LastRect]);
  const isSetEncodings = (message) =>
    message[0] === replacement[0] && message.length > MAX_HANDSHAKE_MESSAGE_BYTES;
  return async (...args) => {
    const stream = await openNodeTcp(...args);
    return {
      ...stream,
      write: (bytes) => stream.write(isSetEncodings(bytes) ? replacement : bytes),
    };
  };
}

async function connectViewer(t, { host, port, password }, openTcp = openNodeTcp) {
  const client = createRfbClient(openTcp);
  const viewer = { client, responseCount: 0 };
  client.onFrame((frame) => (viewer.frame = { ...frame, pixels: frame.pixels.slice() }));
  client.onResponse(() => viewer.responseCount++);
  client.onClose((error) => (viewer.error = error));
  t.after(() => client.close());
  viewer.serverInfo = await client.connect({ host, port, password });
  await waitUntil(() => viewer.frame ?? viewer.error);
  assert.ifError(viewer.error);
  return viewer;
}

async function assertPictureConverges(viewer, server, maxChannelError = 0) {
  await waitUntil(
    async () =>
      viewer.error ??
      getMaxChannelError(viewer.frame, await captureScreen(server)) <= maxChannelError,
  );
  assert.ifError(viewer.error);
}

/** The reply also shows that the server has processed every earlier message. */
async function waitForProbeResponse(viewer) {
  const previousCount = viewer.responseCount;
  viewer.client.sendProbe();
  await waitUntil(() => viewer.responseCount > previousCount);
}

function typeKey({ client }, keysym) {
  client.sendKey(keysym, true);
  client.sendKey(keysym, false);
}

for (const serverName of VNC_SERVER_NAMES) {
  describe(serverName, () => {
    let server;
    before(async () => (server = await startVncServer(serverName)));
    after(() => server?.stop());

    test('reports the desktop name and size', async (t) => {
      const { serverInfo } = await connectViewer(t, server);
      assert.deepEqual([serverInfo.width, serverInfo.height], [800, 480]);
      assert.match(serverInfo.name, /Interop panel/);
    });

    test('rejects a wrong password', async (t) => {
      await assert.rejects(connectViewer(t, { ...server, password: 'mistyped' }), {
        code: 'wrong-password',
      });
    });

    for (const intervalMs of [0, 3_600_000]) {
      test(`answers a probe of a static screen at an update interval of ${intervalMs} ms`, async (t) => {
        const viewer = await connectViewer(t, server);
        viewer.client.setUpdateInterval(intervalMs);
        await waitForProbeResponse(viewer);
        await waitForProbeResponse(viewer);
      });
    }

    describe('picture', () => {
      before(() => showTestPattern(server));

      for (const encodingName of SUPPORTED_ENCODINGS[serverName]) {
        test(`equals the X server's in the ${encodingName} encoding`, async (t) => {
          const viewer = await connectViewer(t, server, forceEncoding(Encoding[encodingName]));
          await assertPictureConverges(viewer, server);
        });
      }

      test('follows a window that opens later', async (t) => {
        const viewer = await connectViewer(t, server);
        const initialPicture = await captureScreen(server);
        server.spawn('xlogo', ['-geometry', '201x151+37+21']);
        await waitUntil(() => getMaxChannelError(viewer.frame, initialPicture) > 0);
        await assertPictureConverges(viewer, server);
      });

      test("equals the X server's at 16 bits per pixel, up to rounding", async (t) => {
        const server16 = await startVncServer(serverName, { depth: 16 });
        t.after(() => server16.stop());
        await showTestPattern(server16);
        await assertPictureConverges(await connectViewer(t, server16), server16, 1);
      });
    });

    describe('input', () => {
      test('a drag presses and releases at its end points', async (t) => {
        const { getEvents } = await recordInput(server);
        const { client } = await connectViewer(t, server);
        client.sendPointer(100, 150, true);
        client.sendPointer(300, 200, true);
        client.sendPointer(300, 200, false);
        await waitUntil(() => getEvents().length >= 2);
        assert.deepEqual(getEvents(), ['ButtonPress 1 at 100,150', 'ButtonRelease 1 at 300,200']);
      });

      test('keys arrive in order', async (t) => {
        const { getEvents } = await recordInput(server);
        const viewer = await connectViewer(t, server);
        typeKey(viewer, KEYSYMS.a);
        typeKey(viewer, KEYSYMS.Return);
        await waitUntil(() => getEvents().length >= 4);
        assert.deepEqual(getEvents(), [
          'KeyPress a',
          'KeyRelease a',
          'KeyPress Return',
          'KeyRelease Return',
        ]);
      });

      test('the server ignores input sent with the view-only password', async (t) => {
        const { getEvents } = await recordInput(server);
        const watcher = await connectViewer(t, { ...server, password: server.viewPassword });
        watcher.client.sendPointer(100, 150, true);
        watcher.client.sendPointer(100, 150, false);
        typeKey(watcher, KEYSYMS.a);
        await waitForProbeResponse(watcher);

        typeKey(await connectViewer(t, server), KEYSYMS.z);
        await waitUntil(() => getEvents().includes('KeyRelease z'));
        assert.deepEqual(getEvents(), ['KeyPress z', 'KeyRelease z']);
      });
    });
  });
}

test('TigerVNC: the picture follows a change of screen size', async (t) => {
  const server = await startVncServer('TigerVNC');
  t.after(() => server.stop());
  await showTestPattern(server);
  const viewer = await connectViewer(t, server);
  await server.run('xrandr', ['--size', '640x480']);
  await assertPictureConverges(viewer, server);
  assert.equal(viewer.frame.width, 640);
});
