import { APP_URL, FUNCTIONS_URL, LOOPBACK_HOST, PORTS } from '../../../dev/config';
import { listen } from '../../../dev/listen';
import { trackListenSessions } from './emulatorCleanup';
import { createFaultyLink } from './faultyLink';
import { createPageProxy } from './pageProxy';
import { createSavedSession } from './savedSession';

/** Lets the next call of `operation` reach the server, but drops its response. */
async function dropNextResponse(page, operation) {
  let hasDropped = false;
  await page.route(`${FUNCTIONS_URL}/api`, async (route) => {
    const isMatch = route.request().postDataJSON()?.data.operation === operation;
    if (hasDropped || !isMatch) return route.fallback();
    hasDropped = true;
    await route.fetch();
    await route.abort('connectionreset');
  });
}

async function setNetwork(page, type) {
  await page.waitForFunction(() => globalThis.setNetwork);
  await page.evaluate((value) => globalThis.setNetwork(value), type);
}

/** Opens a browser context with its own storage and its own link to the server. */
export async function openPhone({ browser, routes, member, storage, contextOptions }) {
  const serverLink = createFaultyLink();
  const serverRoutes = {};
  for (const port of [PORTS.gateway, PORTS.auth, PORTS.firestore, PORTS.functions]) {
    serverRoutes[port] = await serverLink.openRelay(() => port);
  }
  const proxy = await listen(createPageProxy({ ...serverRoutes, ...routes }));

  const entries = { ...(member && (await createSavedSession(member))), ...storage };
  const localStorage = Object.entries(entries).map(([name, value]) => ({ name, value }));
  const context = await browser.newContext({
    proxy: { server: `http://${LOOPBACK_HOST}:${proxy.port}`, bypass: '<-loopback>' },
    storageState: { cookies: [], origins: [{ origin: APP_URL, localStorage }] },
    ...contextOptions,
  });
  const page = await context.newPage();
  const endListenSessions = trackListenSessions(page);

  return {
    page: Object.assign(page, {
      serverLink,
      dropNextResponse: (operation) => dropNextResponse(page, operation),
      setNetwork: (type) => setNetwork(page, type),
    }),
    async close() {
      await context.close();
      await endListenSessions();
      proxy.close();
      serverLink.close();
    },
  };
}
