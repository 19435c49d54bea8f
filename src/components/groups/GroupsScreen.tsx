import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useGroupStore } from '@/stores/groupStore';

import { EmptyView } from '../EmptyView';
import { IconButton } from '../IconButton';
import { LoadingView } from '../LoadingView';
import { ListPage } from '../page/ListPage';
import { GroupRow } from './GroupRow';

export function GroupsScreen() {
  const { t } = useTranslation();
  const { groups, isLoaded } = useGroupStore();
  const newGroupAction = {
    label: t('groups.newGroup'),
    requiresServer: true,
    onPress: () => router.navigate('/groups/new'),
  };
  return (
    <ListPage
      title={t('groups.title')}
      actions={<IconButton icon="add" {...newGroupAction} />}
      list={{
        data: groups,
        keyExtractor: (group) => group.id,
        renderItem: ({ item }) => <GroupRow group={item} />,
        ListEmptyComponent: isLoaded ? (
          <EmptyView
            icon="folder-outline"
            title={t('groups.empty.title')}
            message={t('groups.empty.message')}
            action={newGroupAction}
          />
        ) : (
          <LoadingView />
        ),
      }}
    />
  );
}
