import type { groupOperations } from '@/shared/api/groupOperations';

import type { Handlers } from '../api/handler';
import { deleteGroup } from './deleteGroups';
import { addGroupMembers, removeGroupMembers } from './editMembers';

export const groupHandlers: Handlers<typeof groupOperations> = {
  addGroupMembers,
  removeGroupMembers,
  deleteGroup,
};
