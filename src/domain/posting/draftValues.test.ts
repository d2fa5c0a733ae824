import { buildDraft, STROLLER_TEXT } from '../../../test/support/draftBuilders';
import {
  getFormValues,
  listUnderstoodFields,
  recordSellerValue,
} from './draftValues';

const MARTIN = { town: 'Martin', lat: 49.07, lng: 18.92 };

const setField = (draft, name, value) =>
  recordSellerValue(draft, name, {
    ...getFormValues(draft, null),
    [name]: value,
  });

it('fills every field from the sentences', () => {
  expect(getFormValues(buildDraft(), null)).toEqual({
    title: 'Kočík Cybex Balios',
    priceText: '180',
    isGiveaway: false,
    location: { town: 'Trnava', lat: 48.38, lng: 17.59 },
    category: 'kids',
    condition: 'likeNew',
    description: STROLLER_TEXT,
  });
});

it('updates only the fields that the seller has not set', () => {
  const draft = {
    ...setField(buildDraft(), 'priceText', '150'),
    sellerText: 'Predám kočík Cybex Balios, 200 €, Nitra',
  };
  expect(getFormValues(draft, null)).toMatchObject({
    priceText: '150',
    location: { town: 'Nitra' },
  });
});

it('does not refill a field that the seller cleared', () => {
  const draft = setField(buildDraft(), 'description', '');
  expect(getFormValues(draft, null).description).toBe('');
});

it('keeps a typed price when the sentences become a giveaway', () => {
  const draft = {
    ...setField(buildDraft(), 'priceText', '150'),
    sellerText: 'Darujem kočík',
  };
  expect(getFormValues(draft, null).isGiveaway).toBe(false);
});

it('uses the last town when the sentences name none', () => {
  const draft = buildDraft({ sellerText: 'Predám kočík, 180 €' });
  expect(getFormValues(draft, MARTIN).location).toEqual(MARTIN);
});

it('prefers a town in the sentences to the last town', () => {
  expect(getFormValues(buildDraft(), MARTIN).location.town).toBe('Trnava');
});

it('lists only the fields that the sentences give', () => {
  expect(listUnderstoodFields('Predám kočík, 180 €')).toEqual([
    'title',
    'priceText',
    'category',
    'description',
  ]);
});
