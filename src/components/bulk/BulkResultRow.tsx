import { useTranslation } from 'react-i18next';

import type { BulkItem, BulkStatus } from '@/fleet/bulkRun';
import type { BulkAction } from '@/shared/api/deviceOperations';
import type { Tone } from '@/theme/colorSchemes';

import { Badge } from '../Badge';
import { Icon, type IconName } from '../Icon';
import { ListRow } from '../ListRow';
import { ThemedText } from '../ThemedText';

const APPEARANCES: Record<BulkStatus, { icon: IconName; tone: Tone }> = {
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
  notConfirmed: { icon: 'help-circle-outline', tone: 'warning' },
  notSent: { icon: 'pause-circle-outline', tone: 'warning' },
  notOwner: { icon: 'remove-circle-outline', tone: 'warning' },
  notGuest: { icon: 'remove-circle-outline', tone: 'warning' },
  waiting: { icon: 'ellipse-outline', tone: 'muted' },
  done: { icon: 'checkmark-circle-outline', tone: 'success' },
};

function getOutcome(action: BulkAction) {
  if (action.type !== 'push') return action.type;
  return action.pushEnabled ? 'pushOn' : 'pushOff';
}

export function BulkResultRow({ action, item }: { action: BulkAction; item: BulkItem }) {
  const { t } = useTranslation();
  const { device, status } = item;
  const { icon, tone } = APPEARANCES[status];
  const label = t(
    status === 'done' ? `bulk.outcomes.${getOutcome(action)}` : `bulk.statuses.${status}`,
  );
  return (
    <ListRow
      title={device.name}
      subtitle={
        <ThemedText variant="mono" numberOfLines={1} ellipsizeMode="head">
          {device.serial}
        </ThemedText>
      }
      leading={<Icon name={icon} size={24} tone={tone} />}
      trailing={<Badge label={label} tone={tone} />}
    />
  );
}
