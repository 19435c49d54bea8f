/** `npm run dev`, and `npm run dev:phone -- ADDRESS`. */
import { createInterface } from 'node:readline';
import { parseArgs } from 'node:util';

import { getDevContext } from '../functions/getDevContext';
import { getOutbox } from '../functions/outbox';
import { createPanel } from '../panels/createPanel';
import { createPanelApiClient } from '../panels/panelApiClient';
import { FLEET, LOCAL_PASSWORD } from '../seed/fleet';
import { seedDatabase } from '../seed/seedDatabase';
import { onShutdown, runUntilShutdown } from '../stack/lifecycle';
import { assertBackendCanStart, startBackend } from '../stack/startBackend';
import { startScheduler } from '../stack/startScheduler';
import { browserTarget } from './browserTarget';
import { formatLabel, formatLogins, formatOutboxMessage } from './formatOutput';
import { createPhoneTarget } from './phoneTarget';
import { HELP_TEXT, runPanelCommand } from './runPanelCommand';
import type { Target } from './target';

function createFleetPanels(target: Target) {
  return FLEET.map((unit, index) => ({
    ...unit,
    ...createPanel({
      ...target.getPanelAddresses(index),
      serial: unit.serial,
      api: createPanelApiClient(unit),
      kind: unit.kind,
      title: unit.name,
      position: unit.site.position,
      isRunning: unit.site.owner !== undefined,
      localPassword: LOCAL_PASSWORD,
    }),
  }));
}

type FleetPanels = ReturnType<typeof createFleetPanels>;

function printOutbox(): () => void {
  return getOutbox().onSnapshot((snapshot) => {
    for (const { doc } of snapshot.docChanges()) console.log(formatOutboxMessage(doc.data()));
  });
}

async function startSeededBackend(panels: FleetPanels): Promise<void> {
  await startBackend();
  await seedDatabase(getDevContext());
  for (const panel of panels) {
    onShutdown(panel.stop);
    if (!panel.isOffline) await panel.start();
  }
  startScheduler();
  onShutdown(printOutbox());
}

async function printSummary(target: Target): Promise<void> {
  const unownedUnit = FLEET.find(({ site }) => !site.owner);
  const sections = [
    unownedUnit && `A panel that nobody owns yet\n${await formatLabel(unownedUnit)}`,
    formatLogins(),
    HELP_TEXT,
    `Panelhand is ready. ${await target.formatInstructions()}`,
  ];
  console.log(`\n${sections.join('\n\n')}`);
}

runUntilShutdown(async () => {
  const { values, positionals } = parseArgs({
    options: { phone: { type: 'boolean' } },
    allowPositionals: true,
  });
  const target = values.phone ? createPhoneTarget(positionals[0]) : browserTarget;
  await target.assertPortsFree();
  await assertBackendCanStart();

  console.log('Starting the emulators, the panels and the app. A first start takes minutes…');
  const panels = createFleetPanels(target);
  await Promise.all([startSeededBackend(panels), target.start(panels)]);
  await printSummary(target);

  for await (const line of createInterface({ input: process.stdin })) {
    console.log(await runPanelCommand(line, panels).catch(String));
  }
});
