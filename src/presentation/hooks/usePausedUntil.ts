import { useEffect, useState } from 'react';

import { useUserId } from '../store/sessionStore';
import { useUser } from './useUser';

/** Returns when the member's pause ends, or null while none is in effect. */
export const usePausedUntil = (
  pauseField:
    'listingsPausedUntil' | 'conversationsPausedUntil' | 'reportsPausedUntil',
): number | null => {
  const pausedUntil = useUser(useUserId()).data?.[pauseField] ?? 0;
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

  return isPaused ? pausedUntil : null;
};
