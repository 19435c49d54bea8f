import type { TFunction } from 'i18next';

import type { Occupancy } from '@/monitor/occupancy';

import type { ViewerNotice, ViewerStatus } from './viewerContent';

export type Occupant = Occupancy['occupant'] | undefined;

export function getOccupancyStatus(occupant: Occupant, t: TFunction): ViewerStatus | null {
  if (!occupant) return null;
  return { label: t('monitor.occupied', { name: occupant.name }), tone: 'warning' };
}

export function getWatcherStatus(occupant: Occupant, t: TFunction): ViewerStatus {
  return getOccupancyStatus(occupant, t) ?? { label: t('monitor.watching'), tone: 'muted' };
}

export function getOperateNotice(openVnc: () => void, t: TFunction): ViewerNotice {
  return {
    actions: [{ label: t('monitor.operate'), icon: 'hand-left-outline', onPress: openVnc }],
  };
}

export function getViewOnlyNotice(t: TFunction): ViewerNotice {
  const title = t('monitor.viewOnly.title');
  return { banner: { tone: 'accent', title, message: t('monitor.viewOnly.message') } };
}
