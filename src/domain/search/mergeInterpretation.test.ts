import fc from 'fast-check';

import { CATEGORIES, CONDITIONS } from '../models/listing';
import { mergeInterpretation } from './mergeInterpretation';

const EMPTY_INTERPRETATION = {
  text: '',
  category: null,
  condition: null,
  minPriceCents: null,
  maxPriceCents: null,
  town: null,
};
const EMPTY_QUERY = {
  ...EMPTY_INTERPRETATION,
  freeOnly: false,
  radiusKm: null,
};

const mergeFields = (parsedFields, interpretedFields) =>
  mergeInterpretation(
    { ...EMPTY_QUERY, ...parsedFields },
    { ...EMPTY_INTERPRETATION, ...interpretedFields },
  );

it('takes the reworded text', () => {
  expect(
    mergeFields({ text: 'niečo na sedenie' }, { text: 'kreslo' }).text,
  ).toBe('kreslo');
});

it('keeps the parsed text when the interpretation has none', () => {
  expect(mergeFields({ text: 'kreslo' }, { text: ' ' }).text).toBe('kreslo');
});

it('fills empty fields', () => {
  const fields = {
    category: 'sport',
    condition: 'used',
    minPriceCents: 100,
    maxPriceCents: 200,
    town: 'Žilina',
  };
  expect(mergeFields({}, fields)).toEqual({ ...EMPTY_QUERY, ...fields });
});

it.each([
  ['a higher ceiling', { maxPriceCents: 300 }, { maxPriceCents: 500 }],
  [
    'a minimum above the parsed maximum',
    { maxPriceCents: 300 },
    { minPriceCents: 400 },
  ],
  [
    'a maximum below the parsed minimum',
    { minPriceCents: 300 },
    { maxPriceCents: 200 },
  ],
  ['a price for a giveaway search', { freeOnly: true }, { minPriceCents: 100 }],
  ['a condition for animals', { category: 'animals' }, { condition: 'new' }],
  ['a town for a radius around the user', { radiusKm: 10 }, { town: 'Nitra' }],
])('ignores %s', (_name, parsedFields, interpretedFields) => {
  expect(mergeFields(parsedFields, interpretedFields)).toEqual({
    ...EMPTY_QUERY,
    ...parsedFields,
  });
});

it('keeps every parsed filter for any interpretation', () => {
  const sharedFields = {
    text: fc.string(),
    category: fc.option(fc.constantFrom(...CATEGORIES)),
    condition: fc.option(fc.constantFrom(...CONDITIONS)),
    minPriceCents: fc.option(fc.integer({ min: 1, max: 1000 })),
    maxPriceCents: fc.option(fc.integer({ min: 1, max: 1000 })),
    town: fc.option(fc.constantFrom('Nitra', 'Žilina')),
  };
  const parsedQuery = fc.record({
    ...sharedFields,
    freeOnly: fc.boolean(),
    radiusKm: fc.option(fc.constantFrom(5, 50)),
  });
  fc.assert(
    fc.property(
      parsedQuery,
      fc.record(sharedFields),
      (parsed, interpretation) => {
        const parsedFilters = Object.entries(parsed).filter(
          ([name, value]) => name !== 'text' && value !== null,
        );
        expect(mergeInterpretation(parsed, interpretation)).toMatchObject(
          Object.fromEntries(parsedFilters),
        );
      },
    ),
    { seed: 1, numRuns: 300 },
  );
});
