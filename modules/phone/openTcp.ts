import { getNetworkStateAsync, NetworkStateType } from 'expo-network';
import { Platform } from 'react-native';
import TcpSocket from 'react-native-tcp-socket';

import type { OpenTcp } from '../../src/platform/tcp';
import { networkState } from './networkState';
import { SocketStream } from './socketStream';

export const openTcp: OpenTcp = async (host, port, timeoutMs) => {
  const binding = (await needsWifiBinding(host)) ? { interface: 'wifi' as const } : {};

  return new Promise((resolve, reject) => {
    const socket = new TcpSocket.Socket();
    // Android can report the server's first bytes before it reports the connect.
    const stream = new SocketStream(socket);
    // The library's connectTimeout is rounded down to whole seconds on iOS. The patched library
    // starts every connect at once, so this timer never includes time spent in a queue.
    const timer = setTimeout(
      () => failConnect(new Error(`Connecting to ${host}:${port} exceeded ${timeoutMs} ms`)),
      timeoutMs,
    );

    function failConnect(error: Error): void {
      clearTimeout(timer);
      socket.removeAllListeners();
      socket.destroy();
      reject(error);
    }

    socket.once('error', failConnect);
    socket.connect({ host, port, ...binding }, () => {
      clearTimeout(timer);
      socket.off('error', failConnect);
      resolve(stream);
    });
  });
};

/**
 * Android routes over cellular while the Wi-Fi has no internet, unless the socket is bound to it.
 * Under a VPN, binding fails with EPERM. A VPN that runs over Wi-Fi can have either type.
 */
async function needsWifiBinding(host: string): Promise<boolean> {
  if (Platform.OS !== 'android' || !(await isOnWifiSubnet(host))) return false;
  const { type } = await getNetworkStateAsync();
  return type !== NetworkStateType.WIFI && type !== NetworkStateType.VPN;
}

/** Assumes a /24, because expo-network does not report the netmask. */
async function isOnWifiSubnet(host: string): Promise<boolean> {
  if (!TcpSocket.isIPv4(host)) return false;
  const wifiAddress = await networkState.getWifiAddress();
  return wifiAddress !== null && getSubnetPrefix(wifiAddress) === getSubnetPrefix(host);
}

function getSubnetPrefix(address: string): string {
  return address.slice(0, address.lastIndexOf('.'));
}
