import { useTranslation } from 'react-i18next';

import { describeRights } from '@/fleet/guestRights';
import type { ShareRequest } from '@/shared/api/deviceOperations';
import { requestConfirmation } from '@/stores/confirmationStore';

import { ShareForm } from '../sharing/ShareForm';
import type { BulkFormProps } from './bulkFormProps';

export function BulkShareForm({ ownedDeviceIds, onConfirm }: BulkFormProps) {
  const { t } = useTranslation();
  const panels = t('bulk.panelCount', { count: ownedDeviceIds.length });

  async function confirmShare(request: ShareRequest) {
    const isConfirmed = await requestConfirmation({
      title: t('bulk.share.confirmTitle', { panels }),
      message: t('bulk.share.confirmMessage', {
        identifier: request.identifier,
        rights: describeRights(request.rights, t),
      }),
      confirmLabel: t('bulk.share.label'),
    });
    if (isConfirmed) await onConfirm({ type: 'share', ...request });
    return isConfirmed;
  }

  return <ShareForm submitLabel={t('bulk.share.label')} onSubmit={confirmShare} />;
}
