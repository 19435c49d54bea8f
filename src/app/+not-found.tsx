import { useTranslation } from 'react-i18next';

import { EmptyView } from '@/components/EmptyView';
import { ScrollPage } from '@/components/page/ScrollPage';
import { goBack } from '@/navigation/goBack';

export default function NotFoundRoute() {
  const { t } = useTranslation();
  return (
    <ScrollPage title={t('common.notFound.title')} isRoot worksOffline>
      <EmptyView
        icon="unlink-outline"
        title={t('common.notFound.heading')}
        message={t('common.notFound.message')}
        action={{ label: t('common.notFound.action'), onPress: goBack }}
      />
    </ScrollPage>
  );
}
