import { randomInt } from 'node:crypto';

import type { Timestamp } from 'firebase-admin/firestore';

import { CODE_LIFETIME_MINUTES, RESEND_COOLDOWN_SECONDS } from '@/shared/api/accountOperations';
import { AppError, hasErrorCode } from '@/shared/errors';

import { getTimestamp, type DatabaseContext } from '../context';
import { getCollection } from '../database/collections';
import { retryOnConflict } from '../database/writeConflicts';
import type { CodePurpose } from '../locales/codeMessages';
import { hashText, matchesHash } from '../security/hashing';
import { consumeAttempt, resetAttempts, type RateLimit } from '../security/rateLimit';

const MAX_WRONG_TRIES = 5;

const RESEND_COOLDOWN: RateLimit = {
  name: 'code-cooldown',
  maxAttempts: 1,
  windowMs: RESEND_COOLDOWN_SECONDS * 1000,
};

/** What a code is valid for. Each scope has at most one valid code. */
export interface CodeScope {
  purpose: CodePurpose;
  identifier: string;
  /** Set for a member operation, so that no other account can use the code. */
  userId?: string;
}

/** `codes/{sha256 of the scope}` */
interface CodeRecord {
  codeHash: string;
  wrongTryCount: number;
  isUsed: boolean;
  expiresAt: Timestamp;
}

function formatScope({ purpose, identifier, userId = '' }: CodeScope): string {
  return `${purpose}:${userId}:${identifier}`;
}

function getCodeRef({ db }: DatabaseContext, scope: CodeScope) {
  return getCollection<CodeRecord>(db, 'codes').doc(hashText(formatScope(scope)));
}

async function startCooldown(context: DatabaseContext, scope: CodeScope): Promise<void> {
  try {
    await consumeAttempt(context, RESEND_COOLDOWN, formatScope(scope));
  } catch (error) {
    throw hasErrorCode(error, 'rate-limited') ? new AppError('code-cooldown', error.params) : error;
  }
}

function cancelCooldown(context: DatabaseContext, scope: CodeScope): Promise<void> {
  return resetAttempts(context, RESEND_COOLDOWN, formatScope(scope));
}

/** Replaces the scope's code. If `deliver` rejects, the previous code stays and no cooldown starts. */
export async function issueCode(
  context: DatabaseContext,
  scope: CodeScope,
  deliver: (code: string) => Promise<void>,
): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  await startCooldown(context, scope);
  try {
    await deliver(code);
    await getCodeRef(context, scope).set({
      codeHash: hashText(`${formatScope(scope)}:${code}`),
      wrongTryCount: 0,
      isUsed: false,
      expiresAt: getTimestamp(context, CODE_LIFETIME_MINUTES * 60 * 1000),
    });
  } catch (error) {
    await cancelCooldown(context, scope);
    throw error;
  }
}

/** Every try is a write with a precondition, so parallel tries are counted one after the other. */
function tryCode(
  context: DatabaseContext,
  scope: CodeScope,
  { code, marksUsed }: { code: string; marksUsed: boolean },
): Promise<void> {
  return retryOnConflict(async () => {
    const snapshot = await getCodeRef(context, scope).get();
    const record = snapshot.data();
    if (!record || record.expiresAt.toMillis() <= context.clock.now()) {
      throw new AppError('code-expired');
    }
    if (record.isUsed) throw new AppError('code-used');
    if (record.wrongTryCount >= MAX_WRONG_TRIES) throw new AppError('code-exhausted');

    const isMatch = matchesHash(`${formatScope(scope)}:${code}`, record.codeHash);
    const changes = isMatch ? { isUsed: marksUsed } : { wrongTryCount: record.wrongTryCount + 1 };
    await snapshot.ref.update(changes, { lastUpdateTime: snapshot.updateTime });
    if (!isMatch) throw new AppError('code-wrong');
  });
}

/** Throws unless `code` is valid. It stays valid for `consumeCode`. */
export function checkCode(context: DatabaseContext, scope: CodeScope, code: string): Promise<void> {
  return tryCode(context, scope, { code, marksUsed: false });
}

/** Throws unless `code` is valid. It succeeds at most once for each code. */
export async function consumeCode(
  context: DatabaseContext,
  scope: CodeScope,
  code: string,
): Promise<void> {
  await tryCode(context, scope, { code, marksUsed: true });
  await cancelCooldown(context, scope);
}
