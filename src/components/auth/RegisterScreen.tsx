import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { IdentifierKind } from '@/shared/validation/identifier';

import { ScrollPage } from '../page/ScrollPage';
import { SegmentPicker } from '../SegmentPicker';
import { ThemedText } from '../ThemedText';
import { IdentifierForm } from './IdentifierForm';
import { RegistrationForm } from './RegistrationForm';
import { useVisitorCode } from './useVisitorCode';

const KINDS = ['email', 'phone'] as const;

export function RegisterScreen() {
  const { t } = useTranslation();
  const [kind, setKind] = useState<IdentifierKind>('email');
  const [textByKind, setTextByKind] = useState({ email: '', phone: '' });
  const { sentCode, requestCode } = useVisitorCode('register');
  return (
    <ScrollPage title={t('auth.register.title')}>
      {sentCode ? (
        <RegistrationForm sentCode={sentCode} />
      ) : (
        <>
          <ThemedText tone="muted">{t('auth.register.intro')}</ThemedText>
          <SegmentPicker
            label={t('auth.register.method')}
            options={KINDS.map((value) => ({ value, label: t(`auth.kinds.${value}`) }))}
            value={kind}
            onChange={setKind}
          />
          <IdentifierForm
            key={kind}
            kind={kind}
            initialText={textByKind[kind]}
            onChangeText={(text) => setTextByKind({ ...textByKind, [kind]: text })}
            onSubmit={requestCode}
          />
        </>
      )}
    </ScrollPage>
  );
}
