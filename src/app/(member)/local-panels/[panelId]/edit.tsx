import { EditLocalPanelScreen } from '@/components/local/EditLocalPanelScreen';
import { RouteLocalPanel } from '@/components/local/RouteLocalPanel';

export default function EditLocalPanelRoute() {
  return <RouteLocalPanel screen={EditLocalPanelScreen} />;
}
