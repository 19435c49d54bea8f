import { ActivityScreen } from '@/components/activity/ActivityScreen';
import { RouteDevice } from '@/components/devices/RouteDevice';

export default function ActivityRoute() {
  return <RouteDevice screen={ActivityScreen} requiresOwner />;
}
