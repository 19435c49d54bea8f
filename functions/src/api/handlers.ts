import type { Operations } from '@/shared/api/operations';

import { accountHandlers } from '../accounts/handlers';
import { alarmHandlers } from '../alarms/handlers';
import { controlHandlers } from '../control/handlers';
import { deviceHandlers } from '../devices/handlers';
import { groupHandlers } from '../groups/handlers';
import { messagingHandlers } from '../messaging/handlers';
import type { Handlers } from './handler';

export const handlers: Handlers<Operations> = {
  ...accountHandlers,
  ...deviceHandlers,
  ...groupHandlers,
  ...controlHandlers,
  ...alarmHandlers,
  ...messagingHandlers,
};
