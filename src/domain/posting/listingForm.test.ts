import { buildListing } from '../../../test/support/listingBuilders';
import {
  buildListingLocation,
  convertToFormValues,
  listingFormSchema,
} from './listingForm';

const parseForm = overrides =>
  listingFormSchema.safeParse({
    ...convertToFormValues(buildListing()),
    ...overrides,
  });

const listErrors = overrides =>
  (parseForm(overrides).error?.issues ?? []).map(({ message }) =>
    message.replace('posting:validation.', ''),
  );

it.each([2525, 1, 5, 1000, 1050, 100_000, 150_001, 999_999_900])(
  'keeps a price of %i cents through an untouched edit',
  priceCents => {
    const values = convertToFormValues(buildListing({ priceCents }));
    expect(listingFormSchema.parse(values).priceCents).toBe(priceCents);
  },
);

it.each([
  ['title.tooShort', { title: ' Stôl   ' }],
  ['title.tooLong', { title: 'a'.repeat(81) }],
  ['priceText.empty', { priceText: ' ' }],
  ['priceText.notANumber', { priceText: 'dohodou' }],
  ['priceText.tooLow', { priceText: '0' }],
  ['priceText.tooHigh', { priceText: '10 000 000' }],
  ['location.empty', { location: null }],
  ['category.empty', { category: null }],
  ['condition.empty', { condition: null }],
  ['description.tooLong', { description: 'a'.repeat(4001) }],
])('reports %s', (expectedError, overrides) => {
  expect(listErrors(overrides)).toEqual([expectedError]);
});

it('reports every invalid field at once', () => {
  expect(listErrors({ title: '', priceText: '', category: null })).toEqual([
    'title.tooShort',
    'priceText.empty',
    'category.empty',
  ]);
});

it('accepts an animal without a condition', () => {
  expect(listErrors({ category: 'animals', condition: null })).toEqual([]);
});

it('ignores the typed price of a giveaway', () => {
  const { data } = parseForm({ isGiveaway: true, priceText: '20' });
  expect(data.priceCents).toBeNull();
});

it('collapses the white space of a pasted title', () => {
  const { data } = parseForm({ title: ' Detský \n kočík ' });
  expect(data.title).toBe('Detský kočík');
});

it('rounds the device position to 0.01 degrees', () => {
  const town = {
    name: 'Žilina',
    district: 'Žilina',
    lat: 49.22315,
    lng: 18.73941,
  };
  expect(buildListingLocation(town)).toEqual({
    town: 'Žilina',
    lat: 49.22,
    lng: 18.74,
  });
});
