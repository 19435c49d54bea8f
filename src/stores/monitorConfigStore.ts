import { create } from 'zustand';

import type { MonitorLayout } from '@/monitor/gridLayout';
import { savedMonitorConfig, type MonitorConfig } from '@/services/monitor/savedMonitorConfig';

export const useMonitorConfigStore = create<MonitorConfig>(() => ({ layout: 'grid4' }));

export async function loadMonitorConfig(): Promise<void> {
  useMonitorConfigStore.setState((await savedMonitorConfig.load()) ?? {});
}

export async function setMonitorLayout(layout: MonitorLayout): Promise<void> {
  useMonitorConfigStore.setState({ layout });
  await savedMonitorConfig.save({ layout });
}
