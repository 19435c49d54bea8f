import { LocalPanelScreen } from '@/components/local/LocalPanelScreen';
import { RouteLocalPanel } from '@/components/local/RouteLocalPanel';

export default function LocalPanelRoute() {
  return <RouteLocalPanel screen={LocalPanelScreen} />;
}
