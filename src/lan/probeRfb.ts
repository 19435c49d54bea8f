import type { OpenTcp, TcpStream } from '@/platform/tcp';

const CONNECT_TIMEOUT_MS = 600;
/** LibVNCServer delays its banner by up to 235 ms, and a slow panel can take longer. */
const BANNER_TIMEOUT_MS = 1500;
const BANNER_LENGTH = 12;
const BANNER_PATTERN = /^RFB \d{3}\.\d{3}/;

/** Resolves to the first bytes that the server sends, which are fewer if it closes or times out. */
function readBanner(stream: TcpStream): Promise<string> {
  return new Promise((resolve) => {
    let banner = '';
    const timer = setTimeout(finishReading, BANNER_TIMEOUT_MS);

    function finishReading(): void {
      clearTimeout(timer);
      resolve(banner);
    }

    stream.onClose(finishReading);
    stream.onData((bytes) => {
      banner += String.fromCharCode(...bytes.subarray(0, BANNER_LENGTH - banner.length));
      if (banner.length === BANNER_LENGTH) finishReading();
    });
  });
}

/**
 * Resolves to true if an RFB server listens at the address. It sends nothing. Only `openTcp` times
 * the connect, so a connect that waits in the socket layer's queue does not time out.
 */
export async function probeRfb(openTcp: OpenTcp, ip: string, port: number): Promise<boolean> {
  const stream = await openTcp(ip, port, CONNECT_TIMEOUT_MS).catch(() => null);
  if (!stream) return false;
  const banner = await readBanner(stream);
  stream.close();
  return BANNER_PATTERN.test(banner);
}
