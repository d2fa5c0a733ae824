import { type Dispatch, useCallback, useReducer } from 'react';
import { Keyboard } from 'react-native';

import type { SearchQuery } from '../../../../domain/search/state/searchQuery';
import {
  createSearchState,
  reduceSearchState,
  type SearchAction,
  type SearchState,
} from '../../../../domain/search/state/searchState';
import { addRecentSearch } from '../searchHistoryStore';

export type SearchDispatch = Dispatch<SearchAction>;

export const useSearchState = (
  initialQuery: SearchQuery,
): { state: SearchState; dispatch: SearchDispatch } => {
  const [state, dispatchToReducer] = useReducer(
    reduceSearchState,
    createSearchState(initialQuery),
  );

  const dispatch = useCallback((action: SearchAction): void => {
    if (action.type === 'submitText') {
      addRecentSearch(action.raw);
    }
    if (action.type === 'submitText' || action.type === 'openQuery') {
      Keyboard.dismiss();
    }
    dispatchToReducer(action);
  }, []);

  return { state, dispatch };
};
