import type { accountOperations } from '@/shared/api/accountOperations';

import type { Handlers } from '../api/handler';

export const accountHandlers: Partial<Handlers<typeof accountOperations>> = {};
