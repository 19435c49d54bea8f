import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { formatLocalAddress, type LocalDevice } from '@/lan/localDevice';

import { Chevron } from '../Chevron';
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
      trailing={!isSelecting && <Chevron />}
      isChecked={isChecked}
      onPress={isSelecting ? onToggle : () => router.navigate(`/local-panels/${panel.id}`)}
      onLongPress={onToggle}
    />
  );
}
