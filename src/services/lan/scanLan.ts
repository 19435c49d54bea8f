import { z } from 'zod';

import { listExhaustedServers, probeRecordSchema, removeExpiredProbes } from '@/lan/probeHistory';
import { scanSubnet } from '@/lan/scanSubnet';

import { getAdapters } from '../adapters';
import { defineSavedValue } from '../storage/savedValue';

const savedProbeHistory = defineSavedValue('probeHistory', z.array(probeRecordSchema));

export interface ScanResult {
  ip: string;
  respondedAt: number;
  /** True if the answer is from an earlier scan. */
  isFromHistory: boolean;
}

interface ScanListener {
  onResult(result: ScanResult): void;
  onProgress(checkedCount: number): void;
}

/** Finds the RFB servers in the /24 of `phoneIp`, within the probe limit of `probeHistory`. */
export async function scanLan(phoneIp: string, signal: AbortSignal, listener: ScanListener) {
  const history = removeExpiredProbes((await savedProbeHistory.load()) ?? [], Date.now());
  const exhaustedServers = listExhaustedServers(history, phoneIp);
  for (const server of exhaustedServers) listener.onResult({ ...server, isFromHistory: true });

  let checkedCount = 0;
  function handleChecked(ip: string, isRfbServer: boolean): void {
    if (!signal.aborted) listener.onProgress(++checkedCount);
    if (!isRfbServer) return;

    const record = { phoneIp, ip, respondedAt: Date.now() };
    history.push(record);
    savedProbeHistory.save(history).catch((error: unknown) => console.warn(error));
    if (!signal.aborted) listener.onResult({ ...record, isFromHistory: false });
  }

  await scanSubnet({
    openTcp: getAdapters().openTcp,
    phoneIp,
    excludedIps: exhaustedServers.map((server) => server.ip),
    signal,
    onChecked: handleChecked,
  });
}
