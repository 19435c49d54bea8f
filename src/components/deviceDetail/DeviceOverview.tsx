import { millisecondsInMinute } from 'date-fns/constants';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { useTimeFormatter } from '@/lib/useTimeFormatter';
import type { Rights } from '@/shared/rights';
import { CORNER, SPACE } from '@/theme/metrics';

import { Card } from '../Card';
import { RoleBadge } from '../devices/RoleBadge';
import { LiveViewButtons } from '../monitor/LiveViewButtons';
import { OccupancyLabel } from '../monitor/OccupancyLabel';
import { StatusDot } from '../StatusDot';
import { ThemedText } from '../ThemedText';
import { useServerTime } from '../useServerTime';
import { PanelIllustration } from './PanelIllustration';

const MAX_ILLUSTRATION_WIDTH = 124;

function StatusCaption({ device: { online, onlineSince } }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const { formatDuration } = useTimeFormatter();
  const now = useServerTime(millisecondsInMinute / 2);

  function describeStatus(): string {
    if (!online || onlineSince === null) return t('devices.detail.notReporting');
    if (now - onlineSince < millisecondsInMinute) return t('devices.detail.justConnected');
    return t('devices.detail.uptime', { duration: formatDuration(now - onlineSince) });
  }

  return <ThemedText tone="muted">{describeStatus()}</ThemedText>;
}

function getHintKey({ canView, canOperate }: Rights) {
  if (canOperate) return 'devices.detail.operateHint';
  return canView ? 'devices.detail.viewOnlyHint' : 'devices.detail.noViewHint';
}

export function DeviceOverview({ device }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const window = useWindowDimensions();
  const illustrationWidth = Math.min(window.width * 0.3, MAX_ILLUSTRATION_WIDTH);
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.panel}>
          <PanelIllustration width={illustrationWidth} isOnline={device.online} />
          <View style={styles.texts}>
            <View style={styles.state}>
              <StatusDot tone={device.online ? 'success' : 'muted'} />
              <ThemedText variant="heading" tone={device.online ? 'success' : 'text'}>
                {t(device.online ? 'common.online' : 'common.offline')}
              </ThemedText>
            </View>
            <StatusCaption device={device} />
            <RoleBadge role={device.role} />
          </View>
        </View>
        <OccupancyLabel deviceId={device.id} />
      </View>
      {/* Enabled for an offline panel too: it may have lost only its link to the server. */}
      <LiveViewButtons
        hint={t(getHintKey(device.rights))}
        disabled={!device.rights.canView}
        requiresServer
        onOpen={(screen) => router.navigate(`/devices/${device.id}/${screen}`)}
        style={column}
      />
    </Card>
  );
}

/** The summary and the buttons share one row if the card has room for two such columns. */
const column = { flexGrow: 1, flexShrink: 1, flexBasis: 280 };

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACE.lg,
    borderRadius: CORNER.lg,
  },
  summary: { ...column, gap: SPACE.md },
  panel: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg },
  texts: { flex: 1, alignItems: 'flex-start', gap: SPACE.xs },
  state: { flexDirection: 'row', alignItems: 'center', gap: SPACE.sm },
});
