import fc from 'fast-check';

import { queryArbitrary } from '../../../../test/support/wording';
import type { ParsedQuery } from '../../models/search';
import { parseQuery } from '../parseQuery';
import { removeQueryPart, type QueryPart } from './removeQueryPart';

describe('removeQueryPart', () => {
  test.each<[QueryPart, string, string]>([
    ['text', 'horský bicykel do 300e', 'do 300e'],
    ['category', 'nábytok IKEA', 'IKEA'],
    ['minPrice', 'hodinky nad 200 v Nitre', 'hodinky v Nitre'],
    ['maxPrice', 'hladam bajk do 300e pri ziline', 'hladam bajk pri ziline'],
    ['condition', 'bunda, ako nová, do 40 €', 'bunda, do 40 €'],
    ['freeOnly', 'darujem gauč za odvoz', 'gauč'],
    ['town', 'práčka do 25 km od Košíc', 'práčka do 25 km'],
    ['radius', 'kosačka Prešov +25km', 'kosačka Prešov'],
  ])(
    'removes the %s of %j and keeps the rest as typed',
    (part, raw, expected) => {
      expect(removeQueryPart(raw, part)).toBe(expected);
    },
  );

  test.each<[QueryPart, string]>([
    ['minPrice', 'gauč do 300 €'],
    ['maxPrice', 'gauč od 100 €'],
  ])('keeps the other bound of a range without its %s', (part, expected) => {
    expect(removeQueryPart('gauč 100-300', part)).toBe(expected);
  });

  test('returns the query unchanged when it lacks the part', () => {
    expect(removeQueryPart('gauč  do 200 ', 'town')).toBe('gauč  do 200 ');
  });

  test('rewords a town that depended on the removed radius', () => {
    expect(removeQueryPart('gauč do 30 km od Nitry', 'radius')).toBe(
      'gauč okolie Nitra',
    );
  });

  test('quotes text whose words would join into a filter', () => {
    expect(removeQueryPart('detské nové veci', 'condition')).toBe(
      '„detské veci“',
    );
  });

  test.each<[QueryPart, Partial<ParsedQuery>]>([
    ['text', { text: '' }],
    ['category', { category: null }],
    ['minPrice', { minPriceCents: null }],
    ['maxPrice', { maxPriceCents: null }],
    ['condition', { condition: null }],
    ['freeOnly', { freeOnly: false }],
    ['town', { town: null }],
    ['radius', { radiusKm: null }],
  ])('changes nothing but the %s of any query', (part, clearedField) => {
    fc.assert(
      fc.property(queryArbitrary, raw => {
        expect(parseQuery(removeQueryPart(raw, part))).toEqual({
          ...parseQuery(raw),
          ...clearedField,
        });
      }),
      { seed: 1, numRuns: 300 },
    );
  });
});
