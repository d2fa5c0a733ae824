import { useTranslation } from 'react-i18next';

import { usePausedUntil } from '../../../hooks/usePausedUntil';
import { formatRetryTime } from '../../../i18n/formatFailure';

/** Returns the text that says when the member may publish again, or null when they are not paused. */
export const usePauseMessage = (): string | null => {
  const { t } = useTranslation('posting');
  const pausedUntil = usePausedUntil('listingsPausedUntil');
  return pausedUntil === null
    ? null
    : t('paused', { retryTime: formatRetryTime(pausedUntil) });
};
