import parseBasicAuth from 'basic-auth';
import type { Request } from 'express';

import { serialSchema } from '@/shared/validation/label';

import type { DatabaseContext } from '../context';
import { isExisting } from '../database/snapshots';
import { matchesHash } from '../security/hashing';
import type { UnitSnapshot } from '../units/unit';
import { GatewayError } from './gatewayError';

interface PanelCredentials {
  serial: string;
  secret: string;
}

export function parseCredentials(request: Request): PanelCredentials {
  const credentials = parseBasicAuth(request);
  const serial = serialSchema.safeParse(credentials?.name).data;
  if (!credentials || !serial) {
    throw new GatewayError('unauthorized', 'Send serial:secret with HTTP Basic authentication.');
  }
  return { serial, secret: credentials.pass };
}

/** Reads the unit that the credentials belong to, or throws `unauthorized`. */
export async function authenticatePanel(
  { collections }: DatabaseContext,
  { serial, secret }: PanelCredentials,
): Promise<UnitSnapshot> {
  const unit = await collections.units.doc(serial).get();
  if (!isExisting(unit) || !matchesHash(secret, unit.data().secretHash)) {
    throw new GatewayError('unauthorized', 'The serial is unknown or the secret is wrong.');
  }
  return unit;
}
