import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '../../../../domain/models/limits';
import type { DraftPhoto } from '../../../../domain/posting/draft';
import { Notice } from '../../../components/common/Notice';
import { Typography } from '../../../components/common/Typography';
import { useServices } from '../../../context/ServicesContext';
import { showErrorToast } from '../../../store/toastStore';
import { addDraftPhotos, usePreparation } from '../store/draftPhotos';
import { CameraModal } from './CameraModal';
import { PhotoGrid } from './PhotoGrid';
import { PhotoNotices } from './PhotoNotices';

interface Props {
  listingId: string;
  photos: DraftPhoto[];
  error?: string;
}

type CameraState = 'closed' | 'open' | 'denied' | 'failed';

export const PhotoPicker = memo(
  ({ listingId, photos, error }: Props): ReactNode => {
    const { t } = useTranslation(['posting', 'common']);
    const services = useServices();
    const { permissions, photoGallery } = services;
    const [cameraState, setCameraState] = useState<CameraState>('closed');
    const { pendingCount } = usePreparation(listingId);
    const photoCount = photos.length + pendingCount;
    const remainingCount = LIMITS.maxPhotoCount - photoCount;

    const openCamera = async (): Promise<void> => {
      const permission = await permissions.request('camera');
      setCameraState(permission === 'granted' ? 'open' : 'denied');
    };
    const openGallery = (): void => {
      setCameraState('closed');
      photoGallery
        .pickPhotos(remainingCount)
        .then(uris => addDraftPhotos(services, listingId, uris))
        .catch(showErrorToast);
    };
    const addCapturedPhoto = (uri: string): void => {
      addDraftPhotos(services, listingId, [uri]);
      if (remainingCount <= 1) {
        setCameraState('closed');
      }
    };
    const settingsAction = {
      label: t('common:actions.openSettings'),
      onPress: permissions.openSettings,
    };

    return (
      <View style={styles.picker}>
        <PhotoGrid
          listingId={listingId}
          photos={photos}
          pendingCount={pendingCount}
          onCameraPress={openCamera}
          onGalleryPress={openGallery}
        />
        {error !== undefined && (
          <Typography variant="note" color="danger" role="alert">
            {error}
          </Typography>
        )}
        {error === undefined && photoCount !== 1 && (
          <Typography variant="caption" color="textSecondary">
            {photoCount === 0
              ? t('photos.emptyHint')
              : t('photos.reorderHint', { photoCount })}
          </Typography>
        )}
        {(cameraState === 'denied' || cameraState === 'failed') && (
          <Notice
            tone="warning"
            body={t(`camera.${cameraState}`)}
            actions={cameraState === 'denied' ? [settingsAction] : []}
          />
        )}
        <PhotoNotices listingId={listingId} photos={photos} />
        {cameraState === 'open' && (
          <CameraModal
            photoCount={photoCount}
            lastPhoto={photos[photos.length - 1]}
            onCapture={addCapturedPhoto}
            onError={() => setCameraState('failed')}
            onClose={() => setCameraState('closed')}
          />
        )}
      </View>
    );
  },
);

const styles = StyleSheet.create({ picker: { gap: 8 } });
