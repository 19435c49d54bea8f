import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { callApi } from '@/services/firebase/callApi';
import { useLanguage } from '@/stores/preferenceStore';

import { CodeForm } from '../verification/CodeForm';
import { useCodeRequest } from '../verification/useCodeRequest';
import { WebhookForm } from './WebhookForm';

interface WebhookCodeRequest {
  url: string;
  identifier: string;
  isWebhook: true;
}

/** Asks for a webhook's URL, and then for the code that was posted to it. */
export function LinkFlow() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [lastUrl, setLastUrl] = useState('');
  const { sentCode, requestCode } = useCodeRequest(({ url }: WebhookCodeRequest) =>
    callApi('requestMessagingLink', { url, language }),
  );

  function submitUrl(url: string) {
    setLastUrl(url);
    return requestCode({ url, identifier: new URL(url).host, isWebhook: true });
  }

  return sentCode ? (
    <CodeForm
      sentCode={sentCode}
      submitLabel={t('messaging.link')}
      onSubmit={(code) => callApi('linkMessaging', { url: lastUrl, code })}
    />
  ) : (
    <WebhookForm initialUrl={lastUrl} onSubmit={submitUrl} />
  );
}
