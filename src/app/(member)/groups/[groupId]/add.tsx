import { AddMembersScreen } from '@/components/groups/AddMembersScreen';
import { RouteGroup } from '@/components/groups/RouteGroup';

export default function AddMembersRoute() {
  return <RouteGroup screen={AddMembersScreen} />;
}
