import { create } from 'zustand';

import { openConnection } from '@/services/firebase/connection';
import { getDefaultServer } from '@/services/server/defaultServer';
import { serverConfigSchema, type ServerConfig } from '@/services/server/serverConfig';
import { defineSavedValue } from '@/services/storage/savedValue';

const savedServer = defineSavedValue('server', serverConfigSchema);

export const useServerStore = create<{ server: ServerConfig }>(() => ({
  server: getDefaultServer(),
}));

export async function loadServer(): Promise<void> {
  const server = (await savedServer.load()) ?? getDefaultServer();
  await openConnection(server);
  useServerStore.setState({ server });
}
