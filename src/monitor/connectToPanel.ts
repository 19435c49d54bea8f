import type { VncClient } from '@/platform/vncClient';
import type { VncAddress } from '@/shared/documents/device';

import { convertVncError, type ConnectionFailure } from './connectionFailure';

const CONNECT_TIMEOUT_MS = 5000;

export interface PanelAccess {
  addresses: VncAddress[];
  password: string | null;
  /** What a cloud panel reported to the server. A local panel has no such record. */
  identity?: { name: string; serial: string };
}

export interface ConnectedPanel {
  address: VncAddress;
  name: string;
  /** True if neither a password nor a serial shows that this is the expected machine. */
  needsConfirmation: boolean;
}

export type ConnectResult =
  | { client: VncClient; panel: ConnectedPanel; failure?: undefined }
  | { failure: ConnectionFailure };

async function connectToAddress(
  client: VncClient,
  address: VncAddress,
  { password, identity }: PanelAccess,
): Promise<ConnectResult> {
  try {
    const { name } = await client.connect({
      ...address,
      password: password ?? undefined,
      requirePassword: !!identity && password !== null,
      connectTimeoutMs: CONNECT_TIMEOUT_MS,
    });
    if (identity && name !== identity.name) {
      client.close();
      return { failure: { reason: 'wrongMachine' } };
    }
    const needsConfirmation =
      !!identity && password === null && !containsSerial(name, identity.serial);
    return { client, panel: { address, name, needsConfirmation } };
  } catch (error) {
    return { failure: convertVncError(error) };
  }
}

/** Returns true if `serial` is a whole word of `desktopName`, with or without dashes inside it. */
export function containsSerial(desktopName: string, serial: string): boolean {
  const name = desktopName.toUpperCase();
  return [name, name.replaceAll('-', '')].some((text) => text.split(/[^A-Z\d]+/).includes(serial));
}

/** Tries each address in turn, since sites reuse private addresses for other machines. */
export async function connectToPanel(
  createClient: () => VncClient,
  access: PanelAccess,
  signal: AbortSignal,
): Promise<ConnectResult> {
  let failure: ConnectionFailure = { reason: 'unreachable' };
  for (const address of access.addresses) {
    if (signal.aborted) break;
    const client = createClient();
    signal.addEventListener('abort', () => client.close());
    const result = await connectToAddress(client, address, access);
    if (!result.failure) return result;
    if (failure.reason === 'unreachable') failure = result.failure;
  }
  return { failure };
}
