import type { groupOperations } from '@/shared/api/groupOperations';

import type { Handlers } from '../api/handler';

export const groupHandlers: Partial<Handlers<typeof groupOperations>> = {};
