import { RouteDevice } from '@/components/devices/RouteDevice';
import { ReplaceScreen } from '@/components/scan/ReplaceScreen';

export default function ReplaceRoute() {
  return <RouteDevice screen={ReplaceScreen} requiresOwner />;
}
