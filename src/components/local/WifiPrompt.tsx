import { useTranslation } from 'react-i18next';

import { Banner } from '../Banner';

export function WifiPrompt({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      icon="wifi-outline"
      title={t('local.wifiPrompt.title')}
      message={t('local.wifiPrompt.message')}
      action={{ label: t('local.wifiPrompt.action'), onPress: onRetry }}
    />
  );
}
