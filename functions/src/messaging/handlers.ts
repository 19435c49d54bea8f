import type { messagingOperations } from '@/shared/api/messagingOperations';

import type { Handlers } from '../api/handler';

export const messagingHandlers: Partial<Handlers<typeof messagingOperations>> = {};
