import type { controlOperations } from '@/shared/api/controlOperations';

import type { Handlers } from '../api/handler';

export const controlHandlers: Partial<Handlers<typeof controlOperations>> = {};
