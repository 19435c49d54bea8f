import { RouteDevice } from '@/components/devices/RouteDevice';
import { ShareScreen } from '@/components/sharing/ShareScreen';

export default function ShareRoute() {
  return <RouteDevice screen={ShareScreen} requiresOwner />;
}
