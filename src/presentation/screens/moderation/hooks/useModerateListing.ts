import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import {
  moderateListingContract,
  type ModerateListingRequest,
} from '../../../../domain/models/callables/moderateListing';
import { useServices } from '../../../context/ServicesContext';
import { showErrorToast, showToast } from '../../../store/toastStore';

interface ListingModeration {
  pendingAction: ModerateListingRequest['action'] | null;
  moderateListing(request: ModerateListingRequest): void;
}

export const useModerateListing = (): ListingModeration => {
  const { t } = useTranslation('moderation');
  const { callables } = useServices().repositories;
  const { mutate, isPending, variables } = useMutation({
    mutationFn: (request: ModerateListingRequest) =>
      callables.call(moderateListingContract, request),
    onSuccess: (_response, { action }) => showToast(t(`queue.done.${action}`)),
    onError: showErrorToast,
  });
  return {
    pendingAction: isPending ? variables.action : null,
    moderateListing: mutate,
  };
};
