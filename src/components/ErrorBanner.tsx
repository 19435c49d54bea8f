import { useTranslation } from 'react-i18next';

import { describeError } from '@/lib/describeError';
import { hasErrorCode } from '@/shared/errors';

import { Banner } from './Banner';

/** Shows the failure of an action. Renders nothing while `error` is null. */
export function ErrorBanner({ error }: { error: unknown }) {
  const { t } = useTranslation();
  if (!error) return null;
  const tone = hasErrorCode(error, 'not-confirmed') ? 'warning' : 'danger';
  return <Banner tone={tone} title={describeError(error, t)} />;
}
