import { filterFormSchema, getFilterFormValues } from './filterForm';
import { NO_FILTERS } from './searchQuery';

const parseForm = overrides =>
  filterFormSchema.safeParse({
    ...getFilterFormValues(NO_FILTERS),
    ...overrides,
  });

test.each([
  NO_FILTERS,
  { ...NO_FILTERS, minPriceCents: 2525, maxPriceCents: 150000 },
  { ...NO_FILTERS, freeOnly: true },
  { ...NO_FILTERS, includeFree: true, radiusKm: 30 },
])('an untouched form returns its filters (%#)', filters => {
  expect(filterFormSchema.parse(getFilterFormValues(filters))).toEqual(filters);
});

test.each([
  ['1 500', 150000],
  ['49,90 €', 4990],
  ['  ', null],
])('reads the maximum %j as %j', (maxPrice, expected) => {
  expect(parseForm({ maxPrice }).data?.maxPriceCents).toBe(expected);
});

test('a minimum of 0 is no bound', () => {
  expect(parseForm({ minPrice: '0' }).data?.minPriceCents).toBeNull();
});

test.each([
  [{ minPrice: 'lacno' }, 'minPrice', 'notANumber'],
  [{ maxPrice: '0' }, 'maxPrice', 'tooLow'],
  [{ maxPrice: '10000000' }, 'maxPrice', 'tooHigh'],
  [{ minPrice: '300', maxPrice: '100' }, 'minPrice', 'invertedRange'],
])('refuses %j on %s as %s', (values, field, errorKey) => {
  expect(parseForm(values).error?.issues).toMatchObject([
    { path: [field], message: `search:validation.${errorKey}` },
  ]);
});
