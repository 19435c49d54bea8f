import { Timestamp } from 'firebase-admin/firestore';

import type { ShareExpiry, ShareRequest } from '@/shared/api/deviceOperations';
import { AppError } from '@/shared/errors';

import { findUserId } from '../accounts/identifiers';
import type { NamedUser } from '../activity/buildActivity';
import { findNamedUser } from '../activity/namedUser';
import { getTimestamp, type DatabaseContext } from '../context';
import { mutateDevices, type MutationResult } from '../devices/mutateDevices';
import { consumeAttempt, refundAttempt, type RateLimit } from '../security/rateLimit';
import { createShareMutation } from './mutations';

/** A look-up reveals whether an account exists. Only those that lead to no share are counted. */
export const GUEST_LOOKUP_LIMIT: RateLimit = {
  name: 'guest-lookup',
  maxAttempts: 20,
  windowMs: 10 * 60 * 1000,
};

export function resolveExpiry(context: DatabaseContext, expiry: ShareExpiry): Timestamp | null {
  if (expiry.type === 'never') return null;
  if (expiry.type === 'after') return getTimestamp(context, expiry.durationMs);
  if (expiry.time <= context.clock.now()) throw new AppError('expiry-in-past');
  return Timestamp.fromMillis(expiry.time);
}

async function lookUpGuest(context: DatabaseContext, identifier: string): Promise<NamedUser> {
  const guestId = await findUserId(context, identifier);
  const guest = guestId === null ? null : await findNamedUser(context, guestId);
  if (!guest) throw new AppError('account-not-found');
  return guest;
}

/** Shares each device. Throws if the guest or the expiry is invalid for all of them. */
export async function shareDevices(
  context: DatabaseContext,
  actor: NamedUser,
  deviceIds: string[],
  { identifier, rights, expiry }: ShareRequest,
): Promise<MutationResult[]> {
  const expiresAt = resolveExpiry(context, expiry);
  await consumeAttempt(context, GUEST_LOOKUP_LIMIT, actor.id);
  const guest = await lookUpGuest(context, identifier);
  if (guest.id === actor.id) throw new AppError('self-share');

  const mutation = createShareMutation(actor, guest, { rights, expiresAt });
  const results = await mutateDevices(context, deviceIds, mutation, async (transaction) => {
    // A share must not outlive an account that was deleted after the look-up.
    const profile = await transaction.get(context.collections.users.doc(guest.id));
    if (!profile.exists) throw new AppError('account-not-found');
  });
  if (results.some(({ error }) => error === null)) {
    await refundAttempt(context, GUEST_LOOKUP_LIMIT, actor.id);
  }
  return results;
}
