import { z } from 'zod';

export const MAX_DEVICES_PER_CALL = 500;

export const documentIdSchema = z.uuid();
export const userIdSchema = z.string().regex(/^[A-Za-z\d-]{1,128}$/);
export const deviceIdsSchema = z.array(documentIdSchema).min(1).max(MAX_DEVICES_PER_CALL);
