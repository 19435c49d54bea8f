import { z } from 'zod';

/** Each field has a strict pattern: the SDK would accept a URL in `region` and send calls there. */
export const firebaseConfigSchema = z.object({
  projectId: z.string().regex(/^[a-z][a-z\d-]{4,28}[a-z\d]$/),
  apiKey: z.string().regex(/^[\w-]{8,64}$/),
  appId: z.string().regex(/^\d+:\d+:(web|android|ios):[\da-f]+$/),
  region: z.string().regex(/^[a-z]+-[a-z]+\d+$/),
});

export type FirebaseConfig = z.infer<typeof firebaseConfigSchema>;

/** The body of `GET /health`. */
export const healthSchema = z.object({
  service: z.literal('panelhand'),
  apiVersion: z.literal(1),
  firebase: firebaseConfigSchema,
});

export type Health = z.infer<typeof healthSchema>;
