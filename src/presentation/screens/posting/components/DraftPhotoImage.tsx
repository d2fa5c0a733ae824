import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type DraftPhoto, isNewPhoto } from '../../../../domain/posting/draft';
import {
  LocalPhotoImage,
  PhotoImage,
} from '../../../components/common/PhotoImage';

/** Fills its parent. */
export const DraftPhotoImage = ({ photo }: { photo: DraftPhoto }): ReactNode =>
  isNewPhoto(photo) ? (
    <LocalPhotoImage localId={photo.localId} style={StyleSheet.absoluteFill} />
  ) : (
    <PhotoImage photoId={photo.photoId} style={StyleSheet.absoluteFill} />
  );
