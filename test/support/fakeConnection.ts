import { PanelConnection } from '@/monitor/panelConnection';

import { createFixedFrameClient } from './fixedFrameClient';
import { mockTime } from './mockTime';

const DESKTOP_NAME = 'Mixer (PH1001)';

/** Opens a `PanelConnection` to a fixed-frame cloud panel, on mocked time. */
export async function openFakeConnection(testContext, overrides = {}) {
  const advanceTime = mockTime(testContext);
  const panel = {
    name: DESKTOP_NAME,
    isSilent: false,
    getErrorCode: () => null,
    targets: [],
    messages: [],
    probeCount: 0,
    ...overrides.panel,
  };
  const access = {
    addresses: [{ host: '192.0.2.10', port: 5900 }],
    password: 'secret',
    identity: { name: DESKTOP_NAME, serial: 'PH1001' },
    ...overrides.access,
  };
  const connection = new PanelConnection({
    source: { getAccess: async () => access, rotatesPassword: true, ...overrides.source },
    createClient: () => createFixedFrameClient(panel),
    permit: { isValid: () => true, recordInput() {} },
    updateIntervalMs: 0,
    ...overrides.options,
  });
  overrides.beforeOpen?.(connection);
  connection.open();
  await advanceTime(20);

  const { input, store } = connection;
  return { connection, input, panel, access, advanceTime, getState: store.getState };
}
