import { z } from 'zod';

import { firebaseConfigSchema } from '@/shared/health';
import { hostSchema, portSchema } from '@/shared/validation/network';

export const serverConfigSchema = z.object({
  host: hostSchema,
  port: portSchema,
  useTls: z.boolean(),
  /** The project that the server's /health named, saved so that the app starts without a network. */
  firebase: firebaseConfigSchema,
});

export type ServerConfig = z.infer<typeof serverConfigSchema>;
export type ServerAddress = Omit<ServerConfig, 'firebase'>;

/** Returns `host:port`, without the port if it is the scheme's default. */
export function formatServerAddress({ host, port, useTls }: ServerAddress): string {
  return port === (useTls ? 443 : 80) ? host : `${host}:${port}`;
}

export function getServerId({ host, port, firebase }: ServerConfig): string {
  return `${firebase.projectId}@${host}:${port}`;
}
