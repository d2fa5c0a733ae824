import { createQuery } from './searchQuery';
import {
  createSearchState,
  reduceSearchState,
  type SearchAction,
} from './searchState';

const SUBMITTED_RAW = 'niečo na spanie do 200';
const SUBMIT: SearchAction = { type: 'submitText', raw: SUBMITTED_RAW };
const REWORD: SearchAction = {
  type: 'applyRewording',
  submittedRaw: SUBMITTED_RAW,
  rewordedRaw: 'posteľ do 200 €',
};

const runActions = (...actions: SearchAction[]) =>
  actions.reduce(reduceSearchState, createSearchState(createQuery('')));

test('typing keeps the selected filters and the sort order', () => {
  const { query } = runActions(
    { type: 'changeFilters', changes: { category: 'sport' } },
    { type: 'changeSort', sort: 'priceAscending' },
    { type: 'typeText', raw: 'lyže' },
  );

  expect(query).toMatchObject({
    selectedFilters: { category: 'sport' },
    sort: 'priceAscending',
  });
});

test('removing a part updates the input text', () => {
  const state = runActions(
    { type: 'typeText', raw: 'lyže do 200' },
    { type: 'removePart', part: 'maxPrice' },
  );

  expect(state.inputText).toBe('lyže');
});

test('a rewording changes the query but not the input text', () => {
  expect(runActions(SUBMIT, REWORD)).toMatchObject({
    query: { raw: 'posteľ do 200 €' },
    inputText: SUBMITTED_RAW,
  });
});

test.each<SearchAction>([
  { type: 'typeText', raw: 'lampa' },
  { type: 'submitText', raw: 'lampa' },
  { type: 'changeFilters', changes: { category: 'kids' } },
])('a rewording that arrives after $type is dropped', action => {
  expect(runActions(SUBMIT, action, REWORD)).toEqual(
    runActions(SUBMIT, action),
  );
});

test('undoing a rewording restores the query without submitting it again', () => {
  expect(runActions(SUBMIT, REWORD, { type: 'undoRewording' })).toMatchObject({
    query: { raw: SUBMITTED_RAW },
    trigger: 'selection',
  });
});
