import { sortBy } from 'es-toolkit';
import { randomUUID } from 'expo-crypto';
import { create } from 'zustand';

import type { LocalDevice } from '@/lan/localDevice';
import { getNaturalSortKey } from '@/lib/textKeys';
import {
  getLocalPassword,
  savedLocalPanels,
  setLocalPassword,
} from '@/services/lan/localPanelStorage';

export { getLocalPassword, setLocalPassword } from '@/services/lan/localPanelStorage';

export interface LocalPanelSettings extends Pick<LocalDevice, 'name' | 'ip' | 'port'> {
  vncPassword: string;
}

/** The panels are sorted by name. They belong to the phone, so a sign-out keeps them. */
export const useLocalPanelStore = create<{ panels: LocalDevice[] }>(() => ({ panels: [] }));

export function useLocalPanel(panelId: string): LocalDevice | undefined {
  return useLocalPanelStore((state) => state.panels.find((panel) => panel.id === panelId));
}

export async function loadLocalPanels(): Promise<void> {
  useLocalPanelStore.setState({ panels: (await savedLocalPanels.load()) ?? [] });
}

/** A change that cannot be saved is undone, so that the list shows what a restart would show. */
async function changePanels(change: (panels: LocalDevice[]) => LocalDevice[]): Promise<void> {
  const { getState, setState } = useLocalPanelStore;
  const previousPanels = getState().panels;
  const panels = sortBy(change(previousPanels), [(panel) => getNaturalSortKey(panel.name)]);
  setState({ panels });
  try {
    await savedLocalPanels.save(panels);
  } catch (error) {
    if (getState().panels === panels) setState({ panels: previousPanels });
    throw error;
  }
}

function changePanel(panelId: string, changes: Partial<LocalDevice>): Promise<void> {
  return changePanels((panels) =>
    panels.map((panel) => (panel.id === panelId ? { ...panel, ...changes } : panel)),
  );
}

/** Saves `password`, and restores the previous one if `changeList` fails. */
async function changeWithPassword(
  panelId: string,
  password: string,
  changeList: () => Promise<void>,
): Promise<void> {
  const previousPassword = await getLocalPassword(panelId);
  await setLocalPassword(panelId, password);
  try {
    await changeList();
  } catch (error) {
    await setLocalPassword(panelId, previousPassword ?? '');
    throw error;
  }
}

export async function addLocalPanel({ vncPassword, ...fields }: LocalPanelSettings): Promise<void> {
  const id = randomUUID();
  await changeWithPassword(id, vncPassword, () =>
    changePanels((panels) => [...panels, { ...fields, id, lastSeen: null }]),
  );
}

export async function updateLocalPanel(
  panelId: string,
  { vncPassword, ...fields }: LocalPanelSettings,
): Promise<void> {
  await changeWithPassword(panelId, vncPassword, () => changePanel(panelId, fields));
}

export async function removeLocalPanel(panelId: string): Promise<void> {
  await changeWithPassword(panelId, '', () =>
    changePanels((panels) => panels.filter((panel) => panel.id !== panelId)),
  );
}

export function markLocalPanelSeen(panelId: string): Promise<void> {
  return changePanel(panelId, { lastSeen: Date.now() });
}
