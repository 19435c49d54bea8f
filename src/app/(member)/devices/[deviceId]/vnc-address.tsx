import { RouteDevice } from '@/components/devices/RouteDevice';
import { VncAddressScreen } from '@/components/deviceSettings/VncAddressScreen';

export default function VncAddressRoute() {
  return <RouteDevice screen={VncAddressScreen} requiresOwner />;
}
