import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect, useState } from 'react';

import type { Listing } from '../../../../domain/models/listing';
import {
  createEditDraft,
  hasUnsavedChanges,
} from '../../../../domain/posting/draft';
import { useServices } from '../../../context/ServicesContext';
import { Wizard } from '../components/Wizard';
import { confirmDiscard } from '../confirmDiscard';
import {
  addDraft,
  discardDraft,
  getDraft,
  selectDraft,
  useDraftStore,
} from '../store/draftStore';

export const EditListingFlow = ({
  listing,
}: {
  listing: Listing;
}): ReactNode => {
  const navigation = useNavigation();
  const { photoFiles } = useServices();
  const [initialListing] = useState(listing);
  const draft = useDraftStore(state => selectDraft(state, listing.id));

  useLayoutEffect(() => {
    // An existing draft is an edit that a restart interrupted.
    if (!getDraft(initialListing.id)) {
      addDraft(createEditDraft(initialListing));
    }
  }, [initialListing]);
  if (!draft) {
    return null;
  }

  const closeWizard = async (): Promise<void> => {
    if (
      !hasUnsavedChanges(draft, initialListing) ||
      (await confirmDiscard('discardChanges'))
    ) {
      navigation.goBack();
      discardDraft(photoFiles, listing.id);
    }
  };
  return <Wizard draft={draft} onClose={closeWizard} />;
};
