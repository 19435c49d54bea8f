import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';

import { Badge } from '../Badge';

export function RoleBadge({ role }: Pick<FleetDevice, 'role'>) {
  const { t } = useTranslation();
  return <Badge label={t(`common.${role}`)} tone={role === 'owner' ? 'accentText' : 'muted'} />;
}
