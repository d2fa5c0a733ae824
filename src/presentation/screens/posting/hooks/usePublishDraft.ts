import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import type { ListingFields } from '../../../../domain/posting/listingForm';
import {
  buildListingWrite,
  enqueueListingWrite,
} from '../../../../domain/posting/listingWrites';
import { useServices } from '../../../context/ServicesContext';
import { useRequireMember } from '../../../hooks/useRequireMember';
import type { ScreenProps } from '../../../navigation/routes';
import { showErrorToast } from '../../../store/toastStore';
import {
  discardPhotos,
  getDraft,
  removeDraft,
  useDraftStore,
} from '../store/draftStore';

/** Returns a function that moves the draft into the outbox and opens its listing. */
export const usePublishDraft = (
  listingId: string,
): ((fields: ListingFields) => Promise<void>) => {
  const navigation = useNavigation<ScreenProps<'Posting'>['navigation']>();
  const { outbox, photoFiles } = useServices();
  const requireMember = useRequireMember();
  // A ref, because several taps can arrive before the next render.
  const isPublishing = useRef(false);

  const openListing = (): void => {
    const { routes, index } = navigation.getState();
    const previousParams = routes[index - 1]?.params ?? {};
    const isOverListing =
      'listingId' in previousParams && previousParams.listingId === listingId;
    if (isOverListing) {
      navigation.goBack();
    } else {
      navigation.replace('ListingDetail', { listingId });
    }
  };

  const publishDraft = async (fields: ListingFields): Promise<void> => {
    const sellerId = await requireMember();
    const draft = getDraft(listingId);
    if (sellerId === null || !draft) {
      return;
    }
    const write = buildListingWrite(draft, fields, sellerId);
    const unusedLocalIds = await enqueueListingWrite(outbox, sellerId, write);
    openListing();
    removeDraft(listingId);
    discardPhotos(photoFiles, unusedLocalIds);
    if (draft.kind === 'new') {
      const { town, lat, lng } = fields;
      useDraftStore.setState({ lastLocation: { town, lat, lng } });
    }
  };

  return async fields => {
    if (!isPublishing.current) {
      isPublishing.current = true;
      await publishDraft(fields).catch(showErrorToast);
      isPublishing.current = false;
    }
  };
};
