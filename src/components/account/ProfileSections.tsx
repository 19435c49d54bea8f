import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useProfileStore } from '@/stores/profileStore';

import { CardRow } from '../CardRow';
import { LoadingView } from '../LoadingView';
import { MessagingAccountRow } from '../messaging/MessagingAccountRow';
import { Section } from '../Section';

export function ProfileSections() {
  const { t } = useTranslation();
  const profile = useProfileStore((state) => state.profile);
  if (!profile) return <LoadingView />;
  return (
    <>
      <CardRow
        icon="person-outline"
        title={profile.username}
        caption={profile.company ?? t('account.profile.edit')}
        onPress={() => router.navigate('/account/profile')}
      />
      <Section title={t('account.sections.signIn')}>
        <CardRow
          icon="call-outline"
          title={t('auth.kinds.phone')}
          caption={profile.phone ?? t('common.notSet')}
          onPress={() => router.navigate('/account/phone')}
        />
        <CardRow
          icon="mail-outline"
          title={t('auth.kinds.email')}
          caption={profile.email ?? t('common.notSet')}
          onPress={() => router.navigate('/account/email')}
        />
        <CardRow
          icon="key-outline"
          title={t('account.password.title')}
          onPress={() => router.navigate('/account/password')}
        />
      </Section>
      <Section title={t('account.sections.alarms')}>
        <MessagingAccountRow />
      </Section>
    </>
  );
}
