import { FUNCTIONS_URL, LOOPBACK_HOST, PORTS } from '../../../dev/config';
import { listen } from '../../../dev/listen';
import { denyCamera } from './fakeCamera';
import { createFaultyLink } from './faultyLink';
import { startFirestoreRelay } from './firestoreRelay';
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

/** Runs in the page. A reload keeps what the app has stored since. */
function seedLocalStorage(entries) {
  if (location.href === 'about:blank' || sessionStorage.isSeeded) return;
  sessionStorage.isSeeded = true;
  Object.assign(localStorage, entries);
}

/** Opens a browser context with its own storage and its own link to the server. */
export async function openPhone({
  browser,
  routes,
  member,
  storage,
  isCameraDenied,
  ...contextOptions
}) {
  const serverLink = createFaultyLink();
  const firestoreRelay = await startFirestoreRelay();
  const serverRoutes = { [PORTS.firestore]: await serverLink.openRelay(() => firestoreRelay.port) };
  for (const port of [PORTS.gateway, PORTS.auth, PORTS.functions]) {
    serverRoutes[port] = await serverLink.openRelay(() => port);
  }
  const proxy = await listen(createPageProxy({ ...serverRoutes, ...routes }));

  const entries = { ...(member && (await createSavedSession(member))), ...storage };
  const context = await browser.newContext({
    proxy: { server: `http://${LOOPBACK_HOST}:${proxy.port}`, bypass: '<-loopback>' },
    ...contextOptions,
  });
  const page = await context.newPage();
  await page.addInitScript(seedLocalStorage, entries);
  if (isCameraDenied) await page.addInitScript(denyCamera);

  return {
    page: Object.assign(page, {
      serverLink,
      dropNextResponse: (operation) => dropNextResponse(page, operation),
      setNetwork: (type) => setNetwork(page, type),
    }),
    async close() {
      await context.close();
      await firestoreRelay.close();
      proxy.close();
      serverLink.close();
    },
  };
}
