import { useTranslation } from 'react-i18next';

import { LANGUAGES } from '@/shared/documents/user';

import { PreferencePage } from './PreferencePage';

const CHOICES = ['system', ...LANGUAGES] as const;

export function LanguageScreen() {
  const { t } = useTranslation();
  return (
    <PreferencePage
      name="language"
      title={t('account.language.title')}
      intro={t('account.language.intro')}
      options={CHOICES.map((value) => ({ value, title: t(`account.language.${value}`) }))}
    />
  );
}
