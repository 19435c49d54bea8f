import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useCloseScreen } from '@/navigation/useCloseScreen';
import { changeIdentifier } from '@/services/auth/credentials';
import { callApi } from '@/services/firebase/callApi';
import type { IdentifierKind } from '@/shared/validation/identifier';
import { useLanguage } from '@/stores/preferenceStore';
import { showSuccessToast } from '@/stores/toastStore';

import { ScrollPage } from '../page/ScrollPage';
import { CodeForm } from '../verification/CodeForm';
import { useCodeRequest } from '../verification/useCodeRequest';
import { NewIdentifierForm, type IdentifierChangeRequest } from './NewIdentifierForm';

export function ChangeIdentifierScreen({ kind }: { kind: IdentifierKind }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const closeScreen = useCloseScreen();
  const [lastRequest, setLastRequest] = useState({ identifier: '', password: '' });
  const { sentCode, requestCode } = useCodeRequest((request: IdentifierChangeRequest) => {
    setLastRequest(request);
    return callApi('requestIdentifierChange', { ...request, language });
  });

  async function confirmChange(code: string) {
    await changeIdentifier({ ...lastRequest, code });
    showSuccessToast(t(`account.${kind}.done`));
    closeScreen();
  }

  return (
    <ScrollPage title={t(`auth.kinds.${kind}`)}>
      {sentCode ? (
        <CodeForm sentCode={sentCode} submitLabel={t('common.save')} onSubmit={confirmChange} />
      ) : (
        <NewIdentifierForm kind={kind} initialValues={lastRequest} onSubmit={requestCode} />
      )}
    </ScrollPage>
  );
}
