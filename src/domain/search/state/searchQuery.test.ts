import { findTownByName } from '../../places/towns';
import { createQuery, isQueryTooLong, resolveQuery } from './searchQuery';

describe('resolveQuery', () => {
  test('combines typed and selected filters', () => {
    expect(
      resolveQuery(createQuery('bicykel do 300', { category: 'sport' })),
    ).toMatchObject({
      text: 'bicykel',
      maxPriceCents: 30000,
      category: 'sport',
    });
  });

  test('prefers a typed filter to a selected one', () => {
    const query = createQuery('bicykel do 300', { maxPriceCents: 10000 });

    expect(resolveQuery(query).maxPriceCents).toBe(30000);
  });

  test('gives a typed town a radius of 25 km', () => {
    expect(resolveQuery(createQuery('bicykel pri ziline'))).toMatchObject({
      town: { name: 'Žilina' },
      radiusKm: 25,
    });
  });

  test('applies a selected radius to a typed town', () => {
    const query = createQuery('bicykel pri ziline', { radiusKm: 5 });

    expect(resolveQuery(query).radiusKm).toBe(5);
  });

  test('leaves a selected town without a radius nationwide', () => {
    const query = createQuery('bicykel', { town: findTownByName('Žilina') });

    expect(resolveQuery(query).radiusKm).toBeNull();
  });

  test.each(['', '   ', '🚲🚲', '?!', 'hľadám', 'велосипед'])(
    'finds no search text in %j',
    raw => {
      expect(resolveQuery(createQuery(raw)).text).toBe('');
    },
  );
});

describe('isQueryTooLong', () => {
  test.each([
    [200, false],
    [201, true],
  ])('for %i characters is %s', (length, expected) => {
    expect(isQueryTooLong('a'.repeat(length))).toBe(expected);
  });
});
