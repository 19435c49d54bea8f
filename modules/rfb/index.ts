import type { OpenTcp } from '../../src/platform/tcp';
import type { VncClient } from '../../src/platform/vncClient';
import { RfbClient } from './rfbClient';

/** Creates a client of the Remote Framebuffer protocol (RFC 6143) for one connection. */
export function createRfbClient(openTcp: OpenTcp): VncClient {
  return new RfbClient(openTcp);
}
