import { readFileSync } from 'node:fs';
import path from 'node:path';

import { subMinutes } from 'date-fns';
import { z } from 'zod';

import { buildPhotoId } from '../../src/domain/models/ids';
import {
  isPublicStatus,
  type Listing,
  listingSchema,
} from '../../src/domain/models/listing';
import { findTownByName } from '../../src/domain/places/towns';
import { buildSearchFields } from '../../src/domain/search/plan/searchFields';
import { describePicture, type Picture, PICTURE_SIDE_PIXELS } from './pictures';
import type { SeedDocument } from './seedDocument';

export interface SeedListing extends Listing {
  photos: { photoId: string; picture: Picture }[];
}

/** The fields of a row from which others are derived. `listingSchema` checks the rest. */
const rowSchema = z.looseObject({
  id: z.string(),
  sellerId: z.string(),
  town: z.string(),
  priceCents: z.number().nullable(),
  emoji: z.string(),
  photoCount: z.number(),
});

/** The rows are newest first: minutes old at the top, about a month at the bottom. */
const getAgeMinutes = (rowIndex: number): number =>
  25 + 20 * rowIndex + 4 * rowIndex ** 2;

const parseRow = (line: string, rowIndex: number, now: number): SeedListing => {
  const row = rowSchema.parse(JSON.parse(line));
  const town = findTownByName(row.town);
  if (!town) {
    throw new Error(`town "${row.town}" of listing "${row.id}" is not bundled`);
  }
  const photos = Array.from({ length: row.photoCount }, (_, photoIndex) => ({
    photoId: buildPhotoId(row.sellerId, `${row.id}Photo${photoIndex}`),
    picture: describePicture(row.emoji, rowIndex, photoIndex),
  }));
  const createdAt = subMinutes(now, getAgeMinutes(rowIndex)).getTime();
  const listing = listingSchema.parse({
    status: 'active',
    ...row,
    isGiveaway: row.priceCents === null,
    photoIds: photos.map(({ photoId }) => photoId),
    lat: town.lat,
    lng: town.lng,
    aiDescriptionUsed: false,
    createdAt,
    updatedAt: createdAt,
  });
  return { ...listing, photos };
};

export const readSeedListings = (now: number): SeedListing[] =>
  readFileSync(path.join(__dirname, 'listings.jsonl'), 'utf8')
    .trim()
    .split('\n')
    .map((line, rowIndex) => parseRow(line, rowIndex, now));

export const buildListingDocuments = ({
  id,
  photos,
  hiddenReason,
  ...listing
}: SeedListing): SeedDocument[] => [
  {
    path: `listings/${id}`,
    fields: {
      ...listing,
      createdAt: new Date(listing.createdAt),
      updatedAt: new Date(listing.updatedAt),
      ...(hiddenReason && { hiddenReason }),
      // The trigger would write the same, but Home must be full at once.
      ...(isPublicStatus(listing.status) && {
        search: buildSearchFields(listing),
      }),
    },
  },
  ...photos.map(({ photoId }, order) => ({
    path: `photos/${photoId}`,
    fields: {
      listingId: id,
      path: `${id}/${photoId}`,
      width: PICTURE_SIDE_PIXELS,
      height: PICTURE_SIDE_PIXELS,
      order,
    },
  })),
];
