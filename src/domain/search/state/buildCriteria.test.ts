import { buildCriteria } from './buildCriteria';
import { createQuery, resolveQuery } from './searchQuery';

const BRATISLAVA = { lat: 48.148, lng: 17.107 };

const resolveRaw = raw => resolveQuery(createQuery(raw));

test('a radius is measured from the user', () => {
  expect(buildCriteria(resolveRaw('stôl do 10 km'), BRATISLAVA)).toMatchObject({
    origin: BRATISLAVA,
    radiusKm: 10,
  });
});

test('a town in the query replaces the origin of the user', () => {
  const { origin } = buildCriteria(resolveRaw('stôl pri ziline'), BRATISLAVA);

  expect(origin?.lat).toBeCloseTo(49.22, 1);
});

test('a radius without an origin is off', () => {
  expect(buildCriteria(resolveRaw('stôl do 10 km'), null).radiusKm).toBeNull();
});

test('nearest without an origin sorts by newest', () => {
  expect(
    buildCriteria({ ...resolveRaw('stôl'), sort: 'nearest' }, null).sort,
  ).toBe('newest');
});

test('a search without distances does not depend on the origin', () => {
  expect(buildCriteria(resolveRaw('stôl'), BRATISLAVA).origin).toBeNull();
});

test('GPS noise of 10 m gives equal criteria', () => {
  const query = resolveRaw('stôl do 10 km');

  expect(buildCriteria(query, { ...BRATISLAVA, lat: 48.1481 })).toEqual(
    buildCriteria(query, BRATISLAVA),
  );
});
