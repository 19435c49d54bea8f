import { useTranslation } from 'react-i18next';

import { PreferencePage } from './PreferencePage';

export function AppearanceScreen() {
  const { t } = useTranslation();
  return (
    <PreferencePage
      name="appearance"
      title={t('account.appearance.title')}
      intro={t('account.appearance.intro')}
      options={[
        { value: 'system', icon: 'phone-portrait-outline', title: t('account.appearance.system') },
        { value: 'dark', icon: 'moon-outline', title: t('account.appearance.dark') },
        { value: 'light', icon: 'sunny-outline', title: t('account.appearance.light') },
      ]}
    />
  );
}
