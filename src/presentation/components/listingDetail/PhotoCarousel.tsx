import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import { GUTTER } from '../../theme/metrics';
import { createStylesHook } from '../../theme/useTheme';
import { CAROUSEL_OVERLAP } from './DetailSections';
import { EditLink } from './EditLink';
import { PhotoCounter } from './PhotoCounter';

interface Props {
  /** One keyed image for each page, styled with `StyleSheet.absoluteFill`. */
  photos: ReactElement[];
  onPhotoPress?(index: number): void;
  onEdit?(): void;
}

export const CAROUSEL_ASPECT_RATIO = 1.1;

export const PhotoCarousel = ({
  photos,
  onPhotoPress,
  onEdit,
}: Props): ReactNode => {
  const { t } = useTranslation('listing');
  const styles = useStyles();
  const { Pager } = useServices().views;
  const [currentIndex, setCurrentIndex] = useState(0);
  return (
    <View style={styles.carousel}>
      <Pager
        initialIndex={0}
        onIndexChange={setCurrentIndex}
        style={StyleSheet.absoluteFill}
      >
        {photos.map((photo, index) => (
          <Pressable
            key={photo.key}
            role={onPhotoPress ? 'button' : 'img'}
            aria-label={t('photo', {
              position: index + 1,
              total: photos.length,
            })}
            onPress={() => onPhotoPress?.(index)}
            style={styles.page}
          >
            {/* Only the current photo and its neighbors are downloaded. */}
            {Math.abs(index - currentIndex) <= 1 && photo}
          </Pressable>
        ))}
      </Pager>
      <PhotoCounter
        index={currentIndex}
        photoCount={photos.length}
        style={styles.counter}
      />
      {onEdit && (
        <EditLink section="photos" onPress={onEdit} style={styles.editLink} />
      )}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  carousel: {
    aspectRatio: CAROUSEL_ASPECT_RATIO,
    backgroundColor: colors.skeleton,
  },
  page: { width: '100%', height: '100%' },
  counter: {
    position: 'absolute',
    right: GUTTER,
    bottom: CAROUSEL_OVERLAP + 10,
  },
  editLink: { position: 'absolute', top: 12, right: GUTTER },
}));
