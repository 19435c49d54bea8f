import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { isConnectionOpen, type ConnectionState } from '@/monitor/panelConnection';
import { SPACE } from '@/theme/metrics';

import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { Icon, type IconName } from '../Icon';
import { ThemedText } from '../ThemedText';

const HINT_ICONS = {
  press: 'hand-left-outline',
  noInput: 'eye-outline',
  zoom: 'resize-outline',
  rotate: 'phone-landscape-outline',
} satisfies Record<string, IconName>;

interface Props {
  state: ConnectionState;
  serial?: string;
  isInputEnabled: boolean;
  isPortrait: boolean;
}

export function ViewerDetails({
  state: { status, panel, frameSize },
  serial,
  isInputEnabled,
  isPortrait,
}: Props) {
  const { t } = useTranslation();
  if (!panel || !frameSize || !isConnectionOpen(status)) return null;
  const hints = compact([
    isInputEnabled ? 'press' : 'noInput',
    'zoom',
    isPortrait && 'rotate',
  ] as const);
  const { host, port } = panel.address;
  const { width, height } = frameSize;
  return (
    <>
      <Card>
        {serial ? (
          <DetailRow label={t('monitor.details.serial')} value={serial} isMonospaced />
        ) : null}
        <DetailRow label={t('monitor.details.address')} value={`${host}:${port}`} isMonospaced />
        <DetailRow label={t('monitor.details.size')} value={`${width} × ${height}`} isMonospaced />
      </Card>
      <View style={styles.hints}>
        {hints.map((hint) => (
          <View key={hint} style={styles.hint}>
            <Icon name={HINT_ICONS[hint]} size={16} tone="faint" />
            <ThemedText variant="caption" style={styles.hintText}>
              {t(`monitor.hints.${hint}`)}
            </ThemedText>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  hints: { gap: SPACE.sm, padding: SPACE.xs },
  hint: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  hintText: { flex: 1 },
});
