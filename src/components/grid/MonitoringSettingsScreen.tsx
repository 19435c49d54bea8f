import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MONITOR_LAYOUTS, type MonitorLayout } from '@/monitor/gridLayout';
import { setMonitorLayout, useMonitorConfigStore } from '@/stores/monitorConfigStore';
import { showErrorToast } from '@/stores/toastStore';
import { SPACE } from '@/theme/metrics';

import { ChoiceRow } from '../ChoiceRow';
import type { IconName } from '../Icon';
import { ScrollPage } from '../page/ScrollPage';
import { Section } from '../Section';
import { ThemedText } from '../ThemedText';

const LAYOUT_ICONS: Record<MonitorLayout, IconName> = {
  single: 'square-outline',
  grid4: 'grid-outline',
  grid9: 'apps-outline',
};

export function MonitoringSettingsScreen() {
  const { t } = useTranslation();
  const selectedLayout = useMonitorConfigStore((state) => state.layout);
  return (
    <ScrollPage title={t('monitor.settings.title')} worksOffline>
      <Section title={t('monitor.settings.layout')}>
        <View role="radiogroup" aria-label={t('monitor.settings.layout')} style={styles.choices}>
          {MONITOR_LAYOUTS.map((layout) => (
            <ChoiceRow
              key={layout}
              role="radio"
              icon={LAYOUT_ICONS[layout]}
              title={t(`monitor.layouts.${layout}.title`)}
              caption={t(`monitor.layouts.${layout}.caption`)}
              isChecked={layout === selectedLayout}
              onChange={() => setMonitorLayout(layout).catch(showErrorToast)}
            />
          ))}
        </View>
        <ThemedText variant="caption">{t('monitor.settings.hint')}</ThemedText>
      </Section>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ choices: { gap: SPACE.sm } });
