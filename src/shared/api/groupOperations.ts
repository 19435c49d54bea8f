import { z } from 'zod';

import { defineOperation } from './defineOperation';
import { deviceIdsSchema, documentIdSchema } from './ids';

export const GROUP_ERROR_CODES = ['group-not-found'] as const;

const membersSchema = z.object({ groupId: documentIdSchema, deviceIds: deviceIdsSchema });

export const groupOperations = {
  addGroupMembers: defineOperation({
    access: 'member',
    input: membersSchema,
    /** The devices that were not added because the caller has no access to them. */
    output: z.object({ skippedDeviceIds: z.array(documentIdSchema) }),
  }),
  removeGroupMembers: defineOperation({ access: 'member', input: membersSchema, output: z.void() }),
  deleteGroup: defineOperation({
    access: 'member',
    deduplicated: true,
    input: z.object({ groupId: documentIdSchema }),
    output: z.void(),
  }),
};
