import { once } from 'es-toolkit';
import { create } from 'zustand';

import { loadLocalPanels } from './localPanelStore';
import { loadMonitorConfig } from './monitorConfigStore';
import { collectPendingLabels } from './pendingLabelStore';
import { loadPreferences } from './preferenceStore';
import { loadServer } from './serverStore';
import { restoreSession } from './sessionStore';

export const useStartupStore = create(() => ({ isRestored: false }));

/** Reads only the phone's storage, so start-up never waits for a network. */
export const restoreSavedState = once(async () => {
  await Promise.all([loadPreferences(), loadServer(), loadLocalPanels(), loadMonitorConfig()]);
  await restoreSession();
  collectPendingLabels();
  useStartupStore.setState({ isRestored: true });
});
