import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { useAsyncAction } from '@/lib/useAsyncAction';
import { updateDevice } from '@/services/devices/updateDevice';

import { ChoiceRow } from '../ChoiceRow';
import { DeviceCaption } from '../devices/DeviceCaption';
import { ErrorBanner } from '../ErrorBanner';
import { MessagingAccountRow } from '../messaging/MessagingAccountRow';
import { ScrollPage } from '../page/ScrollPage';
import { Section } from '../Section';
import { ThemedText } from '../ThemedText';

export function PushSettingsScreen({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const update = useAsyncAction((pushEnabled: boolean) => updateDevice(device.id, { pushEnabled }));
  return (
    <ScrollPage title={t('devices.menu.push')}>
      <DeviceCaption device={device} />
      <Section>
        <ChoiceRow
          role="switch"
          icon="notifications-outline"
          title={t('devices.push.switch')}
          caption={t('devices.push.switchCaption')}
          isChecked={device.pushEnabled}
          disabled={update.isRunning}
          requiresServer
          onChange={update.run}
        />
        <ErrorBanner error={update.error} />
        <ThemedText variant="caption">{t('devices.push.feedHint')}</ThemedText>
      </Section>
      <Section title={t('devices.push.delivery')}>
        <MessagingAccountRow />
      </Section>
    </ScrollPage>
  );
}
