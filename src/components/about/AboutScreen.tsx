import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { formatServerAddress } from '@/services/server/serverConfig';
import { useServerStore } from '@/stores/serverStore';
import { SPACE } from '@/theme/metrics';

import { Card } from '../Card';
import { DetailRow } from '../DetailRow';
import { Logo } from '../Logo';
import { ScrollPage } from '../page/ScrollPage';
import { Section } from '../Section';
import { ThemedText } from '../ThemedText';

const TOPICS = ['safety', 'privacy', 'credits'] as const;

export function AboutScreen() {
  const { t } = useTranslation();
  const server = useServerStore((state) => state.server);
  return (
    <ScrollPage title={t('about.title')} worksOffline>
      <View style={styles.brand}>
        <Logo size={64} />
        <View style={styles.brandTexts}>
          <ThemedText variant="heading">{t('about.appName')}</ThemedText>
          <ThemedText tone="muted">{t('about.tagline')}</ThemedText>
        </View>
      </View>
      <Card>
        <DetailRow
          label={t('about.version')}
          value={Constants.expoConfig?.version ?? ''}
          isMonospaced
        />
        <DetailRow label={t('about.server')} value={formatServerAddress(server)} isMonospaced />
      </Card>
      {TOPICS.map((topic) => (
        <Section key={topic} title={t(`about.${topic}.title`)}>
          <ThemedText tone="muted">{t(`about.${topic}.text`)}</ThemedText>
        </Section>
      ))}
    </ScrollPage>
  );
}

const styles = StyleSheet.create({
  brand: { flexDirection: 'row', alignItems: 'center', gap: SPACE.lg, paddingVertical: SPACE.sm },
  brandTexts: { flex: 1 },
});
