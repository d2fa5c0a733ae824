import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import { DomainError } from '../../../../domain/models/errors';
import type { LocalPhoto } from '../../../../domain/models/photo';
import { preparePhoto } from '../../../../domain/photos/preparePhoto';
import { useServices } from '../../../context/ServicesContext';
import { showErrorToast } from '../../../store/toastStore';

interface PhotoAttachment {
  photo: LocalPhoto | null;
  isPreparing: boolean;
  pickPhoto(): void;
  /** Leaves the file to the outbox, or to the clean-up at the next start. */
  clearPhoto(): void;
}

export const usePhotoAttachment = (): PhotoAttachment => {
  const services = useServices();
  const [photo, setPhoto] = useState<LocalPhoto | null>(null);
  const preparation = useMutation({
    mutationFn: (sourceUri: string) => preparePhoto(services, sourceUri),
    onSuccess: preparedPhoto => setPhoto(preparedPhoto),
    onError: showErrorToast,
  });

  const pickPhoto = async (): Promise<void> => {
    if (!services.mediaStore) {
      throw new DomainError('mediaStoreMissing', 'mediaStore is null');
    }
    const [sourceUri] = await services.photoGallery.pickPhotos(1);
    if (sourceUri) {
      preparation.mutate(sourceUri);
    }
  };

  return {
    photo,
    isPreparing: preparation.isPending,
    pickPhoto: () => pickPhoto().catch(showErrorToast),
    clearPhoto: () => setPhoto(null),
  };
};
