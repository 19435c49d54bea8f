import { range } from 'es-toolkit';
import pMap from 'p-map';

import type { OpenTcp } from '@/platform/tcp';
import { DEFAULT_VNC_PORT } from '@/shared/validation/network';

import { probeRfb } from './probeRfb';

/** Well below the 256 file descriptors of an iOS app. */
const MAX_CONCURRENT_PROBES = 64;

/** Every host address of a /24, except the phone's own. */
export const SCANNED_ADDRESS_COUNT = 253;

interface ScanOptions {
  openTcp: OpenTcp;
  phoneIp: string;
  /** Addresses that are reported as checked without a probe. */
  excludedIps: string[];
  signal: AbortSignal;
  onChecked(ip: string, isRfbServer: boolean): void;
}

function listSubnetAddresses(phoneIp: string): string[] {
  const prefix = phoneIp.slice(0, phoneIp.lastIndexOf('.'));
  return range(1, 255)
    .map((hostNumber) => `${prefix}.${hostNumber}`)
    .filter((ip) => ip !== phoneIp);
}

/** Probes the VNC port of each address in the phone's /24. */
export async function scanSubnet(options: ScanOptions): Promise<void> {
  const { openTcp, phoneIp, excludedIps, signal, onChecked } = options;

  async function checkAddress(ip: string): Promise<void> {
    if (signal.aborted) return;
    const isRfbServer =
      !excludedIps.includes(ip) && (await probeRfb(openTcp, ip, DEFAULT_VNC_PORT));
    onChecked(ip, isRfbServer);
  }

  await pMap(listSubnetAddresses(phoneIp), checkAddress, { concurrency: MAX_CONCURRENT_PROBES });
}
