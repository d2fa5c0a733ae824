import { LIMITS } from '../../../../src/domain/models/limits';
import { CATEGORIES, CONDITIONS } from '../../../../src/domain/models/listing';
import { buildOwnerPhotoIds } from './listingFixtures';
import { buildMaximumRows, buildMinimumRows, buildText } from './ruleTables';

const buildTitle = length => ({ title: buildText(length) });
const buildPrice = priceCents => ({ priceCents });
const buildPhotos = count => ({ photoIds: buildOwnerPhotoIds(count) });

/** The field checks that a new listing and an edit share. */
export const LISTING_FIELD_ROWS = [
  ...buildMinimumRows('a title length', LIMITS.titleMinLength, buildTitle),
  ...buildMaximumRows('a title length', LIMITS.titleMaxLength, buildTitle),
  ['denies', 'a blank title', { title: ' '.repeat(10) }],
  ['allows', 'an empty description', { description: '' }],
  ['denies', 'a null description', { description: null }],
  ...buildMaximumRows(
    'a description length',
    LIMITS.descriptionMaxLength,
    length => ({ description: buildText(length) }),
  ),
  ...buildMaximumRows('a town length', LIMITS.townNameMaxLength, length => ({
    town: buildText(length),
  })),
  ['denies', 'an empty town', { town: '' }],

  ...CATEGORIES.map(category => [
    'allows',
    `category ${category}`,
    { category },
  ]),
  ['denies', 'an unknown category', { category: 'weapons' }],
  ...CONDITIONS.map(condition => [
    'allows',
    `condition ${condition}`,
    { condition },
  ]),
  ['denies', 'an unknown condition', { condition: 'mint' }],
  [
    'allows',
    'an animal without a condition',
    { category: 'animals', condition: null },
  ],
  ['denies', 'goods without a condition', { condition: null }],

  ...buildMinimumRows('a price', LIMITS.minPriceCents, buildPrice),
  ...buildMaximumRows('a price', LIMITS.maxPriceCents, buildPrice),
  ['denies', 'a fraction of a cent', { priceCents: 100.5 }],
  ['denies', 'a sale without a price', { priceCents: null }],
  ['allows', 'a giveaway', { isGiveaway: true, priceCents: null }],
  ['denies', 'a giveaway with a price', { isGiveaway: true }],

  ...buildMinimumRows('a photo count', 1, buildPhotos),
  ...buildMaximumRows('a photo count', LIMITS.maxPhotoCount, buildPhotos),
  ['denies', "another member's photo", { photoIds: ['owner_a', 'stranger_b'] }],
  [
    'denies',
    'a photo of a uid with the same prefix',
    { photoIds: ['owner2_a'] },
  ],
  ['denies', 'a repeated photo', { photoIds: ['owner_a', 'owner_a'] }],
  ['denies', 'two photo ids in one string', { photoIds: ['owner_a,owner_b'] }],
  ['denies', 'a path in a photo id', { photoIds: ['owner_a/../b'] }],
  ['denies', 'photo ids that are not a list', { photoIds: 'owner_a' }],

  ['allows', 'whole degrees', { lat: 49, lng: 21 }],
  [
    'allows',
    'rounded degrees that are inexact in binary',
    { lat: 48.15, lng: 17.1 },
  ],
  ['allows', 'a position abroad', { lat: -33.87, lng: -151.21 }],
  ['denies', 'an exact latitude', { lat: 49.2231 }],
  ['denies', 'an exact longitude', { lng: 18.740001 }],
  ['denies', 'a latitude out of range', { lat: 90.01 }],
  ['denies', 'a longitude out of range', { lng: -180.01 }],
  ['denies', 'a latitude of NaN', { lat: NaN }],

  ['denies', 'an AI flag that is not a boolean', { aiDescriptionUsed: 1 }],
  ['denies', 'another sellerId', { sellerId: 'stranger' }],
  ['denies', 'a chosen createdAt', { createdAt: new Date(0) }],
  ['denies', 'a chosen updatedAt', { updatedAt: new Date(0) }],
  ['denies', 'own search fields', { search: { keys: ['iphone'] } }],
  ['denies', 'a hiddenReason', { hiddenReason: 'other' }],
  ['denies', 'a featured flag', { featured: true }],
  ['denies', 'a promoted flag', { promoted: true }],
];
