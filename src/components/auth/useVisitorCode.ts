import { callApi } from '@/services/firebase/callApi';
import type { VisitorCodePurpose } from '@/shared/api/accountOperations';
import { useLanguage } from '@/stores/preferenceStore';

import { useCodeRequest } from '../verification/useCodeRequest';

/** `useCodeRequest` for a signed-out user. The message is in the app's language. */
export function useVisitorCode(purpose: VisitorCodePurpose) {
  const language = useLanguage();
  return useCodeRequest(({ identifier }) =>
    callApi('requestCode', { identifier, purpose, language }),
  );
}
