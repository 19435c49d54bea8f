import { randomUUID } from 'node:crypto';

import { initializeApp } from 'firebase-admin/app';

import { DEV_FIREBASE_CONFIG, FUNCTIONS_URL } from '../../../dev/config';
import { handleCall } from '../../../functions/src/api/handleCall';
import { createDatabaseContext } from '../../../functions/src/context';
import { createBackendHelpers } from '../../support/backendHelpers';

export const SECOND_HOST = 'plant.example.com';

const CORS_HEADERS = { 'Access-Control-Allow-Origin': '*' };

/** Speaks the callable protocol, since the Functions emulator serves only its own project. */
async function serveApiRequest(context, route) {
  const idToken = route.request().headers().authorization?.replace('Bearer ', '');
  const request = {
    data: route.request().postDataJSON().data,
    auth: idToken && { token: await context.auth.verifyIdToken(idToken) },
    rawRequest: { headers: {}, socket: {} },
  };
  const response = await handleCall(context, request).then(
    (result = null) => ({ json: { result } }),
    (error) => ({ status: error.httpErrorCode.status, json: { error } }),
  );
  await route.fulfill({ ...response, headers: CORS_HEADERS });
}

/**
 * Answers the requests of `page` to `SECOND_HOST` as a server with another project and an empty
 * database. It shares the Auth emulator's project, which serves every API key.
 */
export async function serveSecondServer(page, backend) {
  const projectId = `demo-${randomUUID().slice(0, 13)}`;
  const firebase = { ...DEV_FIREBASE_CONFIG, projectId, apiKey: 'second-api-key' };
  const databaseContext = createDatabaseContext(initializeApp({ projectId }, projectId));
  const context = { ...backend.context, ...databaseContext };

  await page.route(`*://${SECOND_HOST}{,:8443}/health`, (route) =>
    route.fulfill({
      json: { service: 'panelhand', apiVersion: 1, firebase },
      headers: CORS_HEADERS,
    }),
  );
  const apiUrl = `${FUNCTIONS_URL.replace(DEV_FIREBASE_CONFIG.projectId, projectId)}/api`;
  await page.route(apiUrl, (route) => serveApiRequest(context, route));
  return { projectId, ...createBackendHelpers(context) };
}
