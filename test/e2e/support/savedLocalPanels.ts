import { randomUUID } from 'node:crypto';

/** Returns the ids of `panels`, and the `storage` of a phone on which they are saved as local. */
export function saveLocalPanels(panels, password) {
  const value = panels.map(({ title, host, port }) => ({
    id: randomUUID(),
    name: title,
    ip: host,
    port,
    lastSeen: null,
  }));
  const ids = value.map(({ id }) => id);
  const secrets = password ? ids.map((id) => [`secret/vncPassword.${id}`, password]) : [];
  const localPanels = JSON.stringify({ version: 1, value });
  return { ids, storage: { localPanels, ...Object.fromEntries(secrets) } };
}
