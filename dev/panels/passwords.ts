import { randomBytes } from 'node:crypto';

import type { Credential } from './rfb/authenticateViewer';

/** Which passwords a panel generates and reports to the server. */
export type PasswordMode = 'both' | 'operateOnly' | 'none';

export interface CloudPasswords {
  password?: string;
  viewPassword?: string;
}

/** Returns 8 characters, which is all that VNC authentication uses. */
function generatePassword(): string {
  return randomBytes(6).toString('base64url');
}

export function generateCloudPasswords(mode: PasswordMode): CloudPasswords {
  return {
    password: mode === 'none' ? undefined : generatePassword(),
    viewPassword: mode === 'both' ? generatePassword() : undefined,
  };
}

export function listCredentials(passwords: CloudPasswords, localPassword?: string): Credential[] {
  const candidates = [
    { password: localPassword, access: 'operate' },
    { password: passwords.password, access: 'operate' },
    { password: passwords.viewPassword, access: 'view' },
  ] as const;
  return candidates.flatMap(({ password, access }) => (password ? [{ password, access }] : []));
}
