import { isEqual, sortBy } from 'es-toolkit';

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

function isExpectedMachine(
  name: string,
  { password, identity }: PanelAccess,
  previousPanel: ConnectedPanel | null,
): boolean {
  if (password !== null) return true;
  if (identity) return containsSerial(name, identity.serial);
  // The user chose a local panel's address, but the phone may since have joined another network.
  return !previousPanel || (previousPanel.name === name && !previousPanel.needsConfirmation);
}

async function connectToAddress(
  client: VncClient,
  address: VncAddress,
  access: PanelAccess,
  previousPanel: ConnectedPanel | null,
): Promise<ConnectResult> {
  const { password, identity } = access;
  try {
    const { name } = await client.connect({
      ...address,
      password: password ?? undefined,
      requirePassword: password !== null,
      connectTimeoutMs: CONNECT_TIMEOUT_MS,
    });
    if (identity && name !== identity.name) {
      client.close();
      return { failure: { reason: 'wrongMachine' } };
    }
    const needsConfirmation = !isExpectedMachine(name, access, previousPanel);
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

/**
 * Tries each address in turn, since sites reuse private addresses for other machines. The address
 * of `previousPanel` goes first, and its failure is the one reported.
 */
export async function connectToPanel(
  createClient: () => VncClient,
  access: PanelAccess,
  previousPanel: ConnectedPanel | null,
  signal: AbortSignal,
): Promise<ConnectResult> {
  const isPreviousAddress = (address: VncAddress) => isEqual(address, previousPanel?.address);
  let failure: ConnectionFailure | undefined;
  for (const address of sortBy(access.addresses, [(address) => !isPreviousAddress(address)])) {
    if (signal.aborted) break;
    const client = createClient();
    signal.addEventListener('abort', () => client.close());
    const result = await connectToAddress(client, address, access, previousPanel);
    if (!result.failure) return result;
    if (isPreviousAddress(address) || result.failure.reason !== 'unreachable') {
      failure ??= result.failure;
    }
  }
  return { failure: failure ?? { reason: 'unreachable' } };
}
