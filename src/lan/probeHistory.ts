/**
 * TigerVNC counts every connection without a sign-in, probes included, and blocks the source address
 * after five. So a scan probes a known server only twice, and then lists it from this history.
 */
import { groupBy } from 'es-toolkit';
import { z } from 'zod';

const MAX_PROBES_PER_SERVER = 2;
const HISTORY_RETENTION_MS = 12 * 60 * 60 * 1000;

/** One probe that an RFB server answered. */
export const probeRecordSchema = z.object({
  phoneIp: z.string(),
  ip: z.string(),
  respondedAt: z.number(),
});

export type ProbeRecord = z.infer<typeof probeRecordSchema>;

export function removeExpiredProbes(history: ProbeRecord[], now: number): ProbeRecord[] {
  return history.filter(({ respondedAt }) => Math.abs(now - respondedAt) < HISTORY_RETENTION_MS);
}

/** Returns the latest record of each server that `phoneIp` must not probe again. */
export function listExhaustedServers(history: ProbeRecord[], phoneIp: string): ProbeRecord[] {
  const ownRecords = history.filter((record) => record.phoneIp === phoneIp);
  return Object.values(groupBy(ownRecords, (record) => record.ip))
    .filter((records) => records.length >= MAX_PROBES_PER_SERVER)
    .flatMap((records) => records.slice(-1));
}
