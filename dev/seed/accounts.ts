import type { MemberDetails } from './createMember';

export const TEST_PASSWORD = 'panelhand1';

export const ACCOUNTS = {
  owner: { username: 'Owner', email: 'owner@example.com', company: 'Plant Operations' },
  engineer: {
    username: 'Service Engineer',
    email: 'engineer@example.com',
    company: 'Field Service',
  },
  guest: { username: 'Guest', email: 'guest@example.com' },
  operator: { username: 'Shift Operator', phone: '+12025550143' },
  newcomer: { username: 'New Member', email: 'new@example.com' },
} satisfies Record<string, Omit<MemberDetails, 'password'>>;

export type Role = keyof typeof ACCOUNTS;

export function getIdentifier(account: (typeof ACCOUNTS)[Role]): string {
  return 'email' in account ? account.email : account.phone;
}
