import { RouteDevice } from '@/components/devices/RouteDevice';
import { GuestListScreen } from '@/components/sharing/GuestListScreen';

export default function GuestListRoute() {
  return <RouteDevice screen={GuestListScreen} requiresOwner />;
}
