import throttle from 'lodash.throttle';
import { useEffect, useMemo, useState } from 'react';

import { isInputIncomplete } from '../../../../domain/search/state/incompleteInput';
import type { SearchState } from '../../../../domain/search/state/searchState';

const THROTTLE_INTERVAL_MS = 400;
/** Longer than the interval, so that no throttled update follows it. */
const TYPING_TIMEOUT_MS = 500;

interface ThrottledState {
  throttledState: SearchState;
  /** True until `TYPING_TIMEOUT_MS` after the last keystroke. */
  isTyping: boolean;
}

/**
 * Follows keystrokes on a trailing throttle, and every other action at once.
 * Incomplete input waits until typing stops, because each search is billed.
 */
export const useThrottledState = (state: SearchState): ThrottledState => {
  const [delayedState, setDelayedState] = useState(state);
  const [idleState, setIdleState] = useState(state);
  const scheduleState = useMemo(
    () =>
      throttle(
        (typedState: SearchState): void => {
          if (!isInputIncomplete(typedState.query.raw)) {
            setDelayedState(typedState);
          }
        },
        THROTTLE_INTERVAL_MS,
        { leading: false },
      ),
    [],
  );
  const isTyping = state.trigger === 'keystroke' && state !== idleState;

  useEffect(() => {
    if (!isTyping) {
      scheduleState.cancel();
      setDelayedState(state);
      return;
    }
    scheduleState(state);
    const timer = setTimeout(() => setIdleState(state), TYPING_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [state, isTyping, scheduleState]);
  useEffect(() => () => scheduleState.cancel(), [scheduleState]);

  return { throttledState: isTyping ? delayedState : state, isTyping };
};
