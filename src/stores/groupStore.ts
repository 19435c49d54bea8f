import { buildGroups, type DeviceGroup } from '@/fleet/deviceGroup';
import { watchGroups } from '@/services/groups/watchGroups';

import { createUserStore } from './createUserStore';

interface GroupState {
  isLoaded: boolean;
  groups: DeviceGroup[];
}

export const [useGroupStore, subscribeToGroups] = createUserStore<GroupState>(
  { isLoaded: false, groups: [] },
  (userId, setState) =>
    watchGroups(userId, (documents) =>
      setState({ isLoaded: true, groups: buildGroups(documents) }),
    ),
);
