import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FleetDevice } from '@/fleet/fleetDevice';

import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { StatusDot } from '../StatusDot';
import { ThemedText } from '../ThemedText';
import { RoleBadge } from './RoleBadge';

interface Props {
  device: FleetDevice;
  onPress: (deviceId: string) => void;
  onLongPress?: (deviceId: string) => void;
  /** Set this in selection mode. */
  isChecked?: boolean;
}

export const DeviceRow = memo(function DeviceRow({
  device,
  onPress,
  onLongPress,
  isChecked,
}: Props) {
  const { t } = useTranslation();
  const statusTone = device.online ? 'success' : 'muted';
  return (
    <ListRow
      title={device.name}
      isChecked={isChecked}
      onPress={() => onPress(device.id)}
      onLongPress={onLongPress && (() => onLongPress(device.id))}
      leading={
        isChecked === undefined && (
          <IconTile icon="tablet-landscape-outline" tone={device.online ? 'accent' : 'faint'} />
        )
      }
      subtitle={
        <View style={styles.details}>
          <StatusDot tone={statusTone} />
          <ThemedText variant="caption" tone={statusTone}>
            {t(device.online ? 'common.online' : 'common.offline')}
          </ThemedText>
          <ThemedText variant="mono" numberOfLines={1} ellipsizeMode="head" style={styles.serial}>
            {device.serial}
          </ThemedText>
        </View>
      }
      trailing={<RoleBadge role={device.role} />}
    />
  );
});

const styles = StyleSheet.create({
  details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  serial: { flexShrink: 1, marginLeft: 2 },
});
