import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isLocated } from '@/fleet/deviceClusters';
import type { FleetDevice } from '@/fleet/fleetDevice';
import { wrapLongitude } from '@/fleet/mapProjection';
import { useAsyncAction } from '@/lib/useAsyncAction';
import { useCloseScreen } from '@/navigation/useCloseScreen';
import { updateDevice } from '@/services/devices/updateDevice';
import { callApi } from '@/services/firebase/callApi';
import { useDeviceStore } from '@/stores/deviceStore';
import { showSuccessToast } from '@/stores/toastStore';

import type { ButtonProps } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { ErrorBanner } from '../ErrorBanner';
import { Icon } from '../Icon';
import { FixedPage } from '../page/FixedPage';
import { ThemedText } from '../ThemedText';
import { MapFrame } from './MapFrame';
import { useMapViewport } from './useMapViewport';

const PIN_SIZE = 44;

/** The owner moves the map under a fixed pin. */
export function LocationScreen({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const fleet = useDeviceStore((state) => state.devices);
  const viewport = useMapViewport(isLocated(device) ? [device] : fleet.filter(isLocated));
  const lat = viewport.camera.lat;
  const lng = wrapLongitude(viewport.camera.lng);

  const setPinned = useAsyncAction(async (pinned: boolean) => {
    if (pinned) await updateDevice(device.id, { lat, lng, pinned });
    else await callApi('unpinDevice', { deviceId: device.id });
    showSuccessToast(t('common.saved'));
    closeScreen();
  });

  const pinButton: ButtonProps = {
    label: t('map.location.pin'),
    requiresServer: true,
    isBusy: setPinned.isRunning,
    onPress: () => setPinned.run(true),
  };
  const unpinButton: ButtonProps = {
    variant: 'secondary',
    label: t('map.location.unpin'),
    requiresServer: true,
    disabled: setPinned.isRunning,
    onPress: () => setPinned.run(false),
  };

  return (
    <FixedPage
      title={t('map.location.title')}
      toolbar={<ThemedText variant="caption">{t('map.location.hint')}</ThemedText>}
      footer={
        <>
          <ThemedText variant="mono" style={styles.coordinates}>
            {lat.toFixed(5)}, {lng.toFixed(5)}
          </ThemedText>
          <ErrorBanner error={setPinned.error} />
          <ButtonRow buttons={device.pinned ? [pinButton, unpinButton] : [pinButton]} />
        </>
      }
    >
      <MapFrame viewport={viewport} markers={[]}>
        <View style={styles.pin}>
          <Icon name="location-sharp" size={PIN_SIZE} tone="accent" />
        </View>
      </MapFrame>
    </FixedPage>
  );
}

const styles = StyleSheet.create({
  pin: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    marginLeft: -PIN_SIZE / 2,
    pointerEvents: 'none',
  },
  coordinates: { textAlign: 'center' },
});
