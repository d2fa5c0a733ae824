import { serverTimestamp } from 'firebase/firestore';

import { buildListingDocument } from '../../../support/listingBuilders';
import { ALL_ACTORS } from './rulesEnvironment';

export const buildOwnerListing = (overrides = {}) =>
  buildListingDocument({ sellerId: 'owner', ...overrides });

/** Returns the fields that the app sends when the owner publishes. */
export const buildNewListing = (overrides = {}) => ({
  ...buildOwnerListing(),
  createdAt: serverTimestamp(),
  updatedAt: serverTimestamp(),
  ...overrides,
});

export const buildOwnerPhotoIds = (photoCount, prefix = 'photo') =>
  Array.from({ length: photoCount }, (_, index) => `owner_${prefix}${index}`);

export const READERS_BY_STATUS = {
  active: ALL_ACTORS,
  reserved: ALL_ACTORS,
  sold: ALL_ACTORS,
  hidden: ['owner', 'moderator'],
  deleted: ['owner', 'moderator'],
};
