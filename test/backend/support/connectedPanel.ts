import { randomUUID } from 'node:crypto';

import { sortBy } from 'es-toolkit';

import { createHttpGatewayProbe } from '../../../functions/adapters/httpGatewayProbe';
import { countOperations } from './countOperations';
import { createFakeClock } from './fakeClock';
import { serveGateway } from './serveGateway';
import { createTestBackend } from './testBackend';

/** Creates a backend with a listening gateway and a fake clock, in which `owner` has `panel`. */
export async function createConnectedPanel() {
  const clock = createFakeClock();
  const backend = createTestBackend({ clock });
  const measureOperations = countOperations(backend.context.db);
  const gateway = await serveGateway(backend.context);
  const owner = await backend.addMember('Owner');
  const panel = await backend.addDevice(owner);

  return {
    backend,
    context: { ...backend.context, gatewayProbe: createHttpGatewayProbe(gateway.url) },
    clock,
    gateway,
    owner,
    panel,
    measureOperations,
    sendHeartbeat: (body = {}) => gateway.post('heartbeat', panel, body),
    sendAlarm: (text, id = randomUUID()) => gateway.post('alarms', panel, { id, text }),
    readDevice: () => backend.readDocument(`devices/${panel.id}`),
    readAlarms: async () =>
      sortBy(await backend.readCollection('alarms'), [(alarm) => alarm.raisedAt.toMillis()]),
  };
}
