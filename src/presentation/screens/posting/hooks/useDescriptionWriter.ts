import { useMutation } from '@tanstack/react-query';
import { Keyboard } from 'react-native';

import { describeListingContract } from '../../../../domain/models/callables/describeListing';
import { LIMITS } from '../../../../domain/models/limits';
import {
  applyGeneratedText,
  getOwnText,
  hasUneditedAiText,
  restoreOwnText,
} from '../../../../domain/posting/aiReview';
import type { Draft } from '../../../../domain/posting/draft';
import { getDescription } from '../../../../domain/posting/draftValues';
import { prepareDescriptionPhotos } from '../../../../domain/posting/prepareDescriptionPhotos';
import { useServices } from '../../../context/ServicesContext';
import { getLanguage } from '../../../i18n/i18n';
import { confirmDiscard } from '../confirmDiscard';
import { updateDraft } from '../store/draftStore';
import type { ListingForm } from './useListingForm';

interface DescriptionWriter {
  isWriting: boolean;
  error: Error | null;
  writeDescription(): Promise<void>;
  restoreDescription(): Promise<void>;
}

export const useDescriptionWriter = (
  draft: Draft,
  form: ListingForm,
): DescriptionWriter => {
  const services = useServices();
  const request = useMutation({
    mutationFn: async () => {
      const { title, category, condition } = form.getValues();
      return services.repositories.callables.call(describeListingContract, {
        title: title.trim().slice(0, LIMITS.titleMaxLength),
        category,
        condition,
        sellerText: getOwnText(draft).slice(0, LIMITS.descriptionMaxLength),
        photos: await prepareDescriptionPhotos(services, draft.photos),
        language: getLanguage(),
        deviceId: await services.deviceInfo.getDeviceId(),
      });
    },
    gcTime: 0,
  });

  const showGeneratedText = (description: string): void => {
    // The text and its review are saved in one write, so no restart separates them.
    updateDraft(draft.listingId, currentDraft =>
      applyGeneratedText(currentDraft, description),
    );
    form.setValue('description', description, { shouldValidate: true });
  };

  return {
    isWriting: request.isPending,
    error: request.error,
    writeDescription: async () => {
      if (await form.trigger('title', { shouldFocus: true })) {
        Keyboard.dismiss();
        // A callback passed here does not run once the seller has left the step.
        request.mutate(undefined, {
          onSuccess: ({ description }) => showGeneratedText(description),
        });
      }
    },
    restoreDescription: async () => {
      if (
        hasUneditedAiText(draft) ||
        (await confirmDiscard('discardAiEdits'))
      ) {
        updateDraft(draft.listingId, restoreOwnText);
        form.setValue('description', getDescription(restoreOwnText(draft)));
      }
    },
  };
};
