import { z } from 'zod';

import { LANGUAGES } from '../documents/user';
import { verificationCodeSchema } from '../validation/credentials';
import { httpsUrlSchema } from '../validation/network';
import { defineOperation } from './defineOperation';

export const MESSAGING_ERROR_CODES = ['webhook-failed'] as const;

export const messagingOperations = {
  /** Posts a code to the incoming webhook at `url`. */
  requestMessagingLink: defineOperation({
    access: 'member',
    input: z.object({ url: httpsUrlSchema, language: z.enum(LANGUAGES) }),
    output: z.void(),
  }),
  linkMessaging: defineOperation({
    access: 'member',
    deduplicated: true,
    input: z.object({ url: httpsUrlSchema, code: verificationCodeSchema }),
    output: z.void(),
  }),
  unlinkMessaging: defineOperation({ access: 'member', input: z.object({}), output: z.void() }),
};
