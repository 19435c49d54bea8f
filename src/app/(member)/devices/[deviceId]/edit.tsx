import { RouteDevice } from '@/components/devices/RouteDevice';
import { EditDeviceScreen } from '@/components/deviceSettings/EditDeviceScreen';

export default function EditDeviceRoute() {
  return <RouteDevice screen={EditDeviceScreen} requiresOwner />;
}
