import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { DraftPhoto } from '../../../../domain/posting/draft';
import { Notice } from '../../../components/common/Notice';
import { useServices } from '../../../context/ServicesContext';
import { useFailedUploads } from '../hooks/useFailedUploads';
import { removeDraftPhoto, usePreparation } from '../store/draftPhotos';
import { retryUpload } from '../store/photoUploads';

interface Props {
  listingId: string;
  photos: DraftPhoto[];
}

/** Reports what went wrong in preparing or uploading the draft's photos. */
export const PhotoNotices = ({ listingId, photos }: Props): ReactNode => {
  const { t } = useTranslation(['posting', 'common']);
  const { mediaStore, photoFiles } = useServices();
  const { problem } = usePreparation(listingId);
  const failedPhotos = useFailedUploads(photos);
  const retryFailedPhotos = (): void =>
    failedPhotos.forEach(photo => retryUpload(photo.localId));
  const removeFailedPhotos = (): void =>
    failedPhotos.forEach(photo =>
      removeDraftPhoto(photoFiles, listingId, photo),
    );

  return (
    <>
      {!mediaStore && <Notice tone="warning" body={t('mediaStoreMissing')} />}
      {problem && (
        <Notice tone="danger" body={t(`photos.problems.${problem}`)} />
      )}
      {failedPhotos.length > 0 && (
        <Notice
          tone="danger"
          body={t('photos.uploadFailed', { count: failedPhotos.length })}
          actions={[
            { label: t('common:actions.retry'), onPress: retryFailedPhotos },
            { label: t('common:actions.remove'), onPress: removeFailedPhotos },
          ]}
        />
      )}
    </>
  );
};
