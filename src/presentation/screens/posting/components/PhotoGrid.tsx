import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, useWindowDimensions, View } from 'react-native';

import { LIMITS } from '../../../../domain/models/limits';
import { type DraftPhoto, getPhotoKey } from '../../../../domain/posting/draft';
import { Icon } from '../../../components/common/Icon';
import { SpringPressable } from '../../../components/common/SpringPressable';
import { Typography } from '../../../components/common/Typography';
import { useServices } from '../../../context/ServicesContext';
import { GUTTER, MAX_CONTENT_WIDTH, RADIUS } from '../../../theme/metrics';
import { COMPACT_FONT_SCALE } from '../../../theme/typography';
import { createStylesHook, useColors } from '../../../theme/useTheme';
import { moveDraftPhoto, removeDraftPhoto } from '../store/draftPhotos';
import { DraggableTile } from './DraggableTile';
import { PhotoActionsSheet } from './PhotoActionsSheet';
import {
  findNearestTileIndex,
  getSquareSide,
  getTileFrame,
  type Point,
  TILE_GAP,
} from './photoGridLayout';
import { PhotoTile } from './PhotoTile';

interface Props {
  listingId: string;
  photos: DraftPhoto[];
  /** The number of photos that are still being prepared. */
  pendingCount: number;
  onCameraPress(): void;
  onGalleryPress(): void;
}

export const PhotoGrid = ({
  listingId,
  photos,
  pendingCount,
  onCameraPress,
  onGalleryPress,
}: Props): ReactNode => {
  const { t } = useTranslation('posting');
  const styles = useStyles();
  const colors = useColors();
  const { photoFiles } = useServices();
  const [selectedIndex, setSelectedIndex] = useState(-1);
  const selectedPhoto = photos[selectedIndex];
  const windowWidth = Math.floor(useWindowDimensions().width);
  const gridWidth = Math.min(windowWidth, MAX_CONTENT_WIDTH) - 2 * GUTTER;
  const side = getSquareSide(gridWidth);
  const sources = [
    { name: 'camera', icon: 'camera-outline', onPress: onCameraPress },
    {
      name: 'gallery',
      icon: 'image-multiple-outline',
      onPress: onGalleryPress,
    },
  ] as const;

  const dropPhoto = (photo: DraftPhoto, point: Point): void =>
    moveDraftPhoto(
      listingId,
      photo,
      findNearestTileIndex(gridWidth, photos.length, point),
    );

  return (
    <View style={styles.grid}>
      {photos.map((photo, index) => (
        <DraggableTile
          key={getPhotoKey(photo)}
          frame={getTileFrame(gridWidth, index)}
          onDrop={point => dropPhoto(photo, point)}
        >
          <PhotoTile
            photo={photo}
            index={index}
            onPress={() => setSelectedIndex(index)}
            onRemove={() => removeDraftPhoto(photoFiles, listingId, photo)}
          />
        </DraggableTile>
      ))}
      {Array.from({ length: pendingCount }, (_, pendingIndex) => {
        const index = photos.length + pendingIndex;
        const { width, height } = getTileFrame(gridWidth, index);
        return (
          <View key={index} style={[styles.pendingTile, { width, height }]}>
            <ActivityIndicator
              color={colors.primary}
              aria-label={t('photos.preparing')}
            />
          </View>
        );
      })}
      {photos.length + pendingCount < LIMITS.maxPhotoCount &&
        sources.map(({ name, icon, onPress }) => (
          <SpringPressable
            key={name}
            onPress={onPress}
            style={[styles.sourceTile, { width: side, height: side }]}
          >
            <Icon name={icon} size={28} color="primary" />
            <Typography
              variant="chip"
              color="primary"
              maxFontSizeMultiplier={COMPACT_FONT_SCALE}
            >
              {t(`photos.${name}`)}
            </Typography>
          </SpringPressable>
        ))}
      {selectedPhoto && (
        <PhotoActionsSheet
          index={selectedIndex}
          photoCount={photos.length}
          onMove={index => moveDraftPhoto(listingId, selectedPhoto, index)}
          onRemove={() =>
            removeDraftPhoto(photoFiles, listingId, selectedPhoto)
          }
          onClose={() => setSelectedIndex(-1)}
        />
      )}
    </View>
  );
};

const useStyles = createStylesHook(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: TILE_GAP },
  pendingTile: {
    justifyContent: 'center',
    borderRadius: RADIUS.input,
    backgroundColor: colors.skeleton,
  },
  sourceTile: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.primary,
  },
}));
