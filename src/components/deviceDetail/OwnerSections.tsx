import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';

import { CardRow } from '../CardRow';
import { Section } from '../Section';

export function OwnerSections({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const { id, guestIds, pushEnabled, vncAddress, lat, lng, pinned } = device;

  function describeGuests(): string {
    const count = guestIds.length;
    return count === 0 ? t('sharing.guests.empty') : t('sharing.guests.count', { count });
  }

  function describeLocation(): string {
    if (lat === null || lng === null) return t('common.notSet');
    const coordinates = `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
    return t(pinned ? 'devices.detail.pinnedAt' : 'devices.detail.reportedAt', { coordinates });
  }

  return (
    <>
      <Section title={t('devices.detail.access')}>
        <CardRow
          icon="people-outline"
          title={t('devices.menu.guests')}
          caption={describeGuests()}
          onPress={() => router.navigate(`/devices/${id}/guests`)}
        />
        <CardRow
          icon="time-outline"
          title={t('devices.detail.activity')}
          caption={t('devices.detail.activityCaption')}
          onPress={() => router.navigate(`/devices/${id}/activity`)}
        />
      </Section>
      <Section title={t('devices.detail.settings')}>
        <CardRow
          icon={pushEnabled ? 'notifications-outline' : 'notifications-off-outline'}
          title={t('devices.menu.push')}
          caption={t(pushEnabled ? 'devices.push.on' : 'devices.push.off')}
          onPress={() => router.navigate(`/devices/${id}/push`)}
        />
        <CardRow
          icon="git-network-outline"
          title={t('devices.vncAddress.title')}
          caption={
            vncAddress ? `${vncAddress.host}:${vncAddress.port}` : t('devices.vncAddress.reported')
          }
          onPress={() => router.navigate(`/devices/${id}/vnc-address`)}
        />
        <CardRow
          icon="location-outline"
          title={t('devices.detail.location')}
          caption={describeLocation()}
          onPress={() => router.navigate(`/devices/${id}/location`)}
        />
      </Section>
    </>
  );
}
