import { sortBy } from 'es-toolkit';
import { useEffect, useState } from 'react';

import { findByAddress } from '@/lan/localDevice';
import { getNaturalSortKey } from '@/lib/textKeys';
import { scanLan, type ScanResult } from '@/services/lan/scanLan';
import { DEFAULT_VNC_PORT } from '@/shared/validation/network';
import { markLocalPanelSeen, useLocalPanelStore } from '@/stores/localPanelStore';
import { showErrorToast } from '@/stores/toastStore';

function updateLastSeen({ ip, isFromHistory }: ScanResult): void {
  const panel = findByAddress(useLocalPanelStore.getState().panels, { ip, port: DEFAULT_VNC_PORT });
  if (panel && !isFromHistory) markLocalPanelSeen(panel.id).catch(showErrorToast);
}

/** Starts a scan on mount, and cancels it on unmount. */
export function useLanScan(phoneIp: string) {
  const [status, setStatus] = useState<'running' | 'finished' | 'cancelled'>('running');
  const [checkedCount, setCheckedCount] = useState(0);
  const [results, setResults] = useState<ScanResult[]>([]);

  useEffect(() => {
    if (status !== 'running') return;
    const controller = new AbortController();

    function addResult(result: ScanResult): void {
      setResults((current) => sortBy([...current, result], [({ ip }) => getNaturalSortKey(ip)]));
      updateLastSeen(result);
    }

    const listener = { onResult: addResult, onProgress: setCheckedCount };
    void scanLan(phoneIp, controller.signal, listener).then(() => {
      if (!controller.signal.aborted) setStatus('finished');
    });
    return () => controller.abort();
  }, [phoneIp, status]);

  function restartScan(): void {
    setResults([]);
    setCheckedCount(0);
    setStatus('running');
  }

  return { status, checkedCount, results, restartScan, cancelScan: () => setStatus('cancelled') };
}
