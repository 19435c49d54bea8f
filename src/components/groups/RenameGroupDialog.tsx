import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import type { DeviceGroup } from '@/fleet/deviceGroup';
import { renameGroup } from '@/services/groups/editGroups';
import { MAX_LENGTH } from '@/shared/validation/text';

import { ErrorBanner } from '../ErrorBanner';
import { FormField } from '../form/FormField';
import { useValidatedForm } from '../form/useValidatedForm';
import { Dialog } from '../overlay/Dialog';
import { useGroupNameSchema } from './useGroupNameSchema';

export function RenameGroupDialog({ group, onClose }: { group: DeviceGroup; onClose: () => void }) {
  const { t } = useTranslation();
  const nameSchema = useGroupNameSchema(group.id);
  const form = useValidatedForm({
    schema: z.object({ name: nameSchema }),
    defaultValues: { name: group.name },
    onSubmit: ({ name }) => renameGroup(group.id, name).then(onClose),
  });
  return (
    <Dialog
      title={t('groups.renameTitle')}
      confirm={{
        label: t('common.save'),
        requiresServer: true,
        isBusy: form.isSubmitting,
        onPress: form.submit,
      }}
      onCancel={onClose}
    >
      <FormField
        form={form}
        name="name"
        label={t('groups.name')}
        maxLength={MAX_LENGTH.groupName}
        autoFocus
      />
      <ErrorBanner error={form.error} />
    </Dialog>
  );
}
