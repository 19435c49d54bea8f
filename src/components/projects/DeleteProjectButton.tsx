import { useTranslation } from 'react-i18next';

import { goBack } from '@/navigation/goBack';
import { deleteProject } from '@/services/projects/deleteProject';
import type { ListedProject } from '@/services/projects/savedProjects';
import { requestConfirmation } from '@/stores/confirmationStore';
import { showErrorToast } from '@/stores/toastStore';

import { IconButton } from '../IconButton';

export function DeleteProjectButton({ project }: { project: ListedProject }) {
  const { t } = useTranslation();

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      title: t('projects.delete.title', { name: project.name }),
      message: t('projects.delete.message', { version: project.version }),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    await deleteProject(project.id);
  }

  return (
    <IconButton
      icon="trash-outline"
      label={t('projects.delete.action')}
      requiresServer
      onPress={() => confirmAndDelete().catch(showErrorToast)}
    />
  );
}
