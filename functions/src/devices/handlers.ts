import type { deviceOperations } from '@/shared/api/deviceOperations';

import type { Handlers } from '../api/handler';

export const deviceHandlers: Partial<Handlers<typeof deviceOperations>> = {};
