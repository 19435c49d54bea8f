import { create } from 'zustand';

import { openConnection } from '@/services/firebase/connection';
import { getDefaultServer } from '@/services/server/defaultServer';
import { serverConfigSchema, type ServerConfig } from '@/services/server/serverConfig';
import { defineSavedValue } from '@/services/storage/savedValue';

import { signOut } from './sessionStore';

const savedServer = defineSavedValue('server', serverConfigSchema);

export const useServerStore = create<{ server: ServerConfig }>(() => ({
  server: getDefaultServer(),
}));

async function connectServer(server: ServerConfig): Promise<void> {
  await openConnection(server);
  useServerStore.setState({ server });
}

export async function loadServer(): Promise<void> {
  await connectServer((await savedServer.load()) ?? getDefaultServer());
}

/** Signs out first, so that no token, listener or list of the previous server remains. */
export async function changeServer(server: ServerConfig): Promise<void> {
  await signOut();
  await savedServer.save(server);
  await connectServer(server);
}
