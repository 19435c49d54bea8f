import type { TFunction } from 'i18next';

import { describeError } from '@/lib/describeError';
import {
  isPasswordFailure,
  isServerOutage,
  type ConnectionFailure,
} from '@/monitor/connectionFailure';
import { RETRY_DELAYS_MS, type ConnectionState } from '@/monitor/panelConnection';
import type { Tone } from '@/theme/colorSchemes';

import type { ViewerNotice, ViewerStatus } from './viewerContent';

const STATUS_TONES: Record<ConnectionState['status'], Tone> = {
  connecting: 'muted',
  live: 'success',
  stale: 'warning',
  closed: 'muted',
  error: 'danger',
};

interface ConnectionActions {
  reconnect: () => void;
  /** Only for a local panel: the user never sees or types the password of a cloud panel. */
  enterPassword?: () => void;
}

export function getConnectionStatus(state: ConnectionState, t: TFunction): ViewerStatus {
  const { status, retryNumber } = state;
  if (status !== 'connecting' || retryNumber === 0) {
    return { label: t(`monitor.status.${status}`), tone: STATUS_TONES[status] };
  }
  const label = t('monitor.status.retrying', { retryNumber, retryCount: RETRY_DELAYS_MS.length });
  return { label, tone: 'warning' };
}

function describeFailure(failure: ConnectionFailure, isLocal: boolean, t: TFunction) {
  const { reason, cause } = failure;
  if (reason === 'noAccess' && !isServerOutage(cause)) {
    return { title: t('monitor.failure.noAccess.title'), message: describeError(cause, t) };
  }
  const key = isPasswordFailure(failure) && !isLocal ? 'passwordRefused' : reason;
  return { title: t(`monitor.failure.${key}.title`), message: t(`monitor.failure.${key}.message`) };
}

export function getConnectionNotice(
  { status, failure }: ConnectionState,
  { reconnect, enterPassword }: ConnectionActions,
  t: TFunction,
): ViewerNotice | null {
  if (status === 'closed')
    return { actions: [{ label: t('monitor.connect'), onPress: reconnect }] };
  if (!failure) return null;

  const texts = describeFailure(failure, !!enterPassword, t);
  if (status !== 'error') return { banner: { tone: 'warning', ...texts } };
  const action =
    enterPassword && isPasswordFailure(failure)
      ? { label: t('monitor.password.enter'), onPress: enterPassword }
      : { label: t('common.retry'), onPress: reconnect };
  return { banner: { tone: 'danger', ...texts }, actions: [action] };
}
