import { z } from 'zod';

import { MONITOR_LAYOUTS } from '@/monitor/gridLayout';

import { defineSavedValue } from '../storage/savedValue';

const monitorConfigSchema = z.object({ layout: z.enum(MONITOR_LAYOUTS) });

export type MonitorConfig = z.infer<typeof monitorConfigSchema>;

export const savedMonitorConfig = defineSavedValue('monitorConfig', monitorConfigSchema);
