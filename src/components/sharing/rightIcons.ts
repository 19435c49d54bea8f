import type { Rights } from '@/shared/rights';

import type { IconName } from '../Icon';

export const RIGHT_ICONS: Record<keyof Rights, IconName> = {
  canView: 'eye-outline',
  canOperate: 'hand-left-outline',
  canReceiveAlarms: 'notifications-outline',
};
