import { useTranslation } from 'react-i18next';

import { ScrollPage } from '@/components/page/ScrollPage';

export default function DevicesRoute() {
  const { t } = useTranslation();
  return <ScrollPage title={t('common.tabs.devices')} isRoot />;
}
