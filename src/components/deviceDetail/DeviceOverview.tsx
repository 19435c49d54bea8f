import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { FleetDevice } from '@/fleet/fleetDevice';
import { useTimeFormatter } from '@/lib/useTimeFormatter';
import { CORNER, SPACE } from '@/theme/metrics';

import { ButtonRow } from '../ButtonRow';
import { Card } from '../Card';
import { RoleBadge } from '../devices/RoleBadge';
import { OccupancyLabel } from '../monitor/OccupancyLabel';
import { StatusDot } from '../StatusDot';
import { ThemedText } from '../ThemedText';
import { useServerTime } from '../useServerTime';
import { PanelIllustration } from './PanelIllustration';

const MINUTE_MS = 60_000;
const MAX_ILLUSTRATION_WIDTH = 124;
const LIVE_SCREENS = [
  { screen: 'monitor', icon: 'eye-outline', variant: 'primary' },
  { screen: 'vnc', icon: 'hand-left-outline', variant: 'secondary' },
] as const;

function StatusCaption({ device: { online, onlineSince } }: { device: FleetDevice }) {
  const { t } = useTranslation();
  const { formatDuration } = useTimeFormatter();
  const now = useServerTime(MINUTE_MS / 2);

  function describeStatus(): string {
    if (!online || onlineSince === null) return t('devices.detail.notReporting');
    if (now - onlineSince < MINUTE_MS) return t('devices.detail.justConnected');
    return t('devices.detail.uptime', { duration: formatDuration(now - onlineSince) });
  }

  return <ThemedText tone="muted">{describeStatus()}</ThemedText>;
}

/** The buttons stay enabled for an offline panel: it may have lost only its link to the server. */
function LiveViewButtons({ device: { id, rights } }: { device: FleetDevice }) {
  const { t } = useTranslation();

  function getHint(): string {
    if (rights.canOperate) return t('devices.detail.operateHint');
    return t(rights.canView ? 'devices.detail.viewOnlyHint' : 'devices.detail.noViewHint');
  }

  return (
    <View style={styles.liveView}>
      <ButtonRow
        buttons={LIVE_SCREENS.map(({ screen, ...button }) => ({
          ...button,
          label: t(`devices.detail.${screen}`),
          disabled: !rights.canView,
          requiresServer: true,
          onPress: () => router.navigate(`/devices/${id}/${screen}`),
        }))}
      />
      <ThemedText variant="caption" style={styles.hint}>
        {getHint()}
      </ThemedText>
    </View>
  );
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
      <LiveViewButtons device={device} />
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
  liveView: { ...column, gap: SPACE.sm },
  hint: { textAlign: 'center' },
});
