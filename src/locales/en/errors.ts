import type { ErrorCode } from '@/shared/errors';

export const errors = {
  unauthenticated: 'Your sign-in has expired. Sign in again.',
  'permission-denied': 'You do not have the right to do this.',
  'invalid-input': 'The server did not accept this input.',
  'rate-limited': 'Too many attempts. Try again in {{retryAfterMinutes}} min.',
  internal: 'Something went wrong. Try again.',
  offline: 'The server is unreachable, so nothing was changed.',
  'not-confirmed':
    'The server did not answer, so this is not confirmed. It may have gone through; trying again is safe.',

  'unit-replaced': 'This panel was replaced with another unit. Open it again.',
  'vnc-not-reported':
    'This panel has not reported a VNC address. Check that it is online and that VNC is switched on.',
  'no-view-password':
    'This panel has no view-only password, so it cannot be watched without the operate right. Ask its owner.',
  'control-already-requested': 'Someone else has already asked for control. Try again shortly.',

  'mail-not-offered': 'This server does not offer codes by e-mail. Use a mobile number.',
  'sms-not-offered': 'This server does not offer codes by SMS. Use an e-mail address.',
  'code-not-sent': 'The code could not be sent. Check what you entered and try again.',
  'code-cooldown': 'A code was just sent. You can request another in {{retryAfterSeconds}} s.',
  'code-wrong': 'This code is wrong. Use the one from the latest message.',
  'code-expired': 'This code has expired. Request a new one.',
  'code-exhausted': 'A wrong code was entered too often. Request a new one.',
  'code-used':
    'This code has already been used. If your last try was not confirmed, it probably went through. Otherwise request a new code.',
  'identifier-taken': 'This phone number or e-mail already has an account.',
  'identifier-unchanged': 'Your account already uses this phone number or e-mail.',
  'not-registered': 'This phone number or e-mail has no account on {{server}}. Register first.',
  'registration-incomplete': 'This registration was not finished. Register again.',
  'wrong-credentials': 'The phone number, e-mail or password is wrong.',
  'wrong-password': 'Your current password is wrong.',
  'account-disabled': 'This account is disabled. Contact the operator of this server.',

  'already-owned': 'This panel is already owned. Ask its owner to share it with you.',
  'wrong-key': 'This is the wrong key for this serial. Check the label on the panel.',
  'unknown-serial': 'This is an unknown serial on {{server}}. Check the label and the server.',
  'same-unit': 'This is the unit in use now. Scan the label of the new one.',
  'not-owner': 'Only the owner of this panel can do this.',
  'not-guest': 'This account is not a guest of this panel.',
  'account-not-found': 'No account has this phone number or e-mail. They need to register first.',
  'self-share': 'This is your own account.',
  'expiry-in-past': 'Choose an end date in the future.',
  'alarm-not-found': 'This alarm no longer exists.',
  'webhook-failed':
    'Nothing could be posted to this address. Check that it is complete and reachable from the internet.',
  'group-not-found': 'This group no longer exists.',
} satisfies Record<ErrorCode, string>;
