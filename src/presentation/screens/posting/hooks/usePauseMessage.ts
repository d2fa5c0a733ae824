import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useUser } from '../../../hooks/useUser';
import { formatRetryTime } from '../../../i18n/formatFailure';
import { useUserId } from '../../../store/sessionStore';

/** Returns the text that says when the member may publish again, or null when they are not paused. */
export const usePauseMessage = (): string | null => {
  const { t } = useTranslation('posting');
  const pausedUntil = useUser(useUserId()).data?.listingsPausedUntil ?? 0;
  const [now, setNow] = useState(Date.now);
  const isPaused = pausedUntil > now;

  useEffect(() => {
    if (!isPaused) {
      return;
    }
    const timer = setTimeout(
      () => setNow(pausedUntil),
      pausedUntil - Date.now(),
    );
    return () => clearTimeout(timer);
  }, [isPaused, pausedUntil]);

  return isPaused
    ? t('paused', { retryTime: formatRetryTime(pausedUntil) })
    : null;
};
