import { Redirect, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { FleetDevice } from '@/fleet/fleetDevice';
import type { BulkAction } from '@/shared/api/deviceOperations';
import { useDeviceQuery } from '@/stores/deviceStore';

import { EmptyView } from '../EmptyView';
import { ScrollPage } from '../page/ScrollPage';
import { BulkDeleteForm, BulkReleaseForm } from './BulkRemovalForm';
import { BulkPushForm } from './BulkPushForm';
import { BulkResultsPage } from './BulkResultsPage';
import { BulkScopeCard } from './BulkScopeCard';
import { BulkShareForm } from './BulkShareForm';
import { BulkTransferForm } from './BulkTransferForm';
import { useBulkRun } from './useBulkRun';

const FORMS = {
  share: BulkShareForm,
  transfer: BulkTransferForm,
  release: BulkReleaseForm,
  delete: BulkDeleteForm,
  push: BulkPushForm,
};

function isActionType(text: string): text is BulkAction['type'] {
  return Object.hasOwn(FORMS, text);
}

/** Not live: the action applies to the devices that the user picked and then confirmed. */
function useSelectedDevices(deviceIds: string[]): FleetDevice[] {
  const selectedIds = new Set(deviceIds);
  const [devices] = useState(useDeviceQuery({ filter: (device) => selectedIds.has(device.id) }));
  return devices;
}

/** The form of a bulk action, and then its progress and results. */
export function BulkActionScreen() {
  const { t } = useTranslation();
  const { actionType, deviceIds = '' } = useLocalSearchParams<{
    actionType: string;
    deviceIds?: string;
  }>();
  const devices = useSelectedDevices(deviceIds.split(','));
  const { run, startRun, retryRun } = useBulkRun();

  if (run) return <BulkResultsPage run={run} onRetry={() => retryRun(run)} />;
  if (!isActionType(actionType) || devices.length === 0) return <Redirect href="/" />;

  const Form = FORMS[actionType];
  const ownedDevices = devices.filter((device) => device.role === 'owner');
  return (
    <ScrollPage title={t(`bulk.${actionType}.label`)}>
      {ownedDevices.length === 0 ? (
        <EmptyView
          icon="lock-closed-outline"
          title={t('bulk.noneOwned.title')}
          message={t('bulk.noneOwned.message')}
        />
      ) : (
        <>
          <BulkScopeCard
            ownedDevices={ownedDevices}
            skippedCount={devices.length - ownedDevices.length}
          />
          <Form
            ownedDeviceIds={ownedDevices.map((device) => device.id)}
            onConfirm={(action) => startRun(action, devices)}
          />
        </>
      )}
    </ScrollPage>
  );
}
