import { sumBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { MIN_TARGET_SIZE, SPACE } from '@/theme/metrics';

import { ThemedText } from '../ThemedText';
import { Touchable } from '../Touchable';

interface Props {
  devices: FleetDevice[];
  action: { label: string; onPress: () => void };
}

export function DeviceListSummary({ devices, action }: Props) {
  const { t } = useTranslation();
  const onlineCount = sumBy(devices, (device) => (device.online ? 1 : 0));
  return (
    <View style={styles.row}>
      <ThemedText variant="label" style={styles.counts}>
        {t('devices.list.summary', { count: devices.length, onlineCount })}
      </ThemedText>
      <Touchable onPress={action.onPress} style={styles.action}>
        <ThemedText variant="label" tone="accent">
          {action.label}
        </ThemedText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md, marginTop: -SPACE.xs },
  counts: { flex: 1 },
  action: {
    alignItems: 'flex-end',
    justifyContent: 'center',
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
  },
});
