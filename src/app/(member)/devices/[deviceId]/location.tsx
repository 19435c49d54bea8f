import { RouteDevice } from '@/components/devices/RouteDevice';
import { LocationScreen } from '@/components/map/LocationScreen';

export default function LocationRoute() {
  return <RouteDevice screen={LocationScreen} requiresOwner />;
}
