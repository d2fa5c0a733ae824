import type { SortOrder } from '../../models/search';
import { changeFilters, removePart, type SearchPart } from './searchParts';
import type { SearchFilters, SearchQuery } from './searchQuery';

export interface SearchState {
  query: SearchQuery;
  /** What produced `query`. Only `submit` permits the AI fallback. */
  trigger: 'keystroke' | 'submit' | 'selection' | 'rewording';
  /** The content of the text box. Differs from `query.raw` only after a rewording. */
  inputText: string;
}

export type SearchAction =
  | { type: 'typeText'; raw: string }
  | { type: 'submitText'; raw: string }
  | { type: 'openQuery'; query: SearchQuery }
  | { type: 'removePart'; part: SearchPart }
  | { type: 'changeFilters'; changes: Partial<SearchFilters> }
  | { type: 'changeSort'; sort: SortOrder }
  | { type: 'applyRewording'; submittedRaw: string; rewordedRaw: string }
  | { type: 'undoRewording' };

export const createSearchState = (
  query: SearchQuery,
  trigger: SearchState['trigger'] = 'selection',
): SearchState => ({ query, trigger, inputText: query.raw });

export const reduceSearchState = (
  state: SearchState,
  action: SearchAction,
): SearchState => {
  const { query, trigger, inputText } = state;
  switch (action.type) {
    case 'typeText':
      return createSearchState({ ...query, raw: action.raw }, 'keystroke');
    case 'submitText':
      return createSearchState({ ...query, raw: action.raw }, 'submit');
    case 'openQuery':
      return createSearchState(action.query);
    case 'removePart':
      return createSearchState(removePart(query, action.part));
    case 'changeFilters':
      return createSearchState(changeFilters(query, action.changes));
    case 'changeSort':
      return createSearchState({ ...query, sort: action.sort });
    case 'applyRewording': {
      const isStale = trigger !== 'submit' || query.raw !== action.submittedRaw;
      const rewordedQuery = { ...query, raw: action.rewordedRaw };
      return isStale
        ? state
        : { query: rewordedQuery, trigger: 'rewording', inputText };
    }
    case 'undoRewording':
      return createSearchState({ ...query, raw: inputText });
  }
};
