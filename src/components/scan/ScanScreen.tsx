import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { triggerHaptic } from '@/lib/triggerHaptic';
import { goBack } from '@/navigation/goBack';
import { openDevice } from '@/navigation/openDevice';
import { labelSchema, type Label } from '@/shared/validation/label';
import { useDeviceQuery } from '@/stores/deviceStore';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { DeviceRow } from '../devices/DeviceRow';
import { ScrollPage } from '../page/ScrollPage';
import { Section } from '../Section';
import { AddDeviceForm } from './AddDeviceForm';

function AddedDevices({
  deviceIds,
  onAddAnother,
}: {
  deviceIds: string[];
  onAddAnother: () => void;
}) {
  const { t } = useTranslation();
  const devices = useDeviceQuery({
    sortOrder: 'dateAdded',
    filter: ({ id }) => deviceIds.includes(id),
  });
  return (
    <>
      <Banner tone="success" title={t('devices.add.done')} message={t('devices.add.doneMessage')} />
      <Section>
        <Button label={t('common.done')} onPress={goBack} />
        <Button
          variant="secondary"
          icon="scan-outline"
          label={t('devices.add.another')}
          onPress={onAddAnother}
        />
      </Section>
      <Section title={t('devices.add.addedNow')}>
        <View>
          {devices.map((device) => (
            <DeviceRow key={device.id} device={device} onPress={openDevice} />
          ))}
        </View>
      </Section>
    </>
  );
}

function AddDeviceSteps({ link }: { link: Partial<Label> }) {
  const { t } = useTranslation();
  const [addedDeviceIds, setAddedDeviceIds] = useState<string[]>([]);
  const [isAdding, setIsAdding] = useState(true);
  const isLinkPending = addedDeviceIds.length === 0 && Boolean(link.serial ?? link.key);
  const linkedLabel = isLinkPending ? (labelSchema.safeParse(link).data ?? null) : null;

  function handleAdded(deviceId: string) {
    triggerHaptic('success');
    setAddedDeviceIds([...addedDeviceIds, deviceId]);
    setIsAdding(false);
  }

  if (!isAdding) {
    return <AddedDevices deviceIds={addedDeviceIds} onAddAnother={() => setIsAdding(true)} />;
  }
  return (
    <>
      {isLinkPending && !linkedLabel && <Banner title={t('devices.scan.invalidLink')} />}
      <AddDeviceForm initialLabel={linkedLabel} onAdded={handleAdded} />
    </>
  );
}

/** The phone's own camera opens this screen through the label's `panelhand://add` link. */
export function ScanScreen() {
  const { t } = useTranslation();
  const link = useLocalSearchParams<Partial<Label>>();
  return (
    <ScrollPage title={t('devices.scan.title')}>
      <AddDeviceSteps key={link.serial} link={link} />
    </ScrollPage>
  );
}
