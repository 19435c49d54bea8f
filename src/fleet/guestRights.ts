import type { TFunction } from 'i18next';

import type { Rights } from '@/shared/rights';

export const RIGHT_NAMES = ['canView', 'canOperate', 'canReceiveAlarms'] as const;

/** Operating needs the picture, so granting `canOperate` grants `canView`, and the reverse on revoking. */
export function setRight(rights: Rights, name: keyof Rights, isGranted: boolean): Rights {
  const changedRights = { ...rights, [name]: isGranted };
  if (name === 'canOperate' && isGranted) changedRights.canView = true;
  if (name === 'canView' && !isGranted) changedRights.canOperate = false;
  return changedRights;
}

export function describeRights(rights: Rights, t: TFunction): string {
  const labels = RIGHT_NAMES.filter((name) => rights[name]).map((name) =>
    t(`sharing.rights.${name}`),
  );
  return labels.length > 0 ? labels.join(t('common.listSeparator')) : t('sharing.rights.none');
}
