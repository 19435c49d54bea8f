import { useTranslation } from 'react-i18next';

import { useProfileStore } from '@/stores/profileStore';

import { LoadingView } from '../LoadingView';
import { ScrollPage } from '../page/ScrollPage';
import { LinkedStatus } from './LinkedStatus';
import { LinkFlow } from './LinkFlow';

function MessagingContent() {
  const profile = useProfileStore((state) => state.profile);
  if (!profile) return <LoadingView />;
  return profile.messagingLinked ? <LinkedStatus /> : <LinkFlow />;
}

export function MessagingScreen() {
  const { t } = useTranslation();
  return (
    <ScrollPage title={t('account.messaging.title')}>
      <MessagingContent />
    </ScrollPage>
  );
}
