import { RouteDevice } from '@/components/devices/RouteDevice';
import { MonitorScreen } from '@/components/monitor/MonitorScreen';

export default function MonitorRoute() {
  return <RouteDevice screen={MonitorScreen} />;
}
