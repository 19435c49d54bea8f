import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useProfileStore } from '@/stores/profileStore';

import { CardRow } from '../CardRow';

export function MessagingAccountRow() {
  const { t } = useTranslation();
  const isLinked = useProfileStore((state) => state.profile?.messagingLinked);

  return (
    <CardRow
      icon="chatbubbles-outline"
      title={t('account.messaging.title')}
      caption={t(isLinked ? 'account.messaging.linked' : 'account.messaging.notLinked')}
      onPress={() => router.navigate('/account/messaging')}
    />
  );
}
