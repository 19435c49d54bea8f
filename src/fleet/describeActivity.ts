import type { TFunction } from 'i18next';

import type { TimeFormatter } from '@/lib/formatTime';
import type { Activity } from '@/shared/documents/activity';

import { describeRights } from './guestRights';

const TYPES_WITH_SUBJECT: Activity['type'][] = [
  'transferred',
  'shared',
  'shareChanged',
  'guestRemoved',
  'guestLeft',
  'shareExpired',
  'tookOver',
];

function describeDetails(entry: Activity, t: TFunction, formatter: TimeFormatter): string {
  switch (entry.type) {
    case 'added':
      return t('activity.details.serial', { serial: entry.serial });
    case 'replaced':
      return t('activity.details.serialChange', {
        previousSerial: entry.previousSerial,
        serial: entry.serial,
      });
    case 'operated':
      return t('activity.details.duration', {
        duration: formatter.formatDuration(entry.durationMs),
      });
    case 'shared':
    case 'shareChanged': {
      const rights = describeRights(entry.rights, t);
      if (entry.expiresAt === null) return rights;
      return t('activity.details.rightsUntil', {
        rights,
        time: formatter.formatDateTime(entry.expiresAt),
      });
    }
    default:
      return '';
  }
}

/** Returns the texts of a log entry. `actor`, `subject` and `details` are empty if it has none. */
export function describeActivity(entry: Activity, t: TFunction, formatter: TimeFormatter) {
  const { type, actorName, subjectName } = entry;
  const deletedAccount = t('activity.deletedAccount');
  const actor = type === 'shareExpired' ? '' : (actorName ?? deletedAccount);
  const subject = TYPES_WITH_SUBJECT.includes(type) ? (subjectName ?? deletedAccount) : '';
  return {
    actor,
    subject,
    label: t(`activity.events.${type}.label`),
    sentence: t(`activity.events.${type}.sentence`, { actor, subject }),
    details: describeDetails(entry, t, formatter),
  };
}
