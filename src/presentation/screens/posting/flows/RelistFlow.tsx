import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

import type { Listing } from '../../../../domain/models/listing';
import {
  createRelistDraft,
  isDraftEmpty,
} from '../../../../domain/posting/draft';
import { useServices } from '../../../context/ServicesContext';
import type { ScreenProps } from '../../../navigation/routes';
import { confirmDiscard } from '../confirmDiscard';
import { addDraftPhotos } from '../store/draftPhotos';
import {
  addDraft,
  discardDraft,
  selectNewDraft,
  useDraftStore,
} from '../store/draftStore';

/** Copies `listing` into the new draft, then continues as the new-listing flow. */
export const RelistFlow = ({ listing }: { listing: Listing }): null => {
  const navigation = useNavigation<ScreenProps<'Posting'>['navigation']>();
  const services = useServices();

  const copyListing = useEffectEvent(async (): Promise<void> => {
    const currentDraft = selectNewDraft(useDraftStore.getState());
    if (currentDraft) {
      if (
        !isDraftEmpty(currentDraft) &&
        !(await confirmDiscard('replaceDraft'))
      ) {
        navigation.goBack();
        return;
      }
      discardDraft(services.photoFiles, currentDraft.listingId);
    }
    const draft = createRelistDraft(listing);
    const photoUrls = listing.photoIds.flatMap(
      photoId => services.mediaStore?.url(photoId) ?? [],
    );
    addDraft(draft);
    addDraftPhotos(services, draft.listingId, photoUrls, 'copyFailed');
    navigation.setParams({ relistId: undefined });
  });

  useEffect(() => {
    copyListing();
  }, []);
  return null;
};
