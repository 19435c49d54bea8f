import { logger } from 'firebase-functions/logger';

import type { Language } from '@/shared/documents/user';
import { AppError, hasErrorCode } from '@/shared/errors';
import { getIdentifierKind } from '@/shared/validation/identifier';

import type { Context } from '../context';
import { formatCodeMessage } from '../locales/codeMessages';
import { consumeAttempt, refundAttempt, type RateLimit } from '../security/rateLimit';
import { issueCode, type CodeScope } from './codes';

const HOUR_MS = 60 * 60 * 1000;

/** Bounds the guesses against one account, and the messages that one person can be sent. */
export const CODES_PER_IDENTIFIER: RateLimit = {
  name: 'codes-per-identifier',
  maxAttempts: 10,
  windowMs: 24 * HOUR_MS,
};

/** Leaves room for a whole shift that registers behind one IP address. */
export const CODES_PER_REQUESTER: RateLimit = {
  name: 'codes-per-requester',
  maxAttempts: 60,
  windowMs: HOUR_MS,
};

/** Bounds the maker's bill if a script requests codes for many numbers from many IP addresses. */
export const SMS_PER_SERVER: RateLimit = {
  name: 'sms-per-server',
  maxAttempts: 200,
  windowMs: HOUR_MS,
};

interface CodeRequest {
  language: Language;
  /** The caller's user id, or the IP address of a signed-out caller. */
  requester: string;
}

type SendMessage = (message: { subject: string; text: string }) => Promise<void>;

function selectSender(context: Context, to: string): SendMessage {
  const { mailSender, smsSender } = context;
  if (getIdentifierKind(to) === 'email') {
    if (!mailSender) throw new AppError('mail-not-offered');
    return (message) => mailSender.sendMail({ to, ...message });
  }
  if (!smsSender) throw new AppError('sms-not-offered');
  return async ({ text }) => {
    await consumeAttempt(context, SMS_PER_SERVER, 'server');
    try {
      await smsSender.sendSms({ to, text });
    } catch (error) {
      await refundAttempt(context, SMS_PER_SERVER, 'server');
      throw error;
    }
  };
}

/** Sends a new code to `scope.identifier`, by e-mail or SMS. */
export async function sendCode(
  context: Context,
  scope: CodeScope,
  { language, requester }: CodeRequest,
): Promise<void> {
  const sendMessage = selectSender(context, scope.identifier);
  await consumeAttempt(context, CODES_PER_REQUESTER, requester);
  await issueCode(context, scope, async (code) => {
    await consumeAttempt(context, CODES_PER_IDENTIFIER, scope.identifier);
    try {
      await sendMessage(formatCodeMessage(language, scope.purpose, code));
    } catch (cause) {
      logger.error(`Cannot send a code for purpose "${scope.purpose}"`, cause);
      await refundAttempt(context, CODES_PER_IDENTIFIER, scope.identifier);
      if (hasErrorCode(cause, 'rate-limited')) throw cause;
      throw new AppError('code-not-sent', {}, { cause });
    }
  });
}
