import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { useCloseScreen } from '@/navigation/useCloseScreen';
import { addGroupMembers, createGroup } from '@/services/groups/editGroups';
import { MAX_LENGTH } from '@/shared/validation/text';
import { getUserId } from '@/stores/sessionStore';
import { showToast } from '@/stores/toastStore';

import { FormField } from '../form/FormField';
import { useValidatedForm } from '../form/useValidatedForm';
import { Section } from '../Section';
import { DevicePickerPage } from './DevicePickerPage';
import { useGroupNameSchema } from './useGroupNameSchema';

export function NewGroupScreen() {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  // One id for all attempts, so that a retry completes the same group.
  const [groupId] = useState(randomUUID);
  const nameSchema = useGroupNameSchema(groupId);

  const form = useValidatedForm({
    schema: z.object({ name: nameSchema, deviceIds: z.array(z.string()) }),
    defaultValues: { name: '', deviceIds: [] },
    confirmDiscard: true,
    onSubmit: async ({ name, deviceIds }) => {
      await createGroup(groupId, { userId: getUserId(), name });
      const skippedCount = await addGroupMembers(groupId, deviceIds);
      if (skippedCount > 0) {
        showToast({ tone: 'warning', message: t('groups.skipped', { count: skippedCount }) });
      }
      closeScreen();
    },
  });
  const { field: selection } = useController({ control: form.control, name: 'deviceIds' });
  const { submitCount } = useFormState({ control: form.control });

  return (
    <DevicePickerPage
      title={t('groups.newGroup')}
      emptyTitle={t('groups.picker.nothingToAdd')}
      selectedIds={selection.value}
      onChange={selection.onChange}
      submitButton={{ label: t('groups.create'), isBusy: form.isSubmitting, onPress: form.submit }}
      error={form.error}
      // Brings an error of the name into view from anywhere in a long list.
      scrollResetKey={String(submitCount)}
    >
      <FormField
        form={form}
        name="name"
        label={t('groups.name')}
        maxLength={MAX_LENGTH.groupName}
        // The devices below are still to be chosen.
        onSubmitEditing={undefined}
      />
      <Section title={t('common.tabs.devices')} />
    </DevicePickerPage>
  );
}
