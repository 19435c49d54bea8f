import { useTranslation } from 'react-i18next';

import { EmptyView } from '../EmptyView';
import { ScrollPage } from '../page/ScrollPage';

export function NoViewRightScreen({ title }: { title: string }) {
  const { t } = useTranslation();
  return (
    <ScrollPage title={title}>
      <EmptyView
        icon="eye-off-outline"
        title={t('monitor.noViewRight.title')}
        message={t('monitor.noViewRight.message')}
      />
    </ScrollPage>
  );
}
