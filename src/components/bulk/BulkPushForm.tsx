import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useAsyncAction } from '@/lib/useAsyncAction';
import { requestConfirmation } from '@/stores/confirmationStore';

import { Button } from '../Button';
import { ErrorBanner } from '../ErrorBanner';
import { SegmentPicker } from '../SegmentPicker';
import { ThemedText } from '../ThemedText';
import type { BulkFormProps } from './bulkFormProps';

const SETTINGS = ['on', 'off'] as const;

export function BulkPushForm({ ownedDeviceIds, onConfirm }: BulkFormProps) {
  const { t } = useTranslation();
  const [setting, setSetting] = useState<(typeof SETTINGS)[number]>('on');
  const label = t(`bulk.push.${setting}.action`);
  const panels = t('bulk.panelCount', { count: ownedDeviceIds.length });

  const change = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: t(`bulk.push.${setting}.confirmTitle`, { panels }),
      message: t(`bulk.push.${setting}.confirmMessage`),
      confirmLabel: label,
    });
    if (isConfirmed) await onConfirm({ type: 'push', pushEnabled: setting === 'on' });
  });

  return (
    <>
      <SegmentPicker
        label={t('bulk.push.label')}
        options={SETTINGS.map((value) => ({ value, label: t(`bulk.push.${value}.label`) }))}
        value={setting}
        onChange={setSetting}
      />
      <ThemedText tone="muted">{t('bulk.push.intro')}</ThemedText>
      <ErrorBanner error={change.error} />
      <Button label={label} requiresServer isBusy={change.isRunning} onPress={change.run} />
    </>
  );
}
