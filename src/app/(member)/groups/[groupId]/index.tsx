import { GroupDetailScreen } from '@/components/groups/GroupDetailScreen';
import { RouteGroup } from '@/components/groups/RouteGroup';

export default function GroupDetailRoute() {
  return <RouteGroup screen={GroupDetailScreen} />;
}
