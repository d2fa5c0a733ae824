import { type ReactNode, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  isQueryTooLong,
  type SearchQuery,
} from '../../../../domain/search/state/searchQuery';
import { Deferred } from '../../../components/common/Deferred';
import { Notice } from '../../../components/common/Notice';
import { Screen } from '../../../components/common/Screen';
import { GUTTER } from '../../../theme/metrics';
import { useResolvedSearch } from '../hooks/useResolvedSearch';
import { useSearchState } from '../hooks/useSearchState';
import { useThrottledState } from '../hooks/useThrottledState';
import { Completions } from './Completions';
import { QueryChips } from './QueryChips';
import { ResultList } from './ResultList';
import { SearchBar } from './SearchBar';
import { SearchStart } from './SearchStart';
import { SearchToolbar } from './SearchToolbar';

interface Props {
  initialQuery: SearchQuery;
}

export const SearchView = ({ initialQuery }: Props): ReactNode => {
  const { t } = useTranslation('search');
  const { state, dispatch } = useSearchState(initialQuery);
  const { throttledState, isTyping } = useThrottledState(state);
  const search = useResolvedSearch(state);
  const throttledSearch = useResolvedSearch(throttledState);
  const { inputText, trigger, isSearchable } = search;
  const deferredInputText = useDeferredValue(inputText);
  const [isInitiallyEmpty] = useState(!isSearchable);
  const areResultsStale = search.criteriaKey !== throttledSearch.criteriaKey;

  const getInputProblem = (): string | null => {
    if (isQueryTooLong(inputText)) {
      return t('input.tooLong');
    }
    return trigger === 'submit' && !isSearchable ? t('input.noWords') : null;
  };
  const inputProblem = getInputProblem();

  return (
    <Screen
      header={
        <SearchBar
          inputText={inputText}
          autoFocus={isInitiallyEmpty}
          dispatch={dispatch}
        />
      }
    >
      {inputProblem !== null && (
        <Notice tone="warning" body={inputProblem} style={styles.notice} />
      )}
      <QueryChips query={search.resolvedQuery} dispatch={dispatch} />
      {trigger === 'keystroke' && (
        <Completions inputText={deferredInputText} dispatch={dispatch} />
      )}
      {isSearchable ? (
        <>
          <SearchToolbar search={search} dispatch={dispatch} />
          <View
            aria-hidden={areResultsStale}
            style={[styles.results, areResultsStale && styles.staleResults]}
          >
            {throttledSearch.isSearchable && (
              <ResultList
                key={throttledSearch.criteriaKey}
                search={throttledSearch}
                isTyping={isTyping}
                dispatch={dispatch}
              />
            )}
          </View>
        </>
      ) : (
        <Deferred>
          <SearchStart dispatch={dispatch} />
        </Deferred>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({
  notice: { marginHorizontal: GUTTER, marginTop: 6 },
  results: { flex: 1 },
  staleResults: { opacity: 0.25, pointerEvents: 'none' },
});
