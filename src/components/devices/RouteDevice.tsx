import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { useDevice, useDeviceStore } from '@/stores/deviceStore';

import { EmptyView } from '../EmptyView';
import { LoadingView } from '../LoadingView';
import { ScrollPage } from '../page/ScrollPage';

interface Props {
  screen: ComponentType<{ device: FleetDevice }>;
  requiresOwner?: boolean;
}

/** Renders `screen` for the route's `deviceId`, for as long as the user has access to that device. */
export function RouteDevice({ screen: Screen, requiresOwner = false }: Props) {
  const { t } = useTranslation();
  const { deviceId } = useLocalSearchParams<{ deviceId: string }>();
  const device = useDevice(deviceId);
  const isLoaded = useDeviceStore((state) => state.isLoaded);

  if (device && (device.role === 'owner' || !requiresOwner)) return <Screen device={device} />;
  return (
    <ScrollPage title={device?.name ?? t('devices.unavailable.title')}>
      {!isLoaded && <LoadingView />}
      {isLoaded && !device && (
        <EmptyView
          icon="lock-closed-outline"
          title={t('devices.unavailable.heading')}
          message={t('devices.unavailable.message')}
          action={{ label: t('devices.unavailable.action'), onPress: () => router.dismissTo('/') }}
        />
      )}
      {device?.share && (
        <EmptyView
          icon="key-outline"
          title={t('devices.ownerOnly.heading')}
          message={t('devices.ownerOnly.message', { owner: device.share.ownerName })}
          action={{
            label: t('devices.scan.open'),
            onPress: () => router.dismissTo(`/devices/${deviceId}`),
          }}
        />
      )}
    </ScrollPage>
  );
}
