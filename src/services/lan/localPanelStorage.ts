import { z } from 'zod';

import { localDeviceSchema } from '@/lan/localDevice';

import { getAdapters } from '../adapters';
import { defineSavedValue } from '../storage/savedValue';

/** This list exists nowhere else, so a corrupt entry is skipped instead of failing the whole list. */
const savedPanelsSchema = z
  .array(localDeviceSchema.nullable().catch(null))
  .transform((panels) => panels.filter((panel) => panel !== null));

export const savedLocalPanels = defineSavedValue('localPanels', savedPanelsSchema);

function getPasswordKey(panelId: string): string {
  return `vncPassword.${panelId}`;
}

export function getLocalPassword(panelId: string): Promise<string | null> {
  return getAdapters().secretStore.getSecret(getPasswordKey(panelId));
}

/** An empty `password` deletes the saved one. */
export function setLocalPassword(panelId: string, password: string): Promise<void> {
  const { secretStore } = getAdapters();
  const key = getPasswordKey(panelId);
  return password === '' ? secretStore.deleteSecret(key) : secretStore.setSecret(key, password);
}
