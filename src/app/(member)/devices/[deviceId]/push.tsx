import { RouteDevice } from '@/components/devices/RouteDevice';
import { PushSettingsScreen } from '@/components/deviceSettings/PushSettingsScreen';

export default function PushSettingsRoute() {
  return <RouteDevice screen={PushSettingsScreen} requiresOwner />;
}
