import throttle from 'lodash.throttle';
import {
  type Dispatch,
  useCallback,
  useEffect,
  useMemo,
  useReducer,
  useState,
} from 'react';
import { Keyboard } from 'react-native';

import type { SearchQuery } from '../../../../domain/search/state/searchQuery';
import {
  createSearchState,
  reduceSearchState,
  type SearchAction,
  type SearchState,
} from '../../../../domain/search/state/searchState';
import { addRecentSearch } from '../searchHistoryStore';

const THROTTLE_INTERVAL_MS = 400;

export type SearchDispatch = Dispatch<SearchAction>;

interface SearchStateHandle {
  state: SearchState;
  /** Follows keystrokes on a trailing throttle, and every other action at once. */
  throttledState: SearchState;
  dispatch: SearchDispatch;
}

export const useSearchState = (
  initialQuery: SearchQuery,
): SearchStateHandle => {
  const [state, dispatchToReducer] = useReducer(
    reduceSearchState,
    createSearchState(initialQuery),
  );
  const [delayedState, setDelayedState] = useState(state);
  const scheduleState = useMemo(
    () => throttle(setDelayedState, THROTTLE_INTERVAL_MS, { leading: false }),
    [],
  );
  const isTyping = state.trigger === 'keystroke';

  useEffect(() => {
    scheduleState(state);
    if (!isTyping) {
      scheduleState.flush();
    }
  }, [state, isTyping, scheduleState]);
  useEffect(() => () => scheduleState.cancel(), [scheduleState]);

  const dispatch = useCallback((action: SearchAction): void => {
    if (action.type === 'submitText') {
      addRecentSearch(action.raw);
    }
    if (action.type === 'submitText' || action.type === 'openQuery') {
      Keyboard.dismiss();
    }
    dispatchToReducer(action);
  }, []);

  return { state, throttledState: isTyping ? delayedState : state, dispatch };
};
