import type { accountOperations } from '@/shared/api/accountOperations';

import type { Handlers } from '../api/handler';
import { changeIdentifier, requestIdentifierChange } from './changeIdentifier';
import { eraseAccount } from './eraseAccount';
import { assertOwnPassword } from './passwords';
import { completeEmailRegistration, prepareEmailRegistration, registerPhone } from './registration';
import { sendCode } from './sendCode';
import { resetPassword, signInWithCode, signInWithPassword } from './signIn';

export const accountHandlers: Handlers<typeof accountOperations> = {
  prepareEmailRegistration,
  completeEmailRegistration,
  registerPhone,
  signInWithCode,
  signInWithPassword,
  resetPassword,
  requestIdentifierChange,
  changeIdentifier,

  requestCode: (context, { language, ...scope }) =>
    sendCode(context, scope, { language, requester: context.clientIp }),

  // Every member operation is refused without a valid session before its handler runs.
  async checkSession() {},

  async deleteAccount(context, { password }) {
    await assertOwnPassword(context, password);
    await eraseAccount(context, context.userId);
  },
};
