import { useQuery } from '@tanstack/react-query';
import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useSyncExternalStore } from 'react';

import { findPendingLocalId } from '../../../domain/outbox/pendingPhotos';
import { useServices } from '../../context/ServicesContext';

interface ImageViewProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  /** Read by screen readers. Without it the image is decorative. */
  label?: string;
}

const ImageView = ({
  uri,
  label = '',
  ...imageProps
}: ImageViewProps & { uri: string | undefined }): ReactNode => (
  <Image
    source={uri}
    recyclingKey={uri}
    accessible={label !== ''}
    accessibilityLabel={label}
    cachePolicy="memory-disk"
    {...imageProps}
  />
);

/** Shows a photo from the device's PhotoFileStore. */
export const LocalPhotoImage = ({
  localId,
  ...imageProps
}: ImageViewProps & { localId: string }): ReactNode => {
  const { photoFiles } = useServices();
  const { data: uri } = useQuery({
    queryKey: ['localPhotoUri', localId],
    queryFn: () => photoFiles.getUri(localId),
    networkMode: 'always',
    staleTime: Infinity,
  });
  return <ImageView uri={uri} {...imageProps} />;
};

/** Shows a photo from the MediaStore, or its local file while its write is in the outbox. */
export const PhotoImage = ({
  photoId,
  ...imageProps
}: ImageViewProps & { photoId: string | null | undefined }): ReactNode => {
  const { mediaStore, outbox } = useServices();
  const localId = useSyncExternalStore(outbox.onChange, () =>
    findPendingLocalId(outbox.getEntries(), photoId),
  );
  if (localId) {
    return <LocalPhotoImage localId={localId} {...imageProps} />;
  }
  return (
    <ImageView
      uri={photoId ? mediaStore?.url(photoId) : undefined}
      {...imageProps}
    />
  );
};
