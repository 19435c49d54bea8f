import { useTranslation } from 'react-i18next';

import { useProjects } from '@/stores/projectStore';

import { EmptyView } from '../EmptyView';
import { LoadingView } from '../LoadingView';
import { ListPage } from '../page/ListPage';
import { ProjectRow } from './ProjectRow';

export function ProjectsScreen() {
  const { t } = useTranslation();
  const projects = useProjects();
  return (
    <ListPage
      title={t('common.tabs.projects')}
      isRoot
      list={{
        data: projects,
        keyExtractor: (project) => project.id,
        renderItem: ({ item }) => <ProjectRow project={item} />,
        ListEmptyComponent: projects ? (
          <EmptyView
            icon="layers-outline"
            title={t('projects.empty.title')}
            message={t('projects.empty.message')}
          />
        ) : (
          <LoadingView />
        ),
      }}
    />
  );
}
