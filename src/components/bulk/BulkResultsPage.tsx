import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useTranslation } from 'react-i18next';

import { countResults, isInProgress, sortByStatus, type BulkRun } from '@/fleet/bulkRun';
import { goBack } from '@/navigation/goBack';
import { hasErrorCode } from '@/shared/errors';
import { requestConfirmation } from '@/stores/confirmationStore';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { ListPage } from '../page/ListPage';
import { BulkProgress } from './BulkProgress';
import { BulkResultRow } from './BulkResultRow';

function InterruptionBanner({ error }: { error: unknown }) {
  const { t } = useTranslation();
  if (error === null) return <Banner tone="danger" title={t('bulk.results.failed')} />;
  // The general message for `offline` says that nothing was changed.
  if (hasErrorCode(error, 'offline')) return <Banner title={t('bulk.results.notSent')} />;
  return <ErrorBanner error={error} />;
}

export function BulkResultsPage({ run, onRetry }: { run: BulkRun; onRetry: () => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isSending = isInProgress(run);
  const isFinished = countResults(run).remainingCount === 0;
  const needsRetry = !isSending && !isFinished;

  usePreventRemove(!isFinished, async ({ data }) => {
    const canLeave = await requestConfirmation({
      title: t('bulk.results.leaveTitle'),
      message: t('bulk.results.leaveMessage'),
      confirmLabel: t('bulk.results.leave'),
      isDestructive: true,
    });
    if (canLeave) navigation.dispatch(data.action);
  });

  return (
    <ListPage
      title={t(`bulk.${run.action.type}.label`)}
      toolbar={<BulkProgress run={run} />}
      list={{
        data: sortByStatus(run.items),
        keyExtractor: ({ device }) => device.id,
        renderItem: ({ item }) => <BulkResultRow action={run.action} item={item} />,
        ListHeaderComponent: needsRetry ? <InterruptionBanner error={run.error} /> : null,
      }}
      footer={
        needsRetry ? (
          <Button label={t('common.retry')} requiresServer onPress={onRetry} />
        ) : (
          <Button label={t('common.done')} disabled={isSending} onPress={goBack} />
        )
      }
    />
  );
}
