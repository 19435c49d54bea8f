import { RouteDevice } from '@/components/devices/RouteDevice';
import { VncScreen } from '@/components/monitor/VncScreen';

export default function VncRoute() {
  return <RouteDevice screen={VncScreen} />;
}
