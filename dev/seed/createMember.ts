import type { AuthContext } from '../../functions/src/accounts/authUsers';
import { createMemberAccount } from '../../functions/src/accounts/registration';

export interface MemberDetails {
  username: string;
  password: string;
  email?: string;
  phone?: string;
  company?: string;
}

/** Creates a member account as registration does, but without a code. Returns its user id. */
export function createMember(
  context: AuthContext,
  { password, ...profile }: MemberDetails,
): Promise<string> {
  return createMemberAccount(context, { language: 'en', ...profile }, password);
}
