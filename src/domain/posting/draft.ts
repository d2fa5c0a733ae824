import { z } from 'zod';

import { createId } from '../models/ids';
import type { Listing } from '../models/listing';
import { type NewPhoto, newPhotoSchema } from '../outbox/listingOperations';
import { convertToFormValues, formValuesSchema } from './listingForm';

export const DRAFT_STEPS = ['photos', 'details', 'preview'] as const;
export type DraftStep = (typeof DRAFT_STEPS)[number];

/** A photo prepared on this device, or one that the edited listing already has. */
const draftPhotoSchema = z.union([
  newPhotoSchema,
  z.object({ photoId: z.string() }),
]);
export type DraftPhoto = z.infer<typeof draftPhotoSchema>;

export const draftSchema = z.object({
  /** Created with the draft, so that publishing twice gives one listing. */
  listingId: z.string(),
  kind: z.enum(['new', 'edit']),
  step: z.enum(DRAFT_STEPS),
  photos: z.array(draftPhotoSchema),
  /** The sentences of step one. Null in a draft made from a listing, which does not ask for them. */
  sellerText: z.string().nullable(),
  /** The fields that the seller set. They override what `sellerText` says. */
  sellerValues: formValuesSchema.partial(),
  aiReview: z
    .object({
      generatedText: z.string(),
      /** The description that `generatedText` replaced. */
      ownText: z.string(),
      isChecked: z.boolean(),
    })
    .nullable(),
  /** True when the seller's own description started as an earlier AI text. */
  hasEarlierAiText: z.boolean(),
});
export type Draft = z.infer<typeof draftSchema>;

export const createEmptyDraft = (): Draft => ({
  listingId: createId(),
  kind: 'new',
  step: 'photos',
  photos: [],
  sellerText: '',
  sellerValues: {},
  aiReview: null,
  hasEarlierAiText: false,
});

/** The caller adds copies of the photos, because the originals go with their listing. */
export const createRelistDraft = (listing: Listing): Draft => ({
  ...createEmptyDraft(),
  sellerText: null,
  sellerValues: convertToFormValues(listing),
  hasEarlierAiText: listing.aiDescriptionUsed,
});

export const createEditDraft = (listing: Listing): Draft => ({
  ...createRelistDraft(listing),
  listingId: listing.id,
  kind: 'edit',
  photos: listing.photoIds.map(photoId => ({ photoId })),
});

export const isDraftEmpty = (draft: Draft): boolean =>
  draft.photos.length === 0 &&
  !draft.sellerText?.trim() &&
  Object.keys(draft.sellerValues).length === 0;

// Parsing puts the keys in the schema's order.
const serializeInput = ({ photos, sellerValues }: Draft): string =>
  JSON.stringify([photos, draftSchema.shape.sellerValues.parse(sellerValues)]);

export const hasUnsavedChanges = (draft: Draft, listing: Listing): boolean =>
  serializeInput(draft) !== serializeInput(createEditDraft(listing));

export const isNewPhoto = (photo: DraftPhoto): photo is NewPhoto =>
  'localId' in photo;

export const getPhotoKey = (photo: DraftPhoto): string =>
  isNewPhoto(photo) ? photo.localId : photo.photoId;

export const listLocalIds = (photos: DraftPhoto[]): string[] =>
  photos.filter(isNewPhoto).map(photo => photo.localId);

export const movePhoto = (
  photos: DraftPhoto[],
  photoKey: string,
  targetIndex: number,
): DraftPhoto[] => {
  const movedPhotos = photos.filter(photo => getPhotoKey(photo) === photoKey);
  const otherPhotos = photos.filter(photo => getPhotoKey(photo) !== photoKey);
  return [
    ...otherPhotos.slice(0, targetIndex),
    ...movedPhotos,
    ...otherPhotos.slice(targetIndex),
  ];
};
