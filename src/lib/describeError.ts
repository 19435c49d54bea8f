import type { TFunction } from 'i18next';

import { AppError } from '@/shared/errors';

/** Returns the message that the user sees for `error`. */
export function describeError(error: unknown, t: TFunction): string {
  if (!(error instanceof AppError)) return t('errors.internal');
  const retryAfterMinutes = Math.ceil(Number(error.params.retryAfterSeconds ?? 60) / 60);
  return t(`errors.${error.code}`, { replace: { ...error.params, retryAfterMinutes } });
}

/** Logs an error that `describeError` can describe only in general terms. */
export function reportUnexpectedError(error: unknown): void {
  if (!(error instanceof AppError) || error.code === 'internal') console.error(error);
}
