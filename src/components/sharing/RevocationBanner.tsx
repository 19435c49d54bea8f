import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';

import { Banner } from '../Banner';

/** Tells the owner that the panel still accepts the passwords from before a change of access. */
export function RevocationBanner({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  if (device.role !== 'owner' || !device.revocationPending) return null;
  return (
    <Banner
      icon="hourglass-outline"
      title={t('devices.detail.revocationPending')}
      message={t('devices.detail.revocationPendingMessage')}
    />
  );
}
