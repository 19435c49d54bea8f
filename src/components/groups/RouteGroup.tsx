import { router, useLocalSearchParams } from 'expo-router';
import type { ComponentType } from 'react';
import { useTranslation } from 'react-i18next';

import type { DeviceGroup } from '@/fleet/deviceGroup';
import { useDeviceStore } from '@/stores/deviceStore';
import { useGroupStore } from '@/stores/groupStore';

import { EmptyView } from '../EmptyView';
import { LoadingView } from '../LoadingView';
import { ScrollPage } from '../page/ScrollPage';

/** Renders `screen` for the route's `groupId`, for as long as that group exists. */
export function RouteGroup({ screen: Screen }: { screen: ComponentType<{ group: DeviceGroup }> }) {
  const { t } = useTranslation();
  const { groupId } = useLocalSearchParams<{ groupId: string }>();
  const { groups, isLoaded: areGroupsLoaded } = useGroupStore();
  const isLoaded = useDeviceStore((state) => state.isLoaded) && areGroupsLoaded;
  const group = groups.find(({ id }) => id === groupId);
  if (isLoaded && group) return <Screen group={group} />;

  return (
    <ScrollPage title={t('groups.unavailable.title')}>
      {isLoaded ? (
        <EmptyView
          icon="folder-outline"
          title={t('errors.group-not-found')}
          action={{
            label: t('groups.unavailable.action'),
            onPress: () => router.dismissTo('/groups'),
          }}
        />
      ) : (
        <LoadingView />
      )}
    </ScrollPage>
  );
}
