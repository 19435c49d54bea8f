import { RouteLocalPanel } from '@/components/local/RouteLocalPanel';
import { LocalMonitorScreen } from '@/components/monitor/LocalViewer';

export default function LocalMonitorRoute() {
  return <RouteLocalPanel screen={LocalMonitorScreen} />;
}
