import { z } from 'zod';

export const rightsSchema = z
  .object({ canView: z.boolean(), canOperate: z.boolean(), canReceiveAlarms: z.boolean() })
  .refine((rights) => rights.canView || !rights.canOperate, 'canOperate requires canView');

export type Rights = z.infer<typeof rightsSchema>;

export const ALL_RIGHTS: Rights = { canView: true, canOperate: true, canReceiveAlarms: true };
export const NO_RIGHTS: Rights = { canView: false, canOperate: false, canReceiveAlarms: false };

export function pickRights({ canView, canOperate, canReceiveAlarms }: Rights): Rights {
  return { canView, canOperate, canReceiveAlarms };
}
