import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/lib/useAsyncAction';
import { callApi } from '@/services/firebase/callApi';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showSuccessToast } from '@/stores/toastStore';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';

export function LinkedStatus() {
  const { t } = useTranslation();
  const unlink = useAsyncAction(async () => {
    await callApi('unlinkMessaging', {});
    showSuccessToast(t('messaging.unlink.done'));
  });

  async function confirmUnlink() {
    const isConfirmed = await requestConfirmation({
      title: t('messaging.unlink.title'),
      message: t('messaging.unlink.message'),
      confirmLabel: t('messaging.unlink.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) await unlink.run();
  }

  return (
    <>
      <Banner
        tone="success"
        title={t('messaging.linked.title')}
        message={t('messaging.linked.message')}
      />
      <ErrorBanner error={unlink.error} />
      <Button
        variant="destructive"
        label={t('messaging.unlink.action')}
        isBusy={unlink.isRunning}
        requiresServer
        onPress={confirmUnlink}
      />
    </>
  );
}
