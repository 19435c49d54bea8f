import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatLocalAddress, type LocalDevice } from '@/lan/localDevice';

import { Icon } from '../Icon';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { ThemedText } from '../ThemedText';
import { useLastSeenLabel } from './useLastSeenLabel';

interface Props {
  panel: LocalDevice;
  /** Set this in selection mode. */
  isChecked: boolean | undefined;
  onToggle: () => void;
}

export function LocalPanelRow({ panel, isChecked, onToggle }: Props) {
  const { t } = useTranslation();
  const lastSeen = useLastSeenLabel(panel);
  const isSelecting = isChecked !== undefined;
  return (
    <ListRow
      title={panel.name}
      subtitle={
        <>
          <ThemedText variant="mono">{formatLocalAddress(panel)}</ThemedText>
          <ThemedText variant="caption">{t('local.lastSeenAt', { time: lastSeen })}</ThemedText>
        </>
      }
      leading={!isSelecting && <IconTile icon="tablet-landscape-outline" />}
      trailing={!isSelecting && <Icon name="chevron-forward" size={18} tone="faint" />}
      isChecked={isChecked}
      onPress={isSelecting ? onToggle : () => router.push(`/local-panels/${panel.id}`)}
      onLongPress={onToggle}
    />
  );
}
