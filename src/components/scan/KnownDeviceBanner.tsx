import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';

import { Banner } from '../Banner';

/** Names the listed device that a scanned label belongs to. */
export function KnownDeviceBanner({ device: { id, name, share } }: { device: FleetDevice }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="accent"
      title={
        share
          ? t('devices.scan.alreadyShared', { name, owner: share.ownerName })
          : t('devices.scan.alreadyAdded', { name })
      }
      action={{ label: t('devices.scan.open'), onPress: () => router.dismissTo(`/devices/${id}`) }}
    />
  );
}
