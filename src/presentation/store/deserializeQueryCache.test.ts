import { deserializeQueryCache } from './deserializeQueryCache';

const getRestoredStates = states => {
  const queries = states.map((state, index) => ({
    queryKey: ['blockedUserIds', `user${index}`],
    meta: { isPersisted: true },
    state: { dataUpdatedAt: 1, isInvalidated: false, ...state },
  }));
  const text = JSON.stringify({
    buster: '1',
    timestamp: 1,
    clientState: { queries },
  });
  return deserializeQueryCache(text).clientState.queries.map(
    query => query.state,
  );
};

it('keeps an intact query beside damaged ones', () => {
  const states = getRestoredStates([{ data: 7 }, {}, { data: ['boris'] }]);
  expect(states.map(state => state.data)).toEqual([['boris']]);
});

it('restores a query whose refetch failed without its error', () => {
  const [state] = getRestoredStates([
    { data: [], status: 'error', error: { code: 'offline' } },
  ]);
  expect(state).toMatchObject({ status: 'success', error: null });
});
