import type { alarmOperations } from '@/shared/api/alarmOperations';

import type { Handlers } from '../api/handler';

export const alarmHandlers: Partial<Handlers<typeof alarmOperations>> = {};
