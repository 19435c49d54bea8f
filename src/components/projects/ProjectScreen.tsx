import { router, useLocalSearchParams } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useProjects } from '@/stores/projectStore';

import { EmptyView } from '../EmptyView';
import { LoadingView } from '../LoadingView';
import { ScrollPage } from '../page/ScrollPage';
import { ProjectPreview } from './ProjectPreview';

export function ProjectScreen() {
  const { t } = useTranslation();
  const { projectId } = useLocalSearchParams<{ projectId: string }>();
  const projects = useProjects();
  const project = projects?.find(({ id }) => id === projectId);

  if (project) return <ProjectPreview project={project} />;
  return (
    <ScrollPage title={t('projects.missing.title')}>
      {projects ? (
        <EmptyView
          icon="layers-outline"
          title={t('projects.missing.heading')}
          action={{
            label: t('projects.missing.action'),
            onPress: () => router.dismissTo('/projects'),
          }}
        />
      ) : (
        <LoadingView />
      )}
    </ScrollPage>
  );
}
