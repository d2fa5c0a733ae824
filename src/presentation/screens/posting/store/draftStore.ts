import { z } from 'zod';

import type { PhotoFileStore } from '../../../../domain/ports/photoPorts';
import {
  type Draft,
  draftSchema,
  type DraftStep,
  listLocalIds,
} from '../../../../domain/posting/draft';
import { listingLocationSchema } from '../../../../domain/posting/listingForm';
import { buildLenientArraySchema } from '../../../../domain/storage/deviceRecord';
import { createPersistedStore } from '../../../store/persistedStore';
import { useSessionStore } from '../../../store/sessionStore';

const draftStateSchema = z.object({
  /** At most one new draft, and one draft for each listing being edited. */
  drafts: buildLenientArraySchema(draftSchema),
  lastLocation: listingLocationSchema.nullable(),
  /** Photos whose upload, if there was one, is still to be removed from the MediaStore. */
  unusedLocalIds: z.array(z.string()),
});
type DraftState = z.infer<typeof draftStateSchema>;

export const useDraftStore = createPersistedStore<DraftState>({
  key: 'tumas.drafts',
  version: 1,
  schema: draftStateSchema,
  initialState: { drafts: [], lastLocation: null, unusedLocalIds: [] },
  isPrivate: true,
});

export const selectNewDraft = ({ drafts }: DraftState): Draft | undefined =>
  drafts.find(draft => draft.kind === 'new');

export const selectDraft = (
  { drafts }: DraftState,
  listingId: string,
): Draft | undefined => drafts.find(draft => draft.listingId === listingId);

export const getDraft = (listingId: string): Draft | undefined =>
  selectDraft(useDraftStore.getState(), listingId);

export const addDraft = (draft: Draft): void =>
  useDraftStore.setState(({ drafts }) => ({ drafts: [...drafts, draft] }));

/** Does nothing when the draft has been published or discarded. */
export const updateDraft = (
  listingId: string,
  getChanges: (draft: Draft) => Partial<Draft>,
): void =>
  useDraftStore.setState(({ drafts }) => ({
    drafts: drafts.map(draft =>
      draft.listingId === listingId
        ? { ...draft, ...getChanges(draft) }
        : draft,
    ),
  }));

export const openStep = (listingId: string, step: DraftStep): void =>
  updateDraft(listingId, () => ({ step }));

/** Keeps the photos, which an outbox entry now owns. */
export const removeDraft = (listingId: string): void =>
  useDraftStore.setState(({ drafts }) => ({
    drafts: drafts.filter(draft => draft.listingId !== listingId),
  }));

/** Removes unpublished photos from the device, and queues their removal from the MediaStore. */
export const discardPhotos = (
  photoFiles: PhotoFileStore,
  localIds: string[],
): void => {
  // The start-up sweep removes a file that fails here.
  Promise.allSettled(localIds.map(localId => photoFiles.remove(localId)));
  const mayBeUploaded = useSessionStore.getState().dataOwnerId !== null;
  if (mayBeUploaded) {
    useDraftStore.setState(({ unusedLocalIds }) => ({
      unusedLocalIds: [...unusedLocalIds, ...localIds],
    }));
  }
};

export const discardDraft = (
  photoFiles: PhotoFileStore,
  listingId: string,
): void => {
  const photos = getDraft(listingId)?.photos ?? [];
  removeDraft(listingId);
  discardPhotos(photoFiles, listLocalIds(photos));
};
