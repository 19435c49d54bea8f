import { RemoveMembersScreen } from '@/components/groups/RemoveMembersScreen';
import { RouteGroup } from '@/components/groups/RouteGroup';

export default function RemoveMembersRoute() {
  return <RouteGroup screen={RemoveMembersScreen} />;
}
