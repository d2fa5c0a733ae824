import { buildPhotoId, createId } from '../../src/domain/models/ids';

export const buildListingContent = (sellerId, overrides = {}) => ({
  title: 'Horský bicykel Kellys',
  description: 'Jazdený dve sezóny, po servise.',
  category: 'sport',
  condition: 'used',
  isGiveaway: false,
  priceCents: 25000,
  photoIds: [buildPhotoId(sellerId, createId())],
  lat: 49.22,
  lng: 18.74,
  town: 'Žilina',
  aiDescriptionUsed: false,
  ...overrides,
});

/** Returns a domain Listing. */
export const buildListing = ({ sellerId = 'seller', ...overrides } = {}) => ({
  ...buildListingContent(sellerId),
  id: createId(),
  sellerId,
  status: 'active',
  hiddenReason: null,
  createdAt: Date.UTC(2027, 0, 1),
  updatedAt: Date.UTC(2027, 0, 1),
  ...overrides,
});

/** Returns the fields of a Firestore listing document, without `search`. */
export const buildListingDocument = ({
  sellerId = 'seller',
  ...overrides
} = {}) => ({
  ...buildListingContent(sellerId),
  sellerId,
  status: 'active',
  createdAt: new Date(),
  updatedAt: new Date(),
  ...overrides,
});
