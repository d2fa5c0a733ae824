import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createEmptyDraft,
  isDraftEmpty,
} from '../../../../domain/posting/draft';
import { IconButton } from '../../../components/common/IconButton';
import { useServices } from '../../../context/ServicesContext';
import { showToast } from '../../../store/toastStore';
import { Wizard } from '../components/Wizard';
import { confirmDiscard } from '../confirmDiscard';
import {
  addDraft,
  discardDraft,
  selectNewDraft,
  useDraftStore,
} from '../store/draftStore';

export const NewListingFlow = (): ReactNode => {
  const { t } = useTranslation('posting');
  const navigation = useNavigation();
  const { photoFiles } = useServices();
  const draft = useDraftStore(selectNewDraft);

  useLayoutEffect(() => {
    if (!selectNewDraft(useDraftStore.getState())) {
      addDraft(createEmptyDraft());
    }
  }, [draft]);
  if (!draft) {
    return null;
  }

  const closeWizard = (): void => {
    navigation.goBack();
    if (!isDraftEmpty(draft)) {
      showToast(t('draftSaved'));
    }
  };
  const requestDiscard = async (): Promise<void> => {
    if (await confirmDiscard('discardDraft')) {
      discardDraft(photoFiles, draft.listingId);
    }
  };

  return (
    <Wizard
      draft={draft}
      onClose={closeWizard}
      headerAction={
        !isDraftEmpty(draft) && (
          <IconButton
            icon="trash-can-outline"
            label={t('discardDraft.action')}
            color="textSecondary"
            background="transparent"
            onPress={requestDiscard}
          />
        )
      }
    />
  );
};
