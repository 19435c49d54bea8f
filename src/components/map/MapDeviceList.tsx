import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { openDevice } from '@/navigation/openDevice';
import { GUTTER, SPACE } from '@/theme/metrics';

import { Button, type ButtonProps } from '../Button';
import { DeviceRow } from '../devices/DeviceRow';
import { ThemedText } from '../ThemedText';

interface Props {
  title: string;
  devices: FleetDevice[];
  action: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** The list beside the map. It needs no map tiles. */
export function MapDeviceList({ title, devices, action }: Props) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  return (
    <View testID="map-list" style={styles.container}>
      <View style={styles.header}>
        <ThemedText variant="overline" role="heading" aria-level={2} style={styles.title}>
          {title}
        </ThemedText>
        <Button variant="text" {...action} />
      </View>
      <FlashList
        data={devices}
        keyExtractor={(device) => device.id}
        renderItem={({ item }) => <DeviceRow device={item} onPress={openDevice} />}
        ListEmptyComponent={<ThemedText tone="muted">{t('map.noneInView')}</ThemedText>}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: GUTTER, paddingBottom: insets.bottom }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 2 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: GUTTER,
    paddingRight: SPACE.xs,
  },
  title: { flex: 1 },
});
