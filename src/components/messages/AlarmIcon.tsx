import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { AlarmGroup } from '@/alarms/foldAlarms';
import type { Tone } from '@/theme/colorSchemes';
import { CORNER } from '@/theme/metrics';
import { defineStyles } from '@/theme/styles';

import type { IconName } from '../Icon';
import { IconTile } from '../IconTile';

const TILE_SIZE = 44;
const NESTED_TILE_SIZE = 28;

const TILES: Record<AlarmGroup['kind'], { icon: IconName; tone: Tone }> = {
  online: { icon: 'cloud-done-outline', tone: 'success' },
  offline: { icon: 'cloud-offline-outline', tone: 'danger' },
  custom: { icon: 'warning-outline', tone: 'warning' },
  flapping: { icon: 'pulse-outline', tone: 'warning' },
};

interface Props {
  kind: AlarmGroup['kind'];
  isUnread: boolean;
  /** Indents the icon of an alarm inside an expanded group. */
  isNested?: boolean;
}

export function AlarmIcon({ kind, isUnread, isNested }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <IconTile {...TILES[kind]} size={isNested ? NESTED_TILE_SIZE : TILE_SIZE} />
      {isUnread && <View role="img" aria-label={t('messages.unread')} style={styles.unreadDot} />}
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  container: { width: TILE_SIZE, alignItems: 'flex-end' },
  unreadDot: {
    position: 'absolute',
    top: -4,
    right: -4,
    width: 14,
    height: 14,
    borderRadius: CORNER.pill,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.accent,
  },
}));
