import { compact } from 'es-toolkit';
import { useTranslation } from 'react-i18next';

import { countResults, isInProgress, type BulkRun } from '@/fleet/bulkRun';
import { useAnnouncement } from '@/lib/useAnnouncement';

import { ProgressLine } from '../ProgressLine';
import { ThemedText } from '../ThemedText';

export function BulkProgress({ run }: { run: BulkRun }) {
  const { t } = useTranslation();
  const { doneCount, skippedCount, remainingCount } = countResults(run);
  const finishedCount = doneCount + skippedCount;
  const totalCount = run.items.length;

  const progressText = t('bulk.results.progress', { finishedCount, totalCount });
  const resultText = compact([
    t('bulk.results.done', { doneCount }),
    skippedCount > 0 && t('bulk.results.skipped', { skippedCount }),
    remainingCount > 0 && t('bulk.results.remaining', { remainingCount }),
  ]).join(' · ');
  const text = isInProgress(run) ? progressText : resultText;
  useAnnouncement(text);

  return (
    <>
      <ThemedText variant="rowTitle">{text}</ThemedText>
      <ProgressLine label={progressText} completedCount={finishedCount} totalCount={totalCount} />
    </>
  );
}
