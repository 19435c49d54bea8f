import { useTranslation } from 'react-i18next';

import { describeActivity } from '@/fleet/describeActivity';
import { useTimeFormatter } from '@/lib/useTimeFormatter';
import type { Activity } from '@/shared/documents/activity';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { ThemedText } from '../ThemedText';

const ICONS: Record<Activity['type'], IconName> = {
  added: 'add-circle-outline',
  replaced: 'hardware-chip-outline',
  transferred: 'swap-horizontal-outline',
  shared: 'person-add-outline',
  shareChanged: 'options-outline',
  guestRemoved: 'person-remove-outline',
  guestLeft: 'exit-outline',
  shareExpired: 'timer-outline',
  deleted: 'trash-outline',
  tookOver: 'flash-outline',
  watched: 'eye-outline',
  operated: 'hand-left-outline',
};

export function ActivityRow({ entry }: { entry: Activity }) {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();
  const { sentence, details } = describeActivity(entry, t, formatter);
  return (
    <ListRow
      title={sentence}
      subtitle={details || undefined}
      leading={<IconTile icon={ICONS[entry.type]} size={36} />}
      trailing={<ThemedText variant="mono">{formatter.formatTime(entry.occurredAt)}</ThemedText>}
    />
  );
}
