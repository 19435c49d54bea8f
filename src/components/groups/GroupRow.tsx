import { router } from 'expo-router';

import type { DeviceGroup } from '@/fleet/deviceGroup';

import { Chevron } from '../Chevron';
import { IconTile } from '../IconTile';
import { ListRow } from '../ListRow';
import { useGroupSummary } from './useGroupSummary';

export function GroupRow({ group }: { group: DeviceGroup }) {
  const summary = useGroupSummary(group);
  return (
    <ListRow
      title={group.name}
      subtitle={summary}
      leading={<IconTile icon="folder-outline" />}
      trailing={<Chevron />}
      onPress={() => router.navigate(`/groups/${group.id}`)}
    />
  );
}
