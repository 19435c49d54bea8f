import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { requestConfirmation } from '@/stores/confirmationStore';
import { useMonitorConfigStore } from '@/stores/monitorConfigStore';
import { usePreferenceStore } from '@/stores/preferenceStore';
import { signOut } from '@/stores/sessionStore';
import { showErrorToast } from '@/stores/toastStore';
import { SPACE } from '@/theme/metrics';

import { Button } from '../Button';
import { CardRow } from '../CardRow';
import { ScrollPage } from '../page/ScrollPage';
import { Section } from '../Section';
import { ServerSettingsRow } from '../server/ServerSettingsRow';
import { ProfileSections } from './ProfileSections';

function AppSection() {
  const { t } = useTranslation();
  const { appearance, language } = usePreferenceStore();
  const layout = useMonitorConfigStore((config) => config.layout);
  return (
    <Section title={t('account.sections.app')}>
      <CardRow
        icon="contrast-outline"
        title={t('account.appearance.title')}
        caption={t(`account.appearance.${appearance}`)}
        onPress={() => router.navigate('/account/appearance')}
      />
      <CardRow
        icon="language-outline"
        title={t('account.language.title')}
        caption={t(`account.language.${language}`)}
        onPress={() => router.navigate('/account/language')}
      />
      <CardRow
        icon="grid-outline"
        title={t('monitor.settings.title')}
        caption={t(`monitor.layouts.${layout}.title`)}
        onPress={() => router.navigate('/monitoring-settings')}
      />
      <ServerSettingsRow />
      <CardRow
        icon="information-circle-outline"
        title={t('about.title')}
        onPress={() => router.navigate('/about')}
      />
    </Section>
  );
}

export function AccountScreen() {
  const { t } = useTranslation();

  async function confirmSignOut() {
    const isConfirmed = await requestConfirmation({
      title: t('account.signOut.question'),
      message: t('account.signOut.message'),
      confirmLabel: t('account.signOut.title'),
    });
    if (isConfirmed) await signOut().catch(showErrorToast);
  }

  return (
    <ScrollPage title={t('common.tabs.account')} isRoot>
      <ProfileSections />
      <AppSection />
      <View style={styles.buttons}>
        <Button
          variant="secondary"
          icon="log-out-outline"
          label={t('account.signOut.title')}
          onPress={confirmSignOut}
        />
        <Button
          variant="destructiveText"
          label={t('account.deletion.title')}
          requiresServer
          onPress={() => router.navigate('/account/delete')}
        />
      </View>
    </ScrollPage>
  );
}

const styles = StyleSheet.create({ buttons: { gap: SPACE.sm, marginTop: SPACE.lg } });
