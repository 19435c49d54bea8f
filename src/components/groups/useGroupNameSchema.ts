import { useTranslation } from 'react-i18next';

import { groupNameSchema } from '@/shared/validation/text';
import { useGroupStore } from '@/stores/groupStore';

/** Also refuses the name of another group, since their filter chips would look the same. */
export function useGroupNameSchema(groupId: string) {
  const { t } = useTranslation();
  const groups = useGroupStore((state) => state.groups);
  const otherNames = groups
    .filter(({ id }) => id !== groupId)
    .map(({ name }) => name.toLowerCase());
  return groupNameSchema.refine(
    (name) => !otherNames.includes(name.toLowerCase()),
    t('groups.duplicateName'),
  );
}
