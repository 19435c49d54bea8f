import { z } from 'zod';

/** A panel saved on this phone. Its `vncPassword` is in the secret store, under its `id`. */
export const localDeviceSchema = z.object({
  id: z.uuid(),
  name: z.string(),
  ip: z.string(),
  port: z.number(),
  lastSeen: z.number().nullable(),
});

export type LocalDevice = z.infer<typeof localDeviceSchema>;
export type LocalAddress = Pick<LocalDevice, 'ip' | 'port'>;

export function formatLocalAddress({ ip, port }: LocalAddress): string {
  return `${ip}:${port}`;
}

export function findByAddress(panels: LocalDevice[], { ip, port }: LocalAddress) {
  return panels.find((panel) => panel.ip === ip && panel.port === port);
}
