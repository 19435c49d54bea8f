import { connect } from 'node:net';
import { pipeline, type Duplex } from 'node:stream';

import { LOOPBACK_HOST } from './config';

/** Relays `socket` to a loopback port. A failure on either side closes the other. */
export function relaySocket(socket: Duplex, port: number): void {
  const upstream = connect({ host: LOOPBACK_HOST, port, noDelay: true });
  pipeline(socket, upstream, socket, () => socket.destroy());
}
