import type { LocalDevice } from '@/lan/localDevice';
import type { PanelSource } from '@/monitor/panelConnection';
import { getLocalPassword, markLocalPanelSeen } from '@/stores/localPanelStore';
import { showErrorToast } from '@/stores/toastStore';

export function createLocalSource({ id, ip, port }: LocalDevice): PanelSource {
  return {
    getAccess: async () => ({
      addresses: [{ host: ip, port }],
      password: await getLocalPassword(id),
    }),
    rotatesPassword: false,
    onConnect: () => markLocalPanelSeen(id).catch(showErrorToast),
  };
}
