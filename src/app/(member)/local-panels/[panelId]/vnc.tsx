import { RouteLocalPanel } from '@/components/local/RouteLocalPanel';
import { LocalVncScreen } from '@/components/monitor/LocalViewer';

export default function LocalVncRoute() {
  return <RouteLocalPanel screen={LocalVncScreen} />;
}
