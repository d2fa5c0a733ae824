import { MAX_CACHE_LENGTH, serializeQueryCache } from './serializeQueryCache';

const getSavedStates = states => {
  const client = { clientState: { queries: states.map(state => ({ state })) } };
  return JSON.parse(serializeQueryCache(client)).clientState.queries.map(
    query => query.state,
  );
};

it('saves only the first page of a list', () => {
  const [saved] = getSavedStates([
    { data: { pages: ['first', 'second'], pageParams: [null, 1] } },
  ]);
  expect(saved.data).toEqual({ pages: ['first'], pageParams: [null] });
});

it('drops the oldest queries past the size limit', () => {
  const data = 'x'.repeat(MAX_CACHE_LENGTH * 0.4);
  const saved = getSavedStates(
    [1, 3, 2].map(dataUpdatedAt => ({ data, dataUpdatedAt })),
  );
  expect(saved.map(state => state.dataUpdatedAt)).toEqual([3, 2]);
});
