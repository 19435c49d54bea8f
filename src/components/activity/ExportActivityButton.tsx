import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { buildActivityCsv } from '@/fleet/activityCsv';
import type { FleetDevice } from '@/fleet/fleetDevice';
import { reportUnexpectedError } from '@/lib/describeError';
import { useAsyncAction } from '@/lib/useAsyncAction';
import { useTimeFormatter } from '@/lib/useTimeFormatter';
import { fetchAllActivity } from '@/services/activity/fetchActivity';
import { getAdapters } from '@/services/adapters';
import { showToast } from '@/stores/toastStore';
import { MIN_TARGET_SIZE } from '@/theme/metrics';

import { IconButton } from '../IconButton';
import { Spinner } from '../Spinner';

/** Shares the device's whole log as a CSV file, including the entries that are not yet shown. */
export function ExportActivityButton({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const formatter = useTimeFormatter();

  async function shareCsv() {
    const entries = await fetchAllActivity(device.id);
    await getAdapters().shareFile({
      name: `activity-${device.serial}.csv`,
      mimeType: 'text/csv',
      content: buildActivityCsv(device.name, entries, t, formatter),
    });
  }

  function showFailure(error: unknown) {
    reportUnexpectedError(error);
    showToast({ tone: 'danger', message: t('activity.exportFailed') });
  }

  const csvExport = useAsyncAction(() => shareCsv().catch(showFailure));
  if (csvExport.isRunning) return <Spinner style={styles.spinner} />;
  return (
    <IconButton
      icon="share-outline"
      label={t('activity.export')}
      requiresServer
      onPress={csvExport.run}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: MIN_TARGET_SIZE } });
