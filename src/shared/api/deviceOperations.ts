import { z } from 'zod';

import { rightsSchema } from '../rights';
import { identifierSchema } from '../validation/identifier';
import { labelSchema } from '../validation/label';
import { deviceNameSchema } from '../validation/text';
import { defineOperation } from './defineOperation';
import { deviceIdsSchema, documentIdSchema, userIdSchema } from './ids';

export const DEVICE_ERROR_CODES = [
  'already-owned',
  'wrong-key',
  'unknown-serial',
  'same-unit',
  'not-owner',
  'not-guest',
  'account-not-found',
  'self-share',
  'expiry-in-past',
] as const;

const MAX_SHARE_DURATION_MS = 366 * 24 * 60 * 60 * 1000;
const MAX_SHARE_TIME = Date.UTC(2200, 0);

/** A duration counts from the server's clock, so a wrong phone clock cannot change it. */
const shareExpirySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('never') }),
  z.object({ type: z.literal('after'), durationMs: z.int().positive().max(MAX_SHARE_DURATION_MS) }),
  z.object({ type: z.literal('at'), time: z.int().positive().max(MAX_SHARE_TIME) }),
]);

export const shareRequestSchema = z.object({
  identifier: identifierSchema,
  rights: rightsSchema,
  expiry: shareExpirySchema.default({ type: 'never' }),
});

const bulkActionSchema = z.discriminatedUnion('type', [
  shareRequestSchema.extend({ type: z.literal('share') }),
  z.object({ type: z.literal('transfer'), guestId: userIdSchema }),
  z.object({ type: z.literal('release') }),
  z.object({ type: z.literal('delete') }),
  z.object({ type: z.literal('push'), pushEnabled: z.boolean() }),
]);

const bulkResultSchema = z.object({
  deviceId: documentIdSchema,
  /** Null if the action succeeded on this device. */
  error: z.enum([...DEVICE_ERROR_CODES, 'internal']).nullable(),
});

export type ShareExpiry = z.infer<typeof shareExpirySchema>;
export type ShareRequest = z.infer<typeof shareRequestSchema>;
export type BulkAction = z.infer<typeof bulkActionSchema>;
export type BulkResult = z.infer<typeof bulkResultSchema>;

/** Defines a change of one device, whose input is `deviceId` and `fields`. */
function defineDeviceMutation<Fields extends z.ZodRawShape>(fields: Fields) {
  return defineOperation({
    access: 'member',
    deduplicated: true,
    input: z.object({ deviceId: documentIdSchema, ...fields }),
    output: z.void(),
  });
}

export const deviceOperations = {
  addDevice: defineOperation({
    access: 'member',
    deduplicated: true,
    input: labelSchema.extend({ name: deviceNameSchema }),
    /** `alreadyAdded` is true if the caller owned the unit before this call. */
    output: z.object({ deviceId: documentIdSchema, alreadyAdded: z.boolean() }),
  }),
  replaceDevice: defineDeviceMutation(labelSchema.shape),
  transferDevice: defineDeviceMutation({ guestId: userIdSchema }),
  deleteDevice: defineDeviceMutation({}),
  unpinDevice: defineDeviceMutation({}),
  shareDevice: defineDeviceMutation(shareRequestSchema.shape),
  /** An omitted `rights` or `expiry` stays unchanged. */
  updateShare: defineDeviceMutation({
    guestId: userIdSchema,
    rights: rightsSchema.optional(),
    expiry: shareExpirySchema.optional(),
  }),
  removeGuest: defineDeviceMutation({ guestId: userIdSchema }),
  releaseDevice: defineDeviceMutation({}),
  leaveDevice: defineDeviceMutation({}),
  runBulkAction: defineOperation({
    access: 'member',
    deduplicated: true,
    input: z.object({ deviceIds: deviceIdsSchema, action: bulkActionSchema }),
    output: z.object({ results: z.array(bulkResultSchema) }),
  }),
};
