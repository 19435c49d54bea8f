import { DeviceDetailScreen } from '@/components/deviceDetail/DeviceDetailScreen';
import { RouteDevice } from '@/components/devices/RouteDevice';

export default function DeviceDetailRoute() {
  return <RouteDevice screen={DeviceDetailScreen} />;
}
