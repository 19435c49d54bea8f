import { RouteDevice } from '@/components/devices/RouteDevice';
import { TransferScreen } from '@/components/sharing/TransferScreen';

export default function TransferRoute() {
  return <RouteDevice screen={TransferScreen} requiresOwner />;
}
