import { v5 as uuidV5 } from 'uuid';

import { AppError } from '@/shared/errors';
import type { Rights } from '@/shared/rights';

import { buildActivity } from '../activity/buildActivity';
import type { Handler } from '../api/handler';
import { getTimestamp, type DatabaseContext } from '../context';
import { createIfAbsent } from '../database/writeConflicts';
import type { ReportedVnc } from '../units/unit';
import { authorizeCaller } from './authorizeCaller';
import type { Claimant } from './unitControl';

/** Every reconnect and every page of the grid fetches access, which would flood the log. */
export const WATCH_LOG_INTERVAL_MS = 15 * 60 * 1000;

function selectPassword({ password, viewPassword }: ReportedVnc, rights: Rights): string | null {
  if (rights.canOperate) return password;
  if (password !== null && viewPassword === null) throw new AppError('no-view-password');
  return viewPassword;
}

async function logWatch(context: DatabaseContext, { deviceId, user }: Claimant): Promise<void> {
  const occurredAt = getTimestamp(context);
  const intervalIndex = Math.floor(occurredAt.toMillis() / WATCH_LOG_INTERVAL_MS);
  const entryId = uuidV5(`${user.id}:${intervalIndex}`, deviceId);
  const entry = buildActivity({ type: 'watched' }, { deviceId, occurredAt, actor: user });
  await createIfAbsent(context.collections.activity.doc(entryId), entry);
}

export const getVncAccess: Handler<'getVncAccess'> = async (context, input) => {
  // The unit is read first: rights read earlier could predate a revocation that its passwords follow.
  const vnc = (await context.collections.units.doc(input.serial).get()).data()?.vnc;
  const { device, rights, claimant } = await authorizeCaller(context, input, 'canView');
  if (!vnc) throw new AppError('vnc-not-reported');

  const { hosts, port, name } = vnc;
  const addresses = device.vncAddress ? [device.vncAddress] : hosts.map((host) => ({ host, port }));
  if (addresses.length === 0) throw new AppError('vnc-not-reported');

  const password = selectPassword(vnc, rights);
  await logWatch(context, claimant);
  return { addresses, name, password };
};
