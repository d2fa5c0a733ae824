import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type DraftPhoto, isNewPhoto } from '../../../../domain/posting/draft';
import {
  LocalPhotoImage,
  PhotoImage,
} from '../../../components/common/PhotoImage';

/** Fills its parent, which receives the touches. */
export const DraftPhotoImage = ({ photo }: { photo: DraftPhoto }): ReactNode =>
  isNewPhoto(photo) ? (
    <LocalPhotoImage localId={photo.localId} style={styles.image} />
  ) : (
    <PhotoImage photoId={photo.photoId} style={styles.image} />
  );

const styles = StyleSheet.create({
  image: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
