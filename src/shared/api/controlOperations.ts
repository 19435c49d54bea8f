import { z } from 'zod';

import { CONTROL_REQUEST_STATUSES } from '../documents/vncSession';
import { serialSchema } from '../validation/label';
import { defineOperation } from './defineOperation';
import { documentIdSchema, userIdSchema } from './ids';

export const CONTROL_ERROR_CODES = [
  'unit-replaced',
  'vnc-not-reported',
  'no-view-password',
  'control-already-requested',
] as const;

/** A lease is void this long after its last renewal. */
export const LEASE_DURATION_MS = 30_000;

/** `serial` names the unit that the phone connects to, which Replace may have changed since. */
const unitSchema = z.object({ deviceId: documentIdSchema, serial: serialSchema });

/** The phone picks a new `leaseId` for each lease, so a delayed call cannot affect a later one. */
const leaseSchema = unitSchema.extend({ leaseId: z.uuid() });

const vncAccessSchema = z.object({
  addresses: z.array(z.object({ host: z.string(), port: z.int() })),
  /** The RFB desktop name that the panel reported. */
  name: z.string(),
  password: z.string().nullable(),
});

const grantSchema = z.object({
  isGranted: z.literal(true),
  /** The user who is waiting for the holder's answer. */
  requester: z.object({ id: userIdSchema, name: z.string() }).nullable(),
});

const refusalSchema = z.object({
  isGranted: z.literal(false),
  /** The status of the caller's own request, if there is one. */
  requestStatus: z.enum(CONTROL_REQUEST_STATUSES).nullable(),
});

const renewalRefusalSchema = z.object({
  isGranted: z.literal(false),
  reason: z.enum(['expired', 'takenOver']),
});

export const controlOperations = {
  getVncAccess: defineOperation({ access: 'member', input: unitSchema, output: vncAccessSchema }),
  acquireControl: defineOperation({
    access: 'member',
    input: leaseSchema,
    output: z.union([grantSchema, refusalSchema]),
  }),
  renewControl: defineOperation({
    access: 'member',
    input: leaseSchema,
    output: z.union([grantSchema, renewalRefusalSchema]),
  }),
  /** Also gives control: the unit stays reserved for a user whose request is pending. */
  releaseControl: defineOperation({ access: 'member', input: leaseSchema, output: z.void() }),
  requestControl: defineOperation({ access: 'member', input: unitSchema, output: z.void() }),
  withdrawControlRequest: defineOperation({
    access: 'member',
    input: unitSchema,
    output: z.void(),
  }),
  declineControlRequest: defineOperation({
    access: 'member',
    input: leaseSchema.extend({ requesterId: userIdSchema }),
    output: z.void(),
  }),
  takeOverControl: defineOperation({ access: 'member', input: unitSchema, output: z.void() }),
};
