import fc from 'fast-check';

import { CATEGORIES, CONDITIONS } from '../../models/listing';
import { findTownByName } from '../../places/towns';
import { changeFilters, listParts, removePart } from './searchParts';
import { createQuery, resolveQuery } from './searchQuery';

const PROPERTY_OPTIONS = { seed: 3, numRuns: 150 };

const rawArbitrary = fc
  .shuffledSubarray([
    'hľadám',
    'horský bicykel',
    'od 50 eur',
    'do 300e',
    'zánovný',
    'pri Žiline',
    'do 30 km',
    'zadarmo',
    'elektronika',
  ])
  .map(phrases => phrases.join(' '));

const filtersArbitrary = fc
  .record({
    category: fc.constantFrom(null, ...CATEGORIES),
    minPriceCents: fc.constantFrom(null, 990, 5000),
    maxPriceCents: fc.constantFrom(null, 30000, 45050),
    condition: fc.constantFrom(null, ...CONDITIONS),
    freeOnly: fc.boolean(),
    includeFree: fc.boolean(),
    town: fc.constantFrom(
      null,
      findTownByName('Žilina'),
      findTownByName('Nitra'),
    ),
    radiusKm: fc.constantFrom(null, 25, 30),
  })
  .filter(({ freeOnly, includeFree }) => !(freeOnly && includeFree));

describe('listParts', () => {
  test('lists the text first, and a town with its radius as one part', () => {
    const query = createQuery('bicykel do 300e pri ziline do 10 km');

    expect(listParts(resolveQuery(query))).toEqual([
      'text',
      'maxPrice',
      'area',
    ]);
  });
});

describe('removePart', () => {
  test('removes the wording of a typed part', () => {
    const query = createQuery('bicykel do 300e pri ziline');

    expect(removePart(query, 'maxPrice').raw).toBe('bicykel pri ziline');
  });

  test('removes exactly one part of any query', () => {
    fc.assert(
      fc.property(rawArbitrary, filtersArbitrary, (raw, filters) => {
        const query = createQuery(raw, filters);
        const parts = listParts(resolveQuery(query));
        for (const removedPart of parts) {
          expect(
            listParts(resolveQuery(removePart(query, removedPart))),
          ).toEqual(parts.filter(part => part !== removedPart));
        }
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('changeFilters', () => {
  test('keeps the wording of unchanged parts', () => {
    const query = createQuery('bicykel do 300e pri ziline');

    expect(
      changeFilters(query, { maxPriceCents: 30000, category: 'sport' }).raw,
    ).toBe(query.raw);
  });

  test('keeps a typed town as the origin of a nationwide search', () => {
    const query = changeFilters(createQuery('bicykel pri ziline'), {
      radiusKm: null,
    });

    expect(resolveQuery(query)).toMatchObject({
      town: { name: 'Žilina' },
      radiusKm: null,
    });
  });

  test('gives any query the requested filters and keeps its text', () => {
    fc.assert(
      fc.property(
        rawArbitrary,
        filtersArbitrary,
        filtersArbitrary,
        (raw, initialFilters, expectedFilters) => {
          const query = createQuery(raw, initialFilters);

          expect(resolveQuery(changeFilters(query, expectedFilters))).toEqual({
            ...resolveQuery(query),
            ...expectedFilters,
          });
        },
      ),
      PROPERTY_OPTIONS,
    );
  });
});
