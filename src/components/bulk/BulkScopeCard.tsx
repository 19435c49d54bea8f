import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { SPACE } from '@/theme/metrics';

import { Card } from '../Card';
import { ThemedText } from '../ThemedText';

const MAX_NAME_COUNT = 5;

interface Props {
  ownedDevices: FleetDevice[];
  skippedCount: number;
}

/** States which devices a bulk action will change, and how many it will skip. */
export function BulkScopeCard({ ownedDevices, skippedCount }: Props) {
  const { t } = useTranslation();
  const names = ownedDevices.slice(0, MAX_NAME_COUNT).map((device) => device.name);
  const otherCount = ownedDevices.length - names.length;
  const otherNames = otherCount > 0 ? [t('bulk.otherPanels', { otherCount })] : [];
  return (
    <Card style={styles.card}>
      <ThemedText variant="rowTitle">
        {t('bulk.scope', { panels: t('bulk.panelCount', { count: ownedDevices.length }) })}
      </ThemedText>
      <ThemedText variant="caption" numberOfLines={3}>
        {[...names, ...otherNames].join(' · ')}
      </ThemedText>
      {skippedCount > 0 && (
        <ThemedText variant="caption" tone="warning">
          {t('bulk.skippedNotice', { count: skippedCount })}
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: SPACE.xs } });
