import { logger } from 'firebase-functions/logger';

import type { messagingOperations } from '@/shared/api/messagingOperations';
import { AppError } from '@/shared/errors';

import { consumeCode, issueCode, type CodeScope } from '../accounts/codes';
import type { Handlers } from '../api/handler';
import { formatCodeMessage } from '../locales/codeMessages';
import { consumeAttempt, type RateLimit } from '../security/rateLimit';
import { deleteLink, saveLink } from './links';

/** Failed requests count too, since each makes the server call a host that the user chose. */
export const LINK_REQUESTS_PER_USER: RateLimit = {
  name: 'link-requests-per-user',
  maxAttempts: 10,
  windowMs: 60 * 60 * 1000,
};

function getCodeScope(userId: string, url: string): CodeScope {
  return { purpose: 'linkMessaging', identifier: url, userId };
}

export const messagingHandlers: Handlers<typeof messagingOperations> = {
  requestMessagingLink: (context, { url, language }) =>
    issueCode(context, getCodeScope(context.userId, url), async (code) => {
      await consumeAttempt(context, LINK_REQUESTS_PER_USER, context.userId);
      const { text } = formatCodeMessage(language, 'linkMessaging', code);
      try {
        await context.webhookSender.postJson(url, { text });
      } catch (cause) {
        logger.warn('Cannot post a link code to a webhook', cause);
        // One code for every cause, so that the response reveals nothing about the target.
        throw new AppError('webhook-failed', {}, { cause });
      }
    }),

  async linkMessaging(context, { url, code }) {
    await consumeCode(context, getCodeScope(context.userId, url), code);
    await saveLink(context, context.userId, url);
  },

  unlinkMessaging: (context) => deleteLink(context, context.userId),
};
