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

  'already-owned': 'This panel is already owned. Ask its owner to share it with you.',
  'wrong-key': 'This is the wrong key for this serial. Check the label on the panel.',
  'unknown-serial': 'This is an unknown serial on {{server}}. Check the label and the server.',
  'same-unit': 'This is the unit in use now. Scan the label of the new one.',
  'not-owner': 'Only the owner of this panel can do this.',
  'not-guest': 'This account is not a guest of this panel.',
  'account-not-found': 'No account has this phone number or e-mail. They need to register first.',
  'self-share': 'This is your own account.',
  'expiry-in-past': 'Choose an end date in the future.',
  'group-not-found': 'This group no longer exists.',
} satisfies Record<ErrorCode, string>;
