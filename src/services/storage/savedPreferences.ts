import { z } from 'zod';

import { SORT_ORDERS } from '@/fleet/queryDevices';
import { LANGUAGES } from '@/shared/documents/user';

import { defineSavedValue } from './savedValue';

const preferencesSchema = z.object({
  appearance: z.enum(['system', 'dark', 'light']),
  language: z.enum(['system', ...LANGUAGES]),
  deviceSortOrder: z.enum(SORT_ORDERS).default('name'),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export const savedPreferences = defineSavedValue('preferences', preferencesSchema);
